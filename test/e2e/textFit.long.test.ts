import { expect, test } from 'vitest';
import { launchApp } from './support/launchApp';
import { listTextFaults } from './support/listTextFaults';
import { createTour } from './tours/Tour';
import { visitMediaTabs, visitMeTab, visitRouteTab, visitStyleTabs } from './tours/visitEditor';
import { visitFinishedExport, visitStoppedExport } from './tours/visitExport';
import { visitImport } from './tours/visitImport';
import { visitSettings } from './tours/visitSettings';

async function launchGermanTour() {
  const app = await launchApp({ width: 320, height: 568, locale: 'de-DE' });
  return createTour(app, 'de', async (screenName) => {
    expect.soft(await listTextFaults(app.page), screenName).toEqual([]);
  });
}

test.each([
  ['importing', visitImport],
  ['Settings and the Paywall', visitSettings],
  ['an export that stops', visitStoppedExport],
  ['an export that finishes', visitFinishedExport],
])('German text fits 320 pt in %s', async (_name, visitScreens) => {
  await visitScreens(await launchGermanTour());
});

test.each([
  ['the Camera, Theme and Stats tabs', visitStyleTabs],
  ['the Me tab', visitMeTab],
  ['the Decor and Music tabs', visitMediaTabs],
  ['the Route tab', visitRouteTab],
])('German text fits 320 pt in %s', async (_name, visitScreens) => {
  const tour = await launchGermanTour();
  // Without tiles, no CPU time goes into rendering the preview and its thumbnails.
  await tour.app.evaluate(({ standIns }) => standIns.device.setAirplaneMode(true));
  await visitScreens(tour);
});

test('the check reports each kind of fault', async () => {
  const app = await launchApp();
  const page = await app.page.context().newPage();
  await page.setContent(`
    <p style="width: 20px; overflow: hidden">Clipped</p>
    <p style="width: 20px">Overflowing</p>
    <p style="width: 20px; overflow-wrap: anywhere">Broken</p>
    <p style="width: 100px">This text wraps between its words</p>`);
  expect(await listTextFaults(page)).toEqual([
    '"Clipped" is truncated',
    '"Overflowing" overflows its container',
    '"Broken" breaks inside a word',
  ]);
});
