import type { UserAssetId } from '../../core/basics/AssetId';
import { createImageStore } from '../canvas/createImageStore';
import { createTypesetter } from '../canvas/createTypesetter';
import type { Assets } from '../EngineContext';

/** What a pen needs to draw an avatar, which has no text. The caller disposes of `images`. */
export async function loadBadgeResources(badgeAssetId: UserAssetId | null, assets: Assets) {
  const images = createImageStore(assets);
  await images.prepareImages({ full: badgeAssetId ? [badgeAssetId] : [], thumbnail: [] });
  return { images, typesetter: createTypesetter('en') };
}
