import { expect, test } from 'vitest';
import { assignLanes } from './assignLanes';

const listLaneIndices = (...entries) =>
  assignLanes(entries.map(([kind, startS]) => ({ kind, clip: { startS, endS: startS + 3 } }))).map(
    ({ laneIndex }) => laneIndex,
  );

test('decorations share a lane unless they overlap', () => {
  expect(listLaneIndices(['text', 0], ['emoji', 2], ['emoji', 3])).toEqual([0, 1, 0]);
});

test('photos have the first lane to themselves', () => {
  expect(listLaneIndices(['photo', 5], ['photo', 10], ['text', 20])).toEqual([0, 0, 1]);
});
