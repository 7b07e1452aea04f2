import { expect, test } from 'vitest';
import { getMidpointS } from '../../src/core/basics/intervals';
import { buildPhoto } from '../builders/buildPhoto';
import { measureMagenta } from '../video/measureMagenta';
import { getMeanColor } from '../video/pictures';
import { addText, launchDecorTab, pickPhotos } from './support/decorSteps';
import { openGalleryVideo, TINY_FORMAT } from './support/exportSteps';

/** A Label text has a plate in the route's colour. */
const ROUTE_COLOR = '#FF0000';

function measureRedness(frame, { x, y }) {
  const [red, green] = getMeanColor(frame, {
    left: x - 0.15,
    right: x + 0.15,
    top: y - 0.02,
    bottom: y + 0.02,
  });
  return red - green;
}

test('the screens make a Finisher video with a photo, a text and music', async () => {
  const app = await launchDecorTab({
    ...TINY_FORMAT,
    res: 180,
    fixedS: 20,
    routeColor: ROUTE_COLOR,
    music: { kind: 'none' },
  });
  const { page } = app;
  await addText(app, 'Personal best');
  await page.getByRole('radio', { name: 'Label' }).click();
  await app.pressButton('Done');
  await pickPhotos(app, [await buildPhoto({ takenAt: '2026:06:14 09:14:00' })]);
  await app.pressButton(/^Photo/);
  await page.getByRole('textbox', { name: 'Caption' }).fill('The last bridge');
  await app.pressButton('Done');
  await app.openTab('Theme');
  await page.getByRole('radio', { name: 'Finisher' }).click();
  await page.getByRole('textbox', { name: 'Bib' }).fill('204');
  await app.openTab('Music');
  await page.getByRole('radio', { name: 'Cinematic' }).click();
  const { overlay, timeline } = await app.getStoryboard();

  await app.pressButton('Make Video');
  await app.pressButton('Start');
  await app.pressButton('Start free trial');
  await app.pressButton('Start');
  await app.getButton('Saved to gallery').waitFor({ timeout: 0 });

  const video = await openGalleryVideo(app);
  const [text] = overlay.decorations;
  const photoCard = timeline.cards.find(({ kind }) => kind === 'photo');
  const textFrame = await video.readFrame(Math.round((text.startS + text.durationS / 2) * video.fps));
  const photoFrame = await video.readFrame(Math.round(getMidpointS(photoCard) * video.fps));
  expect(overlay).toMatchObject({ themeId: 'finisher', race: { bib: '204' } });
  expect(photoCard.caption).toBe('The last bridge');
  expect(measureRedness(textFrame, text)).toBeGreaterThan(120);
  expect(measureMagenta(textFrame).share).toBeLessThan(0.02);
  expect(measureMagenta(photoFrame).share).toBeGreaterThan(0.08);
  expect((await video.readAudio()).some((sample) => sample > 0.1)).toBe(true);
});
