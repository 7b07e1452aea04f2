import { smoothstep } from '../../src/core/basics/interpolation';
import { PHRASE_LEAD_IN_S } from '../../src/core/music/bundledTracks';
import { createBiquadFilter, type BiquadCoefficients } from '../../src/core/music/createBiquadFilter';
import { convertDecibelsToGain } from '../../src/core/music/loudness';
import {
  addSamples,
  AUDIO_SAMPLE_RATE_HZ,
  createSilence,
  scaleSamples,
  toSampleCount,
  type StereoSamples,
} from '../../src/core/music/StereoSamples';

const TREBLE_SHELF_HZ = 3000;
const ECHO_DELAY_BEATS = 0.75;
const ECHO_FEEDBACK = 0.45;
const ECHO_COUNT = 4;
const DUCKING_ATTACK_BEATS = 0.03;
const DUCKING_RELEASE_BEATS = 0.55;

function applyFilter({ left, right }: StereoSamples, coefficients: BiquadCoefficients): StereoSamples {
  return { left: createBiquadFilter(coefficients)(left), right: createBiquadFilter(coefficients)(right) };
}

/** The prewarped frequency of the bilinear transform. */
function warpFrequency(frequencyHz: number): number {
  return Math.tan((Math.PI * frequencyHz) / AUDIO_SAMPLE_RATE_HZ);
}

function applyGain(input: StereoSamples, getGain: (index: number) => number): StereoSamples {
  const output = createSilence(input.left.length);
  addSamples(output, input, 0);
  scaleSamples(output, getGain);
  return output;
}

/** A second-order Butterworth filter. */
export function applyHighPass(input: StereoSamples, cutoffHz: number): StereoSamples {
  const warped = warpFrequency(cutoffHz);
  const scale = 1 / (1 + Math.SQRT2 * warped + warped ** 2);
  return applyFilter(input, {
    b0: scale,
    b1: -2 * scale,
    b2: scale,
    a1: 2 * (warped ** 2 - 1) * scale,
    a2: (1 - Math.SQRT2 * warped + warped ** 2) * scale,
  });
}

/** A first-order shelf. */
export function applyTreble(input: StereoSamples, gainDb: number): StereoSamples {
  const gain = convertDecibelsToGain(gainDb);
  const warped = warpFrequency(TREBLE_SHELF_HZ) * Math.sqrt(gain);
  const scale = 1 / (1 + warped);
  return applyFilter(input, {
    b0: (warped + gain) * scale,
    b1: (warped - gain) * scale,
    b2: 0,
    a1: (warped - 1) * scale,
    a2: 0,
  });
}

/** Constant-power panning. */
export function applyPan({ left, right }: StereoSamples, pan: number): StereoSamples {
  const leftGain = Math.sqrt(1 - pan);
  const rightGain = Math.sqrt(1 + pan);
  return { left: left.map((sample) => sample * leftGain), right: right.map((sample) => sample * rightGain) };
}

/** Repeats that alternate between left and right. */
export function applyEcho(input: StereoSamples, level: number, beatS: number): StereoSamples {
  const output = applyGain(input, () => 1);
  for (let index = 0; index < ECHO_COUNT; index++) {
    const delaySamples = toSampleCount((index + 1) * ECHO_DELAY_BEATS * beatS);
    const gain = level * ECHO_FEEDBACK ** index;
    addSamples(output, applyPan(input, index % 2 === 0 ? -0.9 : 0.9), delaySamples, gain);
  }
  return output;
}

export function applyDucking(
  input: StereoSamples,
  depth: number,
  beatS: number,
  beatCount: number,
): StereoSamples {
  return applyGain(input, (index) => {
    const beat = (index / AUDIO_SAMPLE_RATE_HZ - PHRASE_LEAD_IN_S) / beatS + DUCKING_ATTACK_BEATS;
    if (beat < 0 || beat >= beatCount) return 1;
    const phase = beat % 1;
    const dip =
      smoothstep(0, DUCKING_ATTACK_BEATS, phase) -
      smoothstep(DUCKING_ATTACK_BEATS, DUCKING_RELEASE_BEATS, phase);
    return 1 - depth * dip;
  });
}
