import { expect, test } from 'vitest';
import { exceedsPointLimit } from './exceedsPointLimit';
import { MAX_POINT_COUNT } from './WorkoutFormat';

test.each([
  { pointCount: MAX_POINT_COUNT, expected: false },
  { pointCount: MAX_POINT_COUNT + 1, expected: true },
])('counts $pointCount points exactly across chunks', async ({ pointCount, expected }) => {
  const bytes = Buffer.from(`<gpx>${'<trkpt />'.repeat(pointCount)}</gpx>\n`);
  const readRange = async (offset, byteCount) => bytes.subarray(offset, offset + byteCount);
  expect(await exceedsPointLimit(bytes.length, readRange)).toBe(expected);
});
