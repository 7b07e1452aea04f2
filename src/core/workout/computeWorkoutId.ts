import type { Totals } from './Analysis';
import type { Track } from './Track';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The start time and an FNV-1a hash. The totals count, so a richer file of a stored route is a workout of its own. */
export function computeWorkoutId(startEpochMs: number | null, track: Track, totals: Totals): string {
  let hash = FNV_OFFSET_BASIS;
  const addInteger = (value: number | null) => (hash = Math.imul(hash ^ Math.round(value ?? -1), FNV_PRIME));
  for (const column of [track.latDeg, track.lonDeg]) column.forEach((degrees) => addInteger(degrees * 1e7));
  Object.values<number | null>({ ...totals }).forEach(addInteger);
  return [Math.abs(Math.round(startEpochMs ?? 0)), track.timeS.length, hash >>> 0]
    .map((part) => part.toString(36))
    .join('-');
}
