import { getAt } from '../basics/interpolation';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { Interval, WorkoutS } from '../basics/units';
import { LINK } from '../workout/Track';
import type { RoutePath } from './RouteSet';

/** From the first visible point of a non-empty path to the last. */
export function getPathInterval({ timeS }: RoutePath): Interval<WorkoutS> {
  return { startS: getAt(timeS, 0), endS: getAt(timeS, timeS.length - 1) };
}

/** The hidden stretches and jumps between the visible points of a path. */
export const listPathBreaks = memoizePerObject(
  ({ timeS, link }: RoutePath): readonly Interval<WorkoutS>[] => {
    const breaks: Interval<WorkoutS>[] = [];
    for (let index = link.indexOf(LINK.none, 1); index > 0; index = link.indexOf(LINK.none, index + 1)) {
      breaks.push({ startS: getAt(timeS, index - 1), endS: getAt(timeS, index) });
    }
    return breaks;
  },
);
