import type { BundledAssetId } from '../basics/AssetId';
import type { OverlaySpec } from '../overlay/OverlaySpec';

// SKELETON
export function listFontAssets(_spec: OverlaySpec): BundledAssetId[] {
  return [];
}
