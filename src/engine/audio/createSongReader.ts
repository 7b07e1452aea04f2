import { LRUCache } from 'lru-cache';
import {
  addSamples,
  createFadeEnvelope,
  createSilence,
  toSampleCount,
  type ReadSamples,
} from '../../core/music/StereoSamples';
import type { SongFile } from './openSongFile';

const CHUNK_S = 8;
/** Chunks are resampled apart and may differ by a sample, so each one fades into the next. */
const CROSSFADE_S = 0.005;
/** About 3.4 MB each. Two overlapping clips can each straddle two chunks. */
const MAX_CACHED_CHUNKS = 4;

const CHUNK_SAMPLES = toSampleCount(CHUNK_S);
const CROSSFADE_SAMPLES = toSampleCount(CROSSFADE_S);

/** Random access to a song of any length in constant memory. */
export function createSongReader(song: SongFile): ReadSamples {
  const chunks = new LRUCache<number, ReturnType<SongFile['decodeRange']>>({
    max: MAX_CACHED_CHUNKS,
    memoMethod: (chunkIndex) =>
      song.decodeRange(chunkIndex * CHUNK_S, (chunkIndex + 1) * CHUNK_S + CROSSFADE_S),
  });
  const getFade = createFadeEnvelope(CHUNK_SAMPLES + CROSSFADE_SAMPLES, CROSSFADE_S, CROSSFADE_S);

  return async (firstSample, sampleCount) => {
    const output = createSilence(sampleCount);
    const firstChunkIndex = Math.max(0, Math.floor((firstSample - CROSSFADE_SAMPLES) / CHUNK_SAMPLES));
    const endSample = Math.min(firstSample + sampleCount, toSampleCount(song.durationS));
    for (let chunkIndex = firstChunkIndex; chunkIndex * CHUNK_SAMPLES < endSample; chunkIndex++) {
      const chunk = await chunks.memo(chunkIndex);
      const marginSamples = chunkIndex * CHUNK_SAMPLES - chunk.firstSample;
      addSamples(output, chunk.samples, chunk.firstSample - firstSample, (index) =>
        getFade(index - marginSamples),
      );
    }
    return output;
  };
}
