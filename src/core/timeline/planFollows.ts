import { getAt } from '../basics/interpolation';
import { containsTime } from '../basics/intervals';
import type { WorkoutS } from '../basics/units';
import { getPathInterval } from '../route/pathIntervals';
import type { RouteSet } from '../route/RouteSet';
import { toBaseTime, type BaseClock } from './planBaseClock';

/** In base time, which slow-downs compress by at most a quarter, so an athlete is held for over 2 s of video. */
const MIN_FOLLOW_S = 3;

/** An index of `RouteSet.paths`, or whoever leads. */
export type FollowTarget = number | 'leader';

export interface FollowChange {
  readonly workoutS: WorkoutS;
  readonly athleteIndex: number;
}

/**
 * When the camera moves to another athlete, starting from the owner. It follows only athletes who are under way, so
 * it leaves a leader who has finished for the next, and a pinned member for the owner.
 */
export function planFollows(
  { paths, standings }: RouteSet,
  target: FollowTarget,
  base: BaseClock,
): FollowChange[] {
  if (!standings) return [];
  const travelS = getAt(base.baseS, base.baseS.length - 1);
  const intervals = paths.map((path) => (path.timeS.length > 0 ? getPathInterval(path) : null));
  const changes: FollowChange[] = [];
  let earliestChangeS = 0;

  standings.timeS.forEach((workoutS, timeIndex) => {
    const baseS = toBaseTime(base, workoutS);
    if (baseS < earliestChangeS || baseS > travelS - MIN_FOLLOW_S / 2) return;
    const candidates =
      target === 'leader' ? getAt(standings.rows, timeIndex).map((row) => row.athleteIndex) : [target];
    const athleteIndex =
      candidates.find((index) => intervals[index] && containsTime(intervals[index], workoutS)) ?? 0;
    if (athleteIndex === (changes.at(-1)?.athleteIndex ?? 0)) return;
    changes.push({ workoutS, athleteIndex });
    earliestChangeS = baseS + MIN_FOLLOW_S;
  });
  return changes;
}
