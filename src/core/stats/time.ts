import { NO_VALUE } from '../language/formatQuantity';
import { formatDuration } from '../language/formatTime';
import type { Stat } from './Stat';

export const time: Stat = {
  nameKey: 'stat.time',
  isAvailable: ({ totals }) => totals.elapsedS !== null,
  figures: {
    readLive: ({ elapsedS }, { t }) => ({
      label: t('stat.time'),
      value: elapsedS === null ? NO_VALUE : formatDuration(elapsedS),
      unit: '',
    }),
    readTotal: ({ totals: { elapsedS } }, { t }) =>
      elapsedS === null ? null : { label: t('stat.time'), value: formatDuration(elapsedS), unit: '' },
  },
};
