import { getAt } from '../basics/interpolation';
import type { TimedSamples } from './cleanTimes';
import { applyMedianFilter, resampleColumn } from './columnMath';

export type Sensor = 'elevationM' | 'heartRateBpm' | 'cadencePerMin' | 'powerW';

interface SensorRule {
  readonly min: number;
  readonly max: number;
  /** Devices write 0 for "no reading", except where 0 is a real value, as it is when coasting. */
  readonly isZeroMissing: boolean;
  /** A reading this far from the median of its neighbours is a fault. */
  readonly maxDeviation: number | null;
}

const SENSOR_RULES: Readonly<Record<Sensor, SensorRule>> = {
  elevationM: { min: -450, max: 9000, isZeroMissing: true, maxDeviation: 30 },
  heartRateBpm: { min: 25, max: 240, isZeroMissing: true, maxDeviation: 12 },
  cadencePerMin: { min: 0, max: 254, isZeroMissing: false, maxDeviation: null },
  powerW: { min: 0, max: 3000, isZeroMissing: false, maxDeviation: null },
};

const FAULT_RADIUS_COUNT = 3;
/** Readings further apart than this can truly differ by any amount. */
const MAX_FAULT_STEP_S = 30;

/** A value for every sample, with faults replaced and dropouts interpolated; null when the sensor is absent. */
export function readSensor({ samples, timeS }: TimedSamples, sensor: Sensor): Float64Array | null {
  const { min, max, isZeroMissing, maxDeviation } = SENSOR_RULES[sensor];
  const allTimesS = new Float64Array(samples.length);
  const allReadings = new Float64Array(samples.length);
  let count = 0;
  for (let index = 0, { length } = samples; index < length; index++) {
    const reading = samples[index]?.[sensor] ?? NaN;
    if (!(reading >= min && reading <= max) || (reading === 0 && isZeroMissing)) continue;
    allTimesS[count] = timeS[index] ?? NaN;
    allReadings[count++] = reading;
  }
  const readingTimesS = allTimesS.subarray(0, count);
  const readings = allReadings.subarray(0, count);
  if (readings.every((reading) => reading === 0)) return null;
  const values = maxDeviation === null ? readings : replaceFaults(readingTimesS, readings, maxDeviation);
  return count === samples.length ? values : resampleColumn(readingTimesS, values, timeS);
}

function replaceFaults(timesS: Float64Array, readings: Float64Array, maxDeviation: number): Float64Array {
  const medians = applyMedianFilter(readings, FAULT_RADIUS_COUNT);
  return readings.map((reading, index) => {
    const median = getAt(medians, index);
    if (Math.abs(reading - median) <= maxDeviation) return reading;
    const timeS = getAt(timesS, index);
    const nearestS = Math.min(
      timeS - (timesS[index - 1] ?? -Infinity),
      (timesS[index + 1] ?? Infinity) - timeS,
    );
    return nearestS <= MAX_FAULT_STEP_S ? median : reading;
  });
}
