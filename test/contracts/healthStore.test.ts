import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createHealthStoreStandIn } from '../../dev/standIns/import/createHealthStoreStandIn';
import { buildRecording } from '../builders/buildRecording';
import { buildWorkout } from '../builders/buildWorkout';
import { createHealthConnectModule, createHealthKitModule } from './healthStoreReplies';

const TRIATHLON_LEGS = [
  { sport: 'swim', durationS: 200, hasPositions: false },
  { sport: 'transition', durationS: 50 },
  { sport: 'ride', durationS: 200 },
  { sport: 'transition', durationS: 50 },
  { sport: 'run', durationS: 100 },
];

const WORKOUTS = [
  { id: 'run' },
  { id: 'triathlon', options: { legs: TRIATHLON_LEGS } },
  { id: 'withheld', options: { hasPositions: false }, appIdentifier: 'com.garmin.connect.mobile' },
  { id: 'treadmill', options: { hasPositions: false }, isIndoor: true },
  ...Array.from({ length: 56 }, (_unused, index) => ({ id: `older-${index}` })),
].map(({ options, ...workout }, index) => ({
  appIdentifier: 'com.example.tracker',
  distanceM: 1850,
  recording: buildRecording({
    durationS: 600,
    intervalS: 5,
    startAt: new Date(Date.UTC(2026, 8, -index)).toISOString(),
    heartRateBpm: ({ timeS }) => 100 + timeS / 10,
    ...options,
  }),
  ...workout,
}));
const OUTDOOR_WORKOUTS = WORKOUTS.filter(({ isIndoor }) => !isIndoor);

const state = { answer: 'granted' };
beforeEach(() => void (state.answer = 'granted'));

// The packages' entry points need React Native, so their constants come straight from their sources.
vi.doMock('@kingstinct/react-native-healthkit', async () => ({
  ...(await import('../../node_modules/@kingstinct/react-native-healthkit/src/generated/healthkit.generated')),
  ...createHealthKitModule(WORKOUTS, state),
}));
vi.doMock('react-native-health-connect', async () => ({
  ...(await import('../../node_modules/react-native-health-connect/src/constants')),
  ...createHealthConnectModule(WORKOUTS, state),
}));
vi.doMock('react-native', () => ({ Linking: {} }));

const healthKit = (
  await import('../../src/adapters/phone/import/createHealthKitStore')
).createHealthKitStore();
const healthConnect = (
  await import('../../src/adapters/phone/import/createHealthConnectStore')
).createHealthConnectStore();
const standIn = createHealthStoreStandIn(
  OUTDOOR_WORKOUTS.map(({ id, recording }) => ({ listing: { id }, buildRecording: () => recording })),
  () => state.answer,
  async () => {},
);

const readStoredWorkout = async (store, id) => buildWorkout((await store.readRecording(id)).value);

describe.each(Object.entries({ standIn, healthKit, healthConnect }))('%s', (_name, store) => {
  test('grants access', async () => {
    expect((await store.requestAccess()).ok).toBe(true);
  });

  test('reports that it is not installed', async () => {
    state.answer = 'healthUnavailable';
    expect((await store.requestAccess()).failure).toEqual({ kind: 'healthUnavailable' });
  });

  test('lists nothing after a denial', async () => {
    state.answer = 'healthDenied';
    expect((await store.listWorkouts(null)).value?.listings ?? []).toEqual([]);
  });

  test('lists each outdoor workout once across its pages, newest first', async () => {
    const ids = [];
    let cursor = null;
    do {
      const { listings, nextCursor } = (await store.listWorkouts(cursor)).value;
      ids.push(...listings.map(({ id }) => id));
      cursor = nextCursor;
    } while (cursor !== null);
    expect(ids).toEqual(OUTDOOR_WORKOUTS.map(({ id }) => id));
  });

  test('gives the route with its elevation and heart rate', async () => {
    const workout = await readStoredWorkout(store, 'run');
    expect(workout).toMatchObject({ sport: 'run', recordedPointCount: 121 });
    expect(workout.analysis.totals).toMatchObject({
      elapsedS: 600,
      maxElevationM: 1400,
      maxHeartRateBpm: 160,
    });
  });

  test('gives the legs of a triathlon, the swim without GPS included', async () => {
    const { segments, analysis } = await readStoredWorkout(store, 'triathlon');
    expect(segments.map(({ sport, kind }) => sport ?? kind)).toEqual(['swim', 'T1', 'ride', 'T2', 'run']);
    expect(analysis.segmentTotals[0]).toMatchObject({ elapsedS: 200, maxHeartRateBpm: 120 });
  });

  test('gives no route when the recording app withheld it', async () => {
    await expect(readStoredWorkout(store, 'withheld')).rejects.toThrow('noRoute');
  });

  test('fails for a workout that has been deleted', async () => {
    expect((await store.readRecording('deleted')).failure).toEqual({ kind: 'sourceFailed' });
  });
});

describe.each(Object.entries({ standIn, healthConnect }))('%s, which can tell a denial,', (_name, store) => {
  test('reports denied access', async () => {
    state.answer = 'healthDenied';
    expect((await store.requestAccess()).failure).toEqual({ kind: 'healthDenied' });
  });

  test('reports a denied route', async () => {
    state.answer = 'routeDenied';
    expect((await store.readRecording('run')).failure).toEqual({ kind: 'routeDenied' });
  });
});

describe.each(Object.entries({ healthKit, healthConnect }))('the %s adapter', (_name, store) => {
  test("names each workout's sport and watch app", async () => {
    expect((await store.listWorkouts(null)).value.listings.slice(0, 3)).toMatchObject([
      { sport: 'run', durationS: 600, watchApp: null },
      { sport: 'multi' },
      { watchApp: { name: 'Garmin Connect' } },
    ]);
  });

  test("keeps the recording app's distance", async () => {
    expect((await readStoredWorkout(store, 'run')).analysis.totals.distanceM).toBe(1850);
  });
});

test('Health Connect gives the route when only sessions are granted', async () => {
  state.answer = 'sessionsOnly';
  expect((await readStoredWorkout(healthConnect, 'run')).analysis.totals).toMatchObject({
    distanceM: expect.closeTo(1800),
    maxHeartRateBpm: null,
  });
});
