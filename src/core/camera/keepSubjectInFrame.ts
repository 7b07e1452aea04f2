import { getAt } from '../basics/interpolation';
import type { WorldPoint } from '../geo/WorldSpace';
import type { FlightContext } from './FlightContext';
import { getViewBounds } from './Lens';
import { getContainingDistanceM, type Shot } from './Shot';
import { computeEnvelope } from './smoothing';

/** Covers the athlete's movement between knots. */
const MARGIN_U = 3;
const PULL_BACK_RADIUS_S = 1.5;

/**
 * Pulls the camera back wherever the athlete would leave `framing.athlete`. At a jump or a change of athlete it
 * pulls back until both positions are in view, crosses, and comes down again.
 */
export function keepSubjectInFrame({ subject, lens, camera }: FlightContext, shots: readonly Shot[]): Shot[] {
  const bounds = getViewBounds(lens, camera.framing.athlete, MARGIN_U);
  const logRatios = shots.map((shot, index) => {
    if (!getAt(subject, index).isTravel) return 0;
    const adjacentKnots = subject.slice(Math.max(0, index - 1), index + 2);
    const points: WorldPoint[] = [];
    for (const knot of adjacentKnots) points.push(knot, ...knot.intermediatePoints);
    return Math.log(getContainingDistanceM(shot, points, bounds) / shot.distanceM);
  });
  const envelope = computeEnvelope(logRatios, PULL_BACK_RADIUS_S);
  return shots.map((shot, index) => ({
    ...shot,
    distanceM: shot.distanceM * Math.exp(getAt(envelope, index)),
  }));
}
