import { useEffect, useRef } from 'react';
import type { EngineHostProps } from '../src/ports/EngineEndpoint';
import { createObservable } from './standIns/createObservable';
import { useObservable } from './panel/useObservable';

const pageGeneration = createObservable(0);

/** While it is true, messages to the pages wait, as they do in an Android app that is in the background. */
export const isBridgeSuspended = createObservable(false);

/** Ends every engine page, as the system does when it kills a WebView's process. */
export function killEngines(): void {
  pageGeneration.set(pageGeneration.get() + 1);
}

export function IframeEngineHost({ endpoint }: EngineHostProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const generation = useObservable(pageGeneration);

  useEffect(() => {
    const queuedMessages: string[] = [];
    const flushMessages = () => {
      if (isBridgeSuspended.get()) return;
      for (const text of queuedMessages.splice(0)) iframeRef.current?.contentWindow?.postMessage(text, '/');
    };
    const handleMessage = ({ source, data }: MessageEvent<string>) => {
      if (source === iframeRef.current?.contentWindow) endpoint.receiveMessage(data);
    };
    window.addEventListener('message', handleMessage);
    const unsubscribe = isBridgeSuspended.subscribe(flushMessages);
    endpoint.attach((text) => {
      queuedMessages.push(text);
      flushMessages();
    });
    return () => {
      unsubscribe();
      window.removeEventListener('message', handleMessage);
      endpoint.detach();
    };
  }, [endpoint, generation]);

  return (
    <iframe
      key={generation}
      ref={iframeRef}
      src="/engine.html"
      title="Engine"
      allow="autoplay"
      aria-hidden
      tabIndex={-1}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0, pointerEvents: 'none' }}
    />
  );
}
