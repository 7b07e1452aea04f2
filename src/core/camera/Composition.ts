import type { Box } from '../basics/frameGeometry';
import { getAt } from '../basics/interpolation';
import { getCameraAxes } from '../geo/CameraPose';
import type { WorldPoint } from '../geo/WorldSpace';
import type { FlightContext } from './FlightContext';
import { getViewBounds, getViewCenter, type Lens, type ViewBounds } from './Lens';
import { MIN_METRES_PER_U } from './planScale';
import { fromCameraSpace, getContainingDistanceM, getEye, toCameraSpace, type Shot } from './Shot';

/** Room for the line's width and for the points that the outline leaves out, as a fraction of the box. */
const MARGIN_RATIO = 0.032;
const SWING_SAMPLE_COUNT = 5;

/** A marker's height in metres depends on the distance, which in turn depends on that height. */
const MARKER_FIT_COUNT = 3;
/** How a shot of the whole route should look. */
export interface Composition {
  readonly box: Box;
  /** The preferred line of sight to the middle of the route, from straight down. */
  readonly sightAngleDeg: number;
  /** Where markers stand. Their tops must lie inside `box` too. */
  readonly markerPositions: readonly WorldPoint[];
}

function getRouteBounds(lens: Lens, box: Box): ViewBounds {
  return getViewBounds(lens, box, MARGIN_RATIO * Math.max(box.widthU, box.heightU));
}

/** The closest shot at this heading and pitch in which all `points` lie inside `bounds`. */
function fitPoints(
  lens: Lens,
  points: readonly WorldPoint[],
  bounds: ViewBounds,
  headingDeg: number,
  pitchDeg: number,
): Shot {
  const { left, right, bottom, top } = bounds;
  const axes = getCameraAxes(headingDeg, pitchDeg);
  const origin = getAt(points, 0);

  // Each side of `bounds` is a plane through the eye. These are its intercepts when it just touches the points.
  let [leftM, rightM, bottomM, topM] = [Infinity, -Infinity, Infinity, -Infinity];
  let [nearM, farM] = [Infinity, -Infinity];
  for (const point of points) {
    const [x, y, z] = toCameraSpace(axes, origin, point);
    leftM = Math.min(leftM, x - left * z);
    rightM = Math.max(rightM, x - right * z);
    bottomM = Math.min(bottomM, y - bottom * z);
    topM = Math.max(topM, y - top * z);
    nearM = Math.min(nearM, z);
    farM = Math.max(farM, z);
  }
  const depthM = (nearM + farM) / 2;
  const distanceM = Math.max(
    depthM + (rightM - leftM) / (right - left),
    depthM + (topM - bottomM) / (top - bottom),
    MIN_METRES_PER_U * lens.focalLengthU,
  );
  const anchor = getViewCenter(bounds);
  const target = fromCameraSpace(axes, origin, [
    (leftM + rightM) / 2 + anchor.x * depthM,
    (bottomM + topM) / 2 + anchor.y * depthM,
    depthM,
  ]);
  return { target, anchor, distanceM, headingDeg, pitchDeg };
}

/** The points that appear at the tops of the markers in `shot`. */
function listMarkerTops({ lens, camera }: FlightContext, shot: Shot, positions: readonly WorldPoint[]) {
  const axes = getCameraAxes(shot.headingDeg, shot.pitchDeg);
  const eye = getEye(shot);
  return positions.map((position) => {
    const [, , depthM] = toCameraSpace(axes, eye, position);
    return fromCameraSpace(axes, position, [
      0,
      (depthM * camera.framing.markerHeightU) / lens.focalLengthU,
      0,
    ]);
  });
}

/** The closest shot at this heading and pitch that holds the route and its markers. */
export function fitComposition(
  context: FlightContext,
  composition: Composition,
  headingDeg: number,
  pitchDeg: number,
): Shot {
  const { lens, outline } = context;
  const bounds = getRouteBounds(lens, composition.box);
  const markerBounds = getViewBounds(lens, composition.box, 0);
  let shot = fitPoints(lens, outline.points, bounds, headingDeg, pitchDeg);
  for (let pass = 0; pass < MARKER_FIT_COUNT; pass++) {
    const markerTops = listMarkerTops(context, shot, composition.markerPositions);
    if (getContainingDistanceM(shot, markerTops, markerBounds) === shot.distanceM) break;
    shot = fitPoints(lens, [...outline.points, ...markerTops], bounds, headingDeg, pitchDeg);
  }
  return shot;
}

/** Pulls `shot` back until the outline stays inside `box` while the heading swings by ±`swingDeg`. */
export function widenForSwing(
  { lens, outline }: FlightContext,
  shot: Shot,
  box: Box,
  swingDeg: number,
): Shot {
  const bounds = getRouteBounds(lens, box);
  const distancesM = Array.from({ length: SWING_SAMPLE_COUNT }, (_value, index) => {
    const headingDeg = shot.headingDeg + swingDeg * ((2 * index) / (SWING_SAMPLE_COUNT - 1) - 1);
    return getContainingDistanceM({ ...shot, headingDeg }, outline.points, bounds);
  });
  return { ...shot, distanceM: Math.max(...distancesM) };
}
