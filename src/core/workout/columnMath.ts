import { getAt, getFraction, lerp } from '../basics/interpolation';

/** The value below which `fraction` of `values` lie; 0 for no values. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  const sortedValues = new Float64Array(values).sort();
  return sortedValues[Math.floor(fraction * (sortedValues.length - 1))] ?? 0;
}

/** A quantile of the intervals between neighbouring times. */
export function getIntervalQuantileS(timeS: Float64Array, fraction: number): number {
  return getQuantile(
    timeS.subarray(1).map((value, index) => value - getAt(timeS, index)),
    fraction,
  );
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
  let sum = 0;
  return createColumn(length, (index) => (index === 0 ? 0 : (sum += getStep(index))));
}

/** `interpolateSeries` at each of `sortedTargets`, in linear time. */
export function resampleColumn(
  sortedKeys: ArrayLike<number>,
  values: ArrayLike<number>,
  sortedTargets: Float64Array,
): Float64Array {
  const lastIndex = sortedKeys.length - 1;
  let index = 0;
  return sortedTargets.map((target) => {
    while (index < lastIndex && getAt(sortedKeys, index + 1) <= target) index++;
    const key = getAt(sortedKeys, index);
    if (target <= key || index === lastIndex) return getAt(values, index);
    const fraction = getFraction(target, key, getAt(sortedKeys, index + 1));
    return lerp(getAt(values, index), getAt(values, index + 1), fraction);
  });
}

/** The mean of the values whose keys lie within `radius` of each key. */
export function applyMeanFilter(
  sortedKeys: Float64Array,
  values: Float64Array,
  radius: number,
): Float64Array {
  let startIndex = 0;
  let endIndex = 0;
  let sum = 0;
  return sortedKeys.map((key) => {
    while ((sortedKeys[endIndex] ?? Infinity) <= key + radius) sum += getAt(values, endIndex++);
    while (getAt(sortedKeys, startIndex) < key - radius) sum -= getAt(values, startIndex++);
    return sum / (endIndex - startIndex);
  });
}

/** The median of the `2 * radiusCount + 1` values around each value. At the ends the window stops sliding. */
export function applyMedianFilter(values: Float64Array, radiusCount: number): Float64Array {
  const sortedWindow = values.slice(0, 2 * radiusCount + 1).sort();
  const middleIndex = (sortedWindow.length - 1) >> 1;
  return values.map((_value, index) => {
    if (index > radiusCount && index + radiusCount < values.length) {
      replaceSorted(sortedWindow, getAt(values, index - radiusCount - 1), getAt(values, index + radiusCount));
    }
    return getAt(sortedWindow, middleIndex);
  });
}

function replaceSorted(sortedValues: Float64Array, removed: number, added: number): void {
  let index = sortedValues.indexOf(removed);
  for (; index > 0 && getAt(sortedValues, index - 1) > added; index--) {
    sortedValues[index] = getAt(sortedValues, index - 1);
  }
  for (; (sortedValues[index + 1] ?? Infinity) < added; index++) {
    sortedValues[index] = getAt(sortedValues, index + 1);
  }
  sortedValues[index] = added;
}
