import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';
import { AUDIO_SAMPLE_RATE_HZ } from '../../core/music/StereoSamples';
import { AUDIO_BITRATE_BPS } from '../../protocol/videoFormat';
import type { SoundtrackReader } from '../audio/openSoundtrack';
import type { EncodedFrame } from './FrameEncoder';

export interface MuxerOptions {
  readonly fps: number;
  readonly frameCount: number;
  readonly soundtrack: SoundtrackReader | null;
  /** `position` can go backwards. The muxer waits for a returned promise. */
  readonly writeChunk: (position: number, bytes: Uint8Array) => Promise<void> | void;
}

export interface Mp4Muxer {
  /** Frames must be added in decode order. The sound is encoded alongside them. */
  addFrame(frame: EncodedFrame): Promise<void>;
  /** Resolves once the last chunk is written. */
  finalize(): Promise<void>;
  close(): Promise<void>;
}

const CHUNK_SIZE_BYTES = 256 * 1024;
const AAC_PACKET_SAMPLES = 1024;
/** The AAC encoder adds a priming packet and pads the last one. */
const AAC_EXTRA_PACKETS = 4;
const AUDIO_BLOCK_SAMPLES = 16 * AAC_PACKET_SAMPLES;

// Native AAC encoders are absent before iOS 26 and faulty on it, so every device uses the WebAssembly one.
registerAacEncoder();

/** Returns a function that encodes the soundtrack up to a video time. */
function addAudioTrack(output: Output, soundtrack: SoundtrackReader, durationS: number) {
  const totalSamples = Math.round(durationS * AUDIO_SAMPLE_RATE_HZ);
  const source = new AudioSampleSource({
    codec: 'aac',
    quality: new Quality({ bitrate: AUDIO_BITRATE_BPS }),
  });
  output.addAudioTrack(source, {
    maximumPacketCount: Math.ceil(totalSamples / AAC_PACKET_SAMPLES) + AAC_EXTRA_PACKETS,
  });
  let nextSample = 0;

  return async function encodeAudioUntil(videoS: number): Promise<void> {
    while (nextSample < Math.min(totalSamples, videoS * AUDIO_SAMPLE_RATE_HZ)) {
      const sampleCount = Math.min(AUDIO_BLOCK_SAMPLES, totalSamples - nextSample);
      const block = new AudioSample({
        data: await soundtrack.readSamples(nextSample, sampleCount),
        format: 'f32-planar',
        numberOfChannels: 2,
        sampleRate: AUDIO_SAMPLE_RATE_HZ,
        timestamp: nextSample / AUDIO_SAMPLE_RATE_HZ,
      });
      nextSample += sampleCount;
      await source.add(block).finally(() => block.close());
    }
  };
}

/** Streams an MP4 whose index comes first. It buffers about half a second of media. */
export async function openMp4Muxer({
  fps,
  frameCount,
  soundtrack,
  writeChunk,
}: MuxerOptions): Promise<Mp4Muxer> {
  const stream = new WritableStream<StreamTargetChunk>({
    write: (chunk) => writeChunk(chunk.position, chunk.data),
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new StreamTarget(stream, { chunked: true, chunkSize: CHUNK_SIZE_BYTES }),
  });
  const videoSource = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(videoSource, { frameRate: fps, maximumPacketCount: frameCount });
  const encodeAudioUntil = soundtrack && addAudioTrack(output, soundtrack, frameCount / fps);
  await output.start();

  return {
    async addFrame({ data, type, frameIndex, decoderConfig }) {
      await encodeAudioUntil?.((frameIndex + 1) / fps);
      await videoSource.add(new EncodedPacket(data, type, frameIndex / fps, 1 / fps), { decoderConfig });
    },
    finalize: () => output.finalize(),
    async close() {
      if (output.state === 'started') await output.cancel();
    },
  };
}
