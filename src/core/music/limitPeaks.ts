import { getAt, lerp } from '../basics/interpolation';
import { convertDecibelsToGain } from './loudness';
import { scaleSamples, sliceSamples, type ReadSamples, type StereoSamples } from './StereoSamples';

/** Leaves room for the overshoot of AAC and for peaks between samples. */
const PEAK_CEILING = convertDecibelsToGain(-2.5);

const BLOCK_SAMPLES = 128;
const ATTACK_BLOCKS = 2;
const RELEASE_BLOCKS = 24;

/** The gain at the start of each block, and one more for the end of the last. */
function computeGains({ left, right }: StereoSamples): number[] {
  const blockCount = left.length / BLOCK_SAMPLES;
  const gains = new Array<number>(blockCount + 1).fill(1);
  const addRamp = (firstIndex: number, direction: number, stepCount: number, lowestGain: number) => {
    for (let step = 0; step < stepCount; step++) {
      const index = firstIndex + direction * step;
      if (index < 0 || index > blockCount) return;
      gains[index] = Math.min(getAt(gains, index), lerp(lowestGain, 1, step / stepCount));
    }
  };

  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    let peak = 0;
    for (let index = blockIndex * BLOCK_SAMPLES; index < (blockIndex + 1) * BLOCK_SAMPLES; index++) {
      peak = Math.max(peak, Math.abs(left[index] ?? 0), Math.abs(right[index] ?? 0));
    }
    if (peak <= PEAK_CEILING) continue;
    addRamp(blockIndex, -1, ATTACK_BLOCKS, PEAK_CEILING / peak);
    addRamp(blockIndex + 1, 1, RELEASE_BLOCKS, PEAK_CEILING / peak);
  }
  return gains;
}

/** A look-ahead limiter. It reads a margin instead of keeping state, so a sample is the same in any range. */
export function limitPeaks(readInput: ReadSamples): ReadSamples {
  return async (firstSample, sampleCount) => {
    const inputStart = (Math.floor(firstSample / BLOCK_SAMPLES) - RELEASE_BLOCKS) * BLOCK_SAMPLES;
    const inputEnd = (Math.ceil((firstSample + sampleCount) / BLOCK_SAMPLES) + ATTACK_BLOCKS) * BLOCK_SAMPLES;
    const input = await readInput(inputStart, inputEnd - inputStart);
    const gains = computeGains(input);
    gains.slice(1).forEach((endGain, blockIndex) => {
      const startGain = getAt(gains, blockIndex);
      if (startGain === 1 && endGain === 1) return;
      const getGain = (index: number) => lerp(startGain, endGain, index / BLOCK_SAMPLES - blockIndex);
      scaleSamples(input, getGain, blockIndex * BLOCK_SAMPLES, (blockIndex + 1) * BLOCK_SAMPLES);
    });
    return sliceSamples(input, firstSample - inputStart, sampleCount);
  };
}
