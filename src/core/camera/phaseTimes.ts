import type { VideoS } from '../basics/units';
import type { Timeline } from '../timeline/Timeline';

const OUTRO_SETTLE_S = 2.2;

export function getTravelEndS({ durationS, outroS }: Timeline): VideoS {
  return durationS - outroS;
}

/** From this time to the end, the whole route lies inside `framing.outroRoute`. */
export function getSummarySettledS(timeline: Timeline): VideoS {
  return getTravelEndS(timeline) + OUTRO_SETTLE_S;
}
