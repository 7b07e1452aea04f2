import type { Translation } from '../Catalogue';
import type { permissions as english } from '../en/permissions';

export const permissions: Translation<typeof english> = {
  'permission.readHealth':
    'Flyover lit vos activités, avec leurs parcours et votre fréquence cardiaque, pour en faire des vidéos. Elles restent sur votre téléphone.',
  'permission.writeHealth': 'Flyover n’ajoute et ne modifie jamais aucune donnée de santé.',
  'permission.addToGallery': 'Flyover enregistre dans votre photothèque les vidéos et images que vous créez.',
  'permission.readPhotos': 'Flyover n’utilise que les photos que vous choisissez pour une vidéo.',
};
