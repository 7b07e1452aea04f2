import { formatDistance } from '../language/formatQuantity';
import type { Figure, Stat, StatContext } from './Stat';

export function formatDistanceFigure(distanceM: number, { t, units }: StatContext): Figure {
  return { label: t('stat.distance'), ...formatDistance(distanceM, units, t) };
}

export const distance: Stat = {
  nameKey: 'stat.distance',
  isAvailable: () => true,
  figures: {
    readLive: (live, context) => formatDistanceFigure(live.distanceM, context),
    readTotal: ({ totals }, context) => formatDistanceFigure(totals.distanceM, context),
  },
};
