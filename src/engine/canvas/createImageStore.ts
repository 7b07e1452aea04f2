import pLimit from 'p-limit';
import type { AssetId } from '../../core/basics/AssetId';
import type { ImageDetail } from '../../core/overlay/Pen';
import type { Assets } from '../EngineContext';

const THUMBNAIL_WIDTH_PX = 192;

type ImageRequest = Readonly<Record<ImageDetail, readonly AssetId[]>>;

export interface ImageStore {
  /** Decodes the requested images and closes every other full-size one. */
  prepareImages(request: ImageRequest): Promise<void>;
  /** Until a full-size image is decoded, its thumbnail is returned. */
  getImage(assetId: AssetId, detail: ImageDetail): ImageBitmap | undefined;
  dispose(): void;
}

/** Thumbnails outlive a store, so that an edit does not decode every photo again. */
const thumbnails = new WeakMap<Blob, ImageBitmap>();

export function createImageStore(assets: Assets): ImageStore {
  const fullImages = new Map<AssetId, ImageBitmap>();
  const runSerially = pLimit(1);

  function closeImagesExcept(keptAssetIds: readonly AssetId[]): void {
    for (const [assetId, image] of fullImages) {
      if (keptAssetIds.includes(assetId)) continue;
      image.close();
      fullImages.delete(assetId);
    }
  }

  // One at a time, because even a thumbnail is decoded at full size first.
  async function decodeImages(request: ImageRequest): Promise<void> {
    closeImagesExcept(request.full);
    for (const assetId of request.full) {
      if (!fullImages.has(assetId)) fullImages.set(assetId, await createImageBitmap(assets.getBlob(assetId)));
    }
    for (const blob of request.thumbnail.map((assetId) => assets.getBlob(assetId))) {
      if (thumbnails.has(blob)) continue;
      thumbnails.set(
        blob,
        await createImageBitmap(blob, { resizeWidth: THUMBNAIL_WIDTH_PX, resizeQuality: 'high' }),
      );
    }
  }

  return {
    prepareImages: (request) => runSerially(decodeImages, request),
    getImage: (assetId, detail) =>
      (detail === 'full' ? fullImages.get(assetId) : undefined) ?? thumbnails.get(assets.getBlob(assetId)),
    dispose: () => void runSerially(closeImagesExcept, []),
  };
}
