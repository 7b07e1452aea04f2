import { getAt } from '../../core/basics/interpolation';
import { MILLISECONDS_PER_SECOND } from '../../core/basics/units';
import type { ExportProgress } from '../../protocol/ExportApi';

/** Long enough to average over tile stalls, and short enough to follow thermal throttling. */
const WINDOW_MS = 20_000;
const MIN_ELAPSED_MS = 1_500;

/** Returns a function that estimates the seconds remaining from the recent drawing speed, or null if it is too early. */
export function createTimeEstimator(): (progress: ExportProgress, nowMs: number) => number | null {
  const samples: { readonly timeMs: number; readonly completedFrameCount: number }[] = [];

  return ({ firstFrameIndex, completedFrameCount, frameCount }, nowMs) => {
    // The time before the first new frame is set-up and checkpoint replay, which do not recur.
    if (completedFrameCount === firstFrameIndex) return null;
    samples.push({ timeMs: nowMs, completedFrameCount });
    while (samples.length > 1 && nowMs - getAt(samples, 1).timeMs >= WINDOW_MS) samples.shift();

    const oldest = getAt(samples, 0);
    const elapsedMs = nowMs - oldest.timeMs;
    if (elapsedMs < MIN_ELAPSED_MS) return null;
    const frameMs = elapsedMs / (completedFrameCount - oldest.completedFrameCount);
    return ((frameCount - completedFrameCount) * frameMs) / MILLISECONDS_PER_SECOND;
  };
}
