import { clamp, getAt } from '../basics/interpolation';
import type { FlightContext } from './FlightContext';
import { measureClearanceLiftDeg, measureSightLiftDeg } from './measureLift';
import { getEye, type Shot } from './Shot';
import { computeEnvelope } from './smoothing';

const MIN_PITCH_DEG = 8;
const SIGHT_SAMPLE_COUNT = 18;
/** Rising moves the eye over other ground, so the result is measured again. */
const MAX_PASS_COUNT = 4;
/** Well within the margins of `measureLift`. */
const NEGLIGIBLE_LIFT_DEG = 0.5;

function measureLiftsDeg({ ground, subject }: FlightContext, shots: readonly Shot[]): number[] {
  return shots.map((shot, index) => {
    const knot = getAt(subject, index);
    const eye = getEye(shot);
    const sightLiftDeg = knot.isTravel ? measureSightLiftDeg(ground, knot, eye, SIGHT_SAMPLE_COUNT) : 0;
    const liftDeg = Math.max(sightLiftDeg, measureClearanceLiftDeg(ground, shot.target, eye));
    return clamp(liftDeg, 0, shot.pitchDeg - MIN_PITCH_DEG);
  });
}

/** Raises the camera, starting 2 × `radiusS` ahead, wherever the ground would hide the athlete or near the eye. */
export function liftOverTerrain(
  context: FlightContext,
  shots: readonly Shot[],
  radiusS: number,
): readonly Shot[] {
  let liftedShots = shots;
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    const liftsDeg = measureLiftsDeg(context, liftedShots);
    if (liftsDeg.every((liftDeg) => liftDeg < NEGLIGIBLE_LIFT_DEG)) break;
    const envelopeDeg = computeEnvelope(liftsDeg, radiusS);
    liftedShots = liftedShots.map((shot, index) => ({
      ...shot,
      pitchDeg: shot.pitchDeg - getAt(envelopeDeg, index),
    }));
  }
  return liftedShots;
}
