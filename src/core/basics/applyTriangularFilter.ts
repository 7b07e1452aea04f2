/** The mean around each value, with weights that fall to 0 at `radiusCount`. `getOutside` extends `values` past both ends. */
export function applyTriangularFilter(
  values: readonly number[],
  radiusCount: number,
  getOutside: (index: number) => number,
): number[] {
  return values.map((_value, index) => {
    let sum = 0;
    for (let offset = 1 - radiusCount; offset < radiusCount; offset++) {
      sum += (radiusCount - Math.abs(offset)) * (values[index + offset] ?? getOutside(index + offset));
    }
    return sum / radiusCount ** 2;
  });
}
