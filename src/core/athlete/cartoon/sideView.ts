import type { Point } from '../../basics/frameGeometry';
import { RADIANS_PER_DEGREE } from '../../basics/units';
import type { Vector } from '../../geo/CameraPose';
import type { Arc, Pen, ShapeStyle, Transform } from '../../overlay/Pen';
import { CENTIMETRES_PER_METRE } from '../paintFace';
import { rotateVector } from '../rig/Rotation';
import { transformPoint, type BoneTransform } from '../rig/Skeleton';

// The 2D avatar is the rig seen from its right side, in centimetres about the ground point, with y down.

/** The calls with which the figure is drawn, so that one painter gives both its outline and its colours. */
export type ShapePen = Pick<Pen, 'withTransform' | 'drawPath' | 'drawPolyline' | 'drawArcs' | 'drawEllipse'>;

export function projectPoint([, y, z]: Vector): Point {
  return { xU: y * CENTIMETRES_PER_METRE, yU: -z * CENTIMETRES_PER_METRE };
}

/** Places a drawing whose origin is at `bindPoint` of `bone`. */
export function projectBone(bone: BoneTransform, bindPoint: Vector): Transform {
  const [, upY, upZ] = rotateVector(bone.rotation, [0, 0, 1]);
  return {
    origin: projectPoint(transformPoint(bone, bindPoint)),
    rotationDeg: Math.atan2(upY, upZ) / RADIANS_PER_DEGREE,
  };
}

/** The outline of a tapered limb with a round start, and a round or (for a hem) flat end. */
export function traceLimb(
  start: Point,
  end: Point,
  [startRadius, endRadius]: readonly [number, number],
  endShape: 'round' | 'flat',
): Arc[] {
  const leftRad = Math.atan2(end.yU - start.yU, end.xU - start.xU) - Math.PI / 2;
  const rightRad = leftRad + Math.PI;
  const startCap = { center: start, radiusU: startRadius, fromRad: rightRad, toRad: rightRad + Math.PI };
  const traceEnd = (fromRad: number, toRad: number) => ({ center: end, radiusU: endRadius, fromRad, toRad });
  return endShape === 'round'
    ? [startCap, traceEnd(leftRad, rightRad)]
    : [startCap, traceEnd(leftRad, leftRad), traceEnd(rightRad, rightRad)];
}

/** A pen that draws every shape in `color`, grown by `marginU`. */
export function createOutlinePen(pen: ShapePen, color: string, marginU: number): ShapePen {
  const growStyle = ({ strokeWidthU = 0 }: ShapeStyle): ShapeStyle => ({
    stroke: color,
    strokeWidthU: strokeWidthU + 2 * marginU,
  });
  return {
    withTransform: (transform, paint) => pen.withTransform(transform, paint),
    drawPath: (pathData, style) => pen.drawPath(pathData, growStyle(style)),
    drawPolyline: (points, style) =>
      pen.drawPolyline(style.fill ? [...points, ...points.slice(0, 1)] : points, growStyle(style)),
    drawArcs: (arcs, style) => pen.drawArcs(arcs, growStyle(style)),
    drawEllipse: (center, radiusXU, radiusYU, style) =>
      pen.drawEllipse(center, radiusXU, radiusYU, growStyle(style)),
  };
}
