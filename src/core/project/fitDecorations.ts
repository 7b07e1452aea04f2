import { clamp } from '../basics/interpolation';
import type { VideoS } from '../basics/units';
import type { Decoration } from '../overlay/Decoration';

/** A decoration that is excluded or starts after the video's end is parked: it stays in the project but not in the video. */
function isDecorationParked({ startS, isExcluded = false }: Decoration, videoDurationS: VideoS): boolean {
  return isExcluded || startS >= videoDurationS;
}

/** Leaves out the parked decorations, and moves one that would run past the end so that it ends with the video. */
export function fitDecorations(decorations: readonly Decoration[], videoDurationS: VideoS): Decoration[] {
  return decorations
    .filter((decoration) => !isDecorationParked(decoration, videoDurationS))
    .map((decoration) => ({
      ...decoration,
      startS: clamp(decoration.startS, 0, videoDurationS - decoration.durationS),
    }));
}
