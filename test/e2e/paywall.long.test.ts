import { expect, test } from 'vitest';
import { launchMakeVideo } from './support/exportSteps';
import { launchApp } from './support/launchApp';
import { listAccessibilityViolations } from './support/listAccessibilityViolations';

async function launchPaywallFromSettings(storeAnswer: string) {
  const app = await launchApp();
  await app.evaluate(({ standIns }, answer) => standIns.purchases.setAnswer(answer), storeAnswer);
  await app.pressButton('Settings');
  await app.pressButton(/Get Flyover Pro/);
  return app;
}

test('reverting the locked items returns to Make Video with a free project', async () => {
  const app = await launchMakeVideo({ themeId: 'cinema', fps: 60 });
  await app.pressButton('Start');
  await app.getButton('Start free trial').waitFor();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);

  await app.pressButton('Revert to the free options');
  await app.getButton('Start').waitFor();
  expect(await app.getProject()).toMatchObject({ themeId: 'basic', fps: 30 });
});

test('buying Pro returns to Make Video with the locked items kept and the branding gone', async () => {
  const app = await launchMakeVideo({ themeId: 'cinema' });
  await app.pressButton('Start');
  await app.pressButton('Start free trial');
  await app.getButton('Start').waitFor();
  expect((await app.getStoryboard()).overlay).toMatchObject({ themeId: 'cinema', hasBranding: false });
});

test('a pending payment is explained, and unlocks Pro when it is approved', async () => {
  const app = await launchPaywallFromSettings('pending');
  await app.pressButton('Start free trial');
  await app.page.getByText('Payment pending').waitFor();

  await app.evaluate(({ standIns }) => standIns.purchases.approvePendingPurchases());
  await app.getButton('Manage subscription').waitFor();
  expect(await app.getButton(/Get Flyover Pro/).count()).toBe(0);
});

test('an unavailable store is explained, and Retry loads the prices', async () => {
  const app = await launchPaywallFromSettings('unavailable');
  await app.page.getByText('Store unavailable').waitFor();

  await app.evaluate(({ standIns }) => standIns.purchases.setAnswer('approved'));
  await app.pressButton('Retry');
  expect(await app.page.getByRole('radio', { name: 'Lifetime' }).textContent()).toContain('$59.99');
});
