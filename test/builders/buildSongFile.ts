import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Mp4OutputFormat,
  Output,
  WavOutputFormat,
} from 'mediabunny';

const CD_SAMPLE_RATE_HZ = 44_100;

registerAacEncoder();

/** A mono file of `signal`. */
export async function buildSongFile(
  format: 'wav' | 'm4a',
  signal: (timeS: number) => number,
  durationS: number,
  sampleRateHz = CD_SAMPLE_RATE_HZ,
) {
  const output = new Output({
    format: format === 'wav' ? new WavOutputFormat() : new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  const source = new AudioSampleSource(
    format === 'wav' ? { codec: 'pcm-s16' } : { codec: 'aac', bitrate: 96_000 },
  );
  output.addAudioTrack(source);
  await output.start();
  const data = new Float32Array(durationS * sampleRateHz).map((_zero, index) => signal(index / sampleRateHz));
  const sample = new AudioSample({
    data,
    format: 'f32',
    numberOfChannels: 1,
    sampleRate: sampleRateHz,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
