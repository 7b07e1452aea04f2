import { expect, test } from 'vitest';
import { createTranslator } from '../../language/Translator';
import { formatGap, selectStandings } from './createStandings';

test('the owner and the followed athlete are listed with their true ranks, however far back', () => {
  const standings = Array.from({ length: 21 }, (_, index) => ({
    athleteIndex: 20 - index,
    gapM: 100 * index,
  }));
  expect(selectStandings(standings, 5, 4).map(({ rank }) => rank)).toEqual([1, 2, 16, 21]);
});

test.each([
  { gapM: 9, units: 'km', expected: '=' },
  { gapM: 124, units: 'km', expected: '+120 m' },
  { gapM: 996, units: 'km', expected: '+1.0 km' },
  { gapM: 23_400, units: 'km', expected: '+23 km' },
  { gapM: 100, units: 'mi', expected: '+330 ft' },
  { gapM: 805, units: 'mi', expected: '+0.5 mi' },
])('a gap of $gapM m reads $expected', ({ gapM, units, expected }) => {
  expect(formatGap(gapM, { t: createTranslator('en'), units })).toBe(expected);
});
