import sampleWorkout from '../../../assets/sample/mountain-run.gpx';
import type { BundledAssetId } from '../../core/basics/AssetId';
import licenses from '../../generated/licenses.txt';
import { FONT_MODULES } from './fontModules';
import { MUSIC_MODULES } from './musicModules';

const ASSET_MODULES: Readonly<Record<BundledAssetId, number>> = {
  ...FONT_MODULES,
  ...MUSIC_MODULES,
  'bundled:assets/sample/mountain-run.gpx': sampleWorkout,
  'bundled:src/generated/licenses.txt': licenses,
};

/** Metro's reference to a bundled file, for expo-asset. */
export function getAssetModule(assetId: BundledAssetId): number {
  const assetModule = ASSET_MODULES[assetId];
  if (assetModule === undefined) throw new Error(`assetId "${assetId}" is not bundled`);
  return assetModule;
}
