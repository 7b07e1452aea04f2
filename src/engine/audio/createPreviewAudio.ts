import memoizeOne from 'memoize-one';
import type { VideoS } from '../../core/basics/units';
import { mixSoundtrack } from '../../core/music/mixSoundtrack';
import {
  AUDIO_SAMPLE_RATE_HZ,
  toSampleCount,
  type ReadSamples,
  type StereoSamples,
} from '../../core/music/StereoSamples';
import type { Content } from '../EngineContext';
import { createSongReader } from './createSongReader';
import { openSongFile } from './openSongFile';

declare global {
  interface Navigator {
    /** Safari's Audio Session API. */
    readonly audioSession?: { type: string };
  }
}

export interface PreviewAudio {
  /** Replaces whatever is playing. Once the music is decoded it joins the picture at `getVideoS()`. */
  play(content: Content, getVideoS: () => VideoS): void;
  stop(): void;
}

const BLOCK_S = 1;
/** Time for a newly started block to reach the audio thread. */
const START_DELAY_S = 0.02;
const MAX_DRIFT_S = 0.1;

function createSource(context: AudioContext, { left, right }: StereoSamples): AudioBufferSourceNode {
  const buffer = context.createBuffer(2, left.length, AUDIO_SAMPLE_RATE_HZ);
  buffer.copyToChannel(left, 0);
  buffer.copyToChannel(right, 1);
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  return source;
}

/** Keeps one block scheduled beyond the one that is playing, until `signal` aborts. */
async function streamMix(
  context: AudioContext,
  readMix: ReadSamples,
  getVideoS: () => VideoS,
  signal: AbortSignal,
) {
  // Bluetooth headphones add a fifth of a second. Older Safari lacks `outputLatency`.
  const measureClockOffsetS = () => context.currentTime - getVideoS() - (context.outputLatency || 0);
  const sources = new Set<AudioBufferSourceNode>();
  const stopSources = () => sources.forEach((source) => source.stop());
  signal.addEventListener('abort', stopSources);

  while (!signal.aborted) {
    // A whole number of samples, so that consecutive blocks join without interpolation.
    const clockOffsetS = toSampleCount(measureClockOffsetS()) / AUDIO_SAMPLE_RATE_HZ;
    let previousBlockEnd: Promise<unknown> = Promise.resolve();
    for (let blockS = Math.floor(getVideoS()); ; blockS += BLOCK_S) {
      const samples = await readMix(toSampleCount(blockS), toSampleCount(BLOCK_S));
      if (signal.aborted) return;

      const source = createSource(context, samples);
      const latenessS = Math.max(0, context.currentTime + START_DELAY_S - (blockS + clockOffsetS));
      source.start(blockS + clockOffsetS + latenessS, Math.min(latenessS, BLOCK_S));
      sources.add(source);
      const blockEnd = new Promise((resolve) => (source.onended = resolve)).then(() =>
        sources.delete(source),
      );

      await previousBlockEnd;
      previousBlockEnd = blockEnd;
      if (Math.abs(measureClockOffsetS() - clockOffsetS) > MAX_DRIFT_S) break;
    }
    stopSources();
  }
}

function createAudioContext(): AudioContext {
  // Otherwise an iPhone's silent switch mutes the preview, unlike any other video.
  if (navigator.audioSession) navigator.audioSession.type = 'playback';
  return new AudioContext({ sampleRate: AUDIO_SAMPLE_RATE_HZ, latencyHint: 'playback' });
}

export function createPreviewAudio(): PreviewAudio {
  const openSong = memoizeOne(async (blob: Blob) => createSongReader(await openSongFile(blob)));
  let context: AudioContext | undefined;
  let playback = new AbortController();

  async function startPlayback({ storyboard: { soundtrack }, assets }: Content, getVideoS: () => VideoS) {
    if (!soundtrack) return stopPlayback();
    playback.abort();
    playback = new AbortController();
    const { signal } = playback;
    context ??= createAudioContext();
    const [readSong] = await Promise.all([openSong(assets.getBlob(soundtrack.assetId)), context.resume()]);
    await streamMix(context, mixSoundtrack(soundtrack, readSong), getVideoS, signal);
  }

  function stopPlayback() {
    playback.abort();
    // A running context holds the audio hardware and drains the battery.
    void context?.suspend();
  }

  return { play: (content, getVideoS) => void startPlayback(content, getVideoS), stop: stopPlayback };
}
