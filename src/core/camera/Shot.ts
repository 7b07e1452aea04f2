import { getCameraAxes, type CameraAxes, type Vector } from '../geo/CameraPose';
import type { WorldPoint } from '../geo/WorldSpace';
import type { ViewBounds, ViewPoint } from './Lens';

/**
 * A camera pose described by what it shows. A change of heading, pitch or distance moves the eye around `target`,
 * which stays at `anchor` on screen.
 */
export interface Shot {
  readonly target: WorldPoint;
  readonly anchor: ViewPoint;
  /** From the eye to `target`, along the view axis. */
  readonly distanceM: number;
  /** Unwrapped: continuous from knot to knot. */
  readonly headingDeg: number;
  readonly pitchDeg: number;
}

/** The offset from `origin` to `point`, in metres along the right, up and forward axes. */
export function toCameraSpace(
  { right, up, forward }: CameraAxes,
  origin: WorldPoint,
  point: WorldPoint,
): Vector {
  const x = point.xM - origin.xM;
  const y = point.yM - origin.yM;
  const z = point.zM - origin.zM;
  return [
    x * right[0] + y * right[1],
    x * up[0] + y * up[1] + z * up[2],
    x * forward[0] + y * forward[1] + z * forward[2],
  ];
}

/** The inverse of `toCameraSpace`. */
export function fromCameraSpace(axes: CameraAxes, origin: WorldPoint, offsetM: Vector): WorldPoint {
  const getComponent = (axis: 0 | 1 | 2) =>
    axes.right[axis] * offsetM[0] + axes.up[axis] * offsetM[1] + axes.forward[axis] * offsetM[2];
  return {
    xM: origin.xM + getComponent(0),
    yM: origin.yM + getComponent(1),
    zM: origin.zM + getComponent(2),
  };
}

export function getEye({ target, anchor, distanceM, headingDeg, pitchDeg }: Shot): WorldPoint {
  const offsetM: Vector = [-anchor.x * distanceM, -anchor.y * distanceM, -distanceM];
  return fromCameraSpace(getCameraAxes(headingDeg, pitchDeg), target, offsetM);
}

/** The least distance, no less than the shot's own, at which all `points` project inside `bounds`. */
export function getContainingDistanceM(
  shot: Shot,
  points: readonly WorldPoint[],
  bounds: ViewBounds,
): number {
  const { anchor } = shot;
  const axes = getCameraAxes(shot.headingDeg, shot.pitchDeg);
  let distanceM = shot.distanceM;
  for (const point of points) {
    const [rightM, upM, forwardM] = toCameraSpace(axes, shot.target, point);
    distanceM = Math.max(
      distanceM,
      (rightM - bounds.right * forwardM) / (bounds.right - anchor.x),
      (rightM - bounds.left * forwardM) / (bounds.left - anchor.x),
      (upM - bounds.top * forwardM) / (bounds.top - anchor.y),
      (upM - bounds.bottom * forwardM) / (bounds.bottom - anchor.y),
    );
  }
  return distanceM;
}
