import type { ExportSettings } from '../../core/project/Project';
import { AUDIO_BITRATE_BPS, getVideoBitrateBps } from '../../protocol/videoFormat';

type VideoQuality = Pick<ExportSettings, 'res' | 'fps'>;

const BITS_PER_BYTE = 8;
/** The file, and beside it first its checkpoint and then its copy in the gallery. */
const SIMULTANEOUS_COPY_COUNT = 2;
/** Encoders can exceed the bitrate that they are given. */
const BITRATE_MARGIN = 1.2;

export function estimateFileBytes({ res, fps }: VideoQuality, durationS: number): number {
  return ((getVideoBitrateBps(res, fps) + AUDIO_BITRATE_BPS) * durationS) / BITS_PER_BYTE;
}

/** The free space that an export needs. */
export function estimateRequiredBytes(quality: VideoQuality, durationS: number): number {
  return SIMULTANEOUS_COPY_COUNT * BITRATE_MARGIN * estimateFileBytes(quality, durationS);
}
