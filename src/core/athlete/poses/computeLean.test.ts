import { expect, test } from 'vitest';
import { computeLean } from './computeLean';
import { computeMotion } from './computeMotion';

function getLean({ action = 'move', sport, gradient = 0, turnRateDegPerS = 0 }) {
  return computeLean({ gradient, turnRateDegPerS }, computeMotion([{ action, sport, startS: 0 }], 1));
}

test('a runner leans into a climb', () => {
  expect(getLean({ sport: 'run', gradient: 0.15 }).leanDeg).toBeGreaterThan(2);
});

test('a bicycle points up a climb at its angle', () => {
  expect(getLean({ sport: 'ride', gradient: 0.1 }).leanDeg).toBeCloseTo(-5.7, 0);
});

test('a rider leans into a turn, by at most 20 degrees', () => {
  expect(getLean({ sport: 'ride', turnRateDegPerS: 30 }).rollDeg).toBeGreaterThan(3);
  expect(getLean({ sport: 'ride', turnRateDegPerS: -5000 }).rollDeg).toBeCloseTo(-20);
});

test('a resting athlete stands upright on a slope', () => {
  expect(getLean({ action: 'stand', sport: 'run', gradient: 0.3 }).leanDeg).toBe(0);
});
