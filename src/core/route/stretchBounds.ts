import { getAt } from '../basics/interpolation';
import { roundToDecimals } from '../basics/roundToDecimals';
import { wrapLongitudeDeg, type LatLon } from '../geo/LatLon';
import { fromMercator } from '../geo/mercator';
import { createWorldSpace } from '../geo/WorldSpace';
import type { Stretch } from './extractStretches';

/** In Mercator coordinates. */
interface Bounds {
  readonly minX: number;
  readonly maxX: number;
  readonly minY: number;
  readonly maxY: number;
}

/** `stretches` must not be empty. */
export function getStretchBounds(stretches: readonly Stretch[]): Bounds {
  const bounds = { minX: Infinity, maxX: -Infinity, minY: Infinity, maxY: -Infinity };
  for (const stretch of stretches) {
    for (const { x, y } of stretch) {
      if (x < bounds.minX) bounds.minX = x;
      if (x > bounds.maxX) bounds.maxX = x;
      if (y < bounds.minY) bounds.minY = y;
      if (y > bounds.maxY) bounds.maxY = y;
    }
  }
  return bounds;
}

/** Moves `bounds` to the same side of the date line as `reference`. */
function unwrapBounds(bounds: Bounds, reference: Bounds): Bounds {
  const shift = Math.round(reference.minX - bounds.minX);
  return { ...bounds, minX: bounds.minX + shift, maxX: bounds.maxX + shift };
}

/** The centre of the union of `boundsList`, to about 10 m. */
export function getBoundsCenter(boundsList: readonly Bounds[]): LatLon {
  const unwrapped = boundsList.map((bounds) => unwrapBounds(bounds, getAt(boundsList, 0)));
  const getMidrange = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const { latDeg, lonDeg } = fromMercator({
    x: getMidrange(unwrapped.flatMap(({ minX, maxX }) => [minX, maxX])),
    y: getMidrange(unwrapped.flatMap(({ minY, maxY }) => [minY, maxY])),
  });
  return { latDeg: roundToDecimals(latDeg, 4), lonDeg: roundToDecimals(wrapLongitudeDeg(lonDeg), 4) };
}

/** 0 when the two overlap. */
export function getBoundsSeparationM(reference: Bounds, other: Bounds): number {
  const { minX, maxX, minY, maxY } = unwrapBounds(other, reference);
  const separation = Math.hypot(
    Math.max(0, minX - reference.maxX, reference.minX - maxX),
    Math.max(0, minY - reference.maxY, reference.minY - maxY),
  );
  return separation * createWorldSpace(getBoundsCenter([reference])).worldSizeM;
}
