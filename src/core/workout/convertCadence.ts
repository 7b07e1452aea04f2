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
      0.75,
    );
    const recordedLegCount = typicalCadence > MAX_ONE_LEG_CADENCE[sport] ? 2 : 1;
    const factor = (SPORT_PROFILES[sport].isOnFoot ? 2 : 1) / recordedLegCount;
    converted.set(
      values.map((value) => value * factor),
      startIndex,
    );
  }
  return converted;
}
