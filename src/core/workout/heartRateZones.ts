import { findFloorIndex, getAt } from '../basics/interpolation';
import { subtractIntervals } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import { getWorkoutRange } from './analyzeRange';
import { visitWeightedRows } from './Series';
import type { Workout } from './Workout';

/** Where each of the five zones starts, as a fraction of the maximum heart rate. Zone 1 has no lower bound. */
const ZONE_START_FRACTIONS = [0, 0.6, 0.7, 0.8, 0.9];
const TYPICAL_MAX_HEART_RATE_BPM = 190;

/** The athlete's age is unknown, so this is a typical maximum unless the workout went higher. */
export function estimateMaxHeartRateBpm(workout: Workout): number {
  return Math.max(TYPICAL_MAX_HEART_RATE_BPM, Math.round(workout.analysis.totals.maxHeartRateBpm ?? 0));
}

/** 0 for zone 1, up to 4 for zone 5. */
export function getZoneIndex(heartRateBpm: number, maxHeartRateBpm: number): number {
  return findFloorIndex(ZONE_START_FRACTIONS, heartRateBpm / maxHeartRateBpm);
}

/** The moving time in each zone; null when the workout has no heart rate. */
export function getZoneDurationsS(
  workout: Workout,
  range: Interval<WorkoutS> | null,
  maxHeartRateBpm: number,
): number[] | null {
  const { timeS, heartRateBpm } = workout.track;
  if (!heartRateBpm) return null;
  const durationsS = ZONE_START_FRACTIONS.map(() => 0);
  const movingRanges = subtractIntervals(range ?? getWorkoutRange(workout), workout.analysis.pauses);
  visitWeightedRows(timeS, movingRanges, (index, weightS) => {
    const zoneIndex = getZoneIndex(getAt(heartRateBpm, index), maxHeartRateBpm);
    durationsS[zoneIndex] = getAt(durationsS, zoneIndex) + weightS;
  });
  return durationsS;
}
