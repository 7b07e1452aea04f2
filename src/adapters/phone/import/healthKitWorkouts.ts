import {
  queryQuantitySamples,
  WorkoutActivityType,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import { MILLISECONDS_PER_SECOND } from '../../../core/basics/units';
import { assembleRecording, type TimedSession } from '../../../core/workout/assembleRecording';
import type { Recording } from '../../../core/workout/Recording';
import { parseSportName } from '../../../core/workout/sports';
import type { WorkoutListing } from '../../../ports/WorkoutSource';
import { findWatchApp } from './findWatchApp';

/** The types that can have a route, besides those that `parseSportName` knows. */
const OTHER_OUTDOOR_TYPE_PATTERN =
  /^other$|skiing|snowSports|paddle|rowing|sailing|surfing|waterSports|equestrian|trackAndField/i;

const DISTANCE_TYPES = {
  swim: 'HKQuantityTypeIdentifierDistanceSwimming',
  ride: 'HKQuantityTypeIdentifierDistanceCycling',
  run: 'HKQuantityTypeIdentifierDistanceWalkingRunning',
} as const;

export const READ_TYPES = [
  'HKWorkoutTypeIdentifier',
  'HKWorkoutRouteTypeIdentifier',
  'HKQuantityTypeIdentifierHeartRate',
  ...Object.values(DISTANCE_TYPES),
] as const;

function getSport(activityType: WorkoutActivityType): TimedSession['sport'] {
  return parseSportName(WorkoutActivityType[activityType]);
}

function isMultisport(workout: WorkoutProxyTyped): boolean {
  return workout.workoutActivityType === WorkoutActivityType.swimBikeRun;
}

/** Null for a workout that cannot have a route. */
export function createListing(workout: WorkoutProxyTyped): WorkoutListing | null {
  const sport = isMultisport(workout) ? 'multi' : getSport(workout.workoutActivityType);
  const isOutdoorType =
    sport !== null || OTHER_OUTDOOR_TYPE_PATTERN.test(WorkoutActivityType[workout.workoutActivityType]);
  if (!isOutdoorType || sport === 'transition' || workout.metadata.HKIndoorWorkout) return null;
  const { source, productType } = workout.sourceRevision;
  return {
    id: workout.uuid,
    name: null,
    sport,
    startEpochMs: workout.startDate.getTime(),
    durationS: workout.duration.quantity,
    distanceM: workout.totalDistance?.quantity ?? null,
    watchApp: productType?.startsWith('Watch')
      ? { name: 'Apple Watch', canExportFiles: false }
      : findWatchApp(source.bundleIdentifier),
  };
}

export async function readWorkoutRecording(workout: WorkoutProxyTyped): Promise<Recording> {
  const [sessions, routes, heartRates] = await Promise.all([
    readSessions(workout),
    workout.getWorkoutRoutes(),
    queryQuantitySamples('HKQuantityTypeIdentifierHeartRate', {
      filter: { date: { startDate: workout.startDate, endDate: workout.endDate } },
      unit: 'count/min',
      limit: 0,
    }),
  ]);
  return assembleRecording({
    name: null,
    utcOffsetMin: null,
    sessions,
    // Core Location marks an invalid position or altitude with a negative accuracy.
    route: routes
      .flatMap((route) => route.locations)
      .filter((location) => location.horizontalAccuracy >= 0)
      .map((location) => ({
        epochMs: location.date.getTime(),
        latDeg: location.latitude,
        lonDeg: location.longitude,
        elevationM: location.verticalAccuracy >= 0 ? location.altitude : null,
      })),
    heartRates: heartRates.map((sample) => ({
      epochMs: sample.startDate.getTime(),
      heartRateBpm: sample.quantity,
    })),
  });
}

function getTimes({ startDate, endDate }: { startDate: Date; endDate: Date }) {
  return {
    startEpochMs: startDate.getTime(),
    elapsedS: (endDate.getTime() - startDate.getTime()) / MILLISECONDS_PER_SECOND,
  };
}

/** Other workouts have activities too, but those are the intervals of one sport. */
async function readSessions(workout: WorkoutProxyTyped): Promise<TimedSession[]> {
  const legs = isMultisport(workout) ? (workout.activities ?? []) : [];
  if (legs.length === 0) {
    return [
      {
        ...getTimes(workout),
        sport: isMultisport(workout) ? null : getSport(workout.workoutActivityType),
        timerS: workout.duration.quantity,
        distanceM: workout.totalDistance?.quantity,
        ascentM: workout.metadata.HKElevationAscended?.quantity,
      },
    ];
  }
  return Promise.all(
    legs.map(async (leg) => {
      const sport = getSport(leg.activityType);
      // Statistics are kept by sport, so they give no distance for the two runs of a duathlon.
      const isOnlyLegOfSport = legs.filter((other) => other.activityType === leg.activityType).length === 1;
      const hasStatistic = isOnlyLegOfSport && (sport === 'swim' || sport === 'ride' || sport === 'run');
      const statistic = hasStatistic ? await workout.getStatistic(DISTANCE_TYPES[sport], 'm') : undefined;
      return { ...getTimes(leg), sport, timerS: leg.duration, distanceM: statistic?.sumQuantity?.quantity };
    }),
  );
}
