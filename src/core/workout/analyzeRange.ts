import { clamp, getAt } from '../basics/interpolation';
import { clipIntervals, getDurationS } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import type { Analysis } from './Analysis';
import { computeSplits } from './computeSplits';
import { computeTotals } from './computeTotals';
import { getSpan } from './Series';
import type { Workout } from './Workout';

/** From 0 to the last sample. The track is shorter where the recording starts or ends without a fix. */
export function getWorkoutRange({ segments }: Workout): Interval<WorkoutS> {
  return { startS: 0, endS: getAt(segments, segments.length - 1).endS };
}

/** A trim that reaches an end of the track also keeps what was recorded beyond that end without GPS. */
export function getTrimRange(workout: Workout, trim: Interval<WorkoutS> | null): Interval<WorkoutS> {
  const fullRange = getWorkoutRange(workout);
  const trackRange = getSpan(workout.track.timeS);
  return {
    startS: trim && trim.startS > trackRange.startS ? trim.startS : fullRange.startS,
    endS: trim && trim.endS < trackRange.endS ? trim.endS : fullRange.endS,
  };
}

/**
 * The analysis of a trimmed workout; `segmentTotals` keeps one entry for each segment. Whatever the trim leaves whole
 * keeps the device's figures.
 */
export function analyzeRange(workout: Workout, trim: Interval<WorkoutS> | null): Analysis {
  const { track, segments, analysis, isTimed } = workout;
  const range = getTrimRange(workout, trim);
  if (getDurationS(range) === getDurationS(getWorkoutRange(workout))) return analysis;

  const input = { series: track, segments, pauses: analysis.pauses, isTimed };
  const totals = computeTotals(input, range);
  return {
    totals,
    segmentTotals: segments.map((segment, index) => {
      const startS = clamp(segment.startS, range.startS, range.endS);
      const endS = clamp(segment.endS, range.startS, range.endS);
      const isWhole = startS === segment.startS && endS === segment.endS;
      if (isWhole) return getAt(analysis.segmentTotals, index);
      return startS === range.startS && endS === range.endS ? totals : computeTotals(input, { startS, endS });
    }),
    stops: clipIntervals(analysis.stops, range),
    pauses: clipIntervals(analysis.pauses, range),
    splits: computeSplits(input, range),
  };
}
