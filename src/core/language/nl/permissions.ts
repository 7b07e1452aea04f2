import type { Translation } from '../Catalogue';
import type { permissions as english } from '../en/permissions';

export const permissions: Translation<typeof english> = {
  'permission.readHealth':
    'Flyover leest je activiteiten, met routes en hartslag, om er video’s van te maken. Ze blijven op je telefoon.',
  'permission.writeHealth': 'Flyover voegt nooit gezondheidsgegevens toe en wijzigt ze niet.',
  'permission.addToGallery': 'Flyover bewaart de video’s en afbeeldingen die je maakt in je fotobibliotheek.',
  'permission.readPhotos': 'Flyover gebruikt alleen de foto’s die je voor een video kiest.',
};
