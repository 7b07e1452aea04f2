export const STAT_IDS = [
  'title',
  'date',
  'distance',
  'pace',
  'elevation',
  'time',
  'heartRate',
  'heartRateZone',
  'cadence',
  'power',
  'profile',
] as const;
export type StatId = (typeof STAT_IDS)[number];
