import type { AvatarPortrait } from '../../core/athlete/AvatarPortrait';
import { createPictureCache, type PictureSource } from '../createPictureCache';
import type { FlowContext } from '../FlowContext';
import { uploadBadge } from './uploadBadge';

/** A picture 76 pt wide on a 3x screen. */
const PORTRAIT_SIZE_PX = 228;

/** Returns the function that gives a portrait's picture. It loads only while the builder hosts the avatar engine. */
export function createPortraitPictures({ ports, engines }: Pick<FlowContext, 'ports' | 'engines'>) {
  const createSource = createPictureCache(ports.monitor);
  return (portrait: AvatarPortrait): PictureSource =>
    createSource(JSON.stringify(portrait), 'image/png', async () => {
      const upload = await uploadBadge(engines.avatar, portrait);
      return upload.ok
        ? engines.avatar.call('renderAvatarPicture', { portrait, sizePx: PORTRAIT_SIZE_PX })
        : upload;
    });
}
