/** A file shipped with the app, named by its path from the repository root. */
export type BundledAssetId = `bundled:${string}`;
/** A file of the user's, named by its `FileStore` path. The content behind an id never changes. */
export type UserAssetId = `user:${string}`;
export type AssetId = BundledAssetId | UserAssetId;

export function isBundledAsset(assetId: AssetId): assetId is BundledAssetId {
  return assetId.startsWith('bundled:');
}

export function getAssetPath(assetId: AssetId): string {
  return assetId.slice(assetId.indexOf(':') + 1);
}
