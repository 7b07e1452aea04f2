import { lerp } from '../basics/interpolation';
import type { FlightContext } from './FlightContext';
import { MIN_METRES_PER_U } from './planScale';

/** The closer/wider control divides or multiplies the distance by up to this. */
const MAX_BIAS_RATIO = 1.8;
const CLOSE_UP_RATIO = 0.58;
/** Closing in approaches, but never passes, this fraction of the least cruise distance. */
const MIN_DISTANCE_RATIO = 0.65;

/** Applies the user's closer/wider choice and a close-up of `closeUpWeight` (0..1) to `distanceM`. */
export function adjustDistanceM(
  { lens, camera }: FlightContext,
  distanceM: number,
  closeUpWeight: number,
): number {
  const minDistanceM = MIN_DISTANCE_RATIO * MIN_METRES_PER_U * lens.focalLengthU;
  const biasRatio = MAX_BIAS_RATIO ** camera.distanceBias;
  const closingRatio = Math.min(1, biasRatio) * CLOSE_UP_RATIO ** closeUpWeight;
  return lerp(minDistanceM, distanceM * Math.max(1, biasRatio), closingRatio);
}
