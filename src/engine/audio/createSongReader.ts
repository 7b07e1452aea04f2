import { LRUCache } from 'lru-cache';
import {
  addSamples,
  applyFades,
  createSilence,
  toSampleCount,
  type ReadSamples,
} from '../../core/music/StereoSamples';
import type { SongFile } from './openSongFile';

const CHUNK_S = 4;
/** Chunks are resampled apart and may differ by a sample, so each one fades into the next. */
const CROSSFADE_S = 0.005;
/** About 1.8 MB each. Two overlapping clips can each straddle two chunks. */
const MAX_CACHED_CHUNKS = 4;

const CHUNK_SAMPLES = toSampleCount(CHUNK_S);
const CROSSFADE_SAMPLES = toSampleCount(CROSSFADE_S);
const CHUNK_FADES = {
  sampleCount: CHUNK_SAMPLES + CROSSFADE_SAMPLES,
  fadeInS: CROSSFADE_S,
  fadeOutS: CROSSFADE_S,
};

/** Random access to a song of any length in constant memory. */
export function createSongReader(song: SongFile): ReadSamples {
  async function decodeChunk(chunkIndex: number) {
    const chunk = await song.decodeRange(chunkIndex * CHUNK_S, (chunkIndex + 1) * CHUNK_S + CROSSFADE_S);
    applyFades(chunk.samples, chunk.firstSample - chunkIndex * CHUNK_SAMPLES, CHUNK_FADES);
    return chunk;
  }

  const chunks = new LRUCache<number, ReturnType<typeof decodeChunk>>({
    max: MAX_CACHED_CHUNKS,
    memoMethod: decodeChunk,
  });

  return async (firstSample, sampleCount) => {
    const output = createSilence(sampleCount);
    const firstChunkIndex = Math.max(0, Math.floor((firstSample - CROSSFADE_SAMPLES) / CHUNK_SAMPLES));
    const endSample = Math.min(firstSample + sampleCount, toSampleCount(song.durationS));
    for (let chunkIndex = firstChunkIndex; chunkIndex * CHUNK_SAMPLES < endSample; chunkIndex++) {
      const chunk = await chunks.memo(chunkIndex);
      addSamples(output, chunk.samples, chunk.firstSample - firstSample);
    }
    return output;
  };
}
