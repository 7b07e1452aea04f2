import { getAt } from '../basics/interpolation';
import { getDistanceM } from '../geo/LatLon';
import { getPosition } from './buildPath';
import { resampleColumn } from './columnMath';
import { findStillRanges } from './findStillRanges';
import { findRows, type Path } from './Series';

const WANDER_RADIUS_M = 12;

/** Straightens the scribble that GPS draws around a standing athlete, which would otherwise count as distance. */
export function removeWander(path: Path): Path {
  const latDeg = path.latDeg.slice();
  const lonDeg = path.lonDeg.slice();
  for (const range of findStillRanges(path)) {
    const { startIndex, endIndex } = findRows(path.timeS, range);
    const anchorIndexes = [startIndex];
    let anchor = getPosition(path, startIndex);
    for (let index = startIndex + 1; index < endIndex; index++) {
      const position = getPosition(path, index);
      if (index < endIndex - 1 && getDistanceM(anchor, position) < WANDER_RADIUS_M) continue;
      anchorIndexes.push(index);
      anchor = position;
    }
    const pickAnchors = (column: Float64Array) => anchorIndexes.map((index) => getAt(column, index));
    const timeS = path.timeS.subarray(startIndex, endIndex);
    for (const column of [latDeg, lonDeg]) {
      column.set(resampleColumn(pickAnchors(path.timeS), pickAnchors(column), timeS), startIndex);
    }
  }
  return { ...path, latDeg, lonDeg };
}
