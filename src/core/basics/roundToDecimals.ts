const POWERS_OF_TEN = [1, 10, 100, 1000, 10_000] as const;

/** Never returns -0, which would not survive JSON. */
export function roundToDecimals(value: number, decimalCount: 0 | 1 | 2 | 3 | 4): number {
  const scale = POWERS_OF_TEN[decimalCount];
  return Math.round(value * scale) / scale + 0;
}
