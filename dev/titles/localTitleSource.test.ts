import { expect, test } from 'vitest';
import { localTitleSource } from './localTitleSource';

test('the title is the nearest place and the sport', () => {
  expect(localTitleSource.findTitle({ latDeg: 33.95, lonDeg: -117.4 }, 'run', 'en')).toBe('Riverside run');
});

test('the sample is named after its own village', () => {
  expect(localTitleSource.findTitle({ latDeg: 46.9696, lonDeg: 9.8133 }, 'run', 'en')).toBe(
    'St. Antönien run',
  );
});

test('there is no title over 50 km from any place', () => {
  expect(localTitleSource.findTitle({ latDeg: 30, lonDeg: -40 }, 'swim', 'en')).toBeNull();
});
