import { clamp } from '../../core/basics/interpolation';
import { fail, succeed, type Result } from '../../core/basics/Result';
import type { MapFailure } from '../../core/maps/MapProvider';
import type { TileBytes } from './createTileCache';
import { createTileRequester } from './createTileRequester';

const RETRY_DELAYS_MS = [250, 750, 2_000];
/** A 429 reply that names no time pauses for this multiple of the retry delay. */
const RATE_LIMIT_DELAY_FACTOR = 4;
/** Mapbox counts requests by the minute. */
const MAX_RATE_LIMIT_DELAY_MS = 60_000;

/** Does not use `setTimeout`, which a running export must not depend on. */
function waitMilliseconds(durationMs: number): Promise<unknown> {
  return new Promise((resolve) =>
    AbortSignal.timeout(Math.ceil(durationMs)).addEventListener('abort', resolve),
  );
}

/** Returns a function that downloads one tile, with retries. A 429 reply pauses all of its downloads. */
export function createTileDownloader(): (url: string) => Promise<Result<TileBytes, MapFailure>> {
  const requestTile = createTileRequester();
  let pausedUntilMs = 0;

  return async function downloadTile(url) {
    for (let attemptIndex = 0; ; attemptIndex++) {
      while (performance.now() < pausedUntilMs)
        await waitMilliseconds(Math.max(0, pausedUntilMs - performance.now()));

      const reply = await requestTile(url);
      if (reply.kind === 'tile') return succeed(reply.bytes);

      const retryDelayMs = RETRY_DELAYS_MS[attemptIndex];
      if (reply.kind === 'refused' || retryDelayMs === undefined) {
        return fail({ kind: reply.kind === 'networkError' ? 'offline' : 'unavailable' });
      }
      if (reply.kind === 'rateLimited') {
        const pauseMs = clamp(
          reply.retryAfterMs,
          retryDelayMs * RATE_LIMIT_DELAY_FACTOR,
          MAX_RATE_LIMIT_DELAY_MS,
        );
        pausedUntilMs = Math.max(pausedUntilMs, performance.now() + pauseMs);
      } else {
        await waitMilliseconds(retryDelayMs);
      }
    }
  };
}
