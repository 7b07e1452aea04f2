import { expect, test } from 'vitest';
import { launchApp } from './support/launchApp';

test('Acceptance check 1: Empty start', async () => {
  const app = await launchApp();

  expect(await app.page.getByRole('heading', { name: 'Import your first workout' }).isVisible()).toBe(true);
  expect(await app.getButton('Import').isVisible()).toBe(true);
  expect(await app.getButton('Try sample').isVisible()).toBe(true);
});
