import fc from 'fast-check';
import { expect, test } from 'vitest';
import { appendCrestEdges, CREST_EDGE_STRIDE } from './appendCrestEdges';
import { getFrustumNormals } from './getFrustumNormals';

const SIZE_M = 800;
const NO_CULLING = Array(4).fill([0, 0, 0]);

function buildGrid(cellCount, getHeightM) {
  const side = cellCount + 1;
  const vertices = Array.from({ length: side * side }, (_, index) => [
    getHeightM(index % side, Math.floor(index / side)),
    0,
    0,
  ]);
  return { cellCount, surface: new Float32Array(vertices.flat()) };
}

/** A ridge along y = 400. */
const buildRidgeGrid = (heightM) => buildGrid(8, (_column, row) => (row === 4 ? heightM : 0));

function findEdges(
  eye,
  { grid = buildRidgeGrid(100), parentGrid = grid, detail = 1, normals = NO_CULLING } = {},
) {
  const values = [];
  appendCrestEdges(
    values,
    { westM: 0, northM: SIZE_M, sizeM: SIZE_M, grid, parentGrid },
    detail,
    eye,
    normals,
  );
  return Array.from({ length: values.length / CREST_EDGE_STRIDE }, (_, index) =>
    values.slice(index * CREST_EDGE_STRIDE, (index + 1) * CREST_EDGE_STRIDE),
  );
}

test('a ridge seen from low down is a crest along its whole length, at its morphed height', () => {
  const edges = findEdges({ xM: 400, yM: -600, zM: 200 }, { parentGrid: buildRidgeGrid(60), detail: 0.5 });
  expect(edges.map(([, yM, zM]) => [yM, zM])).toEqual(Array(8).fill([1000, 80 - 200]));
});

test('a ridge seen from above has no crest', () => {
  expect(findEdges({ xM: 400, yM: 400, zM: 2000 })).toEqual([]);
});

test('the part of a crest beside the frame is left out', () => {
  const eye = { xM: 400, yM: -600, zM: 200 };
  // The frame spans 150 m to each side at the ridge.
  const normals = getFrustumNormals(
    { eye, headingDeg: 0, pitchDeg: 90, verticalFovDeg: 90 },
    { widthPx: 150, heightPx: 1000 },
  );
  expect(findEdges(eye, { normals }).map(([xM]) => xM)).toEqual([-200, -100, 0, 100]);
});

test('a round hill has as many crest edges from each of four mirrored viewpoints', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(8, 16, 32),
      fc.integer({ min: 700, max: 3000 }),
      fc.integer({ min: -300, max: 300 }),
      (cellCount, aheadM, asideM) => {
        // The grid's triangles are symmetric about both diagonals.
        const grid = buildGrid(
          cellCount,
          (column, row) =>
            400 * Math.cos((2 * Math.hypot(column - cellCount / 2, row - cellCount / 2)) / cellCount) ** 4,
        );
        const [x, y] = [aheadM + 0.37, asideM + 0.71];
        const counts = [
          [x, y],
          [-x, -y],
          [y, x],
          [-y, -x],
        ].map(
          ([eastM, northM]) => findEdges({ xM: 400 + eastM, yM: 400 + northM, zM: 450 }, { grid }).length,
        );
        expect(counts[0]).toBeGreaterThan(cellCount / 2);
        expect(counts).toEqual(Array(4).fill(counts[0]));
      },
    ),
    { seed: 4, numRuns: 60 },
  );
});
