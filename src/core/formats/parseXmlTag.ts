import { decodeXML } from 'entities/decode';

export interface XmlTag {
  readonly kind: 'start' | 'end' | 'empty';
  /** Lower case, without a namespace prefix. Empty when the `<` is only text, as in "a < b". */
  readonly name: string;
  readonly attributes: Readonly<Record<string, string>>;
  /** In characters, from `<` to `>`. */
  readonly length: number;
}

const NAME_PATTERN = /<(\/\s*)?([A-Za-z_:\u00c0-\uffff][^\s<>/]*)/y;
const ATTRIBUTE_PATTERN = /\s*([^\s=/>]+)(?:\s*=\s*(?:"([^"]*)"?|'([^']*)'?|([^\s>]*)))?/y;
const BARE_BRACKET: XmlTag = { kind: 'empty', name: '', attributes: {}, length: 1 };

/** Parses the tag whose `<` is at `startIndex`. Returns null when `xml` ends before the tag does. */
export function parseXmlTag(xml: string, startIndex: number): XmlTag | null {
  NAME_PATTERN.lastIndex = startIndex;
  const nameMatch = NAME_PATTERN.exec(xml);
  const qualifiedName = nameMatch?.[2];
  if (!qualifiedName) return BARE_BRACKET;
  const attributes: Record<string, string> = {};
  let index = NAME_PATTERN.lastIndex;
  while (xml[index] !== '>') {
    if (index >= xml.length) return null;
    ATTRIBUTE_PATTERN.lastIndex = index;
    const match = ATTRIBUTE_PATTERN.exec(xml);
    if (match?.[1]) attributes[match[1]] ??= decodeXML(match[2] ?? match[3] ?? match[4] ?? '');
    index = match ? ATTRIBUTE_PATTERN.lastIndex : index + 1;
  }
  return {
    kind: nameMatch[1] ? 'end' : xml[index - 1] === '/' ? 'empty' : 'start',
    name: qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase(),
    attributes,
    length: index + 1 - startIndex,
  };
}
