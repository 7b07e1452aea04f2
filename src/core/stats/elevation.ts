import { formatHeight, NO_VALUE } from '../language/formatQuantity';
import type { Stat } from './Stat';

export const elevation: Stat = {
  nameKey: 'stat.elevation',
  isAvailable: ({ totals }) => totals.maxElevationM !== null,
  figures: {
    readLive: ({ elevationM }, { t, units }) => ({
      label: t('stat.elevation'),
      ...(elevationM === null ? { value: NO_VALUE, unit: '' } : formatHeight(elevationM, units, t)),
    }),
    readTotal: ({ totals: { ascentM } }, { t, units }) =>
      ascentM === null ? null : { label: t('stat.ascent'), ...formatHeight(ascentM, units, t) },
  },
};
