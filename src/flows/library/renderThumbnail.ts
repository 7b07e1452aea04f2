import type { VideoS } from '../../core/basics/units';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { FlowContext } from '../FlowContext';

/** A picture 80 pt wide on a 3x screen. */
const SHORT_SIDE_PX = 240;

/** A small JPEG as base64, or null when it cannot be drawn now. Callers show a placeholder instead. */
export async function renderThumbnail(
  { engines, ports }: Pick<FlowContext, 'engines' | 'ports'>,
  storyboard: Storyboard,
  videoS: VideoS,
): Promise<string | null> {
  try {
    const upload = await engines.background.uploadStoryboard({ ...storyboard, soundtrack: null });
    if (!upload.ok) return null;
    const still = await engines.background.call('renderStill', {
      storyboard: upload.value,
      videoS,
      shortSidePx: SHORT_SIDE_PX,
      mimeType: 'image/jpeg',
    });
    return still.ok ? still.value : null;
  } catch (error) {
    ports.monitor.reportError('engine', error);
    return null;
  }
}
