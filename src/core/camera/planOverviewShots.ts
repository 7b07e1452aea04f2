import { getAt, lerp } from '../basics/interpolation';
import { adjustDistanceM } from './adjustDistance';
import { widenForSwing } from './Composition';
import type { FlightContext } from './FlightContext';
import { frameOutline } from './frameOutline';
import { MAX_HEADINGS_DEG } from './headingLimits';
import type { Shot } from './Shot';
import { lerpPoint, smoothPoints } from './worldPoints';

const SIGHT_ANGLE_DEG = 61;
const HEADINGS_DEG = Array.from({ length: 18 }, (_value, index) => 20 * index - 160);
const OFF_NORTH_COST_PER_DEG = 0.0004;
/** The view turns slowly to each side of its best heading, because parallax is what shows relief. */
const SWING_DEG = 13;
/** The frame is wider than `framing.athlete`, so the view can lean this far towards the athlete and lose no route. */
const MIN_CLOSE_UP_WEIGHT = 0.3;
const ATHLETE_RADIUS_S = 2.4;

/** Holds the whole route in view. Closing in, at a highlight or by the user's choice, moves towards the athlete. */
export function planOverviewShots(context: FlightContext): Shot[] {
  const { subject, timeline, camera } = context;
  const box = camera.framing.athlete;
  const maxHeadingDeg = MAX_HEADINGS_DEG[camera.heading];
  const swingDeg = Math.min(SWING_DEG, maxHeadingDeg);
  const candidates = HEADINGS_DEG.filter(
    (headingDeg) => Math.abs(headingDeg) + swingDeg <= maxHeadingDeg,
  ).map((headingDeg) => ({ headingDeg, cost: OFF_NORTH_COST_PER_DEG * Math.abs(headingDeg) }));
  const bestShot = frameOutline(
    context,
    { box, sightAngleDeg: SIGHT_ANGLE_DEG, markerPositions: [] },
    candidates,
  );
  const wideShot = widenForSwing(context, bestShot, box, swingDeg);
  const athletePoints = smoothPoints(subject, ATHLETE_RADIUS_S);
  const maxDistanceM = Math.max(wideShot.distanceM, adjustDistanceM(context, wideShot.distanceM, 0));

  return subject.map(({ videoS, closeUpWeight }, index) => {
    const distanceM = adjustDistanceM(context, wideShot.distanceM, MIN_CLOSE_UP_WEIGHT + closeUpWeight);
    return {
      ...wideShot,
      target: lerpPoint(wideShot.target, getAt(athletePoints, index), 1 - distanceM / maxDistanceM),
      distanceM,
      headingDeg: wideShot.headingDeg + lerp(-swingDeg, swingDeg, videoS / timeline.durationS),
    };
  });
}
