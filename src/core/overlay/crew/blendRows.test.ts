import { expect, test } from 'vitest';
import { blendRows } from './blendRows';

function blendOrders(previousOrder: number[], currentOrder: number[], progress: number) {
  const crew = { previous: { order: previousOrder }, current: { order: currentOrder }, progress };
  return blendRows(crew, ({ order }) =>
    order.map((athleteIndex, index) => ({ athleteIndex, yU: 4 * index })),
  );
}

test('two athletes who swap move towards each other’s row', () => {
  expect(blendOrders([0, 1], [1, 0], 0.25)).toMatchObject([
    { athleteIndex: 1, yU: 3, isMovingDown: false },
    { athleteIndex: 0, yU: 1, isMovingDown: true },
  ]);
});

test('an athlete who leaves the list fades out while the replacement fades in', () => {
  expect(blendOrders([5], [6], 0.25)).toMatchObject([
    { athleteIndex: 5, opacity: 0.75 },
    { athleteIndex: 6, opacity: 0.25 },
  ]);
});
