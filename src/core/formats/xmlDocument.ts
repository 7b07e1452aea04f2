import { DecodeUTF8, strFromU8 } from 'fflate';
import type { Task } from '../basics/Task';
import { createXmlScanner, type XmlVisitor } from './createXmlScanner';

const CHUNK_BYTES = 64 * 1024;

export function findRootName(bytes: Uint8Array): string | null {
  let rootName: string | null = null;
  const scanner = createXmlScanner({ openElement: (name) => (rootName ??= name), closeElement() {} });
  scanner.scanChunk(strFromU8(bytes.subarray(0, CHUNK_BYTES)));
  return rootName;
}

/** Counts the matches of the global `pattern`, which must match within one tag. */
export function countTags(bytes: Uint8Array, pattern: RegExp): number {
  let count = 0;
  let unfinishedTag = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const chunk = strFromU8(bytes.subarray(offset, offset + CHUNK_BYTES));
    const endIndex = chunk.lastIndexOf('>') + 1;
    count += (unfinishedTag + chunk.slice(0, endIndex)).match(pattern)?.length ?? 0;
    unfinishedTag = chunk.slice(endIndex);
  }
  return count;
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
