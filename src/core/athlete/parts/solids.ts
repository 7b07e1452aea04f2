import { clamp, getAt, lerp } from '../../basics/interpolation';
import type { Vector } from '../../geo/CameraPose';
import { lerpVectors, normalizeVector, subtractVectors } from '../rig/vectors';

/** A signed distance field in metres, negative inside. It may overestimate the distance by up to a half. */
export type Solid = (x: number, y: number, z: number) => number;

const CURVE_SEGMENT_COUNT = 12;

// Math.hypot is several times slower, and meshing a part evaluates its field about 100,000 times.
function getLength(x: number, y: number, z: number): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/** A quadratic B-spline that starts at the first of `radiiM` and ends at the last. */
function sampleProfile(radiiM: readonly number[], fraction: number): number {
  const lastIndex = radiiM.length - 1;
  const index = Math.round(fraction * lastIndex);
  const offset = fraction * lastIndex - index;
  const radiusM = getAt(radiiM, index);
  const slopeBefore = index > 0 ? radiusM - getAt(radiiM, index - 1) : getAt(radiiM, 1) - radiusM;
  const slopeAfter = index < lastIndex ? getAt(radiiM, index + 1) - radiusM : slopeBefore;
  return radiusM + slopeBefore * offset + ((slopeAfter - slopeBefore) * (offset + 0.5) ** 2) / 2;
}

export function createSphere([centerX, centerY, centerZ]: Vector, radiusM: number): Solid {
  return (x, y, z) => getLength(x - centerX, y - centerY, z - centerZ) - radiusM;
}

export function createEllipsoid(
  [centerX, centerY, centerZ]: Vector,
  [radiusX, radiusY, radiusZ]: Vector,
): Solid {
  const minRadiusM = Math.min(radiusX, radiusY, radiusZ);
  return (x, y, z) => {
    const unitX = (x - centerX) / radiusX;
    const unitY = (y - centerY) / radiusY;
    const unitZ = (z - centerZ) / radiusZ;
    const length = getLength(unitX, unitY, unitZ);
    if (length === 0) return -minRadiusM;
    return (length * (length - 1)) / getLength(unitX / radiusX, unitY / radiusY, unitZ / radiusZ);
  };
}

export function createBox(
  [centerX, centerY, centerZ]: Vector,
  [halfX, halfY, halfZ]: Vector,
  cornerRadiusM = 0,
): Solid {
  return (x, y, z) => {
    const excessX = Math.abs(x - centerX) - halfX + cornerRadiusM;
    const excessY = Math.abs(y - centerY) - halfY + cornerRadiusM;
    const excessZ = Math.abs(z - centerZ) - halfZ + cornerRadiusM;
    const outsideM = getLength(Math.max(excessX, 0), Math.max(excessY, 0), Math.max(excessZ, 0));
    return outsideM + Math.min(Math.max(excessX, excessY, excessZ), 0) - cornerRadiusM;
  };
}

/** Everything beyond `point` in `direction`. */
export function createHalfSpace([pointX, pointY, pointZ]: Vector, direction: Vector): Solid {
  const [normalX, normalY, normalZ] = normalizeVector(direction);
  return (x, y, z) => (pointX - x) * normalX + (pointY - y) * normalY + (pointZ - z) * normalZ;
}

/** A solid of revolution with round ends; `radiiM` (two or more) are evenly spaced from `start` to `end`. */
export function createLathe(start: Vector, end: Vector, radiiM: readonly number[]): Solid {
  const [startX, startY, startZ] = start;
  const [axisX, axisY, axisZ] = subtractVectors(end, start);
  const squaredLength = axisX ** 2 + axisY ** 2 + axisZ ** 2;
  return (x, y, z) => {
    const offsetX = x - startX;
    const offsetY = y - startY;
    const offsetZ = z - startZ;
    const fraction = clamp((offsetX * axisX + offsetY * axisY + offsetZ * axisZ) / squaredLength, 0, 1);
    const distanceM = getLength(
      offsetX - axisX * fraction,
      offsetY - axisY * fraction,
      offsetZ - axisZ * fraction,
    );
    return distanceM - sampleProfile(radiiM, fraction);
  };
}

/** The convex hull of two spheres. Cones that share a sphere join without a ridge. */
function createRoundCone(start: Vector, end: Vector, startRadiusM: number, endRadiusM: number): Solid {
  const [startX, startY, startZ] = start;
  const lengthM = getLength(...subtractVectors(end, start));
  const [axisX, axisY, axisZ] = normalizeVector(subtractVectors(end, start));
  const taperSine = (endRadiusM - startRadiusM) / lengthM;
  const taperTangent = Math.tan(Math.asin(clamp(taperSine, -1, 1)));
  return (x, y, z) => {
    const offsetX = x - startX;
    const offsetY = y - startY;
    const offsetZ = z - startZ;
    const alongM = offsetX * axisX + offsetY * axisY + offsetZ * axisZ;
    const acrossM = getLength(offsetX - axisX * alongM, offsetY - axisY * alongM, offsetZ - axisZ * alongM);
    const nearestM = clamp(alongM + acrossM * taperTangent, 0, lengthM);
    return getLength(alongM - nearestM, acrossM, 0) - startRadiusM - taperSine * nearestM;
  };
}

/** A sphere swept along a quadratic Bézier curve; `radiiM` (two or more) are evenly spaced along it. */
export function createCurve(start: Vector, control: Vector, end: Vector, radiiM: readonly number[]): Solid {
  const getPoint = (fraction: number) =>
    lerpVectors(lerpVectors(start, control, fraction), lerpVectors(control, end, fraction), fraction);
  return uniteSolids(
    Array.from({ length: CURVE_SEGMENT_COUNT }, (_, index) => {
      const from = index / CURVE_SEGMENT_COUNT;
      const to = (index + 1) / CURVE_SEGMENT_COUNT;
      return createRoundCone(
        getPoint(from),
        getPoint(to),
        sampleProfile(radiiM, from),
        sampleProfile(radiiM, to),
      );
    }),
  );
}

function getSmoothMinimum(first: number, second: number, blendM: number): number {
  const overlapM = blendM - Math.abs(first - second);
  return Math.min(first, second) - (overlapM > 0 ? (overlapM * overlapM) / (4 * blendM) : 0);
}

/** `blendM` is the width of the fillet at the seams. */
export function uniteSolids(solids: readonly Solid[], blendM = 0): Solid {
  return (x, y, z) => {
    let distanceM = Infinity;
    for (const solid of solids) distanceM = getSmoothMinimum(distanceM, solid(x, y, z), blendM);
    return distanceM;
  };
}

/** `blendM` is the width of the rounding at the edges. */
export function intersectSolids(solids: readonly Solid[], blendM = 0): Solid {
  return (x, y, z) => {
    let depthM = Infinity;
    for (const solid of solids) depthM = getSmoothMinimum(depthM, -solid(x, y, z), blendM);
    return -depthM;
  };
}

export function invertSolid(solid: Solid): Solid {
  return (x, y, z) => -solid(x, y, z);
}

export function subtractSolid(solid: Solid, cut: Solid, blendM = 0): Solid {
  return intersectSolids([solid, invertSolid(cut)], blendM);
}

export function inflateSolid(solid: Solid, offsetM: number): Solid {
  return (x, y, z) => solid(x, y, z) - offsetM;
}

/** The layer of `solid` between two depths below its surface. */
export function sliceSolid(solid: Solid, fromDepthM: number, toDepthM: number): Solid {
  return (x, y, z) =>
    Math.abs(solid(x, y, z) + lerp(fromDepthM, toDepthM, 0.5)) - (toDepthM - fromDepthM) / 2;
}

/** The right half of `solid`, with its mirror image as the left half. */
export function mirrorSolid(solid: Solid): Solid {
  return (x, y, z) => solid(Math.abs(x), y, z);
}

/** Scales about the origin. */
export function scaleSolid(solid: Solid, [scaleX, scaleY, scaleZ]: Vector): Solid {
  const minScale = Math.min(scaleX, scaleY, scaleZ);
  return (x, y, z) => solid(x / scaleX, y / scaleY, z / scaleZ) * minScale;
}

export function translateSolid(solid: Solid, [offsetX, offsetY, offsetZ]: Vector): Solid {
  return (x, y, z) => solid(x - offsetX, y - offsetY, z - offsetZ);
}
