import { clamp } from '../basics/interpolation';
import { RADIANS_PER_DEGREE, type VideoS } from '../basics/units';
import { findMinimum } from './findMinimum';
import type { CameraSpec } from './Flight';
import type { FlightContext } from './FlightContext';
import { measureViewCost } from './measureViewCost';
import { getTravelEndS } from './phaseTimes';
import type { Shot } from './Shot';
import { KNOTS_PER_S, smoothKnots } from './smoothing';
import { measureEndCosts } from './wideShots';

const ORBIT_DEG_PER_S = 12;
/** Where the heading is tied to north, the orbit swings to and fro instead of circling. */
const SWING_AMPLITUDES_DEG = { nearNorth: 55, north: 20 };
const SWING_PERIOD_S = 26;
const PHASES_DEG = Array.from({ length: 12 }, (_value, index) => 30 * index);
const COST_INTERVAL_S = 2;
const EASE_RADIUS_S = 1.8;

type HeadingCurve = (videoS: VideoS) => number;

function listHeadingCurves(heading: CameraSpec['heading']): HeadingCurve[] {
  if (heading === 'free') {
    return [ORBIT_DEG_PER_S, -ORBIT_DEG_PER_S].flatMap((degPerS) =>
      PHASES_DEG.map((phaseDeg) => (videoS: VideoS) => phaseDeg + degPerS * videoS),
    );
  }
  return PHASES_DEG.map((phaseDeg) => (videoS) => {
    const angleDeg = phaseDeg + (360 * videoS) / SWING_PERIOD_S;
    return SWING_AMPLITUDES_DEG[heading] * Math.sin(angleDeg * RADIANS_PER_DEGREE);
  });
}

/** Circles the athlete at a steady rate, in the phase and direction that the terrain obstructs least. */
export function planOrbitHeadingsDeg(context: FlightContext, shots: readonly Shot[]): readonly number[] {
  const { subject, timeline, camera } = context;
  const costSamples = subject.flatMap(({ isTravel, videoS }, index) =>
    isTravel && index % (COST_INTERVAL_S * KNOTS_PER_S) === 0
      ? { videoS, getViewCost: measureViewCost(context, shots, index) }
      : [],
  );
  const { getFirstCost, getLastCost } = measureEndCosts(context);
  const travelEndS = getTravelEndS(timeline);
  const getHeadingDeg = findMinimum(
    listHeadingCurves(camera.heading),
    (getCandidateDeg) =>
      getFirstCost(getCandidateDeg(timeline.introS)) +
      getLastCost(getCandidateDeg(travelEndS)) +
      costSamples.reduce((sum, { videoS, getViewCost }) => sum + getViewCost(getCandidateDeg(videoS)), 0),
  );
  return smoothKnots(
    subject.map(({ videoS }) => getHeadingDeg(clamp(videoS, timeline.introS, travelEndS))),
    EASE_RADIUS_S,
  );
}
