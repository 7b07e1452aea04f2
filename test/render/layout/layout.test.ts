import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchChromium } from '../../../dev/headless/launchChromium';
import { ASPECTS } from '../../../src/core/basics/frameGeometry';
import { LANGUAGES } from '../../../src/core/language/Language';
import { PANEL_THEME_IDS, THEME_IDS, type OverlaySpec } from '../../../src/core/overlay/OverlaySpec';
import { STAT_IDS } from '../../../src/core/stats/StatId';
import { buildStoryboard } from '../../builders/buildStoryboard';
import { buildWorkout } from '../../builders/buildWorkout';
import { buildFrames } from './buildFrames';
import { openLayoutPage } from './openLayoutPage';

const LONG_TITLE = 'Jungfrau Mountain Marathon, from Interlaken up to the Eiger glacier with my club';

function buildSpec(recording, title = LONG_TITLE): OverlaySpec {
  const workout = buildWorkout({
    intervalS: 10,
    elevationM: ({ distanceM }) => 2000 + 900 * Math.sin(distanceM / 4000),
    ...recording,
  });
  const { overlay } = buildStoryboard({ workout, project: { title } });
  return { ...overlay, statIds: STAT_IDS };
}

const SENSORS = { heartRateBpm: 168, cadencePerMin: 88, powerW: 288 };
const marathon = buildSpec({ ...SENSORS, durationS: 14_070 });
const ultra = {
  ...buildSpec({ ...SENSORS, durationS: 30 * 3600, speedMps: 1.6, intervalS: 20 }),
  units: 'mi',
  race: { name: LONG_TITLE.slice(0, 60), bib: 'WM888888', finishTimeS: 30 * 3600 + 8 },
};
const triathlon = buildSpec({
  ...SENSORS,
  legs: [
    { sport: 'swim', durationS: 1800 },
    { sport: 'transition', durationS: 200 },
    { sport: 'ride', durationS: 13_000 },
    { sport: 'transition', durationS: 120 },
    { sport: 'run', durationS: 4000 },
  ],
});
const crew = Array.from({ length: 21 }, (_, index) => ({
  name: index % 2 === 0 ? `Jo ${index}` : `Maximiliane Württemberg ${index}`,
  color: '#2EC5FF',
  totals: marathon.summary.totals,
}));

const SCENARIOS: Record<string, OverlaySpec> = {
  'an 80-character title and the splits of a marathon': marathon,
  'a 30-hour race in miles': ultra,
  'a route with no times, heights or sensors': buildSpec(
    { hasTimes: false, elevationM: null },
    'Ägypten (Querfeldein)',
  ),
  'a triathlon': { ...triathlon, hasBranding: false },
  'the legend of a line coloured by pace': {
    ...marathon,
    legend: { metric: 'pace', colors: ['#2F9BFF', '#FF2E4D'], low: 0.9, high: 1.5 },
  },
  'a crew of 21': { ...marathon, crew },
  'a ride with a Japanese title and a long map credit': {
    ...buildSpec(
      { sport: 'ride', durationS: 1550 },
      '富士山一周サイクリング、友達と一緒に走った最高の週末 🚴‍♀️',
    ),
    mapCredit:
      'Sentinel-2 cloudless by EOX IT Services GmbH (Contains modified Copernicus Sentinel data 2016) · Terrain Tiles',
  },
  'every stat switched off': { ...marathon, statIds: [] },
};

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await openLayoutPage(browser);
});

afterAll(() => browser.close());

async function inspectLayouts(specs: OverlaySpec[]) {
  const json = JSON.stringify(specs.map((spec) => ({ spec, frames: buildFrames(spec) })));
  return JSON.parse(await page.evaluate((text) => window.inspectLayouts(text), json));
}

async function findFaults(specs: OverlaySpec[]) {
  return (await inspectLayouts(specs)).flatMap(({ faults }, index) => {
    const { themeId, aspect, panelTheme, language } = specs[index];
    return faults.map((fault) => `${themeId} ${aspect} ${panelTheme} ${language}, ${fault}`);
  });
}

/** These scripts come from the system's fonts. Without one, every character is the same missing-glyph box. */
async function skipWithoutCjkFonts(skip) {
  const drawings = await page.evaluate(() =>
    [...'富年년월'].map((character) => {
      const canvas = document.createElement('canvas');
      canvas.getContext('2d').fillText(character, 0, 20);
      return canvas.toDataURL();
    }),
  );
  skip(new Set(drawings).size < drawings.length, 'no CJK font is installed');
}

const varyThemeAndAspect = (spec) =>
  THEME_IDS.flatMap((themeId) => ASPECTS.map((aspect) => ({ ...spec, themeId, aspect })));

test.for(Object.keys(SCENARIOS))(
  'no text leaves the safe area or overlaps with %s',
  async (name, { skip }) => {
    if (/\p{Script=Han}/u.test(SCENARIOS[name].summary.title)) await skipWithoutCjkFonts(skip);
    const specs = PANEL_THEME_IDS.flatMap((panelTheme) =>
      varyThemeAndAspect({ ...SCENARIOS[name], panelTheme }),
    );
    expect(await findFaults(specs)).toEqual([]);
  },
);

test.for(LANGUAGES)('no text leaves the safe area or overlaps in %s', async (language, { skip }) => {
  if (['ko', 'ja', 'zh-Hans'].includes(language)) await skipWithoutCjkFonts(skip);
  expect(await findFaults(varyThemeAndAspect({ ...marathon, language }))).toEqual([]);
});

test('the legend is shown in full in every video language', async () => {
  const legend = { metric: 'heartRate', colors: ['#2F9BFF', '#FF2E4D'], low: 100, high: 200 };
  const specs = LANGUAGES.map((language) => ({ ...marathon, legend, language }));
  for (const { texts } of await inspectLayouts(specs)) expect(texts.poster.join(' ')).not.toContain('…');
});

test('the panel lays itself out for any number of stats', async () => {
  const selections = STAT_IDS.flatMap((_, index) => [STAT_IDS.slice(index), STAT_IDS.slice(0, index)]);
  const specs = selections.flatMap((statIds) =>
    ASPECTS.flatMap((aspect) =>
      ['broadcast', 'clean'].map((panelTheme) => ({ ...ultra, statIds, aspect, panelTheme })),
    ),
  );
  expect(await findFaults(specs)).toEqual([]);
});

test('frame 0 of every theme shows an 80-character title in full', async () => {
  expect(LONG_TITLE).toHaveLength(80);
  for (const { texts } of await inspectLayouts(varyThemeAndAspect(marathon))) {
    expect(texts.poster.join(' ').toUpperCase()).toContain(LONG_TITLE.toUpperCase());
  }
});

test('every frame shows the whole map credit', async () => {
  const spec = SCENARIOS['a ride with a Japanese title and a long map credit'];
  for (const { texts } of await inspectLayouts(varyThemeAndAspect(spec))) {
    for (const lines of Object.values(texts)) expect(lines.join(' ')).toContain(spec.mapCredit);
  }
});

test.each([true, false])('the summary has the branding card when hasBranding is %s', async (hasBranding) => {
  const [{ texts }] = await inspectLayouts([{ ...marathon, hasBranding }]);
  expect(texts.summary.includes('FLYOVER')).toBe(hasBranding);
});

test('the check reports a text that the user drags over the title', async () => {
  const decoration = {
    id: 'text',
    type: 'text',
    content: 'Hello',
    startS: 0,
    durationS: 2,
    style: 'bold',
    sizeU: 20,
    x: 0,
    y: 0.22,
  };
  const report = (await findFaults([{ ...marathon, decorations: [decoration] }])).join('\n');
  expect(report).toContain('overlaps "Hello"');
  expect(report).toContain('"Hello" leaves the safe area');
});
