import type { WatchApp } from '../../../ports/WorkoutSource';

/** Each pattern matches the maker's part of an Android package name or an iOS bundle identifier. */
const WATCH_APP_PATTERNS: Readonly<Record<string, RegExp>> = {
  'Samsung Health': /shealth|samsung/i,
  'Mi Fitness': /xiaomi|com\.mi\./i,
  Zepp: /huami|zepp/i,
  'Huawei Health': /huawei/i,
  'Garmin Connect': /garmin/i,
  Fitbit: /fitbit/i,
  'Polar Flow': /\.polar\./i,
  Suunto: /suunto/i,
  COROS: /coros/i,
  Wahoo: /wahoo/i,
};

export function findWatchApp(appIdentifier: string): WatchApp | null {
  const name = Object.keys(WATCH_APP_PATTERNS).find((candidate) =>
    WATCH_APP_PATTERNS[candidate]?.test(appIdentifier),
  );
  return name ? { name, canExportFiles: true } : null;
}
