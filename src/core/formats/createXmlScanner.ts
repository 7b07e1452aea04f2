import { decodeXML } from 'entities/decode';
import { parseXmlTag, type XmlTag } from './parseXmlTag';

// The tolerant XML libraries step through every character in JavaScript, which is slow without a JIT. This scanner
// finds markup with native string searches, and parses a tag without attributes only the first time that it occurs.

/** Element names are lower case and have no namespace prefix. */
export interface XmlVisitor {
  openElement(name: string, attributes: XmlTag['attributes']): void;
  /** `text` is meaningful only for an element without children. */
  closeElement(name: string, text: string, parentName: string | undefined): void;
}

const CDATA_OPENING = '<![CDATA[';

/** An end tag also closes what was left open inside its element. One that matches no open element is ignored. */
export function createXmlScanner(visitor: XmlVisitor) {
  const openNames: string[] = [];
  const tagsByMarkup = new Map<string, XmlTag>();
  let text = '';

  function visitTag({ kind, name, attributes }: XmlTag): void {
    if (kind !== 'end') {
      openNames.push(name);
      text = '';
      visitor.openElement(name, attributes);
    }
    if (kind === 'start') return;
    const depth = openNames.lastIndexOf(name);
    while (depth !== -1 && openNames.length > depth) {
      visitor.closeElement(openNames.pop() ?? '', text, openNames[openNames.length - 1]);
    }
  }

  /** Scans CDATA, a comment or a declaration. Returns its length, or 0 when `xml` ends before it does. */
  function scanSection(xml: string, startIndex: number): number {
    const isCdata = xml.startsWith(CDATA_OPENING, startIndex);
    const closing = isCdata ? ']]>' : xml.startsWith('<!--', startIndex) ? '-->' : '>';
    const closingIndex = xml.indexOf(closing, startIndex);
    if (closingIndex === -1) return 0;
    if (isCdata) text += xml.slice(startIndex + CDATA_OPENING.length, closingIndex);
    return closingIndex + closing.length - startIndex;
  }

  /** `markup` runs to the first `>`. Returns the true length, or 0 when `xml` ends before the markup does. */
  function scanNewMarkup(xml: string, startIndex: number, markup: string): number {
    if (markup[1] === '!' || markup[1] === '?') return scanSection(xml, startIndex);
    const tag = parseXmlTag(xml, startIndex);
    if (tag === 'unfinished') return 0;
    if (tag === 'text') {
      const length = markup.lastIndexOf('<') || 1;
      text += decodeXML(markup.slice(0, length));
      return length;
    }
    if (!markup.includes('=')) tagsByMarkup.set(markup, tag);
    visitTag(tag);
    return tag.length;
  }

  /** Returns the unfinished end of `xml`, with which the next chunk must start. */
  function scanChunk(xml: string): string {
    let index = 0;
    for (;;) {
      const startIndex = xml.indexOf('<', index);
      const endIndex = xml.indexOf('>', startIndex);
      if (startIndex === -1 || endIndex === -1) return xml.slice(index);
      const markup = xml.slice(startIndex, endIndex + 1);
      const knownTag = tagsByMarkup.get(markup);
      if (startIndex > index && knownTag?.kind !== 'start') text += decodeXML(xml.slice(index, startIndex));
      if (knownTag) visitTag(knownTag);
      const length = knownTag ? knownTag.length : scanNewMarkup(xml, startIndex, markup);
      if (length === 0) return xml.slice(startIndex);
      index = startIndex + length;
    }
  }

  return { scanChunk, hasOpenElements: () => openNames.length > 0 };
}
