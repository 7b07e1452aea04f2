import { clamp, getAt } from '../basics/interpolation';
import { getDurationS } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import { findPaceChange } from '../route/findPaceChange';
import { getWorkoutRange } from '../workout/analyzeRange';
import { getOverallSport } from '../workout/createWorkout';
import { inferSportFromSpeed } from '../workout/sports';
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

function findLongestSegment(segments: readonly NamedSegment[]): NamedSegment {
  return segments.reduce((longest, segment) =>
    getDurationS(segment) > getDurationS(longest) ? segment : longest,
  );
}

export function canAddSegment(segments: readonly NamedSegment[]): boolean {
  return (
    segments.length < MAX_SEGMENT_COUNT && getDurationS(findLongestSegment(segments)) >= 2 * MIN_SEGMENT_S
  );
}

/** The index that `addSegment` gives its new segment. */
export function getAddedSegmentIndex(segments: readonly NamedSegment[]): number {
  return segments.indexOf(findLongestSegment(segments)) + 1;
}

/** Splits the longest segment where its pace changes most, and guesses the new leg's sport from its speed. */
export function addSegment(workout: Workout): ProjectEdit {
  return editSegments(workout, (segments) => {
    if (!canAddSegment(segments)) return segments;
    const longest = findLongestSegment(segments);
    const { workoutS, laterSpeedMps } = findPaceChange(workout, longest);
    const added = {
      ...longest,
      startS: clamp(Math.round(workoutS), longest.startS + MIN_SEGMENT_S, longest.endS - MIN_SEGMENT_S),
      sport: inferSportFromSpeed({ cruiseSpeedMps: laterSpeedMps, fastSpeedMps: laterSpeedMps }),
      name: null,
    };
    return segments.flatMap((segment) => (segment === longest ? [segment, added] : segment));
  });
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

/** Where a segment other than the first may start, in whole seconds. Between two tiny segments it is inverted. */
export function getSegmentStartRange(
  segments: readonly NamedSegment[],
  segmentIndex: number,
): Interval<WorkoutS> {
  return {
    startS: Math.ceil(getAt(segments, segmentIndex - 1).startS + MIN_SEGMENT_S),
    endS: Math.floor(getAt(segments, segmentIndex).endS - MIN_SEGMENT_S),
  };
}

export function moveSegmentStart(workout: Workout, segmentIndex: number, workoutS: WorkoutS): ProjectEdit {
  return editSegments(workout, (segments) => {
    const allowed = getSegmentStartRange(segments, segmentIndex);
    if (getDurationS(allowed) < 0) return segments;
    const startS = clamp(workoutS, allowed.startS, allowed.endS);
    return segments.map((segment, index) => (index === segmentIndex ? { ...segment, startS } : segment));
  });
}

/** The previous segment takes over its time; for the first, the next one does. */
export function removeSegment(workout: Workout, segmentIndex: number): ProjectEdit {
  return editSegments(workout, (segments) => segments.filter((_segment, index) => index !== segmentIndex));
}
