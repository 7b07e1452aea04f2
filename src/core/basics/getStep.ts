import { getAt } from './interpolation';

/** The change in `values` from `index - 1` to `index`. */
export function getStep(values: ArrayLike<number>, index: number): number {
  return getAt(values, index) - getAt(values, index - 1);
}
