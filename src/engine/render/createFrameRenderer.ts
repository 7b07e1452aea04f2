import { fail, succeed, type Result } from '../../core/basics/Result';
import type { TileId } from '../../core/geo/TileId';
import type { MapFailure } from '../../core/maps/MapProvider';
import type { RenderFailure } from '../../protocol/StoryboardApi';
import { createAvatarLayer } from '../avatar/createAvatarLayer';
import { createCompositor, type Compositor } from '../canvas/createCompositor';
import type { Content } from '../EngineContext';
import { createSceneRenderer } from '../scene/createSceneRenderer';
import type { TileStore } from '../tiles/TileStore';
import { loadFlyover, type Flyover, type View } from './loadFlyover';

/** The one drawing path of the preview, stills and exports. */
export interface FrameRenderer {
  /** Calls must not overlap. Views computed from an earlier flyover are invalid once this succeeds. */
  loadContent(content: Content): Promise<Result<Flyover, MapFailure>>;
  loadImagery(tiles: readonly TileId[], signal?: AbortSignal): Promise<Result<void, MapFailure>>;
  /** Loads the imagery and the photos of `view`. */
  prepareView(view: View, signal?: AbortSignal): Promise<Result<void, MapFailure>>;
  /**
   * Draws the finished frame. Imagery that is not loaded is replaced by a coarser tile. The GPU then works on
   * `nextView`, whose imagery must be loaded, until that is drawn.
   */
  drawView(view: View, nextView?: View): Result<void, RenderFailure>;
  evictImagery(retainedTiles: readonly TileId[], spareBytes: number): void;
  dispose(): void;
}

/** Frames are composited on `canvas`, a 2D canvas: WebKit encodes a WebGL canvas upside down. */
export function createFrameRenderer(tiles: TileStore, canvas: HTMLCanvasElement): FrameRenderer {
  const target = canvas.getContext('2d', { alpha: false });
  if (!target) throw new Error('canvas.getContext("2d") returned null');
  const scene = createSceneRenderer(tiles);
  let compositor: Compositor | null = null;
  let startedView: View | undefined;

  async function loadImagery(imageryTiles: readonly TileId[], signal?: AbortSignal) {
    const results = await Promise.all(imageryTiles.map((tile) => scene.imagery.loadTexture(tile, signal)));
    return results.find((result) => !result.ok) ?? succeed();
  }

  return {
    async loadContent(content) {
      const [flyover, nextCompositor, avatarLayer] = await Promise.all([
        loadFlyover(tiles, content.storyboard),
        createCompositor(content),
        createAvatarLayer(content),
      ]);
      if (!flyover.ok) {
        nextCompositor.dispose();
        avatarLayer.dispose();
        return flyover;
      }
      scene.setStoryboard(content.storyboard, flyover.value, avatarLayer);
      compositor?.dispose();
      compositor = nextCompositor;
      return flyover;
    },
    loadImagery,
    async prepareView(view, signal) {
      const [imagery] = await Promise.all([
        loadImagery(view.imageryTiles, signal),
        compositor?.prepareFrame(view.frame),
      ]);
      return imagery;
    },
    drawView(view, nextView) {
      if (scene.isContextLost()) return fail({ kind: 'contextLost' });
      const { widthPx, heightPx } = view.size;
      if (canvas.width !== widthPx || canvas.height !== heightPx)
        Object.assign(canvas, { width: widthPx, height: heightPx });
      if (startedView !== view) scene.drawScene(view);
      target.drawImage(scene.canvas, 0, 0);
      startedView = nextView;
      if (nextView) scene.drawScene(nextView);
      compositor?.paintFrame(target, view.frame);
      return scene.isContextLost() ? fail({ kind: 'contextLost' }) : succeed();
    },
    evictImagery: (retainedTiles, spareBytes) => scene.imagery.evictTextures(retainedTiles, spareBytes),
    dispose() {
      compositor?.dispose();
      scene.dispose();
    },
  };
}
