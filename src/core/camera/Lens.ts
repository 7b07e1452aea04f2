import { getFrameSize, type Aspect, type Box, type Size } from '../basics/frameGeometry';
import { RADIANS_PER_DEGREE } from '../basics/units';
import { getFocalLength } from '../geo/CameraPose';

/** Wide enough that the horizon lies inside the frame at the travel pitch. */
const VERTICAL_FOVS_DEG: Readonly<Record<Aspect, number>> = { '9:16': 72, '4:5': 66, '1:1': 64, '16:9': 62 };

/** One lens films the whole video. */
export interface Lens {
  readonly frame: Size;
  readonly focalLengthU: number;
  readonly verticalFovDeg: number;
}

/** A screen position as tangents of the angles from the view axis: `x` to the right, `y` upwards. */
export interface ViewPoint {
  readonly x: number;
  readonly y: number;
}

/** A screen rectangle in the units of `ViewPoint`. */
export interface ViewBounds {
  readonly left: number;
  readonly right: number;
  readonly bottom: number;
  readonly top: number;
}

/** `zoom` multiplies the focal length of the aspect's standard lens. */
export function createLens(aspect: Aspect, zoom: number): Lens {
  const frame = getFrameSize(aspect);
  const focalLengthU = zoom * getFocalLength(VERTICAL_FOVS_DEG[aspect], frame.heightU);
  const verticalFovDeg = (2 * Math.atan(frame.heightU / 2 / focalLengthU)) / RADIANS_PER_DEGREE;
  return { frame, focalLengthU, verticalFovDeg };
}

/** The bounds of `box`, shrunk on every side by `marginU`, or by an eighth of a side that is too short for that. */
export function getViewBounds({ frame, focalLengthU }: Lens, box: Box, marginU: number): ViewBounds {
  const marginXU = Math.min(marginU, box.widthU / 8);
  const marginYU = Math.min(marginU, box.heightU / 8);
  return {
    left: (box.xU + marginXU - frame.widthU / 2) / focalLengthU,
    right: (box.xU + box.widthU - marginXU - frame.widthU / 2) / focalLengthU,
    top: (frame.heightU / 2 - box.yU - marginYU) / focalLengthU,
    bottom: (frame.heightU / 2 - box.yU - box.heightU + marginYU) / focalLengthU,
  };
}

export function getViewCenter({ left, right, bottom, top }: ViewBounds): ViewPoint {
  return { x: (left + right) / 2, y: (bottom + top) / 2 };
}
