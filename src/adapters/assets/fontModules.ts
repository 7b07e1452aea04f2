import type { BundledAssetId } from '../../core/basics/AssetId';

// SKELETON
export const FONT_MODULES: Readonly<Record<BundledAssetId, number>> = {};
