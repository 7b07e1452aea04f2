import { deriveHash, getHash } from './noise';
import { blendPixel, pickColor, type Surface } from './Surface';

const TREE_SPACING = 8;
const MIN_CROWN_RADIUS = 2.8;
const MAX_CROWN_RADIUS = 5.6;
/** As a fraction of the crown's radius, towards the north-west. */
const SHADOW_OFFSET = 0.65;
const SHADOW_COLOR = 0x121e1c;
/** The mean of crowns, shadows and forest floor. */
const CANOPY_COLOR = 0x30492f;
const CROWN_COLORS = [0x365537, 0x3f603b, 0x304c36, 0x496940, 0x3a5534, 0x547042];

/** How far outside a tile a tree can stand and still show in it. */
export const TREE_REACH = MAX_CROWN_RADIUS * (1 + SHADOW_OFFSET);

/** Positions and the radius are in pixels. `roundness` lights the disc's south-east side. */
function paintDisc(
  { grid, pixels }: Surface,
  x: number,
  y: number,
  radius: number,
  color: number,
  opacity: number,
  roundness: number,
) {
  const lastRow = Math.min(grid.size - 1, y + radius + 0.5);
  const lastColumn = Math.min(grid.size - 1, x + radius + 0.5);
  for (let row = Math.max(0, Math.ceil(y - radius - 0.5)); row <= lastRow; row++) {
    for (let column = Math.max(0, Math.ceil(x - radius - 0.5)); column <= lastColumn; column++) {
      const inside = radius + 0.5 - Math.sqrt((column - x) * (column - x) + (row - y) * (row - y));
      if (inside <= 0) continue;
      const foliage = getHash(column, row, 42);
      const coverage = Math.min(1, inside - 0.22 * radius * foliage);
      const brightness = 1 + roundness * ((column - x + row - y) / radius + 0.5 - foliage);
      if (coverage > 0) blendPixel(pixels, row * grid.size + column, color, opacity * coverage, brightness);
    }
  }
}

/** For tiles whose pixels are larger than a tree. */
function paintCanopy({ grid, pixels, cover }: Surface): void {
  const contrast = Math.sqrt(TREE_SPACING / grid.step);
  for (let index = 0; index < grid.size * grid.size; index++) {
    const forest = cover.forest[index] ?? 0;
    if (forest === 0) continue;
    const hash = getHash(index, 0, 43);
    const opacity = forest + contrast * (Number(hash < forest) - forest);
    blendPixel(pixels, index, CANOPY_COLOR, opacity, 1 + 0.7 * contrast * (deriveHash(hash) - 0.5));
  }
}

export function paintTrees(surface: Surface): void {
  const { left, top, step, size } = surface.grid;
  if (step >= TREE_SPACING) return paintCanopy(surface);

  for (let cellY = Math.floor(top / TREE_SPACING); cellY * TREE_SPACING < top + size * step; cellY++) {
    for (let cellX = Math.floor(left / TREE_SPACING); cellX * TREE_SPACING < left + size * step; cellX++) {
      const positionHash = getHash(cellX, cellY, 40);
      const x = ((cellX + positionHash) * TREE_SPACING - left) / step;
      const y = ((cellY + deriveHash(positionHash)) * TREE_SPACING - top) / step;
      if (x < 0 || y < 0 || x >= size || y >= size) continue;
      const index = Math.floor(y) * size + Math.floor(x);
      const hash = getHash(cellX, cellY, 41);
      if (hash >= (surface.cover.forest[index] ?? 0)) continue;

      const sizeHash = deriveHash(hash);
      const radius = (MIN_CROWN_RADIUS + (MAX_CROWN_RADIUS - MIN_CROWN_RADIUS) * sizeHash) / step;
      paintDisc(
        surface,
        x - SHADOW_OFFSET * radius,
        y - SHADOW_OFFSET * radius,
        radius,
        SHADOW_COLOR,
        0.62,
        0,
      );
      paintDisc(surface, x, y, radius, pickColor(CROWN_COLORS, deriveHash(sizeHash)), 1, 0.3);
    }
  }
}
