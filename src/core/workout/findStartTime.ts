import lookUpTimeZone from '@photostructure/tz-lookup';
import { wrapLongitudeDeg, type LatLon } from '../geo/LatLon';
import type { ZonedTime } from '../language/formatTime';

/** An earlier time counts from power-on or from an epoch, and a later one is garbage: neither names a date. */
const MIN_EPOCH_MS = Date.UTC(1999, 0);
const MAX_EPOCH_MS = Date.UTC(2100, 0);
const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 1440;
const DEGREES_PER_HOUR = 15;
const OFFSET_STEP_MIN = 15;
/** The zone table is approximate near borders, where the neighbouring zone differs by up to this much. */
const MAX_OFFSET_DIFFERENCE_MIN = 60;

/** Uses the stated offset if it is plausible at `position`. Devices that know no zone state 0. */
export function findStartTime(
  epochMs: number,
  statedOffsetMin: number | null,
  position: LatLon,
): ZonedTime | null {
  if (epochMs < MIN_EPOCH_MS || epochMs > MAX_EPOCH_MS) return null;
  const zoneOffsetMin = findLocalOffsetMin(epochMs, position.latDeg, wrapLongitudeDeg(position.lonDeg));
  const offsetMin = OFFSET_STEP_MIN * Math.round((statedOffsetMin ?? 0) / OFFSET_STEP_MIN);
  const isPlausible = offsetMin !== 0 && Math.abs(offsetMin - zoneOffsetMin) <= MAX_OFFSET_DIFFERENCE_MIN;
  return { epochMs, utcOffsetMin: isPlausible ? offsetMin : zoneOffsetMin };
}

function findLocalOffsetMin(epochMs: number, latDeg: number, lonDeg: number): number {
  try {
    return getZoneOffsetMin(epochMs, lookUpTimeZone(latDeg, lonDeg));
  } catch {
    // An older phone rejects a recent zone name, such as Europe/Kyiv. Solar time is close enough for a date.
    return 60 * Math.round(lonDeg / DEGREES_PER_HOUR);
  }
}

/** Compares wall clocks, which needs only the part of `Intl` that every engine has. */
function getZoneOffsetMin(epochMs: number, timeZone: string): number {
  const fields = { day: 'numeric', hour: 'numeric', minute: 'numeric', hour12: false } as const;
  const wallClock = new Intl.DateTimeFormat('en-US', { ...fields, timeZone }).format(epochMs);
  const [day = 0, hour = 0, minute = 0] = wallClock.match(/\d+/g)?.map(Number) ?? [];
  const utcMinuteOfDay = Math.floor(epochMs / MILLISECONDS_PER_MINUTE) % MINUTES_PER_DAY;
  const differenceMin = (hour % 24) * 60 + minute - utcMinuteOfDay;
  if (day === new Date(epochMs).getUTCDate()) return differenceMin;
  return differenceMin - Math.sign(differenceMin) * MINUTES_PER_DAY;
}
