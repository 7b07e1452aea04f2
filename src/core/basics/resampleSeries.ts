/** `interpolateSeries` at each of `sortedQueries`, in one pass over the series. */
export function resampleSeries(
  sortedKeys: ArrayLike<number>,
  values: ArrayLike<number>,
  sortedQueries: readonly number[],
): number[] {
  let index = 0;
  return sortedQueries.map((query) => {
    while ((sortedKeys[index + 1] ?? Infinity) <= query) index++;
    const key = sortedKeys[index] ?? query;
    const value = values[index] ?? NaN;
    if (query <= key) return value;
    const nextKey = sortedKeys[index + 1] ?? Infinity;
    return value + (((values[index + 1] ?? value) - value) * (query - key)) / (nextKey - key);
  });
}
