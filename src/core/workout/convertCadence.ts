import { getQuantile } from './columnMath';
import { findRows, type Series } from './Series';
import { SPORT_PROFILES } from './sports';
import type { LegSport, Segment } from './Workout';

/** A typical cadence above this counts both legs. */
const MAX_ONE_LEG_CADENCE: Readonly<Record<LegSport, number>> = {
  run: 120,
  walk: 85,
  ride: 130,
  swim: Infinity,
};

/** A run at a walking pace has a walker's cadence, which both legs together keep below a runner's threshold. */
const SLOW_RUN = { maxSpeedMps: 1.8, maxOneLegCadence: 92 };
const TYPICAL_QUANTILE = 0.75;

/** Converts each leg's cadence to steps a minute on foot and to revolutions a minute otherwise. */
export function convertCadence(series: Series, segments: readonly Segment[]): Float32Array | null {
  const recorded = series.cadencePerMin;
  if (!recorded) return null;
  const converted = recorded.slice();
  for (const segment of segments) {
    const sport = segment.sport ?? 'run';
    const { startIndex, endIndex } = findRows(series.timeS, segment);
    const values = recorded.subarray(startIndex, endIndex);
    const typicalCadence = getQuantile(
      values.filter((value) => value > 0),
      TYPICAL_QUANTILE,
    );
    const typicalSpeedMps = getQuantile(series.speedMps.subarray(startIndex, endIndex), TYPICAL_QUANTILE);
    const isSlowRun = sport === 'run' && typicalSpeedMps < SLOW_RUN.maxSpeedMps;
    const maxOneLegCadence = isSlowRun ? SLOW_RUN.maxOneLegCadence : MAX_ONE_LEG_CADENCE[sport];
    const recordedLegCount = typicalCadence > maxOneLegCadence ? 2 : 1;
    const factor = (SPORT_PROFILES[sport].isOnFoot ? 2 : 1) / recordedLegCount;
    converted.set(
      values.map((value) => value * factor),
      startIndex,
    );
  }
  return converted;
}
