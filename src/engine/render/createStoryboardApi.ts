import { getPixelSize } from '../../core/basics/frameGeometry';
import { succeed } from '../../core/basics/Result';
import type { StoryboardApi } from '../../protocol/StoryboardApi';
import { getFrameCount } from '../../protocol/videoFormat';
import { drawSticker } from '../canvas/drawSticker';
import { encodeCanvas } from '../canvas/encodeCanvas';
import type { EngineContext } from '../EngineContext';
import { createStillRenderer } from './createStillRenderer';
import { loadFlyover } from './loadFlyover';
import { measureDownload } from './measureDownload';

export function createStoryboardApi(context: EngineContext): StoryboardApi {
  const renderStill = createStillRenderer(context.tiles);

  return {
    renderStill: (request) => renderStill(context.resolveContent(request.storyboard), request),
    renderSticker: async (storyboard) =>
      encodeCanvas(await drawSticker(context.resolveContent(storyboard)), 'image/png'),
    measureDownload(request) {
      const { storyboard } = context.resolveContent(request.storyboard);
      return measureDownload(
        context.tiles,
        storyboard,
        getPixelSize(storyboard.camera.aspect, request.shortSidePx),
        request.fps,
      );
    },
    async listPoses(request) {
      const { storyboard } = context.resolveContent(request.storyboard);
      const flyover = await loadFlyover(context.tiles, storyboard);
      if (!flyover.ok) return flyover;
      const frameCount = getFrameCount(storyboard.timeline.durationS, request.fps);
      return succeed(
        Array.from({ length: frameCount }, (_, index) => flyover.value.flight.getPose(index / request.fps)),
      );
    },
  };
}
