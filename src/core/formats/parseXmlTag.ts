import { decodeXML } from 'entities/decode';

export interface XmlTag {
  readonly kind: 'start' | 'end' | 'empty';
  /** Lower case, without a namespace prefix. */
  readonly name: string;
  readonly attributes: Readonly<Record<string, string>>;
  /** In characters, from `<` to `>`. */
  readonly length: number;
}

const NAME_PATTERN = /<(\/\s*)?([A-Za-z_:\u00c0-\uffff][^\s<>/]*)/y;
/** Matches at least one character anywhere before a `>`. */
const ATTRIBUTE_PATTERN = /[\s/]*([^\s=/>]*)(?:\s*=\s*(?:"([^"]*)"?|'([^']*)'?|([^\s>]*)))?/y;

/** Parses the tag whose `<` is at `startIndex`, unless that is only text, as in "a < b", or `xml` ends too soon. */
export function parseXmlTag(xml: string, startIndex: number): XmlTag | 'text' | 'unfinished' {
  NAME_PATTERN.lastIndex = startIndex;
  const nameMatch = NAME_PATTERN.exec(xml);
  const qualifiedName = nameMatch?.[2];
  if (!qualifiedName) return 'text';
  const attributes: Record<string, string> = {};
  let index = NAME_PATTERN.lastIndex;
  while (xml[index] !== '>') {
    if (index >= xml.length) return 'unfinished';
    ATTRIBUTE_PATTERN.lastIndex = index;
    const match = ATTRIBUTE_PATTERN.exec(xml);
    if (match?.[1]) attributes[match[1]] ??= decodeXML(match[2] ?? match[3] ?? match[4] ?? '');
    index = ATTRIBUTE_PATTERN.lastIndex;
  }
  return {
    kind: nameMatch[1] ? 'end' : xml[index - 1] === '/' ? 'empty' : 'start',
    name: qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase(),
    attributes,
    length: index + 1 - startIndex,
  };
}
