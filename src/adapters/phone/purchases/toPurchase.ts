import type { Purchase as StorePurchase } from 'expo-iap';
import { isProductId } from '../../../core/entitlement/products';
import type { Purchase } from '../../../ports/Billing';

/** Both stores leave `purchaseState` at `purchased` on a purchase that no longer entitles the user. */
function hasEnded(purchase: StorePurchase): boolean {
  const isRefunded = 'revocationDateIOS' in purchase && typeof purchase.revocationDateIOS === 'number';
  const isExpired = 'expirationDateIOS' in purchase && (purchase.expirationDateIOS ?? Infinity) <= Date.now();
  const isSuspended = 'isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid === true;
  return isRefunded || isExpired || isSuspended;
}

/** Null for a product that this version does not sell. */
export function toPurchase(purchase: StorePurchase): Purchase | null {
  const { id: transactionId, productId } = purchase;
  if (!isProductId(productId)) return null;
  if (hasEnded(purchase)) return { transactionId, productId, state: 'ended' };
  return { transactionId, productId, state: purchase.purchaseState === 'purchased' ? 'paid' : 'pending' };
}
