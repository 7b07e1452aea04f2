import { fail, succeed, type Result } from '../../core/basics/Result';
import type { EngineMethod } from '../../protocol/EngineApi';
import { decodeEngineMessage, encodeMessage } from '../../protocol/messages';
import { createContentUploader, type ReadAsset } from './createContentUploader';
import type { ClientEvents, EngineClient } from './EngineClient';

interface PendingCall {
  resolve(result: Result<unknown, unknown>): void;
  reject(error: Error): void;
}

type Listener = (payload: never) => void;

function isResult(reply: unknown): reply is Result<unknown, unknown> {
  return typeof reply === 'object' && reply !== null && 'ok' in reply;
}

export function createEngineClient(readAsset: ReadAsset): EngineClient {
  const pendingCalls = new Map<number, PendingCall>();
  const listeners = new Map<keyof ClientEvents, Set<Listener>>();
  let queuedMessages: string[] = [];
  let postMessage: ((text: string) => void) | null = null;
  let isReady = false;
  let lastRequestId = 0;

  function notifyListeners(name: keyof ClientEvents, payload: unknown) {
    for (const listener of [...(listeners.get(name) ?? [])]) listener(payload as never);
  }

  function sendRequest(method: EngineMethod, parameter?: unknown) {
    return new Promise((resolve, reject) => {
      const requestId = ++lastRequestId;
      pendingCalls.set(requestId, { resolve, reject });
      const text = encodeMessage({ requestId, method, parameter });
      if (isReady) postMessage?.(text);
      else queuedMessages.push(text);
    });
  }

  const call = sendRequest as EngineClient['call'];
  const uploader = createContentUploader(call, readAsset);

  function handlePageLoss() {
    isReady = false;
    queuedMessages = [];
    uploader.reset();
    for (const pendingCall of pendingCalls.values()) pendingCall.resolve(fail({ kind: 'engineLost' }));
    pendingCalls.clear();
    notifyListeners('lost', null);
  }

  function handlePageReady() {
    // A second `ready` means that the page reloaded and has lost its state.
    if (isReady) handlePageLoss();
    isReady = true;
    for (const text of queuedMessages.splice(0)) postMessage?.(text);
  }

  function receiveMessage(text: string) {
    if (postMessage === null) return;
    const message = decodeEngineMessage(text);
    if (message.type === 'event') {
      if (message.name === 'ready') handlePageReady();
      notifyListeners(message.name, message.payload);
      return;
    }
    const pendingCall = pendingCalls.get(message.requestId);
    pendingCalls.delete(message.requestId);
    if (message.type === 'error') pendingCall?.reject(new Error(message.message));
    else pendingCall?.resolve(isResult(message.result) ? message.result : succeed(message.result));
  }

  return {
    endpoint: {
      attach(post) {
        postMessage = post;
      },
      receiveMessage,
      detach() {
        postMessage = null;
        handlePageLoss();
      },
    },
    call,
    uploadStoryboard: uploader.uploadStoryboard,
    uploadAsset: uploader.uploadAsset,
    subscribe(name, listener) {
      const eventListeners = listeners.get(name) ?? new Set();
      listeners.set(name, eventListeners.add(listener));
      return () => eventListeners.delete(listener);
    },
  };
}
