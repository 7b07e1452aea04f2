import { MILLISECONDS_PER_SECOND, SECONDS_PER_MINUTE } from '../basics/units';

/** EXIF separates the date with colons; some editors write dashes and a `T`. */
const DATE_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const OFFSET_PATTERN = /^[+-]\d\d:\d\d/;

/** Epoch milliseconds, or null for a missing time, which cameras write as blanks or zeros. */
export function parseExifTime(
  dateTime: string | null,
  offset: string | null,
  defaultOffsetMin: number,
): number | null {
  const match = dateTime?.match(DATE_TIME_PATTERN);
  if (!match) return null;
  const [, year, month, day, time] = match;
  const localTime = `${year}-${month}-${day}T${time}`;
  const statedOffset = offset?.match(OFFSET_PATTERN)?.[0];
  const epochMs = statedOffset
    ? Date.parse(localTime + statedOffset)
    : Date.parse(`${localTime}Z`) - defaultOffsetMin * SECONDS_PER_MINUTE * MILLISECONDS_PER_SECOND;
  return Number.isNaN(epochMs) ? null : epochMs;
}
