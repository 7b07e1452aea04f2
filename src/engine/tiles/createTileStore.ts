import pLimit from 'p-limit';
import { fail, succeed, type Result } from '../../core/basics/Result';
import { wrapTile, type TileId } from '../../core/geo/TileId';
import type { MapFailure, TileSource } from '../../core/maps/MapProvider';
import { acquireLock } from './acquireLock';
import { createHeightDecoder } from './createHeightDecoder';
import { createTileCache, type TileBytes } from './createTileCache';
import { createTileDownloader } from './createTileDownloader';
import type { TileStore } from './TileStore';

type TileResult = Result<TileBytes, MapFailure>;

interface TileRequest {
  readonly source: TileSource;
  readonly url: string;
  /** One for each caller. */
  readonly signals: (AbortSignal | undefined)[];
  /** Set when another tile of the source fails while this one waits. */
  inheritedFailure?: MapFailure;
}

const MAX_PARALLEL_DOWNLOADS = 16;

export function getTileUrl(source: TileSource, tile: TileId): string {
  const { zoom, x, y } = wrapTile(tile);
  return source.urlTemplate.replace('{z}', String(zoom)).replace('{x}', String(x)).replace('{y}', String(y));
}

/** Drops the token, so that it is never stored and a new token finds the old tiles. */
function getCacheKey(url: string): string {
  return url.replace(/\?.*/, '');
}

export function createTileStore(): TileStore {
  const cache = createTileCache();
  const downloadTile = createTileDownloader();
  const enqueueDownload = pLimit(MAX_PARALLEL_DOWNLOADS);
  const pendingLoads = new Map<
    string,
    { readonly request: TileRequest; readonly result: Promise<TileResult> }
  >();

  /** Otherwise hundreds of waiting tiles would each run through their own retries before the user is told. */
  function failWaitingRequests(source: TileSource, failure: MapFailure) {
    for (const { request } of pendingLoads.values()) {
      if (request.source.urlTemplate === source.urlTemplate) request.inheritedFailure = failure;
    }
  }

  async function downloadIntoCache({
    source,
    url,
    signals,
    inheritedFailure,
  }: TileRequest): Promise<TileResult> {
    if (inheritedFailure) return fail(inheritedFailure);
    if (signals.every((signal) => signal?.aborted)) return fail({ kind: 'offline' });

    const key = getCacheKey(url);
    const releaseLock = await acquireLock(key);
    try {
      // Another page may have downloaded the tile while this request waited.
      const cachedBytes = await cache.readTile(key);
      if (cachedBytes) return succeed(cachedBytes);

      const result = await downloadTile(url);
      if (result.ok) await cache.writeTile(key, result.value, source.maxCacheAgeS);
      else failWaitingRequests(source, result.failure);
      return result;
    } finally {
      releaseLock();
    }
  }

  async function loadTile(request: TileRequest): Promise<TileResult> {
    const cachedBytes = await cache.readTile(getCacheKey(request.url));
    if (cachedBytes) return succeed(cachedBytes);
    if (request.source.isTokenMissing) return fail({ kind: 'unavailable' });
    return enqueueDownload(() => downloadIntoCache(request));
  }

  function startLoad(source: TileSource, url: string) {
    const request: TileRequest = { source, url, signals: [] };
    const load = { request, result: loadTile(request).finally(() => pendingLoads.delete(url)) };
    pendingLoads.set(url, load);
    return load;
  }

  function requestTile(source: TileSource, tile: TileId, signal?: AbortSignal): Promise<TileResult> {
    const url = getTileUrl(source, tile);
    const load = pendingLoads.get(url) ?? startLoad(source, url);
    load.request.signals.push(signal);
    return load.result;
  }

  return {
    prefetchTile: (source, tile, signal) => void requestTile(source, tile, signal),
    async getTile(source, tile, signal) {
      const result = await requestTile(source, tile, signal);
      if (!result.ok) return result;
      return succeed(result.value.byteLength > 0 ? result.value : null);
    },
    decodeHeights: createHeightDecoder(),
    deleteTile: (source, tile) => cache.deleteTile(getCacheKey(getTileUrl(source, tile))),
    async listMissingTiles(source, tiles) {
      const cachedKeys = await cache.listKeys();
      return tiles.filter((tile) => !cachedKeys.has(getCacheKey(getTileUrl(source, tile))));
    },
    getCacheBytes: () => cache.getSizeBytes(),
    clearCache: () => cache.clear(),
  };
}
