import type { VideoMessageKey } from '../language/VideoTranslator';
import { formatNumber } from '../language/formatNumber';
import { NO_VALUE } from '../language/formatQuantity';
import type { Totals } from '../workout/Analysis';
import type { Sport } from '../workout/Workout';
import type { LiveValues } from './LiveValues';
import type { Stat } from './Stat';

interface Sensor {
  readonly nameKey: VideoMessageKey;
  readonly averageKey: VideoMessageKey;
  getUnitKey(sport: Sport | null): VideoMessageKey;
  getLiveValue(live: LiveValues): number | null;
  getAverage(totals: Totals): number | null;
  /** False when values from different sports cannot be averaged. */
  readonly hasMultisportAverage: boolean;
}

/** A whole number from a sensor, whose total is its average. */
export function createSensorStat(sensor: Sensor): Stat {
  return {
    nameKey: sensor.nameKey,
    isAvailable: (summary) =>
      [summary, ...summary.segments].some(({ totals }) => sensor.getAverage(totals) !== null),
    figures: {
      readLive(live, { t }) {
        const reading = sensor.getLiveValue(live);
        const value = reading === null ? NO_VALUE : formatNumber(reading, t.language);
        return { label: t(sensor.nameKey), value, unit: t(sensor.getUnitKey(live.sport)) };
      },
      readTotal({ sport, totals }, { t }) {
        const average = sensor.getAverage(totals);
        if (average === null || (sport === 'multi' && !sensor.hasMultisportAverage)) return null;
        const value = formatNumber(average, t.language);
        return { label: t(sensor.averageKey), value, unit: t(sensor.getUnitKey(sport)) };
      },
    },
  };
}
