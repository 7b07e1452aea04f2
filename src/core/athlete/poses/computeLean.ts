import { lerp } from '../../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../../basics/units';
import type { AthleteFrame } from '../AthleteFrame';
import type { Motion } from './computeMotion';

const MAX_SLOPE_DEG = 16;
/** A bicycle follows the slope; a figure on foot leans against it by this fraction. */
const FOOT_SLOPE_RESPONSE = 0.5;
const MAX_FOOT_ROLL_DEG = 9;
const MAX_BIKE_ROLL_DEG = 20;
const SHARP_TURN_DEG_PER_S = 90;

/** The tilt of the whole figure about its ground point: `leanDeg` is forward, `rollDeg` to its right. */
export function computeLean(
  { gradient, turnRateDegPerS }: Pick<AthleteFrame, 'gradient' | 'turnRateDegPerS'>,
  { bikeWeight, swimWeight, moveWeight }: Motion,
) {
  const landWeight = moveWeight - swimWeight;
  const slopeDeg = MAX_SLOPE_DEG * Math.tanh(Math.atan(gradient) / RADIANS_PER_DEGREE / MAX_SLOPE_DEG);
  const maxRollDeg = lerp(MAX_FOOT_ROLL_DEG, MAX_BIKE_ROLL_DEG, bikeWeight);
  return {
    leanDeg: landWeight * slopeDeg * lerp(FOOT_SLOPE_RESPONSE, -1, bikeWeight),
    rollDeg: landWeight * maxRollDeg * Math.tanh(turnRateDegPerS / SHARP_TURN_DEG_PER_S),
  };
}
