import { decodeXML } from 'entities/decode';
import { Parser as TolerantParser } from 'htmlparser2';
import { Parser as StrictParser } from 'saxen';

/** Receives qualified names and decoded values. */
export interface XmlHandler {
  readonly openTag: (qualifiedName: string, attributes: Readonly<Record<string, string>>) => void;
  readonly addText: (fragment: string) => void;
  readonly closeTag: () => void;
}

/** Both methods return false when the parser cannot read the markup. A file that is only cut short is no failure. */
export interface XmlParser {
  write(chunk: string): boolean;
  end(): boolean;
}

/** saxen rescans an unfinished token, such as an embedded photo, with every chunk, which takes quadratic time. */
const MAX_CHARACTERS_BETWEEN_TAGS = 1024 * 1024;
const CUT_SHORT_MESSAGES = ['unexpected end of file', 'unclosed tag'];

/** Reads only well-formed XML. Without a JIT it is several times faster than the tolerant parser. */
export function createStrictParser({ openTag, addText, closeTag }: XmlHandler): XmlParser {
  const parser = new StrictParser();
  let isMalformed = false;
  let charactersSinceTag = 0;
  parser.on('openTag', (qualifiedName, getAttributes) => {
    charactersSinceTag = 0;
    const attributes = getAttributes();
    for (const name in attributes) attributes[name] = decodeXML(attributes[name] ?? '');
    openTag(qualifiedName, attributes);
  });
  // saxen's own entity decoder corrupts references above U+FFFF, such as emoji.
  parser.on('text', (fragment) => addText(decodeXML(fragment)));
  parser.on('cdata', addText);
  parser.on('closeTag', closeTag);
  parser.on('error', () => (isMalformed = true));
  parser.on('warn', () => (isMalformed = true));
  return {
    write(chunk) {
      charactersSinceTag += chunk.length;
      parser.write(chunk);
      return !isMalformed && charactersSinceTag <= MAX_CHARACTERS_BETWEEN_TAGS;
    },
    end() {
      const error = parser.end();
      return !error || CUT_SHORT_MESSAGES.includes(error.message);
    },
  };
}

/** Also reads mismatched tags, unquoted attributes and a bare `<`. */
export function createTolerantParser({ openTag, addText, closeTag }: XmlHandler): XmlParser {
  const parser = new TolerantParser(
    { onopentag: openTag, ontext: addText, onclosetag: closeTag },
    { xmlMode: true },
  );
  return {
    write(chunk) {
      parser.write(chunk);
      return true;
    },
    // `parser.end()` is not called, because it would close the open elements of a file that is cut short.
    end: () => true,
  };
}
