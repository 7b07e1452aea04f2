import { getAt } from '../../src/core/basics/interpolation';

const BASE_HEIGHT_M = -10_000;
const HEIGHT_STEP_M = 0.1;

/** Mapbox Terrain-RGB, three bytes a pixel. */
export function encodeHeights(heightsM: Float32Array): Uint8Array {
  const pixels = new Uint8Array(heightsM.length * 3);
  heightsM.forEach((heightM, index) => {
    const stepCount = Math.round((heightM - BASE_HEIGHT_M) / HEIGHT_STEP_M);
    pixels[index * 3] = stepCount >> 16;
    pixels[index * 3 + 1] = stepCount >> 8;
    pixels[index * 3 + 2] = stepCount;
  });
  return pixels;
}

export function decodeHeights(pixels: Uint8Array): Float32Array {
  return new Float32Array(pixels.length / 3).map((_zero, index) => {
    const stepCount =
      (getAt(pixels, index * 3) << 16) | (getAt(pixels, index * 3 + 1) << 8) | getAt(pixels, index * 3 + 2);
    return BASE_HEIGHT_M + stepCount * HEIGHT_STEP_M;
  });
}
