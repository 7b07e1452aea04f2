import type { Units } from '../../../../core/basics/units';
import { formatDistance, joinQuantity } from '../../../../core/language/formatQuantity';
import { formatDuration } from '../../../../core/language/formatTime';
import type { Translator } from '../../../../core/language/Translator';
import type { Totals } from '../../../../core/workout/Analysis';

export function describeTotals({ distanceM, elapsedS }: Totals, units: Units, t: Translator): string {
  const distance = joinQuantity(formatDistance(distanceM, units, t));
  return elapsedS === null ? distance : `${distance} · ${formatDuration(elapsedS)}`;
}
