import { getAt } from '../../core/basics/interpolation';
import { succeed, type Result } from '../../core/basics/Result';
import { getTileKey, type TileId } from '../../core/geo/TileId';
import type { RenderFailure } from '../../protocol/StoryboardApi';
import { getFrameCount } from '../../protocol/videoFormat';
import type { Content } from '../EngineContext';
import type { TileStore } from '../tiles/TileStore';
import { createFrameRenderer } from './createFrameRenderer';
import type { FrameSequence, SequenceOptions } from './FrameSequence';
import type { View } from './loadFlyover';

interface PlannedFrame {
  readonly view: View;
  /** The imagery that the previous frame does not use. */
  readonly addedTiles: readonly TileId[];
}

/** Tiles are downloaded into the persistent cache this far ahead, which hides the network's latency. */
const FETCH_AHEAD_FRAMES = 90;
/** Textures are decoded this far ahead; each further frame costs texture memory. */
const DECODE_AHEAD_FRAMES = 6;
/** Keeps a tile that leaves the frame briefly from being decoded again. */
const SPARE_TEXTURE_BYTES = 6e6;

export async function openFrameSequence(
  tiles: TileStore,
  content: Content,
  { size, fps, firstFrameIndex }: SequenceOptions,
): Promise<Result<FrameSequence, RenderFailure>> {
  const canvas = document.createElement('canvas');
  const renderer = createFrameRenderer(tiles, canvas);
  const loaded = await renderer.loadContent(content).catch((error: unknown) => {
    renderer.dispose();
    throw error;
  });
  if (!loaded.ok) {
    renderer.dispose();
    return loaded;
  }

  const flyover = loaded.value;
  const { timeline, map } = content.storyboard;
  const lastFrameIndex = getFrameCount(timeline.durationS, fps) - 1;
  const abortController = new AbortController();
  const { signal } = abortController;
  /** The frames from `windowStartIndex` on. */
  let plannedFrames: PlannedFrame[] = [];
  let windowStartIndex = firstFrameIndex;
  let previousTileKeys = new Set<number>();

  function planNextFrame() {
    const view = flyover.computeView((windowStartIndex + plannedFrames.length) / fps, size);
    const addedTiles = view.imageryTiles.filter((tile) => !previousTileKeys.has(getTileKey(tile)));
    previousTileKeys = new Set(view.imageryTiles.map(getTileKey));
    plannedFrames.push({ view, addedTiles });
    // A failure is reported when the frame that needs the tile requests it again.
    for (const tile of addedTiles) tiles.prefetchTile(map.imagery, tile, signal);
  }

  function moveWindow(frameIndex: number) {
    plannedFrames = frameIndex < windowStartIndex ? [] : plannedFrames.slice(frameIndex - windowStartIndex);
    windowStartIndex = frameIndex;
    const frameCount = Math.max(1, Math.min(FETCH_AHEAD_FRAMES, lastFrameIndex - frameIndex + 1));
    while (plannedFrames.length < frameCount) planNextFrame();
  }

  /** Keeps the image decoder busy while the GPU draws the next frame and the caller encodes this one. */
  function decodeAhead() {
    const [nextFrame, ...laterFrames] = plannedFrames.slice(1, DECODE_AHEAD_FRAMES + 1);
    if (!nextFrame) return;
    const upcomingTiles = laterFrames.flatMap((frame) => frame.addedTiles);
    renderer.evictImagery([...nextFrame.view.imageryTiles, ...upcomingTiles], SPARE_TEXTURE_BYTES);
    void renderer.loadImagery(laterFrames.at(-1)?.addedTiles ?? [], signal);
  }

  moveWindow(firstFrameIndex);
  return succeed({
    async renderFrame(frameIndex) {
      moveWindow(frameIndex);
      const { view } = getAt(plannedFrames, 0);
      const nextView = plannedFrames[1]?.view;
      const [prepared, nextImagery] = await Promise.all([
        renderer.prepareView(view, signal),
        renderer.loadImagery(nextView?.imageryTiles ?? [], signal),
      ]);
      if (!prepared.ok) return prepared;

      const drawn = renderer.drawView(view, nextImagery.ok ? nextView : undefined);
      if (!drawn.ok) return drawn;
      decodeAhead();
      return succeed(canvas);
    },
    dispose() {
      abortController.abort();
      renderer.dispose();
    },
  });
}
