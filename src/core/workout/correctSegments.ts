import type { Totals } from './Analysis';
import { getWorkoutRange } from './analyzeRange';
import { computeSpeed } from './computeSpeed';
import { computeSplits } from './computeSplits';
import { computeTotals } from './computeTotals';
import { convertCadence } from './convertCadence';
import { getOverallSport } from './createWorkout';
import { findStops, MIN_GAP_S } from './findStops';
import { clipRanges, mergeRanges, subtractRanges, sumDurationsS, type TimeRange } from './intervals';
import { listGaps } from './Series';
import type { Segment, Workout } from './Workout';

/** The workout under the user's own sport or legs. Cadence, stops and top speeds follow; the device's totals stay. */
export function correctSegments(workout: Workout, segments: readonly Segment[]): Workout {
  const { analysis, isTimed } = workout;
  const findOriginalIndex = ({ startS, endS }: TimeRange) =>
    workout.segments.findIndex((original) => original.startS === startS && original.endS === endS);
  const isUnchanged =
    segments.length === workout.segments.length &&
    segments.every((segment) => workout.segments[findOriginalIndex(segment)]?.sport === segment.sport);
  if (isUnchanged) return { ...workout, segments };

  const track = {
    ...workout.track,
    speedMps: computeSpeed(workout.track, segments),
    cadencePerMin: convertCadence(workout.track, segments),
  };
  const stops = isTimed ? findStops(track, segments) : [];
  const pauses = removeFormerStops(workout, stops);
  const input = { series: track, segments, pauses, isTimed };
  const getRestoredS = (range: TimeRange) =>
    sumDurationsS(clipRanges(analysis.pauses, range)) - sumDurationsS(clipRanges(pauses, range));
  const recomputeTotals = (range: TimeRange, known: Totals | undefined) =>
    computeTotals(input, range, known && { ...known, timerS: (known.movingS ?? 0) + getRestoredS(range) });
  const workoutRange = getWorkoutRange(workout);
  const totals = recomputeTotals(workoutRange, analysis.totals);
  const segmentTotals =
    segments.length === 1
      ? [totals]
      : segments.map((segment) =>
          recomputeTotals(segment, analysis.segmentTotals[findOriginalIndex(segment)]),
        );

  const splits = getRestoredS(workoutRange) > 0 ? computeSplits(input, workoutRange) : analysis.splits;
  return {
    ...workout,
    sport: getOverallSport(segments),
    track,
    segments,
    analysis: { ...analysis, totals, segmentTotals, stops, pauses, splits },
  };
}

/** What was a stop and is now part of a swim or a transition is moving time, unless the device was paused. */
function removeFormerStops({ track, analysis }: Workout, stops: readonly TimeRange[]): TimeRange[] {
  const stillPaused = mergeRanges([...stops, ...listGaps(track.timeS, MIN_GAP_S)]);
  const formerStops = analysis.stops.flatMap((stop) => subtractRanges(stop, stillPaused));
  return analysis.pauses.flatMap((pause) => subtractRanges(pause, formerStops));
}
