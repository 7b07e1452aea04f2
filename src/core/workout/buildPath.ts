import { getAt } from '../basics/interpolation';
import { getDistanceM, type LatLon } from '../geo/LatLon';
import { accumulateSteps, createColumn, getQuantile } from './columnMath';
import type { Fix } from './Fix';
import { isPlausibleStep, MIN_JUMP_M, type Steps } from './measureSteps';
import type { Path } from './Series';
import { LINK } from './Track';

const MIN_GAP_M = 50;
const MIN_GAP_S = 20;
/** A gap lasts at least this many times the recording's longer sampling intervals. */
const GAP_INTERVAL_FACTOR = 4;
const MAX_UNEXPLAINED_GAP_M = 1000;
/** A receiver can open a recording with the position of its last use, which would misplace the privacy zone. */
const MAX_STALE_FIX_COUNT = 5;
const MAX_TUNNEL_M = 10_000;
/** Through a tunnel the athlete keeps near the cruise speed; across a pause or a lift in a car, they do not. */
const TUNNEL_SPEED_FRACTION = { min: 0.25, max: 1.5 };

export function buildPath(fixes: readonly Fix[], link: Uint8Array): Path {
  return {
    timeS: createColumn(fixes.length, (index) => getAt(fixes, index).timeS),
    latDeg: createColumn(fixes.length, (index) => getAt(fixes, index).latDeg),
    lonDeg: createColumn(fixes.length, (index) => getAt(fixes, index).lonDeg),
    link,
  };
}

/** Classifies each step of a timed recording as a value of `LINK`. */
export function classifyLinks(fixes: readonly Fix[], steps: Steps): Uint8Array {
  const minGapS = Math.max(MIN_GAP_S, GAP_INTERVAL_FACTOR * getQuantile(steps.durationS.subarray(1), 0.9));
  return Uint8Array.from(fixes, ({ startsSection }, index) => {
    if (index === 0) return LINK.none;
    const lengthM = getAt(steps.lengthM, index);
    const durationS = getAt(steps.durationS, index);
    if (lengthM < MIN_GAP_M) return LINK.solid;
    if (!isPlausibleStep(steps, index)) return lengthM < MIN_JUMP_M ? LINK.gap : LINK.none;
    if (startsSection && lengthM >= MAX_UNEXPLAINED_GAP_M) return LINK.none;
    if (durationS < minGapS) return LINK.solid;
    const speedFraction = lengthM / durationS / getAt(steps.expectedSpeedMps, index);
    const isNearEnd = Math.min(index, fixes.length - index) <= MAX_STALE_FIX_COUNT;
    return lengthM < getMaxGapM(speedFraction, startsSection || isNearEnd) ? LINK.gap : LINK.none;
  });
}

function getMaxGapM(speedFraction: number, isJumpLikely: boolean): number {
  const keptMoving = speedFraction >= TUNNEL_SPEED_FRACTION.min && speedFraction <= TUNNEL_SPEED_FRACTION.max;
  if (keptMoving) return MAX_TUNNEL_M;
  return isJumpLikely ? MIN_JUMP_M : MAX_UNEXPLAINED_GAP_M;
}

export function getPosition(path: Path, index: number): LatLon {
  return { latDeg: getAt(path.latDeg, index), lonDeg: getAt(path.lonDeg, index) };
}

/** Cumulative distance along `path`. A jump adds nothing. */
export function measurePath(path: Path): Float64Array {
  let position = getPosition(path, 0);
  return accumulateSteps(path.timeS.length, (index) => {
    const previous = position;
    position = getPosition(path, index);
    return path.link[index] === LINK.none ? 0 : getDistanceM(previous, position);
  });
}
