import { getAt } from '../basics/interpolation';
import type { VideoS } from '../basics/units';
import type { Ground } from '../geo/Ground';
import { placeOnGround } from '../geo/placeOnGround';
import type { PlanePoint, WorldPoint } from '../geo/WorldSpace';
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
/** Over a shorter distance the terrain changes too little to matter to the line of sight. */
const SUBSTEP_SPACING_M = 20;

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

/** One knot for every step of the video, intro and outro included. */
export function sampleSubject({ routes, timeline }: FlightInput, ground: Ground): SubjectKnot[] {
  function sampleAthlete(videoS: VideoS) {
    const path = getAt(routes.paths, getFollowedIndex(timeline, videoS));
    return { videoS, path, point: samplePath(path, toWorkoutTime(timeline, videoS)) };
  }

  function listIntermediatePoints(startS: VideoS, start: PlanePoint): WorldPoint[] {
    const points: WorldPoint[] = [];
    for (let substep = 1; substep < SUBSTEP_COUNT; substep++) {
      const { point } = sampleAthlete(startS + substep / SUBSTEP_COUNT / KNOTS_PER_S);
      if (getPlaneDistanceM(points.at(-1) ?? start, point) < SUBSTEP_SPACING_M) continue;
      points.push(placeOnGround(point, ground));
    }
    return points;
  }

  const knotCount = Math.ceil(timeline.durationS * KNOTS_PER_S) + 1;
  const samples = Array.from({ length: knotCount }, (_value, index) => sampleAthlete(index / KNOTS_PER_S));
  return samples.map(({ videoS, path, point }, index) => {
    const previous = getAt(samples, Math.max(0, index - 1));
    const isContinuous = previous.path === path && previous.point.isVisible && point.isVisible;
    return {
      ...placeOnGround(point, ground),
      videoS,
      isTravel: videoS >= timeline.introS && previous.videoS < getTravelEndS(timeline),
      isContinuous,
      speedMps: isContinuous ? getPlaneDistanceM(previous.point, point) * KNOTS_PER_S : 0,
      intermediatePoints: listIntermediatePoints(previous.videoS, previous.point),
      closeUpWeight: getCloseUpWeight(timeline.closeUps, videoS),
    };
  });
}
