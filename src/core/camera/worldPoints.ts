import { getAt, lerp } from '../basics/interpolation';
import type { PlanePoint, WorldPoint } from '../geo/WorldSpace';
import { smoothKnots } from './smoothing';

export function getPlaneDistanceM(from: PlanePoint, to: PlanePoint): number {
  return Math.sqrt((to.xM - from.xM) ** 2 + (to.yM - from.yM) ** 2);
}

export function getWorldDistanceM(from: WorldPoint, to: WorldPoint): number {
  return Math.sqrt(getPlaneDistanceM(from, to) ** 2 + (to.zM - from.zM) ** 2);
}

export function lerpPoint(from: WorldPoint, to: WorldPoint, fraction: number): WorldPoint {
  return {
    xM: lerp(from.xM, to.xM, fraction),
    yM: lerp(from.yM, to.yM, fraction),
    zM: lerp(from.zM, to.zM, fraction),
  };
}

export function smoothPoints(points: readonly WorldPoint[], radiusS: number): WorldPoint[] {
  const smoothAxis = (axis: keyof WorldPoint) =>
    smoothKnots(
      points.map((point) => point[axis]),
      radiusS,
    );
  const [xM, yM, zM] = [smoothAxis('xM'), smoothAxis('yM'), smoothAxis('zM')];
  return points.map((_point, index) => ({
    xM: getAt(xM, index),
    yM: getAt(yM, index),
    zM: getAt(zM, index),
  }));
}
