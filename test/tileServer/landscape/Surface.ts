import type { LandCover } from './computeLandCover';
import type { Field, Grid } from './Grid';
import type { Color, Palette } from './palettes';

/** A tile that is being painted. */
export interface Surface {
  readonly grid: Grid;
  /** Three values a pixel, 0..255. */
  readonly pixels: Float32Array;
  /** One value a pixel. Painters lower `forest` wherever no tree may stand. */
  readonly cover: LandCover;
  /** Texture around 0 at the scale of a few pixels; all 0 on a drawn map. */
  readonly grain: Field;
  readonly palette: Palette;
}

export function blendPixel(
  pixels: Float32Array,
  index: number,
  color: Color,
  opacity: number,
  brightness = 1,
): void {
  const offset = index * 3;
  const weight = opacity * brightness;
  pixels[offset] = (pixels[offset] ?? 0) * (1 - opacity) + (color >> 16) * weight;
  pixels[offset + 1] = (pixels[offset + 1] ?? 0) * (1 - opacity) + ((color >> 8) & 255) * weight;
  pixels[offset + 2] = (pixels[offset + 2] ?? 0) * (1 - opacity) + (color & 255) * weight;
}

/** The fraction of a pixel that a stripe covers, from the distance between their centres. */
export function getCoverage(distance: number, width: number, pixelSize: number): number {
  const overlap = (width + pixelSize) / 2 - Math.abs(distance);
  return overlap <= 0 ? 0 : Math.min(overlap, width, pixelSize) / pixelSize;
}

export function pickColor(colors: readonly Color[], hash: number): Color {
  return colors[Math.floor(hash * colors.length)] ?? 0;
}
