import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Track } from '../../core/workout/Track';

/** By `BYTES_PER_ELEMENT`. Every supported phone is little-endian. */
const ARRAY_TYPES = { 1: Uint8Array, 4: Float32Array, 8: Float64Array };

type PackedColumn = [elementBytes: keyof typeof ARRAY_TYPES, base64: string] | null;

/** One string for the whole track: the bytes of each column as base64, since WatermelonDB has no blob type. */
export function packTrack(track: Track): string {
  const columns = Object.entries(track) as [string, Track[keyof Track]][];
  return JSON.stringify(
    columns.map(([name, column]) => [
      name,
      column && [
        column.BYTES_PER_ELEMENT,
        toBase64(new Uint8Array(column.buffer, column.byteOffset, column.byteLength)),
      ],
    ]),
  );
}

export function unpackTrack(packedTrack: string): Track {
  const columns = (JSON.parse(packedTrack) as [string, PackedColumn][]).map(([name, column]) => [
    name,
    column && new ARRAY_TYPES[column[0]](fromBase64(column[1], { format: 'arraybuffer' })),
  ]);
  return Object.fromEntries(columns) as Track;
}
