import { MILLISECONDS_PER_SECOND, type VideoS } from '../../core/basics/units';

export function createPlaybackClock() {
  let anchorS: VideoS = 0;
  /** The wall-clock time at which playback was at `anchorS`; null while paused. */
  let anchorMs: number | null = null;

  const getVideoS = (): VideoS =>
    anchorMs === null ? anchorS : anchorS + (performance.now() - anchorMs) / MILLISECONDS_PER_SECOND;

  return {
    getVideoS,
    isPlaying: () => anchorMs !== null,
    setTime(videoS: VideoS, isPlaying: boolean) {
      anchorS = videoS;
      anchorMs = isPlaying ? performance.now() : null;
    },
  };
}
