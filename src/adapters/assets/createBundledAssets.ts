import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { BundledAssets } from '../../ports/BundledAssets';
import { getAssetModule } from './getAssetModule';

export function createBundledAssets(): BundledAssets {
  return {
    async readAsset(assetId) {
      // In a release build this uses no network: it copies the resource to a file where the system needs that.
      const { localUri } = await Asset.fromModule(getAssetModule(assetId)).downloadAsync();
      if (!localUri) throw new Error(`assetId "${assetId}" has no localUri`);
      return new File(localUri).bytes();
    },
  };
}
