import { RADIANS_PER_DEGREE } from '../basics/units';
import { EARTH_RADIUS_M, type LatLon } from './LatLon';
import { fromMercator, toMercator, type MercatorPoint } from './mercator';

/** Metres east (`xM`) and north (`yM`) of the origin on the Mercator plane; the scale is true at the origin. */
export interface PlanePoint {
  readonly xM: number;
  readonly yM: number;
}

/** `zM` is the height above sea level multiplied by `RELIEF_EXAGGERATION`. */
export interface WorldPoint extends PlanePoint {
  readonly zM: number;
}

export const RELIEF_EXAGGERATION = 1.3;

/** The coordinate system shared by routes, camera and terrain. */
export interface WorldSpace {
  readonly origin: MercatorPoint;
  /** The width of the whole Mercator square. */
  readonly worldSizeM: number;
  toPlane(position: LatLon): PlanePoint;
  toLatLon(point: PlanePoint): LatLon;
}

export function createWorldSpace(originPosition: LatLon): WorldSpace {
  const origin = toMercator(originPosition);
  const worldSizeM =
    2 * Math.PI * EARTH_RADIUS_M * Math.cos(fromMercator(origin).latDeg * RADIANS_PER_DEGREE);
  return {
    origin,
    worldSizeM,
    toPlane(position) {
      const { x, y } = toMercator(position);
      return { xM: (x - origin.x) * worldSizeM, yM: (origin.y - y) * worldSizeM };
    },
    toLatLon: ({ xM, yM }) => fromMercator({ x: origin.x + xM / worldSizeM, y: origin.y - yM / worldSizeM }),
  };
}
