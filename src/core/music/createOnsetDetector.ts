import FFT from 'fft.js';
import { AUDIO_SAMPLE_RATE_HZ, type StereoSamples } from './StereoSamples';

export const ONSET_RATE_HZ = 100;

/** Analysis at 12 kHz is cheaper, and discounts hi-hats, which often fall between the beats. */
const DECIMATION = 4;
const HOP_SAMPLES = AUDIO_SAMPLE_RATE_HZ / DECIMATION / ONSET_RATE_HZ;
const WINDOW_SAMPLES = 512;
/** FFT bins that bound bands of about half an octave, so that a bass drum counts as much as a cymbal. */
const BAND_EDGES = [1, 2, 3, 4, 6, 8, 11, 16, 23, 32, 45, 64, 91, 128, 181, 256];
/** Magnitudes are compressed by this power, so that quiet passages count without drowning the accents. */
const COMPRESSION_EXPONENT = 0.5;

const HANN_WINDOW = Array.from(
  { length: WINDOW_SAMPLES },
  (_unused, index) => Math.sin((Math.PI * index) / WINDOW_SAMPLES) ** 2,
);

/**
 * Returns a function that takes consecutive blocks, each a whole number of hops long, and gives the spectral flux of
 * each hop: how much new sound has started.
 */
export function createOnsetDetector(): (block: StereoSamples) => number[] {
  const fft = new FFT(WINDOW_SAMPLES);
  const recentSamples = new Float32Array(WINDOW_SAMPLES);
  const windowedSamples = new Float64Array(WINDOW_SAMPLES);
  const spectrum = new Float64Array(2 * WINDOW_SAMPLES);
  const bandLevels = new Float64Array(BAND_EDGES.length - 1);

  function appendHop({ left, right }: StereoSamples, offset: number): void {
    recentSamples.copyWithin(0, HOP_SAMPLES);
    for (let index = WINDOW_SAMPLES - HOP_SAMPLES; index < WINDOW_SAMPLES; index++) {
      let sum = 0;
      for (let step = 0; step < DECIMATION; step++, offset++)
        sum += (left[offset] ?? 0) + (right[offset] ?? 0);
      recentSamples[index] = sum;
    }
  }

  function measureFlux(): number {
    for (let index = 0; index < WINDOW_SAMPLES; index++) {
      windowedSamples[index] = (recentSamples[index] ?? 0) * (HANN_WINDOW[index] ?? 0);
    }
    fft.realTransform(spectrum, windowedSamples);
    let flux = 0;
    for (let band = 0; band < bandLevels.length; band++) {
      let energy = 0;
      const endIndex = 2 * (BAND_EDGES[band + 1] ?? 0);
      for (let index = 2 * (BAND_EDGES[band] ?? 0); index < endIndex; index++)
        energy += (spectrum[index] ?? 0) ** 2;
      const level = Math.sqrt(energy) ** COMPRESSION_EXPONENT;
      flux += Math.max(0, level - (bandLevels[band] ?? 0));
      bandLevels[band] = level;
    }
    return flux;
  }

  return (block) => {
    const strengths: number[] = [];
    for (let offset = 0; offset < block.left.length; offset += HOP_SAMPLES * DECIMATION) {
      appendHop(block, offset);
      strengths.push(measureFlux());
    }
    return strengths;
  };
}
