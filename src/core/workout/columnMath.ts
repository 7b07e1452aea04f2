// These loops run over every sample. They read with `?? NaN`, since a call to `getAt` is slow without a JIT.

/** The value below which `fraction` of `values` lie; 0 for no values. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  const sortedValues = new Float64Array(values).sort();
  return sortedValues[Math.floor(fraction * (sortedValues.length - 1))] ?? 0;
}

/** A quantile of the intervals between neighbouring times. */
export function getIntervalQuantileS(timeS: Float64Array, fraction: number): number {
  return getQuantile(listSteps(timeS).subarray(1), fraction);
}

/** Entry `index` is the change from `index - 1` to `index`. The first is 0. */
export function listSteps(column: Float64Array): Float64Array {
  const steps = new Float64Array(column.length);
  for (let index = 1, { length } = column; index < length; index++) {
    steps[index] = (column[index] ?? NaN) - (column[index - 1] ?? NaN);
  }
  return steps;
}

const MAX_RADIUS_COUNT = 60;

/** How many rows typically span `radiusS`. */
export function getRadiusCount(timeS: Float64Array, radiusS: number): number {
  return Math.min(MAX_RADIUS_COUNT, Math.round(radiusS / getIntervalQuantileS(timeS, 0.5)));
}

export function createColumn(length: number, getValue: (index: number) => number): Float64Array {
  const column = new Float64Array(length);
  for (let index = 0; index < length; index++) column[index] = getValue(index);
  return column;
}

/** The running sum of `getStep(index)`, the step from `index - 1` to `index`, starting at 0. */
export function accumulateSteps(length: number, getStep: (index: number) => number): Float64Array {
  const sums = new Float64Array(length);
  for (let index = 1, sum = 0; index < length; index++) sums[index] = sum += getStep(index);
  return sums;
}

/** `interpolateSeries` at each of `sortedTargets` plus `offset`, in linear time. */
export function resampleColumn(
  sortedKeys: ArrayLike<number>,
  values: ArrayLike<number>,
  sortedTargets: Float64Array,
  offset = 0,
): Float64Array {
  const resampled = new Float64Array(sortedTargets.length);
  let index = 0;
  let key = sortedKeys[0] ?? NaN;
  let nextKey = sortedKeys[1] ?? Infinity;
  for (let targetIndex = 0, { length } = resampled; targetIndex < length; targetIndex++) {
    const target = (sortedTargets[targetIndex] ?? NaN) + offset;
    while (nextKey <= target) {
      key = nextKey;
      nextKey = sortedKeys[++index + 1] ?? Infinity;
    }
    const value = values[index] ?? NaN;
    resampled[targetIndex] =
      target <= key
        ? value
        : value + ((values[index + 1] ?? value) - value) * ((target - key) / (nextKey - key));
  }
  return resampled;
}

/** The mean of the values whose keys lie within `radius` of each key. */
export function applyMeanFilter(
  sortedKeys: Float64Array,
  values: Float64Array,
  radius: number,
): Float64Array {
  const means = new Float64Array(sortedKeys.length);
  let startIndex = 0;
  let endIndex = 0;
  let sum = 0;
  for (let index = 0, { length } = means; index < length; index++) {
    const key = sortedKeys[index] ?? NaN;
    while ((sortedKeys[endIndex] ?? NaN) <= key + radius) sum += values[endIndex++] ?? NaN;
    while ((sortedKeys[startIndex] ?? NaN) < key - radius) sum -= values[startIndex++] ?? NaN;
    means[index] = sum / (endIndex - startIndex);
  }
  return means;
}

/** The median of the `2 * radiusCount + 1` values around each value. At the ends the window stops sliding. */
export function applyMedianFilter(values: Float64Array, radiusCount: number): Float64Array {
  const sortedWindow = values.slice(0, 2 * radiusCount + 1).sort();
  const middleIndex = (sortedWindow.length - 1) >> 1;
  const medians = new Float64Array(values.length);
  for (let index = 0, { length } = values; index < length; index++) {
    if (index > radiusCount && index + radiusCount < length) {
      const removed = values[index - radiusCount - 1] ?? NaN;
      const added = values[index + radiusCount] ?? NaN;
      if (added !== removed) replaceSorted(sortedWindow, removed, added);
    }
    medians[index] = sortedWindow[middleIndex] ?? NaN;
  }
  return medians;
}

function replaceSorted(sortedValues: Float64Array, removed: number, added: number): void {
  let index = sortedValues.indexOf(removed);
  let neighbor;
  while (index > 0 && (neighbor = sortedValues[index - 1] ?? NaN) > added) sortedValues[index--] = neighbor;
  while ((neighbor = sortedValues[index + 1] ?? NaN) < added) sortedValues[index++] = neighbor;
  sortedValues[index] = added;
}
