import { clamp, getAt, getFraction } from '../basics/interpolation';
import type { VideoS } from '../basics/units';

/** The flight is planned as series with one value per knot, at this fixed rate whatever the frame rate. */
export const KNOTS_PER_S = 10;

/** Three box filters in a row approximate a Gaussian, but with finite support. */
const BOX_PASS_COUNT = 3;

/** Eases from 0 to 1 with zero velocity and acceleration at both ends. */
export function easeBetween(from: number, to: number, value: number): number {
  const fraction = getFraction(value, from, to);
  return fraction ** 3 * (fraction * (6 * fraction - 15) + 10);
}

function getClamped(values: readonly number[], index: number): number {
  return values[clamp(index, 0, values.length - 1)] ?? NaN;
}

function getBoxRadius(radiusS: number): number {
  return Math.max(1, Math.round((radiusS * KNOTS_PER_S) / BOX_PASS_COUNT));
}

function applyBoxFilter(values: readonly number[], radius: number): number[] {
  let sum = 0;
  for (let index = -radius - 1; index < radius; index++) sum += getClamped(values, index);
  return values.map((_value, index) => {
    sum += getClamped(values, index + radius) - getClamped(values, index - radius - 1);
    return sum / (2 * radius + 1);
  });
}

/** A centred, bell-shaped average over ±`radiusS`; the series is held constant past its ends. */
export function smoothKnots(values: readonly number[], radiusS: number): readonly number[] {
  let smoothed = values;
  for (let pass = 0; pass < BOX_PASS_COUNT; pass++)
    smoothed = applyBoxFilter(smoothed, getBoxRadius(radiusS));
  return smoothed;
}

/**
 * A smooth series that is nowhere below the non-negative `values`, and is 0 further than 2 × `radiusS` from any
 * positive value. It turns a hard requirement into a move that starts early and ends late.
 */
export function computeEnvelope(values: readonly number[], radiusS: number): readonly number[] {
  const radius = BOX_PASS_COUNT * getBoxRadius(radiusS);
  const maxima = values.map(() => 0);
  values.forEach((value, index) => {
    if (value <= 0) return;
    const lastIndex = Math.min(values.length - 1, index + radius);
    for (let nearIndex = Math.max(0, index - radius); nearIndex <= lastIndex; nearIndex++) {
      maxima[nearIndex] = Math.max(value, maxima[nearIndex] ?? 0);
    }
  });
  return smoothKnots(maxima, radiusS);
}

/** Evaluates the cubic B-spline of `values`, which starts at the first value and has continuous acceleration. */
export function sampleKnots(values: readonly number[], videoS: VideoS): number {
  const position = clamp(videoS * KNOTS_PER_S, 0, values.length - 1);
  const index = Math.min(Math.floor(position), values.length - 2);
  const fraction = position - index;
  const from = getAt(values, index);
  const to = getAt(values, index + 1);
  const before = values[index - 1] ?? 2 * from - to;
  const after = values[index + 2] ?? 2 * to - from;
  const fromCurvature = before - 2 * from + to;
  const toCurvature = from - 2 * to + after;
  return (
    from + (to - from) * fraction + (fromCurvature * (1 - fraction) ** 3 + toCurvature * fraction ** 3) / 6
  );
}
