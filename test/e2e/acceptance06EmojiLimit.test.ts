import { expect, test } from 'vitest';
import { launchDecorTab } from './support/decorSteps';

test('Acceptance check 6: Emoji limit', async () => {
  const app = await launchDecorTab();
  for (const emoji of ['🏁', '💪', '🎉']) {
    await app.pressButton('Add emoji');
    await app.page.getByRole('radio', { name: emoji }).click();
    await app.pressButton('Done');
  }

  await expect.poll(() => app.page.getByTestId('clip-emoji').count()).toBe(3);
  const lockedRows = app.page.getByRole('button').filter({ has: app.page.getByText('Pro', { exact: true }) });
  expect(await lockedRows.allTextContents()).toEqual([expect.stringContaining('🎉')]);
});
