import { LRUCache } from 'lru-cache';
import type { PixelSize } from '../../core/basics/frameGeometry';
import { smoothstep } from '../../core/basics/interpolation';
import type { Scrim } from '../../core/overlay/Pen';
import { createContext, releaseCanvas } from './createContext';

const MAX_CACHE_BYTES = 24 * 1024 * 1024;
const BYTES_PER_PIXEL = 4;
const SCRIM_STOP_COUNT = 12;

/** Blurs and gradients cost many times more to rasterize than to copy. A sprite depends only on its key. */
const sprites = new LRUCache<string, HTMLCanvasElement>({
  max: 600,
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: (canvas) => canvas.width * canvas.height * BYTES_PER_PIXEL,
  dispose: releaseCanvas,
});

function getSprite(key: string, size: PixelSize, paint: (context: CanvasRenderingContext2D) => void) {
  let sprite = sprites.get(key);
  if (!sprite) {
    const context = createContext(size.widthPx, size.heightPx);
    paint(context);
    sprite = context.canvas;
    sprites.set(key, sprite);
  }
  return sprite;
}

interface ShadowCaster extends PixelSize {
  /** Identifies the shape and its size. */
  readonly key: string;
  /** Fills the shape, with the top left corner of its bounds at the origin. */
  fillShape(context: CanvasRenderingContext2D): void;
}

/** The shadow alone. It extends `marginPx` past each side of the caster. */
export function getShadowSprite(caster: ShadowCaster, color: string, blurPx: number) {
  const marginPx = Math.ceil(1.3 * blurPx);
  const size = { widthPx: caster.widthPx + 2 * marginPx, heightPx: caster.heightPx + 2 * marginPx };
  const canvas = getSprite(`${color}|${blurPx}|${caster.key}`, size, (context) => {
    // The shape is filled above the canvas, and only its shadow is offset back into view.
    const offsetPx = 2 * context.canvas.height;
    context.shadowColor = color;
    context.shadowBlur = blurPx;
    context.shadowOffsetY = offsetPx;
    context.translate(marginPx, marginPx - offsetPx);
    caster.fillShape(context);
  });
  return { canvas, marginPx };
}

/** The part of the scrim inside the frame, which starts `offsetPx` along the scrim's axis. */
export function getScrimSprite({ axis, fromU, toU, fadeU, color }: Scrim, frame: PixelSize, pxPerU: number) {
  const startPx = Math.floor((fromU - fadeU) * pxPerU);
  const endPx = Math.ceil((toU + fadeU) * pxPerU);
  const offsetPx = Math.max(0, startPx);
  const lengthPx = Math.min(endPx, axis === 'x' ? frame.widthPx : frame.heightPx) - offsetPx;
  const size = axis === 'x' ? { ...frame, widthPx: lengthPx } : { ...frame, heightPx: lengthPx };
  const key = `scrim|${axis}|${color}|${startPx}|${endPx}|${fadeU}|${size.widthPx}|${size.heightPx}`;

  const canvas = getSprite(key, size, (context) => {
    const gradient =
      axis === 'x'
        ? context.createLinearGradient(startPx - offsetPx, 0, endPx - offsetPx, 0)
        : context.createLinearGradient(0, startPx - offsetPx, 0, endPx - offsetPx);
    const fadeFraction = (fadeU * pxPerU) / (endPx - startPx);
    for (let index = 0; index <= SCRIM_STOP_COUNT; index++) {
      const fraction = index / SCRIM_STOP_COUNT;
      const mask = `rgba(0, 0, 0, ${smoothstep(0, 1, fraction)})`;
      gradient.addColorStop(fraction * fadeFraction, mask);
      gradient.addColorStop(1 - fraction * fadeFraction, mask);
    }
    context.fillStyle = gradient;
    context.fillRect(0, 0, size.widthPx, size.heightPx);
    context.globalCompositeOperation = 'source-in';
    context.fillStyle = color;
    context.fillRect(0, 0, size.widthPx, size.heightPx);
  });
  return { canvas, offsetPx };
}
