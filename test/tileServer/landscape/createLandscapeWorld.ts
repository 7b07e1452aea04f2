import { LRUCache } from 'lru-cache';
import type { TileId } from '../../../src/core/geo/TileId';
import type { MapStyle } from '../../../src/core/maps/MapProvider';
import { TILE_SIZE_PX, type World } from '../World';
import { computeLandCover, type LandCover } from './computeLandCover';
import { computeRelief } from './computeRelief';
import { fitSample, readTrail } from './fitSample';
import {
  getCoveringGrid,
  getPixelGrid,
  resampleField,
  resampleSmoothly,
  type Field,
  type Grid,
} from './Grid';
import { applyLight, createGrain, paintForestFloor, paintGround } from './paintGround';
import { paintLabels } from './paintLabels';
import { paintSettlements } from './paintSettlements';
import { paintTrees, TREE_REACH } from './paintTrees';
import { paintSea, paintWays } from './paintWays';
import { PALETTES } from './palettes';
import type { Surface } from './Surface';

const MARGIN_CELLS = 2;

/** Heights and land cover are computed at this spacing and interpolated. From afar they are all the detail there is. */
function getCellSize(pixelSize: number): number {
  return pixelSize >= 16 && pixelSize <= 256 ? 2 * pixelSize : Math.max(2, 4 * pixelSize);
}

function padGrid({ left, top, step, size }: Grid, margin: number): Grid {
  return { left: left - margin * step, top: top - margin * step, step, size: size + 2 * margin };
}

function cropToTile({ grid, pixels }: Surface): Uint8ClampedArray {
  const marginPx = (grid.size - TILE_SIZE_PX) / 2;
  const cropped = new Uint8ClampedArray(TILE_SIZE_PX ** 2 * 3);
  for (let row = 0; row < TILE_SIZE_PX; row++) {
    const offset = ((row + marginPx) * grid.size + marginPx) * 3;
    cropped.set(pixels.subarray(offset, offset + TILE_SIZE_PX * 3), row * TILE_SIZE_PX * 3);
  }
  return cropped;
}

/** A made-up Earth. Every value is a function of position alone, so tiles join and agree from zoom to zoom. */
export function createLandscapeWorld(samplePath: string): World {
  const trail = readTrail(samplePath);
  const bendToSample = fitSample(trail);

  const grains = new LRUCache<number, Field>({ max: 16, memoMethod: createGrain });
  const buffers = new Map<string, Field>();

  /** Allocating these anew for each tile would take a third of its time. */
  function reuseBuffer(name: string, length: number): Field {
    const buffer = buffers.get(name);
    if (buffer && buffer.length >= length) return buffer.subarray(0, length);
    buffers.set(name, new Float32Array(length));
    return reuseBuffer(name, length);
  }

  function computeGround(pixelGrid: Grid) {
    const cells = getCoveringGrid(pixelGrid, getCellSize(pixelGrid.step), MARGIN_CELLS);
    const relief = computeRelief(cells);
    bendToSample(relief.heightsM, cells);
    return { cells, relief };
  }

  function createSurface(tile: TileId, style: MapStyle): Surface {
    const tileGrid = getPixelGrid(tile);
    const grid = padGrid(tileGrid, Math.ceil(TREE_REACH / tileGrid.step));
    const { cells, relief } = computeGround(grid);
    const cover: Record<keyof LandCover, Field> = computeLandCover(cells, relief);
    for (const name of Object.keys(cover) as (keyof LandCover)[])
      cover[name] = resampleField(cover[name], cells, grid, reuseBuffer(name, grid.size ** 2));
    const palette = PALETTES[style];
    const grain = palette.isPhoto ? grains.memo(grid.size) : reuseBuffer('noGrain', grid.size ** 2);
    return { grid, cover, grain, palette, pixels: reuseBuffer('pixels', grid.size ** 2 * 3) };
  }

  return {
    getHeightsM(tile) {
      const grid = getPixelGrid(tile);
      const { cells, relief } = computeGround(grid);
      const hasLand = relief.shoreDistances.some((distance) => distance > 0);
      return Promise.resolve(hasLand ? resampleSmoothly(relief.heightsM, cells, grid) : null);
    },
    getPixels(tile, style) {
      const surface = createSurface(tile, style);
      paintGround(surface);
      const districtRoadDistances = paintSettlements(surface);
      paintForestFloor(surface);
      paintWays(surface, districtRoadDistances, trail);
      paintSea(surface);
      if (surface.palette.isPhoto) paintTrees(surface);
      applyLight(surface);
      const pixels = cropToTile(surface);
      paintLabels(pixels, tile, style);
      return Promise.resolve(pixels);
    },
  };
}
