import { getAt } from '../basics/interpolation';
import { getDistanceM } from '../geo/LatLon';
import { getPosition } from './buildPath';
import { resampleColumn } from './columnMath';
import { findStillRanges } from './findStillRanges';
import { findRows, getSpan, type Path } from './Series';

const WANDER_RADIUS_M = 12;
/** Whoever leaves the radius sooner is moving slowly, and their bends are real. */
const MIN_WANDER_S = 60;

/** Straightens the scribble that GPS draws around a standing athlete, which would otherwise count as distance. */
export function removeWander(path: Path): Path {
  const latDeg = path.latDeg.slice();
  const lonDeg = path.lonDeg.slice();
  for (const range of findStillRanges(path)) {
    const { startIndex, endIndex } = findRows(path.timeS, range);
    let anchorIndex = startIndex;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const isNear = getDistanceM(getPosition(path, anchorIndex), getPosition(path, index)) < WANDER_RADIUS_M;
      if (isNear && index < endIndex - 1) continue;
      const timeS = path.timeS.subarray(anchorIndex, index + 1);
      const { startS, endS } = getSpan(timeS);
      if (endS - startS >= MIN_WANDER_S) {
        for (const column of [latDeg, lonDeg]) {
          const ends = [getAt(column, anchorIndex), getAt(column, index)];
          column.set(resampleColumn([startS, endS], ends, timeS), anchorIndex);
        }
      }
      anchorIndex = index;
    }
  }
  return { ...path, latDeg, lonDeg };
}
