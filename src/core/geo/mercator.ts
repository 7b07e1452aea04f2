import { clamp } from '../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../basics/units';
import type { LatLon } from './LatLon';

/** Web Mercator coordinates: 0..1 from west to east and from north to south. */
export interface MercatorPoint {
  readonly x: number;
  readonly y: number;
}

const MAX_MERCATOR_LAT_DEG = 85.051129;

export function toMercator({ latDeg, lonDeg }: LatLon): MercatorPoint {
  const latRad = clamp(latDeg, -MAX_MERCATOR_LAT_DEG, MAX_MERCATOR_LAT_DEG) * RADIANS_PER_DEGREE;
  return { x: lonDeg / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function fromMercator({ x, y }: MercatorPoint): LatLon {
  return {
    latDeg: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lonDeg: (x - 0.5) * 360,
  };
}
