import type { AvatarApi } from './AvatarApi';
import type { ContentApi } from './ContentApi';
import type { ExportApi, ExportEvents } from './ExportApi';
import type { MusicApi } from './MusicApi';
import type { PreviewApi, PreviewEvents } from './PreviewApi';
import type { StoryboardApi } from './StoryboardApi';
import type { TileCacheApi } from './TileCacheApi';

/** The engine's remote methods. Each takes at most one parameter; parameters and results are plain JSON. */
export type EngineApi = ContentApi &
  PreviewApi &
  StoryboardApi &
  TileCacheApi &
  ExportApi &
  MusicApi &
  AvatarApi;

/** Event names and payloads that the engine pushes without waiting for a reply. */
export interface EngineEvents extends PreviewEvents, ExportEvents {
  /** The page's first message. */
  readonly ready: { readonly isSecureContext: boolean; readonly hasVideoEncoder: boolean };
}

export type EngineMethod = keyof EngineApi;
export type EngineEventName = keyof EngineEvents;
