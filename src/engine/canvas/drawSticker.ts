import type { Content } from '../EngineContext';

// SKELETON
export function drawSticker(_content: Content): Promise<HTMLCanvasElement> {
  return Promise.resolve(document.createElement('canvas'));
}
