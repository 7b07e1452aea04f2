import { vi } from 'vitest';
import { getPixelSize } from '../../src/core/basics/frameGeometry';
import { fail, succeed } from '../../src/core/basics/Result';
import type { EngineClient } from '../../src/flows/engineClient/EngineClient';
import { decodeRequest, encodeMessage, type EngineMessage } from '../../src/protocol/messages';

const FRAME_COUNT = 100;

/** Plays the engine page for flow tests: each `exportVideo` request stays pending until the test settles it. */
export function attachScriptedEngine({ endpoint }: EngineClient) {
  const sendMessage = (message: EngineMessage) => endpoint.receiveMessage(encodeMessage(message));
  const emitEvent = (name, payload) => sendMessage({ type: 'event', name, payload });
  const pendingAttempts = [];

  function createAttempt({ requestId, parameter: request }) {
    const { attemptId, storyboard, shortSidePx } = request;
    const reply = (result) => sendMessage({ type: 'reply', requestId, result });
    return {
      request,
      reportProgress: (percent: number) =>
        emitEvent('exportProgress', {
          attemptId,
          firstFrameIndex: 0,
          completedFrameCount: percent,
          frameCount: FRAME_COUNT,
        }),
      sendChunk: (position: number, text: string) =>
        emitEvent('exportChunk', { attemptId, position, base64: btoa(text) }),
      sendImage: (kind: string, text: string) =>
        emitEvent('exportImage', { attemptId, kind, base64: btoa(text) }),
      finish: (size = getPixelSize(storyboard.camera.aspect, shortSidePx)) => reply(succeed(size)),
      fail: (kind: string) => reply(fail({ kind })),
      throwError: () => sendMessage({ type: 'error', requestId, message: 'scripted error' }),
    };
  }

  const engine = {
    /** Every request received, in order. */
    requests: [],
    /** The result of each method that has one. */
    replies: { measureDownload: succeed({ tileCount: 10, missingTileCount: 0, missingBytes: 0 }) },
    /** While true, the app's messages do not arrive, as in the background on Android. */
    dropsMessages: false,
    /** Resolves to the oldest `exportVideo` request that the test has not taken yet. */
    takeAttempt: () => vi.waitUntil(() => pendingAttempts.shift(), { interval: 1, timeout: 20_000 }),
    /** A second call replaces the page, as after its process has died. */
    loadPage: () => emitEvent('ready', { isSecureContext: true, hasVideoEncoder: true }),
  };

  endpoint.attach((text) => {
    if (engine.dropsMessages) return;
    const request = decodeRequest(text);
    engine.requests.push(request);
    if (request.method === 'exportVideo') pendingAttempts.push(createAttempt(request));
    else sendMessage({ type: 'reply', requestId: request.requestId, result: engine.replies[request.method] });
  });
  engine.loadPage();
  return engine;
}
