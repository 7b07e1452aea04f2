import type { Vector } from '../../geo/CameraPose';

export function addVectors(first: Vector, second: Vector): Vector {
  return [first[0] + second[0], first[1] + second[1], first[2] + second[2]];
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function lerpVectors(from: Vector, to: Vector, fraction: number): Vector {
  return addVectors(from, scaleVector(subtractVectors(to, from), fraction));
}

export function crossVectors([ax, ay, az]: Vector, [bx, by, bz]: Vector): Vector {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / (Math.hypot(...vector) || 1));
}
