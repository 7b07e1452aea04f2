import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createXmlScanner } from './createXmlScanner';

function scanChunks(...chunks) {
  const opened = [];
  const closed = [];
  const scanner = createXmlScanner({
    openElement: (name, attributes) => opened.push({ name, attributes }),
    closeElement: (name, text, parentName) => closed.push({ name, text, parentName }),
  });
  chunks.reduce((unfinishedXml, chunk) => scanner.scanChunk(unfinishedXml + chunk), '');
  return { opened, closed };
}

test.each([
  ['spaces around the equals sign', '<p lat = "1"\r\n\tlon\n=\n"2" />'],
  ['no quotes', '<p lat=1 lon=2></p>'],
  ['no space between attributes', '<p lat="1"lon=\'2\'/>'],
  ['a bracket and a quote in another value', '<p note="Zoë\'s -> here" lat="1" lon="2"/>'],
  ['an attribute without a value', '<p hidden lat="1" lon="2"/>'],
  ['a character reference', '<p lat="&#49;" lon="2"/>'],
])('a tag with %s gives its attributes', (_name, xml) => {
  expect(scanChunks(xml).opened).toMatchObject([{ name: 'p', attributes: { lat: '1', lon: '2' } }]);
});

test.each([
  ['Hill <!-- <b>old</b> --> top', 'Hill  top'],
  ['<![CDATA[<b>a &amp; b</b>]]> &amp; c', '<b>a &amp; b</b> & c'],
  ['I <3 hills < 10% <- really', 'I <3 hills < 10% <- really'],
  ['&#x1F3C3; &nbsp;', '🏃 &nbsp;'],
])('the content %s is the text %s', (content, text) => {
  expect(scanChunks(`<name>${content}</name>`).closed).toEqual([{ name: 'name', text }]);
});

test.each([
  ['an element that is never closed', '<desc>one<br>two</desc>'],
  ['an end tag that was never opened', '<desc>one</p></desc>'],
  ['an end tag with spaces and another case', '<desc>one</DESC\n>'],
  ['a processing instruction', '<?editor version="2"?>'],
])('an element after %s keeps its parent', (_name, markup) => {
  const { closed } = scanChunks(`<trk>${markup}<name>Hill</name></trk>`);
  expect(closed.at(-2)).toEqual({ name: 'name', text: 'Hill', parentName: 'trk' });
});

test('a document type is no element', () => {
  const { opened } = scanChunks('<!DOCTYPE gpx [<!ENTITY a "b">]><gpx/>');
  expect(opened.map(({ name }) => name)).toEqual(['gpx']);
});

test('the result does not depend on where the chunks end', () => {
  const point = '<x:p a="1>2" b=\'3\'><e>4 &amp; <![CDATA[<5>]]></e><!-- <c> --><f/></x:p>\n';
  const xml = `<?xml version="1.0"?><gpx>${point}${point}</gpx>`;
  const property = fc.property(fc.array(fc.noBias(fc.nat(xml.length)), { minLength: 1 }), (cuts) => {
    const starts = [0, ...cuts.sort((left, right) => left - right)];
    const chunks = starts.map((start, index) => xml.slice(start, starts[index + 1]));
    expect(scanChunks(...chunks)).toEqual(scanChunks(xml));
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});
