import { getStep } from '../basics/getStep';
import { getAt } from '../basics/interpolation';
import type { Interval, WorkoutS } from '../basics/units';
import { accumulateSteps, createColumn } from './columnMath';
import { findRows, type Path, type Series } from './Series';
import { LINK, MAX_TRACK_POINTS, type Track } from './Track';

const MAX_REQUIRED_POINTS = MAX_TRACK_POINTS / 4;

/** The rows of `series` that have a position in `path`. */
export function buildTrack(series: Series, path: Path): Track {
  const indexes: number[] = [];
  series.timeS.forEach((timeS, index) => {
    if (timeS === path.timeS[indexes.length]) indexes.push(index);
  });
  return { ...selectRows(series, indexes), ...path };
}

/** Keeps at most `MAX_TRACK_POINTS`: the maxima, the ends of gaps and stops, and the rest evenly by distance. */
export function downsampleTrack(track: Track, stops: readonly Interval<WorkoutS>[]): Track {
  const pointCount = track.timeS.length;
  if (pointCount <= MAX_TRACK_POINTS) return track;
  const requiredIndexes = new Set(listRequiredIndexes(track, stops).slice(0, MAX_REQUIRED_POINTS));
  // The constant term keeps a few points where the distance stands still.
  const weights = accumulateSteps(
    pointCount,
    (index) => 0.1 + (track.link[index] === LINK.solid ? getStep(track.distanceM, index) : 0),
  );
  const spacing = getAt(weights, pointCount - 1) / (MAX_TRACK_POINTS - requiredIndexes.size);
  const getBucket = (index: number) => Math.floor(getAt(weights, index) / spacing);

  const indexes: number[] = [];
  const links: number[] = [];
  let weakestLink: number = LINK.solid;
  track.link.forEach((link, index) => {
    weakestLink = Math.max(weakestLink, link);
    if (!requiredIndexes.has(index) && getBucket(index) === getBucket(index - 1)) return;
    indexes.push(index);
    links.push(weakestLink);
    weakestLink = LINK.solid;
  });
  return {
    ...selectRows(track, indexes),
    latDeg: selectValues(track.latDeg, indexes),
    lonDeg: selectValues(track.lonDeg, indexes),
    link: Uint8Array.from(links),
  };
}

/** In order of importance. */
function listRequiredIndexes(track: Track, stops: readonly Interval<WorkoutS>[]): number[] {
  const indexes = [0, track.timeS.length - 1];
  for (const column of [track.speedMps, track.elevationM, track.heartRateBpm]) {
    if (column) indexes.push(column.indexOf(column.reduce((max, value) => Math.max(max, value))));
  }
  track.link.forEach((link, index) => {
    if (index > 0 && link !== LINK.solid) indexes.push(index - 1, index);
  });
  for (const stop of stops) {
    const { startIndex, endIndex } = findRows(track.timeS, stop);
    indexes.push(startIndex, endIndex - 1);
  }
  return indexes;
}

function selectValues(column: ArrayLike<number>, indexes: readonly number[]): Float64Array {
  return createColumn(indexes.length, (index) => getAt(column, getAt(indexes, index)));
}

function selectRows(series: Series, indexes: readonly number[]): Series {
  if (indexes.length === series.timeS.length) return series;
  const selectFloats = (column: Float32Array) => new Float32Array(selectValues(column, indexes));
  return {
    timeS: selectValues(series.timeS, indexes),
    distanceM: selectValues(series.distanceM, indexes),
    speedMps: selectFloats(series.speedMps),
    elevationM: series.elevationM && selectFloats(series.elevationM),
    ascentM: series.ascentM && selectFloats(series.ascentM),
    heartRateBpm: series.heartRateBpm && selectFloats(series.heartRateBpm),
    cadencePerMin: series.cadencePerMin && selectFloats(series.cadencePerMin),
    powerW: series.powerW && selectFloats(series.powerW),
  };
}
