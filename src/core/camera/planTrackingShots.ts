import { clamp, getAt } from '../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../basics/units';
import { adjustDistanceM } from './adjustDistance';
import type { FlightContext } from './FlightContext';
import { getViewBounds, getViewCenter, type ViewPoint } from './Lens';
import { getContainingDistanceM, type Shot } from './Shot';
import { computeEnvelope } from './smoothing';
import { lerpPoint, smoothPoints } from './worldPoints';

const MIN_PITCH_DEG = 56;
const MAX_PITCH_DEG = 64.5;
/** The line of sight to the athlete, from straight down. A flatter one is hidden by ordinary hillsides. */
const MAX_SIGHT_ANGLE_DEG = 58;
/** The athlete rests this far below the centre, as a fraction of the frame's height, with the way ahead above. */
const ANCHOR_DROP = 0.13;
/** The fraction of `framing.athlete` that stays free above and below the resting athlete. */
const ANCHOR_INSET = 0.24;

const CREW_DISTANCE_RATIO = 1.2;

const STABLE_RADIUS_S = 3.6;
const TIGHT_RADIUS_S = 0.9;
const TIGHTEN_RADIUS_S = 1.8;
/** The camera follows more tightly before the athlete comes this near the edge of `framing.athlete`. */
const TIGHTEN_MARGIN_U = 5;

function chooseAnchor({ lens, camera, routes, isCompact }: FlightContext): ViewPoint {
  const bounds = getViewBounds(lens, camera.framing.athlete, 0);
  // Laps and a chasing crew need as much room below the athlete as above.
  if (isCompact || routes.paths.length > 1) return getViewCenter(bounds);
  const preferredY = (-ANCHOR_DROP * lens.frame.heightU) / lens.focalLengthU;
  const inset = ANCHOR_INSET * (bounds.top - bounds.bottom);
  return { x: getViewCenter(bounds).x, y: clamp(preferredY, bounds.bottom + inset, bounds.top - inset) };
}

/**
 * Aims at a long average of the athlete's position, which hairpins and laps do not move, and returns towards each
 * shot's own target only as far as the frame requires.
 */
function stabilizeTargets({ subject, lens, camera }: FlightContext, shots: readonly Shot[]): Shot[] {
  const bounds = getViewBounds(lens, camera.framing.athlete, TIGHTEN_MARGIN_U);
  const stableTargets = smoothPoints(subject, STABLE_RADIUS_S);
  const requiredBlends = shots.map((shot, index) => {
    const stableShot = { ...shot, target: getAt(stableTargets, index) };
    return 1 - shot.distanceM / getContainingDistanceM(stableShot, [shot.target], bounds);
  });
  const blends = computeEnvelope(requiredBlends, TIGHTEN_RADIUS_S);
  return shots.map((shot, index) => ({
    ...shot,
    target: lerpPoint(getAt(stableTargets, index), shot.target, getAt(blends, index)),
  }));
}

/** One shot per knot that travels with the athlete. `planHeadingsDeg` receives the shots facing north. */
export function planTrackingShots(
  context: FlightContext,
  planHeadingsDeg: (context: FlightContext, shots: readonly Shot[]) => readonly number[],
): Shot[] {
  const { subject, routes, cruiseDistancesM } = context;
  const distanceRatio = routes.paths.length > 1 ? CREW_DISTANCE_RATIO : 1;
  const anchor = chooseAnchor(context);
  const pitchDeg = clamp(
    MAX_SIGHT_ANGLE_DEG - Math.atan(anchor.y) / RADIANS_PER_DEGREE,
    MIN_PITCH_DEG,
    MAX_PITCH_DEG,
  );
  const shots = smoothPoints(subject, TIGHT_RADIUS_S).map((target, index): Shot => {
    const distanceM = adjustDistanceM(
      context,
      distanceRatio * getAt(cruiseDistancesM, index),
      getAt(subject, index).closeUpWeight,
    );
    return { target, anchor, distanceM, headingDeg: 0, pitchDeg };
  });
  const headingsDeg = planHeadingsDeg(context, shots);
  return stabilizeTargets(
    context,
    shots.map((shot, index) => ({ ...shot, headingDeg: getAt(headingsDeg, index) })),
  );
}
