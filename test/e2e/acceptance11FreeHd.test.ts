import { expect, test } from 'vitest';
import { launchMakeVideo, openGalleryVideo } from './support/exportSteps';

test('Acceptance check 11: Free HD', async () => {
  // One frame a second keeps software rendering at 1080p short.
  const app = await launchMakeVideo({ fps: 1 });
  await app.page.getByRole('radio', { name: '1080p' }).click();
  await app.pressButton('Start');
  await app.page.getByText('Saved to gallery').waitFor();
  expect(await openGalleryVideo(app)).toMatchObject({ widthPx: 1080, heightPx: 1920 });

  await app.pressButton('Back');
  await app.pressButton('Make Video');
  await app.pressButton('Start');
  await app.page.getByRole('heading', { name: 'Flyover Pro' }).waitFor();
  expect(await app.page.getByRole('radio', { name: 'One HD video' }).isChecked()).toBe(true);
  expect(await app.evaluate(({ flows }) => flows.store.get(flows.exporting.exportsAtom))).toHaveLength(1);
});
