import { createSensorStat } from './createSensorStat';

export const cadence = createSensorStat({
  nameKey: 'stat.cadence',
  averageKey: 'stat.averageCadence',
  getUnitKey: (sport) => (sport === 'ride' ? 'unit.rpm' : 'unit.spm'),
  getLiveValue: (live) => live.cadencePerMin,
  getAverage: (totals) => totals.averageCadencePerMin,
  hasMultisportAverage: false,
});
