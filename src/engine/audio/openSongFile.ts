import {
  BlobSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP3,
  Mp3OutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  WAVE,
  WavOutputFormat,
} from 'mediabunny';
import { AUDIO_SAMPLE_RATE_HZ, toSampleCount, type StereoSamples } from '../../core/music/StereoSamples';

export interface SongFile {
  readonly durationS: number;
  /** The result covers at least the requested range, as far as the song does. Rejects when the audio is damaged. */
  decodeRange(startS: number, endS: number): Promise<{ firstSample: number; samples: StereoSamples }>;
}

/** A decoder needs earlier packets to settle (MP3's bit reservoir, AAC's overlap), and a resampler needs both sides. */
const DECODE_MARGIN_S = 0.4;

async function decodeToStereo(fileBytes: ArrayBuffer): Promise<StereoSamples> {
  let buffer = await new OfflineAudioContext(2, 1, AUDIO_SAMPLE_RATE_HZ).decodeAudioData(fileBytes);
  if (buffer.numberOfChannels !== 2) {
    const mixer = new OfflineAudioContext(2, buffer.length, AUDIO_SAMPLE_RATE_HZ);
    const source = new AudioBufferSourceNode(mixer, { buffer });
    source.connect(mixer.destination);
    source.start();
    buffer = await mixer.startRendering();
  }
  return { left: buffer.getChannelData(0), right: buffer.getChannelData(1) };
}

/**
 * Opens an MP3, M4A or WAV file, and rejects for anything else. `AudioDecoder` is missing before iOS 26, and
 * `decodeAudioData` takes only whole files, at 23 MB a minute. So a range is copied into a small file and that is decoded.
 */
export async function openSongFile(blob: Blob): Promise<SongFile> {
  const input = new Input({ source: new BlobSource(blob), formats: [MP4, WAVE, MP3] });
  const track = await input.getPrimaryAudioTrack();
  const codec = await track?.getCodec();
  const decoderConfig = await track?.getDecoderConfig();
  const format = [
    new Mp3OutputFormat({ xingHeader: false }),
    new WavOutputFormat(),
    new Mp4OutputFormat(),
  ].find((candidate) => codec && candidate.getSupportedAudioCodecs().includes(codec));
  if (!track || !codec || !decoderConfig || !format)
    throw new Error('blob has no audio track in a supported codec');
  const packets = new EncodedPacketSink(track);
  const firstTimestampS = await track.getFirstTimestamp();

  return {
    durationS: await track.computeDuration(),
    async decodeRange(startS, endS) {
      const firstPacket = await packets.getPacket(Math.max(firstTimestampS, startS - DECODE_MARGIN_S));
      if (!firstPacket) throw new Error(`the audio track has no packet at startS ${startS}`);

      const output = new Output({ format, target: new BufferTarget() });
      const source = new EncodedAudioPacketSource(codec);
      output.addAudioTrack(source);
      await output.start();
      let copiedUntilS = firstPacket.timestamp;
      for await (const packet of packets.packets(firstPacket)) {
        await source.add(packet.clone({ timestamp: packet.timestamp - firstPacket.timestamp }), {
          decoderConfig,
        });
        copiedUntilS = packet.timestamp + packet.duration;
        if (copiedUntilS >= endS + DECODE_MARGIN_S) break;
      }
      await output.finalize();

      const samples = await decodeToStereo(output.target.buffer ?? new ArrayBuffer(0));
      // Decoders differ in how many priming samples they drop, so the samples are aligned by their end.
      return { firstSample: toSampleCount(copiedUntilS) - samples.left.length, samples };
    },
  };
}
