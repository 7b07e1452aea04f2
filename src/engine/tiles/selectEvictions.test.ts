import { expect, test } from 'vitest';
import { selectEvictions } from './selectEvictions';

const NOW_MS = 1000;
const buildEntry = (key, usedAtMs, expiresAtMs = NOW_MS + 1) => ({
  key,
  sizeBytes: 10,
  usedAtMs,
  expiresAtMs,
});

test('a cache that is exactly full evicts nothing', () => {
  expect(selectEvictions([buildEntry('a', 1), buildEntry('b', 2)], 20, NOW_MS)).toEqual([]);
});

test('the least recently used tile is evicted first', () => {
  expect(selectEvictions([buildEntry('a', 3), buildEntry('b', 1), buildEntry('c', 2)], 29, NOW_MS)).toEqual([
    'b',
  ]);
});

test('an expired tile is evicted and takes no room from the others', () => {
  expect(selectEvictions([buildEntry('expired', 2, NOW_MS), buildEntry('fresh', 1)], 10, NOW_MS)).toEqual([
    'expired',
  ]);
});
