import { findFloorIndex, getAt } from '../basics/interpolation';
import { resampleSeries } from '../basics/resampleSeries';
import type { WorkoutS } from '../basics/units';
import type { PlanePoint } from '../geo/WorldSpace';
import { getPathLengthsM } from './getPathLengthsM';
import type { RoutePath } from './RouteSet';

const MIN_STEP_M = 20;
const MAX_STEP_COUNT = 2000;
/** An athlete further than this from the owner's line is off the route. */
const MAX_OFFSET_M = 60;
/** A metre away from the expected progress costs this many metres away from the line. It tells laps apart. */
const PROGRESS_WEIGHT = 0.2;

export interface MatchQuery extends PlanePoint {
  /** The direction of travel, of any length. A part of the route that runs against it never matches. */
  readonly direction: PlanePoint;
  readonly expectedM: number;
  /** How far from `expectedM` to search. */
  readonly windowM: number;
}

export function getTravelDirection({ timeS, xM, yM }: RoutePath, workoutS: WorkoutS): PlanePoint {
  const index = Math.min(findFloorIndex(timeS, workoutS), timeS.length - 2);
  return { xM: getAt(xM, index + 1) - getAt(xM, index), yM: getAt(yM, index + 1) - getAt(yM, index) };
}

/** Returns the function that finds a position's distance along `path`, or null when it is off the route. */
export function createRouteMatcher(path: RoutePath): (query: MatchQuery) => number | null {
  const lengthsM = getPathLengthsM(path);
  const totalM = getAt(lengthsM, lengthsM.length - 1);
  const stepM = Math.max(MIN_STEP_M, totalM / MAX_STEP_COUNT);
  const stepCount = Math.ceil(totalM / stepM);
  const evenLengthsM = Array.from({ length: stepCount + 1 }, (_value, index) => index * stepM);
  const xsM = resampleSeries(lengthsM, path.xM, evenLengthsM);
  const ysM = resampleSeries(lengthsM, path.yM, evenLengthsM);
  const steps = Array.from({ length: stepCount }, (_value, index) => ({
    xM: getAt(xsM, index),
    yM: getAt(ysM, index),
    east: (getAt(xsM, index + 1) - getAt(xsM, index)) / stepM,
    north: (getAt(ysM, index + 1) - getAt(ysM, index)) / stepM,
  }));
  const radiusM = MAX_OFFSET_M + stepM / 2;

  return ({ xM, yM, direction, expectedM, windowM }) => {
    const lastIndex = (expectedM + windowM) / stepM + 1;
    let index = Math.max(0, Math.floor((expectedM - windowM) / stepM));
    let bestCost = Infinity;
    let bestM: number | null = null;
    for (let step = steps[index]; step && index <= lastIndex; step = steps[++index]) {
      const eastM = xM - step.xM;
      const northM = yM - step.yM;
      const offsetM = Math.sqrt(eastM * eastM + northM * northM);
      if (offsetM > radiusM) {
        // The route approaches by at most stepM with each step.
        index += Math.floor((offsetM - radiusM) / stepM);
        continue;
      }
      const progressM = index * stepM + eastM * step.east + northM * step.north;
      const cost = offsetM + PROGRESS_WEIGHT * Math.abs(progressM - expectedM);
      if (cost < bestCost && direction.xM * step.east + direction.yM * step.north >= 0) {
        bestCost = cost;
        bestM = progressM;
      }
    }
    return bestM;
  };
}
