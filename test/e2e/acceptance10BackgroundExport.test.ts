import { expect, test } from 'vitest';
import {
  launchMakeVideo,
  leaveOnceRendering,
  openGalleryVideo,
  waitForNotification,
} from './support/exportSteps';

test('Acceptance check 10: Background export', async () => {
  const app = await launchMakeVideo();
  await app.evaluate(({ standIns }) => {
    // A fast clock makes the notification's once-a-second updates independent of this machine's speed.
    let nowMs = Date.now();
    Date.now = () => (nowMs += 500);
    window.backgroundPercents = [];
    standIns.exporting.serviceNotification.subscribe((notification) => {
      if (notification && standIns.device.appState.get() === 'background') {
        window.backgroundPercents.push(notification.percent);
      }
    });
  });
  await leaveOnceRendering(app);
  await app.pressButton('Start');

  expect(await waitForNotification(app)).toMatchObject({ title: 'Your video is ready' });
  expect(await app.page.evaluate('backgroundPercents')).toEqual(expect.arrayContaining([30, 60, 90]));
  expect((await openGalleryVideo(app)).durationS).toBeCloseTo(10, 1);
});
