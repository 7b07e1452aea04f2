import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getBottom, measureGapU, measureMarginU } from '../boxes';
import { placeCard } from './placeCard';

const AREA = { xU: 5, yU: 5, widthU: 90, heightU: 70 };
const CALLOUT = { widthU: 40, heightU: 12 };

test('a card stands above the athlete, at its own size, where there is room', () => {
  const box = placeCard(CALLOUT, { xU: 45, yU: 50, widthU: 10, heightU: 16 }, AREA);
  expect(box).toMatchObject(CALLOUT);
  expect(getBottom(box)).toBeLessThan(50);
});

test('a card of any size stays inside the area and clear of the athlete', () => {
  const generateLength = (min, max) => fc.integer({ min, max });
  const size = fc.record({ widthU: generateLength(5, 90), heightU: generateLength(5, 90) });
  const athlete = fc.record({
    xU: generateLength(-20, 120),
    yU: generateLength(-20, 120),
    widthU: generateLength(4, 40),
    heightU: generateLength(4, 40),
  });
  const property = fc.property(size, athlete, (cardSize, athleteBox) => {
    const box = placeCard(cardSize, athleteBox, AREA);
    expect(measureMarginU(box, AREA)).toBeGreaterThan(-1e-9);
    expect(measureGapU(box, athleteBox)).toBeGreaterThan(0);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
