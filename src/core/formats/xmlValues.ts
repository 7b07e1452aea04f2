/** The form that nearly every device writes, and that `Date.parse` reads alike in every engine. */
const UTC_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const TIME_PATTERN =
  /^(\d{4})-(\d\d?)-(\d\d?)[T ](\d\d?):(\d\d)(?::(\d\d(?:[.,]\d+)?))?\s*(?:Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?Z?)?$/i;

/** Accepts a decimal comma, as apps in some locales write it. Empty or non-numeric text is missing, never 0. */
export function parseDecimal(text: string | undefined): number | null {
  if (text === undefined) return null;
  const value = Number(text) || Number(text.trim().replace(',', '.') || NaN);
  return Number.isFinite(value) ? value : null;
}

/**
 * Parses ISO 8601. A time without a zone is UTC, as GPX and TCX specify; `Date.parse` would use the phone's zone.
 * `utcOffsetMin` is 0 unless the text states another offset.
 */
export function parseTime(text = ''): { epochMs: number; utcOffsetMin: number } | null {
  const utcEpochMs = UTC_TIME_PATTERN.test(text) && Date.parse(text);
  if (utcEpochMs) return { epochMs: utcEpochMs, utcOffsetMin: 0 };
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, year, month, day, hour, minute, seconds, sign, offsetHours = 0, offsetMinutes = 0] = match;
  const utcOffsetMin = (sign === '-' ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  const minuteMs = Date.UTC(
    Number(year),
    Number(month) - 1,
    Number(day),
    Number(hour),
    Number(minute) - utcOffsetMin,
  );
  return { epochMs: minuteMs + Math.round((parseDecimal(seconds) ?? 0) * 1000), utcOffsetMin };
}
