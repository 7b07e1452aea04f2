import { expect, test } from 'vitest';
import { buildTcx } from '../builders/buildTcx';
import { pickFiles } from './support/importFiles';
import { launchApp } from './support/launchApp';

test('Acceptance check 3: No route', async () => {
  const app = await launchApp();
  await app.getButton('Import').first().click();
  await pickFiles(app, { 'treadmill.tcx': buildTcx({ hasPositions: false }) });

  await app.page.getByText('This workout has no route').waitFor();
  await app.restart();
  expect(await app.page.getByText('Import your first workout').isVisible()).toBe(true);
});
