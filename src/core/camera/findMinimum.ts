import { getAt } from '../basics/interpolation';

/** The first of the non-empty `candidates` with the least cost. */
export function findMinimum<Candidate>(
  candidates: readonly Candidate[],
  getCost: (candidate: Candidate) => number,
): Candidate {
  const costs = candidates.map(getCost);
  return getAt(candidates, costs.indexOf(Math.min(...costs)));
}
