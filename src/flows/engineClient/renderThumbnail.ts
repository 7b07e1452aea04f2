import type { VideoS } from '../../core/basics/units';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { CallResult, EngineClient } from './EngineClient';

export const THUMBNAIL_FORMATS = {
  /** A picture 80 pt wide on a 3x screen. */
  frame: { shortSidePx: 240, mimeType: 'image/jpeg' },
  marker: { shortSidePx: 720, markerCropU: 23, mimeType: 'image/png' },
} as const;

export type ThumbnailCrop = keyof typeof THUMBNAIL_FORMATS;

/** A small picture as base64. */
export async function renderThumbnail(
  client: EngineClient,
  storyboard: Storyboard,
  videoS: VideoS,
  crop: ThumbnailCrop,
): Promise<CallResult<'renderStill'>> {
  const upload = await client.uploadStoryboard({ ...storyboard, soundtrack: null });
  if (!upload.ok) return upload;
  return client.call('renderStill', { ...THUMBNAIL_FORMATS[crop], storyboard: upload.value, videoS });
}
