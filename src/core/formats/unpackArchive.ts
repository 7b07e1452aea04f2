import { Gunzip, Unzip, UnzipInflate, unzipSync } from 'fflate';
import { fail, succeed, type Result } from '../basics/Result';
import type { Task } from '../basics/Task';
import type { FileFailure } from './WorkoutFormat';

const GZIP_SIGNATURE = [0x1f, 0x8b];
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Deflate expands at most about 1,000 times, so one chunk gives at most 16 MB. */
const CHUNK_BYTES = 16 * 1024;
const RATIO_SAMPLE_BYTES = 2 * 1024;
const MAX_ESTIMATE_ERROR_FACTOR = 20;
/** A zip with more entries is the export of a whole account. */
const MAX_ZIP_ENTRY_COUNT = 200;

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function isArchive(bytes: Uint8Array): boolean {
  return hasSignature(bytes, GZIP_SIGNATURE) || hasSignature(bytes, ZIP_SIGNATURE);
}

/**
 * The files in a gzip or zip archive. Their declared sizes are checked against `maxBytes` before anything is
 * inflated, and inflating stops at the first byte past a declared size.
 */
export function* unpackArchive(bytes: Uint8Array, maxBytes: number): Task<Result<Uint8Array[], FileFailure>> {
  try {
    const files = yield* (hasSignature(bytes, GZIP_SIGNATURE) ? unpackGzip : unpackZip)(bytes, maxBytes);
    if (!files.ok) return files;
    if (files.value.some((file) => file.writtenBytes < file.bytes.length))
      return fail({ kind: 'unreadable' });
    return succeed(files.value.map((file) => file.bytes));
  } catch {
    // fflate reports corrupt data by throwing, and so does a write past the declared size.
    return fail({ kind: 'unreadable' });
  }
}

interface OutputFile {
  readonly bytes: Uint8Array;
  writtenBytes: number;
}

function appendChunk(file: OutputFile, chunk: Uint8Array): void {
  file.bytes.set(chunk, file.writtenBytes);
  file.writtenBytes += chunk.length;
}

function* pushChunks(bytes: Uint8Array, stream: Gunzip | Unzip): Task<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield offset / bytes.length;
    stream.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
  }
}

/** Extrapolates from the compression ratio of the start of a gzip file. */
function estimateInflatedBytes(bytes: Uint8Array): number {
  const sample = bytes.subarray(0, RATIO_SAMPLE_BYTES);
  let inflatedBytes = 0;
  new Gunzip((chunk) => (inflatedBytes += chunk.length)).push(sample);
  return (inflatedBytes * bytes.length) / sample.length;
}

function* unpackGzip(bytes: Uint8Array, maxBytes: number): Task<Result<OutputFile[], FileFailure>> {
  const declaredBytes = new DataView(bytes.buffer, bytes.byteOffset).getUint32(bytes.length - 4, true);
  if (declaredBytes > maxBytes) {
    // In a truncated file the last four bytes are compressed data, which almost always reads as a huge size.
    const isPlausible = declaredBytes <= MAX_ESTIMATE_ERROR_FACTOR * estimateInflatedBytes(bytes);
    return fail({ kind: isPlausible ? 'tooLarge' : 'unreadable' });
  }
  const file = { bytes: new Uint8Array(declaredBytes), writtenBytes: 0 };
  yield* pushChunks(bytes, new Gunzip((chunk) => appendChunk(file, chunk)));
  return succeed([file]);
}

function* unpackZip(bytes: Uint8Array, maxBytes: number): Task<Result<OutputFile[], FileFailure>> {
  const declaredSizes = new Map<string, number>();
  let totalBytes = 0;
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      declaredSizes.set(name, originalSize);
      totalBytes += originalSize;
      return false;
    },
  });
  if (totalBytes > maxBytes) return fail({ kind: 'tooLarge' });

  if (declaredSizes.size > MAX_ZIP_ENTRY_COUNT) return fail({ kind: 'severalWorkouts' });

  const files: OutputFile[] = [];
  const stream = new Unzip((entry) => {
    const file = { bytes: new Uint8Array(declaredSizes.get(entry.name) ?? 0), writtenBytes: 0 };
    declaredSizes.delete(entry.name);
    files.push(file);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      appendChunk(file, chunk);
    };
    entry.start();
  });
  stream.register(UnzipInflate);
  yield* pushChunks(bytes, stream);
  return succeed(files);
}
