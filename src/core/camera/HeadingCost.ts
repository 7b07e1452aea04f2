import { getAt, lerp } from '../basics/interpolation';

export const COST_STEP_DEG = 30;
const STEP_COUNT = 360 / COST_STEP_DEG;

/** The price of filming at a heading. One unit is a second of facing across the way of travel. */
export type HeadingCost = (headingDeg: number) => number;

/** The prices of the travel phase's first and last heading. */
export interface EndCosts {
  readonly getFirstCost: HeadingCost;
  readonly getLastCost: HeadingCost;
}

/** Calls the expensive `measureCost` once for every `COST_STEP_DEG`, and interpolates between the results. */
export function tabulateHeadingCost(measureCost: HeadingCost): HeadingCost {
  const costs = Array.from({ length: STEP_COUNT }, (_value, index) => measureCost(index * COST_STEP_DEG));
  return (headingDeg) => {
    const position = (headingDeg / 360 - Math.floor(headingDeg / 360)) * STEP_COUNT;
    const index = Math.floor(position);
    return lerp(getAt(costs, index % STEP_COUNT), getAt(costs, (index + 1) % STEP_COUNT), position - index);
  };
}
