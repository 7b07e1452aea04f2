import type { TerrainSource } from '../maps/MapProvider';

/** A square of quantized heights in rows from north to south, each at the centre of its pixel. */
export interface HeightTile {
  readonly samples: Uint16Array;
  readonly minSample: number;
  readonly maxSample: number;
}

const LOWEST_HEIGHT_M = -500;
const SAMPLE_STEPS_PER_M = 6;
const MAX_SAMPLE = 0xffff;

/** A pixel's height is `offsetM + stepM * rgb`. */
const ENCODINGS = {
  mapbox: { offsetM: -10_000, stepM: 0.1, minHeightM: LOWEST_HEIGHT_M },
  // Terrarium includes sea depths, which would turn every coast into a cliff.
  terrarium: { offsetM: -32_768, stepM: 1 / 256, minHeightM: 0 },
} as const;

function toSample(heightM: number): number {
  return (heightM - LOWEST_HEIGHT_M) * SAMPLE_STEPS_PER_M;
}

export function toHeightM(sample: number): number {
  return sample / SAMPLE_STEPS_PER_M + LOWEST_HEIGHT_M;
}

/** `pixels` holds `channelCount` bytes for each pixel, the first three being red, green and blue. */
export function decodeHeightTile(
  pixels: ArrayLike<number>,
  channelCount: number,
  encoding: TerrainSource['encoding'],
): HeightTile {
  const { offsetM, stepM, minHeightM } = ENCODINGS[encoding];
  // The half makes truncation round to the nearest sample.
  const sampleOffset = toSample(offsetM) + 0.5;
  const sampleStep = stepM * SAMPLE_STEPS_PER_M;
  const lowestSample = toSample(minHeightM);
  const samples = new Uint16Array(pixels.length / channelCount);
  let minSample = MAX_SAMPLE;
  let maxSample = 0;
  for (let index = 0, offset = 0; index < samples.length; index++, offset += channelCount) {
    const rgb = ((pixels[offset] ?? 0) << 16) | ((pixels[offset + 1] ?? 0) << 8) | (pixels[offset + 2] ?? 0);
    const sample = Math.min(MAX_SAMPLE, Math.max(lowestSample, (sampleOffset + sampleStep * rgb) | 0));
    samples[index] = sample;
    if (sample < minSample) minSample = sample;
    if (sample > maxSample) maxSample = sample;
  }
  return { samples, minSample, maxSample };
}

export function createSeaLevelTile(sizePx: number): HeightTile {
  const sample = toSample(0);
  return { samples: new Uint16Array(sizePx * sizePx).fill(sample), minSample: sample, maxSample: sample };
}
