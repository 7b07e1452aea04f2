import { lerp } from '../basics/interpolation';
import { RADIANS_PER_DEGREE } from '../basics/units';
import { EARTH_RADIUS_M, type LatLon } from '../geo/LatLon';
import type { Track } from '../workout/Track';
import { findHiddenEnds } from './findHiddenEnds';

/** 0 switches the zone off. */
export const PRIVACY_RADII_M = [0, 200, 300, 400, 500] as const;
export const PRIVACY_RANGE_M = { min: 200, max: 500 };
export const DEFAULT_PRIVACY_M = 300;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

const CIRCLE_RADIUS_SHARE = 2 / 3;
/**
 * The distance of a circle's centre from the true end, as a share of `privacyM`. It is never so small that the centre
 * gives the end away, and it stays below a third so that smoothing cannot bring the line within a third of the end.
 */
const OFFSET_SHARE = { min: 0.12, max: 0.29 };

export interface PrivacyZone {
  readonly privacyM: number;
  /** Whether every pass through the end circles is hidden, besides `privacyM` along the route at each end. */
  readonly hidesPasses: boolean;
  /** A 32-bit integer, drawn once per install. */
  readonly seed: number;
}

type CircleSettings = Pick<PrivacyZone, 'privacyM' | 'seed'>;

export interface Circle {
  readonly center: LatLon;
  readonly radiusM: number;
}

/** The low 16 bits of `seed` give the bearing and the high 16 bits the distance. */
function getCenterOffset({ privacyM, seed }: CircleSettings) {
  const bearingRad = (2 * Math.PI * (seed & 0xffff)) / 0x10000;
  const distanceM = privacyM * lerp(OFFSET_SHARE.min, OFFSET_SHARE.max, (seed >>> 16) / 0xffff);
  return { eastM: distanceM * Math.sin(bearingRad), northM: distanceM * Math.cos(bearingRad) };
}

/** The circles around the start and the finish of `track`. `zone.privacyM` must be positive. */
export function getEndCircles(track: Track, zone: CircleSettings): Circle[] {
  const { eastM, northM } = getCenterOffset(zone);
  const { start, finish } = findHiddenEnds(track, zone.privacyM);
  return [...start.positions, ...finish.positions].map(({ latDeg, lonDeg }) => ({
    center: {
      latDeg: latDeg + northM / METRES_PER_DEGREE,
      lonDeg: lonDeg + eastM / (METRES_PER_DEGREE * Math.cos(latDeg * RADIANS_PER_DEGREE)),
    },
    radiusM: CIRCLE_RADIUS_SHARE * zone.privacyM,
  }));
}
