import type { BundledAssetId } from '../core/basics/AssetId';

/** The fonts and music that ship with the app. */
export interface BundledAssets {
  readAsset(assetId: BundledAssetId): Promise<Uint8Array>;
}
