import { createBiquadFilter } from './createBiquadFilter';
import type { StereoSamples } from './StereoSamples';

/** What Instagram and YouTube normalize to. */
export const TARGET_LOUDNESS_LUFS = -14;

// The gates, the offset and the K-weighting filters at 48 kHz are those of ITU-R BS.1770.
export const SILENCE_LUFS = -70;
const RELATIVE_GATE_LU = -10;
const OFFSET_LU = -0.691;
const HIGH_SHELF = {
  b0: 1.53512485958697,
  b1: -2.69169618940638,
  b2: 1.19839281085285,
  a1: -1.69065929318241,
  a2: 0.73248077421585,
};
const HIGH_PASS = { b0: 1, b1: -2, b2: 1, a1: -1.99004745483398, a2: 0.99007225036621 };

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

function createPowerMeter(): (samples: Float32Array) => number {
  const applyHighShelf = createBiquadFilter(HIGH_SHELF);
  const applyHighPass = createBiquadFilter(HIGH_PASS);
  return (samples) => {
    let energy = 0;
    for (const sample of applyHighPass(applyHighShelf(samples))) energy += sample * sample;
    return energy / samples.length;
  };
}

/** Returns a function that measures consecutive blocks, in LUFS. The result is at least `SILENCE_LUFS`. */
export function createLoudnessMeter(): (block: StereoSamples) => number {
  const measureLeft = createPowerMeter();
  const measureRight = createPowerMeter();
  return ({ left, right }) =>
    Math.max(SILENCE_LUFS, OFFSET_LU + 10 * Math.log10(measureLeft(left) + measureRight(right)));
}

function averageLevelsAbove(levelsLufs: readonly number[], gateLufs: number): number {
  const powers = levelsLufs.filter((level) => level > gateLufs).map((level) => 10 ** (level / 10));
  if (powers.length === 0) return SILENCE_LUFS;
  return 10 * Math.log10(powers.reduce((sum, power) => sum + power) / powers.length);
}

/** The gated loudness of blocks of equal length. */
export function integrateLoudness(levelsLufs: readonly number[]): number {
  const relativeGateLufs = averageLevelsAbove(levelsLufs, SILENCE_LUFS) + RELATIVE_GATE_LU;
  return averageLevelsAbove(levelsLufs, Math.max(SILENCE_LUFS, relativeGateLufs));
}
