import type { Recording } from '../../src/core/workout/Recording';

/** One workout in a health store, with the type numbers of both stores. */
export interface StoredWorkout {
  id: string;
  recording: Recording;
  distanceM: number;
  appIdentifier: string;
  isIndoor?: boolean;
}

const ACTIVITY_TYPES = { run: 37, ride: 13, walk: 24, swim: 46, transition: 83, multi: 82 };
const EXERCISE_TYPES = { run: 56, treadmill: 57, multi: 0 };
const SEGMENT_TYPES = { run: 46, ride: 7, swim: 60 };

const getDates = ({ startEpochMs, elapsedS }) => ({
  startDate: new Date(startEpochMs),
  endDate: new Date(startEpochMs + elapsedS * 1000),
});
const listFixes = ({ samples }: Recording) => samples.filter((sample) => sample.latDeg !== null);
const listBeats = (workouts: StoredWorkout[], startDate: Date, endDate: Date) =>
  workouts
    .flatMap(({ recording }) => recording.samples)
    .filter(({ epochMs, heartRateBpm }) => heartRateBpm && epochMs >= +startDate && epochMs <= +endDate);

/** The functions of @kingstinct/react-native-healthkit, with replies shaped as its Swift source builds them. */
export function createHealthKitModule(workouts: StoredWorkout[], state: { answer: string }) {
  const proxies = workouts.map(({ id, recording, distanceM, appIdentifier, isIndoor }) => {
    const { samples, sessions } = recording;
    return {
      uuid: id,
      workoutActivityType: ACTIVITY_TYPES[sessions.length > 1 ? 'multi' : sessions[0].sport],
      startDate: new Date(samples[0].epochMs),
      endDate: new Date(samples.at(-1).epochMs),
      duration: { unit: 's', quantity: (samples.at(-1).epochMs - samples[0].epochMs) / 1000 },
      totalDistance: { unit: 'meters', quantity: distanceM },
      metadata: { HKIndoorWorkout: isIndoor },
      sourceRevision: { source: { bundleIdentifier: appIdentifier }, productType: 'iPhone17,1' },
      activities: sessions.map((session) => ({
        ...getDates(session),
        duration: session.elapsedS,
        activityType: ACTIVITY_TYPES[session.sport],
      })),
      getStatistic: async () => undefined,
      async getWorkoutRoutes() {
        const locations = listFixes(recording).map((fix) => ({
          date: new Date(fix.epochMs),
          latitude: fix.latDeg,
          longitude: fix.lonDeg,
          altitude: fix.elevationM,
          horizontalAccuracy: 3,
          verticalAccuracy: 2,
        }));
        return locations.length > 0
          ? [{ locations: locations.slice(20) }, { locations: locations.slice(0, 20) }]
          : [];
      },
    };
  });
  return {
    isHealthDataAvailable: () => state.answer !== 'healthUnavailable',
    requestAuthorization: async () => true,
    queryWorkoutSamples: async ({ filter, limit }) =>
      proxies
        .filter(() => state.answer !== 'healthDenied')
        .filter(
          ({ uuid, startDate }) => uuid === (filter?.uuid ?? uuid) && !(startDate > filter?.date?.endDate),
        )
        .slice(0, limit),
    queryQuantitySamples: async (_identifier, { filter: { date } }) =>
      listBeats(workouts, date.startDate, date.endDate)
        .map((beat) => ({ startDate: new Date(beat.epochMs), quantity: beat.heartRateBpm }))
        .reverse(),
  };
}

/** The functions of react-native-health-connect, with replies shaped as its Kotlin source builds them. */
export function createHealthConnectModule(workouts: StoredWorkout[], state: { answer: string }) {
  const formatTime = (epochMs) => new Date(epochMs).toISOString();
  const reject = (code, message) => Promise.reject(Object.assign(new Error(message), { code }));
  const sessionRecords = workouts.map(({ id, recording, appIdentifier, isIndoor }) => ({
    metadata: { id, dataOrigin: appIdentifier, device: null },
    title: null,
    startTime: formatTime(recording.samples[0].epochMs),
    endTime: formatTime(recording.samples.at(-1).epochMs),
    startZoneOffset: null,
    exerciseType: EXERCISE_TYPES[recording.sessions.length > 1 ? 'multi' : isIndoor ? 'treadmill' : 'run'],
    segments: recording.sessions
      .filter(({ sport }) => sport !== 'transition')
      .map((session) => ({
        startTime: formatTime(session.startEpochMs),
        endTime: formatTime(getDates(session).endDate),
        segmentType: SEGMENT_TYPES[session.sport],
      })),
    exerciseRoute: { type: listFixes(recording).length > 0 ? 'CONSENT_REQUIRED' : 'NO_DATA', route: [] },
  }));
  const isGranted = (recordType) =>
    state.answer !== 'healthDenied' && (state.answer !== 'sessionsOnly' || recordType === 'ExerciseSession');
  return {
    getSdkStatus: async () => (state.answer === 'healthUnavailable' ? 2 : 3),
    initialize: async () => true,
    getGrantedPermissions: async () => [],
    requestPermission: async (permissions) => permissions.filter(({ recordType }) => isGranted(recordType)),
    readRecord: async (_recordType, id) =>
      sessionRecords.find(({ metadata }) => metadata.id === id) ?? reject('UNDERLYING_ERROR', 'No records'),
    async readRecords(
      recordType,
      { timeRangeFilter: { startTime, endTime }, pageSize = 50, pageToken = '0' },
    ) {
      if (!isGranted(recordType)) return reject('PERMISSION_ERROR', 'Caller does not have permission');
      const records =
        recordType === 'ExerciseSession'
          ? sessionRecords
          : listBeats(workouts, new Date(startTime), new Date(endTime)).map((beat) => ({
              samples: [{ time: formatTime(beat.epochMs), beatsPerMinute: beat.heartRateBpm }],
            }));
      const endIndex = Number(pageToken) + pageSize;
      return {
        records: records.slice(Number(pageToken), endIndex),
        pageToken: endIndex < records.length ? String(endIndex) : '',
      };
    },
    async requestExerciseRoute(id) {
      if (state.answer === 'routeDenied')
        return reject('UNKNOWN_ERROR', 'Request to access exercise route denied');
      return listFixes(workouts.find((workout) => workout.id === id).recording).map((fix) => ({
        time: formatTime(fix.epochMs),
        latitude: fix.latDeg,
        longitude: fix.lonDeg,
        altitude: { inMeters: fix.elevationM },
      }));
    },
    async aggregateRecord({ recordType, timeRangeFilter }) {
      if (!isGranted(recordType)) return reject('PERMISSION_ERROR', 'Caller does not have permission');
      const { distanceM } =
        workouts[sessionRecords.findIndex(({ startTime }) => startTime === timeRangeFilter.startTime)];
      return recordType === 'Distance'
        ? { DISTANCE: { inMeters: distanceM } }
        : { ELEVATION_GAINED_TOTAL: { inMeters: 0 } };
    },
  };
}
