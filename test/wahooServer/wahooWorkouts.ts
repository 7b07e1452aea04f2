import { buildFit } from '../builders/buildFit';
import { buildWorkoutHistory } from '../builders/buildWorkoutHistory';

const TYPE_IDS = { ride: 15, run: 1, walk: 9, swim: 26 };
const INDOOR_TRAINER_TYPE_ID = 61;
const HISTORY = buildWorkoutHistory(40);
const IDS = { withoutGps: 5, indoor: 8, planned: 11 };

/** The account's workouts in the shape of `GET /v1/workouts`. */
export function listWahooWorkouts(serverUrl: string) {
  return HISTORY.map(({ id, name, sport, startEpochMs, durationS, distanceM }) => {
    const summary = {
      distance_accum: distanceM.toFixed(2),
      duration_active_accum: durationS.toFixed(1),
      file: { url: `${serverUrl}/files/${id}` },
    };
    return {
      id,
      name: id === IDS.withoutGps ? 'Ride without GPS' : name,
      starts: new Date(startEpochMs).toISOString(),
      minutes: Math.round(durationS / 60),
      workout_type_id: id === IDS.indoor ? INDOOR_TRAINER_TYPE_ID : TYPE_IDS[sport],
      workout_summary: id === IDS.planned ? null : summary,
    };
  });
}

export function buildWahooFile(workoutId: number): Uint8Array | undefined {
  if (workoutId === IDS.withoutGps) return buildFit({ sport: 'ride', hasPositions: false });
  const workout = HISTORY.find(({ id }) => id === workoutId);
  return workout && buildFit(workout.buildRecording());
}
