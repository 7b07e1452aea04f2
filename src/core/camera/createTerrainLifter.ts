import { clamp, getAt } from '../basics/interpolation';
import type { WorldPoint } from '../geo/WorldSpace';
import type { FlightContext } from './FlightContext';
import { measureClearanceLiftDeg, measureSightLiftDeg } from './measureLift';
import { getSummarySettledS } from './phaseTimes';
import type { SubjectKnot } from './sampleSubject';
import { getEye, type Shot } from './Shot';
import { computeEnvelope, easeBetween } from './smoothing';
import { getWorldDistanceM } from './worldPoints';

const MIN_PITCH_DEG = 8;
const SIGHT_SAMPLE_COUNT = 16;
/** The positions between knots share this many height samples, which bounds the time that a fast route takes. */
const INTERMEDIATE_SAMPLE_BUDGET = 36_000;
const MIN_INTERMEDIATE_SAMPLE_COUNT = 8;
/** Well within the margins of `measureLift`. */
const NEGLIGIBLE_LIFT_DEG = 0.5;
/** A knot whose eye has moved by less than this fraction of its distance, 0.01° as seen from the athlete, keeps its lift. */
const NEGLIGIBLE_MOVE_RATIO = 0.000_17;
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

/**
 * Returns the function that raises the camera, starting 2 × `radiusS` ahead, wherever the ground would hide the athlete
 * or come near the eye. It returns `shots` itself when they are already clear.
 */
export function createTerrainLifter({ ground, subject, timeline }: FlightContext) {
  const intermediateSampleCount = getIntermediateSampleCount(subject);
  const settledS = getSummarySettledS(timeline);
  // A correction moves few knots, so the next call measures only those.
  const measurements: { readonly eye: WorldPoint; readonly liftDeg: number }[] = [];

  function measureLiftDeg(shot: Shot, index: number): number {
    const eye = getEye(shot);
    const last = measurements[index];
    if (last && getWorldDistanceM(last.eye, eye) < NEGLIGIBLE_MOVE_RATIO * shot.distanceM)
      return last.liftDeg;

    const knot = getAt(subject, index);
    let liftDeg = measureClearanceLiftDeg(ground, shot.target, eye);
    if (knot.isTravel)
      liftDeg = Math.max(liftDeg, measureSightLiftDeg(ground, knot, eye, SIGHT_SAMPLE_COUNT));
    for (const point of knot.intermediatePoints) {
      liftDeg = Math.max(liftDeg, measureSightLiftDeg(ground, point, eye, intermediateSampleCount));
    }
    liftDeg = clamp(liftDeg, 0, shot.pitchDeg - MIN_PITCH_DEG);
    measurements[index] = { eye, liftDeg };
    return liftDeg;
  }

  return function liftOverTerrain(shots: readonly Shot[], radiusS: number): readonly Shot[] {
    const liftsDeg = shots.map(measureLiftDeg);
    if (liftsDeg.every((liftDeg) => liftDeg < NEGLIGIBLE_LIFT_DEG)) return shots;

    const envelopeDeg = computeEnvelope(liftsDeg, radiusS);
    return shots.map((shot, index) => {
      const { videoS } = getAt(subject, index);
      const fade = easeBetween(0, FADE_S, videoS) * (1 - easeBetween(settledS - FADE_S, settledS, videoS));
      return { ...shot, pitchDeg: shot.pitchDeg - fade * getAt(envelopeDeg, index) };
    });
  };
}
