import { DecodeUTF8, strFromU8 } from 'fflate';
import { Parser } from 'htmlparser2';
import { scaleProgress, type Task } from '../basics/Task';
import { createStrictParser, createTolerantParser, type XmlHandler, type XmlParser } from './xmlParsers';

const CHUNK_BYTES = 64 * 1024;
const TAG_END_BYTE = '>'.charCodeAt(0);

/** Element names are lower case and have no namespace prefix. */
export interface XmlVisitor<Value> {
  openElement(name: string, attributes: Readonly<Record<string, string>>): void;
  /** `text` is meaningful only for an element without children. */
  closeElement(name: string, text: string, parentName: string | undefined): void;
  buildResult(): Value;
}

type Visit<Value> = { readonly value: Value | null } | { readonly failedAtFraction: number };

function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
}

export function findRootName(bytes: Uint8Array): string | null {
  let rootName: string | null = null;
  const parser = new Parser(
    {
      onopentagname(name) {
        rootName ??= getLocalName(name);
        parser.pause();
      },
    },
    { xmlMode: true },
  );
  parser.write(strFromU8(bytes.subarray(0, CHUNK_BYTES)));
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

/**
 * Streams the document through a visitor. Where the strict parser fails, the tolerant one starts again with a new
 * visitor. Returns null when the root element is never closed.
 */
export function* readXml<Value>(
  bytes: Uint8Array,
  createVisitor: () => XmlVisitor<Value>,
): Task<Value | null> {
  let visit = yield* visitXml(bytes, createVisitor(), createStrictParser);
  if ('failedAtFraction' in visit) {
    const task = visitXml(bytes, createVisitor(), createTolerantParser);
    visit = yield* scaleProgress(task, visit.failedAtFraction, 1);
  }
  return 'value' in visit ? visit.value : null;
}

function* visitXml<Value>(
  bytes: Uint8Array,
  visitor: XmlVisitor<Value>,
  createParser: (handler: XmlHandler) => XmlParser,
): Task<Visit<Value>> {
  const localNames = new Map<string, string>();
  const openNames: string[] = [];
  let text = '';
  const parser = createParser({
    openTag(qualifiedName, attributes) {
      let name = localNames.get(qualifiedName);
      if (name === undefined) {
        name = getLocalName(qualifiedName);
        localNames.set(qualifiedName, name);
      }
      openNames.push(name);
      text = '';
      visitor.openElement(name, attributes);
    },
    addText(fragment) {
      text += fragment;
    },
    closeTag() {
      visitor.closeElement(openNames.pop() ?? '', text, openNames[openNames.length - 1]);
    },
  });
  let isReadable = true;
  let fraction = 0;
  const decoder = new DecodeUTF8((chunk) => (isReadable = parser.write(chunk)));
  for (let offset = 0; offset < bytes.length && isReadable; offset += CHUNK_BYTES) {
    fraction = offset / bytes.length;
    yield fraction;
    decoder.push(bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  if (!isReadable || !parser.end()) return { failedAtFraction: fraction };
  return { value: openNames.length === 0 ? visitor.buildResult() : null };
}
