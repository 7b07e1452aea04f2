import { clamp, getAt, lerp } from '../basics/interpolation';
import type { Ground } from '../geo/Ground';
import type { TileId } from '../geo/TileId';
import { RELIEF_EXAGGERATION, type WorldSpace } from '../geo/WorldSpace';
import { toHeightM, type HeightTile } from './HeightTile';
import type { HeightLayer } from './planHeightLayers';

/** One height function for the camera, the route line and the mesh, so that all three agree. */
export interface Terrain extends Ground {
  readonly world: WorldSpace;
  /** The spacing of the finest layer's samples. */
  readonly resolutionM: number;
  readonly minHeightM: number;
  readonly maxHeightM: number;
}

type GetHeightTile = (tile: TileId) => HeightTile;
/** Returns NaN outside the layer's tiles. */
type LayerSampler = (xM: number, yM: number) => number;

const toWorldHeightM = (sample: number) => toHeightM(sample) * RELIEF_EXAGGERATION;

function createLayerSampler(
  layer: HeightLayer,
  world: WorldSpace,
  getHeightTile: GetHeightTile,
  sizePx: number,
  extendsEdges: boolean,
): LayerSampler {
  const west = Math.min(...layer.tiles.map((tile) => tile.x));
  const north = Math.min(...layer.tiles.map((tile) => tile.y));
  const columnCount = Math.max(...layer.tiles.map((tile) => tile.x)) - west + 1;
  const rowCount = Math.max(...layer.tiles.map((tile) => tile.y)) - north + 1;
  const grid = new Array<Uint16Array | null>(columnCount * rowCount).fill(null);
  for (const tile of layer.tiles)
    grid[(tile.y - north) * columnCount + tile.x - west] = getHeightTile(tile).samples;

  const tileCount = 2 ** layer.zoom;
  const pixelsPerM = (tileCount * sizePx) / world.worldSizeM;
  const originXPx = (world.origin.x * tileCount - west) * sizePx - 0.5;
  const originYPx = (world.origin.y * tileCount - north) * sizePx - 0.5;
  const maxXPx = columnCount * sizePx - 2;
  const maxYPx = rowCount * sizePx - 2;

  const getSamples = (column: number, row: number) =>
    grid[((row / sizePx) | 0) * columnCount + ((column / sizePx) | 0)];
  const readPixel = (column: number, row: number) =>
    getSamples(column, row)?.[(row % sizePx) * sizePx + (column % sizePx)] ?? NaN;

  function interpolateAcrossTiles(column: number, row: number, east: number, south: number): number {
    return lerp(
      lerp(readPixel(column, row), readPixel(column + 1, row), east),
      lerp(readPixel(column, row + 1), readPixel(column + 1, row + 1), east),
      south,
    );
  }

  return (xM, yM) => {
    const exactXPx = originXPx + xM * pixelsPerM;
    const exactYPx = originYPx - yM * pixelsPerM;
    const xPx = clamp(exactXPx, 0, maxXPx);
    const yPx = clamp(exactYPx, 0, maxYPx);
    if (!extendsEdges && (xPx !== exactXPx || yPx !== exactYPx)) return NaN;
    const column = xPx | 0;
    const row = yPx | 0;
    const tileColumn = column % sizePx;
    const tileRow = row % sizePx;
    if (Math.max(tileColumn, tileRow) === sizePx - 1)
      return interpolateAcrossTiles(column, row, xPx - column, yPx - row);
    const samples = getSamples(column, row);
    if (!samples) return NaN;
    const index = tileRow * sizePx + tileColumn;
    return lerp(
      lerp(samples[index] ?? 0, samples[index + 1] ?? 0, xPx - column),
      lerp(samples[index + sizePx] ?? 0, samples[index + sizePx + 1] ?? 0, xPx - column),
      yPx - row,
    );
  };
}

export function createTerrain(
  layers: readonly HeightLayer[],
  world: WorldSpace,
  getHeightTile: GetHeightTile,
): Terrain {
  const heightTiles = layers.flatMap((layer) => layer.tiles.map(getHeightTile));
  const sizePx = Math.sqrt(getAt(heightTiles, 0).samples.length);
  const minHeightM = toWorldHeightM(Math.min(...heightTiles.map((tile) => tile.minSample)));
  const samplers = layers.map((layer) =>
    createLayerSampler(layer, world, getHeightTile, sizePx, layer === layers.at(-1)),
  );

  return {
    world,
    resolutionM: world.worldSizeM / 2 ** getAt(layers, 0).zoom / sizePx,
    minHeightM,
    maxHeightM: toWorldHeightM(Math.max(...heightTiles.map((tile) => tile.maxSample))),
    getHeightM(xM, yM) {
      for (const sampleLayer of samplers) {
        const sample = sampleLayer(xM, yM);
        if (!Number.isNaN(sample)) return toWorldHeightM(sample);
      }
      return minHeightM;
    },
  };
}
