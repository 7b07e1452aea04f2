import fc from 'fast-check';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { createHealthStoreStandIn } from '../../../dev/standIns/import/createHealthStoreStandIn';
import { listHealthEntries } from '../../../dev/standIns/import/listHealthEntries';
import { buildBasePorts } from '../../../test/builders/buildBasePorts';
import { buildFit } from '../../../test/builders/buildFit';
import { buildFlowContext } from '../../../test/builders/buildFlowContext';
import { buildGpx } from '../../../test/builders/buildGpx';
import { buildWahooEnvironment } from '../../../test/builders/buildWahooEnvironment';
import { startWahooServer } from '../../../test/wahooServer/startWahooServer';
import { createWahooAccount } from '../../adapters/sync/createWahooAccount';
import { MAX_FILE_BYTES, MAX_POINT_COUNT } from '../../core/formats/WorkoutFormat';
import { createImportFlow } from './createImportFlow';

const wahooServer = await startWahooServer();
afterAll(wahooServer.close);

const createFile = (bytes) => ({
  name: 'workout.gpx.xml',
  sizeBytes: bytes.length,
  readBytes: async () => bytes,
});
const RUN_FILE = createFile(buildGpx({ durationS: 600 }));

async function startFlow() {
  const { ports, device } = await buildBasePorts();
  const phone = { pickedFiles: [], lockCount: 0, healthAnswer: 'granted', shareFiles: null };
  const context = await buildFlowContext({
    ...ports,
    filePicker: { pickFiles: async () => phone.pickedFiles },
    sharedFiles: { subscribe: (listener) => (phone.shareFiles = listener) },
    healthStore: createHealthStoreStandIn(
      listHealthEntries(),
      () => phone.healthAnswer,
      async () => {},
    ),
    syncAccount: createWahooAccount(buildWahooEnvironment(wahooServer.url)),
    keepAwake: {
      acquireLock() {
        phone.lockCount++;
        return () => phone.lockCount--;
      },
    },
  });
  const flow = createImportFlow(context);
  await flow.start();
  return {
    ...context,
    flow,
    device,
    phone,
    /** Resolves to "ok" or the failure's kind for each file. */
    async pickFiles(...files) {
      phone.pickedFiles = files;
      await flow.pickFiles();
      return context.store.get(flow.stateAtom).outcomes?.map(({ result }) => result.failure?.kind ?? 'ok');
    },
    countRows: async () => ({
      projects: (await ports.storage.listProjectSummaries()).length,
      workouts: (await ports.storage.listWorkoutIds()).length,
    }),
    getList: () => context.store.get(flow.listAtom),
  };
}

/** A file that calls `onRead` in the middle of its import. */
function observeRead(onRead) {
  return { ...RUN_FILE, readBytes: () => RUN_FILE.readBytes().finally(onRead) };
}

test('without a title source, a project is titled by its sport and local date', async () => {
  const { pickFiles, store, library } = await startFlow();
  await pickFiles(createFile(buildGpx({ startAt: '2026-06-14T22:30:00Z' })));
  expect(store.get(library.summariesAtom)[0].title).toBe('Run Jun 15, 2026');
});

test('one bad file does not stop the others', async () => {
  const { pickFiles } = await startFlow();
  const missingFile = { ...RUN_FILE, readBytes: () => Promise.reject(new Error('ENOENT')) };
  expect(await pickFiles(createFile(Uint8Array.of(1)), missingFile, RUN_FILE)).toEqual([
    'unreadable',
    'unreadable',
    'ok',
  ]);
});

test('the same workout twice is stored once and gets a second project', async () => {
  const { pickFiles, countRows } = await startFlow();
  await pickFiles(RUN_FILE, RUN_FILE);
  expect(await countRows()).toEqual({ projects: 2, workouts: 1 });
});

test('an oversized file is refused without being read', async () => {
  const { pickFiles } = await startFlow();
  const readBytes = vi.fn();
  expect(await pickFiles({ name: 'video.mp4', sizeBytes: MAX_FILE_BYTES + 1, readBytes })).toEqual([
    'tooLarge',
  ]);
  expect(readBytes).not.toHaveBeenCalled();
});

test('a GPX file past the point limit is refused without being loaded', async () => {
  const { pickFiles } = await startFlow();
  const bytes = Buffer.from(`<gpx>${'<trkpt />'.repeat(MAX_POINT_COUNT + 1)}</gpx>`);
  const readRange = async (offset, byteCount) => bytes.subarray(offset, offset + byteCount);
  const readBytes = vi.fn();
  expect(await pickFiles({ name: 'a.gpx', sizeBytes: bytes.length, readRange, readBytes })).toEqual([
    'tooManyPoints',
  ]);
  expect(readBytes).not.toHaveBeenCalled();
});

test('a full disk stores nothing', async () => {
  const { pickFiles, countRows, device } = await startFlow();
  device.freeBytes.set(0);
  expect(await pickFiles(RUN_FILE)).toEqual(['diskFull']);
  expect(await countRows()).toEqual({ projects: 0, workouts: 0 });
});

test('a file cut at any byte gives a whole project or nothing', async () => {
  const bytes = buildFit({ durationS: 30 });
  const property = fc.asyncProperty(fc.nat(bytes.length), async (length) => {
    const { pickFiles, countRows } = await startFlow();
    const [outcome] = await pickFiles(createFile(bytes.subarray(0, length)));
    const expectedCount = outcome === 'ok' ? 1 : 0;
    expect(await countRows()).toEqual({ projects: expectedCount, workouts: expectedCount });
  });
  await fc.assert(property, { seed: 5, numRuns: 25 });
});

test('cancelling keeps the finished files and nothing of the rest', async () => {
  const { pickFiles, countRows, flow } = await startFlow();
  await pickFiles(createFile(buildFit()), observeRead(flow.resetImport), RUN_FILE);
  expect(await countRows()).toEqual({ projects: 1, workouts: 1 });
});

test('the screen stays awake only while importing', async () => {
  const { pickFiles, phone } = await startFlow();
  const lockCounts = [];
  await pickFiles(observeRead(() => lockCounts.push(phone.lockCount)));
  expect([...lockCounts, phone.lockCount]).toEqual([1, 0]);
});

test('a file shared during an import joins it', async () => {
  const { pickFiles, phone } = await startFlow();
  expect(await pickFiles(observeRead(() => phone.shareFiles([RUN_FILE])))).toEqual(['ok', 'ok']);
});

describe('a list', () => {
  test("of the watch app leaves out the phone's own workouts", async () => {
    const { flow, getList } = await startFlow();
    await flow.openList('watch');
    expect(new Set(getList().listings.map(({ watchApp }) => watchApp?.name))).toEqual(
      new Set(['Mi Fitness', 'Samsung Health']),
    );
  });

  test('that was left while loading stays closed', async () => {
    const { flow, getList } = await startFlow();
    const opening = flow.openList('health');
    flow.returnToSources();
    await opening;
    expect(getList()).toBeNull();
  });

  test('loads when the user returns from granting access', async () => {
    const { flow, getList, phone, device } = await startFlow();
    phone.healthAnswer = 'healthDenied';
    await flow.openList('health');
    device.appState.set('background');
    phone.healthAnswer = 'granted';
    device.appState.set('active');
    await expect.poll(() => getList().listings).toHaveLength(20);
  });
});

test('deleting all data disconnects the account', async () => {
  const { flow, library, ports } = await startFlow();
  await flow.connectAccount();
  expect(await ports.syncAccount.isConnected()).toBe(true);
  await library.deleteAllProjects();
  expect(await ports.syncAccount.isConnected()).toBe(false);
});
