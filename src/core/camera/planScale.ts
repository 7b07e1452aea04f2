import { clamp, getAt, getFraction, lerp } from '../basics/interpolation';
import type { CameraSpec } from './Flight';
import { createLens, type Lens } from './Lens';
import type { SubjectKnot } from './sampleSubject';
import { smoothKnots } from './smoothing';

/** At this scale a 0.6 m texel of satellite imagery covers about 1.5 pixels of a 720p frame. */
export const MIN_METRES_PER_U = 2.8;

/** Camera distances, in seconds of the athlete's on-screen travel. */
const MIN_DISTANCE_S = 3.8;
const MAX_DISTANCE_S = 5.6;
const SLOW_TRAVEL = { speedMps: 80, distanceS: 5.3 };
const FAST_TRAVEL = { speedMps: 400, distanceS: 4.4 };

/** A step this many times the median is a jump in the recording, not travel. */
const MAX_SPEED_RATIO = 5;
const SPEED_RADIUS_S = 5;
/** The weight of the mean speed against the local samples; it decides only during a long standstill. */
const MEAN_SPEED_WEIGHT = 0.05;

/** Laps stay in a small area, which should span at least this much of the frame. */
const MIN_ROUTE_SIZE_U = 62;
const MAX_LENS_ZOOM = 8;

export interface Scale {
  readonly lens: Lens;
  /** The whole route fits in the frame at the tracking distance, as laps do. */
  readonly isCompact: boolean;
  /** The tracking distance at each knot, before close-ups and the user's closer/wider choice. */
  readonly cruiseDistancesM: readonly number[];
}

function removeJumps(speedsMps: readonly number[]): number[] {
  const sortedSpeedsMps = Float64Array.from(speedsMps.filter((speedMps) => speedMps > 0)).sort();
  const medianMps = sortedSpeedsMps[sortedSpeedsMps.length >> 1] ?? 0;
  return speedsMps.map((speedMps, index) => {
    const neighborMps = Math.max(speedsMps[index - 2] ?? 0, speedsMps[index + 2] ?? 0);
    return speedMps > MAX_SPEED_RATIO * Math.max(medianMps, neighborMps) ? medianMps : speedMps;
  });
}

/** Averages the knots where the athlete moves at normal speed, so that a card or a close-up changes no distance. */
function getCruiseSpeedsMps(subject: readonly SubjectKnot[], speedsMps: readonly number[], meanMps: number) {
  const weights = subject.map((knot) => (knot.speedMps > 0 ? 1 - knot.closeUpWeight : 0));
  const weightedSpeeds = speedsMps.map((speedMps, index) => speedMps * getAt(weights, index));
  const weightSums = smoothKnots(weights, SPEED_RADIUS_S);
  return smoothKnots(weightedSpeeds, SPEED_RADIUS_S).map(
    (sum, index) => (sum + MEAN_SPEED_WEIGHT * meanMps) / (getAt(weightSums, index) + MEAN_SPEED_WEIGHT),
  );
}

/**
 * Chooses one distance for the video from its mean speed, and leaves it only where the local speed demands. Laps
 * are fast but go nowhere, so they get a longer lens.
 */
export function planScale(subject: readonly SubjectKnot[], extentM: number, camera: CameraSpec): Scale {
  const speedsMps = removeJumps(subject.map(({ speedMps }) => speedMps));
  const travelKnotCount = subject.filter((knot) => knot.isTravel && knot.isContinuous).length;
  const meanMps = speedsMps.reduce((sum, speedMps) => sum + speedMps, 0) / Math.max(1, travelKnotCount);
  const fastFraction = getFraction(meanMps, SLOW_TRAVEL.speedMps, FAST_TRAVEL.speedMps);
  const openRouteDistanceM = meanMps * lerp(SLOW_TRAVEL.distanceS, FAST_TRAVEL.distanceS, fastFraction);

  const { focalLengthU } = createLens(camera.aspect, 1);
  const fitDistanceM = focalLengthU * Math.max(MIN_METRES_PER_U, extentM / MIN_ROUTE_SIZE_U);
  const preferredDistanceM = clamp(fitDistanceM, MIN_DISTANCE_S * meanMps, openRouteDistanceM);
  const lens = createLens(camera.aspect, clamp(preferredDistanceM / fitDistanceM, 1, MAX_LENS_ZOOM));

  const logDistances = getCruiseSpeedsMps(subject, speedsMps, meanMps).map((speedMps) => {
    const distanceM = clamp(preferredDistanceM, MIN_DISTANCE_S * speedMps, MAX_DISTANCE_S * speedMps);
    return Math.log(clamp(distanceM, MIN_METRES_PER_U * lens.focalLengthU, MAX_LENS_ZOOM * fitDistanceM));
  });
  return {
    lens,
    isCompact: fitDistanceM < openRouteDistanceM,
    cruiseDistancesM: smoothKnots(logDistances, SPEED_RADIUS_S / 2).map(Math.exp),
  };
}
