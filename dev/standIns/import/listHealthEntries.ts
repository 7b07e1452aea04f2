import { buildRecording } from '../../../test/builders/buildRecording';
import { buildWorkoutHistory } from '../../../test/builders/buildWorkoutHistory';
import type { HealthEntry } from './createHealthStoreStandIn';

const WATCH_APP = { name: 'Mi Fitness', canExportFiles: true };
const ROUTE_WITHHOLDING_APP = { name: 'Samsung Health', canExportFiles: true };
const WATCH_APP_CYCLE = [null, WATCH_APP, WATCH_APP, ROUTE_WITHHOLDING_APP];

function createTriathlonEntry(): HealthEntry {
  const name = 'Sprint triathlon';
  const startAt = '2026-09-13T08:00:00Z';
  const legs = [
    { sport: 'swim', durationS: 830, hasPositions: false },
    { sport: 'transition', durationS: 110 },
    { sport: 'ride', durationS: 2500 },
    { sport: 'transition', durationS: 80 },
    { sport: 'run', durationS: 1670 },
  ] as const;
  const durationS = legs.reduce((sumS, leg) => sumS + leg.durationS, 0);
  const startEpochMs = Date.parse(startAt);
  return {
    listing: {
      id: name,
      name,
      sport: 'multi',
      startEpochMs,
      durationS,
      distanceM: null,
      watchApp: WATCH_APP,
    },
    buildRecording: () => buildRecording({ name, startAt, legs: [...legs], path: 'loop', heartRateBpm: 158 }),
  };
}

/** Workouts from the phone and from two watch apps, one of which withholds its routes. Newest first. */
export function listHealthEntries(): HealthEntry[] {
  const entries = buildWorkoutHistory(44).map((workout, index): HealthEntry => {
    const { name, sport, startEpochMs, durationS, distanceM } = workout;
    const watchApp = WATCH_APP_CYCLE[index % WATCH_APP_CYCLE.length] ?? null;
    return {
      listing: { id: String(workout.id), name, sport, startEpochMs, durationS, distanceM, watchApp },
      buildRecording: () => ({
        ...workout.buildRecording(),
        ...(watchApp === ROUTE_WITHHOLDING_APP && { samples: [] }),
      }),
    };
  });
  return [...entries, createTriathlonEntry()].sort(
    (left, right) => right.listing.startEpochMs - left.listing.startEpochMs,
  );
}
