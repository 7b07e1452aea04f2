import { getAt } from '../basics/interpolation';
import { clipIntervals, shiftInterval } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import { createWorldSpace } from '../geo/WorldSpace';
import type { Workout } from '../workout/Workout';
import { tracePath } from './tracePath';
import { extractStretches } from './extractStretches';
import { getCrewOffsetS } from './getCrewOffsetS';
import { getPointBudget } from './getPointBudget';
import { rankCrew } from './rankCrew';
import type { RouteSet } from './RouteSet';
import { sampleSeries } from './sampleSeries';
import { getBoundsCenter, getBoundsSeparationM, getStretchBounds } from './stretchBounds';

/** A member whose route is further than this from the owner's would shrink both to specks, and is not drawn. */
const MAX_CREW_SEPARATION_M = 5000;
const SERIES_SAMPLES_PER_STANDING = 5;

export interface RouteAthlete {
  readonly workout: Workout;
  /** From `findVisibleIntervals`, on the workout's own clock. */
  readonly visibleIntervals: readonly Interval<WorkoutS>[];
}

/** Two 32-bit multiplicative hashes of numbers that have at most four decimals. */
function hashColumns(columns: readonly (readonly number[] | null)[]): string {
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (const column of columns) {
    for (const value of [column?.length ?? -1].concat(column ?? [])) {
      low = Math.imul(low ^ (value * 10_000 + 0.5), 0x01000193) ^ (high >>> 15);
      high = Math.imul(high ^ low, 0x85ebca6b);
    }
  }
  return `${(low >>> 0).toString(36)}-${(high >>> 0).toString(36)}`;
}

/** `athletes` starts with the owner, some of whose visible intervals must lie within `range`. */
export function buildRouteSet(athletes: readonly RouteAthlete[], range: Interval<WorkoutS>): RouteSet {
  const owner = getAt(athletes, 0).workout;
  const lines = athletes.map(({ workout, visibleIntervals }, index) => {
    const budget = getPointBudget(index, athletes.length);
    const offsetS = getCrewOffsetS(owner, workout);
    const intervals = clipIntervals(visibleIntervals, shiftInterval(range, -offsetS));
    const stretches = extractStretches(workout, intervals, budget.sourceCount);
    const bounds = stretches.length > 0 ? getStretchBounds(stretches) : null;
    return { stretches, bounds, offsetS, maxPointCount: budget.pathCount };
  });

  const ownerBounds = getAt(lines, 0).bounds;
  if (!ownerBounds) throw new Error(`the owner has no visible interval in ${range.startS}..${range.endS} s`);
  const drawnLines = lines.filter(
    ({ bounds }) => bounds && getBoundsSeparationM(ownerBounds, bounds) <= MAX_CREW_SEPARATION_M,
  );
  const origin = getBoundsCenter(drawnLines.flatMap(({ bounds }) => bounds ?? []));
  const space = createWorldSpace(origin);
  const paths = lines.map((line) => tracePath(drawnLines.includes(line) ? line.stretches : [], space, line));

  const series = sampleSeries(owner, range);
  const standingTimesS = series.timeS.filter((_timeS, index) => index % SERIES_SAMPLES_PER_STANDING === 0);
  const id = hashColumns([
    [origin.latDeg, origin.lonDeg],
    ...paths.flatMap(({ timeS, xM, yM, link }) => [timeS, xM, yM, link]),
    ...Object.values<readonly number[] | null>({ ...series }),
  ]);
  return { id, origin, paths, series, standings: paths.length > 1 ? rankCrew(paths, standingTimesS) : null };
}
