import { interpolateSeries } from '../basics/interpolation';
import { subtractIntervals, sumDurationsS } from '../basics/intervals';
import { METRES_PER_UNIT, type Interval, type WorkoutS } from '../basics/units';
import type { Analysis, Split } from './Analysis';
import type { AnalysisInput } from './computeTotals';
import type { Lap } from './Recording';
import { getChange } from './Series';

/** A shorter remainder has no meaningful pace, and joins the split before it. */
const MIN_SPLIT_M = 10;
/** Once around the Earth. Only a damaged file is longer, and its splits would fill the memory. */
const MAX_TOTAL_M = 40_000_000;
const LAP_TOLERANCE_FRACTION = 0.005;

/** The device's `laps` are the splits of the unit at which it lapped automatically. Durations leave out pauses. */
export function computeSplits(
  input: AnalysisInput,
  range: Interval<WorkoutS>,
  laps: readonly Lap[] = [],
): Analysis['splits'] {
  const totalM = getChange(input.series.timeS, input.series.distanceM, range);
  if (!input.isTimed || totalM > MAX_TOTAL_M) return { km: [], mi: [] };
  const getSplits = (unitM: number) =>
    convertAutomaticLaps(laps, totalM, unitM) ?? measureSplits(input, range, totalM, unitM);
  return { km: getSplits(METRES_PER_UNIT.km), mi: getSplits(METRES_PER_UNIT.mi) };
}

function convertAutomaticLaps(allLaps: readonly Lap[], totalM: number, unitM: number): Split[] | null {
  const laps = allLaps.filter((lap) => lap.distanceM >= MIN_SPLIT_M && lap.timerS > 0);
  const lapSumM = laps.reduce((sumM, lap) => sumM + lap.distanceM, 0);
  const isAutomatic = laps.every((lap, index) => {
    const excessM = lap.distanceM - unitM;
    return (index === laps.length - 1 ? excessM : Math.abs(excessM)) <= LAP_TOLERANCE_FRACTION * unitM;
  });
  const coversWorkout = Math.abs(lapSumM - totalM) <= MIN_SPLIT_M + LAP_TOLERANCE_FRACTION * totalM;
  if (laps.length === 0 || !isAutomatic || !coversWorkout) return null;
  return laps.map((lap) => ({ distanceM: lap.distanceM, durationS: lap.timerS }));
}

function measureSplits(
  { series, pauses }: AnalysisInput,
  range: Interval<WorkoutS>,
  totalM: number,
  unitM: number,
): Split[] {
  const originM = interpolateSeries(series.timeS, series.distanceM, range.startS);
  const splitCount = Math.ceil((totalM - MIN_SPLIT_M) / unitM);
  const splits: Split[] = [];
  let startS = range.startS;
  for (let index = 0; index < splitCount; index++) {
    const isLast = index === splitCount - 1;
    const endM = isLast ? totalM : (index + 1) * unitM;
    const endS = isLast ? range.endS : interpolateSeries(series.distanceM, series.timeS, originM + endM);
    const durationS = sumDurationsS(subtractIntervals({ startS, endS }, pauses));
    splits.push({ distanceM: isLast ? endM - index * unitM : unitM, durationS });
    startS = endS;
  }
  return splits;
}
