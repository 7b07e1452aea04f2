import { buildWorkout } from '../../builders/buildWorkout';
import { openVideo } from '../../video/openVideo';
import { launchApp } from './launchApp';
import type { App } from './openApp';

/** Far smaller than any format that the screen offers, so that software rendering finishes in seconds. */
export const TINY_FORMAT = { res: 108, fps: 6, lengthMode: 'fixed', fixedS: 10 };

/** A fresh install with the Make Video sheet of a short run open. */
export async function launchMakeVideo(choices = {}): Promise<App> {
  const app = await launchApp();
  await app.openProject(buildWorkout({ durationS: 600, intervalS: 5 }), { ...TINY_FORMAT, ...choices });
  await app.pressButton('Make Video');
  return app;
}

/** The user goes to the home screen as soon as the next export has drawn its first frames. */
export function leaveOnceRendering(app: App): Promise<void> {
  return app.evaluate(({ flows: { store, exporting }, standIns }) => {
    const unsubscribe = store.sub(exporting.exportsAtom, () => {
      if (!store.get(exporting.exportsAtom)[0].progress) return;
      unsubscribe();
      standIns.device.appState.set('background');
    });
  });
}

export async function waitForNotification(app: App) {
  const notification = await app.page.waitForFunction('standIns.exporting.notification.get()', null, {
    polling: 100,
  });
  return notification.jsonValue();
}

export async function openGalleryVideo(app: App) {
  const dataUrl = await app.evaluate(async ({ standIns }) => {
    const reader = new FileReader();
    reader.readAsDataURL(standIns.exporting.galleryFiles.get().find(({ type }) => type === 'video/mp4'));
    await new Promise((resolve) => reader.addEventListener('load', resolve));
    return reader.result;
  });
  return openVideo(app.page.context().browser(), Buffer.from(dataUrl.split(',')[1], 'base64'));
}
