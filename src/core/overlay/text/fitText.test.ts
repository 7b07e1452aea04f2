import fc from 'fast-check';
import { expect, test } from 'vitest';
import { measureMarginU } from '../boxes';
import { fitText } from './fitText';
import { splitGraphemes } from './wrapText';

/** Every grapheme is 1 em wide. */
const measurer = { measureText: (text, { sizeU }) => splitGraphemes(text).length * sizeU };

function layOutText(text, widthU, options = {}, sizeU = 1) {
  const area = { xU: 0, yU: 0, widthU, heightU: 20 };
  const style = { font: 'label', sizeU, color: '#FFFFFF' };
  const block = fitText({ measurer }, text, area, style, { maxLineCount: 5, minSizeU: 1, ...options });
  const calls = [];
  block.draw({ drawText: (line, _origin, lineStyle) => calls.push({ line, sizeU: lineStyle.sizeU }) }, 1);
  return {
    lines: calls.map(({ line }) => line),
    sizeU: calls[0]?.sizeU,
    marginU: measureMarginU(block.box, area),
  };
}

test('lines are balanced, so no word stands alone on the last', () => {
  expect(layOutText('a long run in the hills', 20).lines).toEqual(['a long run', 'in the hills']);
});

test('a typed line break is kept', () => {
  expect(layOutText('Go\nAnna', 20).lines).toEqual(['Go', 'Anna']);
});

test('text shrinks before a word is broken', () => {
  const { lines, sizeU } = layOutText('Donaudampfschiff', 20, {}, 2);
  expect(lines).toEqual(['Donaudampfschiff']);
  expect(sizeU).toBeLessThanOrEqual(20 / 16);
});

test('text that does not fit at the smallest size ends in an ellipsis', () => {
  expect(layOutText('one two three four', 8, { maxLineCount: 1 }).lines).toEqual(['one two…']);
});

test('Japanese wraps without spaces, and no line starts with punctuation', () => {
  const { lines } = layOutText('朝の散歩、川沿いの道。', 4);
  expect(lines.join('')).toBe('朝の散歩、川沿いの道。');
  expect(lines.filter((line) => /^[、。]/.test(line))).toEqual([]);
});

test('joined emoji and flags are never split', () => {
  expect(layOutText('👩‍👩‍👧🚴🏽‍♀️🇨🇭', 1).lines).toEqual(['👩‍👩‍👧', '🚴🏽‍♀️', '🇨🇭']);
});

test('any text stays inside its area', () => {
  const property = fc.property(
    fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' }),
    fc.integer({ min: 4, max: 60 }),
    (text, widthU) => {
      expect(layOutText(text, widthU, {}, 4).marginU).toBeGreaterThan(-1e-9);
    },
  );
  fc.assert(property, { seed: 1 });
});
