import type { EngineApi } from '../protocol/EngineApi';
import { decodeRequest, encodeMessage, type EngineMessage } from '../protocol/messages';

declare global {
  interface Window {
    /** Injected by react-native-webview. */
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

export function sendMessage(message: EngineMessage): void {
  const text = encodeMessage(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '/');
}

async function handleRequest(api: EngineApi, text: string): Promise<void> {
  const { requestId, method, parameter } = decodeRequest(text);
  try {
    sendMessage({ type: 'reply', requestId, result: await api[method](parameter as never) });
  } catch (error) {
    console.error(error);
    sendMessage({ type: 'error', requestId, message: `engine method ${method} threw: ${String(error)}` });
  }
}

export function serveApi(api: EngineApi): void {
  const handleMessage = (event: MessageEvent<unknown>) => {
    // A WebView dispatches its messages with no source.
    const isFromHost = event.source === null || event.source === window.parent;
    if (isFromHost && typeof event.data === 'string') void handleRequest(api, event.data);
  };
  // Android dispatches on `document` and iOS on `window`; the capture phase on `window` sees both.
  window.addEventListener('message', handleMessage, true);
}
