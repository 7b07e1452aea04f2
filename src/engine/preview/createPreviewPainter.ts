import { getPixelSize, type Aspect, type PixelSize } from '../../core/basics/frameGeometry';
import { clamp } from '../../core/basics/interpolation';
import { succeed, type Result } from '../../core/basics/Result';
import type { VideoS } from '../../core/basics/units';
import type { RenderFailure } from '../../protocol/StoryboardApi';
import type { Content } from '../EngineContext';
import { createFrameRenderer } from '../render/createFrameRenderer';
import type { Flyover, View } from '../render/loadFlyover';
import type { TileStore } from '../tiles/TileStore';

type Outcome = Result<void, RenderFailure>;

/** Draws the preview's two kinds of picture in one GL context. */
export interface PreviewPainter {
  /** Draws at once with the imagery at hand, at `scale` of full resolution, and requests what it lacked. */
  drawDraft(content: Content, getVideoS: () => VideoS, scale: number): Promise<Outcome>;
  /** Loads and draws ever finer imagery. It resolves as soon as `signal` aborts. */
  drawSharp(videoS: VideoS, signal: AbortSignal): Promise<Outcome>;
  dispose(): void;
}

const SHORT_SIDE_PX = { min: 96, max: 1080 };
/** A view at this scale needs only a handful of tiles, which cover the frame until finer ones arrive. */
const COARSE_SCALE = 0.15;
const REFINEMENT_SCALES = [COARSE_SCALE, 0.4, 1];
/** A coarse step is drawn only when the picture has waited this long; cached tiles skip straight to sharp. */
const MIN_STEP_INTERVAL_MS = 200;
const LOOK_AHEAD_S = 1;
const SPARE_TEXTURE_BYTES = 48e6;

function getPreviewSize(aspect: Aspect, scale: number): PixelSize {
  const fullSidePx = Math.min(Math.min(innerWidth, innerHeight) * devicePixelRatio, SHORT_SIDE_PX.max);
  return getPixelSize(aspect, Math.max(fullSidePx * scale, SHORT_SIDE_PX.min));
}

export function createPreviewPainter(tiles: TileStore, canvas: HTMLCanvasElement): PreviewPainter {
  const renderer = createFrameRenderer(tiles, canvas);
  let loaded: { content: Content; flyover: Flyover } | null = null;
  let isPrefetching = false;

  function computeView(videoS: VideoS, scale: number): View {
    if (!loaded) throw new Error('computeView was called before any content was loaded');
    const { camera, timeline } = loaded.content.storyboard;
    return loaded.flyover.computeView(
      clamp(videoS, 0, timeline.durationS),
      getPreviewSize(camera.aspect, scale),
    );
  }

  function drawView(view: View): Outcome {
    const outcome = renderer.drawView(view);
    const coarseTiles = computeView(view.frame.videoS, COARSE_SCALE).imageryTiles;
    renderer.evictImagery([...view.imageryTiles, ...coarseTiles], SPARE_TEXTURE_BYTES);
    return outcome;
  }

  async function loadContent(content: Content, getVideoS: () => VideoS): Promise<Outcome> {
    const hasImagery =
      loaded?.content.storyboard.map.imagery.urlTemplate === content.storyboard.map.imagery.urlTemplate;
    const flyover = await renderer.loadContent(content);
    if (!flyover.ok) return flyover;
    loaded = { content, flyover: flyover.value };
    // A failure here is reported by drawSharp, unless the finer tiles are cached.
    if (!hasImagery) await renderer.loadImagery(computeView(getVideoS(), COARSE_SCALE).imageryTiles);
    return succeed();
  }

  /** One batch at a time, so that fast scrubbing cannot queue the tiles of every position that it passes. */
  async function prefetchAround(view: View, scale: number) {
    if (isPrefetching) return;
    isPrefetching = true;
    const { videoS } = view.frame;
    await Promise.allSettled([
      renderer.loadImagery(computeView(videoS, COARSE_SCALE).imageryTiles),
      renderer.prepareView(view),
      renderer.loadImagery(computeView(videoS + LOOK_AHEAD_S, scale).imageryTiles),
    ]);
    isPrefetching = false;
  }

  return {
    async drawDraft(content, getVideoS, scale) {
      if (loaded?.content !== content) {
        const outcome = await loadContent(content, getVideoS);
        if (!outcome.ok) return outcome;
      }
      const view = computeView(getVideoS(), scale);
      void prefetchAround(view, scale);
      return drawView(view);
    },
    async drawSharp(videoS, signal) {
      const aborted = new Promise<null>((resolve) => signal.addEventListener('abort', () => resolve(null)));
      const sharpView = computeView(videoS, 1);
      const steps = REFINEMENT_SCALES.map((scale) =>
        renderer.prepareView(computeView(videoS, scale), signal),
      );
      let lastDrawMs = performance.now();
      for (const step of steps) {
        const prepared = await Promise.race([step, aborted]);
        if (!prepared || signal.aborted) break;
        const isLastStep = step === steps.at(-1);
        if (!isLastStep && performance.now() - lastDrawMs < MIN_STEP_INTERVAL_MS) continue;
        const drawn = drawView(sharpView);
        lastDrawMs = performance.now();
        if (!drawn.ok) return drawn;
        if (isLastStep) return prepared;
      }
      return succeed();
    },
    dispose: () => renderer.dispose(),
  };
}
