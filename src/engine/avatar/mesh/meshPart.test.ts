import { beforeAll, expect, test } from 'vitest';
import { createBodyPart } from '../../../core/athlete/parts/bodies';
import { createHalfSpace, createSphere } from '../../../core/athlete/parts/solids';
import { crossVectors } from '../../../core/athlete/rig/vectors';
import { meshPart } from './meshPart';

const RADIUS_M = 0.2;
const BOUNDARY_HEIGHT_M = 0.053;

let ball;

function listTriangles({ vertices, indices }) {
  return Array.from({ length: indices.length / 3 }, (_, index) =>
    [0, 1, 2].map((corner) => vertices[indices[3 * index + corner]]),
  );
}

function getSignedVolume([first, second, third]) {
  const cross = crossVectors(second.position, third.position);
  return first.position.reduce((sum, value, axis) => sum + value * cross[axis], 0) / 6;
}

beforeAll(async () => {
  const patches = [{ region: createHalfSpace([0, 0, BOUNDARY_HEIGHT_M], [0, 0, 1]), tint: 'top' }];
  ball = await meshPart(
    { attachment: 'pelvis', solid: createSphere([0, 0, 0], RADIUS_M), tint: 'skin', patches },
    'closeUp',
  );
});

test('the mesh of a sphere faces outwards and encloses its volume', () => {
  const volume = listTriangles(ball).reduce((sum, triangle) => sum + getSignedVolume(triangle), 0);
  expect(volume / ((4 / 3) * Math.PI * RADIUS_M ** 3)).toBeCloseTo(1, 1);
});

test('no triangle mixes two colours', () => {
  expect(listTriangles(ball).filter((corners) => new Set(corners.map(({ tint }) => tint)).size > 1)).toEqual(
    [],
  );
});

test("two colours meet on the patch's boundary", () => {
  const listHeightsM = (tint) =>
    ball.vertices.filter((vertex) => vertex.tint === tint).map(({ position }) => position[2]);
  expect(Math.min(...listHeightsM('top'))).toBeCloseTo(BOUNDARY_HEIGHT_M, 3);
  expect(Math.max(...listHeightsM('skin'))).toBeCloseTo(BOUNDARY_HEIGHT_M, 3);
});

test('the largest body stays within 2,200 triangles in the video', async () => {
  const { indices } = await meshPart(createBodyPart('sturdy', false), 'video');
  expect(indices.length / 3).toBeLessThan(2200);
});
