/** Accepts a plain number, so arithmetic needs no casts, but rejects a time on the other clock. */
type ClockS<Clock extends string> = number & { readonly clock?: Clock };

/** Seconds since the start of the owner's recording. */
export type WorkoutS = ClockS<'workout'>;
/** Seconds since the first frame of the video. */
export type VideoS = ClockS<'video'>;

export interface Interval<Time extends number> {
  readonly startS: Time;
  readonly endS: Time;
}

export type Units = 'km' | 'mi';

/** `#RRGGBB`. */
export type HexColor = string;

export const METRES_PER_UNIT: Readonly<Record<Units, number>> = { km: 1000, mi: 1609.344 };
export const METRES_PER_FOOT = 0.3048;
export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
export const MILLISECONDS_PER_SECOND = 1000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const BYTES_PER_MEGABYTE = 1e6;

/** Rounded up, so that a small size is never shown as 0. */
export function toMegabytes(byteCount: number): number {
  return Math.ceil(byteCount / BYTES_PER_MEGABYTE);
}
