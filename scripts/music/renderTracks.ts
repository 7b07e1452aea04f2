// Renders assets/music/*.mp3 from the scores. Needs ffmpeg.
// Usage: tsx scripts/music/renderTracks.ts MuseScore_General_Full.sf2 [TRACK_ID…]
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { SoundBankLoader } from 'spessasynth_core';
import { getAssetPath } from '../../src/core/basics/AssetId';
import { getAt } from '../../src/core/basics/interpolation';
import { arrangeTrack } from '../../src/core/music/arrangeTrack';
import { getPhraseRange, getTrackAssetId, PHRASE_IDS } from '../../src/core/music/bundledTracks';
import { limitPeaks } from '../../src/core/music/limitPeaks';
import {
  convertDecibelsToGain,
  createLoudnessMeter,
  TARGET_LOUDNESS_LUFS,
} from '../../src/core/music/loudness';
import { BUNDLED_TRACK_IDS, type BundledTrackId } from '../../src/core/music/MusicChoice';
import {
  addSamples,
  AUDIO_SAMPLE_RATE_HZ,
  createSilence,
  sliceSamples,
  toSampleCount,
  type StereoSamples,
} from '../../src/core/music/StereoSamples';
import { REPOSITORY_ROOT } from '../buildEnginePage';
import { mixScore } from './mixScore';
import type { Score } from './Score';
import { drift } from './scores/drift';
import { pulse } from './scores/pulse';
import { stride } from './scores/stride';
import { summit } from './scores/summit';

const SCORES: Readonly<Record<BundledTrackId, Score>> = { stride, summit, drift, pulse };
/** A video of this length has the target loudness. */
const REFERENCE_VIDEO_S = 45;
const LAME_VBR_QUALITY = 4;

function joinPhrases(trackId: BundledTrackId, recordings: readonly StereoSamples[]): StereoSamples {
  const ending = getPhraseRange(trackId, 'ending');
  const track = createSilence(toSampleCount(ending.songS + ending.durationS));
  PHRASE_IDS.forEach((phraseId, index) => {
    addSamples(track, getAt(recordings, index), toSampleCount(getPhraseRange(trackId, phraseId).songS));
  });
  return track;
}

function masterTrack(trackId: BundledTrackId, track: StereoSamples): Promise<StereoSamples> {
  const reference = createSilence(toSampleCount(REFERENCE_VIDEO_S));
  for (const { videoS, songS, durationS } of arrangeTrack(trackId, REFERENCE_VIDEO_S).clips) {
    addSamples(
      reference,
      sliceSamples(track, toSampleCount(songS), toSampleCount(durationS)),
      toSampleCount(videoS),
    );
  }
  const gain = convertDecibelsToGain(TARGET_LOUDNESS_LUFS - createLoudnessMeter()(reference));
  const readMastered = limitPeaks((firstSample, sampleCount) => {
    const samples = createSilence(sampleCount);
    addSamples(samples, track, -firstSample, gain);
    return Promise.resolve(samples);
  });
  return readMastered(0, track.left.length);
}

function writeMp3({ left, right }: StereoSamples, outputPath: string): void {
  const interleaved = new Float32Array(2 * left.length).map((_zero, index) =>
    getAt(index % 2 === 0 ? left : right, index >> 1),
  );
  const inputOptions = ['-f', 'f32le', '-ar', String(AUDIO_SAMPLE_RATE_HZ), '-ac', '2', '-i', '-'];
  const outputOptions = ['-codec:a', 'libmp3lame', '-q:a', String(LAME_VBR_QUALITY), '-y', outputPath];
  execFileSync('ffmpeg', ['-loglevel', 'error', ...inputOptions, ...outputOptions], { input: interleaved });
}

async function renderTracks(): Promise<void> {
  const [soundfontPath, ...selectedIds] = process.argv.slice(2);
  if (!soundfontPath) throw new Error('the first argument must be the path of MuseScore_General_Full.sf2');
  const soundBank = SoundBankLoader.fromArrayBuffer((await readFile(soundfontPath)).buffer);
  for (const trackId of BUNDLED_TRACK_IDS.filter(
    (id) => selectedIds.length === 0 || selectedIds.includes(id),
  )) {
    const track = joinPhrases(trackId, await mixScore(soundBank, trackId, SCORES[trackId]));
    writeMp3(
      await masterTrack(trackId, track),
      path.join(REPOSITORY_ROOT, getAssetPath(getTrackAssetId(trackId))),
    );
  }
}

void renderTracks();
