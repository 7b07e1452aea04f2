import { mixSoundtrack } from '../../core/music/mixSoundtrack';
import type { Content } from '../EngineContext';
import { createSongReader } from './createSongReader';
import { openSongFile } from './openSongFile';

/** The finished stereo mix, with gain and fades applied. Its memory does not grow with the video's length. */
export interface SoundtrackReader {
  /** Planar samples: `sampleCount` of the left channel, then `sampleCount` of the right. Any range, in any order. */
  readSamples(firstSample: number, sampleCount: number): Promise<Float32Array<ArrayBuffer>>;
}

/** Resolves to null for a video without music. */
export async function openSoundtrack({
  storyboard: { soundtrack },
  assets,
}: Content): Promise<SoundtrackReader | null> {
  if (!soundtrack) return null;
  const readMix = mixSoundtrack(
    soundtrack,
    createSongReader(await openSongFile(assets.getBlob(soundtrack.assetId))),
  );
  return {
    async readSamples(firstSample, sampleCount) {
      const { left, right } = await readMix(firstSample, sampleCount);
      const planarSamples = new Float32Array(2 * sampleCount);
      planarSamples.set(left);
      planarSamples.set(right, sampleCount);
      return planarSamples;
    },
  };
}
