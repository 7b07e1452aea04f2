import {
  isHealthDataAvailable,
  queryWorkoutSamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { fail, succeed } from '../../../core/basics/Result';
import type { HealthStore } from '../../../ports/HealthStore';
import type { WorkoutPage } from '../../../ports/WorkoutSource';
import { createListing, READ_TYPES, readWorkoutRecording } from './healthKitWorkouts';

const PAGE_SIZE = 30;
/** Access is managed in the Health app, not on this app's page in Settings. */
const HEALTH_APP_URL = 'x-apple-health://';

const failQuery = () => fail({ kind: 'sourceFailed' });

/** The cursor is a time just before the start of the oldest workout listed so far. */
async function queryPage(cursor: string | null): Promise<WorkoutPage> {
  const filter = cursor === null ? undefined : { date: { endDate: new Date(Number(cursor)) } };
  const workouts = await queryWorkoutSamples({ filter, limit: PAGE_SIZE, ascending: false });
  const oldest = workouts[PAGE_SIZE - 1];
  return {
    listings: workouts.flatMap((workout) => createListing(workout) ?? []),
    nextCursor: oldest ? String(oldest.startDate.getTime() - 1) : null,
  };
}

async function queryRecording(uuid: string) {
  const [workout] = await queryWorkoutSamples({ filter: { uuid }, limit: 1 });
  return workout ? succeed(await readWorkoutRecording(workout)) : failQuery();
}

export function createHealthKitStore(): HealthStore {
  return {
    name: 'Apple Health',
    async requestAccess() {
      if (!isHealthDataAvailable()) return fail({ kind: 'healthUnavailable' });
      return requestAuthorization({ toRead: READ_TYPES }).then(() => succeed(), failQuery);
    },
    async openSettings() {
      await Linking.openURL(HEALTH_APP_URL).catch(() => Linking.openSettings());
    },
    listWorkouts: (cursor) => queryPage(cursor).then((page) => succeed(page), failQuery),
    readRecording: (workoutId) => queryRecording(workoutId).catch(failQuery),
  };
}
