import { getAt, lerp } from '../basics/interpolation';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { WorkoutS } from '../basics/units';
import { getDistanceM, type LatLon } from '../geo/LatLon';
import { getPosition } from '../workout/buildPath';
import { LINK, type Track } from '../workout/Track';

export interface HiddenEnd {
  /** The time at `privacyM` along the line from the end, or the other end if the line is shorter. */
  readonly cutS: WorkoutS;
  /**
   * Where the athlete may truly have started or finished: the end point, and the far side of each jump before the cut,
   * since a watch can open a recording with the position at which it was last used.
   */
  readonly positions: readonly LatLon[];
}

/**
 * The distance is measured on the positions, since a watch's odometer also counts without a fix. It is rounded to
 * within a metre, so that the cut does not carry the exact length of the hidden part.
 */
function findHiddenEnd(track: Track, end: 'start' | 'finish', privacyM: number): HiddenEnd {
  const step = end === 'start' ? 1 : -1;
  let index = end === 'start' ? 0 : track.timeS.length - 1;
  const positions = [getPosition(track, index)];
  for (let remainingM = privacyM; track.timeS[index + step] !== undefined; index += step) {
    const next = getPosition(track, index + step);
    if (track.link[Math.max(index, index + step)] === LINK.none) {
      positions.push(next);
      continue;
    }
    const lengthM = getDistanceM(getPosition(track, index), next);
    if (lengthM >= remainingM) {
      const divisionCount = 2 ** Math.ceil(Math.log2(Math.max(1, lengthM)));
      const fraction = Math.round((divisionCount * remainingM) / lengthM) / divisionCount;
      return { cutS: lerp(getAt(track.timeS, index), getAt(track.timeS, index + step), fraction), positions };
    }
    remainingM -= lengthM;
  }
  return { cutS: getAt(track.timeS, index), positions };
}

export const findHiddenEnds = memoizePerObject((track: Track, privacyM: number) => ({
  start: findHiddenEnd(track, 'start', privacyM),
  finish: findHiddenEnd(track, 'finish', privacyM),
}));
