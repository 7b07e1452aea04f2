import { getAt } from '../basics/interpolation';
import { resampleSeries } from '../basics/resampleSeries';
import type { VideoS } from '../basics/units';
import type { Ground } from '../geo/Ground';
import { placeOnGround } from '../geo/placeOnGround';
import type { WorldPoint } from '../geo/WorldSpace';
import { samplePath } from '../route/samplePath';
import { getFollowedIndex, toWorkoutTime, type CloseUp } from '../timeline/Timeline';
import type { FlightInput } from './Flight';
import { getTravelEndS } from './phaseTimes';
import { easeBetween, KNOTS_PER_S } from './smoothing';
import { getPlaneDistanceM } from './worldPoints';

/** The camera starts to close in only once the clock has started to slow, and leaves after it has recovered. */
const CLOSE_IN_S = 2;
const PULL_BACK_LEAD_S = 0.7;
const PULL_BACK_S = 2.8;

/** 120 samples a second include every frame at 24, 30 and 60 fps. */
const SUBSTEP_COUNT = 12;
/** Over a shorter distance, or within one height sample, the terrain changes too little to matter to the line of sight. */
const MIN_SUBSTEP_SPACING_M = 20;

/** The followed athlete at one knot. */
export interface SubjectKnot extends WorldPoint {
  readonly videoS: VideoS;
  readonly isTravel: boolean;
  /** False across a hidden stretch, a jump or a change of athlete. */
  readonly isContinuous: boolean;
  /** Metres per video second since the previous knot; 0 unless `isContinuous`. */
  readonly speedMps: number;
  /** Positions since the previous knot; empty unless the athlete is fast. */
  readonly intermediatePoints: readonly WorldPoint[];
  /** 0..1: how far the camera has closed in on a highlight. */
  readonly closeUpWeight: number;
}

function getCloseUpWeight(closeUps: readonly CloseUp[], videoS: VideoS): number {
  let remainder = 1;
  for (const { startS, endS, strength } of closeUps) {
    const pullBackStartS = endS - PULL_BACK_LEAD_S;
    const closeIn = easeBetween(startS, startS + CLOSE_IN_S, videoS);
    const pullBack = easeBetween(pullBackStartS, pullBackStartS + PULL_BACK_S, videoS);
    remainder *= 1 - strength * closeIn * (1 - pullBack);
  }
  return 1 - remainder;
}

/** Returns the function that lists the followed athlete's positions between a knot and the one before it. */
function createSubstepSampler({ routes, timeline }: FlightInput, ground: Ground, knotCount: number) {
  const spacingM = Math.max(MIN_SUBSTEP_SPACING_M, ground.resolutionM ?? 0);
  const substepsPerS = SUBSTEP_COUNT * KNOTS_PER_S;
  const videoTimesS = new Array<number>(knotCount * SUBSTEP_COUNT)
    .fill(0)
    .map((_zero, index) => index / substepsPerS);
  const workoutTimesS = resampleSeries(timeline.clock.videoS, timeline.clock.workoutS, videoTimesS);

  function sampleAxisM(axis: 'xM' | 'yM'): number[] {
    const clipsM = timeline.follows.map(({ startS, athleteIndex }, index) => {
      const path = getAt(routes.paths, athleteIndex);
      const endS = timeline.follows[index + 1]?.startS ?? Infinity;
      const timesS = workoutTimesS.slice(Math.ceil(startS * substepsPerS), Math.ceil(endS * substepsPerS));
      return resampleSeries(path.timeS, path[axis], timesS);
    });
    return ([] as number[]).concat(...clipsM);
  }

  const xsM = sampleAxisM('xM');
  const ysM = sampleAxisM('yM');
  const getPoint = (index: number) => ({ xM: xsM[index] ?? NaN, yM: ysM[index] ?? NaN });

  return (knotIndex: number): WorldPoint[] => {
    const points: WorldPoint[] = [];
    const startIndex = Math.max(0, knotIndex - 1) * SUBSTEP_COUNT;
    let previous = getPoint(startIndex);
    for (let index = startIndex + 1; index < knotIndex * SUBSTEP_COUNT; index++) {
      const point = getPoint(index);
      if (getPlaneDistanceM(previous, point) < spacingM) continue;
      points.push(placeOnGround(point, ground));
      previous = point;
    }
    return points;
  };
}

/** One knot for every step of the video, intro and outro included. */
export function sampleSubject(input: FlightInput, ground: Ground): SubjectKnot[] {
  const { routes, timeline } = input;
  const knotCount = Math.ceil(timeline.durationS * KNOTS_PER_S) + 1;
  const listIntermediatePoints = createSubstepSampler(input, ground, knotCount);
  const samples = Array.from({ length: knotCount }, (_value, index) => {
    const videoS = index / KNOTS_PER_S;
    const path = getAt(routes.paths, getFollowedIndex(timeline, videoS));
    return { videoS, path, point: samplePath(path, toWorkoutTime(timeline, videoS)) };
  });
  return samples.map(({ videoS, path, point }, index) => {
    const previous = getAt(samples, Math.max(0, index - 1));
    const isContinuous = previous.path === path && previous.point.isVisible && point.isVisible;
    return {
      xM: point.xM,
      yM: point.yM,
      zM: ground.getHeightM(point.xM, point.yM),
      videoS,
      isTravel: videoS >= timeline.introS && previous.videoS < getTravelEndS(timeline),
      isContinuous,
      speedMps: isContinuous ? getPlaneDistanceM(previous.point, point) * KNOTS_PER_S : 0,
      intermediatePoints: listIntermediatePoints(index),
      closeUpWeight: getCloseUpWeight(timeline.closeUps, videoS),
    };
  });
}
