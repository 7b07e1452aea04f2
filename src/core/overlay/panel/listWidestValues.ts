import { METRES_PER_UNIT, type Units } from '../../basics/units';
import type { LiveValues } from '../../stats/LiveValues';
import type { Summary } from '../../stats/Summary';
import { LEG_SPORTS } from '../../workout/Workout';

/** Slow enough for a pace with two digits of minutes. */
const SLOW_SPEED_MPS = 0.8;
/** The last distance, in kilometres or miles, that is shown with two decimals. */
const WIDEST_SHORT_DISTANCE = 99.99;

/** Live values that format at least as wide as any in the video, so that the panel is laid out once. */
export function listWidestValues({ sport, totals, segments, profileM }: Summary, units: Units): LiveValues[] {
  const sports = LEG_SPORTS.filter(
    (legSport) => legSport === sport || segments.some((leg) => leg.sport === legSport),
  );
  const highest = {
    distanceM: totals.distanceM,
    elapsedS: totals.elapsedS,
    speedMps: 1.1 * (totals.maxSpeedMps ?? 20),
    elevationM: totals.maxElevationM,
    ascentM: totals.ascentM,
    heartRateBpm: 200,
    cadencePerMin: 200,
    powerW: 1000,
  };
  const lowest = {
    ...highest,
    distanceM: Math.min(totals.distanceM, WIDEST_SHORT_DISTANCE * METRES_PER_UNIT[units]),
    speedMps: SLOW_SPEED_MPS,
    elevationM: Math.min(0, ...(profileM ?? [])),
  };
  return (sports.length > 0 ? sports : LEG_SPORTS).flatMap((legSport) => [
    { ...highest, sport: legSport },
    { ...lowest, sport: legSport },
  ]);
}
