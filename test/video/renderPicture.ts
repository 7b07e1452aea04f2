import sharp from 'sharp';
import type { Storyboard } from '../../src/core/storyboard/Storyboard';
import type { EngineClient } from '../../src/flows/engineClient/EngineClient';
import type { Picture } from './pictures';

export async function decodePicture(imageBytes: Uint8Array): Promise<Picture> {
  const { data, info } = await sharp(imageBytes).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { widthPx: info.width, heightPx: info.height, rgba: data };
}

/** One frame as the engine draws it, before any video compression. */
export async function renderPicture(
  engine: EngineClient,
  storyboard: Storyboard,
  options: { videoS: number; shortSidePx: number },
): Promise<Picture> {
  const upload = await engine.uploadStoryboard({ ...storyboard, soundtrack: null });
  const still = await engine.call('renderStill', {
    ...options,
    storyboard: upload.value,
    mimeType: 'image/png',
  });
  if (!still.ok) throw new Error(`renderStill failed with "${still.failure.kind}"`);
  return decodePicture(Buffer.from(still.value, 'base64'));
}
