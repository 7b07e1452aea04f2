import { findFloorIndex, getAt } from '../basics/interpolation';
import type { VideoS } from '../basics/units';
import type { Ground } from '../geo/Ground';
import type { WorldPoint } from '../geo/WorldSpace';
import { samplePath } from '../route/samplePath';
import { toWorkoutTime, type CloseUp, type Timeline } from '../timeline/Timeline';
import type { FlightInput } from './Flight';
import { easeBetween, KNOTS_PER_S } from './smoothing';
import { getPlaneDistanceM } from './worldPoints';

/** The camera starts to close in only once the clock has started to slow, and leaves after it has recovered. */
const CLOSE_IN_S = 2;
const PULL_BACK_LEAD_S = 0.7;
const PULL_BACK_S = 2.8;

/** The followed athlete at one knot. */
export interface SubjectKnot extends WorldPoint {
  readonly videoS: VideoS;
  readonly isTravel: boolean;
  /** False across a hidden stretch, a jump or a change of athlete. */
  readonly isContinuous: boolean;
  /** Metres per video second since the previous knot; 0 unless `isContinuous`. */
  readonly speedMps: number;
  /** 0..1: how far the camera has closed in on a highlight. */
  readonly closeUpWeight: number;
}

export function getTravelEndS({ durationS, outroS }: Timeline): VideoS {
  return durationS - outroS;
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

/** One knot for every step of the video, intro and outro included. */
export function sampleSubject({ routes, timeline }: FlightInput, ground: Ground): SubjectKnot[] {
  const followStartsS = timeline.follows.map(({ startS }) => startS);
  const samples = Array.from({ length: Math.ceil(timeline.durationS * KNOTS_PER_S) + 1 }, (_value, index) => {
    const videoS = index / KNOTS_PER_S;
    const { athleteIndex } = getAt(timeline.follows, findFloorIndex(followStartsS, videoS));
    const followedPath = getAt(routes.paths, athleteIndex);
    const path = followedPath.timeS.length > 0 ? followedPath : getAt(routes.paths, 0);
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
      isTravel: videoS >= timeline.introS && videoS < getTravelEndS(timeline) + 1 / KNOTS_PER_S,
      isContinuous,
      speedMps: isContinuous ? getPlaneDistanceM(previous.point, point) * KNOTS_PER_S : 0,
      closeUpWeight: getCloseUpWeight(timeline.closeUps, videoS),
    };
  });
}
