import { clamp } from '../../../src/core/basics/interpolation';
import { TILE_SIZE_PX } from '../World';
import type { Field } from './Grid';
import { createNoise } from './noise';
import { blendPixel, type Surface } from './Surface';

/** It repeats with the tile, so it has no seams. */
const GRAIN_NOISE = { seed: 21, maxWavelength: 8, minWavelength: 1, persistence: 1.3, period: TILE_SIZE_PX };

/** `sizePx` is the size of a tile with its margins. */
export function createGrain(sizePx: number): Field {
  const startPx = (TILE_SIZE_PX - sizePx) / 2;
  return createNoise({ left: startPx, top: startPx, step: 1, size: sizePx }, GRAIN_NOISE);
}

/** Grass, rock and snow. */
export function paintGround({ pixels, cover, grain, palette }: Surface): void {
  const { dryness, rock, snow, mottle } = cover;
  const mottleContrast = palette.isPhoto ? 0.1 : 0;
  for (let index = 0; index < grain.length; index++) {
    blendPixel(pixels, index, palette.meadow, 1);
    blendPixel(pixels, index, palette.dryGrass, dryness[index] ?? 0);
    const roughness = grain[index] ?? 0;
    const rockOpacity = 0.5 + 6 * ((rock[index] ?? 0) + 0.09 * roughness);
    const snowOpacity = 0.5 + 25 * ((snow[index] ?? 0) - 0.03 * roughness);
    if (rockOpacity > 0) {
      blendPixel(
        pixels,
        index,
        palette.rock,
        Math.min(1, rockOpacity),
        1 + mottleContrast * (mottle[index] ?? 0) + 0.075 * roughness,
      );
    }
    if (snowOpacity > 0) blendPixel(pixels, index, palette.snow, Math.min(1, snowOpacity));
  }
}

export function paintForestFloor({ pixels, cover: { forest }, palette }: Surface): void {
  const edgeSharpness = palette.isPhoto ? 1.5 : 10;
  for (let index = 0; index < forest.length; index++) {
    const opacity = clamp(((forest[index] ?? 0) - 0.4) * edgeSharpness, 0, 1);
    if (opacity > 0) blendPixel(pixels, index, palette.forest, opacity);
  }
}

/** Hill shading and, on a photo, texture. */
export function applyLight({ pixels, cover: { light, mottle }, grain, palette }: Surface): void {
  const mottleContrast = palette.isPhoto ? 0.07 : 0;
  for (let index = 0; index < light.length; index++) {
    const brightness = 1 + mottleContrast * (mottle[index] ?? 0) + 0.035 * (grain[index] ?? 0);
    const shade = palette.shading * ((light[index] ?? 0) - 1);
    const offset = index * 3;
    // Skylight makes shadows blue.
    pixels[offset] = (pixels[offset] ?? 0) * (brightness + shade);
    pixels[offset + 1] = (pixels[offset + 1] ?? 0) * (brightness + 0.9 * shade);
    pixels[offset + 2] = (pixels[offset + 2] ?? 0) * (brightness + 0.8 * shade);
  }
}
