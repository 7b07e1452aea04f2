import { fromBase64 } from '@exodus/bytes/base64.js';
import { LRUCache } from 'lru-cache';
import type { RouteSet } from '../core/route/RouteSet';
import type { Clock } from '../core/timeline/Timeline';
import type { ContentApi, StoryboardRef } from '../protocol/ContentApi';
import type { Assets, Content } from './EngineContext';

const MAX_CLOCK_COUNT = 4;

export function createContentStore() {
  const routeSets = new Map<string, RouteSet>();
  const blobs = new Map<string, Blob>();
  // Equal clocks become one object, because flights and motions are memoized by the clock's identity.
  const clocks = new LRUCache<string, Clock, Clock>({
    max: MAX_CLOCK_COUNT,
    memoMethod: (_key, _stale, { context: clock }) => clock,
  });
  let clockRoutesId: string | null = null;

  const api: ContentApi = {
    putRoutes(routes) {
      routeSets.set(routes.id, routes);
    },
    putAsset({ assetId, offset, base64 }) {
      const earlierParts = blobs.get(assetId)?.slice(0, offset) ?? new Blob();
      blobs.set(assetId, new Blob([earlierParts, fromBase64(base64)]));
    },
    deleteContent(contentId) {
      routeSets.delete(contentId);
      blobs.delete(contentId);
    },
  };

  function getAssets(): Assets {
    const snapshot = new Map(blobs);
    return {
      getBlob(assetId) {
        const blob = snapshot.get(assetId);
        if (!blob) throw new Error(`assetId "${assetId}" was not uploaded`);
        return blob;
      },
    };
  }

  function resolveContent({ routesId, ...storyboard }: StoryboardRef): Content {
    const routes = routeSets.get(routesId);
    if (!routes) throw new Error(`routesId "${routesId}" was not uploaded`);
    // A clock keeps the terrain of its flights alive.
    if (routesId !== clockRoutesId) clocks.clear();
    clockRoutesId = routesId;
    const { clock } = storyboard.timeline;
    const timeline = {
      ...storyboard.timeline,
      clock: clocks.memo(JSON.stringify(clock), { context: clock }),
    };
    return { storyboard: { ...storyboard, routes, timeline }, assets: getAssets() };
  }

  return { api, getAssets, resolveContent };
}
