import { expect, test } from 'vitest';
import {
  formatDistance,
  formatHeight,
  formatPace,
  formatSpeed,
  formatSwimPace,
  joinQuantity,
} from './formatQuantity';
import { formatDate, formatDuration } from './formatTime';
import { matchLanguage } from './Language';
import { createTranslator } from './Translator';

const t = createTranslator('en');

test.each([
  [formatDistance(42_195, 'km', t), '42.20 km'],
  [formatDistance(42_195, 'mi', t), '26.22 mi'],
  [formatHeight(1000, 'mi', t), '3,281 ft'],
  [formatHeight(-0.2, 'km', t), '0 m'],
  [formatSpeed(10, 'km', t), '36.0 km/h'],
  [formatPace(1000 / 299.7, 'km', t), '5:00 /km'],
  [formatPace(0, 'km', t), '– /km'],
  [formatSwimPace(1, t), '1:40 /100 m'],
])('%j reads %s', (quantity, expected) => {
  expect(joinQuantity(quantity)).toBe(expected);
});

test.each([
  [59.6, '1:00'],
  [3599.6, '1:00:00'],
  [108_065, '30:01:05'],
])('%d s reads %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test('German uses a decimal comma', () => {
  expect(formatDistance(10_500, 'km', createTranslator('de')).value).toBe('10,50');
});

test('the date is the one at the offset of the recording', () => {
  expect(formatDate({ epochMs: Date.parse('2026-01-01T02:00Z'), utcOffsetMin: -480 }, 'en')).toBe(
    'Dec 31, 2025',
  );
});

test('a parameter is inserted verbatim', () => {
  expect(t('unit.seconds', { value: '$& {value}' })).toBe('$& {value} s');
});

test.each([
  [['pt-PT'], 'pt-BR'],
  [['sv-SE', 'de-CH'], 'de'],
  [['sv-SE'], 'en'],
])('the locales %j select %s', (localeTags, expected) => {
  expect(matchLanguage(localeTags)).toBe(expected);
});
