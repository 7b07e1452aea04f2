/** A fraction of the parent's size, as a style value. */
export function toPercent(fraction: number): `${number}%` {
  return `${100 * fraction}%`;
}
