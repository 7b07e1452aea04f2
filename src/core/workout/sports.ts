import type { TypicalSpeeds } from './Fix';
import type { LegSport } from './Workout';

interface SportProfile {
  /** The pace at which a route without times is flown. */
  readonly steadySpeedMps: number;
  /** A higher sustained speed is a GPS fault or a lift in a vehicle. */
  readonly maxSpeedMps: number;
  /** A speed held for less than this is not sustained. GPS error takes longer to average out at a low speed. */
  readonly maxBurstS: number;
  readonly isOnFoot: boolean;
}

export const SPORT_PROFILES: Readonly<Record<LegSport, SportProfile>> = {
  run: { steadySpeedMps: 2.8, maxSpeedMps: 9, maxBurstS: 10, isOnFoot: true },
  ride: { steadySpeedMps: 6.5, maxSpeedMps: 30, maxBurstS: 5, isOnFoot: false },
  walk: { steadySpeedMps: 1.25, maxSpeedMps: 3, maxBurstS: 40, isOnFoot: true },
  swim: { steadySpeedMps: 0.8, maxSpeedMps: 2.5, maxBurstS: 30, isOnFoot: false },
};

/**
 * The first match wins. Sports whose speed varies widely (paddling, sailing, ski touring) are absent on purpose:
 * their speed picks the nearest sport.
 */
const SPORT_NAME_PATTERNS: readonly (readonly [RegExp, LegSport | 'transition'])[] = [
  [/transition/, 'transition'],
  [/swim|snorkel/, 'swim'],
  [/run(?!ch)|jog/, 'run'],
  [/cycl|bik|ride|mtb|gravel|velo|(alpine|downhill).?ski|snowboard|skat/, 'ride'],
  [/walk|hik|trek|mountaineer|snowshoe|rock.?climb|golf/, 'walk'],
];

/** Maps a source's free-form sport name, such as "trail_running" or "EBikeRide". */
export function parseSportName(name: string | null | undefined): LegSport | 'transition' | null {
  const lowerCaseName = name?.toLowerCase() ?? '';
  return SPORT_NAME_PATTERNS.find(([pattern]) => pattern.test(lowerCaseName))?.[1] ?? null;
}

const MAX_WALK_CRUISE_MPS = 2.05;
const MAX_RUN_CRUISE_MPS = 4.8;

/** A leisurely ride cruises at a runner's speed, but rolls downhill faster than one sprints. */
const MAX_RUN_FAST_MPS = 6.5;

/** A bicycle barely balances at this speed. Whoever is slower half of the time covered the fast parts in a vehicle. */
const MIN_RIDE_MEDIAN_MPS = 1.5;

export function inferSportFromSpeed({
  cruiseSpeedMps,
  fastSpeedMps,
  medianSpeedMps = cruiseSpeedMps,
}: TypicalSpeeds): LegSport {
  if (cruiseSpeedMps <= MAX_WALK_CRUISE_MPS) return 'walk';
  if (cruiseSpeedMps <= MAX_RUN_CRUISE_MPS && fastSpeedMps <= MAX_RUN_FAST_MPS) return 'run';
  return medianSpeedMps < MIN_RIDE_MEDIAN_MPS ? 'walk' : 'ride';
}

const MAX_PLANNED_WALK_M = 25_000;

/** For a route without times, whose length is the only evidence. */
export function inferSportFromDistance(distanceM: number): LegSport {
  return distanceM <= MAX_PLANNED_WALK_M ? 'walk' : 'ride';
}
