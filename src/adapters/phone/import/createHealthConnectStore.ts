import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { fail, succeed, type Result } from '../../../core/basics/Result';
import type { HealthFailure, HealthStore } from '../../../ports/HealthStore';
import type { WorkoutPage } from '../../../ports/WorkoutSource';
import { createListing } from './healthConnectSessions';
import { isPermissionError, readHealthConnectRecording } from './readHealthConnectRecording';

/** Small, because each session arrives with its whole route. */
const PAGE_SIZE = 20;
const INSTALL_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';
/** The library gives this rejection no code of its own. */
const ROUTE_DENIED_MESSAGE = 'exercise route denied';

/** Routes are absent: asking to read them throws. The user grants them in a dialog for each workout. */
const PERMISSIONS = [
  { accessType: 'read', recordType: 'ExerciseSession' },
  { accessType: 'read', recordType: 'HeartRate' },
  { accessType: 'read', recordType: 'Distance' },
  { accessType: 'read', recordType: 'ElevationGained' },
  { accessType: 'read', recordType: 'ReadHealthDataHistory' },
] as const;

/** Initializes for every call, since the user can install or remove Health Connect while the app runs. */
async function callHealthConnect<Value>(call: () => Promise<Value>): Promise<Result<Value, HealthFailure>> {
  try {
    if (!(await isInstalled())) return fail({ kind: 'healthUnavailable' });
    await initialize();
    return succeed(await call());
  } catch (error) {
    if (isPermissionError(error)) return fail({ kind: 'healthDenied' });
    const isRouteDenied = error instanceof Error && error.message.includes(ROUTE_DENIED_MESSAGE);
    return fail({ kind: isRouteDenied ? 'routeDenied' : 'sourceFailed' });
  }
}

async function isInstalled(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}

async function requestSessionAccess(): Promise<boolean> {
  const includesSessions = (granted: readonly { recordType: string }[]) =>
    granted.some(({ recordType }) => recordType === 'ExerciseSession');
  return (
    includesSessions(await getGrantedPermissions()) ||
    includesSessions(await requestPermission([...PERMISSIONS]))
  );
}

async function readPage(cursor: string | null): Promise<WorkoutPage> {
  const { records, pageToken } = await readRecords('ExerciseSession', {
    timeRangeFilter: { operator: 'after', startTime: new Date(0).toISOString() },
    ascendingOrder: false,
    pageSize: PAGE_SIZE,
    pageToken: cursor ?? undefined,
  });
  return {
    listings: records.flatMap((session) => createListing(session) ?? []),
    nextCursor: pageToken || null,
  };
}

export function createHealthConnectStore(): HealthStore {
  return {
    name: 'Health Connect',
    async requestAccess() {
      const isGranted = await callHealthConnect(requestSessionAccess);
      if (!isGranted.ok) return isGranted;
      return isGranted.value ? succeed() : fail({ kind: 'healthDenied' });
    },
    async openSettings() {
      if (await isInstalled()) openHealthConnectSettings();
      else await Linking.openURL(INSTALL_URL);
    },
    listWorkouts: (cursor) => callHealthConnect(() => readPage(cursor)),
    readRecording: (workoutId) => callHealthConnect(() => readHealthConnectRecording(workoutId)),
  };
}
