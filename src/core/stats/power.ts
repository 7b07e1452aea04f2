import { createSensorStat } from './createSensorStat';

export const power = createSensorStat({
  nameKey: 'stat.power',
  averageKey: 'stat.averagePower',
  getUnitKey: () => 'unit.watt',
  getLiveValue: (live) => live.powerW,
  getAverage: (totals) => totals.averagePowerW,
  hasMultisportAverage: false,
});
