import { afterEach, expect, test, vi } from 'vitest';
import { createRateLimiter } from './createRateLimiter';

afterEach(() => vi.restoreAllMocks());

test.each([
  { megabytes: 16, expectedS: 0 },
  { megabytes: 40, expectedS: 3 },
])('sending $megabytes MB takes $expectedS s on a simulated clock', async ({ megabytes, expectedS }) => {
  let nowMs = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => nowMs++);
  const waitForCapacity = createRateLimiter();
  for (let index = 0; index < megabytes; index++) await waitForCapacity(1e6);
  expect(nowMs / 1000).toBeCloseTo(expectedS, 1);
});
