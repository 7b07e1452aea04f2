import type { Totals } from './Analysis';
import { getWorkoutRange } from './analyzeRange';
import { computeSpeed } from './computeSpeed';
import { computeTotals } from './computeTotals';
import { convertCadence } from './convertCadence';
import { getOverallSport } from './createWorkout';
import { findStops } from './findStops';
import type { TimeRange } from './intervals';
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
  const input = { series: track, segments, pauses: analysis.pauses, isTimed };
  const recomputeTotals = (range: TimeRange, known: Totals | undefined) =>
    computeTotals(input, range, known && { ...known, timerS: known.movingS });
  const totals = recomputeTotals(getWorkoutRange(workout), analysis.totals);
  const segmentTotals =
    segments.length === 1
      ? [totals]
      : segments.map((segment) =>
          recomputeTotals(segment, analysis.segmentTotals[findOriginalIndex(segment)]),
        );
  const stops = isTimed ? findStops(track, segments) : [];
  return {
    ...workout,
    sport: getOverallSport(segments),
    track,
    segments,
    analysis: { ...analysis, totals, segmentTotals, stops },
  };
}
