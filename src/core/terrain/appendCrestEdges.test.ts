import { expect, test } from 'vitest';
import { appendCrestEdges, CREST_EDGE_STRIDE } from './appendCrestEdges';

const CELL_COUNT = 8;

/** An 800 m square with a ridge along y = 400. */
function buildRidgeGrid(ridgeHeightM) {
  const rows = Array.from({ length: CELL_COUNT + 1 }, (_, row) =>
    Array(CELL_COUNT + 1).fill([row === 4 ? ridgeHeightM : 0, 0, 0]),
  );
  return { cellCount: CELL_COUNT, surface: new Float32Array(rows.flat(2)) };
}

function findEdges(detail, eye) {
  const edges = [];
  appendCrestEdges(
    edges,
    { westM: 0, northM: 800, sizeM: 800, grid: buildRidgeGrid(100), parentGrid: buildRidgeGrid(60) },
    detail,
    eye,
  );
  return edges;
}

test('a ridge seen from low down is a crest along its whole length, at its morphed height', () => {
  const edges = findEdges(0.5, { xM: 400, yM: -600, zM: 200 });
  const ridgeEdgeCount = edges.filter(
    (yM, index) => index % CREST_EDGE_STRIDE === 1 && yM === 1000 && edges[index + 1] === 80 - 200,
  ).length;
  expect([ridgeEdgeCount, edges.length / CREST_EDGE_STRIDE]).toEqual([CELL_COUNT, CELL_COUNT]);
});

test('a ridge seen from above has no crest', () => {
  expect(findEdges(1, { xM: 400, yM: 400, zM: 2000 })).toEqual([]);
});
