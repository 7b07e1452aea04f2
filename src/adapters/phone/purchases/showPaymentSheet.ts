import {
  fetchProducts,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type MutationRequestPurchaseArgs,
  type Purchase as StorePurchase,
} from 'expo-iap';
import { isSubscription, type ProductId } from '../../../core/entitlement/products';
import { chooseGoogleOffer } from './storeProducts';

async function createRequest(sku: ProductId): Promise<MutationRequestPurchaseArgs> {
  if (!isSubscription(sku)) return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  const product = (await fetchProducts({ skus: [sku], type: 'subs' }))?.[0];
  const isGoogleSubscription = product?.platform === 'android' && product.type === 'subs';
  const offerToken = isGoogleSubscription ? chooseGoogleOffer(product)?.offerTokenAndroid : null;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return { type: 'subs', request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } } };
}

/** Joins expo-iap's request and its two result events into one promise, which rejects with the store's error. */
export async function showPaymentSheet(productId: ProductId): Promise<StorePurchase> {
  const request = await createRequest(productId);
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<StorePurchase>((resolve, reject) => {
      const handlePurchase = (purchase: StorePurchase) => {
        if (purchase.productId === productId) resolve(purchase);
      };
      // Buying an owned product again returns its old transaction on iOS, which a deduplicating listener never sees.
      subscriptions.push(purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }));
      subscriptions.push(purchaseErrorListener(reject));
      requestPurchase(request).catch(reject);
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}
