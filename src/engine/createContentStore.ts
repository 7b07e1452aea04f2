import { fromBase64 } from '@exodus/bytes/base64.js';
import type { RouteSet } from '../core/route/RouteSet';
import type { ContentApi, StoryboardRef } from '../protocol/ContentApi';
import type { Assets, Content } from './EngineContext';

export function createContentStore() {
  const routeSets = new Map<string, RouteSet>();
  const blobs = new Map<string, Blob>();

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
    return { storyboard: { ...storyboard, routes }, assets: getAssets() };
  }

  return { api, getAssets, resolveContent };
}
