import { expect, test } from 'vitest';
import { createTimeEstimator } from './createTimeEstimator';

function estimateAfter(frameCountsBySecond, firstFrameIndex = 0) {
  const estimate = createTimeEstimator();
  return Object.entries(frameCountsBySecond)
    .map(([timeS, completedFrameCount]) =>
      estimate({ firstFrameIndex, completedFrameCount, frameCount: 1000 }, 1000 * Number(timeS)),
    )
    .at(-1);
}

test('there is no estimate in the first second of drawing', () => {
  expect(estimateAfter({ 0: 0, 5: 10, 6: 20 })).toBeNull();
});

test('the set-up time and the frames of a checkpoint do not count towards the speed', () => {
  expect(estimateAfter({ 0: 500, 30: 510, 39: 600 }, 500)).toBe(40);
});

test('the estimate follows a phone that slows down', () => {
  expect(estimateAfter({ 1: 10, 10: 500, 20: 550, 30: 600 })).toBe(80);
});
