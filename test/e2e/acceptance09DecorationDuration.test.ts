import { expect, test } from 'vitest';
import { addText, launchDecorTab } from './support/decorSteps';

test('Acceptance check 9: Decoration duration', async () => {
  const app = await launchDecorTab();
  await addText(app, 'Last hill');
  const duration = app.page.getByRole('textbox', { name: 'Duration' });
  await duration.fill('12');
  await duration.blur();

  await expect.poll(async () => Number(await duration.inputValue())).toBe(10);
  expect((await app.getStoryboard()).overlay.decorations).toMatchObject([{ durationS: 10 }]);
});
