import { clamp, getAt, lerp } from '../basics/interpolation';
import type { VideoS } from '../basics/units';
import { widenForSwing } from './Composition';
import type { FlightContext } from './FlightContext';
import { frameOutline } from './frameOutline';
import { MAX_HEADINGS_DEG } from './headingLimits';
import { getSummarySettledS, getTravelEndS } from './phaseTimes';
import type { Shot } from './Shot';
import { easeBetween } from './smoothing';
import { getPosterComposition, getSummaryComposition } from './wideShots';
import { lerpPoint } from './worldPoints';

/** The zoom overlaps the travel phase, so the athlete sets off and arrives while the camera is still moving. */
const ZOOM_OVERLAP_S = 0.8;

/** Turns that the dive and the rise may add. Together with the travel turn they stay below 25°/s. */
const INTRO_TURNS_DEG = [0, -13, 13, -26, 26, -39, 39];
const OUTRO_TURNS_DEG = [0, -12, 12, -24, 24];
const COST_PER_TURN_DEG = 0.002;
/** Under the summary the view drifts through this angle on each side of its best heading. */
const DRIFT_DEG = 3.5;
const DRIFT_DISTANCE_RATIO = 1.04;

/** How far a shot has moved from tracking (0) to the wide shot (1). */
interface Blend {
  readonly zoom: number;
  readonly pan: number;
}

function blendShot(near: Shot, wide: Shot, { zoom, pan }: Blend): Shot {
  const distanceM = near.distanceM * (wide.distanceM / near.distanceM) ** zoom;
  return {
    // Panning in proportion to the distance moves the athlete evenly across the screen, at any zoom ratio.
    target: lerpPoint(near.target, wide.target, pan * Math.min(1, distanceM / wide.distanceM)),
    anchor: { x: lerp(near.anchor.x, wide.anchor.x, pan), y: lerp(near.anchor.y, wide.anchor.y, pan) },
    distanceM,
    headingDeg: lerp(near.headingDeg, wide.headingDeg, zoom),
    pitchDeg: lerp(near.pitchDeg, wide.pitchDeg, pan),
  };
}

function listCandidates(fromHeadingDeg: number, turnsDeg: readonly number[], maxHeadingDeg: number) {
  const limitDeg = Math.max(maxHeadingDeg, Math.abs(fromHeadingDeg) - Math.max(...turnsDeg));
  return turnsDeg.map((turnDeg) => ({
    headingDeg: clamp(fromHeadingDeg + turnDeg, -limitDeg, limitDeg),
    cost: COST_PER_TURN_DEG * Math.abs(turnDeg),
  }));
}

function planIntro(context: FlightContext, firstShot: Shot): (shot: Shot, videoS: VideoS) => Shot {
  const { camera, timeline } = context;
  const candidates = listCandidates(firstShot.headingDeg, INTRO_TURNS_DEG, MAX_HEADINGS_DEG[camera.heading]);
  const poster = frameOutline(context, getPosterComposition(context), candidates);
  return (shot, videoS) => {
    const zoom = 1 - easeBetween(0, timeline.introS + ZOOM_OVERLAP_S, videoS);
    const pan = 1 - easeBetween(0, timeline.introS, videoS);
    return zoom === 0 ? shot : blendShot(shot, poster, { zoom, pan });
  };
}

function planOutro(context: FlightContext, lastShot: Shot): (shot: Shot, videoS: VideoS) => Shot {
  const { camera, timeline } = context;
  const composition = getSummaryComposition(context);
  const maxHeadingDeg = MAX_HEADINGS_DEG[camera.heading];
  const driftDeg = Math.min(DRIFT_DEG, maxHeadingDeg);
  const candidates = listCandidates(lastShot.headingDeg, OUTRO_TURNS_DEG, maxHeadingDeg - driftDeg);
  const bestShot = frameOutline(context, composition, candidates);
  const summary = widenForSwing(context, bestShot, composition.box, driftDeg);
  const signedDriftDeg = summary.headingDeg < lastShot.headingDeg ? -driftDeg : driftDeg;
  const startS = getTravelEndS(timeline);
  const settledS = getSummarySettledS(timeline);

  return (shot, videoS) => {
    const zoom = easeBetween(startS - ZOOM_OVERLAP_S, settledS, videoS);
    if (zoom === 0) return shot;
    const pan = easeBetween(startS, settledS, videoS);
    // Unclamped, so that the drift is already under way when the rise ends.
    const driftFraction = (videoS - settledS) / (timeline.durationS - settledS);
    const driftedShot = {
      ...summary,
      distanceM: summary.distanceM * DRIFT_DISTANCE_RATIO ** driftFraction,
      headingDeg: summary.headingDeg + lerp(-signedDriftDeg, signedDriftDeg, driftFraction),
    };
    return blendShot(shot, driftedShot, { zoom, pan });
  };
}

/** Joins the poster, the tracking shots and the summary into one unbroken move. */
export function addIntroAndOutro(context: FlightContext, shots: readonly Shot[]): Shot[] {
  const applyIntro = planIntro(context, getAt(shots, 0));
  const applyOutro = planOutro(context, getAt(shots, shots.length - 1));
  return context.subject.map(({ videoS }, index) =>
    applyOutro(applyIntro(getAt(shots, index), videoS), videoS),
  );
}
