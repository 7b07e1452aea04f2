export const AUDIO_BITRATE_BPS = 192_000;
/** Also the length of a checkpointed segment. */
export const KEY_FRAME_INTERVAL_S = 2;
export const STANDARD_SHORT_SIDE_PX = 720;

const STANDARD_FPS = 30;

/** The rates that Instagram and YouTube recommend for uploads. */
export function getVideoBitrateBps(shortSidePx: number, fps: number): number {
  if (shortSidePx <= STANDARD_SHORT_SIDE_PX) return fps <= STANDARD_FPS ? 6_000_000 : 8_000_000;
  return fps <= STANDARD_FPS ? 12_000_000 : 16_000_000;
}

export function getFrameCount(durationS: number, fps: number): number {
  return Math.round(durationS * fps);
}
