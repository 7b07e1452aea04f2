import { getAt } from '../basics/interpolation';
import type { TimedSamples } from './cleanTimes';
import { applyMeanFilter, applyMedianFilter, resampleColumn } from './columnMath';
import type { Series } from './Series';

type Sensor = 'elevationM' | 'heartRateBpm' | 'cadencePerMin' | 'powerW';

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
const BAROMETER_RADIUS_S = 10;
const GPS_ALTITUDE_RADIUS_S = 45;
const MAX_BAROMETER_JITTER_M = 0.7;

export function readSensors(recording: TimedSamples): Pick<Series, Sensor> {
  const isTimed = recording.startEpochMs !== null;
  const readEffort = (sensor: Sensor) => {
    const column = isTimed ? readSensor(recording, sensor) : null;
    return column && new Float32Array(column);
  };
  const elevationM = readSensor(recording, 'elevationM');
  return {
    elevationM: elevationM && new Float32Array(smoothElevation(recording.timeS, elevationM)),
    heartRateBpm: readEffort('heartRateBpm'),
    cadencePerMin: readEffort('cadencePerMin'),
    powerW: readEffort('powerW'),
  };
}

/** GPS altitude jitters far more than a barometer's, and the jitter would count as ascent. */
function smoothElevation(timeS: Float64Array, elevationM: Float64Array): Float64Array {
  const smoothedM = applyMeanFilter(timeS, elevationM, BAROMETER_RADIUS_S);
  const jitterSumM = smoothedM.reduce(
    (sumM, value, index) => sumM + Math.abs(value - getAt(elevationM, index)),
    0,
  );
  const isSteady = jitterSumM / elevationM.length <= MAX_BAROMETER_JITTER_M;
  return isSteady ? smoothedM : applyMeanFilter(timeS, elevationM, GPS_ALTITUDE_RADIUS_S);
}

/** A value for every sample, with faults replaced and dropouts interpolated; null when the sensor is absent. */
function readSensor({ samples, timeS }: TimedSamples, sensor: Sensor): Float64Array | null {
  const { min, max, isZeroMissing, maxDeviation } = SENSOR_RULES[sensor];
  const readingTimesS: number[] = [];
  const readings: number[] = [];
  samples.forEach((sample, index) => {
    const reading = sample[sensor];
    if (reading === null || !(reading >= min && reading <= max) || (reading === 0 && isZeroMissing)) return;
    readingTimesS.push(getAt(timeS, index));
    readings.push(reading);
  });
  if (readings.every((reading) => reading === 0)) return null;
  const values = maxDeviation === null ? readings : replaceFaults(readingTimesS, readings, maxDeviation);
  return resampleColumn(readingTimesS, values, timeS);
}

function replaceFaults(
  timesS: readonly number[],
  readings: readonly number[],
  maxDeviation: number,
): number[] {
  const medians = applyMedianFilter(new Float64Array(readings), FAULT_RADIUS_COUNT);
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
