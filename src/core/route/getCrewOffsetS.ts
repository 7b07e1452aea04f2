import { shiftInterval } from '../basics/intervals';
import { MILLISECONDS_PER_SECOND } from '../basics/units';
import { getSpan } from '../workout/Series';
import type { Workout } from '../workout/Workout';

/**
 * The time on the owner's clock at which `member`'s recording starts. Recordings that overlap in clock time are
 * aligned by the clock; any other starts together with the owner's.
 */
export function getCrewOffsetS(owner: Workout, member: Workout): number {
  if (!owner.startAt || !member.startAt) return 0;
  const offsetS = (member.startAt.epochMs - owner.startAt.epochMs) / MILLISECONDS_PER_SECOND;
  const ownerInterval = getSpan(owner.track.timeS);
  const memberInterval = shiftInterval(getSpan(member.track.timeS), offsetS);
  const isOverlapping =
    memberInterval.startS < ownerInterval.endS && memberInterval.endS > ownerInterval.startS;
  return isOverlapping ? offsetS : 0;
}
