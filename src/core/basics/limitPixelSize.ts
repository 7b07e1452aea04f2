import type { PixelSize } from './frameGeometry';

/** Scales a size down, never up, until its longer side is at most `maxSidePx`. */
export function limitPixelSize({ widthPx, heightPx }: PixelSize, maxSidePx: number): PixelSize {
  const scale = Math.min(1, maxSidePx / Math.max(widthPx, heightPx));
  const scaleSide = (sidePx: number) => Math.max(1, Math.round(sidePx * scale));
  return { widthPx: scaleSide(widthPx), heightPx: scaleSide(heightPx) };
}
