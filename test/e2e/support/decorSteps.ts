import type { Locator } from 'playwright-core';
import { buildWorkout } from '../../builders/buildWorkout';
import { launchApp } from './launchApp';
import type { App } from './openApp';

/** A fresh install on the Decor tab of a 30 s video. The run starts at 09:00 local time and lasts 20 minutes. */
export async function launchDecorTab(choices = {}): Promise<App> {
  const app = await launchApp();
  const workout = buildWorkout({ durationS: 1200, intervalS: 5 });
  await app.openProject(workout, { lengthMode: 'fixed', fixedS: 30, ...choices });
  await app.openTab('Decor');
  return app;
}

/** Leaves the sheet open. */
export async function addText(app: App, text: string): Promise<void> {
  await app.pressButton('Add text');
  await app.page.getByRole('textbox', { name: 'Your text' }).fill(text);
}

export async function pickPhotos(app: App, buffers: Buffer[]): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Add photo');
  const files = buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer }));
  await (await fileChooser).setFiles(files);
}

/** A pan starts counting only once it has passed its threshold, so a first move of this length is added. */
const ACTIVATION_DISTANCE = 10;

export async function dragBy(target: Locator, offsetX: number, offsetY = 0): Promise<void> {
  const { mouse } = target.page();
  await (await target.elementHandle()).waitForElementState('stable');
  const box = await target.boundingBox();
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + ACTIVATION_DISTANCE, y);
  await mouse.move(x + ACTIVATION_DISTANCE + offsetX, y + offsetY, { steps: 3 });
  await mouse.up();
}
