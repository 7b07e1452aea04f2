import { clamp, smoothstep } from '../../../src/core/basics/interpolation';
import { fromMercator } from '../../../src/core/geo/mercator';
import type { Relief } from './computeRelief';
import { computeGradient, WORLD_SIZE, type Field, type Grid } from './Grid';
import { createNoise, getHash, getOctaveWeight } from './noise';

/** Each is a fraction unless it says otherwise. */
export interface LandCover {
  /** The brightness under a fixed sun; 1 on level ground. */
  readonly light: Field;
  /** Fine variation around 0. */
  readonly mottle: Field;
  readonly dryness: Field;
  readonly forest: Field;
  /** Positive where the ground is bare, and likewise under snow. */
  readonly rock: Field;
  readonly snow: Field;
  readonly farmland: Field;
  /** Exceeds 1 in a town's centre. */
  readonly town: Field;
  readonly lowland: Field;
  /** Signed, in map units. */
  readonly riverDistance: Field;
  readonly valleyRoadDistance: Field;
  readonly shoreDistance: Field;
  /** Displacements, in map units, that bend the roads and field boundaries. */
  readonly warpX: Field;
  readonly warpY: Field;
}

const SUN = { east: 0.42, south: 0.48, up: 0.77 };
const AMBIENT_LIGHT = 0.3;
const STRATUM_THICKNESS_KM = 0.018;
const MEANDER_WIDTH = 70;
const VALLEY_ROAD_OFFSET = 150;

function getTreeLineM(y: number): number {
  const { latDeg } = fromMercator({ x: 0, y: y / WORLD_SIZE });
  return clamp(5950 - 84 * Math.abs(latDeg), 200, 3700);
}

/** Derives what covers the ground from its height and slope. The two outermost points of `grid` are not valid. */
export function computeLandCover(
  grid: Grid,
  { heightsM, summitsM, riverOffsets, shoreDistances }: Relief,
): LandCover {
  const createBand = (seed: number, maxWavelength: number, minWavelength: number, persistence: number) =>
    createNoise(grid, { seed, maxWavelength, minWavelength, persistence });
  const forestNoise = createBand(11, 2048, 32, 0.68);
  const soilNoise = createBand(12, 1024, 128, 0.8);
  const townNoise = createBand(13, 8192, 512, 0.6);
  const meanders = createBand(14, 512, 64, 0.45);
  const mottle = createBand(15, Math.max(64, 8 * grid.step), 4, 0.85);
  const slopes = computeGradient(heightsM, grid);
  const valleySlopes = computeGradient(riverOffsets, grid);
  const regionNoise = createBand(19, 524_288, 8192, 0.8);
  const forestBlur = 0.5 * smoothstep(128, 2048, grid.step);
  // A coarse grid flattens the slopes, which would turn distant mountains into farmland.
  const unresolvedSlopePerM = 0.00012 * smoothstep(200, 2000, grid.step);
  const strataWeight = getOctaveWeight(40, grid);

  const createEmptyField = () => new Float32Array(heightsM.length);
  const cover = {
    light: createEmptyField(),
    dryness: createEmptyField(),
    forest: createEmptyField(),
    rock: createEmptyField(),
    snow: createEmptyField(),
    farmland: createEmptyField(),
    town: createEmptyField(),
    lowland: createEmptyField(),
    riverDistance: createEmptyField(),
    valleyRoadDistance: createEmptyField(),
  };

  function coverPoint(index: number, treeLineM: number) {
    const east = slopes.east[index] ?? 0;
    const south = slopes.south[index] ?? 0;
    const slope = Math.sqrt(east * east + south * south) + unresolvedSlopePerM * (summitsM[index] ?? 0);
    const soil = soilNoise[index] ?? 0;
    const humidity = regionNoise[index] ?? 0;
    const lowland = smoothstep(900, 600, summitsM[index] ?? 0);
    const detail = mottle[index] ?? 0;
    const aboveTreesKm = ((heightsM[index] ?? 0) - treeLineM) / 1000;
    const layer = (aboveTreesKm + 0.035 * soil + 0.012 * detail) / STRATUM_THICKNESS_KM;
    const stratum = strataWeight * (2 * getHash(Math.floor(layer), 0, 18) - 1);
    const rock = slope - 1.06 + Math.max(-0.15, aboveTreesKm) + 0.15 * soil + 0.14 * detail + 0.09 * stratum;

    const sunlight =
      (SUN.up - east * SUN.east - south * SUN.south) / Math.sqrt(1 + east * east + south * south) / SUN.up;
    cover.light[index] =
      AMBIENT_LIGHT +
      (1 - AMBIENT_LIGHT) * Math.max(0, sunlight) * (1 + 0.16 * stratum * smoothstep(-0.1, 0.2, rock));
    cover.dryness[index] = clamp(
      0.25 +
        0.5 * smoothstep(-0.4, 0.3, aboveTreesKm) +
        0.45 * soil -
        0.6 * lowland * humidity +
        0.14 * detail,
      0,
      1,
    );
    cover.rock[index] = rock;
    cover.snow[index] =
      aboveTreesKm - 0.52 - 0.3 * slope + 0.2 * south - 0.2 * soil + 0.09 * detail - 0.06 * stratum;

    const farmland = smoothstep(0.5, 0.2, slope) * smoothstep(-0.2, -0.4, aboveTreesKm);
    const town =
      clamp(
        3.5 * ((townNoise[index] ?? 0) - 0.12 + (0.2 + 0.5 * soil) * (1 - lowland)),
        0.012,
        0.75 + 0.85 * lowland,
      ) *
      smoothstep(0.2, 0.05, slope) *
      farmland;
    const woodiness =
      (forestNoise[index] ?? 0) +
      0.35 * lowland * humidity +
      0.06 * detail -
      0.3 +
      0.55 * smoothstep(0.15, 0.55, slope) +
      0.2 * south -
      0.3 * town;
    const forest = smoothstep(
      -0.12 - forestBlur,
      0.08 + forestBlur,
      woodiness - 1.2 * smoothstep(-0.35, 0.2, aboveTreesKm),
    );
    const scatteredTrees = 0.04 * smoothstep(-0.4, 0, woodiness) * smoothstep(0.1, -0.1, aboveTreesKm);
    cover.forest[index] = Math.max(forest, scatteredTrees) * smoothstep(0.1, -0.1, rock);
    cover.farmland[index] = farmland;
    cover.town[index] = town;
    cover.lowland[index] = lowland;

    const valleyEast = valleySlopes.east[index] ?? 0;
    const valleySouth = valleySlopes.south[index] ?? 0;
    const valleyDistance =
      (riverOffsets[index] ?? 0) / (Math.sqrt(valleyEast * valleyEast + valleySouth * valleySouth) + 1e-6);
    cover.riverDistance[index] = valleyDistance + MEANDER_WIDTH * (meanders[index] ?? 0);
    cover.valleyRoadDistance[index] = valleyDistance - VALLEY_ROAD_OFFSET;
  }

  for (let row = 0; row < grid.size; row++) {
    const treeLineM = getTreeLineM(grid.top + row * grid.step);
    for (let column = 0; column < grid.size; column++) coverPoint(row * grid.size + column, treeLineM);
  }
  const createWarp = (seed: number) => createBand(seed, 8192, 512, 0.4).map((value) => 950 * value);
  return { ...cover, mottle, shoreDistance: shoreDistances, warpX: createWarp(16), warpY: createWarp(17) };
}
