import { toBase64 } from '@exodus/bytes/base64.js';
import { LRUCache } from 'lru-cache';
import type { AssetId } from '../../core/basics/AssetId';
import { fail, succeed, type Result } from '../../core/basics/Result';
import type { RouteSet } from '../../core/route/RouteSet';
import { listImageAssets } from '../../core/storyboard/listImageAssets';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import { listFontAssets } from '../../core/themes/listFontAssets';
import type { StoryboardRef } from '../../protocol/ContentApi';
import type { EngineClient, EngineLost } from './EngineClient';

export type ReadAsset = (assetId: AssetId) => Promise<Uint8Array>;

type Upload = Promise<Result<void, EngineLost>>;

/** A song can be 100 MB, and one message of that size would exhaust the Android heap. */
const MAX_PART_BYTES = 750_000;
const MAX_ROUTE_SETS = 12;
/** Room for two of the largest storyboard: 30 photos, a badge, a song and its fonts. */
const MAX_ASSETS = 96;

/** Mirrors which content the page holds, so that each route set and asset crosses the bridge once. */
export function createContentUploader(call: EngineClient['call'], readAsset: ReadAsset) {
  const createUploadCache = (max: number) =>
    new LRUCache<string, Upload>({
      max,
      dispose(_upload, contentId, reason) {
        if (reason === 'evict') void call('deleteContent', contentId);
      },
    });
  const routeUploads = createUploadCache(MAX_ROUTE_SETS);
  const assetUploads = createUploadCache(MAX_ASSETS);
  let pageGeneration = 0;

  function uploadRoutes(routes: RouteSet): Upload {
    const upload = routeUploads.get(routes.id) ?? call('putRoutes', routes);
    routeUploads.set(routes.id, upload);
    return upload;
  }

  async function sendAsset(assetId: AssetId): Upload {
    const startGeneration = pageGeneration;
    try {
      const bytes = await readAsset(assetId);
      // The new page gets an upload of its own, and the parts of two uploads would truncate each other.
      if (pageGeneration !== startGeneration) return fail({ kind: 'engineLost' });
      for (let offset = 0; offset < bytes.length; offset += MAX_PART_BYTES) {
        const base64 = toBase64(bytes.subarray(offset, offset + MAX_PART_BYTES));
        const sent = await call('putAsset', { assetId, offset, base64 });
        if (!sent.ok) return sent;
      }
      return succeed();
    } catch (error) {
      assetUploads.delete(assetId);
      throw error;
    }
  }

  function uploadAsset(assetId: AssetId): Upload {
    const upload = assetUploads.get(assetId) ?? sendAsset(assetId);
    assetUploads.set(assetId, upload);
    return upload;
  }

  async function uploadStoryboard(storyboard: Storyboard): Promise<Result<StoryboardRef, EngineLost>> {
    const { routes, ...rest } = storyboard;
    const startGeneration = pageGeneration;
    const assetIds = [...listFontAssets(storyboard.overlay), ...listImageAssets(storyboard)];
    if (storyboard.soundtrack) assetIds.push(storyboard.soundtrack.assetId);
    await Promise.all([uploadRoutes(routes), ...assetIds.map(uploadAsset)]);
    return pageGeneration === startGeneration
      ? succeed({ ...rest, routesId: routes.id })
      : fail({ kind: 'engineLost' });
  }

  function reset() {
    pageGeneration++;
    routeUploads.clear();
    assetUploads.clear();
  }

  return { uploadAsset, uploadStoryboard, reset };
}
