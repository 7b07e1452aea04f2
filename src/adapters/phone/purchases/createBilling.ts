import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
  type Purchase as StorePurchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import { fail, succeed, type Result } from '../../../core/basics/Result';
import { PRODUCT_IDS } from '../../../core/entitlement/products';
import type { Billing, Purchase, PurchaseFailure, StoreUnavailable } from '../../../ports/Billing';
import { showPaymentSheet } from './showPaymentSheet';
import { toProduct } from './storeProducts';
import { toPurchase } from './toPurchase';

const UNAVAILABLE = fail({ kind: 'unavailable' });

const FAILURE_KINDS = new Map<unknown, PurchaseFailure['kind']>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [ErrorCode.DuplicatePurchase, 'alreadyOwned'],
]);

/** Connects before every call: that does nothing while connected, and recovers when Google Play has disconnected. */
async function callStore<Value>(operation: () => Promise<Value>): Promise<Result<Value, PurchaseFailure>> {
  try {
    return (await initConnection()) ? succeed(await operation()) : UNAVAILABLE;
  } catch (error) {
    const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
    return fail({ kind: FAILURE_KINDS.get(code) ?? 'unavailable' });
  }
}

/** For a call that shows no dialog, and so has no failure that the user caused. */
async function queryStore<Value>(operation: () => Promise<Value>): Promise<Result<Value, StoreUnavailable>> {
  const result = await callStore(operation);
  return result.ok ? result : UNAVAILABLE;
}

/** StoreKit 2 and Google Play Billing, through expo-iap. */
export function createBilling(): Billing {
  /** Finishing a transaction needs the store's own record of it. */
  const storePurchases = new Map<string, StorePurchase>();

  function registerPurchase(storePurchase: StorePurchase): Purchase | null {
    storePurchases.set(storePurchase.id, storePurchase);
    return toPurchase(storePurchase);
  }

  return {
    async listProducts() {
      const products = await queryStore(async () => {
        const storeProducts = (await fetchProducts({ skus: [...PRODUCT_IDS], type: 'all' })) ?? [];
        return (await Promise.all(storeProducts.map(toProduct))).filter((product) => product !== null);
      });
      return products.ok && products.value.length > 0 ? products : UNAVAILABLE;
    },

    listPurchases: () =>
      queryStore(async () => {
        const owned = await getAvailablePurchases();
        // StoreKit leaves consumables out of the owned purchases, finished or not.
        const unfinished = Platform.OS === 'ios' ? await getPendingTransactionsIOS() : [];
        const unfinishedCredits = unfinished.filter(({ productId }) => productId === 'hd_single');
        return [...owned, ...unfinishedCredits].flatMap((purchase) => registerPurchase(purchase) ?? []);
      }),

    async requestPurchase(productId) {
      const result = await callStore(() => showPaymentSheet(productId));
      if (!result.ok) return result;
      const purchase = registerPurchase(result.value);
      if (purchase?.state === 'pending') return fail({ kind: 'pending' });
      return purchase?.state === 'paid' ? succeed(purchase) : UNAVAILABLE;
    },

    async finishPurchase({ transactionId, productId }) {
      const purchase = storePurchases.get(transactionId);
      if (!purchase) throw new Error('finishPurchase requires a purchase that this Billing returned');
      const isConsumable = productId === 'hd_single';
      const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
      if (isAcknowledged && !isConsumable) return succeed();
      return queryStore(() => finishTransaction({ purchase, isConsumable }));
    },

    async syncAccount() {
      const result = await callStore(() => restorePurchases());
      if (result.ok) return result;
      return result.failure.kind === 'cancelled' ? fail(result.failure) : UNAVAILABLE;
    },

    openSubscriptionSettings(productId) {
      const purchase = [...storePurchases.values()].find((candidate) => candidate.productId === productId);
      const packageNameAndroid =
        purchase && 'packageNameAndroid' in purchase ? purchase.packageNameAndroid : null;
      return queryStore(() => deepLinkToSubscriptions({ skuAndroid: productId, packageNameAndroid }));
    },

    subscribe(listener) {
      const handlePurchase = (storePurchase: StorePurchase) => {
        const purchase = registerPurchase(storePurchase);
        if (purchase) listener(purchase);
      };
      // A refund repeats the id of its purchase, so deduplication would drop it.
      const subscription = purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false });
      return () => subscription.remove();
    },
  };
}
