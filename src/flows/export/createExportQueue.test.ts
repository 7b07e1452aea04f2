import { describe, expect, test } from 'vitest';
import { buildExporting } from '../../../test/builders/buildExporting';
import { buildScriptedExport } from '../../../test/builders/buildScriptedExport';
import { getExportFilePath } from './exportFiles';

const findLastParameter = (engine, name) =>
  engine.requests.findLast(({ method }) => method === name)?.parameter;

const INTERRUPTIONS = [
  { failureKind: 'offline', interrupt: (_app, attempt) => attempt.fail('offline') },
  { failureKind: 'engineLost', interrupt: (app) => app.engine.loadPage() },
  { failureKind: 'unexpected', interrupt: (_app, attempt) => attempt.throwError() },
  {
    failureKind: 'diskFull',
    interrupt(app, attempt) {
      app.device.freeBytes.set(20);
      attempt.sendChunk(11, 'more than the disk holds');
      attempt.finish();
    },
  },
];

describe.each(INTERRUPTIONS)('an HD export that fails with $failureKind', ({ failureKind, interrupt }) => {
  async function buildInterruptedExport() {
    const app = await buildScriptedExport({ res: 1080 });
    const { exportId, attempt } = await app.startRendering();
    interrupt(app, attempt);
    return { app, record: await app.waitForResult(exportId) };
  }

  test('is marked with that cause', async () => {
    const { record } = await buildInterruptedExport();
    expect(record).toMatchObject({ state: 'failed', failureKind });
  });

  test('leaves no file', async () => {
    const { app } = await buildInterruptedExport();
    expect(await app.ports.files.listFiles()).toEqual([]);
  });

  test('returns its credit', async () => {
    const { app } = await buildInterruptedExport();
    expect(app.getHdCreditCount()).toBe(1);
  });
});

test('a late chunk overwrites the start of the file', async () => {
  const app = await buildScriptedExport();
  const { exportId, attempt } = await app.startRendering();
  attempt.sendChunk(0, 'index');
  attempt.finish();
  await app.waitForResult(exportId);
  const bytes = await app.ports.files.readFile(getExportFilePath(exportId, 'video'));
  expect(new TextDecoder().decode(bytes)).toBe('index bytes');
});

test('a second export reaches the engine at once and stays queued', async () => {
  const app = await buildScriptedExport();
  await app.startRendering();
  const { value: secondId } = await app.exporting.startExport();
  await app.engine.takeAttempt();
  expect(app.getRecord(secondId).state).toBe('queued');
});

test('a finished HD export takes the credit', async () => {
  const app = await buildScriptedExport({ res: 1080 });
  const { exportId, attempt } = await app.startRendering();
  attempt.finish();
  await app.waitForResult(exportId);
  const relaunched = await buildExporting(app.device);
  expect(relaunched.store.get(relaunched.purchases.hdCreditsAtom).availableCount).toBe(0);
});

test('an HD export that the encoder reduces to 720p returns the credit', async () => {
  const app = await buildScriptedExport({ res: 1080 });
  const { exportId, attempt } = await app.startRendering();
  attempt.finish({ widthPx: 720, heightPx: 1280 });
  await app.waitForResult(exportId);
  expect(app.getHdCreditCount()).toBe(1);
});

describe('cancelling', () => {
  async function buildCancelledExport() {
    const app = await buildScriptedExport({ res: 1080 });
    const { exportId, attempt } = await app.startRendering();
    await app.exporting.cancelExport(exportId);
    return { app, exportId, attempt };
  }

  test('stops the engine', async () => {
    const { app, attempt } = await buildCancelledExport();
    expect(findLastParameter(app.engine, 'cancelExport')).toBe(attempt.request.attemptId);
  });

  test('deletes the files and the checkpoint', async () => {
    const { app } = await buildCancelledExport();
    expect(await app.ports.files.listFiles()).toEqual([]);
    expect(app.engine.requests.at(-1)).toMatchObject({ method: 'pruneCheckpoints', parameter: [] });
  });

  test('returns the HD credit', async () => {
    const { app } = await buildCancelledExport();
    expect(app.getHdCreditCount()).toBe(1);
  });
});

describe('after the app is killed', () => {
  async function buildRelaunchedApp() {
    const app = await buildScriptedExport();
    const { exportId } = await app.startRendering();
    await expect.poll(() => app.ports.files.listFiles()).toHaveLength(3);
    return { relaunched: await buildExporting(app.device), exportId };
  }

  test('the export is marked failed', async () => {
    const { relaunched, exportId } = await buildRelaunchedApp();
    expect(relaunched.getRecord(exportId)).toMatchObject({ state: 'failed', failureKind: 'appKilled' });
  });

  test('its partial file is deleted', async () => {
    const { relaunched } = await buildRelaunchedApp();
    expect(await relaunched.ports.files.listFiles()).toEqual([]);
  });
});

test('deleting a project removes its running export', async () => {
  const app = await buildScriptedExport();
  await app.startRendering();
  await app.library.deleteProject(app.projectId);
  expect(app.store.get(app.exporting.exportsAtom)).toEqual([]);
  expect(await app.ports.storage.listExports()).toEqual([]);
});
