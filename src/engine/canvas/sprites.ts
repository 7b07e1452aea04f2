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

export interface ShadowCaster extends PixelSize {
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

export function getScrimSprite(scrim: Scrim, frame: PixelSize, pxPerU: number): HTMLCanvasElement {
  const { edge, color } = scrim;
  const solidPx = scrim.solidU * pxPerU;
  const depthPx = Math.ceil(solidPx + scrim.fadeU * pxPerU);
  const size = edge === 'left' ? { ...frame, widthPx: depthPx } : { ...frame, heightPx: depthPx };
  return getSprite(`scrim|${edge}|${color}|${solidPx}|${size.widthPx}|${size.heightPx}`, size, (context) => {
    const gradient = {
      top: () => context.createLinearGradient(0, solidPx, 0, depthPx),
      bottom: () => context.createLinearGradient(0, depthPx - solidPx, 0, 0),
      left: () => context.createLinearGradient(solidPx, 0, depthPx, 0),
    }[edge]();
    for (let index = 0; index <= SCRIM_STOP_COUNT; index++) {
      const fraction = index / SCRIM_STOP_COUNT;
      gradient.addColorStop(fraction, `rgba(0, 0, 0, ${1 - smoothstep(0, 1, fraction)})`);
    }
    context.fillStyle = gradient;
    context.fillRect(0, 0, size.widthPx, size.heightPx);
    context.globalCompositeOperation = 'source-in';
    context.fillStyle = color;
    context.fillRect(0, 0, size.widthPx, size.heightPx);
  });
}
