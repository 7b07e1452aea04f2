import { formatPace, formatSpeed, formatSwimPace, NO_VALUE, type Quantity } from '../language/formatQuantity';
import type { Sport } from '../workout/Workout';
import type { Stat, StatContext } from './Stat';

/** Speed for a ride, pace per 100 m for a swim, and pace per kilometre or mile on foot. */
export function formatSportSpeed(speedMps: number, sport: Sport, { t, units }: StatContext): Quantity {
  if (sport === 'ride') return formatSpeed(speedMps, units, t);
  return sport === 'swim' ? formatSwimPace(speedMps, t) : formatPace(speedMps, units, t);
}

export const pace: Stat = {
  nameKey: 'stat.paceOrSpeed',
  isAvailable: ({ totals }) => totals.averageSpeedMps !== null,
  figures: {
    readLive({ speedMps, sport }, context) {
      const label = context.t(sport === 'ride' ? 'stat.speed' : 'stat.pace');
      if (speedMps === null || sport === null) return { label, value: NO_VALUE, unit: '' };
      return { label, ...formatSportSpeed(speedMps, sport, context) };
    },
    readTotal({ sport, totals }, context) {
      // An average over swimming, riding and running means nothing.
      if (totals.averageSpeedMps === null || sport === 'multi') return null;
      const label = context.t(sport === 'ride' ? 'stat.averageSpeed' : 'stat.averagePace');
      return { label, ...formatSportSpeed(totals.averageSpeedMps, sport, context) };
    },
  },
};
