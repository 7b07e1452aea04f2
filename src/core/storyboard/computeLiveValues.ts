import { clamp, getAt, getFraction, interpolateSeries } from '../basics/interpolation';
import type { VideoS } from '../basics/units';
import type { LiveValues } from '../stats/LiveValues';
import { toWorkoutTime } from '../timeline/Timeline';
import type { Storyboard } from './Storyboard';

const READINGS_PER_SECOND = 3;
/** A reading is the mean at these offsets in video time. */
const READING_OFFSETS_S = [-0.2, -0.1, 0, 0.1, 0.2];

export function computeLiveValues({ routes, timeline, overlay }: Storyboard, videoS: VideoS): LiveValues {
  const { series } = routes;
  const { segments, sport, totals } = overlay.summary;
  const workoutS = toWorkoutTime(timeline, videoS);
  const segment = segments.findLast(({ startS }) => startS <= workoutS) ?? segments[0];

  const readingVideoS = (Math.floor(videoS * READINGS_PER_SECOND) + 0.5) / READINGS_PER_SECOND;
  // A reading stays within its leg, or a ride's speed would show for a moment as a running pace.
  const readingTimesS = READING_OFFSETS_S.map((offsetS) =>
    clamp(toWorkoutTime(timeline, readingVideoS + offsetS), segment?.startS ?? 0, segment?.endS ?? Infinity),
  );
  const readSensor = (column: readonly number[] | null) =>
    column &&
    readingTimesS.reduce((sum, timeS) => sum + interpolateSeries(series.timeS, column, timeS), 0) /
      readingTimesS.length;
  const readCounter = (column: readonly number[]) => interpolateSeries(series.timeS, column, workoutS);
  // The clock ends on the watch's own total, which can differ from the span of its samples by a few seconds.
  const elapsedShare = getFraction(
    workoutS,
    getAt(series.timeS, 0),
    getAt(series.timeS, series.timeS.length - 1),
  );
  const singleSport = sport === 'multi' ? null : sport;

  return {
    sport: segment ? segment.sport : singleSport,
    distanceM: readCounter(series.distanceM),
    elapsedS: totals.elapsedS === null ? null : elapsedShare * totals.elapsedS,
    speedMps: readSensor(series.speedMps),
    elevationM: series.elevationM && readCounter(series.elevationM),
    ascentM: series.ascentM && readCounter(series.ascentM),
    heartRateBpm: readSensor(series.heartRateBpm),
    cadencePerMin: readSensor(series.cadencePerMin),
    powerW: readSensor(series.powerW),
  };
}
