import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Result } from '../core/basics/Result';
import type { Monitor } from '../ports/Monitor';

/** A picker's picture, which is rendered on demand. */
export interface PictureSource {
  /** Equal for sources that give the same picture. */
  readonly key: string;
  readonly cachedUri: string | undefined;
  /** Resolves to a data URI, or to null when it cannot be drawn or `signal` aborts while it is queued. */
  readonly loadUri: (signal: AbortSignal) => Promise<string | null>;
}

type RenderBase64 = (signal: AbortSignal) => Promise<Result<string, unknown> | null>;

const MAX_CACHED_PICTURES = 120;

/** Returns the function that creates a source. Its pictures are rendered one at a time and cached in memory. */
export function createPictureCache(monitor: Monitor) {
  const uris = new LRUCache<string, string>({ max: MAX_CACHED_PICTURES });
  const runExclusively = pLimit(1);

  return function createSource(key: string, mimeType: string, render: RenderBase64): PictureSource {
    async function renderIntoCache(signal: AbortSignal): Promise<void> {
      try {
        const picture = await render(signal);
        if (picture?.ok) uris.set(key, `data:${mimeType};base64,${picture.value}`);
      } catch (error) {
        monitor.reportError('engine', error);
      }
    }

    const loadUri = (signal: AbortSignal) =>
      runExclusively(async () => {
        if (!signal.aborted && !uris.has(key)) await renderIntoCache(signal);
        return uris.get(key) ?? null;
      });
    return { key, cachedUri: uris.get(key), loadUri };
  };
}
