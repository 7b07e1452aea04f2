import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeContrast, createPlatePalette, ensureContrast, NAVY, PAPER, pickTextColor } from './palettes';

const anyColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

test('black on white has the greatest contrast, 21', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('text reads on a block of any route colour', () => {
  fc.assert(
    fc.property(anyColor, (color) => computeContrast(pickTextColor(color), color) >= 3),
    { seed: 1 },
  );
});

test.each([NAVY, PAPER])('any route colour is adjusted until it stands out on %s', (plate) => {
  fc.assert(
    fc.property(anyColor, (color) => computeContrast(ensureContrast(color, plate), plate) >= 3),
    { seed: 1 },
  );
});

test.each([NAVY, PAPER])('small text in any route colour has a contrast of 4.5 on %s', (plate) => {
  fc.assert(
    fc.property(
      anyColor,
      (color) => computeContrast(createPlatePalette(plate, color).accentText, plate) >= 4.5,
    ),
    { seed: 1 },
  );
});
