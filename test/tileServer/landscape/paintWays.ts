import { getFraction } from '../../../src/core/basics/interpolation';
import type { TrailPoint } from './fitSample';
import type { Field } from './Grid';
import type { Color } from './palettes';
import { blendPixel, getCoverage, type Surface } from './Surface';

interface WayStyle {
  readonly color: Color;
  readonly width: number;
  /** The way is left out of tiles with larger pixels. */
  readonly maxPixelSize: number;
  readonly opacities?: Field;
}

const MIN_MAP_WIDTH_PX = 2.2;
const VERGE_WIDTH = 3;
const RIVER_WOOD_WIDTH = 30;
const TRAIL_REACH = 16;
const BEACH_WIDTH = 45;
const SHALLOWS_WIDTH = 850;

function paintWay({ grid, pixels, cover, palette }: Surface, distances: Field, style: WayStyle): void {
  if (grid.step > style.maxPixelSize) return;
  const width = palette.isPhoto ? style.width : Math.max(style.width, MIN_MAP_WIDTH_PX * grid.step);
  const reach = (width + grid.step) / 2 + VERGE_WIDTH;
  for (let index = 0; index < distances.length; index++) {
    const distance = Math.abs(distances[index] ?? 0);
    const opacity = distance < reach ? (style.opacities?.[index] ?? 1) : 0;
    if (opacity === 0) continue;
    blendPixel(pixels, index, style.color, opacity * getCoverage(distance, width, grid.step));
    cover.forest[index] = (cover.forest[index] ?? 0) * (1 - opacity);
  }
}

function paintTrail(surface: Surface, trail: readonly TrailPoint[]): void {
  const { left, top, step, size } = surface.grid;
  const isInRange = (offset: number) => offset > 0 && offset < size * step;
  if (!trail.some(({ x, y }) => isInRange(x - left) && isInRange(y - top))) return;

  const distances = new Float32Array(size * size).fill(Infinity);
  const toIndex = (offset: number) => Math.min(size, Math.max(0, Math.ceil(offset / step)));
  trail.forEach(({ x, y }, pointIndex) => {
    const next = trail[pointIndex + 1] ?? { x, y };
    const spanX = next.x - x;
    const spanY = next.y - y;
    for (let row = toIndex(y - top - TRAIL_REACH); row < toIndex(y - top + TRAIL_REACH); row++) {
      for (let column = toIndex(x - left - TRAIL_REACH); column < toIndex(x - left + TRAIL_REACH); column++) {
        const offsetX = left + column * step - x;
        const offsetY = top + row * step - y;
        const fraction = getFraction(offsetX * spanX + offsetY * spanY, 0, spanX * spanX + spanY * spanY);
        const distance = Math.sqrt((offsetX - fraction * spanX) ** 2 + (offsetY - fraction * spanY) ** 2);
        distances[row * size + column] = Math.min(distances[row * size + column] ?? 0, distance);
      }
    }
  });
  paintWay(surface, distances, { color: surface.palette.trail, width: 4.5, maxPixelSize: 8 });
}

/** Rivers, roads and the trail that the sample workout follows. */
export function paintWays(
  surface: Surface,
  districtRoadDistances: Field,
  trail: readonly TrailPoint[],
): void {
  const { grid, cover, palette } = surface;
  for (let index = 0; index < grid.size * grid.size; index++) {
    const isOnBank =
      Math.abs(cover.riverDistance[index] ?? 0) < RIVER_WOOD_WIDTH * (1 + (cover.mottle[index] ?? 0));
    if (isOnBank && grid.step < RIVER_WOOD_WIDTH)
      cover.forest[index] = Math.max(cover.forest[index] ?? 0, 0.7 * (cover.farmland[index] ?? 0));
  }
  paintWay(surface, cover.riverDistance, { color: palette.river, width: 18, maxPixelSize: 128 });
  paintTrail(surface, trail);
  paintWay(surface, districtRoadDistances, {
    color: palette.street,
    width: 9,
    maxPixelSize: 32,
    opacities: cover.lowland,
  });
  paintWay(surface, cover.valleyRoadDistance, { color: palette.road, width: 10, maxPixelSize: 64 });
}

export function paintSea({ grid, pixels, cover, palette }: Surface): void {
  for (let index = 0; index < grid.size * grid.size; index++) {
    const distance = cover.shoreDistance[index] ?? 0;
    if (distance > BEACH_WIDTH) continue;
    const water = getFraction(-distance, 0, Math.min(grid.step, SHALLOWS_WIDTH));
    blendPixel(pixels, index, palette.beach, getFraction(distance, BEACH_WIDTH, 0.7 * BEACH_WIDTH));
    blendPixel(pixels, index, palette.shallowWater, water);
    blendPixel(pixels, index, palette.deepWater, getFraction(-distance, 0, SHALLOWS_WIDTH));
    cover.forest[index] = 0;
  }
}
