import { lerp } from '../../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../../basics/units';
import type { Motion } from './computeMotion';

/** A three-quarter view from the front. */
export const PORTRAIT_YAW_DEG = 148;

/** Milder than the view's own, so that a figure that heads nearly straight away still shows some of its side. */
const FORESHORTENING = 0.7;
/** Below this yaw the figure turns to the viewer by its left. A following camera rarely gives such a heading. */
const LEFT_TURN_YAW_DEG = -100;

/**
 * The 3D figure's yaw: 0 faces away from the viewer, 90 to the viewer's right. The figure faces along
 * `screenHeadingDeg` unless it has turned to the viewer.
 */
export function computeYawDeg(screenHeadingDeg: number, { viewerWeight }: Motion): number {
  const headingRad = screenHeadingDeg * RADIANS_PER_DEGREE;
  const yawDeg = Math.atan2(Math.sin(headingRad) * FORESHORTENING, Math.cos(headingRad)) / RADIANS_PER_DEGREE;
  return lerp(yawDeg < LEFT_TURN_YAW_DEG ? yawDeg + 360 : yawDeg, PORTRAIT_YAW_DEG, viewerWeight);
}
