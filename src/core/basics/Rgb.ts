import { lerp } from './interpolation';
import type { HexColor } from './units';

/** sRGB components from 0 to 1. */
export type Rgb = readonly [red: number, green: number, blue: number];

export function parseHexColor(color: HexColor): Rgb {
  const value = Number.parseInt(color.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 0xff) / 255, (value & 0xff) / 255];
}

export function mixRgb(from: Rgb, to: Rgb, fraction: number): Rgb {
  return [lerp(from[0], to[0], fraction), lerp(from[1], to[1], fraction), lerp(from[2], to[2], fraction)];
}
