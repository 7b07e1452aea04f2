import { lerp } from '../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../basics/units';
import type { Ground } from '../geo/Ground';
import { RELIEF_EXAGGERATION, type WorldPoint } from '../geo/WorldSpace';
import { getPlaneDistanceM, getWorldDistanceM } from './worldPoints';

/** The eye is promised 50 true metres; the rest allows for drawn terrain that is finer than `Ground`. */
const EYE_CLEARANCE_M = 90 * RELIEF_EXAGGERATION;
/** Ground that is nearer than this fraction of the subject's distance rushes past and looks blurred. */
const EYE_CLEARANCE_RATIO = 0.1;
/** The line of sight passes this far above any ridge, which also covers the frames between knots. */
const SIGHT_MARGIN_DEG = 2.5;
const OPEN_SIGHT_ANGLE_DEG = 29;
const SUBJECT_HEIGHT_M = 1.5;
const NEAREST_SAMPLE_M = 2.5;
/** Beyond this range the line of sight is above any mountain. */
const FURTHEST_SAMPLE_M = 5000;

function getElevationDeg(riseM: number, rangeM: number): number {
  return Math.atan2(riseM, rangeM) / RADIANS_PER_DEGREE;
}

/** The angle by which `eye` must rise around `pivot` to clear the ground below it; negative when it is clear. */
export function measureClearanceLiftDeg(ground: Ground, pivot: WorldPoint, eye: WorldPoint): number {
  const rangeM = getPlaneDistanceM(pivot, eye);
  const clearanceM = Math.max(EYE_CLEARANCE_M, EYE_CLEARANCE_RATIO * getWorldDistanceM(pivot, eye));
  const minHeightM = ground.getHeightM(eye.xM, eye.yM) + clearanceM;
  return getElevationDeg(minHeightM - pivot.zM, rangeM) - getElevationDeg(eye.zM - pivot.zM, rangeM);
}

/** The angle by which `eye` must rise around `subject` to see it over the ground; negative when it does already. */
export function measureSightLiftDeg(
  ground: Ground,
  subject: WorldPoint,
  eye: WorldPoint,
  sampleCount: number,
): number {
  const rangeM = getPlaneDistanceM(subject, eye);
  if (rangeM <= NEAREST_SAMPLE_M) return 0;
  let maxSlope = -Infinity;
  for (let index = 0; index < sampleCount; index++) {
    const progress = index / (sampleCount - 1);
    // Samples crowd towards the subject, where a small bank hides as much as a distant ridge.
    const sampleRangeM = lerp(
      NEAREST_SAMPLE_M,
      Math.min(rangeM, FURTHEST_SAMPLE_M),
      progress * progress * progress,
    );
    const fraction = sampleRangeM / rangeM;
    const heightM = ground.getHeightM(lerp(subject.xM, eye.xM, fraction), lerp(subject.yM, eye.yM, fraction));
    maxSlope = Math.max(maxSlope, (heightM - subject.zM - SUBJECT_HEIGHT_M) / sampleRangeM);
  }
  return getElevationDeg(maxSlope, 1) + SIGHT_MARGIN_DEG - getElevationDeg(eye.zM - subject.zM, rangeM);
}

/**
 * Prices a line of sight from its `measureSightLiftDeg`: 0 over flat or rising ground, 1 where it just grazes a
 * falling slope, which squashes the route to a sliver, and more where it is blocked.
 */
export function getGrazingCost(liftDeg: number): number {
  const fraction = Math.max(0, 1 + liftDeg / OPEN_SIGHT_ANGLE_DEG);
  return fraction < 1 ? fraction ** 2 : 2 * fraction - 1;
}
