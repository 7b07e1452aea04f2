import { z } from 'zod';
import { fail, succeed } from '../../core/basics/Result';
import { SECONDS_PER_MINUTE } from '../../core/basics/units';
import type { Sport } from '../../core/workout/Workout';
import type { SyncAccount } from '../../ports/SyncAccount';
import type { WorkoutListing } from '../../ports/WorkoutSource';
import { createWahooSession } from './createWahooSession';
import { parseBody, readBody, sendRequest } from './sendRequest';
import type { WahooEnvironment } from './WahooEnvironment';

const PAGE_SIZE = 30;
const DOWNLOAD_TIMEOUT_MS = 120_000;

const TYPE_IDS_BY_SPORT: readonly (readonly [Sport, readonly number[]])[] = [
  ['ride', [0, 11, 13, 14, 15, 16, 17, 64, 70]],
  ['run', [1, 3, 4, 67]],
  ['walk', [6, 7, 8, 9, 10]],
  ['swim', [26]],
  ['multi', [62]],
];
/** Treadmills, trainers, pools and the gym. Virtual rides are not among them, since they have a route. */
const INDOOR_TYPE_IDS = [2, 5, 12, 18, 19, 20, 21, 22, 23, 25, 42, 43, 44, 49, 56, 61, 66];

/** Wahoo sends a summary's numbers as strings. */
const SUMMARY_SCHEMA = z.object({
  distance_accum: z.coerce.number().nullish(),
  duration_active_accum: z.coerce.number().nullish(),
  file: z.object({ url: z.string().nullish() }).nullish(),
});

const WORKOUT_SCHEMA = z.object({
  id: z.number(),
  name: z.string().nullish(),
  starts: z.iso.datetime({ offset: true }),
  minutes: z.coerce.number().nullish(),
  workout_type_id: z.number(),
  workout_summary: SUMMARY_SCHEMA.nullish(),
});

const PAGE_SCHEMA = z.object({
  // One malformed workout must not hide the others.
  workouts: z.array(WORKOUT_SCHEMA.nullable().catch(null)),
  total: z.number(),
  page: z.number(),
  per_page: z.number(),
});

/** Null for an indoor workout, and for a planned one, which has no file. */
function createListing(workout: z.infer<typeof WORKOUT_SCHEMA> | null): WorkoutListing | null {
  const summary = workout?.workout_summary;
  if (!workout || !summary?.file?.url || INDOOR_TYPE_IDS.includes(workout.workout_type_id)) return null;
  return {
    id: String(workout.id),
    name: workout.name || null,
    sport: TYPE_IDS_BY_SPORT.find(([, typeIds]) => typeIds.includes(workout.workout_type_id))?.[0] ?? null,
    startEpochMs: Date.parse(workout.starts),
    durationS: summary.duration_active_accum ?? (workout.minutes ?? 0) * SECONDS_PER_MINUTE,
    distanceM: summary.distance_accum || null,
    watchApp: null,
  };
}

export function createWahooAccount(environment: WahooEnvironment): SyncAccount {
  const { callApi, ...connection } = createWahooSession(environment);
  return {
    name: 'Wahoo',
    ...connection,

    async listWorkouts(cursor) {
      const body = parseBody(
        await callApi(`/v1/workouts?page=${cursor ?? 1}&per_page=${PAGE_SIZE}`),
        PAGE_SCHEMA,
      );
      if (!body.ok) return body;
      const { workouts, total, page, per_page: pageSize } = body.value;
      return succeed({
        listings: workouts.flatMap((workout) => createListing(workout) ?? []),
        nextCursor: workouts.length > 0 && page * pageSize < total ? String(page + 1) : null,
      });
    },

    async downloadFile(workoutId, signal) {
      const summary = parseBody(
        await callApi(`/v1/workouts/${workoutId}/workout_summary`, signal),
        SUMMARY_SCHEMA,
      );
      if (!summary.ok) return summary;
      const fileUrl = summary.value.file?.url;
      if (!fileUrl) return fail({ kind: 'sourceFailed' });
      // The file is on another host, which must not receive the token.
      return readBody(await sendRequest(environment, fileUrl, { signal }, DOWNLOAD_TIMEOUT_MS));
    },
  };
}
