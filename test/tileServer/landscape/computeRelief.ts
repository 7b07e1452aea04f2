import { smoothstep } from '../../../src/core/basics/interpolation';
import { carveGullies } from './carveGullies';
import { computeLandness } from './computeLandness';
import { computeSummitHeights } from './computeSummitHeights';
import { computeValleys } from './computeValleys';
import type { Field, Grid } from './Grid';
import { createNoise } from './noise';

export interface Relief {
  readonly heightsM: Field;
  /** The height of the nearby summits. */
  readonly summitsM: Field;
  /** Rivers run where this changes sign. */
  readonly riverOffsets: Field;
  /** Positive on land and negative at sea; roughly in map units near the shore. */
  readonly shoreDistances: Field;
}

const MASSIF_NOISE = { seed: 3, maxWavelength: 32_768, minWavelength: 16_384, persistence: 1 };
const SHORE_NOISE = { seed: 2, maxWavelength: 4096, minWavelength: 128, persistence: 0.5 };
const SHORE_LANDNESS = 0.3;
const SHORE_ROUGHNESS = 0.2;
const SHORE_WIDTH = 3000;
const PLAIN_HEIGHT_M = 8;
const PLAIN_RELIEF_M = 45;
const VALLEY_FLOOR_FRACTION = 0.43;

/** The outermost points of `grid` get no valid height. */
export function computeRelief(grid: Grid): Relief {
  const summitsM = computeSummitHeights(grid);
  const { profile, riverOffsets } = computeValleys(grid);
  const massifNoise = createNoise(grid, MASSIF_NOISE);
  const heightsM = new Float32Array(summitsM.length);
  for (let index = 0; index < heightsM.length; index++) {
    const summitM = summitsM[index] ?? 0;
    const reliefM =
      (PLAIN_RELIEF_M + summitM * (1 - VALLEY_FLOOR_FRACTION)) * (1 + 0.3 * (massifNoise[index] ?? 0));
    heightsM[index] = PLAIN_HEIGHT_M + summitM * VALLEY_FLOOR_FRACTION + reliefM * (profile[index] ?? 0);
  }
  carveGullies(heightsM, grid);

  const landness = computeLandness(grid);
  const shoreNoise = createNoise(grid, SHORE_NOISE);
  const shoreDistances = new Float32Array(heightsM.length);
  for (let index = 0; index < heightsM.length; index++) {
    const land = landness[index] ?? 0;
    const inland = land - SHORE_LANDNESS + 4 * land * (1 - land) * SHORE_ROUGHNESS * (shoreNoise[index] ?? 0);
    shoreDistances[index] = inland * SHORE_WIDTH;
    heightsM[index] = (heightsM[index] ?? 0) * smoothstep(0, 1 - SHORE_LANDNESS, inland);
  }
  return { heightsM, summitsM, riverOffsets, shoreDistances };
}
