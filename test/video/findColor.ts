import type { Picture } from './pictures';

const MARGIN = 70;

const MATCHERS = {
  magenta: (red, green, blue) => Math.min(red, blue) - green > MARGIN,
  yellow: (red, green, blue) =>
    Math.min(red, green) - blue > 2 * MARGIN && Math.abs(red - green) < MARGIN / 2,
};

/** The share of `picture` that has a colour, however it is shaded, and the height of the rows that have it. */
export function findColor({ widthPx, heightPx, rgba }: Picture, color: keyof typeof MATCHERS) {
  const rows = [];
  for (let offset = 0; offset < rgba.length; offset += 4) {
    if (MATCHERS[color](rgba[offset], rgba[offset + 1], rgba[offset + 2]))
      rows.push(Math.floor(offset / 4 / widthPx));
  }
  return { pixelCount: rows.length, share: rows.length / (widthPx * heightPx), heightPx: new Set(rows).size };
}
