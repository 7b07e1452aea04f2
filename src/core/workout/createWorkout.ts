import { getAt } from '../basics/interpolation';
import { mergeIntervals } from '../basics/intervals';
import { fail, succeed, type Result } from '../basics/Result';
import { scaleProgress, type Task } from '../basics/Task';
import { toSingleLine } from '../basics/toSingleLine';
import { getDistanceM } from '../geo/LatLon';
import type { Totals } from './Analysis';
import { getPosition } from './buildPath';
import { buildSeries } from './buildSeries';
import { buildTrack, downsampleTrack } from './buildTrack';
import { cleanRecording } from './cleanRecording';
import { computeSplits } from './computeSplits';
import { computeTotals } from './computeTotals';
import { computeWorkoutId } from './computeWorkoutId';
import { sumDeviceTotals, validateDeviceTotals } from './deviceTotals';
import { findLegs, type RecordedSegment } from './findLegs';
import { findPauses } from './findPauses';
import { findStartTime } from './findStartTime';
import { findStops } from './findStops';
import { findUnpositionedStops } from './findUnpositionedStops';
import { measureDistance } from './measureDistance';
import type { DeviceTotals, Recording } from './Recording';
import { getSpan, type Path } from './Series';
import type { Segment, Sport, Workout, WorkoutOrigin } from './Workout';

/** A treadmill or trainer that repeats one position has no route. */
const MIN_ROUTE_EXTENT_M = 5;
/** Some apps put a whole diary entry where others put the name. */
const MAX_NAME_LENGTH = 120;

export interface NoRoute {
  readonly kind: 'noRoute';
}

/** Cleans and analyses a recording from any source. */
export function* createWorkout(recording: Recording, source: WorkoutOrigin): Task<Result<Workout, NoRoute>> {
  const cleaned = yield* scaleProgress(cleanRecording(recording), 0, 0.4);
  if (!cleaned || !hasExtent(cleaned.path)) return fail({ kind: 'noRoute' });
  yield 0.4;
  const measured = yield* scaleProgress(measureDistance(cleaned), 0.4, 0.5);
  const recordedSegments = findLegs(cleaned).map((segment) => ({
    ...segment,
    device: validateDeviceTotals(segment.device, segment.endS - segment.startS, measured.getBounds(segment)),
  }));
  yield 0.5;
  const series = yield* scaleProgress(buildSeries(cleaned, measured.distanceM, recordedSegments), 0.5, 0.8);
  yield 0.8;
  const segments = recordedSegments.map(({ device, ...segment }) => segment);
  const fullTrack = buildTrack(series, cleaned.path);
  const { startEpochMs } = cleaned;
  const isTimed = startEpochMs !== null;
  const stops = isTimed
    ? mergeIntervals([
        ...findStops(fullTrack, segments),
        ...findUnpositionedStops(series, getSpan(fullTrack.timeS), recordedSegments),
      ])
    : [];
  yield 0.85;
  const pauses = findPauses(series, recordedSegments, stops);
  yield 0.9;

  const input = { series, segments, pauses, isTimed };
  const span = getSpan(series.timeS);
  const segmentTotals = recordedSegments.map((segment) => computeTotals(input, segment, segment.device));
  const totals =
    segments.length === 1
      ? getAt(segmentTotals, 0)
      : computeTotals(input, span, combineSegments(recordedSegments, segmentTotals));
  yield 0.95;
  const track = downsampleTrack(fullTrack, stops);
  yield 0.98;
  return succeed({
    id: computeWorkoutId(startEpochMs, track, totals),
    source,
    sport: getOverallSport(segments),
    name: toSingleLine(recording.name ?? '', MAX_NAME_LENGTH) || null,
    startAt: isTimed ? findStartTime(startEpochMs, recording.utcOffsetMin, getPosition(track, 0)) : null,
    isTimed,
    isCutShort: recording.isCutShort,
    recordedPointCount: fullTrack.timeS.length,
    track,
    segments,
    analysis: { totals, segmentTotals, stops, pauses, splits: computeSplits(input, span, recording.laps) },
  });
}

export function getOverallSport(segments: readonly Segment[]): Sport {
  const [sport, ...otherSports] = new Set(segments.flatMap((segment) => segment.sport ?? []));
  return sport && otherSports.length === 0 ? sport : 'multi';
}

function hasExtent(path: Path): boolean {
  const start = getPosition(path, 0);
  return path.timeS.some(
    (_timeS, index) => getDistanceM(start, getPosition(path, index)) >= MIN_ROUTE_EXTENT_M,
  );
}

function combineSegments(
  segments: readonly RecordedSegment[],
  segmentTotals: readonly Totals[],
): DeviceTotals {
  // Watches state no ascent for a swim or a transition, and leave them out of the total.
  const hasAscent = segments.some(({ device }) => typeof device.ascentM === 'number');
  const sums = sumDeviceTotals(
    segments.map(({ device }, index) => ({
      ...device,
      distanceM: getAt(segmentTotals, index).distanceM,
      ascentM: hasAscent ? (device.ascentM ?? 0) : null,
    })),
  );
  return { ...sums, maxSpeedMps: Math.max(...segmentTotals.map((totals) => totals.maxSpeedMps ?? 0)) };
}
