import { formatNumber } from '../language/formatNumber';
import { formatDistance, type Quantity } from '../language/formatQuantity';
import type { Sport } from '../workout/Workout';
import type { Stat, StatContext } from './Stat';

/** A swim is measured in metres whatever the units, like its pace. */
export function formatSportDistance(
  distanceM: number,
  sport: Sport | null,
  { t, units }: StatContext,
): Quantity {
  return sport === 'swim'
    ? { value: formatNumber(distanceM, t.language), unit: t('unit.m') }
    : formatDistance(distanceM, units, t);
}

export const distance: Stat = {
  nameKey: 'stat.distance',
  isAvailable: () => true,
  figures: {
    readLive: ({ distanceM }, context, { sport }) => ({
      label: context.t('stat.distance'),
      ...formatSportDistance(distanceM, sport, context),
    }),
    readTotal: ({ totals, sport }, context) => ({
      label: context.t('stat.distance'),
      ...formatSportDistance(totals.distanceM, sport, context),
    }),
  },
};
