import type { BundledAssetId } from '../../core/basics/AssetId';

// SKELETON
export const MUSIC_MODULES: Readonly<Record<BundledAssetId, number>> = {};
