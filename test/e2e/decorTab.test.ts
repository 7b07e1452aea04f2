import { expect, test } from 'vitest';
import { buildPhoto } from '../builders/buildPhoto';
import { dragBy, launchDecorTab, pickPhotos } from './support/decorSteps';

const getDecoration = async (app) => (await app.getProject()).decorations[0];

test('dragging on the preview moves the decoration by the same share of the picture', async () => {
  const app = await launchDecorTab();
  await app.pressButton('Add emoji');
  const { x, y } = await getDecoration(app);
  const picture = await (await app.waitForPreview()).boundingBox();

  await dragBy(app.page.getByTestId('decoration-outline'), -0.5 * picture.width, 0.25 * picture.height);

  await expect
    .poll(() => getDecoration(app))
    .toMatchObject({ x: expect.closeTo(x - 0.5), y: expect.closeTo(y + 0.25) });
});

test('beside an unreadable file, a rotated photo is added upright at its capture time', async () => {
  const app = await launchDecorTab();
  const photo = await buildPhoto({ orientation: 6, takenAt: '2026:06:14 09:15:00' });
  await pickPhotos(app, [Buffer.from('not a photo'), photo]);

  await app.page.getByText('Couldn’t read 1 photo').waitFor();
  expect((await app.getProject()).photos).toMatchObject([{ workoutS: 900, aspectRatio: 3 / 4 }]);
});
