import type { Translator } from '../../../../core/language/Translator';
import type { DecorItem } from '../../../../flows/decor/listDecorItems';

/** Why `item`, which must be parked, is not in the video. */
export function describeParking(item: DecorItem, t: Translator): string {
  if (item.isExcluded) return t('decor.parked.excluded');
  if (item.kind !== 'photo') return t('decor.parked.decoration');
  return t(item.isOutsideTrim ? 'decor.parked.photo' : 'decor.parked.tooManyPhotos');
}
