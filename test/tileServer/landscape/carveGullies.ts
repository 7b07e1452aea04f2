import { computeGradient, WORLD_SIZE, type Field, type Grid } from './Grid';
import { getHash, getOctaveWeight } from './noise';

const WAVELENGTHS = [1024, 512, 256, 128, 64];
/** The slope of a gully's sides, relative to the slope that it runs down. */
const SIDE_STEEPNESS = [0.7, 0.65, 0.5, 0.36, 0.24];
/** On ground flatter than this, gullies widen and fade, since it has no clear direction. */
const FLAT_SLOPE = 0.22;
const MAX_SLOPE = 0.7;

const TABLE_SIZE = 4096;
const SINES = Float32Array.from({ length: TABLE_SIZE }, (_unused, index) =>
  Math.sin((2 * Math.PI * index) / TABLE_SIZE),
);
/** Nearly a triangle wave, so that crests and beds are sharp. Directions follow the sine, which has no jumps. */
const PROFILES = SINES.map((sine) => 0.85 * Math.asin(0.995 * sine));

/**
 * Imitates erosion, in place. Each octave adds waves whose crests run down the slope that the coarser octaves have
 * left, so gullies branch. A wave is anchored at each corner of a lattice cell, and the four are blended.
 */
export function carveGullies(heightsM: Field, grid: Grid): void {
  const { left, top, step, size } = grid;
  const { east, south } = computeGradient(heightsM, grid);

  WAVELENGTHS.forEach((wavelength, octave) => {
    const steepness = (SIDE_STEEPNESS[octave] ?? 0) * getOctaveWeight(wavelength / 1.5, grid);
    if (steepness === 0) return;
    const columnMask = WORLD_SIZE / wavelength - 1;
    const phases = new Float32Array(4);
    for (let row = 0, index = 0; row < size; row++) {
      const cellY = Math.floor((top + row * step) / wavelength);
      const offsetY = (top + row * step) / wavelength - cellY;
      const southWeight = offsetY * offsetY * (3 - 2 * offsetY);
      for (let column = 0, loadedCellX = NaN; column < size; column++, index++) {
        const cellX = Math.floor((left + column * step) / wavelength);
        const offsetX = (left + column * step) / wavelength - cellX;
        const eastWeight = offsetX * offsetX * (3 - 2 * offsetX);
        if (cellX !== loadedCellX) {
          loadedCellX = cellX;
          for (let corner = 0; corner < 4; corner++)
            phases[corner] = getHash((cellX + (corner & 1)) & columnMask, cellY + (corner >> 1), wavelength);
        }

        const eastSlope = east[index] ?? 0;
        const southSlope = south[index] ?? 0;
        const squaredSlope = eastSlope * eastSlope + southSlope * southSlope;
        const scale = 1 / Math.sqrt(squaredSlope + FLAT_SLOPE * FLAT_SLOPE);
        const acrossX = southSlope * scale;
        const acrossY = -eastSlope * scale;
        let wave = 0;
        let waveSlope = 0;
        for (let corner = 0; corner < 4; corner++) {
          const weight =
            (corner & 1 ? eastWeight : 1 - eastWeight) * (corner >> 1 ? southWeight : 1 - southWeight);
          const phase =
            (phases[corner] ?? 0) + (offsetX - (corner & 1)) * acrossX + (offsetY - (corner >> 1)) * acrossY;
          const tableIndex = (phase * TABLE_SIZE) | 0;
          wave += weight * (PROFILES[tableIndex & (TABLE_SIZE - 1)] ?? 0);
          waveSlope += weight * (SINES[(tableIndex + TABLE_SIZE / 4) & (TABLE_SIZE - 1)] ?? 0);
        }

        const sideSlope = steepness * Math.min(MAX_SLOPE, squaredSlope * scale);
        heightsM[index] = (heightsM[index] ?? 0) + (wave * sideSlope * wavelength) / (2 * Math.PI);
        east[index] = eastSlope + waveSlope * sideSlope * acrossX;
        south[index] = southSlope + waveSlope * sideSlope * acrossY;
      }
    }
  });
}
