export interface PointBudget {
  /** How many points of the track are read. */
  readonly sourceCount: number;
  /** How many its path may keep; null keeps all, unsmoothed. */
  readonly pathCount: number | null;
}

const OWNER_BUDGET = { sourceCount: 6000, pathCount: 4000 };
const SMALL_CREW_BUDGET = { sourceCount: 2400, pathCount: 1500 };
const LARGE_CREW_BUDGET = { sourceCount: 600, pathCount: null };
const MAX_SMALL_CREW_ATHLETES = 5;

/** A large crew gets coarser lines, so that an edit stays quick. */
export function getPointBudget(athleteIndex: number, athleteCount: number): PointBudget {
  if (athleteIndex === 0) return OWNER_BUDGET;
  return athleteCount <= MAX_SMALL_CREW_ATHLETES ? SMALL_CREW_BUDGET : LARGE_CREW_BUDGET;
}
