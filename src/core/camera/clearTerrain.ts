import { clamp, getAt } from '../basics/interpolation';
import type { FlightContext } from './FlightContext';
import { measureClearanceLiftDeg, measureSightLiftDeg } from './measureLift';
import { getEye, type Shot } from './Shot';
import { computeEnvelope } from './smoothing';

const MIN_PITCH_DEG = 8;
const SIGHT_SAMPLE_COUNT = 18;
const TRANSITION_RISE_RADIUS_S = 0.6;
/** Rising moves the eye over other ground, so the clearance is measured again. */
const MAX_CLEARANCE_PASS_COUNT = 6;
const NEGLIGIBLE_LIFT_DEG = 0.5;

function applyLifts(shots: readonly Shot[], liftsDeg: readonly number[], radiusS: number): Shot[] {
  const usableLiftsDeg = shots.map(({ pitchDeg }, index) =>
    clamp(getAt(liftsDeg, index), 0, pitchDeg - MIN_PITCH_DEG),
  );
  const envelopeDeg = computeEnvelope(usableLiftsDeg, radiusS);
  return shots.map((shot, index) => ({ ...shot, pitchDeg: shot.pitchDeg - getAt(envelopeDeg, index) }));
}

/** Raises the camera, starting 2 × `radiusS` ahead, wherever the ground would hide the athlete or near the eye. */
export function keepSubjectInSight(context: FlightContext, shots: readonly Shot[], radiusS: number): Shot[] {
  const liftsDeg = shots.map((shot, index) => {
    const knot = getAt(context.subject, index);
    if (!knot.isTravel) return 0;
    const eye = getEye(shot);
    return Math.max(
      measureSightLiftDeg(context.ground, knot, eye, SIGHT_SAMPLE_COUNT),
      measureClearanceLiftDeg(context.ground, shot.target, eye),
    );
  });
  return applyLifts(shots, liftsDeg, radiusS);
}

/** The last stage of planning: it lifts the dive and the final rise over any ridge in their way. */
export function keepEyeAboveGround({ ground }: FlightContext, shots: readonly Shot[]): readonly Shot[] {
  let clearedShots = shots;
  for (let pass = 0; pass < MAX_CLEARANCE_PASS_COUNT; pass++) {
    const liftsDeg = clearedShots.map((shot) => measureClearanceLiftDeg(ground, shot.target, getEye(shot)));
    if (liftsDeg.every((liftDeg) => liftDeg < NEGLIGIBLE_LIFT_DEG)) break;
    clearedShots = applyLifts(clearedShots, liftsDeg, TRANSITION_RISE_RADIUS_S);
  }
  return clearedShots;
}
