import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { launchChromium } from '../../dev/headless/launchChromium';
import { openHeadlessEngine } from '../../dev/headless/openHeadlessEngine';
import { buildStoryboard } from '../builders/buildStoryboard';
import { buildWorkout } from '../builders/buildWorkout';
import { startTileServer } from '../tileServer/startTileServer';
import { exportToMemory } from '../video/exportToMemory';

let browser, tileServer, engine;
let exportCount = 0;

async function exportVideo() {
  const storyboard = buildStoryboard({
    workout: buildWorkout({ durationS: 600 }),
    mapProvider: tileServer.provider,
    project: { lengthMode: 'fixed', fixedS: 10, music: { kind: 'none' } },
  });
  const options = { storyboard, shortSidePx: 144, fps: 1, checkpointId: String(++exportCount) };
  return (await exportToMemory(engine.client, options)).result;
}

beforeAll(async () => {
  [browser, tileServer] = await Promise.all([launchChromium(), startTileServer({ world: 'plain' })]);
  engine = await openHeadlessEngine(browser);
});

beforeEach(() =>
  Promise.all([
    engine.client.call('clearTileCache'),
    tileServer.clearRequests(),
    tileServer.setConditions({}),
  ]),
);

afterAll(() => Promise.all([engine.close().then(() => browser.close()), tileServer.close()]));

test('two exports of one video request each tile once, in the first', async () => {
  expect(await exportVideo()).toMatchObject({ ok: true });
  const firstPaths = new Set((await tileServer.listRequests()).map((request) => request.path));
  expect(await exportVideo()).toMatchObject({ ok: true });
  expect(firstPaths.size).toBeGreaterThan(5);
  expect(await tileServer.listRequests()).toHaveLength(firstPaths.size);
});

test('terrain that does not exist does not block the export', async () => {
  await tileServer.setConditions({ fault: { reply: 404, pathIncludes: 'terrain' } });
  expect(await exportVideo()).toMatchObject({ ok: true });
});

test.each([
  { reply: 401, kind: 'unavailable' },
  { reply: 'damaged', kind: 'unavailable' },
  { reply: 'disconnect', kind: 'offline' },
])('imagery that answers $reply fails the export as $kind', async ({ reply, kind }) => {
  await tileServer.setConditions({ fault: { reply, pathIncludes: 'satellite' } });
  expect(await exportVideo()).toEqual({ ok: false, failure: { kind } });
});

test.each(['satellite', 'terrain'])('a damaged %s tile is downloaded again', async (pathIncludes) => {
  // A new page has no decoded heights in memory.
  await engine.close();
  engine = await openHeadlessEngine(browser);
  await tileServer.setConditions({ fault: { reply: 'damaged', pathIncludes, attemptCount: 1 } });
  expect(await exportVideo()).toMatchObject({ ok: true });
});
