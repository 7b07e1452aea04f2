import { expect, test } from 'vitest';
import { buildScriptedExport } from '../../../test/builders/buildScriptedExport';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { fail } from '../../core/basics/Result';

async function getStartFailure(app) {
  const { failure } = await app.exporting.startExport();
  expect(await app.ports.storage.listExports()).toEqual([]);
  return failure;
}

async function buildFailedExport() {
  const app = await buildScriptedExport();
  const { exportId, attempt } = await app.startRendering();
  attempt.fail('contextLost');
  await app.waitForResult(exportId);
  return { app, exportId, firstRequest: attempt.request };
}

test('Start demands the privacy choice for a route that the zone would hide', async () => {
  const app = await buildScriptedExport({}, buildWorkout({ path: 'loop', durationS: 150 }));
  expect(await getStartFailure(app)).toEqual({ kind: 'privacyUndecided' });
});

test('Start refuses a locked choice', async () => {
  const app = await buildScriptedExport({ fps: 60 });
  expect(await getStartFailure(app)).toEqual({ kind: 'locked', locks: [{ kind: 'frameRate' }] });
});

test('Start says how much space a 30 s video lacks', async () => {
  const app = await buildScriptedExport({ lengthMode: 'fixed', fixedS: 30 });
  app.device.freeBytes.set(50e6);
  expect(await getStartFailure(app)).toEqual({ kind: 'insufficientSpace', missingBytes: 5_728_000 });
});

test('Start counts the space that an unfinished export still needs', async () => {
  const app = await buildScriptedExport({ lengthMode: 'fixed', fixedS: 30 });
  app.device.freeBytes.set(60e6);
  await app.startRendering();
  expect(await app.exporting.startExport()).toMatchObject({ failure: { kind: 'insufficientSpace' } });
});

test.each(['offline', 'unavailable'])('Start is blocked when the map is %s', async (kind) => {
  const app = await buildScriptedExport();
  app.engine.replies.measureDownload = fail({ kind });
  expect(await getStartFailure(app)).toEqual({ kind });
});

test('a blocked Start keeps the HD credit', async () => {
  const app = await buildScriptedExport({ res: 1080 });
  app.engine.replies.measureDownload = fail({ kind: 'offline' });
  await app.exporting.startExport();
  expect(app.getHdCreditCount()).toBe(1);
});

test('leaving the screen during the checks queues nothing', async () => {
  const app = await buildScriptedExport();
  await app.exporting.startExport(AbortSignal.abort());
  expect(app.store.get(app.exporting.exportsAtom)).toEqual([]);
});

test('a retry asks for the same video under the same checkpoint', async () => {
  const { app, exportId, firstRequest } = await buildFailedExport();
  await app.exporting.retryExport(exportId);
  const { request } = await app.engine.takeAttempt();
  expect(request).toEqual({ ...firstRequest, attemptId: expect.any(Number) });
});

test('a retry honours a privacy zone that was widened after the failure', async () => {
  const { app, exportId, firstRequest } = await buildFailedExport();
  const loaded = await app.library.loadProject(app.projectId);
  await app.library.saveProject({ ...loaded, project: { ...loaded.project, privacyM: 500 } });
  await app.exporting.retryExport(exportId);
  const { request } = await app.engine.takeAttempt();
  expect(request.storyboard.routesId).not.toBe(firstRequest.storyboard.routesId);
});

test('two taps on Retry queue one attempt', async () => {
  const { app, exportId } = await buildFailedExport();
  const results = await Promise.all([
    app.exporting.retryExport(exportId),
    app.exporting.retryExport(exportId),
  ]);
  expect(results.map(({ ok }) => ok)).toEqual([true, false]);
});
