import { describe, expect, test } from 'vitest';
import { buildGpxText } from '../../../test/builders/buildGpx';
import { buildRecording } from '../../../test/builders/buildRecording';
import { buildTcxText } from '../../../test/builders/buildTcx';
import { editSamples } from '../../../test/builders/editSamples';
import { readWorkout } from './readWorkout';

const RUN = { durationS: 300, heartRateBpm: 150, cadencePerMin: 85, powerW: 240, name: 'Über den Berg' };
const readText = (text) => readWorkout(new TextEncoder().encode(text));
const UNREADABLE = { ok: false, failure: { kind: 'unreadable' } };

describe.each([
  { format: 'GPX', text: buildGpxText(RUN) },
  { format: 'TCX', text: buildTcxText(RUN) },
])('$format', ({ text }) => {
  test('gives the sport, the local start and every sensor', async () => {
    const { value } = await readText(text);
    expect(value).toMatchObject({
      sport: 'run',
      startAt: { epochMs: Date.parse('2026-06-14T07:00:00Z'), utcOffsetMin: 120 },
    });
    expect(value.analysis.totals).toMatchObject({
      distanceM: expect.closeTo(900, 0),
      maxElevationM: 1400,
      maxHeartRateBpm: 150,
      averageCadencePerMin: 170,
      averagePowerW: 240,
    });
  });

  test.each([
    ['decimal commas', text.replaceAll(/(\d)\.(\d)/g, '$1,$2')],
    ['times without a zone', text.replaceAll('Z<', '<')],
    ['a byte order mark and spaces before the declaration', `\uFEFF   \n${text}`],
    ['a comment before the root', text.replace('?>', '?><!-- <html> -->')],
    ['other prefixes on the sensors', text.replaceAll(/gpxtpx|ns3/g, 'ns2')],
    ['a prefix on every element', text.replaceAll(/<(\/?)(\w+[ >])/g, '<$1x:$2')],
    [
      'tags outside the schema',
      text
        .replaceAll('\n', '\n<exerciseinfo><time>0</time><name>x</name></exerciseinfo>')
        .replace(/\?>\n.*?<\/exerciseinfo>/, '?>'),
    ],
    ['a comment of 300 kB', text.replace('Z<', `Z<!-- ${'<a>'.repeat(100_000)} --><`)],
    ['a comment of 2 MB', text.replace('Z<', `Z<!-- ${'photo'.repeat(400_000)} --><`)],
    ['a mismatched tag after the last point', text.replace(/<\/\w+>\s*$/, '<desc>a<br>b</desc>$&')],
    ['single quotes', text.replaceAll('"', "'")],
    ['values on their own lines', text.replaceAll(/>([^<\n]+)</g, '>\r\n  $1\r\n<')],
  ])('with %s reads the same', async (_name, variant) => {
    expect(variant).not.toBe(text);
    expect(await readText(variant)).toEqual(await readText(text));
  });

  test('times with an offset are converted, and the offset is kept', async () => {
    const { value } = await readText(text.replaceAll(/Z(?=[<"])/g, '+01:00'));
    expect(value.startAt).toEqual({ epochMs: Date.parse('2026-06-14T06:00:00Z'), utcOffsetMin: 60 });
  });

  test('without its closing tag is unreadable', async () => {
    expect(await readText(text.slice(0, text.lastIndexOf('<')))).toEqual(UNREADABLE);
  });
});

test('empty lat and lon attributes are no position', async () => {
  const text = buildGpxText(
    editSamples(RUN, (_sample, index) => (index < 100 ? { latDeg: null } : undefined)),
  );
  expect((await readText(text)).value.recordedPointCount).toBe(201);
});

test.each([
  ['<![CDATA[Hill <3]]>', 'Hill <3'],
  ['Tom &amp; Zo&#235;', 'Tom & Zoë'],
  ['Run &#x1F3C3;', 'Run 🏃'],
  ['Out & back 🏃', 'Out & back 🏃'],
])('the GPX name %s is read as text', async (markup, expected) => {
  expect((await readText(buildGpxText(RUN).replace(RUN.name, markup))).value.name).toBe(expected);
});

const ROUTE = '<rte><rtept lat="47" lon="9"/><rtept lat="47.01" lon="9"/></rte>';

test('a GPX route is read when there is no track', async () => {
  expect((await readText(`<gpx>${ROUTE}</gpx>`)).value).toMatchObject({
    isTimed: false,
    recordedPointCount: 2,
  });
});

test('a GPX track wins over a route', async () => {
  expect((await readText(buildGpxText(RUN).replace('<trk>', `${ROUTE}<trk>`))).value.recordedPointCount).toBe(
    301,
  );
});

test.each([
  ['GPX waypoints', '<gpx><wpt lat="47" lon="9"/><wpt lat="48" lon="9"/></gpx>'],
  ['a TCX file without positions', buildTcxText({ hasPositions: false })],
  ['a treadmill run that repeats one position', buildGpxText({ speedMps: 0 })],
])('there is no route in %s', async (_name, text) => {
  expect(await readText(text)).toEqual({ ok: false, failure: { kind: 'noRoute' } });
});

test.each(['', 'lat,lon\n47,9', '<html><body>Sign in</body></html>', '<kml></kml>'])(
  '%j is unreadable',
  async (text) => {
    expect(await readText(text)).toEqual(UNREADABLE);
  },
);

test("a TCX lap's totals are the device's", async () => {
  const recording = buildRecording(RUN);
  const { value } = await readText(
    buildTcxText({ ...recording, sessions: [{ ...recording.sessions[0], distanceM: 925, timerS: 290 }] }),
  );
  expect(value.analysis.totals).toMatchObject({ distanceM: 925, movingS: 290 });
});

test('a TCX multisport session gives legs and a transition', async () => {
  const legs = [
    { sport: 'ride', durationS: 200 },
    { sport: 'transition', durationS: 50 },
    { sport: 'run', durationS: 100 },
  ];
  expect((await readText(buildTcxText({ legs }))).value.segments).toEqual([
    { kind: 'leg', sport: 'ride', startS: 0, endS: 200 },
    { kind: 'T1', sport: null, startS: 200, endS: 250 },
    { kind: 'leg', sport: 'run', startS: 250, endS: 350 },
  ]);
});

test('a Garmin route follows the way between its route points', async () => {
  const way =
    '<x:RoutePointExtension><x:rpt lat="0.01" lon="10"/><x:rpt lat="0.01" lon="10.01"/></x:RoutePointExtension>';
  const route = `<rtept lat="0" lon="10"><extensions>${way}</extensions></rtept><rtept lat="0" lon="10.01"/>`;
  const { value } = await readWorkout(Buffer.from(`<gpx><rte>${route}</rte></gpx>`));
  expect(value.analysis.totals.distanceM).toBeCloseTo(3336, 0);
});
