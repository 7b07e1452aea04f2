import { clamp, getAt } from '../basics/interpolation';
import { MILLISECONDS_PER_SECOND, type Interval, type WorkoutS } from '../basics/units';
import { getPosition } from './buildPath';
import type { CleanRecording } from './cleanRecording';
import { sumDeviceTotals } from './deviceTotals';
import { measureTypicalSpeeds } from './Fix';
import type { DeviceTotals, Session } from './Recording';
import { findRows, type Path } from './Series';
import { inferSportFromSpeed } from './sports';
import type { LegSport, Segment } from './Workout';

export interface RecordedSegment extends Segment {
  readonly device: DeviceTotals;
}

interface SessionGroup {
  readonly sport: Session['sport'];
  readonly startS: number;
  endS: number;
  readonly sessions: Session[];
}

/** One segment for each run of sessions with the same sport. The first starts at 0; the last ends with the samples. */
export function findLegs(recording: CleanRecording): RecordedSegment[] {
  const lastS = getAt(recording.timeS, recording.timeS.length - 1);
  const groups = groupSessions(recording, lastS);
  const hasLeg = groups.some((group) => group.sport !== 'transition');
  let transitionCount = 0;
  return groups.map((group, index) => {
    const nextGroup = groups[index + 1];
    const startS = index === 0 ? 0 : group.startS;
    const endS = nextGroup ? clamp(group.endS, startS, nextGroup.startS) : lastS;
    const device = sumDeviceTotals(group.sessions);
    if (group.sport === 'transition' && hasLeg) {
      return { kind: transitionCount++ === 0 ? 'T1' : 'T2', sport: null, startS, endS, device };
    }
    if (group.sport !== null && group.sport !== 'transition') {
      return { kind: 'leg', sport: group.sport, startS, endS, device };
    }
    return { kind: 'leg', sport: inferSport(recording.path, { startS, endS }), startS, endS, device };
  });
}

function inferSport(path: Path, range: Interval<WorkoutS>): LegSport {
  const { startIndex, endIndex } = findRows(path.timeS, range);
  const fixes = Array.from(path.timeS.subarray(startIndex, endIndex), (timeS, offset) => ({
    timeS,
    ...getPosition(path, startIndex + offset),
  }));
  return inferSportFromSpeed(measureTypicalSpeeds(fixes));
}

function groupSessions({ sessions, startEpochMs }: CleanRecording, lastS: number): SessionGroup[] {
  const placedSessions = sessions
    .flatMap((session) => {
      if (session.startEpochMs === null || startEpochMs === null) return [];
      const startS = (session.startEpochMs - startEpochMs) / MILLISECONDS_PER_SECOND;
      // Some watches stamp every session with the time of saving, so the end comes from the elapsed time.
      return { session, startS: Math.max(0, startS), endS: startS + (session.elapsedS || Infinity) };
    })
    .filter(({ startS, endS }) => startS < lastS && endS > startS)
    .sort((left, right) => left.startS - right.startS)
    .filter(({ startS }, index, all) => startS !== all[index + 1]?.startS);
  if (placedSessions.length === 0) {
    return [{ sport: sessions[0]?.sport ?? null, startS: 0, endS: lastS, sessions: [...sessions] }];
  }

  const groups: SessionGroup[] = [];
  for (const { session, startS, endS } of placedSessions) {
    const group = groups.at(-1);
    if (group?.sport === session.sport) {
      group.sessions.push(session);
      group.endS = endS;
    } else {
      groups.push({ sport: session.sport, startS, endS, sessions: [session] });
    }
  }
  return groups;
}
