import { getAt } from '../basics/interpolation';
import { clipIntervals, getDurationS, subtractIntervals, sumDurationsS } from '../basics/intervals';
import type { Task } from '../basics/Task';
import type { Interval, WorkoutS } from '../basics/units';
import { measurePath } from './buildPath';
import type { CleanRecording } from './cleanRecording';
import { resampleColumn } from './columnMath';
import type { DistanceBounds } from './deviceTotals';
import { getChange, getSpan, listGaps } from './Series';
import { SPORT_PROFILES } from './sports';

/** GPS noise lengthens a path, and cut corners shorten it, by less than these factors. */
const MIN_PATH_RATIO = 0.6;
const MAX_PATH_RATIO = 1.5;
const TOLERANCE_M = 100;
const MIN_UNPOSITIONED_S = 30;
const MAX_ODOMETER_SPEED_MPS = 100;

export interface MeasuredDistance {
  /** Cumulative, for each sample: by the device's odometer where that agrees with the path, else along the path. */
  readonly distanceM: Float64Array;
  /** The distances that a device could truthfully report for `range`. */
  getBounds(range: Interval<WorkoutS>): DistanceBounds;
}

export function* measureDistance(recording: CleanRecording): Task<MeasuredDistance> {
  const { path, timeS } = recording;
  const pathDistanceM = measurePath(path);
  yield 0.5;
  const positionedRanges = subtractIntervals(getSpan(path.timeS), listGaps(path.timeS, MIN_UNPOSITIONED_S));
  const getBounds = (range: Interval<WorkoutS>) => {
    const lengthM = getChange(path.timeS, pathDistanceM, range);
    const unpositionedS = getDurationS(range) - sumDurationsS(clipIntervals(positionedRanges, range));
    return {
      minM: Math.max(0, MIN_PATH_RATIO * lengthM - TOLERANCE_M),
      maxM: MAX_PATH_RATIO * lengthM + TOLERANCE_M + unpositionedS * SPORT_PROFILES.ride.maxSpeedMps,
    };
  };

  const alongPathM = resampleColumn(path.timeS, pathDistanceM, timeS);
  const odometerM = readOdometer(recording, alongPathM);
  const { minM, maxM } = getBounds(getSpan(timeS));
  const totalM = odometerM?.at(-1) ?? 0;
  return { distanceM: odometerM && totalM > minM && totalM <= maxM ? odometerM : alongPathM, getBounds };
}

/** The device's distance from 0, across restarts at laps and legs. `alongPathM` fills in at either end. */
function readOdometer({ samples, timeS }: CleanRecording, alongPathM: Float64Array): Float64Array | null {
  const readingTimesS = [0];
  const distancesM = [0];
  let previous: { index: number; readingM: number; totalM: number } | undefined;
  for (let index = 0; index < samples.length; index++) {
    const readingM = getAt(samples, index).distanceM;
    if (readingM === null || (readingM === 0 && previous && previous.readingM > 0)) continue;
    let totalM = getAt(alongPathM, index);
    if (previous) {
      const stepM = readingM - previous.readingM;
      if (stepM < 0 && stepM > -TOLERANCE_M) continue;
      const maxStepM =
        TOLERANCE_M + MAX_ODOMETER_SPEED_MPS * (getAt(timeS, index) - getAt(timeS, previous.index));
      const pathStepM = totalM - getAt(alongPathM, previous.index);
      totalM = previous.totalM + (stepM >= 0 && stepM <= maxStepM ? stepM : pathStepM);
    }
    previous = { index, readingM, totalM };
    readingTimesS.push(getAt(timeS, index));
    distancesM.push(totalM);
  }
  if (!previous) return null;
  const lastIndex = samples.length - 1;
  readingTimesS.push(getAt(timeS, lastIndex));
  const afterLastReadingM = getAt(alongPathM, lastIndex) - getAt(alongPathM, previous.index);
  distancesM.push(previous.totalM + afterLastReadingM);
  return resampleColumn(readingTimesS, distancesM, timeS);
}
