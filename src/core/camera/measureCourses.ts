import { getAt } from '../basics/interpolation';
import type { SubjectKnot } from './sampleSubject';
import { KNOTS_PER_S, smoothKnots } from './smoothing';
import { getPlaneDistanceM } from './worldPoints';

const COURSE_RADIUS_S = 5.4;
/** A lap or a turnaround that returns to a position sooner than this is too quick for the camera to turn with. */
const RETRACE_WINDOW_S = 26;
const MIN_RETRACE_AGE_S = 1;
/** Two positions are the same when they are closer than this many seconds of travel. */
const RETRACE_TOLERANCE_S = 0.1;

/** The mean direction of travel around a knot. Its length is 1 on a straight, and near 0 on hairpins and laps. */
export interface Course {
  readonly east: number;
  readonly north: number;
}

function isRetracing(subject: readonly SubjectKnot[], index: number): boolean {
  const knot = getAt(subject, index);
  const toleranceM = RETRACE_TOLERANCE_S * knot.speedMps;
  const firstIndex = Math.max(0, index - RETRACE_WINDOW_S * KNOTS_PER_S);
  for (let pastIndex = index - MIN_RETRACE_AGE_S * KNOTS_PER_S; pastIndex >= firstIndex; pastIndex--) {
    if (getPlaneDistanceM(knot, getAt(subject, pastIndex)) < toleranceM) return true;
  }
  return false;
}

export function measureCourses(subject: readonly SubjectKnot[]): Course[] {
  const directions = subject.map((knot, index): Course => {
    if (knot.speedMps === 0 || isRetracing(subject, index)) return { east: 0, north: 0 };
    const previous = getAt(subject, index - 1);
    const stepM = getPlaneDistanceM(previous, knot);
    return { east: (knot.xM - previous.xM) / stepM, north: (knot.yM - previous.yM) / stepM };
  });
  const eastSums = smoothKnots(
    directions.map(({ east }) => east),
    COURSE_RADIUS_S,
  );
  const northSums = smoothKnots(
    directions.map(({ north }) => north),
    COURSE_RADIUS_S,
  );
  const travelShares = smoothKnots(
    subject.map(({ isTravel }) => Number(isTravel)),
    COURSE_RADIUS_S,
  );
  return subject.map(({ isTravel }, index) => {
    const scale = isTravel ? 1 / getAt(travelShares, index) : 0;
    return { east: scale * getAt(eastSums, index), north: scale * getAt(northSums, index) };
  });
}
