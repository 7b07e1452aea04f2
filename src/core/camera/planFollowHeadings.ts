import { getAt, interpolateSeries, lerp, smoothstep } from '../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../basics/units';
import { findCheapestHeadings, type HeadingStep } from './findCheapestHeadings';
import type { FlightContext } from './FlightContext';
import type { HeadingCost } from './HeadingCost';
import { MAX_HEADINGS_DEG } from './headingLimits';
import { measureCourses, type Course } from './measureCourses';
import { measureViewCost } from './measureViewCost';
import type { Shot } from './Shot';
import { KNOTS_PER_S, smoothKnots } from './smoothing';
import { measureEndCosts } from './wideShots';

/** Costs are per second; facing across the way of travel costs 1. */
const TURN_COST_PER_DEG = 0.006;
const TURN_COST_PER_SQUARE_DEG = 0.0007;
/** Turning costs this many times more where the athlete has no steady course. */
const UNSTEADY_TURN_COST_RATIO = 4;
/** Decides only where nothing else does, such as on laps over flat ground. */
const OFF_NORTH_COST_PER_DEG = 0.00001;

/** Course lengths between these bounds fade from "hairpins" to "steady". */
const UNSTEADY_COURSE_LENGTH = 0.2;
const STEADY_COURSE_LENGTH = 0.65;
const HEADING_RADIUS_S = 3;

function createHeadingStep(course: Course, getViewCost: HeadingCost, maxHeadingDeg: number): HeadingStep {
  const courseRad = Math.atan2(course.east, course.north);
  const steadiness = smoothstep(
    UNSTEADY_COURSE_LENGTH,
    STEADY_COURSE_LENGTH,
    Math.hypot(course.east, course.north),
  );
  return {
    getFacingCost(headingDeg) {
      if (Math.abs(headingDeg) > maxHeadingDeg) return Infinity;
      const courseCost = steadiness * (1 - Math.cos(headingDeg * RADIANS_PER_DEGREE - courseRad));
      return courseCost + getViewCost(headingDeg) + OFF_NORTH_COST_PER_DEG * Math.abs(headingDeg);
    },
    getTurnCost: (turnDeg) =>
      lerp(UNSTEADY_TURN_COST_RATIO, 1, steadiness) *
      (TURN_COST_PER_DEG * Math.abs(turnDeg) + TURN_COST_PER_SQUARE_DEG * turnDeg ** 2),
  };
}

/** Trails the athlete. The heading is optimised over the whole video, so the camera turns early and little. */
export function planFollowHeadingsDeg(context: FlightContext, shots: readonly Shot[]): readonly number[] {
  const { subject, camera } = context;
  const courses = measureCourses(subject);
  const stepIndices = subject.flatMap(({ isTravel }, index) =>
    isTravel && index % KNOTS_PER_S === 0 ? index : [],
  );
  const stepHeadingsDeg = findCheapestHeadings(
    stepIndices.map((index) =>
      createHeadingStep(
        getAt(courses, index),
        measureViewCost(context, shots, index),
        MAX_HEADINGS_DEG[camera.heading],
      ),
    ),
    measureEndCosts(context),
  );
  return smoothKnots(
    shots.map((_shot, index) => interpolateSeries(stepIndices, stepHeadingsDeg, index)),
    HEADING_RADIUS_S,
  );
}
