import { getAt } from '../basics/interpolation';
import type { Task } from '../basics/Task';
import type { FitPart } from './fitMessages';

const CHUNK_BYTES = 256 * 1024;
/** CRC-16/ARC, bit-reversed. */
const POLYNOMIAL = 0xa001;

const CRC_BY_BYTE = Uint16Array.from({ length: 256 }, (_value, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >> 1) ^ POLYNOMIAL : crc >> 1;
  return crc;
});

function updateCrc(previousCrc: number, bytes: Uint8Array): number {
  let crc = previousCrc;
  for (let offset = 0, endOffset = bytes.length; offset < endOffset; offset++) {
    crc = (crc >> 8) ^ (CRC_BY_BYTE[(crc ^ (bytes[offset] ?? 0)) & 0xff] ?? 0);
  }
  return crc;
}

function* computeCrc(bytes: Uint8Array): Task<number> {
  let crc = 0;
  for (let chunkOffset = 0; chunkOffset < bytes.length; chunkOffset += CHUNK_BYTES) {
    yield chunkOffset / bytes.length;
    crc = updateCrc(crc, bytes.subarray(chunkOffset, chunkOffset + CHUNK_BYTES));
  }
  return crc;
}

/** `part` must have a checksum. It covers the header too, but some writers start it at the data. */
export function* verifyChecksum(bytes: Uint8Array, part: FitPart): Task<boolean> {
  const expected = getAt(bytes, part.endOffset) | (getAt(bytes, part.endOffset + 1) << 8);
  for (const startOffset of [part.headerOffset, part.dataOffset]) {
    if ((yield* computeCrc(bytes.subarray(startOffset, part.endOffset))) === expected) return true;
  }
  return false;
}
