import { setImmediate } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { buildBasePorts } from '../../../test/builders/buildBasePorts';
import { buildFlowContext } from '../../../test/builders/buildFlowContext';
import { buildPurchasePorts, buildStoreState } from '../../../test/builders/buildPurchasePorts';
import { buildProject } from '../../../test/builders/buildStoryboard';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import type { ProductId } from '../../core/entitlement/products';
import { createPurchasesFlow } from './createPurchasesFlow';

const HD_PROJECT = buildProject(buildWorkout({ intervalS: 30 }), { res: 1080 });

async function launchApp(base?, storeState = buildStoreState()) {
  base ??= await buildBasePorts();
  const { ports, controls } = buildPurchasePorts(storeState);
  const { store, purchases } = await buildFlowContext({ ...base.ports, ...ports }, createPurchasesFlow);
  await purchases.loadCatalog();
  await setImmediate();
  return {
    ...purchases,
    ...base.device,
    billing: ports.billing,
    controls,
    storeState,
    getCatalog: () => store.get(purchases.catalogAtom),
    getPlan: () => store.get(purchases.entitlementAtom).plan,
    getCredits: () => store.get(purchases.hdCreditsAtom),
    buy: (productId: ProductId) =>
      purchases.buyProduct(store.get(purchases.catalogAtom).products.find(({ id }) => id === productId)),
    authorizeHd: (exportId: string) =>
      purchases.authorizeExport({ exportId, project: HD_PROJECT, durationS: 30 }),
    relaunch: () => launchApp(base, storeState),
  };
}

async function launchWithPurchase(productId: ProductId) {
  const app = await launchApp();
  await app.buy(productId);
  return app;
}

/** Google Play ends a subscription without an event. */
function expireSilently({ storeState: { transactions } }): void {
  transactions.set(transactions.get().map((transaction) => ({ ...transaction, state: 'ended' })));
}

describe('buying', () => {
  test.each(['monthly', 'yearly', 'lifetime'] as const)('pro_%s unlocks its plan', async (plan) => {
    expect((await launchWithPurchase(`pro_${plan}`)).getPlan()).toBe(plan);
  });

  test.each(['pro_monthly', 'hd_single'] as const)('%s is finished at the store', async (productId) => {
    expect((await launchWithPurchase(productId)).storeState.transactions.get()).toMatchObject([
      { isFinished: true },
    ]);
  });

  test('the yearly plan starts a 7-day trial', async () => {
    expect((await launchWithPurchase('pro_yearly')).getTrialDaysLeft()).toBe(7);
  });

  test.each(['cancelled', 'pending', 'unavailable'] as const)(
    'a purchase that is %s unlocks nothing',
    async (answer) => {
      const app = await launchApp();
      app.controls.setAnswer(answer);
      expect([await app.buy('pro_lifetime'), app.getPlan()]).toEqual([answer, 'none']);
    },
  );

  test('a pending purchase unlocks when it is approved', async () => {
    const app = await launchApp();
    app.controls.setAnswer('pending');
    await app.buy('pro_monthly');
    app.controls.approvePendingPurchases();
    await setImmediate();
    expect(app.getPlan()).toBe('monthly');
  });

  test('a list that was requested before a purchase does not undo it', async () => {
    const app = await launchApp();
    let answerStaleList;
    app.billing.listPurchases = () =>
      new Promise((resolve) => (answerStaleList = () => resolve({ ok: true, value: [] })));
    const restoring = app.restorePurchases();
    await setImmediate();
    const buying = app.buy('pro_monthly');
    await setImmediate();
    answerStaleList();
    await Promise.all([restoring, buying]);
    expect(app.getPlan()).toBe('monthly');
  });
});

describe('the end of Pro', () => {
  test.each(['expireSubscriptions', 'refundLastPurchase'] as const)(
    '%s returns the user to Free',
    async (control) => {
      const app = await launchWithPurchase('pro_yearly');
      app.controls[control]();
      await setImmediate();
      expect([app.getPlan(), app.getTrialDaysLeft()]).toEqual(['none', null]);
    },
  );

  test('an expiry without an event is noticed when the user returns to the app', async () => {
    const app = await launchWithPurchase('pro_monthly');
    app.appState.set('background');
    expireSilently(app);
    app.appState.set('active');
    await setImmediate();
    expect(app.getPlan()).toBe('none');
  });

  test('an expired subscription leaves a lifetime purchase in force', async () => {
    const app = await launchWithPurchase('pro_monthly');
    await app.buy('pro_lifetime');
    app.controls.expireSubscriptions();
    await setImmediate();
    expect(app.getPlan()).toBe('lifetime');
  });
});

describe('an unavailable store', () => {
  test('keeps the last known entitlement after a relaunch', async () => {
    const app = await launchWithPurchase('pro_monthly');
    app.controls.setAnswer('unavailable');
    const relaunched = await app.relaunch();
    expect([relaunched.getPlan(), relaunched.getCatalog()]).toEqual(['monthly', { state: 'unavailable' }]);
  });

  test("offline, the store's cached list cannot end Pro", async () => {
    const app = await launchWithPurchase('pro_monthly');
    app.isAirplaneMode.set(true);
    expireSilently(app);
    expect((await app.relaunch()).getPlan()).toBe('monthly');
  });
});

describe('restoring', () => {
  test('finds a purchase from another phone', async () => {
    const app = await launchApp();
    buildPurchasePorts(app.storeState).controls.grantProduct('pro_lifetime');
    expect([await app.restorePurchases(), app.getPlan()]).toEqual(['restored', 'lifetime']);
  });

  test('says so when the account owns nothing', async () => {
    expect(await (await launchApp()).restorePurchases()).toBe('nothingToRestore');
  });
});

describe('HD credits', () => {
  test('the free credit is spent before a bought one', async () => {
    const app = await launchWithPurchase('hd_single');
    await app.takeHdCredit('first');
    expect(app.getCredits()).toEqual({ availableCount: 1, isNextFree: false });
  });

  test('two queued exports cannot share a credit', async () => {
    const app = await launchApp();
    expect([app.authorizeHd('first').ok, app.authorizeHd('second').ok]).toEqual([true, false]);
  });

  test('a refund takes back an unspent credit', async () => {
    const app = await launchWithPurchase('hd_single');
    app.controls.refundLastPurchase();
    await setImmediate();
    expect(app.getCredits().availableCount).toBe(1);
  });

  test('the refund of a spent credit does not cost the next one', async () => {
    const app = await launchWithPurchase('hd_single');
    await app.takeHdCredit('first');
    await app.takeHdCredit('second');
    app.controls.refundLastPurchase();
    await app.buy('hd_single');
    expect(app.getCredits().availableCount).toBe(1);
  });

  test('a credit that cannot be saved stays at the store until it can', async () => {
    const app = await launchApp();
    app.freeBytes.set(0);
    await app.buy('hd_single');
    app.freeBytes.set(1e9);
    expect((await app.relaunch()).getCredits().availableCount).toBe(2);
  });
});
