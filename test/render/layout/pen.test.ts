import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchChromium } from '../../../dev/headless/launchChromium';
import { PANEL_THEME_IDS, THEME_IDS } from '../../../src/core/overlay/OverlaySpec';
import { buildOverlayFrame } from '../../builders/buildOverlayFrame';
import { buildStoryboard } from '../../builders/buildStoryboard';
import { openLayoutPage } from './openLayoutPage';

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await openLayoutPage(browser);
});

afterAll(() => browser.close());

const measureText = (text, style = {}) =>
  page.evaluate(
    (parameters) => window.measureText(...parameters),
    [text, { font: 'sportFigure', sizeU: 1, ...style }],
  );

test('tabular figures keep their width as their digits change', async () => {
  expect(await measureText('1:11')).toBeLessThan(await measureText('4:08'));
  expect(await measureText('1:11', { isTabular: true })).toBe(await measureText('4:08', { isTabular: true }));
});

test.each([
  { name: 'Latin letters', text: 'AVATAR', gapCount: 5 },
  { name: 'a joined emoji', text: '👩‍👩‍👧', gapCount: 0 },
  { name: 'Arabic letters', text: 'مرحبا', gapCount: 0 },
])('letter spacing adds $gapCount gaps to $name', async ({ text, gapCount }) => {
  expect((await measureText(text, { trackingEm: 1 })) - (await measureText(text))).toBeCloseTo(gapCount, 1);
});

test('every theme paints the same pixels whichever frames were painted before', async () => {
  const { overlay } = buildStoryboard();
  const cases = THEME_IDS.flatMap((themeId, index) => {
    const spec = { ...overlay, themeId, panelTheme: PANEL_THEME_IDS[index % PANEL_THEME_IDS.length] };
    return [0, 2, 2.8, 15, 26, 29].map((videoS) => [spec, buildOverlayFrame({ videoS })]);
  });
  const paintAll = (target, list) =>
    target.evaluate(
      (json) => JSON.parse(json).map((item) => window.paintOverlay(...item)),
      JSON.stringify(list),
    );

  const forwards = await paintAll(page, cases);
  const backwards = (await paintAll(await openLayoutPage(browser), cases.toReversed())).toReversed();

  expect(new Set(forwards).size).toBe(cases.length);
  expect(forwards.findIndex((image, index) => image !== backwards[index])).toBe(-1);
});
