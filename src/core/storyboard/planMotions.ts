import { applyTriangularFilter } from '../basics/applyTriangularFilter';
import { clamp, getAt, lerp } from '../basics/interpolation';
import { memoizePerObject } from '../basics/memoizePerObject';
import { resampleSeries } from '../basics/resampleSeries';
import { RADIANS_PER_DEGREE, type VideoS } from '../basics/units';
import { unwrapAngleDeg } from '../basics/unwrapAngleDeg';
import type { Ground } from '../geo/Ground';
import { placeOnGround } from '../geo/placeOnGround';
import { listPathBreaks } from '../route/pathIntervals';
import type { RoutePath, RouteSet } from '../route/RouteSet';
import { toVideoInterval, type Clock } from '../timeline/Timeline';

const SAMPLES_PER_SECOND = 15;
const SMOOTHING_RADIUS_SAMPLES = 5;
/** A shorter step has no reliable direction. */
const MIN_STEP_M = 0.02;
const FADE_S = 0.12;

/** How one athlete moves through the video, smoothed over video time. */
export interface Motion {
  /** Unwrapped: it keeps growing over laps. */
  getHeadingDeg(videoS: VideoS): number;
  getGradient(videoS: VideoS): number;
  /** 0 within a hidden stretch or a jump. */
  getOpacity(videoS: VideoS): number;
}

/** A null, where the athlete stands still, takes the previous value; before the first step, that step's value. */
function createSampler(steps: readonly (number | null)[]): (videoS: VideoS) => number {
  let latest = steps.find((value) => value !== null) ?? 0;
  const filled = steps.map((value) => (latest = value ?? latest));
  const values = applyTriangularFilter(filled, SMOOTHING_RADIUS_SAMPLES, (index) =>
    getAt(filled, clamp(index, 0, filled.length - 1)),
  );
  return (videoS) => {
    const position = clamp(videoS * SAMPLES_PER_SECOND - 0.5, 0, values.length - 1);
    return lerp(getAt(values, Math.floor(position)), getAt(values, Math.ceil(position)), position % 1);
  };
}

function planPathMotion(
  path: RoutePath,
  workoutTimesS: readonly number[],
  clock: Clock,
  ground: Ground,
): Motion {
  const ysM = resampleSeries(path.timeS, path.yM, workoutTimesS);
  const points = resampleSeries(path.timeS, path.xM, workoutTimesS).map((xM, index) =>
    placeOnGround({ xM, yM: getAt(ysM, index) }, ground),
  );

  let headingDeg = 0;
  const steps = points.slice(1).map((to, index) => {
    const from = getAt(points, index);
    const lengthM = Math.hypot(to.xM - from.xM, to.yM - from.yM);
    if (lengthM < MIN_STEP_M) return null;
    const bearingDeg = Math.atan2(to.xM - from.xM, to.yM - from.yM) / RADIANS_PER_DEGREE;
    headingDeg = unwrapAngleDeg(bearingDeg, headingDeg);
    return { headingDeg, gradient: (to.zM - from.zM) / lengthM };
  });

  const breaks = listPathBreaks(path).map((interval) => toVideoInterval({ clock }, interval));
  return {
    getHeadingDeg: createSampler(steps.map((step) => step && step.headingDeg)),
    getGradient: createSampler(steps.map((step) => step && step.gradient)),
    getOpacity: (videoS) =>
      breaks.reduce(
        (opacity, { startS, endS }) => clamp(Math.max(startS - videoS, videoS - endS) / FADE_S, 0, opacity),
        1,
      ),
  };
}

/** One for each of `routes.paths`; null for an empty path. */
export const planMotions = memoizePerObject((clock: Clock, routes: RouteSet, ground: Ground) => {
  const sampleCount = Math.ceil(getAt(clock.videoS, clock.videoS.length - 1) * SAMPLES_PER_SECOND) + 1;
  const videoTimesS = Array.from({ length: sampleCount }, (_value, index) => index / SAMPLES_PER_SECOND);
  const workoutTimesS = resampleSeries(clock.videoS, clock.workoutS, videoTimesS);
  return routes.paths.map((path) =>
    path.timeS.length > 0 ? planPathMotion(path, workoutTimesS, clock, ground) : null,
  );
});
