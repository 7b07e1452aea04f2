import type { Box } from '../basics/frameGeometry';
import { getAt } from '../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../basics/units';
import { getCameraAxes } from '../geo/CameraPose';
import { findMinimum } from './findMinimum';
import type { FlightContext } from './FlightContext';
import { getViewBounds, getViewCenter, type Lens, type ViewBounds } from './Lens';
import { getGrazingCost, measureClearanceLiftDeg, measureSightLiftDeg } from './measureLift';
import { MIN_METRES_PER_U } from './planScale';
import { fromCameraSpace, getContainingDistanceM, getEye, toCameraSpace, type Shot } from './Shot';

/** Room for the line's width and for the points that the outline leaves out, as a fraction of the box. */
const MARGIN_RATIO = 0.032;
const MAX_PITCH_DEG = 64;
/** Steeper alternatives to the preferred sight angle, for a route that lies deep in a valley. */
const RISES_DEG = [0, 10, 22, 38];
const ESTIMATE_RISES_DEG = [0, 22];
/** Keeps the eye clear while the view drifts. */
const CLEARANCE_MARGIN_DEG = 8;
const PULL_BACK_RATIO = 1.25;
const MAX_PULL_BACK_COUNT = 20;
const PROBE_COUNT = 16;
/** Probes float about 1 U above the route, since a lower bank hides nothing visible from this far. */
const PROBE_HEIGHT_RATIO = 0.008;
const SIGHT_SAMPLE_COUNT = 7;
const SWING_SAMPLE_COUNT = 5;

/** Costs are relative to the logarithm of the distance: 0.1 is as bad as a route drawn 10% smaller. */
const GRAZING_COST = 2;
const COST_PER_RISE_DEG = 0.032;

/** How a shot of the whole route should look. */
export interface Composition {
  readonly box: Box;
  /** The preferred line of sight to the middle of the route, from straight down. */
  readonly sightAngleDeg: number;
}

interface HeadingCandidate {
  readonly headingDeg: number;
  readonly cost: number;
}

function getRouteBounds(lens: Lens, box: Box): ViewBounds {
  return getViewBounds(lens, box, MARGIN_RATIO * Math.max(box.widthU, box.heightU));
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

function measureGrazingCost({ ground, outline }: FlightContext, shot: Shot): number {
  const eye = getEye(shot);
  let grazingCostSum = 0;
  for (let index = 0; index < PROBE_COUNT; index++) {
    const point = getAt(outline.points, Math.floor(((index + 0.5) / PROBE_COUNT) * outline.points.length));
    const probe = { ...point, zM: point.zM + PROBE_HEIGHT_RATIO * shot.distanceM };
    grazingCostSum += getGrazingCost(measureSightLiftDeg(ground, probe, eye, SIGHT_SAMPLE_COUNT));
  }
  return (GRAZING_COST * grazingCostSum) / PROBE_COUNT;
}

/** Pulling back raises the eye and keeps the route inside its box. */
function pullClearOfGround({ ground }: FlightContext, shot: Shot): Shot {
  let clearShot = shot;
  for (let step = 0; step < MAX_PULL_BACK_COUNT; step++) {
    if (measureClearanceLiftDeg(ground, shot.target, getEye(clearShot)) < -CLEARANCE_MARGIN_DEG) break;
    clearShot = { ...clearShot, distanceM: PULL_BACK_RATIO * clearShot.distanceM };
  }
  return clearShot;
}

function composeShot(context: FlightContext, composition: Composition, headingDeg: number, riseDeg: number) {
  const bounds = getRouteBounds(context.lens, composition.box);
  const anchorAngleDeg = Math.atan(getViewCenter(bounds).y) / RADIANS_PER_DEGREE;
  const pitchDeg = Math.min(MAX_PITCH_DEG, composition.sightAngleDeg - anchorAngleDeg);
  const shot = pullClearOfGround(
    context,
    fitOutline(context, bounds, headingDeg, Math.max(0, pitchDeg - riseDeg)),
  );
  const cost = Math.log(shot.distanceM) + measureGrazingCost(context, shot) + COST_PER_RISE_DEG * riseDeg;
  return { shot, cost };
}

export function measureCompositionCost(
  context: FlightContext,
  composition: Composition,
  headingDeg: number,
): number {
  return Math.min(
    ...ESTIMATE_RISES_DEG.map((riseDeg) => composeShot(context, composition, headingDeg, riseDeg).cost),
  );
}

/** The shot of the whole route that shows it largest and least hidden, among the candidate headings. */
export function frameOutline(
  context: FlightContext,
  composition: Composition,
  candidates: readonly HeadingCandidate[],
): Shot {
  const options = candidates.flatMap((candidate) =>
    RISES_DEG.map((riseDeg) => {
      const { shot, cost } = composeShot(context, composition, candidate.headingDeg, riseDeg);
      return { shot, cost: cost + candidate.cost };
    }),
  );
  return findMinimum(options, ({ cost }) => cost).shot;
}

/** Pulls `shot` back until the outline stays inside `box` while the heading swings by ±`swingDeg`. */
export function widenForSwing(
  { lens, outline }: FlightContext,
  shot: Shot,
  box: Box,
  swingDeg: number,
): Shot {
  const bounds = getRouteBounds(lens, box);
  const distancesM = Array.from({ length: SWING_SAMPLE_COUNT }, (_value, index) => {
    const headingDeg = shot.headingDeg + swingDeg * ((2 * index) / (SWING_SAMPLE_COUNT - 1) - 1);
    return getContainingDistanceM({ ...shot, headingDeg }, outline.points, bounds);
  });
  return { ...shot, distanceM: Math.max(...distancesM) };
}
