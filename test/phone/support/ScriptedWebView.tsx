import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { succeed } from '../../../src/core/basics/Result';
import { decodeRequest, encodeMessage } from '../../../src/protocol/messages';

/** The engine's methods. The others reply without a result. */
export const scriptedEngine = {
  measureDownload: () => succeed({ tileCount: 10, missingTileCount: 0, missingBytes: 0 }),
  renderStill: () => succeed(btoa('picture')),
  exportVideo: jest.fn(({ attemptId }, emitEvent) => {
    emitEvent('exportImage', { attemptId, kind: 'cover', base64: btoa('cover') });
    emitEvent('exportImage', { attemptId, kind: 'sticker', base64: btoa('sticker') });
    emitEvent('exportChunk', { attemptId, position: 0, base64: btoa('video') });
    return succeed({ widthPx: 720, heightPx: 1280 });
  }),
};

export function ScriptedWebView({ ref, onMessage }) {
  const sendMessage = (message) =>
    queueMicrotask(() => onMessage({ nativeEvent: { data: encodeMessage(message) } }));
  const emitEvent = (name, payload) => sendMessage({ type: 'event', name, payload });

  function postMessage(text: string) {
    const { requestId, method, parameter } = decodeRequest(text);
    try {
      sendMessage({ type: 'reply', requestId, result: scriptedEngine[method]?.(parameter, emitEvent) });
    } catch (error) {
      sendMessage({ type: 'error', requestId, message: String(error) });
    }
  }

  const loadPage = useEffectEvent(() => emitEvent('ready', { isSecureContext: true, hasVideoEncoder: true }));
  useImperativeHandle(ref, () => ({ postMessage }));
  useEffect(() => loadPage(), []);
  return null;
}
