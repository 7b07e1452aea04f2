import { clipIntervals, mergeIntervals, subtractIntervals, sumDurationsS } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import type { Totals } from './Analysis';
import { getWorkoutRange } from './analyzeRange';
import { computeSpeed } from './computeSpeed';
import { computeSplits } from './computeSplits';
import { computeTotals } from './computeTotals';
import { convertCadence } from './convertCadence';
import { getOverallSport } from './createWorkout';
import { findStops, MIN_GAP_S } from './findStops';
import { getSpan, listGaps } from './Series';
import type { Segment, Workout } from './Workout';

/** The workout under the user's own sport or legs. Cadence, stops and top speeds follow; the device's totals stay. */
export function correctSegments(workout: Workout, segments: readonly Segment[]): Workout {
  const { analysis, isTimed } = workout;
  const findOriginalIndex = ({ startS, endS }: Interval<WorkoutS>) =>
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
  // The samples before the first fix and after the last are not stored, so their stops cannot be found again.
  const outerStops = analysis.stops.flatMap((stop) => subtractIntervals(stop, [getSpan(track.timeS)]));
  const stops = isTimed ? mergeIntervals([...findStops(track, segments), ...outerStops]) : [];
  const pauses = removeFormerStops(workout, stops);
  const input = { series: track, segments, pauses, isTimed };
  const getRestoredS = (range: Interval<WorkoutS>) =>
    sumDurationsS(clipIntervals(analysis.pauses, range)) - sumDurationsS(clipIntervals(pauses, range));
  const recomputeTotals = (range: Interval<WorkoutS>, known: Totals | undefined) =>
    computeTotals(
      input,
      range,
      known && { ...known, maxSpeedMps: null, timerS: (known.movingS ?? 0) + getRestoredS(range) },
    );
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
function removeFormerStops(
  { track, analysis }: Workout,
  stops: readonly Interval<WorkoutS>[],
): Interval<WorkoutS>[] {
  const stillPaused = mergeIntervals([...stops, ...listGaps(track.timeS, MIN_GAP_S)]);
  const formerStops = analysis.stops.flatMap((stop) => subtractIntervals(stop, stillPaused));
  return analysis.pauses.flatMap((pause) => subtractIntervals(pause, formerStops));
}
