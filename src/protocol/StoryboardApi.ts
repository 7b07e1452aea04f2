import type { Result } from '../core/basics/Result';
import type { VideoS } from '../core/basics/units';
import type { CameraPose } from '../core/geo/CameraPose';
import type { MapFailure } from '../core/maps/MapProvider';
import type { StoryboardRef } from './ContentApi';

export type RenderFailure = MapFailure | { readonly kind: 'contextLost' };

export interface StillRequest {
  readonly storyboard: StoryboardRef;
  readonly videoS: VideoS;
  readonly shortSidePx: number;
  readonly mimeType: 'image/jpeg' | 'image/png';
  /** Crops the still to a square with this side around the owner's marker. */
  readonly markerCropU?: number;
}

export interface TileDownload {
  readonly tileCount: number;
  readonly missingTileCount: number;
  /** An estimate. */
  readonly missingBytes: number;
}

/** One-off questions about a storyboard, independent of the preview. Images are returned as base64. */
export interface StoryboardApi {
  renderStill(request: StillRequest): Promise<Result<string, RenderFailure>>;
  /** A transparent PNG of the stats and the visible route's shape. */
  renderSticker(storyboard: StoryboardRef): Promise<string>;
  /** Plans the tiles of an export and counts those not cached. It fails when a missing tile cannot be fetched. */
  measureDownload(request: {
    readonly storyboard: StoryboardRef;
    readonly shortSidePx: number;
    readonly fps: number;
  }): Promise<Result<TileDownload, MapFailure>>;
  /** The camera pose of every frame. */
  listPoses(request: {
    readonly storyboard: StoryboardRef;
    readonly fps: number;
  }): Promise<Result<CameraPose[], MapFailure>>;
}
