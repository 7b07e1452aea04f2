import { expect, test } from 'vitest';
import { buildWorkout } from '../builders/buildWorkout';
import { launchApp } from './support/launchApp';

test('the Race day look takes a bib without leaving Simple mode', async () => {
  const app = await launchApp({ width: 320, height: 568 });
  await app.openProject(buildWorkout({ durationS: 600 }));
  await app.page.getByRole('radio', { name: 'Race day' }).click();
  await app.pressButton('Your race');
  await app.page.getByRole('textbox', { name: 'Bib' }).fill('4821');
  expect(await app.getProject()).toMatchObject({ mode: 'simple', bib: '4821' });
});
