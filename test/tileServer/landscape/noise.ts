import { getFraction } from '../../../src/core/basics/interpolation';
import { WORLD_SIZE, type Field, type Grid } from './Grid';

interface NoiseBand {
  readonly seed: number;
  /** Both are powers of two, so that the noise joins at the date line. */
  readonly maxWavelength: number;
  readonly minWavelength: number;
  /** The amplitude of each octave relative to the one before. */
  readonly persistence: number;
  /** The noise repeats at this distance on both axes. */
  readonly period?: number;
}

/** A repeatable value in 0..1 for three integers. */
export function getHash(first: number, second: number, seed: number): number {
  let bits = Math.imul(first, 0x27d4eb2d) ^ Math.imul(second, 0x165667b1) ^ Math.imul(seed, 0x2c1b3c6d);
  bits = Math.imul(bits ^ (bits >>> 15), 0x297a2d39);
  bits = Math.imul(bits ^ (bits >>> 13), 0x5bd1e995);
  return (bits >>> 8) / 0x1000000;
}

/** Fades out the octaves that are too fine for `grid`, so that a tile looks like its children scaled down. */
export function getOctaveWeight(wavelength: number, grid: Grid): number {
  return getFraction(wavelength / grid.step, 0.5, 2);
}

/** Adds one octave of gradient noise, in about -1..1 times `amplitude`. */
function addOctave(
  field: Field,
  { left, top, step, size }: Grid,
  wavelength: number,
  amplitude: number,
  { seed, period = WORLD_SIZE }: NoiseBand,
) {
  const cellMask = period / wavelength - 1;
  const firstX = left / wavelength + getHash(wavelength, 0, seed);
  const firstY = top / wavelength + getHash(wavelength, 1, seed);
  const latticeStep = step / wavelength;

  for (let row = 0, index = 0; row < size; row++) {
    const cellY = Math.floor(firstY + row * latticeStep);
    const offsetY = firstY + row * latticeStep - cellY;
    const southWeight = offsetY * offsetY * (3 - 2 * offsetY);
    // Along a row, each side of a lattice cell contributes a linear function of x.
    let loadedCellX = Math.floor(firstX) - 2;
    let westSlope = 0;
    let westValue = 0;
    let eastSlope = 0;
    let eastValue = 0;
    for (let column = 0; column < size; column++, index++) {
      const x = firstX + column * latticeStep;
      while (loadedCellX + 1 <= x) {
        const cellX = (++loadedCellX + 1) & cellMask;
        const north = getHash(cellX, cellY & cellMask, seed + wavelength);
        const south = getHash(cellX, (cellY + 1) & cellMask, seed + wavelength);
        westSlope = eastSlope;
        westValue = eastValue;
        eastSlope = north + (south - north) * southWeight - 0.5;
        eastValue =
          (deriveHash(north) - 0.5) * offsetY * (1 - southWeight) +
          (deriveHash(south) - 0.5) * (offsetY - 1) * southWeight;
      }
      const offsetX = x - loadedCellX;
      const west = westValue + westSlope * offsetX;
      const east = eastValue + eastSlope * (offsetX - 1);
      field[index] =
        (field[index] ?? 0) + 3 * amplitude * (west + (east - west) * offsetX * offsetX * (3 - 2 * offsetX));
    }
  }
}

/** A further value in 0..1 from the lower bits of `hash`. It can be applied three times. */
export function deriveHash(hash: number): number {
  return hash * 64 - Math.floor(hash * 64);
}

export function createNoise(grid: Grid, band: NoiseBand): Field {
  const { maxWavelength, minWavelength, persistence } = band;
  const field = new Float32Array(grid.size ** 2);
  for (let wavelength = maxWavelength, amplitude = 1; wavelength >= minWavelength; wavelength /= 2) {
    const weight = getOctaveWeight(wavelength, grid);
    if (weight > 0) addOctave(field, grid, wavelength, amplitude * weight, band);
    amplitude *= persistence;
  }
  return field;
}
