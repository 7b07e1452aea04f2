import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupSplits } from './groupSplits';

function buildSplits(totalM) {
  return Array.from({ length: Math.ceil(totalM / 1000) }, (_, index) => {
    const distanceM = Math.min(1000, totalM - 1000 * index);
    return { distanceM, durationS: 0.3 * distanceM };
  });
}

const listEndsKm = (totalM) => groupSplits(buildSplits(totalM), 13).map(({ endM }) => endM / 1000);

test('a marathon is grouped by 5 km', () => {
  expect(listEndsKm(42_195)).toEqual([5, 10, 15, 20, 25, 30, 35, 40, 42.195]);
});

test('the last few metres join the split before them', () => {
  expect(listEndsKm(3020)).toEqual([1, 2, 3.02]);
});

test("a group's speed is its distance over its time, not a mean of speeds", () => {
  const splits = [200, 800].map((durationS) => ({ distanceM: 1000, durationS }));
  expect(groupSplits(splits, 1)).toEqual([{ endM: 2000, speedMps: 2 }]);
});

test('any distance gives at most the allowed groups, and the last ends at the finish', () => {
  const property = fc.property(fc.integer({ min: 1, max: 5_000_000 }), (totalM) => {
    const endsKm = listEndsKm(totalM);
    expect(endsKm.length).toBeLessThanOrEqual(13);
    expect(endsKm.at(-1)).toBe(totalM / 1000);
  });
  fc.assert(property, { seed: 1 });
});
