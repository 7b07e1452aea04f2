import { clamp, getAt } from '../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../basics/units';
import type { WorldPoint } from '../geo/WorldSpace';
import type { FlightContext } from './FlightContext';
import { tabulateHeadingCost, type HeadingCost } from './HeadingCost';
import { getGrazingCost, measureClearanceLiftDeg, measureSightLiftDeg } from './measureLift';
import { getEye, type Shot } from './Shot';

const SIGHT_SAMPLE_COUNT = 7;
/** The knots, relative to the measured one, whose line of sight counts. */
const SIGHT_KNOT_OFFSETS = [-3, 0, 3];
const GRAZING_COST = 1.1;

/** Ranges at which the skyline is sampled, as multiples of the shot distance. */
const SKYLINE_RANGE_RATIOS = [1.3, 1.8, 2.5, 3.5, 5];
/** The cost of a frame that a mountainside fills to the top. */
const NO_SKY_COST = 0.25;
const NO_SKY_ELEVATION_DEG = 12;

function measureSkylineElevationDeg({ ground }: FlightContext, shot: Shot, eye: WorldPoint): number {
  const east = Math.sin(shot.headingDeg * RADIANS_PER_DEGREE);
  const north = Math.cos(shot.headingDeg * RADIANS_PER_DEGREE);
  let maxSlope = 0;
  for (const ratio of SKYLINE_RANGE_RATIOS) {
    const rangeM = ratio * shot.distanceM;
    const heightM = ground.getHeightM(eye.xM + east * rangeM, eye.yM + north * rangeM);
    maxSlope = Math.max(maxSlope, (heightM - eye.zM) / rangeM);
  }
  return Math.atan(maxSlope) / RADIANS_PER_DEGREE;
}

function measureCost(context: FlightContext, shots: readonly Shot[], knotIndex: number, headingDeg: number) {
  const { ground, subject } = context;
  const shot = { ...getAt(shots, knotIndex), headingDeg };
  const eye = getEye(shot);
  let liftDeg = measureClearanceLiftDeg(ground, shot.target, eye);
  for (const offset of SIGHT_KNOT_OFFSETS) {
    const knot = getAt(subject, clamp(knotIndex + offset, 0, subject.length - 1));
    liftDeg = Math.max(liftDeg, measureSightLiftDeg(ground, knot, eye, SIGHT_SAMPLE_COUNT));
  }
  const skylineFraction = Math.min(1, measureSkylineElevationDeg(context, shot, eye) / NO_SKY_ELEVATION_DEG);
  return GRAZING_COST * getGrazingCost(liftDeg) + NO_SKY_COST * skylineFraction ** 2;
}

/** Prices every heading at a knot by how nearly the ground hides the athlete, and by how little sky it would see. */
export function measureViewCost(
  context: FlightContext,
  shots: readonly Shot[],
  knotIndex: number,
): HeadingCost {
  return tabulateHeadingCost((headingDeg) => measureCost(context, shots, knotIndex, headingDeg));
}
