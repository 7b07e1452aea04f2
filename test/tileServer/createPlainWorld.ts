import type { MapStyle } from '../../src/core/maps/MapProvider';
import { TILE_SIZE_PX, type World } from './World';

const MEAN_HEIGHT_M = 500;
const HILL_HEIGHT_M = 60;
/** Each is a wave whose length is one tile of that zoom. */
const HILL_ZOOMS = [11, 13];
const PATTERN_ZOOMS = [10, 13, 16, 19];
const PATTERN_CONTRAST = 7;
const MIN_WAVELENGTH_PX = 8;

const COLORS: Readonly<Record<MapStyle, readonly [number, number, number]>> = {
  satellite: [84, 112, 64],
  satLabels: [96, 112, 76],
  standard: [214, 216, 200],
  dark: [44, 46, 52],
};

/** The sum of the waves along one side of a tile. */
function sampleWaves(waveZooms: readonly number[], zoom: number, tileIndex: number): number[] {
  const visibleZooms = waveZooms.filter(
    (waveZoom) => TILE_SIZE_PX * 2 ** (zoom - waveZoom) >= MIN_WAVELENGTH_PX,
  );
  return Array.from({ length: TILE_SIZE_PX }, (_unused, pixelIndex) => {
    const position = (tileIndex + (pixelIndex + 0.5) / TILE_SIZE_PX) / 2 ** zoom;
    return visibleZooms.reduce((sum, waveZoom) => sum + Math.sin(2 * Math.PI * position * 2 ** waveZoom), 0);
  });
}

/** Gentle hills under a soft plaid pattern. */
export function createPlainWorld(): World {
  return {
    getHeightsM({ zoom, x, y }) {
      const heightsM = new Float32Array(TILE_SIZE_PX ** 2);
      const columnWaves = sampleWaves(HILL_ZOOMS, zoom, x);
      let offset = 0;
      for (const rowWave of sampleWaves(HILL_ZOOMS, zoom, y)) {
        for (const columnWave of columnWaves)
          heightsM[offset++] = MEAN_HEIGHT_M + HILL_HEIGHT_M * (rowWave + columnWave);
      }
      return Promise.resolve(heightsM);
    },
    getPixels({ zoom, x, y }, style) {
      const [red, green, blue] = COLORS[style];
      const pixels = new Uint8ClampedArray(TILE_SIZE_PX ** 2 * 3);
      const columnWaves = sampleWaves(PATTERN_ZOOMS, zoom, x);
      let offset = 0;
      for (const rowWave of sampleWaves(PATTERN_ZOOMS, zoom, y)) {
        for (const columnWave of columnWaves) {
          const brightness = PATTERN_CONTRAST * (rowWave + columnWave);
          pixels[offset++] = red + brightness;
          pixels[offset++] = green + brightness;
          pixels[offset++] = blue + brightness;
        }
      }
      return Promise.resolve(pixels);
    },
  };
}
