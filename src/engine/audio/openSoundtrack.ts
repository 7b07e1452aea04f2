import type { Content } from '../EngineContext';

export const AUDIO_SAMPLE_RATE_HZ = 48_000;

/** The finished stereo mix, with gain and fades applied. Its memory does not grow with the video's length. */
export interface SoundtrackReader {
  /** Planar samples: `sampleCount` of the left channel, then `sampleCount` of the right. Any range, in any order. */
  readSamples(firstSample: number, sampleCount: number): Float32Array<ArrayBuffer>;
}

// SKELETON
/** Resolves to null for a video without music. */
export function openSoundtrack(_content: Content): Promise<SoundtrackReader | null> {
  return Promise.resolve(null);
}
