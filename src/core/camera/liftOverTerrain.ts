import { clamp, getAt } from '../basics/interpolation';
import type { Ground } from '../geo/Ground';
import type { FlightContext } from './FlightContext';
import { measureClearanceLiftDeg, measureSightLiftDeg } from './measureLift';
import { getSummarySettledS } from './phaseTimes';
import type { SubjectKnot } from './sampleSubject';
import { getEye, type Shot } from './Shot';
import { computeEnvelope, easeBetween } from './smoothing';

const MIN_PITCH_DEG = 8;
const SIGHT_SAMPLE_COUNT = 16;
/** The positions between knots share this many height samples, which bounds the time that a fast route takes. */
const INTERMEDIATE_SAMPLE_BUDGET = 36_000;
const MIN_INTERMEDIATE_SAMPLE_COUNT = 8;
/** Well within the margins of `measureLift`. */
const NEGLIGIBLE_LIFT_DEG = 0.5;
/** The poster and the summary are composed clear of the ground, so a lift fades out before it reaches them. */
const FADE_S = 0.8;

function getIntermediateSampleCount(subject: readonly SubjectKnot[]): number {
  const pointCount = subject.reduce((sum, knot) => sum + knot.intermediatePoints.length, 0);
  return clamp(
    Math.floor(INTERMEDIATE_SAMPLE_BUDGET / pointCount),
    MIN_INTERMEDIATE_SAMPLE_COUNT,
    SIGHT_SAMPLE_COUNT,
  );
}

function measureLiftDeg(
  ground: Ground,
  shot: Shot,
  knot: SubjectKnot,
  intermediateSampleCount: number,
): number {
  const eye = getEye(shot);
  let liftDeg = measureClearanceLiftDeg(ground, shot.target, eye);
  if (knot.isTravel) liftDeg = Math.max(liftDeg, measureSightLiftDeg(ground, knot, eye, SIGHT_SAMPLE_COUNT));
  for (const point of knot.intermediatePoints) {
    liftDeg = Math.max(liftDeg, measureSightLiftDeg(ground, point, eye, intermediateSampleCount));
  }
  return clamp(liftDeg, 0, shot.pitchDeg - MIN_PITCH_DEG);
}

/**
 * Raises the camera, starting 2 × `radiusS` ahead, wherever the ground would hide the athlete or come near the eye.
 * Returns `shots` itself when they are already clear.
 */
export function liftOverTerrain(
  context: FlightContext,
  shots: readonly Shot[],
  radiusS: number,
): readonly Shot[] {
  const { ground, subject, timeline } = context;
  const sampleCount = getIntermediateSampleCount(subject);
  const liftsDeg = shots.map((shot, index) =>
    measureLiftDeg(ground, shot, getAt(subject, index), sampleCount),
  );
  if (liftsDeg.every((liftDeg) => liftDeg < NEGLIGIBLE_LIFT_DEG)) return shots;

  const envelopeDeg = computeEnvelope(liftsDeg, radiusS);
  const settledS = getSummarySettledS(timeline);
  return shots.map((shot, index) => {
    const { videoS } = getAt(subject, index);
    const fade = easeBetween(0, FADE_S, videoS) * (1 - easeBetween(settledS - FADE_S, settledS, videoS));
    return { ...shot, pitchDeg: shot.pitchDeg - fade * getAt(envelopeDeg, index) };
  });
}
