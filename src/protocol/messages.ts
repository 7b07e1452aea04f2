import type { EngineEventName, EngineMethod } from './EngineApi';

export interface RequestMessage {
  readonly requestId: number;
  readonly method: EngineMethod;
  readonly parameter?: unknown;
}

export type EngineMessage =
  | { readonly type: 'reply'; readonly requestId: number; readonly result?: unknown }
  /** The method threw, which is a bug. */
  | { readonly type: 'error'; readonly requestId: number; readonly message: string }
  | { readonly type: 'event'; readonly name: EngineEventName; readonly payload: unknown };

/** A WebView carries only strings, so every host uses this encoding. */
export function encodeMessage(message: RequestMessage | EngineMessage): string {
  return JSON.stringify(message);
}

export function decodeRequest(text: string): RequestMessage {
  return JSON.parse(text) as RequestMessage;
}

export function decodeEngineMessage(text: string): EngineMessage {
  return JSON.parse(text) as EngineMessage;
}
