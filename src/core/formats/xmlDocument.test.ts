import { expect, test } from 'vitest';
import { readXml } from './xmlDocument';

function visitDocument(xml) {
  let passCount = 0;
  const task = readXml(new TextEncoder().encode(xml), () => {
    passCount++;
    const opened = [];
    const closed = [];
    return {
      openElement: (name, attributes) => opened.push({ name, attributes }),
      closeElement: (name, text, parentName) => closed.push({ name, text, parentName }),
      buildResult: () => ({ opened, closed }),
    };
  });
  const fractions = [];
  let step = task.next();
  for (; !step.done; step = task.next()) fractions.push(step.value);
  return { elements: step.value, passCount, fractions };
}

const POINTS = '<x:p a="1"><e>Zoë &amp; <![CDATA[<5>]]></e><!-- <c> --><f/></x:p>\n'.repeat(5000);
const MISMATCHED_TAG = '<desc>a<br>b</desc>';

test.each([
  ['spaces around the equals sign', '<p lat = "1"\r\n\tlon\n=\n"2" />'],
  ['no quotes', '<p lat=1 lon=2></p>'],
  ['no space between attributes', '<p lat="1"lon=\'2\'/>'],
  ['a bracket and a quote in another value', '<p note="Zoë\'s -> here" lat="1" lon="2"/>'],
  ['an attribute without a value', '<p hidden lat="1" lon="2"/>'],
  ['a character reference', '<p lat="&#49;" lon="2"/>'],
])('a tag with %s gives its attributes', (_name, xml) => {
  expect(visitDocument(xml).elements.opened).toMatchObject([{ attributes: { lat: '1', lon: '2' } }]);
});

test.each([
  ['Hill <!-- <b>old</b> --> top', 'Hill  top'],
  ['<![CDATA[<b>a &amp; b</b>]]> &amp; c', '<b>a &amp; b</b> & c'],
  ['hills < 10%', 'hills < 10%'],
  ['&#x1F3C3; &nbsp;', '🏃 &nbsp;'],
])('the content %s is the text %s', (content, text) => {
  expect(visitDocument(`<name>${content}</name>`).elements.closed).toEqual([{ name: 'name', text }]);
});

test.each([
  ['an element that is never closed', MISMATCHED_TAG],
  ['an end tag that was never opened', '<desc>one</p></desc>'],
  ['a processing instruction', '<?editor version="2"?>'],
])('an element after %s keeps its parent', (_name, markup) => {
  const { closed } = visitDocument(`<trk>${markup}<name>Hill</name></trk>`).elements;
  expect(closed.at(-2)).toEqual({ name: 'name', text: 'Hill', parentName: 'trk' });
});

test('a document type is no element', () => {
  const { opened } = visitDocument('<!DOCTYPE gpx [<!ENTITY a "b">]><gpx/>').elements;
  expect(opened.map(({ name }) => name)).toEqual(['gpx']);
});

test('a well-formed document is parsed once', () => {
  expect(visitDocument(`<?xml version="1.0"?>\n<gpx>${POINTS}</gpx>\n`).passCount).toBe(1);
});

test.each(['', '<x:p a="1', '<e>Zo'])('a document cut short at %j is refused after one pass', (ending) => {
  expect(visitDocument(`<gpx>${POINTS}${ending}`)).toMatchObject({ elements: null, passCount: 1 });
});

test('a malformed document that is cut short is refused', () => {
  expect(visitDocument(`<gpx>${MISMATCHED_TAG}${POINTS}`).elements).toBeNull();
});

test('both parsers give the same elements', () => {
  const { elements } = visitDocument(`<gpx>${POINTS}</gpx>`);
  expect(visitDocument(`<gpx>${POINTS}</stray></gpx>`)).toMatchObject({ elements, passCount: 2 });
});

test('progress does not go back when a document is parsed again', () => {
  const { fractions } = visitDocument(`<gpx>${POINTS}${MISMATCHED_TAG}${POINTS}</gpx>`);
  expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
});
