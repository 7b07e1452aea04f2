import { clamp } from '../basics/interpolation';
import type { VideoS } from '../basics/units';
import type { Decoration } from '../overlay/Decoration';

/** A parked decoration starts after the video has ended. It stays in the project and returns if the video grows. */
export function isDecorationParked({ startS }: Decoration, videoDurationS: VideoS): boolean {
  return startS >= videoDurationS;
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
