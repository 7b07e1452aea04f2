import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeEnvelope, sampleKnots, smoothKnots } from './smoothing';

const RAMP = Array.from({ length: 100 }, (_value, index) => 2 * index);

test('an envelope is nowhere below its values', () => {
  const arbitraryValues = fc.array(fc.oneof(fc.constant(0), fc.nat(1000)), { minLength: 1, maxLength: 200 });
  fc.assert(
    fc.property(arbitraryValues, fc.constantFrom(0.3, 0.9, 2.7), (values, radiusS) =>
      computeEnvelope(values, radiusS).every((value, index) => value >= values[index] - 1e-9),
    ),
    { seed: 1 },
  );
});

test('an envelope is zero beyond twice its radius', () => {
  const envelope = computeEnvelope(
    RAMP.map((_value, index) => Number(index === 50)),
    0.9,
  );
  expect([envelope[31], envelope[69]]).toEqual([expect.closeTo(0, 9), expect.closeTo(0, 9)]);
});

test('smoothing is centred, so it does not delay steady motion', () => {
  expect(smoothKnots(RAMP, 3)[50]).toBeCloseTo(100);
});

test('the spline starts exactly at the first knot', () => {
  expect(sampleKnots([7, 3, 20, 1], 0)).toBe(7);
});

test('the spline reproduces steady motion between knots', () => {
  expect(sampleKnots(RAMP, 1.25)).toBeCloseTo(25);
});
