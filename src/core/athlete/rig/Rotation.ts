import { quat, vec3 } from 'gl-matrix';
import { RADIANS_PER_DEGREE } from '../../basics/units';
import type { Vector } from '../../geo/CameraPose';
import { crossVectors } from './vectors';

type Quaternion = [x: number, y: number, z: number, w: number];

/** A unit quaternion. These functions wrap gl-matrix so that no argument is mutated. */
export type Rotation = Readonly<Quaternion>;

export const NO_ROTATION: Rotation = [0, 0, 0, 1];

/** Applied in the order twist (to the left, about z), roll (to the right, about y), lean (forward, about x). */
export function createRotation({ leanDeg = 0, rollDeg = 0, twistDeg = 0 }): Rotation {
  const result: Quaternion = [...NO_ROTATION];
  quat.rotateX(result, result, -leanDeg * RADIANS_PER_DEGREE);
  quat.rotateY(result, result, rollDeg * RADIANS_PER_DEGREE);
  quat.rotateZ(result, result, twistDeg * RADIANS_PER_DEGREE);
  return result;
}

/** The rotation that maps x to `xAxis` and y to `yAxis`, which must be orthonormal. */
export function createBasisRotation(xAxis: Vector, yAxis: Vector): Rotation {
  const result: Quaternion = [...NO_ROTATION];
  quat.fromMat3(result, [...xAxis, ...yAxis, ...crossVectors(xAxis, yAxis)]);
  return result;
}

/** `inner` is applied first. */
export function multiplyRotations(outer: Rotation, inner: Rotation): Rotation {
  const result: Quaternion = [...NO_ROTATION];
  quat.multiply(result, outer, inner);
  return result;
}

export function invertRotation([x, y, z, w]: Rotation): Rotation {
  return [-x, -y, -z, w];
}

export function rotateVector(rotation: Rotation, vector: Vector): Vector {
  const result: [number, number, number] = [0, 0, 0];
  vec3.transformQuat(result, vector, rotation);
  return result;
}

/** The weighted mean. It is continuous as long as every rotation is less than a half turn. */
export function blendRotations(terms: readonly { rotation: Rotation; weight: number }[]): Rotation {
  const result: Quaternion = [0, 0, 0, 0];
  for (const { rotation, weight } of terms) {
    quat.add(result, result, quat.scale([0, 0, 0, 0], rotation, rotation[3] < 0 ? -weight : weight));
  }
  quat.normalize(result, result);
  return result;
}
