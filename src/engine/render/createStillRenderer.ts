import pLimit from 'p-limit';
import { getPixelSize } from '../../core/basics/frameGeometry';
import { succeed, type Result } from '../../core/basics/Result';
import type { RenderFailure, StillRequest } from '../../protocol/StoryboardApi';
import { cropToMarker } from '../avatar/cropToMarker';
import { encodeCanvas } from '../canvas/encodeCanvas';
import type { Content } from '../EngineContext';
import type { TileStore } from '../tiles/TileStore';
import { createFrameRenderer, type FrameRenderer } from './createFrameRenderer';

type StillOptions = Omit<StillRequest, 'storyboard'>;

/** Enough for a row of thumbnails to share their textures. */
const SPARE_TEXTURE_BYTES = 24e6;

/** Returns a function that draws stills one at a time, in one GL context that is created on first use. */
export function createStillRenderer(tiles: TileStore) {
  const canvas = document.createElement('canvas');
  const runExclusively = pLimit(1);
  let renderer: FrameRenderer | null = null;

  async function drawStill(content: Content, options: StillOptions): Promise<Result<string, RenderFailure>> {
    renderer ??= createFrameRenderer(tiles, canvas);
    const flyover = await renderer.loadContent(content);
    if (!flyover.ok) return flyover;
    const view = flyover.value.computeView(
      options.videoS,
      getPixelSize(content.storyboard.camera.aspect, options.shortSidePx),
    );
    const prepared = await renderer.prepareView(view);
    const drawn = prepared.ok ? renderer.drawView(view) : prepared;
    renderer.evictImagery([], SPARE_TEXTURE_BYTES);
    const picture = options.markerCropU ? cropToMarker(canvas, view.frame, options.markerCropU) : canvas;
    return drawn.ok ? succeed(encodeCanvas(picture, options.mimeType)) : drawn;
  }

  return (content: Content, options: StillOptions) =>
    runExclusively(async () => {
      const still = await drawStill(content, options);
      if (still.ok || still.failure.kind !== 'contextLost') return still;
      renderer?.dispose();
      renderer = null;
      return drawStill(content, options);
    });
}
