import { LRUCache } from 'lru-cache';
import type { Box } from '../../core/basics/frameGeometry';
import { createContext, releaseCanvas } from './createContext';
import type { Surface } from './Surface';

/** The resolutions that a blur passes through: halving averages the pixels, doubling smooths the result. */
const BLUR_PYRAMID_PX_PER_U = [3.2, 1.6, 0.8, 0.4, 0.8, 1.6];
const MAX_BUFFERED_PIXEL_COUNT = 4_000_000;

const buffers = new LRUCache<string, CanvasRenderingContext2D>({
  max: 32,
  maxSize: MAX_BUFFERED_PIXEL_COUNT,
  sizeCalculation: ({ canvas }) => canvas.width * canvas.height,
  dispose: ({ canvas }) => releaseCanvas(canvas),
});

function getBuffer(name: string, widthPx: number, heightPx: number): CanvasRenderingContext2D {
  const key = `${name}|${widthPx}|${heightPx}`;
  const buffer = buffers.get(key) ?? createContext(widthPx, heightPx);
  buffers.set(key, buffer);
  buffer.globalCompositeOperation = 'copy';
  return buffer;
}

/** Blurs by resampling, since WebKit's canvas has no `filter`. */
export function drawBlurredBackdrop({ context, pxPerU }: Surface, { xU, yU, widthU, heightU }: Box): void {
  let source = context.canvas;
  let region: [number, number, number, number] = [
    xU * pxPerU,
    yU * pxPerU,
    widthU * pxPerU,
    heightU * pxPerU,
  ];
  BLUR_PYRAMID_PX_PER_U.forEach((levelPxPerU, level) => {
    const widthPx = Math.ceil(widthU * levelPxPerU);
    const heightPx = Math.ceil(heightU * levelPxPerU);
    const buffer = getBuffer(`blur${level}`, widthPx, heightPx);
    buffer.drawImage(source, ...region, 0, 0, widthPx, heightPx);
    source = buffer.canvas;
    region = [0, 0, widthPx, heightPx];
  });
  context.drawImage(source, xU, yU, widthU, heightU);
}

export function captureFrame({ context, pxPerU }: Surface): () => void {
  const { width, height } = context.canvas;
  const buffer = getBuffer('capture', width, height);
  buffer.drawImage(context.canvas, 0, 0);
  return () => context.drawImage(buffer.canvas, 0, 0, width / pxPerU, height / pxPerU);
}
