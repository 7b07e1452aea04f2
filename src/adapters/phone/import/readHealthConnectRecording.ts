import { aggregateRecord, readRecord, readRecords, requestExerciseRoute } from 'react-native-health-connect';
import { SECONDS_PER_MINUTE } from '../../../core/basics/units';
import type { HeartRateReading } from '../../../core/workout/addHeartRates';
import { assembleRecording, type RoutePoint } from '../../../core/workout/assembleRecording';
import type { DeviceTotals, Recording } from '../../../core/workout/Recording';
import {
  describeWholeSession,
  getRouteStatus,
  listMultisportLegs,
  type ExerciseSession,
} from './healthConnectSessions';

/** A series of heart rates is found by its start time, which can precede the workout's. */
const HEART_RATE_LEAD_MS = 3_600_000;

export async function readHealthConnectRecording(sessionId: string): Promise<Recording> {
  const session = await readRecord('ExerciseSession', sessionId);
  const route = await readRoute(sessionId, session);
  const legs = listMultisportLegs(session);
  return assembleRecording({
    name: session.title || null,
    utcOffsetMin: session.startZoneOffset ? session.startZoneOffset.totalSeconds / SECONDS_PER_MINUTE : null,
    sessions: legs.length > 0 ? legs : [{ ...describeWholeSession(session), ...(await readTotals(session)) }],
    route,
    heartRates: (await readHeartRates(session).catch(ignoreDenial)) ?? [],
  });
}

export function isPermissionError(error: unknown): boolean {
  return (error as { code?: string } | null)?.code === 'PERMISSION_ERROR';
}

/** The user may grant workouts but withhold the other types. */
function ignoreDenial(error: unknown): null {
  if (isPermissionError(error)) return null;
  throw error;
}

async function readRoute(sessionId: string, session: ExerciseSession): Promise<RoutePoint[]> {
  const needsConsent = getRouteStatus(session) === 'CONSENT_REQUIRED';
  const locations = needsConsent
    ? await requestExerciseRoute(sessionId)
    : (session.exerciseRoute?.route ?? []);
  return locations.map(({ time, latitude, longitude, altitude }) => ({
    epochMs: Date.parse(time),
    latDeg: latitude,
    lonDeg: longitude,
    // The library declares the shape for writing. A read gives `inMeters`, which is 0 for a missing altitude.
    elevationM: (altitude as { inMeters?: number } | undefined)?.inMeters || null,
  }));
}

/** The totals that the recording app wrote itself. An aggregate without records is 0. */
async function readTotals({
  startTime,
  endTime,
  metadata,
}: ExerciseSession): Promise<Pick<DeviceTotals, 'distanceM' | 'ascentM'>> {
  const filters = {
    timeRangeFilter: { operator: 'between', startTime, endTime } as const,
    dataOriginFilter: [metadata?.dataOrigin ?? ''],
  };
  const distance = await aggregateRecord({ recordType: 'Distance', ...filters }).catch(ignoreDenial);
  const ascent = await aggregateRecord({ recordType: 'ElevationGained', ...filters }).catch(ignoreDenial);
  return {
    distanceM: distance?.DISTANCE.inMeters || null,
    ascentM: ascent?.ELEVATION_GAINED_TOTAL.inMeters || null,
  };
}

async function readHeartRates({ startTime, endTime }: ExerciseSession): Promise<HeartRateReading[]> {
  const leadTime = new Date(Date.parse(startTime) - HEART_RATE_LEAD_MS).toISOString();
  const readings: HeartRateReading[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('HeartRate', {
      timeRangeFilter: { operator: 'between', startTime: leadTime, endTime },
      pageToken,
    });
    for (const { time, beatsPerMinute } of page.records.flatMap((record) => record.samples)) {
      readings.push({ epochMs: Date.parse(time), heartRateBpm: beatsPerMinute });
    }
    pageToken = page.pageToken;
  } while (pageToken);
  return readings;
}
