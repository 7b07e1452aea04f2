import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildTerrain } from '../../../test/builders/buildTerrain';
import { getFrameSize, getPixelSize } from '../basics/frameGeometry';
import { createProjector, getCameraAxes, getFocalLength } from '../geo/CameraPose';
import { createPatchSelector } from './createPatchSelector';
import { getTileSquare } from './tileBounds';
import { getViewRange } from './viewRange';

const SOURCE = { tileSizePx: 512, maxZoom: 20, hasLabels: false };
const SIZE = getPixelSize('9:16', 720);
const FRAME = getFrameSize('9:16');
const getMountainHeightM = (xM, yM) => 1500 + 500 * Math.sin(xM / 900) * Math.cos(yM / 1300);

const viewArbitrary = fc.record({
  headingDeg: fc.integer({ min: 0, max: 359 }),
  pitchDeg: fc.integer({ min: 0, max: 65 }),
  focusDistanceM: fc.integer({ min: 600, max: 50_000 }),
});

function aimAtOrigin(terrain, view) {
  const [xM, yM, zM] = getCameraAxes(view.headingDeg, view.pitchDeg).forward.map(
    (value) => -value * view.focusDistanceM,
  );
  return { ...view, verticalFovDeg: 60, eye: { xM, yM, zM: zM + terrain.getHeightM(0, 0) } };
}

function findPatchesAt(patches, terrain, xM, yM) {
  return patches.filter(({ tile }) => {
    const { westM, northM, sizeM } = getTileSquare(tile, terrain.world);
    return xM >= westM && xM < westM + sizeM && yM <= northM && yM > northM - sizeM;
  });
}

test.each([
  { name: 'in the Alps', origin: { latDeg: 47, lonDeg: 9 } },
  { name: 'on the date line', origin: { latDeg: -17, lonDeg: 180.001 } },
])('every visible ground point lies in exactly one patch $name', ({ origin }) => {
  const terrain = buildTerrain(getMountainHeightM, origin);
  const selectPatches = createPatchSelector(terrain);
  fc.assert(
    fc.property(viewArbitrary, (view) => {
      const pose = aimAtOrigin(terrain, view);
      const patches = selectPatches(pose, SIZE, SOURCE);
      const project = createProjector(pose, FRAME);
      for (let step = 0; step < 400; step++) {
        const radiusM = 0.8 * getViewRange(pose).farM * (step / 400) ** 3;
        const [xM, yM] = [radiusM * Math.cos(step), radiusM * Math.sin(step)];
        const { xU, yU, depthM } = project({ xM, yM, zM: terrain.getHeightM(xM, yM) });
        const isVisible = depthM > 0 && xU > 0 && xU < FRAME.widthU && yU > 0 && yU < FRAME.heightU;
        if (isVisible) expect(findPatchesAt(patches, terrain, xM, yM)).toHaveLength(1);
      }
    }),
    { seed: 2, numRuns: 40 },
  );
});

const terrain = buildTerrain(getMountainHeightM);
const selectPatches = createPatchSelector(terrain);

test('the subject gets about one texel for each pixel', () => {
  fc.assert(
    fc.property(viewArbitrary, (view) => {
      const [patch] = findPatchesAt(selectPatches(aimAtOrigin(terrain, view), SIZE, SOURCE), terrain, 0, 0);
      const texelM = getTileSquare(patch.imagery[0], terrain.world).sizeM / SOURCE.tileSizePx;
      const texelPx = (texelM * getFocalLength(60, SIZE.heightPx)) / view.focusDistanceM;
      expect(texelPx).toBeGreaterThan(0.3);
      expect(texelPx).toBeLessThan(1.5);
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('no imagery is requested beyond the maximum zoom of the source', () => {
  const pose = aimAtOrigin(terrain, { headingDeg: 0, pitchDeg: 60, focusDistanceM: 600 });
  const zooms = selectPatches(pose, SIZE, { ...SOURCE, maxZoom: 13 }).flatMap((patch) =>
    patch.imagery.map((tile) => tile.zoom),
  );
  expect(Math.max(...zooms)).toBe(13);
});

test('detail under the subject changes gradually during a dive', () => {
  const levels = Array.from({ length: 600 }, (_, step) => {
    const pose = aimAtOrigin(terrain, {
      headingDeg: 30,
      pitchDeg: 55,
      focusDistanceM: 12_000 * 0.995 ** step,
    });
    const [patch] = findPatchesAt(selectPatches(pose, SIZE, SOURCE), terrain, 0, 0);
    return patch.tile.zoom + patch.detail;
  });
  expect(levels.at(-1) - levels[0]).toBeGreaterThan(3);
  expect(Math.max(...levels.slice(1).map((level, index) => Math.abs(level - levels[index])))).toBeLessThan(
    0.15,
  );
});

test('a plain needs fewer patches than mountains, whose slopes face the camera', () => {
  const view = { headingDeg: 0, pitchDeg: 60, focusDistanceM: 1500 };
  const plain = buildTerrain(() => 1500);
  const plainPatches = createPatchSelector(plain)(aimAtOrigin(plain, view), SIZE, SOURCE);
  const mountainPatches = selectPatches(aimAtOrigin(terrain, view), SIZE, SOURCE);
  expect(plainPatches.at(-1).foreshortening).toBeGreaterThan(10);
  expect(plainPatches.length).toBeLessThan(0.8 * mountainPatches.length);
});

test('a steep hill on a distant plain gains detail gradually', () => {
  const hillOnPlain = buildTerrain(
    (xM, yM) => 150 * Math.exp(-((xM - 300) ** 2 + (yM - 200) ** 2) / 120 ** 2),
  );
  const selectHillPatches = createPatchSelector(hillOnPlain);
  const levels = Array.from({ length: 600 }, (_, step) => {
    const eye = { xM: 0, yM: -20_000 * 0.995 ** step, zM: 500 };
    const pose = { eye, headingDeg: 0, pitchDeg: 65, verticalFovDeg: 72, focusDistanceM: 1200 };
    const [patch] = findPatchesAt(selectHillPatches(pose, SIZE, SOURCE), hillOnPlain, 300, 200);
    return patch.tile.zoom + patch.detail;
  });
  expect(levels.at(-1) - levels[0]).toBeGreaterThan(3);
  expect(Math.max(...levels.slice(1).map((level, index) => Math.abs(level - levels[index])))).toBeLessThan(
    0.2,
  );
});
