import { clamp, getAt } from '../basics/interpolation';
import { clipIntervals } from '../basics/intervals';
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

/**
 * The analysis of a trimmed workout; `segmentTotals` keeps one entry for each segment. Whatever the trim leaves whole
 * keeps the device's figures, and a trim at an end of the track takes nothing off that end.
 */
export function analyzeRange(workout: Workout, trim: Interval<WorkoutS> | null): Analysis {
  const { track, segments, analysis, isTimed } = workout;
  const trackRange = getSpan(track.timeS);
  const keepsStart = !trim || trim.startS <= trackRange.startS;
  const keepsEnd = !trim || trim.endS >= trackRange.endS;
  if (keepsStart && keepsEnd) return analysis;

  const range = {
    startS: keepsStart ? 0 : trim.startS,
    endS: keepsEnd ? getWorkoutRange(workout).endS : trim.endS,
  };
  const input = { series: track, segments, pauses: analysis.pauses, isTimed };
  return {
    totals: computeTotals(input, range),
    segmentTotals: segments.map((segment, index) => {
      const startS = clamp(segment.startS, range.startS, range.endS);
      const endS = clamp(segment.endS, range.startS, range.endS);
      const isWhole = startS === segment.startS && endS === segment.endS;
      return isWhole ? getAt(analysis.segmentTotals, index) : computeTotals(input, { startS, endS });
    }),
    stops: clipIntervals(analysis.stops, range),
    pauses: clipIntervals(analysis.pauses, range),
    splits: computeSplits(input, range),
  };
}
