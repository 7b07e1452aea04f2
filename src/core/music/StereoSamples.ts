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
  getGain: (sourceIndex: number) => number,
): void {
  const endIndex = Math.min(source.left.length, target.left.length - targetOffset);
  for (let sourceIndex = Math.max(0, -targetOffset); sourceIndex < endIndex; sourceIndex++) {
    const gain = getGain(sourceIndex);
    const targetIndex = targetOffset + sourceIndex;
    target.left[targetIndex] = (target.left[targetIndex] ?? 0) + (source.left[sourceIndex] ?? 0) * gain;
    target.right[targetIndex] = (target.right[targetIndex] ?? 0) + (source.right[sourceIndex] ?? 0) * gain;
  }
}

/** A linear fade at each end of `sampleCount` samples. A fade-out and an equal fade-in that overlap sum to 1. */
export function createFadeEnvelope(
  sampleCount: number,
  fadeInS: number,
  fadeOutS: number,
): (index: number) => number {
  const fadeInSteps = toSampleCount(fadeInS) + 1;
  const fadeOutSteps = toSampleCount(fadeOutS) + 1;
  return (index) => Math.max(0, Math.min(1, (index + 1) / fadeInSteps, (sampleCount - index) / fadeOutSteps));
}
