import type { Frame } from '../../core/storyboard/Frame';
import type { Content } from '../EngineContext';

/** Combines the 3D picture, the 2D markers and the overlay into the finished frame. */
export interface Compositor {
  /** Decodes the images that `frame` shows. */
  prepareFrame(frame: Frame): Promise<void>;
  /** Covers the whole of `target`'s canvas, scaling `scene` to fit. An image that is not prepared is left out. */
  paintFrame(target: CanvasRenderingContext2D, scene: CanvasImageSource, frame: Frame): void;
  dispose(): void;
}

// SKELETON
/** Resolves once the fonts are loaded. It is called after every edit, so it must be cheap. */
export function createCompositor(_content: Content): Promise<Compositor> {
  return Promise.resolve({
    prepareFrame: () => Promise.resolve(),
    paintFrame: (target, scene) => target.drawImage(scene, 0, 0, target.canvas.width, target.canvas.height),
    dispose() {},
  });
}
