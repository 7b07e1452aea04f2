import { getAt, lerp } from '../../core/basics/interpolation';

/** Few steps, because each change reallocates the canvases. */
const SCALES = [1, 0.75, 0.55, 0.4, 0.3];
const INITIAL_SCALE_INDEX = 2;
/** One step up nearly doubles the pixels, so the two thresholds must be more than a factor of two apart. */
const SLOW_FRAME_MS = 45;
const FAST_FRAME_MS = 19;
const NEUTRAL_FRAME_MS = (SLOW_FRAME_MS + FAST_FRAME_MS) / 2;
const SMOOTHING = 0.2;
/** Keeps one stall, such as a shader compile, from counting as a slow device. */
const MAX_SAMPLE_MS = 90;

/** Chooses the fraction of full resolution at which a moving preview stays fluid. */
export function createResolutionController() {
  let scaleIndex = INITIAL_SCALE_INDEX;
  let averageMs = NEUTRAL_FRAME_MS;

  return {
    getScale: () => getAt(SCALES, scaleIndex),
    recordFrameTime(frameMs: number) {
      averageMs = lerp(averageMs, Math.min(frameMs, MAX_SAMPLE_MS), SMOOTHING);
      const previousIndex = scaleIndex;
      if (averageMs > SLOW_FRAME_MS && scaleIndex < SCALES.length - 1) scaleIndex++;
      if (averageMs < FAST_FRAME_MS && scaleIndex > 0) scaleIndex--;
      if (scaleIndex !== previousIndex) averageMs = NEUTRAL_FRAME_MS;
    },
  };
}
