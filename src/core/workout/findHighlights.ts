import { getAt } from '../basics/interpolation';
import type { Interval, WorkoutS } from '../basics/units';
import { findMaximum, findTopSpeed, type Maximum } from './findMaxima';
import { MIN_MOVING_SPEED_MPS } from './Fix';
import { findRows } from './Series';
import { LINK, type Track } from './Track';
import type { Workout } from './Workout';

/** `value` is in m/s, metres above sea level, beats a minute or, for a climb, metres gained at its top. */
export type Highlight = Maximum &
  ({ readonly kind: 'maxSpeed' | 'peak' | 'hrMax' } | { readonly kind: 'climb'; readonly lengthM: number });

/** A route with less relief is flat, and has no peak. */
const MIN_PEAK_RELIEF_M = 30;
const MIN_CLIMB_GAIN_M = 60;
const MIN_CLIMB_GRADE = 0.03;
/** Flatter ground before and after a climb is not part of it. */
const BASE_GRADE = 0.015;
/** A climb ends once the route falls this far behind the base grade. */
const MAX_CLIMB_DIP_M = 25;

/** The moments worth a callout within `visibleRanges`, in time order. No position is read. */
export function findHighlights(workout: Workout, visibleRanges: readonly Interval<WorkoutS>[]): Highlight[] {
  const { track, isTimed } = workout;
  const maxima = [
    { kind: 'maxSpeed', maximum: isTimed ? findFastestMoment(workout, visibleRanges) : null },
    { kind: 'peak', maximum: findPeak(track, visibleRanges) },
    { kind: 'hrMax', maximum: findMaximum(track.timeS, track.heartRateBpm, visibleRanges) },
  ] as const;
  return [
    ...maxima.flatMap(({ kind, maximum }) => (maximum ? { kind, ...maximum } : [])),
    ...visibleRanges.flatMap((range) => findClimbs(track, range)),
  ].sort((left, right) => left.workoutS - right.workoutS);
}

/** The totals are limited to the device's own maximum, which a callout must not exceed. */
function findFastestMoment(
  { track, segments, analysis }: Workout,
  ranges: readonly Interval<WorkoutS>[],
): Maximum | null {
  const topSpeed = findTopSpeed(track, segments, ranges);
  if (!topSpeed || topSpeed.value < MIN_MOVING_SPEED_MPS) return null;
  return { ...topSpeed, value: Math.min(topSpeed.value, analysis.totals.maxSpeedMps ?? Infinity) };
}

function findPeak({ timeS, elevationM }: Track, ranges: readonly Interval<WorkoutS>[]): Maximum | null {
  const highest = findMaximum(timeS, elevationM, ranges);
  const deepest = findMaximum(timeS, elevationM?.map((value) => -value) ?? null, ranges);
  return highest && deepest && highest.value + deepest.value >= MIN_PEAK_RELIEF_M ? highest : null;
}

/** Its heights are measured above the base grade. */
interface Rise {
  readonly footIndex: number;
  readonly footM: number;
  topIndex: number;
  topM: number;
}

function findClimbs({ timeS, distanceM, elevationM, link }: Track, range: Interval<WorkoutS>): Highlight[] {
  if (!elevationM) return [];
  const { startIndex, endIndex } = findRows(timeS, range);
  const rises: Rise[] = [];
  let rise: Rise | undefined;
  for (let index = startIndex; index < endIndex; index++) {
    const excessM = getAt(elevationM, index) - BASE_GRADE * getAt(distanceM, index);
    if (
      !rise ||
      link[index] === LINK.none ||
      excessM <= rise.footM ||
      excessM <= rise.topM - MAX_CLIMB_DIP_M
    ) {
      rise = { footIndex: index, footM: excessM, topIndex: index, topM: excessM };
    } else if (excessM > rise.topM) {
      if (rise.topIndex === rise.footIndex) rises.push(rise);
      rise.topIndex = index;
      rise.topM = excessM;
    }
  }
  return rises.flatMap(({ footIndex, topIndex }) => {
    const gainM = getAt(elevationM, topIndex) - getAt(elevationM, footIndex);
    const lengthM = getAt(distanceM, topIndex) - getAt(distanceM, footIndex);
    const isClimb = gainM >= Math.max(MIN_CLIMB_GAIN_M, MIN_CLIMB_GRADE * lengthM) && lengthM > gainM;
    return isClimb ? { kind: 'climb', workoutS: getAt(timeS, topIndex), value: gainM, lengthM } : [];
  });
}
