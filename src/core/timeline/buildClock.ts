import { clamp, findFloorIndex, getAt, getFraction, interpolateSeries, lerp } from '../basics/interpolation';
import { getMidpointS } from '../basics/intervals';
import { resampleSeries } from '../basics/resampleSeries';
import { roundToDecimals } from '../basics/roundToDecimals';
import type { Interval, WorkoutS } from '../basics/units';
import type { Cue, Slowdown } from './Cue';
import { toBaseTime, type BaseClock } from './planBaseClock';
import { INTRO_S, OUTRO_S, type Clock } from './Timeline';

const KNOTS_PER_EASE = 20;
const MIN_KNOT_STEP_S = 0.0001;

/** Video time that is added to the base clock over the workout interval of `knotsS`. */
interface Delay {
  readonly delayS: number;
  /** In order. */
  readonly knotsS: readonly WorkoutS[];
  /** The share of `delayS` that has passed: 0 at the first knot, 1 at the last. */
  getShare(workoutS: WorkoutS, baseS: number): number;
}

/** The integral of a raised cosine that spans -1..1. */
function integrateBell(position: number): number {
  const clamped = clamp(position, -1, 1);
  return (clamped + 1 + Math.sin(Math.PI * clamped) / Math.PI) / 2;
}

/** A bell of delay with a peak of `1 / minSpeed - 1` seconds per second, which together with its base lasts `easeS`. */
function createEase(cue: Cue, { easeS, minSpeed }: Slowdown, base: BaseClock, travelS: number): Delay {
  const centerS = toBaseTime(base, getMidpointS(cue));
  const radiusS = easeS / (1 + 1 / minSpeed);
  const fromS = Math.max(0, centerS - radiusS);
  const toS = Math.min(travelS, centerS + radiusS);
  const getBellArea = (baseS: number) => integrateBell((baseS - centerS) / radiusS);
  return {
    delayS: easeS - 2 * radiusS,
    knotsS: Array.from({ length: KNOTS_PER_EASE + 1 }, (_value, index) =>
      interpolateSeries(base.baseS, base.workoutS, lerp(fromS, toS, index / KNOTS_PER_EASE)),
    ),
    getShare: (_workoutS, baseS) => getFraction(getBellArea(baseS), getBellArea(fromS), getBellArea(toS)),
  };
}

function createHold({ startS, endS }: Cue, { holdS }: Slowdown): Delay {
  return {
    delayS: endS > startS ? holdS : 0,
    knotsS: [startS, endS],
    getShare: (workoutS) => getFraction(workoutS, startS, endS),
  };
}

/** The delay that has accumulated at each knot. */
function accumulateDelays(delays: readonly Delay[], workoutS: readonly number[], baseS: readonly number[]) {
  const stepsS = workoutS.map(() => 0);
  for (const delay of delays) {
    const firstIndex = findFloorIndex(workoutS, getAt(delay.knotsS, 0));
    const lastIndex = findFloorIndex(workoutS, getAt(delay.knotsS, delay.knotsS.length - 1));
    let previousShare = 0;
    for (let index = firstIndex + 1; index <= lastIndex; index++) {
      const share = delay.getShare(getAt(workoutS, index), getAt(baseS, index));
      stepsS[index] = getAt(stepsS, index) + delay.delayS * (share - previousShare);
      previousShare = share;
    }
  }
  let totalS = 0;
  return stepsS.map((stepS) => (totalS += stepS));
}

/**
 * Adds the slow-downs of `cues` to `base`, and speeds the rest up by as much, so the travel phase keeps its length.
 * The clock stands at the start of `range` during the intro and at its end during the outro.
 */
export function buildClock(
  base: BaseClock,
  cues: readonly Cue[],
  range: Interval<WorkoutS>,
  durationS: number,
): Clock {
  const travelEndS = durationS - OUTRO_S;
  const travelS = travelEndS - INTRO_S;
  const delays = cues.flatMap((cue) =>
    cue.slowdown ? [createEase(cue, cue.slowdown, base, travelS), createHold(cue, cue.slowdown)] : [],
  );
  const knotsS = [...base.workoutS, ...delays.flatMap((delay) => delay.knotsS)].sort((a, b) => a - b);
  const baseS = resampleSeries(base.workoutS, base.baseS, knotsS);
  const delaysS = accumulateDelays(delays, knotsS, baseS);
  const baseScale = 1 - getAt(delaysS, delaysS.length - 1) / travelS;

  const clock = { videoS: [0, INTRO_S], workoutS: [range.startS, range.startS] };
  let previous = { videoS: INTRO_S, workoutS: range.startS };
  knotsS.forEach((knotS, index) => {
    const exactS = INTRO_S + getAt(baseS, index) * baseScale + getAt(delaysS, index);
    const videoS = roundToDecimals(Math.max(exactS, previous.videoS + MIN_KNOT_STEP_S), 4);
    const workoutS = Math.min(roundToDecimals(knotS, 3), range.endS);
    if (workoutS <= previous.workoutS || videoS >= travelEndS) return;
    previous = { videoS, workoutS };
    clock.videoS.push(videoS);
    clock.workoutS.push(workoutS);
  });
  clock.videoS.push(travelEndS, durationS);
  clock.workoutS.push(range.endS, range.endS);
  return clock;
}
