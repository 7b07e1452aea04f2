import type { AssetId } from '../core/basics/AssetId';
import type { RouteSet } from '../core/route/RouteSet';
import type { Storyboard } from '../core/storyboard/Storyboard';

/** A storyboard whose routes and assets the engine already holds. */
export type StoryboardRef = Omit<Storyboard, 'routes'> & { readonly routesId: string };

/** Bulky content crosses the bridge once and is then referred to by id. */
export interface ContentApi {
  putRoutes(routes: RouteSet): void;
  /** A large asset is sent as consecutive parts, each with its byte `offset`. */
  putAsset(part: { readonly assetId: AssetId; readonly offset: number; readonly base64: string }): void;
  /** Work that has already received the content keeps it. */
  deleteContent(contentId: string): void;
}
