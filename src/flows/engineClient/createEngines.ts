import { getAssetPath, isBundledAsset } from '../../core/basics/AssetId';
import type { BasePorts } from '../../ports/BasePorts';
import type { ReadAsset } from './createContentUploader';
import { createEngineClient } from './createEngineClient';
import type { EngineClient } from './EngineClient';

export interface Engines {
  /** Hosted by the editor while it is on screen. */
  readonly preview: EngineClient;
  /** Hosted by the avatar builder while it is on screen. */
  readonly avatar: EngineClient;
  /** Hosted invisibly above navigation for the life of the app: exports, stills, song analysis, cache queries. */
  readonly background: EngineClient;
}

export function createEngines({ bundledAssets, files }: Pick<BasePorts, 'bundledAssets' | 'files'>): Engines {
  const readAsset: ReadAsset = (assetId) =>
    isBundledAsset(assetId) ? bundledAssets.readAsset(assetId) : files.readFile(getAssetPath(assetId));
  return {
    preview: createEngineClient(readAsset),
    avatar: createEngineClient(readAsset),
    background: createEngineClient(readAsset),
  };
}
