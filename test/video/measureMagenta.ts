import type { Picture } from './pictures';

const MIN_CHANNEL_DIFFERENCE = 70;

/** How much of `picture` is magenta, however it is shaded. `heightPx` counts the rows that have any. */
export function measureMagenta({ widthPx, heightPx, rgba }: Picture) {
  const rows = [];
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const isMagenta = Math.min(rgba[offset], rgba[offset + 2]) - rgba[offset + 1] > MIN_CHANNEL_DIFFERENCE;
    if (isMagenta) rows.push(Math.floor(offset / 4 / widthPx));
  }
  return { pixelCount: rows.length, share: rows.length / (widthPx * heightPx), heightPx: new Set(rows).size };
}
