import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPath, buildTerrain, TERRAIN_SOURCE } from '../../../test/builders/buildTerrain';
import { RELIEF_EXAGGERATION } from '../geo/WorldSpace';
import { decodeHeightTile, toHeightM } from './HeightTile';
import { planHeightLayers } from './planHeightLayers';

test('a plane is reproduced across tile borders and layers', () => {
  const getPlaneHeightM = (xM, yM) => 4000 + 0.1 * xM - 0.05 * yM;
  const terrain = buildTerrain(getPlaneHeightM);
  const coordinate = fc.integer({ min: -20_000, max: 20_000 });
  fc.assert(
    fc.property(coordinate, coordinate, (xM, yM) => {
      expect(terrain.getHeightM(xM, yM) / RELIEF_EXAGGERATION).toBeCloseTo(getPlaneHeightM(xM, yM), 0);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('far outside the loaded tiles the height is that of the edge', () => {
  expect(buildTerrain(() => 100).getHeightM(5e6, -5e6)).toBeCloseTo(100 * RELIEF_EXAGGERATION);
});

test.each([
  { encoding: 'mapbox', rgb: [1, 173, 176], heightM: 1000 },
  { encoding: 'mapbox', rgb: [1, 119, 0], heightM: -400 },
  { encoding: 'terrarium', rgb: [131, 232, 128], heightM: 1000.5 },
  { encoding: 'terrarium', rgb: [120, 0, 0], heightM: 0 },
])('$encoding $rgb is $heightM m', ({ encoding, rgb, heightM }) => {
  expect(toHeightM(decodeHeightTile(rgb, 3, encoding).samples[0])).toBeCloseTo(heightM);
});

test.each([400, 40_000, 1_600_000])('a %i m route needs a bounded number of height tiles', (lengthM) => {
  const routes = {
    origin: { latDeg: 45, lonDeg: 5 },
    paths: [
      buildPath([
        [0, 0],
        [0.6 * lengthM, 0.8 * lengthM],
      ]),
    ],
  };
  const layers = planHeightLayers(routes, { ...TERRAIN_SOURCE, tileSizePx: 512 });
  expect(layers.flatMap((layer) => layer.tiles).length).toBeLessThanOrEqual(40);
});
