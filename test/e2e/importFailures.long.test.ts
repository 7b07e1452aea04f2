import { describe, expect, test } from 'vitest';
import { launchImportSheet, signInToWahoo } from './support/launchImportSheet';

const readAlert = (app) => app.page.getByRole('alert').innerText();

async function openHealthStore(answer) {
  const app = await launchImportSheet();
  await app.evaluate(({ standIns }, value) => standIns.importing.healthAnswer.set(value), answer);
  await app.pressButton(/^Health store/);
  return app;
}

test('an import shows progress and can be cancelled', async () => {
  const app = await launchImportSheet();
  await app.evaluate(({ standIns }) => {
    const stalledFile = Object.assign(new File([], 'slow.gpx'), { arrayBuffer: () => new Promise(() => {}) });
    return standIns.importing.shareFiles([stalledFile]);
  });
  await app.page.getByRole('progressbar', { name: 'Reading your workout' }).waitFor();
  await app.pressButton('Cancel');
  expect(await app.getButton(/^File/).isEnabled()).toBe(true);
});

describe('the health store', () => {
  test('explains a denial and links to the settings', async () => {
    const app = await openHealthStore('healthDenied');
    expect(await readAlert(app)).toContain('To draw your route');
    await app.pressButton('Open settings');
    expect(await app.evaluate(({ standIns }) => standIns.device.openedUrls.get())).toEqual(['app-settings:']);
  });

  test('suggests checking access when it is empty', async () => {
    const app = await openHealthStore('empty');
    expect(await app.page.getByRole('status').innerText()).toMatch(
      /No outdoor workouts found.*allow this app/s,
    );
  });

  test('says how to get a route that the maker withholds', async () => {
    const app = await openHealthStore('granted');
    await app
      .getButton(/Samsung Health/)
      .first()
      .click();
    expect(await readAlert(app)).toMatch(
      /This workout has no route.*Samsung Health did not pass the route on/s,
    );
  });
});

describe('account sync', () => {
  test('explains a denied sign-in', async () => {
    const app = await launchImportSheet();
    await signInToWahoo(app, 'Deny');
    expect(await readAlert(app)).toContain('Access was not allowed');
  });

  test('can be disconnected from an empty account', async () => {
    const app = await launchImportSheet();
    await app.evaluate(({ standIns }) => standIns.importing.sendWahooCommand({ condition: 'empty' }));
    await signInToWahoo(app, 'Authorize');
    await app.page.getByText('No outdoor workouts found').waitFor();
    await app.pressButton('Disconnect');
    expect(await app.getButton('Sign in with Wahoo').isEnabled()).toBe(true);
  });

  test('reports a workout without a route', async () => {
    const app = await launchImportSheet();
    await signInToWahoo(app, 'Authorize');
    await app.pressButton(/^Ride without GPS/);
    expect(await readAlert(app)).toContain('This workout has no route');
  });

  test('asks for a new sign-in after access is revoked', async () => {
    const app = await launchImportSheet();
    await signInToWahoo(app, 'Authorize');
    await app.getButton('Show older workouts').waitFor();
    await app.evaluate(({ standIns }) => standIns.importing.sendWahooCommand({ tokens: 'revoke' }));
    await app.pressButton('Show older workouts');
    await app.getButton('Sign in with Wahoo').waitFor();
    expect(await readAlert(app)).toContain('Your sign-in has expired');
  });

  test('says "Connect to sync" while offline', async () => {
    const app = await launchImportSheet();
    await app.evaluate(({ standIns }) => standIns.device.isAirplaneMode.set(true));
    await app.pressButton(/^Account sync/);
    expect(await readAlert(app)).toContain('Connect to sync');
  });
});
