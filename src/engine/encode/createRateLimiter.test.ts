import { afterEach, expect, test, vi } from 'vitest';
import { createRateLimiter } from './createRateLimiter';

afterEach(() => vi.restoreAllMocks());

test.each([
  { elapsedMs: 0, expectedMegabytes: 16 },
  { elapsedMs: 1000, expectedMegabytes: 24 },
])(
  '$expectedMegabytes MB may be sent in the first $elapsedMs ms',
  async ({ elapsedMs, expectedMegabytes }) => {
    const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
    const waitForCapacity = createRateLimiter();
    let sentMegabytes = 0;
    async function sendFile() {
      for (; sentMegabytes < 40; sentMegabytes++) await waitForCapacity(1e6);
    }
    const sending = sendFile();

    clock.mockReturnValue(elapsedMs);
    await expect.poll(() => sentMegabytes).toBe(expectedMegabytes);

    clock.mockReturnValue(60_000);
    await sending;
  },
);
