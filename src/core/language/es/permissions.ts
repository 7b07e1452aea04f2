import type { Translation } from '../Catalogue';
import type { permissions as english } from '../en/permissions';

export const permissions: Translation<typeof english> = {
  'permission.readHealth':
    'Flyover lee tus actividades, con sus rutas y frecuencia cardiaca, para convertirlas en vídeos. Se quedan en tu teléfono.',
  'permission.writeHealth': 'Flyover nunca añade ni modifica tus datos de salud.',
  'permission.addToGallery': 'Flyover guarda en tu fototeca los vídeos e imágenes que creas.',
  'permission.readPhotos': 'Flyover solo usa las fotos que eliges para un vídeo.',
};
