import { getAt } from '../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../basics/units';
import { getCameraAxes } from '../geo/CameraPose';
import { fitComposition, type Composition } from './Composition';
import { findMinimum } from './findMinimum';
import type { FlightContext } from './FlightContext';
import { getViewBounds, getViewCenter } from './Lens';
import { getGrazingCost, measureClearanceLiftDeg, measureSightLiftDeg } from './measureLift';
import { getEye, toCameraSpace, type Shot } from './Shot';

const MAX_PITCH_DEG = 64;
/** Alternatives to the preferred sight angle: flatter for a low box, steeper for a route deep in a valley. */
const RISES_DEG = [-8, 0, 10, 22, 38];
const ESTIMATE_RISES_DEG = [0, 22];
/** Keeps the eye clear while the view drifts. */
const CLEARANCE_MARGIN_DEG = 8;
const PULL_BACK_RATIO = 1.25;
const MAX_PULL_BACK_COUNT = 20;
const PROBE_COUNT = 16;
/** Probes float about 1 U above the route, since a lower bank hides nothing visible from this far. */
const PROBE_HEIGHT_RATIO = 0.008;
const SIGHT_SAMPLE_COUNT = 7;

/** Keeps the size of a route without any movement above 0. */
const MIN_SIZE_U = 1;
/** A route that spans the frame's width looks larger than one that recedes as far. */
const HEIGHT_WEIGHT = 0.5;

/** Multiplies the logarithm of the size, so that a route drawn 10% smaller costs 0.2. */
const SIZE_COST = 2;
const GRAZING_COST = 2;
const COST_PER_RISE_DEG = 0.032;
const COST_PER_DROP_DEG = 0.008;

interface HeadingCandidate {
  readonly headingDeg: number;
  readonly cost: number;
}

/** The outline's width on screen plus its weighted height. A route seen end-on is near, but small. */
function measureSizeU({ lens, outline }: FlightContext, shot: Shot): number {
  const axes = getCameraAxes(shot.headingDeg, shot.pitchDeg);
  const eye = getEye(shot);
  let [left, right, bottom, top] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const point of outline.points) {
    const [x, y, z] = toCameraSpace(axes, eye, point);
    left = Math.min(left, x / z);
    right = Math.max(right, x / z);
    bottom = Math.min(bottom, y / z);
    top = Math.max(top, y / z);
  }
  return Math.max(MIN_SIZE_U, lens.focalLengthU * (right - left + HEIGHT_WEIGHT * (top - bottom)));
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
function ensureGroundClearance({ ground }: FlightContext, shot: Shot): Shot {
  let clearShot = shot;
  for (let step = 0; step < MAX_PULL_BACK_COUNT; step++) {
    if (measureClearanceLiftDeg(ground, shot.target, getEye(clearShot)) < -CLEARANCE_MARGIN_DEG) break;
    clearShot = { ...clearShot, distanceM: PULL_BACK_RATIO * clearShot.distanceM };
  }
  return clearShot;
}

function composeShot(context: FlightContext, composition: Composition, headingDeg: number, riseDeg: number) {
  const bounds = getViewBounds(context.lens, composition.box, 0);
  const anchorAngleDeg = Math.atan(getViewCenter(bounds).y) / RADIANS_PER_DEGREE;
  const pitchDeg = Math.min(MAX_PITCH_DEG, composition.sightAngleDeg - anchorAngleDeg);
  const shot = ensureGroundClearance(
    context,
    fitComposition(context, composition, headingDeg, Math.max(0, pitchDeg - riseDeg)),
  );
  const sizeCost = -SIZE_COST * Math.log(measureSizeU(context, shot));
  const pitchCost = Math.abs(riseDeg) * (riseDeg > 0 ? COST_PER_RISE_DEG : COST_PER_DROP_DEG);
  return { shot, cost: sizeCost + pitchCost + measureGrazingCost(context, shot) };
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
