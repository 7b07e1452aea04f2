import { expect, test } from 'vitest';
import { LANGUAGES } from './Language';
import { formatNumberInput, parseNumberInput } from './numberInput';

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  [' 12 ', 12],
  ['3,', 3],
  ['.5', 0.5],
  ['１２', 12],
  ['', null],
  ['1e3', null],
  ['1,2,3', null],
])('"%s" is parsed as %s', (text, expected) => {
  expect(parseNumberInput(text)).toBe(expected);
});

test.each(LANGUAGES)('a number formatted for %s is parsed as itself', (language) => {
  expect(parseNumberInput(formatNumberInput(12345.5, language, 1))).toBe(12345.5);
});
