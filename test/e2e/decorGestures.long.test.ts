import { expect, test } from 'vitest';
import { dragBy, launchDecorTab } from './support/decorSteps';

/** The emoji shows from 3 s to 6 s and is selected, with the playhead at 4.5 s. */
async function launchWithEmoji() {
  const app = await launchDecorTab();
  await app.pressButton('Add emoji');
  await app.pressButton('Done');
  const clip = app.page.getByTestId('clip-emoji');
  return {
    app,
    clip,
    pointsPerS: (await clip.boundingBox()).width / 3,
    getDecoration: async () => (await app.getProject()).decorations[0],
  };
}

/** Spreads two fingers vertically from 40 to 160 points apart. */
async function pinchOut(target) {
  const session = await target.page().context().newCDPSession(target.page());
  const { x, y, width, height } = await target.boundingBox();
  const listTouches = (span) =>
    [-0.5, 0.5].map((side, id) => ({ id, x: x + width / 2, y: y + height / 2 + side * span }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: listTouches(40) });
  for (let span = 60; span <= 160; span += 20) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: listTouches(span) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.each([
  ['clip-emoji', { startS: 5, durationS: 3 }],
  ['clip-handle-start', { startS: 5, durationS: 1 }],
  ['clip-handle-end', { startS: 3, durationS: 5 }],
])('dragging %s by 2 s gives %o', async (testId, expected) => {
  const { app, pointsPerS, getDecoration } = await launchWithEmoji();
  await dragBy(app.page.getByTestId(testId), 2 * pointsPerS);
  await expect.poll(getDecoration).toMatchObject(expected);
});

test('dragging the ruler scrubs the preview', async () => {
  const { app, pointsPerS } = await launchWithEmoji();
  await dragBy(app.page.getByTestId('decor-timeline').getByText('0:06'), -4 * pointsPerS);
  await expect
    .poll(() => app.evaluate(({ flows }) => flows.store.get(flows.editor.preview.timeAtom)))
    .toBeCloseTo(8.5);
});

test('pinching on the preview enlarges the decoration', async () => {
  const { app, getDecoration } = await launchWithEmoji();
  await pinchOut(app.page.getByTestId('decoration-outline'));
  await expect.poll(async () => (await getDecoration()).sizeU).toBeGreaterThan(24);
});

test('Back closes the sheet that a tap on the selected clip opened, and stays in the editor', async () => {
  const { app, clip } = await launchWithEmoji();
  await clip.click();
  await app.getButton('Done').waitFor();
  await app.pressButton('Back');
  await expect.poll(() => clip.isVisible()).toBe(true);
});
