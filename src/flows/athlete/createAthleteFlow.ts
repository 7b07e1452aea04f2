import { getCropRectangle, type BadgeCrop } from '../../core/athlete/BadgeCrop';
import { setBadge, type BadgePurpose } from '../../core/project/athleteEdits';
import type { PickedPhoto } from '../../ports/Photos';
import { STORAGE_FULL_NOTICE, type Notice } from '../createNotices';
import type { FlowContext } from '../FlowContext';
import { createAvatarStage } from './createAvatarStage';
import { createPortraitPictures } from './createPortraitPictures';

/** A picked photo on its way through the crop editor. */
export interface BadgeDraft {
  readonly photo: PickedPhoto;
  readonly purpose: BadgePurpose;
}

const BADGE_SIDE_PX = 512;
const UNREADABLE_NOTICE: Notice = {
  tone: 'error',
  messageKey: 'athlete.photo.unreadable',
  hintKey: 'athlete.photo.unreadable.hint',
};

export function createAthleteFlow(
  context: Pick<FlowContext, 'ports' | 'store' | 'engines' | 'notices' | 'library' | 'editor'>,
) {
  const { ports, notices, library, editor } = context;

  /** Resolves to null when the user cancels, or after a notice that the photo cannot be read. */
  async function pickBadgePhoto(): Promise<PickedPhoto | null> {
    const [picked] = await ports.photos.pickPhotos(1);
    if (picked?.ok === false) notices.showNotice(UNREADABLE_NOTICE);
    // The photo becomes a navigation parameter, which must hold no coordinates.
    return picked?.ok ? { ...picked.value, position: null } : null;
  }

  /** Resolves to false, after a notice, when the badge could not be saved. */
  async function saveBadge({ photo, purpose }: BadgeDraft, crop: BadgeCrop): Promise<boolean> {
    const jpeg = await ports.photos.encodeJpeg(photo, {
      maxSidePx: BADGE_SIDE_PX,
      crop: getCropRectangle(crop, photo),
    });
    const asset = jpeg.ok ? await library.addAsset(jpeg.value, 'jpg') : jpeg;
    if (asset.ok) editor.applyEdit(setBadge(asset.value, purpose), { seekTo: 'flight' });
    else notices.showNotice(asset.failure.kind === 'diskFull' ? STORAGE_FULL_NOTICE : UNREADABLE_NOTICE);
    return asset.ok;
  }

  return {
    pickBadgePhoto,
    saveBadge,
    getPortraitPicture: createPortraitPictures(context),
    stage: createAvatarStage(context),
  };
}
