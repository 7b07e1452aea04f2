import FFT from 'fft.js';
import { getAt, smoothstep } from '../../src/core/basics/interpolation';
import { AUDIO_SAMPLE_RATE_HZ, toSampleCount, type StereoSamples } from '../../src/core/music/StereoSamples';
import { applyHighPass } from './effects';

/** Longer than a phrase plus the impulse response, so that the circular convolution does not wrap. */
const FFT_SIZE = 2 ** 20;
const PRE_DELAY_S = 0.018;
const BUILD_UP_S = 0.03;
const LOW_CUT_HZ = 180;
/** Air absorbs treble, so the tail's bandwidth narrows from the first of these to the second. */
const INITIAL_BANDWIDTH_HZ = 8000;
const FINAL_BANDWIDTH_HZ = 900;

/** Decaying noise of unit energy. */
function createImpulseResponse(reverbTimeS: number, getRandom: () => number): Float32Array {
  let filteredNoise = 0;
  const response = new Float32Array(toSampleCount(reverbTimeS)).map((_zero, index) => {
    const timeS = index / AUDIO_SAMPLE_RATE_HZ;
    const progress = timeS / reverbTimeS;
    const bandwidthHz = INITIAL_BANDWIDTH_HZ * (FINAL_BANDWIDTH_HZ / INITIAL_BANDWIDTH_HZ) ** progress;
    const smoothing = 1 - Math.exp((-2 * Math.PI * bandwidthHz) / AUDIO_SAMPLE_RATE_HZ);
    filteredNoise += smoothing * (getRandom() - 0.5 - filteredNoise);
    return filteredNoise * smoothstep(PRE_DELAY_S, PRE_DELAY_S + BUILD_UP_S, timeS) * 1000 ** -progress;
  });
  const magnitude = Math.sqrt(response.reduce((energy, sample) => energy + sample ** 2, 0));
  return response.map((sample) => sample / magnitude);
}

/** A convolution reverb. The returned function gives the reverberation alone. */
export function createReverb(
  reverbTimeS: number,
  getRandom: () => number,
): (input: StereoSamples) => StereoSamples {
  const fft = new FFT(FFT_SIZE);

  function computeSpectrum(samples: Float32Array): Float64Array {
    const padded = new Float64Array(FFT_SIZE);
    const spectrum = new Float64Array(2 * FFT_SIZE);
    padded.set(samples);
    fft.realTransform(spectrum, padded);
    fft.completeSpectrum(spectrum);
    return spectrum;
  }

  function convolveSamples(samples: Float32Array, response: Float64Array): Float32Array<ArrayBuffer> {
    const spectrum = computeSpectrum(samples);
    for (let index = 0; index < spectrum.length; index += 2) {
      const real = getAt(spectrum, index);
      const imaginary = getAt(spectrum, index + 1);
      spectrum[index] = real * getAt(response, index) - imaginary * getAt(response, index + 1);
      spectrum[index + 1] = real * getAt(response, index + 1) + imaginary * getAt(response, index);
    }
    const output = new Float64Array(2 * FFT_SIZE);
    fft.inverseTransform(output, spectrum);
    return samples.map((_sample, index) => getAt(output, 2 * index));
  }

  const leftResponse = computeSpectrum(createImpulseResponse(reverbTimeS, getRandom));
  const rightResponse = computeSpectrum(createImpulseResponse(reverbTimeS, getRandom));
  return (input) => {
    const { left, right } = applyHighPass(input, LOW_CUT_HZ);
    return { left: convolveSamples(left, leftResponse), right: convolveSamples(right, rightResponse) };
  };
}
