import { findFloorIndex, getAt, getFraction, lerp } from '../basics/interpolation';
import { mergeIntervals } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import { getDistanceM, type LatLon } from '../geo/LatLon';
import { getPosition } from './buildPath';
import { MIN_MOVING_SPEED_MPS } from './Fix';
import { findRows, type Path } from './Series';

const WINDOW_S = 30;
const WINDOW_STRIDE_S = 3;
/** The inner probes tell standing from a turnaround or a short lap, which also ends where it began. */
const PROBE_OFFSETS_S = [WINDOW_S, 19, 11];

/** Where net displacement stays below the moving speed. Step speeds would not do: GPS wanders while one stands. */
export function findStillRanges(path: Path): Interval<WorkoutS>[] {
  const lastStartS = getAt(path.timeS, path.timeS.length - 1) - WINDOW_S;
  const windows: Interval<WorkoutS>[] = [];
  let nextStartS = -Infinity;
  path.timeS.forEach((startS, index) => {
    if (startS > lastStartS) return;
    const endS = Math.max(startS + WINDOW_S, getAt(path.timeS, index + 1));
    if (startS < nextStartS && endS === startS + WINDOW_S) return;
    nextStartS = startS + WINDOW_STRIDE_S;
    const origin = getPosition(path, index);
    const isStill = PROBE_OFFSETS_S.every(
      (offsetS) =>
        getDistanceM(origin, interpolatePosition(path, startS + offsetS)) < MIN_MOVING_SPEED_MPS * WINDOW_S,
    );
    if (isStill) windows.push({ startS, endS });
  });
  return mergeIntervals(windows).map((range) => trimMovingEnds(path, range));
}

export function interpolatePosition(path: Path, timeS: number): LatLon {
  const index = Math.min(findFloorIndex(path.timeS, timeS), path.timeS.length - 2);
  const fraction = getFraction(timeS, getAt(path.timeS, index), getAt(path.timeS, index + 1));
  return {
    latDeg: lerp(getAt(path.latDeg, index), getAt(path.latDeg, index + 1), fraction),
    lonDeg: lerp(getAt(path.lonDeg, index), getAt(path.lonDeg, index + 1), fraction),
  };
}

/** The first and last windows of a range include the final steps of the arrival and the first of the departure. */
function trimMovingEnds(path: Path, range: Interval<WorkoutS>): Interval<WorkoutS> {
  const isApproaching = (target: LatLon, fromIndex: number, toIndex: number) => {
    const gainM =
      getDistanceM(getPosition(path, fromIndex), target) - getDistanceM(getPosition(path, toIndex), target);
    return (
      gainM >= MIN_MOVING_SPEED_MPS * Math.abs(getAt(path.timeS, toIndex) - getAt(path.timeS, fromIndex))
    );
  };
  const rows = findRows(path.timeS, range);
  const arrival = interpolatePosition(path, range.startS + WINDOW_S);
  const departure = interpolatePosition(path, range.endS - WINDOW_S);
  let firstIndex = rows.startIndex;
  let lastIndex = rows.endIndex - 1;
  while (firstIndex < lastIndex && isApproaching(arrival, firstIndex, firstIndex + 1)) firstIndex++;
  while (firstIndex < lastIndex && isApproaching(departure, lastIndex, lastIndex - 1)) lastIndex--;
  return { startS: getAt(path.timeS, firstIndex), endS: getAt(path.timeS, lastIndex) };
}
