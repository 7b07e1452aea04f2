import { ExerciseSegmentType, ExerciseType, type RecordResult } from 'react-native-health-connect';
import { MILLISECONDS_PER_SECOND } from '../../../core/basics/units';
import type { TimedSession } from '../../../core/workout/assembleRecording';
import { parseSportName } from '../../../core/workout/sports';
import type { WorkoutListing } from '../../../ports/WorkoutSource';
import { findWatchApp } from './findWatchApp';

export type ExerciseSession = RecordResult<'ExerciseSession'>;

const INDOOR_TYPE_PATTERN = /STATIONARY|TREADMILL|MACHINE|POOL|STAIR/;
/** `Device.TYPE_WATCH`, which the library's enum lacks. */
const WATCH_DEVICE_TYPE = 1;

function findTypeName(types: Readonly<Record<string, number>>, type: number): string {
  return Object.keys(types).find((name) => types[name] === type) ?? '';
}

function getTimes({ startTime, endTime }: { startTime: string; endTime: string }) {
  const startEpochMs = Date.parse(startTime);
  return { startEpochMs, elapsedS: (Date.parse(endTime) - startEpochMs) / MILLISECONDS_PER_SECOND };
}

/** The library declares a numeric enum, but its native side sends these strings. */
export function getRouteStatus(session: ExerciseSession) {
  return session.exerciseRoute?.type as unknown as 'DATA' | 'NO_DATA' | 'CONSENT_REQUIRED';
}

export function describeWholeSession(session: ExerciseSession): TimedSession & { readonly timerS: number } {
  const times = getTimes(session);
  const pauses = (session.segments ?? []).filter(
    ({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE,
  );
  return {
    ...times,
    sport: parseSportName(findTypeName(ExerciseType, session.exerciseType)),
    timerS: pauses.reduce((timerS, pause) => timerS - getTimes(pause).elapsedS, times.elapsedS),
  };
}

/** Empty unless the segments are of several sports. Health Connect has no transition type: it is the time between. */
export function listMultisportLegs(session: ExerciseSession): TimedSession[] {
  // A run may hold walking segments; only the generic type can mix sports freely.
  if (session.exerciseType !== ExerciseType.OTHER_WORKOUT) return [];
  const legs = (session.segments ?? [])
    .map((segment) => ({
      ...segment,
      sport: parseSportName(findTypeName(ExerciseSegmentType, segment.segmentType)),
    }))
    .filter(({ sport }) => sport !== null);
  if (new Set(legs.map(({ sport }) => sport)).size < 2) return [];
  return legs.flatMap((leg, index): TimedSession[] => {
    const next = legs[index + 1];
    const legSession = { ...getTimes(leg), sport: leg.sport };
    if (!next || next.sport === leg.sport || next.startTime === leg.endTime) return [legSession];
    return [
      legSession,
      { ...getTimes({ startTime: leg.endTime, endTime: next.startTime }), sport: 'transition' },
    ];
  });
}

/** Null for a session that is neither an outdoor sport nor has a route. */
export function createListing(session: ExerciseSession): WorkoutListing | null {
  const { id, dataOrigin = '', device } = session.metadata ?? {};
  const { sport, startEpochMs, timerS } = describeWholeSession(session);
  const isOutdoorSport =
    sport !== null && !INDOOR_TYPE_PATTERN.test(findTypeName(ExerciseType, session.exerciseType));
  if (!id || sport === 'transition' || (getRouteStatus(session) === 'NO_DATA' && !isOutdoorSport))
    return null;
  const watchName =
    Number(device?.type) === WATCH_DEVICE_TYPE ? (device?.model ?? device?.manufacturer) : null;
  return {
    id,
    name: session.title || null,
    sport: listMultisportLegs(session).length > 0 ? 'multi' : sport,
    startEpochMs,
    durationS: timerS,
    // A distance takes one more query for each session, and Health Connect limits the rate of queries.
    distanceM: null,
    watchApp: findWatchApp(dataOrigin) ?? (watchName ? { name: watchName, canExportFiles: false } : null),
  };
}
