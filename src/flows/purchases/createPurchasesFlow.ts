import { atom } from 'jotai/vanilla';
import { MILLISECONDS_PER_SECOND, SECONDS_PER_HOUR } from '../../core/basics/units';
import { getPlanProductId, type Product } from '../../core/entitlement/products';
import type { FlowContext } from '../FlowContext';
import { createEntitlementStore } from './createEntitlementStore';
import { createExportAuthorizer } from './createExportAuthorizer';
import { createPurchaseSync } from './createPurchaseSync';
import type { Catalog, PurchasesFlow, StoreOutcome } from './PurchasesFlow';

const MILLISECONDS_PER_DAY = 24 * SECONDS_PER_HOUR * MILLISECONDS_PER_SECOND;

export function createPurchasesFlow(
  context: Pick<FlowContext, 'ports' | 'store' | 'notices' | 'isOnlineAtom'>,
): PurchasesFlow {
  const { ports, store, isOnlineAtom } = context;
  const { billing, system, monitor } = ports;
  const entitlements = createEntitlementStore(context);
  const sync = createPurchaseSync(context, entitlements);
  const catalogAtom = atom<Catalog>({ state: 'loading' });

  function runInBackground(task: Promise<unknown>): void {
    task.catch((error: unknown) => monitor.reportError('purchase', error));
  }

  async function start(): Promise<void> {
    await entitlements.loadEntitlement();
    billing.subscribe((purchase) => runInBackground(sync.applyPurchase(purchase)));
    // Google Play reports neither expiry nor refunds as events.
    system.subscribeToAppState((state) => {
      if (state === 'active') runInBackground(sync.refreshPurchases());
    });
    store.sub(isOnlineAtom, () => runInBackground(sync.refreshPurchases()));
    runInBackground(sync.refreshPurchases());
  }

  async function loadCatalog(): Promise<void> {
    store.set(catalogAtom, { state: 'loading' });
    const products = await billing.listProducts();
    store.set(
      catalogAtom,
      products.ok ? { state: 'ready', products: products.value } : { state: 'unavailable' },
    );
  }

  async function buyProduct({ id, trialDayCount }: Product): Promise<StoreOutcome> {
    const purchase = await billing.requestPurchase(id);
    if (!purchase.ok) {
      if (purchase.failure.kind !== 'alreadyOwned') return purchase.failure.kind;
      return (await sync.refreshPurchases()).ok ? 'restored' : 'unavailable';
    }
    await sync.applyPurchase(purchase.value);
    if (trialDayCount !== null) {
      const trialEndMs = system.getNowMs() + trialDayCount * MILLISECONDS_PER_DAY;
      await entitlements.applyEdit((entitlement) => ({ ...entitlement, trialEndMs }));
    }
    return 'purchased';
  }

  async function restorePurchases(): Promise<StoreOutcome> {
    const synced = await billing.syncAccount();
    if (!synced.ok) return synced.failure.kind;
    if (!(await sync.refreshPurchases()).ok) return 'unavailable';
    return store.get(entitlements.tierAtom) === 'pro' ? 'restored' : 'nothingToRestore';
  }

  async function manageSubscription(): Promise<StoreOutcome> {
    const { plan } = store.get(entitlements.entitlementAtom);
    const isOpened = plan !== 'none' && (await billing.openSubscriptionSettings(getPlanProductId(plan))).ok;
    return isOpened ? 'opened' : 'unavailable';
  }

  function getTrialDaysLeft(): number | null {
    const { trialEndMs } = store.get(entitlements.entitlementAtom);
    const remainingMs = (trialEndMs ?? 0) - system.getNowMs();
    return remainingMs > 0 ? Math.ceil(remainingMs / MILLISECONDS_PER_DAY) : null;
  }

  return {
    ...createExportAuthorizer(store, entitlements),
    entitlementAtom: entitlements.entitlementAtom,
    tierAtom: entitlements.tierAtom,
    catalogAtom,
    legalUrls: ports.legalUrls,
    start,
    loadCatalog,
    buyProduct,
    restorePurchases,
    manageSubscription,
    getTrialDaysLeft,
  };
}
