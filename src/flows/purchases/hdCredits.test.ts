import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { attachScriptedEngine } from '../../../test/builders/attachScriptedEngine';
import { buildExportDevice, buildExporting } from '../../../test/builders/buildExporting';
import { buildPurchasePorts, buildStoreState } from '../../../test/builders/buildPurchasePorts';
import { buildWorkout } from '../../../test/builders/buildWorkout';

const WORKOUT = buildWorkout({ durationS: 600, intervalS: 20 });
const FREE_CHOICES = {
  res: 720,
  fps: 30,
  lengthMode: 'fixed',
  fixedS: 10,
  themeId: 'basic',
  mapColoring: 'natural',
};

/** Ports for one process. Once it is killed, its calls have no effect and never return. */
function createProcess(ports) {
  let remainingCallCount = Infinity;
  const isKilled = () => remainingCallCount < 0;
  const guardPort = (port) =>
    new Proxy(port, {
      get:
        (target, name) =>
        (...parameters) =>
          --remainingCallCount < 0 ? new Promise(() => {}) : target[name](...parameters),
    });
  return {
    ports: { ...ports, storage: guardPort(ports.storage), billing: guardPort(ports.billing) },
    isKilled,
    killAfterCalls: (callCount: number) => (remainingCallCount = callCount),
  };
}

/** The real purchase and export flows on one phone, relaunched after every kill. */
async function createSimulation() {
  const device = await buildExportDevice();
  const storeState = buildStoreState();
  const exportRequests = [];
  let projectId, process, store, app, engine, runningExports;

  async function launchApp() {
    process?.killAfterCalls(-1);
    store = buildPurchasePorts(storeState);
    process = createProcess({ ...device.ports, ...store.ports });
    app = await buildExporting({ ...device, ports: process.ports });
    engine = attachScriptedEngine(app.engines.background);
    runningExports = [];
    if (projectId) await app.editor.openProject(projectId);
    else projectId = await app.openProject(FREE_CHOICES, WORKOUT);
    await setImmediate();
  }

  const listPaid = (prefix: string) =>
    storeState.transactions
      .get()
      .filter(({ productId, state }) => state === 'paid' && productId.startsWith(prefix));
  const listEngineExports = () => engine.requests.filter(({ method }) => method === 'exportVideo');

  async function launchExport(launch) {
    const { isKilled } = process;
    const previousCount = listEngineExports().length;
    const result = await launch();
    if (!result.ok) return;
    while (!isKilled() && listEngineExports().length === previousCount) await setImmediate();
    if (isKilled()) return;
    const attempt = await engine.takeAttempt();
    runningExports.push({ exportId: result.value, attempt });
    exportRequests.push({ ...attempt.request, isPro: app.store.get(app.purchases.tierAtom) === 'pro' });
  }

  async function settleOldestExport(settle) {
    const oldest = runningExports.shift();
    if (!oldest) return;
    await settle(oldest);
    await app.waitForResult(oldest.exportId);
  }

  const actions = {
    buy: (id) => app.purchases.buyProduct({ id, trialDayCount: null }),
    setAnswer: (answer) => storeState.answer.set(answer),
    controlStore: (name) => store.controls[name](),
    start(choices) {
      app.editor.applyEdit((project) => ({ ...project, ...FREE_CHOICES, ...choices }));
      return launchExport(app.exporting.startExport);
    },
    retry() {
      const failed = app.store.get(app.exporting.exportsAtom).find(({ state }) => state === 'failed');
      return failed && launchExport(() => app.exporting.retryExport(failed.id));
    },
    finish: () => settleOldestExport(({ attempt }) => attempt.finish()),
    fail: () => settleOldestExport(({ attempt }) => attempt.fail('offline')),
    cancel: () => settleOldestExport(({ exportId }) => app.exporting.cancelExport(exportId)),
  };

  await launchApp();
  return {
    exportRequests,
    async runStep({ action: [name, parameter], killAfterCalls }) {
      if (killAfterCalls !== null) process.killAfterCalls(killAfterCalls);
      let isDone = false;
      void Promise.resolve(actions[name](parameter)).then(() => (isDone = true));
      do await setImmediate();
      while (!isDone && !process.isKilled());
      if (killAfterCalls !== null) await launchApp();
    },
    async countCredits() {
      const creditedRecords = (await device.ports.storage.listExports()).filter(
        ({ res, grant }) => res === 1080 && grant.tier === 'free',
      );
      const isRunning = ({ id }) => runningExports.some(({ exportId }) => exportId === id);
      return {
        grantedCount: 1 + listPaid('hd_').length,
        usedCount: creditedRecords.filter((record) => record.state === 'done' || isRunning(record)).length,
        availableCount: app.store.get(app.purchases.hdCreditsAtom).availableCount,
      };
    },
  };
}

const arbitraryStep = fc.record({
  action: fc.oneof(
    { weight: 5, arbitrary: fc.constant(['start', { res: 1080 }]) },
    { weight: 4, arbitrary: fc.constant(['finish']) },
    { weight: 4, arbitrary: fc.constant(['buy', 'hd_single']) },
    { weight: 3, arbitrary: fc.constantFrom(['fail'], ['cancel'], ['retry']) },
    { weight: 1, arbitrary: fc.constant(['buy', 'pro_monthly']) },
    {
      weight: 2,
      arbitrary: fc.tuple(
        fc.constant('start'),
        fc.constantFrom(
          {},
          { fps: 60 },
          { fixedS: 181 },
          { res: 1080, themeId: 'cinema' },
          { mapColoring: 'night' },
        ),
      ),
    },
    {
      weight: 2,
      arbitrary: fc.tuple(
        fc.constant('setAnswer'),
        fc.constantFrom('approved', 'pending', 'cancelled', 'unavailable'),
      ),
    },
    {
      weight: 4,
      arbitrary: fc.tuple(
        fc.constant('controlStore'),
        fc.constantFrom('replayTransactions', 'approvePendingPurchases', 'expireSubscriptions'),
      ),
    },
  ),
  /** The process is killed after this many further calls to the database or the store. */
  killAfterCalls: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: fc.nat(3) }),
});
const arbitrarySteps = fc.array(arbitraryStep, { minLength: 1, maxLength: 24, size: 'max' });

/** Every kill point within a purchase and within the completion of an export. */
const KILL_POINT_EXAMPLES = [0, 1, 2, 3].map((killAfterCalls) => [
  [
    { action: ['buy', 'hd_single'], killAfterCalls },
    { action: ['start', { res: 1080 }], killAfterCalls: null },
    { action: ['finish'], killAfterCalls },
  ],
]);

test('no HD credit is lost or counted twice, whatever is bought, replayed, exported or killed', async () => {
  await fc.assert(
    fc.asyncProperty(arbitrarySteps, async (steps) => {
      const simulation = await createSimulation();
      for (const step of steps) {
        await simulation.runStep(step);
        const { grantedCount, usedCount, availableCount } = await simulation.countCredits();
        expect(usedCount + availableCount).toBeLessThanOrEqual(grantedCount);
      }
      await simulation.runStep({ action: ['setAnswer', 'approved'], killAfterCalls: 0 });
      const { grantedCount, usedCount, availableCount } = await simulation.countCredits();
      expect(usedCount + availableCount).toBe(grantedCount);
    }),
    { seed: 9, numRuns: 30, examples: KILL_POINT_EXAMPLES },
  );
});

test('no export that reaches the engine on Free exceeds a limit', async () => {
  await fc.assert(
    fc.asyncProperty(arbitrarySteps, async (steps) => {
      const simulation = await createSimulation();
      for (const step of steps) await simulation.runStep(step);
      for (const { fps, storyboard } of simulation.exportRequests.filter(({ isPro }) => !isPro)) {
        expect(fps).toBe(30);
        expect(storyboard.timeline.durationS).toBeLessThanOrEqual(180);
        expect(storyboard.overlay).toMatchObject({ themeId: 'basic', hasBranding: true });
        expect(storyboard.map.coloring).toBe('natural');
      }
    }),
    { seed: 10, numRuns: 12 },
  );
});
