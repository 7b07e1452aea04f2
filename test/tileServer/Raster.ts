/** A square grid in rows from the north, with `channelCount` interleaved values a cell. */
export interface Raster {
  readonly size: number;
  readonly channelCount: number;
  readonly values: Float32Array;
}

/** The cells that `upsampleRaster` consumes at each edge. */
export const UPSAMPLE_MARGIN = 2;

export function createRaster(size: number, channelCount = 1): Raster {
  return { size, channelCount, values: new Float32Array(size * size * channelCount) };
}

/** Catmull-Rom interpolation a quarter of the way from `values[index]` to `values[index + step]`. */
function interpolateQuarter(values: Float32Array, index: number, step: number): number {
  return (
    (-9 * (values[index - step] ?? 0) +
      111 * (values[index] ?? 0) +
      29 * (values[index + step] ?? 0) -
      3 * (values[index + 2 * step] ?? 0)) /
    128
  );
}

/** Doubles the resolution of all but the margin. Values stay at cell centres, so neighbouring rasters join. */
export function upsampleRaster({ size, channelCount, values }: Raster): Raster {
  const result = createRaster(2 * (size - 2 * UPSAMPLE_MARGIN), channelCount);
  const rowLength = result.size * channelCount;

  const widened = new Float32Array(size * rowLength);
  for (let row = 0, offset = 0; row < size; row++) {
    for (let column = 0; column < result.size; column++) {
      const sourceIndex = (row * size + UPSAMPLE_MARGIN + (column >> 1)) * channelCount;
      const step = column % 2 === 0 ? -channelCount : channelCount;
      for (let channel = 0; channel < channelCount; channel++) {
        widened[offset++] = interpolateQuarter(values, sourceIndex + channel, step);
      }
    }
  }
  for (let row = 0, offset = 0; row < result.size; row++) {
    const sourceIndex = (UPSAMPLE_MARGIN + (row >> 1)) * rowLength;
    const step = row % 2 === 0 ? -rowLength : rowLength;
    for (let index = 0; index < rowLength; index++) {
      result.values[offset++] = interpolateQuarter(widened, sourceIndex + index, step);
    }
  }
  return result;
}
