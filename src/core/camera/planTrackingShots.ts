import { clamp, getAt } from '../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../basics/units';
import type { WorldPoint } from '../geo/WorldSpace';
import { adjustDistanceM } from './adjustDistance';
import type { FlightContext } from './FlightContext';
import { getViewBounds, getViewCenter, type ViewBounds, type ViewPoint } from './Lens';
import type { Shot } from './Shot';
import { computeEnvelope } from './smoothing';
import { getWorldDistanceM, lerpPoint, smoothPoints } from './worldPoints';

const MAX_PITCH_DEG = 64.5;
/** The line of sight to the athlete, from straight down. A flatter one is hidden by ordinary hillsides. */
const MAX_SIGHT_ANGLE_DEG = 58;
/** The athlete rests this far below the centre, as a fraction of the frame's height, with the way ahead above. */
const ANCHOR_DROP = 0.13;
/** The fraction of `framing.athlete` that stays free above and below the resting athlete. */
const ANCHOR_INSET = 0.33;

const CALM_RADIUS_S = 3.6;
const TIGHT_RADIUS_S = 0.9;
const TIGHTEN_RADIUS_S = 1.8;

function chooseAnchor({ lens }: FlightContext, bounds: ViewBounds): ViewPoint {
  const preferredY = (-ANCHOR_DROP * lens.frame.heightU) / lens.focalLengthU;
  const inset = ANCHOR_INSET * (bounds.top - bounds.bottom);
  return { x: getViewCenter(bounds).x, y: clamp(preferredY, bounds.bottom + inset, bounds.top - inset) };
}

/**
 * Follows a long average of the athlete's position, which hairpins and laps do not move, and blends towards a short
 * average wherever the athlete would stray further from it than `tolerancesM`.
 */
function planTargets({ subject }: FlightContext, tolerancesM: readonly number[]): WorldPoint[] {
  const calmPoints = smoothPoints(subject, CALM_RADIUS_S);
  const tightPoints = smoothPoints(subject, TIGHT_RADIUS_S);
  const requiredBlends = calmPoints.map((calmPoint, index) => {
    const strayM = getWorldDistanceM(calmPoint, getAt(tightPoints, index));
    const toleranceM = getAt(tolerancesM, index);
    return strayM > toleranceM ? 1 - toleranceM / strayM : 0;
  });
  return computeEnvelope(requiredBlends, TIGHTEN_RADIUS_S).map((blend, index) =>
    lerpPoint(getAt(calmPoints, index), getAt(tightPoints, index), blend),
  );
}

/** One shot per knot that travels with the athlete, facing north. */
export function planTrackingShots(context: FlightContext): Shot[] {
  const bounds = getViewBounds(context.lens, context.camera.framing.athlete, 0);
  const anchor = chooseAnchor(context, bounds);
  const pitchDeg = Math.min(MAX_PITCH_DEG, MAX_SIGHT_ANGLE_DEG - Math.atan(anchor.y) / RADIANS_PER_DEGREE);
  const distancesM = context.subject.map(({ closeUpWeight }, index) =>
    adjustDistanceM(context, getAt(context.cruiseDistancesM, index), closeUpWeight),
  );
  // Foreshortening nearly doubles the ground that fits above and below the anchor.
  const toleranceRatio = 0.7 * Math.min(bounds.right - anchor.x, 1.6 * (anchor.y - bounds.bottom));
  const targets = planTargets(
    context,
    distancesM.map((distanceM) => toleranceRatio * distanceM),
  );
  return targets.map((target, index) => ({
    target,
    anchor,
    distanceM: getAt(distancesM, index),
    headingDeg: 0,
    pitchDeg,
  }));
}
