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
  /** Starts the 3D picture of `view`, so that the GPU works on it until `drawView(view)` is called. */
  startView(view: View): void;
  /** Draws the finished frame. Imagery that is not loaded is replaced by a coarser tile. */
  drawView(view: View): Result<void, RenderFailure>;
  evictImagery(retainedTiles: readonly TileId[], spareBytes: number): void;
  dispose(): void;
}

/** Frames are composited on `canvas`, a 2D canvas: WebKit encodes a WebGL canvas upside down. */
export function createFrameRenderer(tiles: TileStore, canvas: HTMLCanvasElement): FrameRenderer {
  const target = canvas.getContext('2d', { alpha: false });
  if (!target) throw new Error('canvas.getContext("2d") returned null');
  const scene = createSceneRenderer(tiles);
  let compositor: Compositor | null = null;
  let startedView: View | null = null;

  function startView(view: View) {
    if (!scene.isContextLost()) scene.drawScene(view);
    startedView = view;
  }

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
    startView,
    drawView(view) {
      const { widthPx, heightPx } = view.size;
      if (canvas.width !== widthPx || canvas.height !== heightPx)
        Object.assign(canvas, { width: widthPx, height: heightPx });
      if (startedView !== view) startView(view);
      startedView = null;
      if (!scene.isContextLost()) compositor?.paintFrame(target, scene.canvas, view.frame);
      return scene.isContextLost() ? fail({ kind: 'contextLost' }) : succeed();
    },
    evictImagery: (retainedTiles, spareBytes) => scene.imagery.evictTextures(retainedTiles, spareBytes),
    dispose() {
      compositor?.dispose();
      scene.dispose();
    },
  };
}
