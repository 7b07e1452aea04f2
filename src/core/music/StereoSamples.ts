export const AUDIO_SAMPLE_RATE_HZ = 48_000;

/** Two channels of equal length at `AUDIO_SAMPLE_RATE_HZ`. */
export interface StereoSamples {
  readonly left: Float32Array<ArrayBuffer>;
  readonly right: Float32Array<ArrayBuffer>;
}

/** Reads any range, in any order, into new arrays. Samples outside the audio are silent. */
export type ReadSamples = (firstSample: number, sampleCount: number) => Promise<StereoSamples>;

export function toSampleCount(durationS: number): number {
  return Math.round(durationS * AUDIO_SAMPLE_RATE_HZ);
}

export function createSilence(sampleCount: number): StereoSamples {
  return { left: new Float32Array(sampleCount), right: new Float32Array(sampleCount) };
}

/** A view that shares the memory of `samples`. */
export function sliceSamples(
  { left, right }: StereoSamples,
  firstSample: number,
  sampleCount: number,
): StereoSamples {
  const endSample = firstSample + sampleCount;
  return { left: left.subarray(firstSample, endSample), right: right.subarray(firstSample, endSample) };
}

/** Adds `source` to `target` from `targetOffset` on. Whatever falls outside `target` is dropped. */
export function addSamples(
  target: StereoSamples,
  source: StereoSamples,
  targetOffset: number,
  gain = 1,
): void {
  const endIndex = Math.min(source.left.length, target.left.length - targetOffset);
  for (const channel of ['left', 'right'] as const) {
    const targetChannel = target[channel];
    const sourceChannel = source[channel];
    for (let index = Math.max(0, -targetOffset); index < endIndex; index++) {
      targetChannel[targetOffset + index] =
        (targetChannel[targetOffset + index] ?? 0) + (sourceChannel[index] ?? 0) * gain;
    }
  }
}

/** Multiplies the samples from `startIndex` to `endIndex` in place. */
export function scaleSamples(
  { left, right }: StereoSamples,
  getGain: (index: number) => number,
  startIndex = 0,
  endIndex = Infinity,
): void {
  for (let index = Math.max(0, startIndex); index < Math.min(endIndex, left.length); index++) {
    const gain = getGain(index);
    left[index] = (left[index] ?? 0) * gain;
    right[index] = (right[index] ?? 0) * gain;
  }
}

export interface Fades {
  readonly sampleCount: number;
  readonly fadeInS: number;
  readonly fadeOutS: number;
}

/**
 * Fades a sound linearly at each end, in place, and silences what lies beyond. `samples` is its part from `firstSample`
 * on. A fade-out and an equal fade-in that overlap sum to 1.
 */
export function applyFades(
  samples: StereoSamples,
  firstSample: number,
  { sampleCount, fadeInS, fadeOutS }: Fades,
): void {
  const fadeInSteps = toSampleCount(fadeInS) + 1;
  const fadeOutSteps = toSampleCount(fadeOutS) + 1;
  const getGain = (index: number) =>
    Math.max(
      0,
      Math.min(
        1,
        (firstSample + index + 1) / fadeInSteps,
        (sampleCount - firstSample - index) / fadeOutSteps,
      ),
    );
  scaleSamples(samples, getGain, 0, fadeInSteps - firstSample);
  scaleSamples(samples, getGain, Math.max(fadeInSteps, sampleCount - fadeOutSteps) - firstSample);
}
