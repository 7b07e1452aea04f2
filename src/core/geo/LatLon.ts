import { RADIANS_PER_DEGREE } from '../basics/units';

export interface LatLon {
  readonly latDeg: number;
  /** Lies outside ±180 where a route has been unwrapped across the date line. */
  readonly lonDeg: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const latSine = Math.sin(((to.latDeg - from.latDeg) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lonDeg - from.lonDeg) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.latDeg * RADIANS_PER_DEGREE) * Math.cos(to.latDeg * RADIANS_PER_DEGREE);
  return (
    2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latSine * latSine + cosines * lonSine * lonSine)))
  );
}

export function wrapLongitudeDeg(lonDeg: number): number {
  return lonDeg - 360 * Math.round(lonDeg / 360);
}
