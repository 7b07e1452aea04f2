import type { PixelSize } from '../basics/frameGeometry';
import { getCameraAxes, getFocalLength, type CameraPose, type Vector } from '../geo/CameraPose';

/** Inward normals of the four side planes, which all pass through the eye. */
export type FrustumNormals = readonly [left: Vector, right: Vector, bottom: Vector, top: Vector];

export function getFrustumNormals(pose: CameraPose, { widthPx, heightPx }: PixelSize): FrustumNormals {
  const { right, up, forward } = getCameraAxes(pose.headingDeg, pose.pitchDeg);
  const focalLengthPx = getFocalLength(pose.verticalFovDeg, heightPx);
  const getNormal = (axis: Vector, sidePx: number, sign: number): Vector => [
    (forward[0] * sidePx) / 2 + sign * axis[0] * focalLengthPx,
    (forward[1] * sidePx) / 2 + sign * axis[1] * focalLengthPx,
    (forward[2] * sidePx) / 2 + sign * axis[2] * focalLengthPx,
  ];
  return [
    getNormal(right, widthPx, 1),
    getNormal(right, widthPx, -1),
    getNormal(up, heightPx, 1),
    getNormal(up, heightPx, -1),
  ];
}
