import { createSensorStat } from './createSensorStat';

export const heartRate = createSensorStat({
  nameKey: 'stat.heartRate',
  averageKey: 'stat.averageHeartRate',
  getUnitKey: () => 'unit.bpm',
  getLiveValue: (live) => live.heartRateBpm,
  getAverage: (totals) => totals.averageHeartRateBpm,
  hasMultisportAverage: true,
});
