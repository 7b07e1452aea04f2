import { lerp, smoothstep } from '../../basics/interpolation';
import { RADIANS_PER_DEGREE, type VideoS } from '../../basics/units';
import { unwrapAngleDeg } from '../../basics/unwrapAngleDeg';
import type { ActivityClip } from '../AthleteFrame';
import { findBlendStartS, getViewerWeight } from './clipWeights';

// A yaw of 0 faces away from the viewer, and 90 faces the viewer's right.

/** The direction of travel, clockwise from the top of the frame. */
type ScreenHeadingSampler = (videoS: VideoS) => number;

/** A three-quarter view from the front. */
export const PORTRAIT_YAW_DEG = 148;
/** Milder than the view's own, so that a figure that heads nearly straight away still shows some of its side. */
const FORESHORTENING = 0.7;

/** A following camera keeps the heading near straight up, so the 2D figure faces left only when clearly heading left. */
const LEFTWARD_SINE = -0.4;
/** The 2D figure keeps its side for this long, so that a winding path does not make it flicker. */
const SIDE_INTERVAL_S = 0.5;
const FLIP_S = 0.25;

function toYawDeg(screenHeadingDeg: number): number {
  const headingRad = screenHeadingDeg * RADIANS_PER_DEGREE;
  return Math.atan2(Math.sin(headingRad) * FORESHORTENING, Math.cos(headingRad)) / RADIANS_PER_DEGREE;
}

/** The 3D figure faces its way of travel, unless it has turned to the viewer. */
export function computeFigureYawDeg(
  getScreenHeadingDeg: ScreenHeadingSampler,
  clips: readonly ActivityClip[],
  videoS: VideoS,
): number {
  // The direction of a turn is fixed at its start, since the shorter way round can change while it lasts.
  const startYawDeg = toYawDeg(getScreenHeadingDeg(findBlendStartS(clips, videoS)));
  return lerp(
    unwrapAngleDeg(toYawDeg(getScreenHeadingDeg(videoS)), startYawDeg),
    unwrapAngleDeg(PORTRAIT_YAW_DEG, startYawDeg),
    getViewerWeight(clips, videoS),
  );
}

/** The 2D figure faces right (90) or left (-90), and flips between them like a card. */
export function computeCartoonYawDeg(getScreenHeadingDeg: ScreenHeadingSampler, videoS: VideoS): number {
  const getSideYawDeg = (timeS: VideoS) =>
    Math.sin(getScreenHeadingDeg(Math.max(0, timeS)) * RADIANS_PER_DEGREE) < LEFTWARD_SINE ? -90 : 90;
  const startS = Math.floor(videoS / SIDE_INTERVAL_S) * SIDE_INTERVAL_S;
  return lerp(
    getSideYawDeg(startS - SIDE_INTERVAL_S / 2),
    getSideYawDeg(startS + SIDE_INTERVAL_S / 2),
    smoothstep(startS, startS + FLIP_S, videoS),
  );
}
