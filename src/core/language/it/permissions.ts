import type { Translation } from '../Catalogue';
import type { permissions as english } from '../en/permissions';

export const permissions: Translation<typeof english> = {
  'permission.readHealth':
    'Flyover legge le tue attività, con percorsi e frequenza cardiaca, per trasformarle in video. Restano sul tuo telefono.',
  'permission.writeHealth': 'Flyover non aggiunge né modifica mai i tuoi dati sulla salute.',
  'permission.addToGallery': 'Flyover salva nella tua libreria foto i video e le immagini che crei.',
  'permission.readPhotos': 'Flyover usa solo le foto che scegli per un video.',
};
