import { expect, test } from 'vitest';
import { buildFit } from '../builders/buildFit';
import { buildGpx, buildGpxText } from '../builders/buildGpx';
import { pickFiles, waitForImportedProject } from './support/importFiles';
import { launchImportSheet, signInToWahoo } from './support/launchImportSheet';
import { launchApp } from './support/launchApp';

test('the sample opens as a 30 s Story', async () => {
  const app = await launchApp();
  await app.pressButton('Try sample');
  const { project } = await waitForImportedProject(app);
  expect([project.destination, (await app.getStoryboard()).timeline.durationS]).toEqual(['story', 30]);
});

test('a file that launches the app opens in the editor', async () => {
  const app = await launchApp();
  await app.evaluate(
    ({ standIns }, text) => void standIns.importing.relaunchWithFiles([new File([text], 'ride.gpx')]),
    buildGpxText({ sport: 'ride' }),
  );
  expect((await waitForImportedProject(app)).workout).toMatchObject({ source: 'file', sport: 'ride' });
});

test('several picked files each show their outcome', async () => {
  const app = await launchImportSheet();
  await pickFiles(app, {
    'run.gpx': buildGpx(),
    'photo.jpg': Uint8Array.of(0xff, 0xd8),
    'ride.fit': buildFit({ sport: 'ride' }).subarray(0, 20_000),
  });
  await app.page.getByText('Imported 2 of 3').waitFor();
  expect(await app.page.getByRole('dialog').innerText()).toMatch(
    /St. Antönien run.*Couldn't read this file.*St. Antönien ride.*cut short/s,
  );
});

test('a workout from the second page of the health store opens with its heart rate', async () => {
  const app = await launchImportSheet();
  await app.pressButton(/^Health store/);
  await app.pressButton('Show older workouts');
  await app
    .getButton(/^Ridge hike/)
    .nth(10)
    .click();
  expect((await waitForImportedProject(app)).workout).toMatchObject({
    source: 'health',
    totals: { maxHeartRateBpm: 158 },
  });
});

test("a triathlon from the watch's app opens as multisport", async () => {
  const app = await launchImportSheet();
  await app.pressButton(/^Watch health app/);
  await app.pressButton(/^Sprint triathlon/);
  expect((await waitForImportedProject(app)).workout).toMatchObject({ source: 'watch', sport: 'multi' });
});

test('a Wahoo workout opens although the token has expired since the sign-in', async () => {
  const app = await launchImportSheet();
  await signInToWahoo(app, 'Authorize');
  const ride = app.getButton(/^Valley loop/).first();
  await ride.waitFor();
  await app.evaluate(({ standIns }) => standIns.importing.sendWahooCommand({ tokens: 'expire' }));
  await ride.click();
  expect((await waitForImportedProject(app)).workout).toMatchObject({ source: 'sync', sport: 'ride' });
});
