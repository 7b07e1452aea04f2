import { getAt } from '../basics/interpolation';
import { unwrapAngleDeg } from '../basics/unwrapAngleDeg';
import type { EndCosts } from './HeadingCost';

const BIN_COUNT = 75;
const BIN_DEG = 360 / BIN_COUNT;
/** At one step a second, this bounds the turn rate to 14.4°/s. */
const BIN_TURNS = [0, -1, 1, -2, 2, -3, 3];

export interface HeadingStep {
  /** The cost of facing `headingDeg`, which lies within ±180. Infinity forbids it. */
  getFacingCost(headingDeg: number): number;
  /** The cost of turning by `turnDeg` on the way to this step. */
  getTurnCost(turnDeg: number): number;
}

/** The unwrapped heading of each step on the path of least total cost, found by dynamic programming. */
export function findCheapestHeadings(
  steps: readonly HeadingStep[],
  { getFirstCost, getLastCost }: EndCosts,
): number[] {
  const wrapBin = (bin: number) => ((bin % BIN_COUNT) + BIN_COUNT) % BIN_COUNT;
  let totalCosts = Float64Array.from({ length: BIN_COUNT }, (_value, bin) => getFirstCost(bin * BIN_DEG));

  const bestTurnsByStep = steps.map((step) => {
    const nextCosts = new Float64Array(BIN_COUNT).fill(Infinity);
    const bestTurns = new Int8Array(BIN_COUNT);
    for (const turn of BIN_TURNS) {
      const turnCost = step.getTurnCost(turn * BIN_DEG);
      for (let bin = 0; bin < BIN_COUNT; bin++) {
        const cost = (totalCosts[wrapBin(bin - turn)] ?? Infinity) + turnCost;
        if (cost >= (nextCosts[bin] ?? Infinity)) continue;
        nextCosts[bin] = cost;
        bestTurns[bin] = turn;
      }
    }
    totalCosts = nextCosts.map((cost, bin) => cost + step.getFacingCost(unwrapAngleDeg(bin * BIN_DEG, 0)));
    return bestTurns;
  });

  const finalCosts = totalCosts.map((cost, bin) => cost + getLastCost(bin * BIN_DEG));
  const lastBin = finalCosts.indexOf(Math.min(...finalCosts));
  let bin = lastBin > BIN_COUNT / 2 ? lastBin - BIN_COUNT : lastBin;
  const headingsDeg: number[] = [];
  for (const bestTurns of bestTurnsByStep.reverse()) {
    headingsDeg.push(bin * BIN_DEG);
    bin -= getAt(bestTurns, wrapBin(bin));
  }
  return headingsDeg.reverse();
}
