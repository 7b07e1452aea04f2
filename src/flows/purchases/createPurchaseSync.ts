import pLimit from 'p-limit';
import { fail, succeed, type Result } from '../../core/basics/Result';
import {
  addCredit,
  addProProduct,
  removeUnspentCredit,
  setOwnedProducts,
} from '../../core/entitlement/entitlementEdits';
import type { Purchase, StoreUnavailable } from '../../ports/Billing';
import { STORAGE_FULL_NOTICE } from '../createNotices';
import type { FlowContext } from '../FlowContext';
import type { EntitlementStore } from './createEntitlementStore';

/** Keeps the entitlement in step with the store. */
export interface PurchaseSync {
  applyPurchase(purchase: Purchase): Promise<void>;
  /** Asks the store what the user owns. On failure the last known entitlement stands. */
  refreshPurchases(): Promise<Result<void, StoreUnavailable>>;
}

export function createPurchaseSync(
  { ports, store, notices, isOnlineAtom }: Pick<FlowContext, 'ports' | 'store' | 'notices' | 'isOnlineAtom'>,
  entitlements: EntitlementStore,
): PurchaseSync {
  /** One at a time, so that a list that was requested before a purchase cannot undo that purchase. */
  const enqueue = pLimit(1);

  /** The store forgets a consumed purchase, so it is finished only once the credit is saved. */
  async function deliverCredit(purchase: Purchase): Promise<void> {
    const { transactionId } = purchase;
    if (!store.get(entitlements.entitlementAtom).hdCredits.some(({ id }) => id === transactionId)) {
      const saved = await entitlements.applyEdit(addCredit(transactionId));
      if (!saved.ok) {
        await entitlements.applyEdit(removeUnspentCredit(transactionId));
        notices.showNotice(STORAGE_FULL_NOTICE);
        return;
      }
      notices.showNotice({ tone: 'info', messageKey: 'purchases.creditAdded' });
    }
    await ports.billing.finishPurchase(purchase);
  }

  async function deliverPro(purchase: Purchase): Promise<void> {
    const wasFree = store.get(entitlements.tierAtom) === 'free';
    await entitlements.applyEdit(addProProduct(purchase.productId));
    if (wasFree) notices.showNotice({ tone: 'info', messageKey: 'purchases.proUnlocked' });
    await ports.billing.finishPurchase(purchase);
  }

  /** A purchase that cannot be finished now stays in the store's list, and the next refresh delivers it again. */
  function deliverPurchase(purchase: Purchase): Promise<void> {
    return purchase.productId === 'hd_single' ? deliverCredit(purchase) : deliverPro(purchase);
  }

  async function refreshPurchases(): Promise<Result<void, StoreUnavailable>> {
    // Offline, a store answers from a cache that may lack the latest renewal.
    if (!store.get(isOnlineAtom)) return fail({ kind: 'unavailable' });
    const purchases = await ports.billing.listPurchases();
    if (!purchases.ok) return purchases;
    const paidPurchases = purchases.value.filter(({ state }) => state === 'paid');
    for (const purchase of paidPurchases) await deliverPurchase(purchase);
    await entitlements.applyEdit(setOwnedProducts(paidPurchases.map(({ productId }) => productId)));
    return succeed();
  }

  async function withdrawPurchase(purchase: Purchase): Promise<void> {
    if (purchase.productId === 'hd_single')
      await entitlements.applyEdit(removeUnspentCredit(purchase.transactionId));
    // An ended period may have been renewed, and another plan may be owned, so only the full list can end Pro.
    else await refreshPurchases();
    await ports.billing.finishPurchase(purchase);
  }

  return {
    refreshPurchases: () => enqueue(refreshPurchases),
    async applyPurchase(purchase) {
      if (purchase.state === 'paid') await enqueue(deliverPurchase, purchase);
      if (purchase.state === 'ended') await enqueue(withdrawPurchase, purchase);
    },
  };
}
