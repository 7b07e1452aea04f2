import { clamp } from '../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../basics/units';
import { getFocalLength, type CameraPose } from '../geo/CameraPose';

export interface ViewRange {
  readonly nearM: number;
  /** The haze leaves everything nearer than this untouched. */
  readonly hazeStartM: number;
  /** The distance over which the haze leaves 1/e of the ground's colour. */
  readonly hazeLengthM: number;
  /** The haze is opaque here, and no ground is drawn beyond. */
  readonly farM: number;
}

const BASE_HAZE_LENGTH_M = 13_000;

/** The range grows with the focus distance, so a whole tour is as clear from above as a park run. */
export function getViewRange({ focusDistanceM }: CameraPose): ViewRange {
  const hazeLengthM = BASE_HAZE_LENGTH_M + 3 * focusDistanceM;
  return {
    nearM: focusDistanceM / 60,
    hazeStartM: 0.9 * focusDistanceM,
    hazeLengthM,
    farM: 3.2 * hazeLengthM,
  };
}

/** Ground this far ahead, as a fraction of `farM`, is within range out to the sides of any frame. */
const DRAWN_GROUND_RATIO = 0.5;

/** The fraction of the frame's height, from the top, below which the ground covers every pixel. */
export function getMaxSkyFraction(pose: CameraPose, minHeightM: number): number {
  const fromNadirRad = Math.atan2(DRAWN_GROUND_RATIO * getViewRange(pose).farM, pose.eye.zM - minHeightM);
  const aboveCenter = Math.tan(fromNadirRad - pose.pitchDeg * RADIANS_PER_DEGREE);
  return clamp(0.5 - aboveCenter * getFocalLength(pose.verticalFovDeg, 1), 0, 1);
}
