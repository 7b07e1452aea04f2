import { findFloorIndex, getAt, getFraction, lerp } from '../basics/interpolation';
import type { WorkoutS } from '../basics/units';
import type { PlanePoint } from '../geo/WorldSpace';
import { LINK } from '../workout/Track';
import type { RoutePath } from './RouteSet';

export interface PathSample extends PlanePoint {
  readonly isVisible: boolean;
}

/**
 * The position at `workoutS` on a non-empty path. It is held at both ends and moves straight across a hidden stretch
 * or a jump, where `isVisible` is false.
 */
export function samplePath(path: RoutePath, workoutS: WorkoutS): PathSample {
  const index = findFloorIndex(path.timeS, workoutS);
  const nextIndex = Math.min(index + 1, path.timeS.length - 1);
  const fromS = getAt(path.timeS, index);
  const toS = getAt(path.timeS, nextIndex);
  const fraction = getFraction(workoutS, fromS, toS);
  const isOnDrawnLink = workoutS > fromS && workoutS < toS && path.link[nextIndex] !== LINK.none;
  return {
    xM: lerp(getAt(path.xM, index), getAt(path.xM, nextIndex), fraction),
    yM: lerp(getAt(path.yM, index), getAt(path.yM, nextIndex), fraction),
    isVisible: workoutS === fromS || isOnDrawnLink,
  };
}
