import { getAt } from '../../basics/interpolation';

// A phase counts cycles: 0 and 1 are the same moment of a gait.

/** A cosine that peaks at whole phases. */
export function sampleWave(phase: number): number {
  return Math.cos(2 * Math.PI * phase);
}

/** A closed Catmull-Rom spline through evenly spaced `keyframes`. */
export function sampleCycle(keyframes: readonly number[], phase: number): number {
  const position = (phase - Math.floor(phase)) * keyframes.length;
  const index = Math.floor(position);
  const getKeyframe = (offset: number) =>
    getAt(keyframes, (index + offset + keyframes.length) % keyframes.length);
  const start = getKeyframe(0);
  const change = getKeyframe(1) - start;
  const startSlope = (getKeyframe(1) - getKeyframe(-1)) / 2;
  const endSlope = (getKeyframe(2) - start) / 2;
  const fraction = position - index;
  return (
    start +
    startSlope * fraction +
    (3 * change - 2 * startSlope - endSlope) * fraction ** 2 +
    (startSlope + endSlope - 2 * change) * fraction ** 3
  );
}
