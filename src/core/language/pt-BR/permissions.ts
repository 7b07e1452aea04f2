import type { Translation } from '../Catalogue';
import type { permissions as english } from '../en/permissions';

export const permissions: Translation<typeof english> = {
  'permission.readHealth':
    'O Flyover lê suas atividades, com rotas e frequência cardíaca, para transformá-las em vídeos. Elas ficam no seu celular.',
  'permission.writeHealth': 'O Flyover nunca adiciona nem altera seus dados de saúde.',
  'permission.addToGallery': 'O Flyover salva na sua fototeca os vídeos e imagens que você cria.',
  'permission.readPhotos': 'O Flyover usa apenas as fotos que você escolhe para um vídeo.',
};
