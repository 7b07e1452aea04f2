import { describe, expect, test, vi } from 'vitest';
import { buildPurchasePorts } from '../builders/buildPurchasePorts';
import { createExpoIapMock } from './createExpoIapMock';

const ErrorCode = {
  UserCancelled: 'user-cancelled',
  DeferredPayment: 'deferred-payment',
  Pending: 'pending',
  AlreadyOwned: 'already-owned',
  DuplicatePurchase: 'duplicate-purchase',
};

async function openAdapter(platform: 'ios' | 'android') {
  const { api, controls } = createExpoIapMock(platform);
  vi.resetModules();
  vi.doMock('expo-iap', () => ({ ...api, ErrorCode }));
  vi.doMock('react-native', () => ({ Platform: { OS: platform } }));
  const { createBilling } = await import('../../src/adapters/phone/purchases/createBilling');
  return { billing: createBilling(), controls, api };
}

async function openStandIn() {
  const { ports, controls } = buildPurchasePorts();
  return { billing: ports.billing, controls };
}

describe.each([
  { name: 'the stand-in', openBilling: openStandIn },
  { name: 'the adapter on iOS', openBilling: () => openAdapter('ios') },
  { name: 'the adapter on Android', openBilling: () => openAdapter('android') },
])('$name', ({ openBilling }) => {
  const listPaid = async (billing) =>
    (await billing.listPurchases()).value.filter(({ state }) => state === 'paid');

  test('lists regular prices, and a trial on the yearly plan', async () => {
    const { billing } = await openBilling();
    expect((await billing.listProducts()).value).toEqual([
      { id: 'pro_monthly', displayPrice: '$4.99', price: 4.99, trialDayCount: null },
      { id: 'pro_yearly', displayPrice: '$29.99', price: 29.99, trialDayCount: 7 },
      { id: 'pro_lifetime', displayPrice: '$59.99', price: 59.99, trialDayCount: null },
      { id: 'hd_single', displayPrice: '$1.99', price: 1.99, trialDayCount: null },
    ]);
  });

  test('offers a former subscriber no trial', async () => {
    const { billing, controls } = await openBilling();
    await billing.requestPurchase('pro_yearly');
    controls.expireSubscriptions();
    expect((await billing.listProducts()).value[1]).toMatchObject({ id: 'pro_yearly', trialDayCount: null });
  });

  test('a Pro purchase stays listed after it is finished', async () => {
    const { billing } = await openBilling();
    const { value: purchase } = await billing.requestPurchase('pro_monthly');
    expect((await billing.finishPurchase(purchase)).ok).toBe(true);
    expect(await listPaid(billing)).toEqual([purchase]);
  });

  test('an HD purchase is listed only until it is finished', async () => {
    const { billing } = await openBilling();
    const { value: purchase } = await billing.requestPurchase('hd_single');
    expect(await listPaid(billing)).toEqual([purchase]);
    await billing.finishPurchase(purchase);
    expect(await listPaid(billing)).toEqual([]);
  });

  test.each(['cancelled', 'pending', 'unavailable'])('a purchase can fail as %s', async (kind) => {
    const { billing, controls } = await openBilling();
    controls.setAnswer(kind);
    expect((await billing.requestPurchase('pro_lifetime')).failure).toEqual({ kind });
  });

  test('a pending purchase reaches subscribers as paid once it is approved', async () => {
    const { billing, controls } = await openBilling();
    controls.setAnswer('pending');
    await billing.requestPurchase('hd_single');
    expect(await listPaid(billing)).toEqual([]);
    const listener = vi.fn();
    billing.subscribe(listener);
    controls.approvePendingPurchases();
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ productId: 'hd_single', state: 'paid' }));
  });

  test('buying an owned product again returns, and adds no purchase', async () => {
    const { billing } = await openBilling();
    await billing.requestPurchase('pro_lifetime');
    await billing.requestPurchase('pro_lifetime');
    expect(await listPaid(billing)).toHaveLength(1);
  });

  test.each(['expireSubscriptions', 'refundLastPurchase'])(
    'after %s nothing is listed or reported as paid',
    async (control) => {
      const { billing, controls } = await openBilling();
      await billing.requestPurchase('pro_monthly');
      const listener = vi.fn();
      billing.subscribe(listener);
      controls[control]();
      expect(await listPaid(billing)).toEqual([]);
      expect(listener).not.toHaveBeenCalledWith(expect.objectContaining({ state: 'paid' }));
    },
  );

  test.each(['listProducts', 'listPurchases', 'syncAccount'])(
    '%s fails while the store is unavailable',
    async (method) => {
      const { billing, controls } = await openBilling();
      controls.setAnswer('unavailable');
      expect((await billing[method]()).failure).toEqual({ kind: 'unavailable' });
    },
  );
});

test('Google Play is asked for the trial offer that the paywall showed', async () => {
  const { billing, api } = await openAdapter('android');
  await billing.requestPurchase('pro_yearly');
  expect(api.lastRequest.google.subscriptionOffers).toEqual([
    { sku: 'pro_yearly', offerToken: 'trial-token' },
  ]);
});
