import type { Point, Size } from '../basics/frameGeometry';
import { RADIANS_PER_DEGREE } from '../basics/units';
import type { WorldPoint } from './WorldSpace';

export interface CameraPose {
  readonly eye: WorldPoint;
  /** Clockwise from north. */
  readonly headingDeg: number;
  /** 0 looks straight down, 90 at the horizon. */
  readonly pitchDeg: number;
  readonly verticalFovDeg: number;
  /** Distance from the eye to the subject. It scales haze and level of detail, so it must vary smoothly. */
  readonly focusDistanceM: number;
}

export type Vector = readonly [x: number, y: number, z: number];

export interface CameraAxes {
  readonly right: Vector;
  readonly up: Vector;
  readonly forward: Vector;
}

export interface ProjectedPoint extends Point {
  /** Distance along the view axis. At 0 or less the point is behind the eye and its position is meaningless. */
  readonly depthM: number;
}

export function getCameraAxes(headingDeg: number, pitchDeg: number): CameraAxes {
  const headingSine = Math.sin(headingDeg * RADIANS_PER_DEGREE);
  const headingCosine = Math.cos(headingDeg * RADIANS_PER_DEGREE);
  const pitchSine = Math.sin(pitchDeg * RADIANS_PER_DEGREE);
  const pitchCosine = Math.cos(pitchDeg * RADIANS_PER_DEGREE);
  return {
    right: [headingCosine, -headingSine, 0],
    up: [headingSine * pitchCosine, headingCosine * pitchCosine, pitchSine],
    forward: [headingSine * pitchSine, headingCosine * pitchSine, -pitchCosine],
  };
}

/** The focal length, in the unit of `frameHeight`. */
export function getFocalLength(verticalFovDeg: number, frameHeight: number): number {
  return frameHeight / 2 / Math.tan((verticalFovDeg * RADIANS_PER_DEGREE) / 2);
}

export function createProjector(pose: CameraPose, frame: Size): (point: WorldPoint) => ProjectedPoint {
  const { right, up, forward } = getCameraAxes(pose.headingDeg, pose.pitchDeg);
  const focalLengthU = getFocalLength(pose.verticalFovDeg, frame.heightU);
  return (point) => {
    const x = point.xM - pose.eye.xM;
    const y = point.yM - pose.eye.yM;
    const z = point.zM - pose.eye.zM;
    const depthM = x * forward[0] + y * forward[1] + z * forward[2];
    return {
      xU: frame.widthU / 2 + (focalLengthU * (x * right[0] + y * right[1])) / depthM,
      yU: frame.heightU / 2 - (focalLengthU * (x * up[0] + y * up[1] + z * up[2])) / depthM,
      depthM,
    };
  };
}
