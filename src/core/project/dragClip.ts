import { clamp } from '../basics/interpolation';
import { shiftInterval } from '../basics/intervals';
import { roundToDecimals } from '../basics/roundToDecimals';
import type { Interval, VideoS } from '../basics/units';
import { DECORATION_DURATION_RANGE_S } from './decorationEdits';

export type ClipPart = 'start' | 'body' | 'end';

/** Dragging the body keeps the duration; dragging one end keeps the other. The result stays inside `bounds`. */
export function dragClip(
  clip: Interval<VideoS>,
  part: ClipPart,
  offsetS: number,
  bounds: Interval<VideoS>,
): Interval<VideoS> {
  const { startS, endS } = clip;
  const { min, max } = DECORATION_DURATION_RANGE_S;
  const stepS = roundToDecimals(offsetS, 1);
  switch (part) {
    case 'start':
      return { startS: clamp(startS + stepS, Math.max(bounds.startS, endS - max), endS - min), endS };
    case 'body':
      return shiftInterval(clip, clamp(stepS, bounds.startS - startS, bounds.endS - endS));
    case 'end':
      return { startS, endS: clamp(endS + stepS, startS + min, Math.min(bounds.endS, startS + max)) };
  }
}
