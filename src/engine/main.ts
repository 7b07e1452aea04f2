import { createMusicApi } from './audio/createMusicApi';
import { createAvatarApi } from './avatar/createAvatarApi';
import { sendMessage, serveApi } from './bridge';
import { createContentStore } from './createContentStore';
import { createExportApi } from './encode/createExportApi';
import type { EngineContext } from './EngineContext';
import { createPreviewApi } from './preview/createPreviewApi';
import { createStoryboardApi } from './render/createStoryboardApi';
import { createTileStore } from './tiles/createTileStore';

const content = createContentStore();
const tiles = createTileStore();
const context: EngineContext = {
  tiles,
  resolveContent: content.resolveContent,
  getAssets: content.getAssets,
  emitEvent: (name, payload) => sendMessage({ type: 'event', name, payload }),
};

serveApi({
  ...content.api,
  ...createPreviewApi(context),
  ...createStoryboardApi(context),
  ...createExportApi(context),
  ...createMusicApi(context),
  ...createAvatarApi(context),
  getTileCacheBytes: () => tiles.getCacheBytes(),
  clearTileCache: () => tiles.clearCache(),
});
context.emitEvent('ready', { isSecureContext, hasVideoEncoder: 'VideoEncoder' in window });
