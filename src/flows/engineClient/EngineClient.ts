import type { AssetId } from '../../core/basics/AssetId';
import type { Result } from '../../core/basics/Result';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { EngineEndpoint } from '../../ports/EngineEndpoint';
import type { StoryboardRef } from '../../protocol/ContentApi';
import type { EngineApi, EngineEvents, EngineMethod } from '../../protocol/EngineApi';

/** The page was unmounted, or its process died, before it replied. */
export interface EngineLost {
  readonly kind: 'engineLost';
}

/** A method's result, with `EngineLost` added to its failures. */
export type CallResult<Method extends EngineMethod, Reply = Awaited<ReturnType<EngineApi[Method]>>> =
  | ([Reply] extends [Result<unknown, unknown>] ? Reply : { readonly ok: true; readonly value: Reply })
  | { readonly ok: false; readonly failure: EngineLost };

export interface ClientEvents extends EngineEvents {
  /** The page is gone. A new page starts empty and announces itself with `ready`. */
  readonly lost: null;
}

/** The typed connection to one engine page. */
export interface EngineClient {
  readonly endpoint: EngineEndpoint;
  /** Waits until a page is ready. Rejects only when the method throws, which is a bug. */
  call<Method extends EngineMethod>(
    method: Method,
    ...parameter: Parameters<EngineApi[Method]>
  ): Promise<CallResult<Method>>;
  /** Sends the routes, fonts, images and music that the page lacks. Stills should pass `soundtrack: null`. */
  uploadStoryboard(storyboard: Storyboard): Promise<Result<StoryboardRef, EngineLost>>;
  uploadAsset(assetId: AssetId): Promise<Result<void, EngineLost>>;
  /** Returns the function that unsubscribes. */
  subscribe<Name extends keyof ClientEvents>(
    name: Name,
    listener: (payload: ClientEvents[Name]) => void,
  ): () => void;
}
