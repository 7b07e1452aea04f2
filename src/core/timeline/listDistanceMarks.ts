import { getAt, interpolateSeries } from '../basics/interpolation';
import { METRES_PER_UNIT, type Units, type WorkoutS } from '../basics/units';
import type { RouteSeries } from '../route/RouteSet';

const UNIT_STEPS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 500, 1000];
const MIN_SPACING_S = 4;

export interface DistanceMark {
  readonly unitCount: number;
  readonly workoutS: WorkoutS;
}

/** Every kilometre or mile, or every round number of them where they would pass too quickly. */
export function listDistanceMarks(series: RouteSeries, units: Units, travelS: number): DistanceMark[] {
  const totalUnits = getAt(series.distanceM, series.distanceM.length - 1) / METRES_PER_UNIT[units];
  const step = UNIT_STEPS.find((candidate) => (travelS * candidate) / totalUnits >= MIN_SPACING_S);
  if (step === undefined) return [];
  return Array.from({ length: Math.floor(totalUnits / step) }, (_value, index) => {
    const unitCount = (index + 1) * step;
    const distanceM = unitCount * METRES_PER_UNIT[units];
    return { unitCount, workoutS: interpolateSeries(series.distanceM, series.timeS, distanceM) };
  });
}
