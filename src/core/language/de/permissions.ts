import type { Translation } from '../Catalogue';
import type { permissions as english } from '../en/permissions';

export const permissions: Translation<typeof english> = {
  'permission.readHealth':
    'Flyover liest deine Trainings samt Routen und Herzfrequenz, um daraus Videos zu erstellen. Die Daten bleiben auf deinem Handy.',
  'permission.writeHealth': 'Flyover ergänzt oder ändert deine Gesundheitsdaten nie.',
  'permission.addToGallery': 'Flyover speichert deine Videos und Bilder in deiner Fotomediathek.',
  'permission.readPhotos': 'Flyover verwendet nur die Fotos, die du für ein Video auswählst.',
};
