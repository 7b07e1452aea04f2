import { expect, test } from 'vitest';
import { findStartTime } from './findStartTime';

const NEW_YORK = { latDeg: 40.78, lonDeg: -73.97 };
const SUMMER_MS = Date.parse('2026-07-01T01:30:00Z');

test.each([
  { name: 'no offset', statedMin: null, expectedMin: -240 },
  { name: 'an offset of 0', statedMin: 0, expectedMin: -240 },
  { name: "another continent's offset", statedMin: 120, expectedMin: -240 },
  { name: "the neighbouring zone's offset", statedMin: -300, expectedMin: -300 },
])('$name in New York gives $expectedMin min', ({ statedMin, expectedMin }) => {
  expect(findStartTime(SUMMER_MS, statedMin, NEW_YORK).utcOffsetMin).toBe(expectedMin);
});

test.each([
  { name: 'New York in winter', time: '2026-01-15T17:00:00Z', position: NEW_YORK, expectedMin: -300 },
  {
    name: 'Kathmandu at midnight',
    time: '2026-03-31T18:15:00Z',
    position: { latDeg: 27.7, lonDeg: 85.3 },
    expectedMin: 345,
  },
  {
    name: 'Auckland at New Year',
    time: '2025-12-31T20:00:00Z',
    position: { latDeg: -36.85, lonDeg: 174.76 },
    expectedMin: 780,
  },
])('the zone of $name is at $expectedMin min', ({ time, position, expectedMin }) => {
  expect(findStartTime(Date.parse(time), null, position).utcOffsetMin).toBe(expectedMin);
});

test('a clock that counts from power-on names no date', () => {
  expect(findStartTime(Date.UTC(1990, 0, 2), null, NEW_YORK)).toBeNull();
});
