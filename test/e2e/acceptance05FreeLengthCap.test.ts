import { expect, test } from 'vitest';
import { launchMakeVideo } from './support/exportSteps';

test('Acceptance check 5: Free length cap', async () => {
  const app = await launchMakeVideo();
  await app.page.getByRole('textbox', { name: 'Seconds' }).fill('300');
  await app.pressButton('Start');

  await app.page.getByRole('heading', { name: 'Flyover Pro' }).waitFor();
  expect(await app.page.getByRole('listitem').allTextContents()).toEqual(['Length of 5:00Free: 3:00']);
  expect(await app.evaluate(({ flows }) => flows.store.get(flows.exporting.exportsAtom))).toEqual([]);
});
