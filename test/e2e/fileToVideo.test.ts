import { test } from 'vitest';
import { expectFlyoverVideo, importPickedFile } from './support/expectFlyoverVideo';
import { TINY_FORMAT } from './support/exportSteps';

test('a picked file becomes an upright, moving MP4 in two more taps', async () => {
  const app = await importPickedFile();
  await app.evaluate(
    ({ flows }, format) => flows.editor.applyEdit((project) => ({ ...project, ...format })),
    TINY_FORMAT,
  );
  await app.pressButton('Make Video');
  await app.pressButton('Start');

  await expectFlyoverVideo(app, { durationS: 10, fps: 6, widthPx: 108, heightPx: 192 });
});
