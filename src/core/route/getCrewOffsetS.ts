import { clipIntervals, shiftInterval } from '../basics/intervals';
import { MILLISECONDS_PER_SECOND } from '../basics/units';
import { getSpan } from '../workout/Series';
import type { Workout } from '../workout/Workout';

/** The time on the owner's clock at which `member`'s recording starts; null unless the two overlap in clock time. */
export function findClockOffsetS(owner: Workout, member: Workout): number | null {
  if (!owner.startAt || !member.startAt) return null;
  const offsetS = (member.startAt.epochMs - owner.startAt.epochMs) / MILLISECONDS_PER_SECOND;
  const memberInterval = shiftInterval(getSpan(member.track.timeS), offsetS);
  return clipIntervals([memberInterval], getSpan(owner.track.timeS)).length > 0 ? offsetS : null;
}

/** Recordings that overlap in clock time are aligned by the clock; any other starts together with the owner's. */
export function getCrewOffsetS(owner: Workout, member: Workout): number {
  return findClockOffsetS(owner, member) ?? 0;
}
