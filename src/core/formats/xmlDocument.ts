import { DecodeUTF8, strFromU8 } from 'fflate';
import { Parser } from 'htmlparser2';
import type { Task } from '../basics/Task';

const CHUNK_BYTES = 64 * 1024;

/** Element names are lower case and have no namespace prefix. */
export interface XmlVisitor {
  openElement(name: string, attributes: Readonly<Record<string, string>>): void;
  /** `text` is meaningful only for an element without children. */
  closeElement(name: string, text: string, parentName: string | undefined): void;
}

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
  const openNames: string[] = [];
  let text = '';
  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = getLocalName(qualifiedName);
        openNames.push(name);
        text = '';
        visitor.openElement(name, attributes);
      },
      ontext(fragment) {
        text += fragment;
      },
      onclosetag() {
        visitor.closeElement(openNames.pop() ?? '', text, openNames.at(-1));
      },
    },
    { xmlMode: true },
  );
  const decoder = new DecodeUTF8((chunk) => parser.write(chunk));
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield offset / bytes.length;
    decoder.push(bytes.subarray(offset, offset + CHUNK_BYTES));
  }
  // `parser.end()` is not called, because it would close the open elements of a truncated file.
  return openNames.length === 0;
}
