import type { Aspect } from '../basics/frameGeometry';
import type { VideoS } from '../basics/units';
import type { CameraPose } from '../geo/CameraPose';
import type { Framing } from '../overlay/Framing';
import type { RouteSet } from '../route/RouteSet';
import type { Timeline } from '../timeline/Timeline';

export const CAMERA_MODES = ['follow', 'orbit', 'overview'] as const;
export type CameraMode = (typeof CAMERA_MODES)[number];

export interface CameraSpec {
  readonly mode: CameraMode;
  /** From -1 (closer) to 1 (wider). */
  readonly distanceBias: number;
  /** `nearNorth` keeps the labels of a labelled map readable. */
  readonly heading: 'free' | 'nearNorth' | 'north';
  readonly aspect: Aspect;
  readonly framing: Framing;
}

export interface FlightInput {
  readonly routes: RouteSet;
  readonly timeline: Timeline;
  readonly camera: CameraSpec;
}

/** The whole camera path, planned in advance and independent of the frame rate. */
export interface Flight {
  getPose(videoS: VideoS): CameraPose;
}
