import { yieldToEventLoop } from './yieldToEventLoop';

/** 8 MB a second: ten times the rate of a 720p video, and an estimate of what a phone can decode and write. */
const MAX_BYTES_PER_MS = 8_000;
const MAX_BACKLOG_MS = 2_000;

/**
 * Returns a function that waits until `byteCount` more bytes may be sent. The app cannot acknowledge chunks from the
 * background, so without a limit the replay of a long checkpoint would pile up in its memory.
 */
export function createRateLimiter(): (byteCount: number) => Promise<void> {
  let drainedAtMs = 0;
  return async (byteCount) => {
    drainedAtMs = Math.max(drainedAtMs, performance.now()) + byteCount / MAX_BYTES_PER_MS;
    while (drainedAtMs - performance.now() > MAX_BACKLOG_MS) await yieldToEventLoop();
  };
}
