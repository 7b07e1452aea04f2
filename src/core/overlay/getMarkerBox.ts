import type { Box, Point } from '../basics/frameGeometry';
import { getAt } from '../basics/interpolation';
import { createBox, getBottom, getBounds, getRight } from './boxes';
import type { OverlayFrame } from './OverlayFrame';

const MIN_RADIUS_U = 3;

/** The room that a marker takes while its ground point stays among `points`. */
export function getMarkerBox(points: readonly Point[], markerHeightU: number): Box {
  const bounds = getBounds(points);
  const radiusU = Math.max(MIN_RADIUS_U, 0.45 * markerHeightU);
  return createBox(
    bounds.xU - radiusU,
    bounds.yU - markerHeightU,
    getRight(bounds) + radiusU,
    getBottom(bounds) + MIN_RADIUS_U,
  );
}

/** Null while the followed athlete is hidden. */
export function getFollowedMarkerBox({
  athletePoints,
  markerHeightsU,
  followedIndex,
}: OverlayFrame): Box | null {
  const point = athletePoints[followedIndex];
  return point ? getMarkerBox([point], getAt(markerHeightsU, followedIndex)) : null;
}
