import { getFraction } from '../../../src/core/basics/interpolation';
import { deriveHash, getHash } from './noise';
import { blendPixel, getCoverage, pickColor, type Surface } from './Surface';

/** Roads divide the land into square districts, each with its own pattern of fields and streets. */
const DISTRICT_SIZE = 1024;
const SKEW = 0.31;
const BLOCK_LENGTH = DISTRICT_SIZE / 6;
const BLOCK_DEPTH = DISTRICT_SIZE / 13;
const LOTS_PER_BLOCK = 7;
const CENTER_LOTS_PER_BLOCK = 4;
const PARK_FRACTION = 0.07;
const STREET_WIDTH = 8;
const HEDGE_WIDTH = 9;
const SHADOW_LENGTH = 3;
/** Above this pixel size, patterns are sampled at a random point of each pixel, which avoids moiré. */
const MAX_FILTER_SIZE = 8;
/** From the greenest to the driest. */
const CROP_COLORS = [
  0x4a6c3a, 0x648745, 0x557a3e, 0x74904e, 0x5c8044, 0x8d9560, 0xa39f6c, 0x8a7a5c, 0xb3a77c, 0xa8956c,
];

/** `u` and `v` are map units from the corner of a district. */
function paintField(
  { grid, pixels, cover }: Surface,
  index: number,
  u: number,
  v: number,
  district: number,
  pixelSize: number,
) {
  const stripWidth = DISTRICT_SIZE / (3 + (district & 1));
  const strip = Math.floor(u / stripWidth);
  const stripHash = getHash(district, strip, 31);
  const parcelWidth = 70 + 90 * stripHash;
  const slot = Math.floor(v / parcelWidth);
  const isMerged = getHash(district + strip, slot >> 1, 32) < 0.45;
  const parcel = isMerged ? slot & ~1 : slot;
  const hash = getHash(district + strip, parcel, 33);
  const lowland = cover.lowland[index] ?? 0;
  const opacity = getFraction((cover.farmland[index] ?? 0) - 0.5 * deriveHash(hash), 0, 0.3);

  const contrast = grid.step > parcelWidth ? 0.6 : 1;
  const furrows = pixelSize < 4 ? Math.abs(v / 9 - Math.round(v / 9)) : 0.25;
  const edgeDistance = Math.min(v - parcel * parcelWidth, u - strip * stripWidth);
  const brightness =
    0.96 + 0.16 * furrows * deriveHash(hash) - 0.18 * getCoverage(edgeDistance - pixelSize, 2, pixelSize);
  blendPixel(
    pixels,
    index,
    pickColor(CROP_COLORS, 0.65 * hash + 0.34 * (cover.dryness[index] ?? 0)),
    opacity * (0.5 + 0.3 * lowland) * contrast,
    brightness,
  );
  const hasHedge = deriveHash(deriveHash(hash)) < 0.3;
  const forest = cover.forest[index] ?? 0;
  if (forest < 0.3)
    cover.forest[index] =
      hasHedge && edgeDistance < HEDGE_WIDTH ? 0.55 * opacity : forest * (1 - 0.9 * opacity);
}

function paintBuilding(
  { pixels, cover, palette }: Surface,
  index: number,
  u: number,
  v: number,
  block: number,
  pixelSize: number,
) {
  const town = cover.town[index] ?? 0;
  const isCenter = town > 1.2 + 0.7 * getHash(block, 0, 35);
  const lotWidth = (BLOCK_LENGTH - STREET_WIDTH) / (isCenter ? CENTER_LOTS_PER_BLOCK : LOTS_PER_BLOCK);
  const lotDepth = (BLOCK_DEPTH - STREET_WIDTH) / 2;
  const column = Math.floor(u / lotWidth);
  const row = Math.floor(v / lotDepth);
  const hash = getHash(block + row, column, 36);
  if (hash > Math.min(0.93, town)) return;

  const widthHash = deriveHash(hash);
  const depthHash = deriveHash(widthHash);
  const width = lotWidth * (isCenter ? 0.68 + 0.2 * widthHash : 0.48 + 0.28 * widthHash);
  const depth = lotDepth * (isCenter ? 0.55 + 0.3 * depthHash : 0.3 + 0.2 * depthHash);
  const offsetU = u - (column + 0.5) * lotWidth;
  const offsetV = v - (row + 0.5) * lotDepth - (isCenter ? 0 : (row - 0.5) * 10 * widthHash);
  const roof = getCoverage(offsetU, width, pixelSize) * getCoverage(offsetV, depth, pixelSize);
  const shadow =
    getCoverage(offsetU + SHADOW_LENGTH / 2, width + SHADOW_LENGTH, pixelSize) *
    getCoverage(offsetV + SHADOW_LENGTH / 2, depth + SHADOW_LENGTH, pixelSize);
  if (shadow === 0) return;

  const isOnHip = width / 2 - Math.abs(offsetU) < depth / 2 - Math.abs(offsetV) && depthHash < 0.5;
  const slopeLight = isOnHip ? 0.08 * Math.sign(offsetU) : 0.16 * Math.sign(offsetV);
  const color = pickColor(isCenter ? palette.flatRoofs : palette.roofs, deriveHash(depthHash));
  if (palette.isPhoto) blendPixel(pixels, index, palette.forest, 0.7 * shadow);
  blendPixel(pixels, index, color, roof, palette.isPhoto ? 1 + slopeLight * (isCenter ? 0.35 : 1) : 1);
  cover.forest[index] = 0;
}

function paintBlock(
  surface: Surface,
  index: number,
  u: number,
  v: number,
  district: number,
  pixelSize: number,
) {
  const { pixels, cover, palette } = surface;
  const column = Math.floor(u / BLOCK_LENGTH);
  const row = Math.floor(v / BLOCK_DEPTH);
  const hash = getHash(district + row, column, 34);
  const town = cover.town[index] ?? 0;
  const urbanity = getFraction(town - 0.4 * deriveHash(hash), 0.15, 0.25);
  const isPark = hash < PARK_FRACTION;
  const blockU = u - column * BLOCK_LENGTH;
  const blockV = v - row * BLOCK_DEPTH;
  const streetDistance = Math.min(blockU, BLOCK_LENGTH - blockU, blockV, BLOCK_DEPTH - blockV);

  if (urbanity > 0) {
    const paving = palette.isPhoto ? getFraction(town + 0.7 * (cover.mottle[index] ?? 0), 0.3, 2) : 1;
    blendPixel(pixels, index, palette.meadow, urbanity);
    if (!isPark) blendPixel(pixels, index, palette.town, urbanity * paving);
    cover.forest[index] = streetDistance < STREET_WIDTH ? 0 : 0.3 * urbanity;
  }
  if (!palette.isPhoto && surface.grid.step > MAX_FILTER_SIZE) return;
  if (urbanity > 0)
    blendPixel(
      pixels,
      index,
      palette.street,
      urbanity * getCoverage(streetDistance, STREET_WIDTH, pixelSize),
    );
  if (!isPark && streetDistance > STREET_WIDTH / 2) {
    paintBuilding(
      surface,
      index,
      blockU - STREET_WIDTH / 2,
      blockV - STREET_WIDTH / 2,
      (hash * 0xffffff) | 0,
      pixelSize,
    );
  }
}

/** Fields, streets and buildings. Returns each pixel's distance to the nearest road between districts. */
export function paintSettlements(surface: Surface): Float32Array {
  const { grid, cover, palette } = surface;
  const pixelSize = Math.min(grid.step, MAX_FILTER_SIZE);
  const roadDistances = new Float32Array(grid.size ** 2).fill(Infinity);
  for (let row = 0, index = 0; row < grid.size; row++) {
    for (let column = 0; column < grid.size; column++, index++) {
      if (cover.farmland[index] === 0) continue;
      const jitter = palette.isPhoto && grid.step > pixelSize ? getHash(column, row, 37) : 0;
      const x = grid.left + (column + jitter) * grid.step;
      const y = grid.top + (row + deriveHash(jitter)) * grid.step;
      const gridX = (x + SKEW * y + (cover.warpX[index] ?? 0)) / DISTRICT_SIZE;
      const gridY =
        (y - SKEW * x + (cover.warpY[index] ?? 0)) / DISTRICT_SIZE + getHash(Math.floor(gridX), 0, 38);
      const district = (getHash(Math.floor(gridX), Math.floor(gridY), 30) * 0xffffff) | 0;
      const east = (gridX - Math.floor(gridX)) * DISTRICT_SIZE;
      const south = (gridY - Math.floor(gridY)) * DISTRICT_SIZE;
      const u = district & 2 ? east : south;
      const v = district & 2 ? south : east;

      if (palette.isPhoto) paintField(surface, index, u, v, district, pixelSize);
      if ((cover.town[index] ?? 0) > 0) paintBlock(surface, index, u, v, district, pixelSize);
      roadDistances[index] = Math.min(east, DISTRICT_SIZE - east, south, DISTRICT_SIZE - south);
    }
  }
  return roadDistances;
}
