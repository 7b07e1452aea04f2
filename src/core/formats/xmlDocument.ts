import { DecodeUTF8, strFromU8 } from 'fflate';
import type { Task } from '../basics/Task';
import { createXmlScanner, type XmlVisitor } from './createXmlScanner';

const CHUNK_BYTES = 64 * 1024;
const TAG_END_BYTE = '>'.charCodeAt(0);

export function findRootName(bytes: Uint8Array): string | null {
  let rootName: string | null = null;
  const scanner = createXmlScanner({ openElement: (name) => (rootName ??= name), closeElement() {} });
  scanner.scanChunk(strFromU8(bytes.subarray(0, CHUNK_BYTES)));
  return rootName;
}

/** Counts the points in each chunk by the matches of the global `pattern`, which must match within one tag. */
export function* countPointTags(bytes: Uint8Array, pattern: RegExp, matchesPerPoint = 1): Iterable<number> {
  for (let offset = 0; offset < bytes.length;) {
    const chunk = trimUnfinishedTag(bytes.subarray(offset, offset + CHUNK_BYTES));
    yield (strFromU8(chunk).match(pattern)?.length ?? 0) / matchesPerPoint;
    offset += chunk.length;
  }
}

/** Cuts `chunk` after its last whole tag, if it has one, so that the next chunk can start there. */
export function trimUnfinishedTag(chunk: Uint8Array): Uint8Array {
  return chunk.subarray(0, chunk.lastIndexOf(TAG_END_BYTE) + 1 || chunk.length);
}

/** Streams the document through `visitor`. Returns false when the root element is never closed. */
export function* visitXml(bytes: Uint8Array, visitor: XmlVisitor): Task<boolean> {
  const scanner = createXmlScanner(visitor);
  let unfinishedXml = '';
  const decoder = new DecodeUTF8((chunk) => (unfinishedXml = scanner.scanChunk(unfinishedXml + chunk)));
  for (let offset = 0; offset < bytes.length;) {
    yield offset / bytes.length;
    // Chunks grow with an unfinished token, such as an embedded photo, so that rescanning it takes linear time.
    const endOffset = offset + Math.max(CHUNK_BYTES, unfinishedXml.length);
    decoder.push(bytes.subarray(offset, endOffset));
    offset = endOffset;
  }
  return !scanner.hasOpenElements();
}
