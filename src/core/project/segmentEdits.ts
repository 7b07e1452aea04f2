import { clamp, getAt } from '../basics/interpolation';
import type { WorkoutS } from '../basics/units';
import { getWorkoutRange } from '../workout/analyzeRange';
import { getOverallSport } from '../workout/createWorkout';
import type { Workout } from '../workout/Workout';
import type { NamedSegment, Project, ProjectEdit } from './Project';

/** The summary has room for five legs and the transitions between them. */
const MAX_SEGMENT_COUNT = 9;
export const MIN_SEGMENT_S = 10;

/** The user's own legs, or else the recording's under the project's sport. */
export function listSegments(
  { sport, segments }: Pick<Project, 'sport' | 'segments'>,
  workout: Workout,
): readonly NamedSegment[] {
  if (segments) return segments;
  if (sport === workout.sport || sport === 'multi') {
    return workout.segments.map((segment) => ({ ...segment, name: null }));
  }
  return [{ kind: 'leg', sport, name: null, ...getWorkoutRange(workout) }];
}

/** `update` need only keep the starts and sports right: ends and kinds are derived from them. */
function editSegments(
  workout: Workout,
  update: (segments: readonly NamedSegment[]) => readonly NamedSegment[],
): ProjectEdit {
  return (project) => {
    const updated = update(listSegments(project, workout));
    if (updated.every(({ sport }) => sport === null)) return project;
    const firstTransition = updated.find(({ sport }) => sport === null);
    const segments = updated.map((segment, index): NamedSegment => {
      const startS = index === 0 ? 0 : segment.startS;
      const endS = updated[index + 1]?.startS ?? getWorkoutRange(workout).endS;
      if (segment.sport) return { ...segment, kind: 'leg', startS, endS };
      return { kind: segment === firstTransition ? 'T1' : 'T2', sport: null, name: null, startS, endS };
    });
    return { ...project, sport: getOverallSport(segments), segments: segments.length > 1 ? segments : null };
  };
}

export function canSplitSegment(segments: readonly NamedSegment[], workoutS: WorkoutS): boolean {
  return (
    segments.length < MAX_SEGMENT_COUNT &&
    segments.some(
      ({ startS, endS }) => workoutS >= startS + MIN_SEGMENT_S && workoutS <= endS - MIN_SEGMENT_S,
    )
  );
}

/** Starts a new segment, of the same sport, at `workoutS`. */
export function splitSegment(workout: Workout, workoutS: WorkoutS): ProjectEdit {
  return editSegments(workout, (segments) =>
    segments.flatMap((segment) =>
      canSplitSegment(segments, workoutS) && workoutS > segment.startS && workoutS < segment.endS
        ? [segment, { ...segment, startS: workoutS, name: null }]
        : segment,
    ),
  );
}

/** A null `sport` makes the segment a transition. */
export function updateSegment(
  workout: Workout,
  segmentIndex: number,
  changes: Partial<Pick<NamedSegment, 'sport' | 'name'>>,
): ProjectEdit {
  return editSegments(workout, (segments) =>
    segments.map((segment, index) => (index === segmentIndex ? { ...segment, ...changes } : segment)),
  );
}

/** `segmentIndex` must be at least 1. */
export function moveSegmentStart(workout: Workout, segmentIndex: number, workoutS: WorkoutS): ProjectEdit {
  return editSegments(workout, (segments) => {
    const earliestS = getAt(segments, segmentIndex - 1).startS + MIN_SEGMENT_S;
    const latestS = getAt(segments, segmentIndex).endS - MIN_SEGMENT_S;
    if (earliestS > latestS) return segments;
    const startS = clamp(workoutS, earliestS, latestS);
    return segments.map((segment, index) => (index === segmentIndex ? { ...segment, startS } : segment));
  });
}

/** The previous segment takes over its time; for the first, the next one does. */
export function removeSegment(workout: Workout, segmentIndex: number): ProjectEdit {
  return editSegments(workout, (segments) => segments.filter((_segment, index) => index !== segmentIndex));
}
