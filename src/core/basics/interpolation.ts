export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function lerp(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** The inverse of `lerp`, clamped to 0..1. An empty range is a step at `from`. */
export function getFraction(value: number, from: number, to: number): number {
  if (from === to) return value < from ? 0 : 1;
  return clamp((value - from) / (to - from), 0, 1);
}

export function smoothstep(from: number, to: number, value: number): number {
  const fraction = getFraction(value, from, to);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Reads an element that must exist; an index out of range is a bug. */
export function getAt<Element>(elements: ArrayLike<Element>, index: number): Element {
  const element = elements[index];
  if (element === undefined) throw new RangeError(`index ${index} is outside 0..${elements.length - 1}`);
  return element;
}

/** Binary search for the last index whose value is at most `value`; 0 when there is none. */
export function findFloorIndex(sortedValues: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = sortedValues.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((sortedValues[middle] ?? NaN) <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Evaluates the piecewise-linear function through (`sortedKeys`, `values`), held constant past both ends. */
export function interpolateSeries(
  sortedKeys: ArrayLike<number>,
  values: ArrayLike<number>,
  key: number,
): number {
  const index = findFloorIndex(sortedKeys, key);
  const nextIndex = Math.min(index + 1, sortedKeys.length - 1);
  const fraction = getFraction(key, getAt(sortedKeys, index), getAt(sortedKeys, nextIndex));
  return lerp(getAt(values, index), getAt(values, nextIndex), fraction);
}
