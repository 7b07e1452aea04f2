import type { LegSport } from '../../src/core/workout/Workout';
import { buildRecording, type RecordingOptions } from './buildRecording';

const LATEST_START_MS = Date.parse('2026-09-20T07:30:00Z');
const START_SPACING_MS = 47 * 3_600_000;

const TEMPLATES: {
  name: string;
  sport: LegSport;
  durationS: number;
  speedMps: number;
  cadencePerMin: number;
}[] = [
  { name: 'Morning run', sport: 'run', durationS: 2900, speedMps: 3.1, cadencePerMin: 84 },
  { name: 'Valley loop', sport: 'ride', durationS: 4300, speedMps: 7.4, cadencePerMin: 88 },
  { name: 'Ridge hike', sport: 'walk', durationS: 6500, speedMps: 1.2, cadencePerMin: 52 },
];

/** An irregular closed loop of about `totalM`, different for each `phase`. */
function createWindingLoop(phase: number): RecordingOptions['path'] {
  return (distanceM, totalM) => {
    const angle = (2 * Math.PI * distanceM) / totalM;
    const radiusM = (totalM / 7.2) * (1 + 0.2 * Math.sin(3 * angle + phase) + 0.06 * Math.sin(8 * angle));
    return { eastM: radiusM * Math.cos(angle), northM: radiusM * Math.sin(angle) };
  };
}

/** Synthetic workouts for the health store and account stand-ins, newest first. */
export function buildWorkoutHistory(workoutCount: number) {
  return Array.from({ length: workoutCount }, (_unused, index) => {
    const template = TEMPLATES[index % TEMPLATES.length]!;
    const startEpochMs = LATEST_START_MS - index * START_SPACING_MS;
    const durationS = template.durationS + 37 * index;
    const options: RecordingOptions = {
      ...template,
      durationS,
      intervalS: 2,
      startAt: new Date(startEpochMs).toISOString(),
      path: createWindingLoop(index),
      elevationM: ({ timeS }) => 1500 - 120 * Math.cos((2 * Math.PI * timeS) / durationS),
      heartRateBpm: ({ timeS }) => Math.round(140 + 18 * Math.sin(timeS / 400)),
    };
    return {
      id: index + 1,
      name: template.name,
      sport: template.sport,
      startEpochMs,
      durationS,
      distanceM: template.speedMps * durationS,
      buildRecording() {
        const recording = buildRecording(options);
        return { ...recording, sessions: [{ ...recording.sessions[0]!, distanceM: this.distanceM }] };
      },
    };
  });
}
