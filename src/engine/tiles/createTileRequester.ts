import { MILLISECONDS_PER_SECOND } from '../../core/basics/units';
import type { TileBytes } from './createTileCache';

export type TileReply =
  | { readonly kind: 'tile'; readonly bytes: TileBytes }
  /** `retryAfterMs` is 0 when the provider does not say. */
  | { readonly kind: 'rateLimited'; readonly retryAfterMs: number }
  | { readonly kind: 'refused' | 'serverError' | 'networkError' };

const STALL_TIMEOUT_MS = 8_000;
/** Long, because parallel downloads share what may be a slow connection. */
const TOTAL_TIMEOUT_MS = 45_000;
const IMAGE_SIGNATURES = ['\x89PNG', '\xff\xd8\xff', 'RIFF'];

function isImage(bytes: ArrayBuffer): boolean {
  const signature = String.fromCharCode(...new Uint8Array(bytes.slice(0, 4)));
  return IMAGE_SIGNATURES.some((expected) => signature.startsWith(expected));
}

/** `Retry-After` holds seconds or a date; Mapbox's `X-Rate-Limit-Reset` holds a Unix time. */
function getRetryAfterMs(headers: Headers): number {
  const retryAfter = headers.get('retry-after') ?? '';
  if (/^\d+$/.test(retryAfter)) return Number(retryAfter) * MILLISECONDS_PER_SECOND;
  const resetAtMs =
    Date.parse(retryAfter) || Number(headers.get('x-rate-limit-reset')) * MILLISECONDS_PER_SECOND;
  return resetAtMs > Date.now() ? resetAtMs - Date.now() : 0;
}

async function readResponse(response: Response): Promise<TileReply> {
  const { status } = response;
  const bytes = await response.arrayBuffer();
  if (status === 404 || status === 204) return { kind: 'tile', bytes: new ArrayBuffer(0) };
  if (status === 429) return { kind: 'rateLimited', retryAfterMs: getRetryAfterMs(response.headers) };
  if (status === 408 || status >= 500) return { kind: 'serverError' };
  if (!response.ok) return { kind: 'refused' };
  // A captive portal answers 200 with its own page, which must not be cached as a tile.
  return isImage(bytes) ? { kind: 'tile', bytes } : { kind: 'networkError' };
}

/** Returns a function that makes one attempt. Its timeouts do not use `setTimeout`. */
export function createTileRequester(): (url: string) => Promise<TileReply> {
  let responseCount = 0;

  return async function requestTile(url) {
    const controller = new AbortController();
    let response: Response | undefined;

    // On a slow connection a request queues behind the others, so it has not stalled while they are being answered.
    function abortWhenStalled() {
      const initialResponseCount = responseCount;
      AbortSignal.timeout(STALL_TIMEOUT_MS).addEventListener('abort', () => {
        if (response) return;
        if (responseCount === initialResponseCount) controller.abort();
        else abortWhenStalled();
      });
    }

    abortWhenStalled();
    AbortSignal.timeout(TOTAL_TIMEOUT_MS).addEventListener('abort', () => controller.abort());
    try {
      // The HTTP cache would hold a second copy, which `clearCache` could not delete.
      response = await fetch(url, { signal: controller.signal, cache: 'no-store', credentials: 'omit' });
      responseCount++;
      return await readResponse(response);
    } catch {
      return { kind: 'networkError' };
    }
  };
}
