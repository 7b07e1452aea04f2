import { applyTriangularFilter } from '../basics/applyTriangularFilter';
import { getStep } from '../basics/getStep';
import { getAt, interpolateSeries } from '../basics/interpolation';
import { getDurationS, mergeIntervals, subtractIntervals, sumDurationsS } from '../basics/intervals';
import { memoizePerObject } from '../basics/memoizePerObject';
import { resampleSeries } from '../basics/resampleSeries';
import type { Interval, WorkoutS } from '../basics/units';
import { getPathInterval, listPathBreaks } from '../route/pathIntervals';
import type { RoutePath, RouteSet } from '../route/RouteSet';
import { getPathLengthsM } from '../route/getPathLengthsM';

const KNOTS_PER_SECOND = 6;
const SMOOTHING_RADIUS_KNOTS = 7;
/** A skip that would take less than the minimum is a cut instead: it falls between two frames. */
const SKIP_RANGE_S = { min: 0.05, max: 1.5 };
const CUT_S = 0.0002;
const MAX_SKIP_SHARE = 0.4;
/** In video seconds, and as a share of the mean speed. */
const HALT = { minS: 0.05, maxSpeed: 0.2 };
/** Progress also grows a little with time alone, so that it can be inverted where nobody moves. */
const TIME_WEIGHT = 0.02;
/** The mean progress of more athletes is no smoother, and only slows an edit. */
const MAX_PACING_ATHLETES = 5;

/** The clock of the travel phase before any slow-down, from the owner's first visible point to the last. */
export interface BaseClock {
  /** From 0 to the travel time. */
  readonly baseS: readonly number[];
  readonly workoutS: readonly WorkoutS[];
  /** The owner's mean distance over the ground in one video second. */
  readonly groundSpeedMps: number;
}

export function toBaseTime(clock: BaseClock, workoutS: WorkoutS): number {
  return interpolateSeries(clock.workoutS, clock.baseS, workoutS);
}

function getTravelledM(path: RoutePath, { startS, endS }: Interval<WorkoutS>): number {
  const lengthsM = getPathLengthsM(path);
  return interpolateSeries(path.timeS, lengthsM, endS) - interpolateSeries(path.timeS, lengthsM, startS);
}

/**
 * Visible moving time runs at one speed. A stop, a hidden stretch or a jump is skipped: it gets only the time that
 * the athlete who moves furthest in it needs to get across.
 */
function planLinearClock(paths: readonly RoutePath[], stops: readonly Interval<WorkoutS>[], travelS: number) {
  const ownerPath = getAt(paths, 0);
  const range = getPathInterval(ownerPath);
  const movingIntervals = subtractIntervals(range, mergeIntervals([...listPathBreaks(ownerPath), ...stops]));
  const flown = movingIntervals.length > 0 ? movingIntervals : [range];
  const flownM = flown.reduce((sumM, interval) => sumM + getTravelledM(ownerPath, interval), 0);
  const groundSpeedMps = Math.max(1, flownM) / travelS;

  const skips = subtractIntervals(range, flown).map((interval) => {
    const furthestM = Math.max(...paths.map((path) => getTravelledM(path, interval)));
    const crossingS = Math.min(furthestM / groundSpeedMps, SKIP_RANGE_S.max);
    return { ...interval, videoS: crossingS < SKIP_RANGE_S.min ? CUT_S : crossingS };
  });
  const requestedS = skips.reduce((sumS, { videoS }) => sumS + videoS, 0);
  const skippedS = Math.min(requestedS, MAX_SKIP_SHARE * travelS);
  const speedup = sumDurationsS(flown) / (travelS - skippedS);
  const spans = [
    ...skips.map((skip) => ({ ...skip, videoS: (skip.videoS * skippedS) / requestedS })),
    ...flown.map((interval) => ({ ...interval, videoS: getDurationS(interval) / speedup })),
  ].sort((a, b) => a.startS - b.startS);

  let elapsedS = 0;
  const baseS = [0, ...spans.map(({ videoS }) => (elapsedS += videoS))];
  return { baseS, workoutS: [range.startS, ...spans.map(({ endS }) => endS)], groundSpeedMps, skips };
}

type LinearClock = ReturnType<typeof planLinearClock>;

/** The values are mirrored through both end points, which therefore stay where they are. */
function smoothProgress(values: readonly number[]): number[] {
  return applyTriangularFilter(values, SMOOTHING_RADIUS_KNOTS, (index) => {
    const endIndex = index < 0 ? 0 : values.length - 1;
    return 2 * getAt(values, endIndex) - getAt(values, 2 * endIndex - index);
  });
}

/**
 * The athletes' mean distance at each of `timesS`, in video seconds of normal travel. A skip counts for no more than
 * its own duration, or one long jump would draw the video time around it into itself.
 */
function measureProgress(
  paths: readonly RoutePath[],
  linear: LinearClock,
  timesS: readonly WorkoutS[],
): number[] {
  const lengthsByPathM = paths.map((path) => resampleSeries(path.timeS, getPathLengthsM(path), timesS));
  const baseS = resampleSeries(linear.workoutS, linear.baseS, timesS);

  let progress = 0;
  let skipIndex = 0;
  return timesS.map((timeS, index) => {
    if (index === 0) return 0;
    while ((linear.skips[skipIndex]?.endS ?? Infinity) < timeS) skipIndex++;
    const isSkipped = (linear.skips[skipIndex]?.startS ?? Infinity) < timeS;
    const stepM =
      lengthsByPathM.reduce((sumM, lengthsM) => sumM + getStep(lengthsM, index), 0) / paths.length;
    const stepS = getStep(baseS, index);
    return (progress +=
      Math.min(stepM / linear.groundSpeedMps, isSkipped ? stepS : Infinity) + TIME_WEIGHT * stepS);
  });
}

/** The ends of each link on which the owner would be seen to stand, so that the clock can pass it at once. */
function listHaltTimes(path: RoutePath, linear: BaseClock): WorkoutS[] {
  const baseS = resampleSeries(linear.workoutS, linear.baseS, path.timeS);
  const lengthsM = getPathLengthsM(path);
  const timesS: WorkoutS[] = [];
  for (let index = 1; index < baseS.length; index++) {
    const stepS = getStep(baseS, index);
    if (stepS < HALT.minS || getStep(lengthsM, index) > HALT.maxSpeed * linear.groundSpeedMps * stepS)
      continue;
    timesS.push(getAt(path.timeS, index - 1), getAt(path.timeS, index));
  }
  return timesS;
}

/** Spreads the visible route over `travelS`, with progress smoothed so that brief halts do not show as stutter. */
export const planBaseClock = memoizePerObject(
  (routes: RouteSet, stops: readonly Interval<WorkoutS>[], travelS: number): BaseClock => {
    const paths = routes.paths.filter((path) => path.timeS.length > 0);
    const linear = planLinearClock(paths, stops, travelS);
    const stepCount = Math.ceil(travelS * KNOTS_PER_SECOND);
    const evenBaseS = Array.from({ length: stepCount + 1 }, (_value, index) => (travelS * index) / stepCount);
    const evenWorkoutS = resampleSeries(linear.baseS, linear.workoutS, evenBaseS);

    const haltTimesS = listHaltTimes(getAt(paths, 0), linear);
    const timesS = [...evenWorkoutS, ...linear.workoutS, ...haltTimesS].sort((a, b) => a - b);
    const progress = measureProgress(paths.slice(0, MAX_PACING_ATHLETES), linear, timesS);
    const evenProgress = smoothProgress(resampleSeries(timesS, progress, evenWorkoutS));

    const knotProgress = [...evenProgress, ...progress].sort((a, b) => a - b);
    return {
      baseS: resampleSeries(evenProgress, evenBaseS, knotProgress),
      workoutS: resampleSeries(progress, timesS, knotProgress),
      groundSpeedMps: linear.groundSpeedMps,
    };
  },
);
