import { getAt } from '../basics/interpolation';
import { getDistanceM, wrapLongitudeDeg, type LatLon } from '../geo/LatLon';
import { accumulateSteps, createColumn, getQuantile } from './columnMath';
import type { Fix } from './Fix';
import { isPlausibleStep, measureSteps } from './measureSteps';
import type { Path } from './Series';
import { LINK } from './Track';

const MIN_GAP_M = 50;
const MIN_GAP_S = 20;
/** A gap lasts at least this many times the recording's longer sampling intervals. */
const GAP_INTERVAL_FACTOR = 4;
export const MIN_JUMP_M = 200;
const MAX_SLOW_GAP_M = 1000;
const MAX_GAP_M = 10_000;
/** Across a tunnel the athlete keeps at least this part of the cruise speed; across a pause, less. */
const MIN_GAP_SPEED_FRACTION = 0.25;

export function buildPath(fixes: readonly Fix[], link: Uint8Array): Path {
  let previousLonDeg = wrapLongitudeDeg(getAt(fixes, 0).lonDeg);
  return {
    timeS: createColumn(fixes.length, (index) => getAt(fixes, index).timeS),
    latDeg: createColumn(fixes.length, (index) => getAt(fixes, index).latDeg),
    lonDeg: createColumn(fixes.length, (index) => {
      const { lonDeg } = getAt(fixes, index);
      previousLonDeg = lonDeg - 360 * Math.round((lonDeg - previousLonDeg) / 360);
      return previousLonDeg;
    }),
    link,
  };
}

/** Classifies each step of a timed recording as a value of `LINK`. */
export function classifyLinks(fixes: readonly Fix[], cruiseSpeedMps: number): Uint8Array {
  const steps = measureSteps(fixes, cruiseSpeedMps);
  const minGapS = Math.max(MIN_GAP_S, GAP_INTERVAL_FACTOR * getQuantile(steps.durationS.subarray(1), 0.9));
  return Uint8Array.from(fixes, (fix, index) => {
    if (index === 0) return LINK.none;
    const lengthM = getAt(steps.lengthM, index);
    const durationS = getAt(steps.durationS, index);
    if (lengthM < MIN_GAP_M) return LINK.solid;
    if (!isPlausibleStep(steps, index)) return lengthM < MIN_JUMP_M ? LINK.gap : LINK.none;
    if (durationS < minGapS && !fix.startsSection) return LINK.solid;
    const keptMoving = lengthM / durationS >= MIN_GAP_SPEED_FRACTION * cruiseSpeedMps;
    if (keptMoving) return lengthM < MAX_GAP_M ? LINK.gap : LINK.none;
    return lengthM < (fix.startsSection ? MIN_JUMP_M : MAX_SLOW_GAP_M) ? LINK.gap : LINK.none;
  });
}

export function getPosition(path: Path, index: number): LatLon {
  return { latDeg: getAt(path.latDeg, index), lonDeg: getAt(path.lonDeg, index) };
}

/** Cumulative distance along `path`. A jump adds nothing. */
export function measurePath(path: Path): Float64Array {
  return accumulateSteps(path.timeS.length, (index) =>
    path.link[index] === LINK.none ? 0 : getDistanceM(getPosition(path, index - 1), getPosition(path, index)),
  );
}
