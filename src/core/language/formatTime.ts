import { MILLISECONDS_PER_SECOND, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../basics/units';
import type { Language } from './Language';

/** An instant, with the UTC offset of the location where it was recorded. */
export interface ZonedTime {
  readonly epochMs: number;
  readonly utcOffsetMin: number;
}

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** `m:ss` below an hour, else `h:mm:ss`. */
export function formatDuration(durationS: number): string {
  const totalS = Math.round(durationS);
  const hours = Math.floor(totalS / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalS % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = padTwoDigits(totalS % SECONDS_PER_MINUTE);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats the date at `time`'s own offset, whatever the phone's time zone. */
export function formatDate(
  time: ZonedTime,
  language: Language,
  fields: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'short', day: 'numeric' },
): string {
  const localMs = time.epochMs + time.utcOffsetMin * SECONDS_PER_MINUTE * MILLISECONDS_PER_SECOND;
  return new Intl.DateTimeFormat(language, { ...fields, timeZone: 'UTC' }).format(localMs);
}
