import type { Result } from '../../core/basics/Result';
import type { TileId } from '../../core/geo/TileId';
import type { MapFailure, TileSource } from '../../core/maps/MapProvider';
import type { DecodedHeights, HeightPng } from './decodeHeightPng';

/** Encoded tiles, from the persistent cache or the network. Tile ids are wrapped across the date line here. */
export interface TileStore {
  /**
   * Resolves to null for a tile that does not exist (404). Concurrent calls for one tile share one request. Requests
   * start in call order; one that has not started is dropped, and fails as `offline`, once `signal` has aborted for
   * all of its callers.
   */
  getTile(
    source: TileSource,
    tile: TileId,
    signal?: AbortSignal,
  ): Promise<Result<ArrayBuffer | null, MapFailure>>;
  /** Starts `getTile`'s download, for a tile that will be needed soon. */
  prefetchTile(source: TileSource, tile: TileId, signal: AbortSignal): void;
  decodeHeights(png: HeightPng): Promise<DecodedHeights>;
  deleteTile(source: TileSource, tile: TileId): Promise<void>;
  listMissingTiles(source: TileSource, tiles: readonly TileId[]): Promise<TileId[]>;
  getCacheBytes(): Promise<number>;
  clearCache(): Promise<void>;
}
