import { gpx } from './gpx';
import { tcx } from './tcx';
import { MAX_POINT_COUNT } from './WorkoutFormat';
import { trimUnfinishedTag } from './xmlDocument';

const CHUNK_BYTES = 256 * 1024;

/** Resolves to at most `byteCount` bytes from `offset`. */
export type RangeReader = (offset: number, byteCount: number) => Promise<Uint8Array>;

/**
 * Counts the points of a GPX or TCX file one chunk at a time, because a million of them take over 100 MB. It is false
 * for FIT files and archives, which are far smaller, and which `readWorkout` counts once they are loaded.
 */
export async function exceedsPointLimit(sizeBytes: number, readRange: RangeReader): Promise<boolean> {
  if (sizeBytes <= CHUNK_BYTES) return false;
  const firstChunk = await readRange(0, CHUNK_BYTES);
  const format = [gpx, tcx].find((candidate) => candidate.recognizeContent(firstChunk));
  if (!format) return false;
  let pointCount = 0;
  let offset = 0;
  while (offset < sizeBytes && pointCount <= MAX_POINT_COUNT) {
    const chunk = trimUnfinishedTag(await readRange(offset, CHUNK_BYTES));
    if (chunk.length === 0) break;
    for (const count of format.countPoints(chunk)) pointCount += count;
    offset += chunk.length;
  }
  return pointCount > MAX_POINT_COUNT;
}
