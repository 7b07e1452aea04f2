import type { AssetId } from '../core/basics/AssetId';
import type { Storyboard } from '../core/storyboard/Storyboard';
import type { StoryboardRef } from '../protocol/ContentApi';
import type { EngineEventName, EngineEvents } from '../protocol/EngineApi';
import type { TileStore } from './tiles/TileStore';

/** An immutable snapshot of the uploaded assets, still encoded. */
export interface Assets {
  /** Throws when `assetId` was not uploaded. */
  getBlob(assetId: AssetId): Blob;
}

/** A storyboard with everything that it refers to. */
export interface Content {
  readonly storyboard: Storyboard;
  readonly assets: Assets;
}

/** The services that the engine's method handlers share. */
export interface EngineContext {
  readonly tiles: TileStore;
  /** Call before the handler's first `await`: a later message may delete the content. */
  resolveContent(storyboard: StoryboardRef): Content;
  getAssets(): Assets;
  emitEvent<Name extends EngineEventName>(name: Name, payload: EngineEvents[Name]): void;
}
