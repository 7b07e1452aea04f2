import type { Box } from '../basics/frameGeometry';
import { getAt } from '../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../basics/units';
import { getCameraAxes } from '../geo/CameraPose';
import { findMinimum } from './findMinimum';
import type { FlightContext } from './FlightContext';
import { getViewBounds, getViewCenter, type ViewBounds } from './Lens';
import { measureClearanceLiftDeg, measureSightLiftDeg } from './measureLift';
import { MIN_METRES_PER_U } from './planScale';
import { fromCameraSpace, getContainingDistanceM, getEye, toCameraSpace, type Shot } from './Shot';

/** Room for the line's width and for the points that the outline leaves out. */
const MARGIN_U = 3;
const MAX_PITCH_DEG = 64;
/** Steeper alternatives to the preferred sight angle, for a route that lies deep in a valley. */
const RISES_DEG = [0, 12, 26];
const PROBE_COUNT = 16;
const SIGHT_SAMPLE_COUNT = 7;
const SWING_SAMPLE_COUNT = 5;

/** Costs are relative to the logarithm of the distance: 0.1 is as bad as a route drawn 10% smaller. */
const HIDDEN_ROUTE_COST = 1.2;
const COST_PER_RISE_DEG = 0.02;
const COST_PER_CLEARANCE_LIFT_DEG = 1;

export interface OutlineFramingRequest {
  readonly box: Box;
  /** The preferred line of sight to the middle of the route, from straight down. */
  readonly sightAngleDeg: number;
  readonly candidates: readonly { readonly headingDeg: number; readonly cost: number }[];
}

/** The closest shot at this heading and pitch in which the whole outline lies inside `bounds`. */
function fitOutline(context: FlightContext, bounds: ViewBounds, headingDeg: number, pitchDeg: number): Shot {
  const { left, right, bottom, top } = bounds;
  const { points } = context.outline;
  const axes = getCameraAxes(headingDeg, pitchDeg);
  const origin = getAt(points, 0);

  // Each side of `bounds` is a plane through the eye. These are its intercepts when it just touches the outline.
  let [leftM, rightM, bottomM, topM] = [Infinity, -Infinity, Infinity, -Infinity];
  let [nearM, farM] = [Infinity, -Infinity];
  for (const point of points) {
    const [x, y, z] = toCameraSpace(axes, origin, point);
    leftM = Math.min(leftM, x - left * z);
    rightM = Math.max(rightM, x - right * z);
    bottomM = Math.min(bottomM, y - bottom * z);
    topM = Math.max(topM, y - top * z);
    nearM = Math.min(nearM, z);
    farM = Math.max(farM, z);
  }
  const depthM = (nearM + farM) / 2;
  const distanceM = Math.max(
    depthM + (rightM - leftM) / (right - left),
    depthM + (topM - bottomM) / (top - bottom),
    MIN_METRES_PER_U * context.lens.focalLengthU,
  );
  const anchor = getViewCenter(bounds);
  const target = fromCameraSpace(axes, origin, [
    (leftM + rightM) / 2 + anchor.x * depthM,
    (bottomM + topM) / 2 + anchor.y * depthM,
    depthM,
  ]);
  return { target, anchor, distanceM, headingDeg, pitchDeg };
}

function measureObstructionCost({ ground, outline }: FlightContext, shot: Shot): number {
  const eye = getEye(shot);
  let hiddenCount = 0;
  for (let index = 0; index < PROBE_COUNT; index++) {
    const point = getAt(outline.points, Math.floor(((index + 0.5) / PROBE_COUNT) * outline.points.length));
    if (measureSightLiftDeg(ground, point, eye, SIGHT_SAMPLE_COUNT) > 0) hiddenCount++;
  }
  const liftDeg = Math.max(0, measureClearanceLiftDeg(ground, shot.target, eye));
  return (HIDDEN_ROUTE_COST * hiddenCount) / PROBE_COUNT + COST_PER_CLEARANCE_LIFT_DEG * liftDeg;
}

/** The shot of the whole route that shows it largest and least hidden, among the candidate headings. */
export function frameOutline(context: FlightContext, request: OutlineFramingRequest): Shot {
  const bounds = getViewBounds(context.lens, request.box, MARGIN_U);
  const anchorAngleDeg = Math.atan(getViewCenter(bounds).y) / RADIANS_PER_DEGREE;
  const pitchDeg = Math.min(MAX_PITCH_DEG, request.sightAngleDeg - anchorAngleDeg);
  const options = request.candidates.flatMap(({ headingDeg, cost }) =>
    RISES_DEG.map((riseDeg) => ({
      shot: fitOutline(context, bounds, headingDeg, Math.max(0, pitchDeg - riseDeg)),
      cost: cost + COST_PER_RISE_DEG * riseDeg,
    })),
  );
  return findMinimum(
    options,
    ({ shot, cost }) => cost + Math.log(shot.distanceM) + measureObstructionCost(context, shot),
  ).shot;
}

/** Pulls `shot` back until the outline stays inside `box` while the heading swings by ±`swingDeg`. */
export function widenForSwing(
  { lens, outline }: FlightContext,
  shot: Shot,
  box: Box,
  swingDeg: number,
): Shot {
  const bounds = getViewBounds(lens, box, MARGIN_U);
  const distancesM = Array.from({ length: SWING_SAMPLE_COUNT }, (_value, index) => {
    const headingDeg = shot.headingDeg + swingDeg * ((2 * index) / (SWING_SAMPLE_COUNT - 1) - 1);
    return getContainingDistanceM({ ...shot, headingDeg }, outline.points, bounds);
  });
  return { ...shot, distanceM: Math.max(...distancesM) };
}
