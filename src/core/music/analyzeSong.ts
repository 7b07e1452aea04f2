import { fail, succeed, type Result } from '../basics/Result';
import { roundToDecimals } from '../basics/roundToDecimals';
import { createOnsetDetector } from './createOnsetDetector';
import { detectBeats } from './detectBeats';
import { createLoudnessMeter, SILENCE_LUFS } from './loudness';
import type { SongAnalysis } from './MusicChoice';
import { MAX_SONG_DURATION_S, MIN_SONG_DURATION_S, type SongFailure } from './songLimits';
import { AUDIO_SAMPLE_RATE_HZ, toSampleCount, type ReadSamples } from './StereoSamples';

/** Reads the song once, a second at a time. */
export async function analyzeSong(
  readSong: ReadSamples,
  durationS: number,
): Promise<Result<SongAnalysis, SongFailure>> {
  if (durationS < MIN_SONG_DURATION_S) return fail({ kind: 'tooShort' });
  if (durationS > MAX_SONG_DURATION_S) return fail({ kind: 'tooLong' });

  const measureLoudness = createLoudnessMeter();
  const detectOnsets = createOnsetDetector();
  const levelsLufs: number[] = [];
  const onsetStrengths: number[] = [];
  for (let startS = 0; startS < durationS; startS++) {
    const block = await readSong(toSampleCount(startS), AUDIO_SAMPLE_RATE_HZ);
    levelsLufs.push(roundToDecimals(measureLoudness(block), 1));
    onsetStrengths.push(...detectOnsets(block));
  }

  if (levelsLufs.every((levelLufs) => levelLufs <= SILENCE_LUFS)) return fail({ kind: 'silent' });
  return succeed({ durationS, levelsLufs, ...detectBeats(onsetStrengths) });
}
