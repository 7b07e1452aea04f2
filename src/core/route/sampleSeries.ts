import { findFloorIndex, getAt, getFraction, lerp } from '../basics/interpolation';
import { getDurationS, subtractIntervals, sumDurationsS } from '../basics/intervals';
import { roundToDecimals } from '../basics/roundToDecimals';
import type { Interval, WorkoutS } from '../basics/units';
import { getSpan } from '../workout/Series';
import type { Workout } from '../workout/Workout';
import type { RouteSeries } from './RouteSet';

const MAX_SAMPLE_COUNT = 1000;
const MIN_STEP_S = 2;

const roundTime = (timeS: WorkoutS) => roundToDecimals(timeS, 1);

/** Evenly spread over the moving time, with one at each end of the range and of every stop. */
function listSampleTimes(range: Interval<WorkoutS>, stops: readonly Interval<WorkoutS>[]): WorkoutS[] {
  const movingIntervals = subtractIntervals(range, stops);
  const stepS = Math.max(MIN_STEP_S, sumDurationsS(movingIntervals) / MAX_SAMPLE_COUNT);
  const movingTimesS = movingIntervals.flatMap((interval) => {
    const stepCount = Math.ceil(getDurationS(interval) / stepS);
    return Array.from({ length: stepCount + 1 }, (_value, index) =>
      lerp(interval.startS, interval.endS, index / stepCount),
    );
  });
  return [...new Set([range.startS, ...movingTimesS, range.endS].map(roundTime))];
}

export function sampleSeries({ track, analysis, isTimed }: Workout, range: Interval<WorkoutS>): RouteSeries {
  const timeS = listSampleTimes(range, analysis.stops);

  // The rows are located once, since a pass over every row of every column would dominate an edit.
  const rows = timeS.map((sampleS) => {
    const index = Math.min(findFloorIndex(track.timeS, sampleS), track.timeS.length - 2);
    return {
      index,
      fraction: getFraction(sampleS, getAt(track.timeS, index), getAt(track.timeS, index + 1)),
    };
  });
  const sampleColumn = (column: ArrayLike<number>) =>
    rows.map(({ index, fraction }) => lerp(getAt(column, index), getAt(column, index + 1), fraction));

  function sampleSensor(column: ArrayLike<number> | null, decimalCount: 0 | 1) {
    return column && sampleColumn(column).map((value) => roundToDecimals(value, decimalCount));
  }

  /** Before the first fix a counter rises from 0, and after the last fix it rises to `total`. */
  function sampleCounter(column: ArrayLike<number>, total: number | null) {
    const trackRange = getSpan(track.timeS);
    const values = sampleColumn(column).map((value, index) => {
      const sampleS = getAt(timeS, index);
      if (sampleS < trackRange.startS) return value * getFraction(sampleS, range.startS, trackRange.startS);
      if (sampleS <= trackRange.endS) return value;
      return lerp(value, Math.max(value, total ?? 0), getFraction(sampleS, trackRange.endS, range.endS));
    });
    const firstValue = getAt(values, 0);
    return values.map((value) => roundToDecimals(value - firstValue, 1));
  }

  // The points at both ends of a paused watch's gap still carry the speed of the arrival and the departure.
  const stopTimesS = new Set(analysis.stops.flatMap(({ startS, endS }) => [startS, endS].map(roundTime)));
  const speedMps = sampleColumn(track.speedMps).map((value, index) =>
    stopTimesS.has(getAt(timeS, index)) ? 0 : roundToDecimals(value, 2),
  );

  return {
    timeS,
    distanceM: sampleCounter(track.distanceM, analysis.totals.distanceM),
    speedMps: isTimed ? speedMps : null,
    elevationM: sampleSensor(track.elevationM, 1),
    ascentM: track.ascentM && sampleCounter(track.ascentM, analysis.totals.ascentM),
    heartRateBpm: sampleSensor(track.heartRateBpm, 0),
    cadencePerMin: sampleSensor(track.cadencePerMin, 0),
    powerW: sampleSensor(track.powerW, 0),
  };
}
