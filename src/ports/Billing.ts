import type { Result } from '../core/basics/Result';
import type { Product, ProductId } from '../core/entitlement/products';

export interface Purchase {
  /** Stable once the purchase is paid. */
  readonly transactionId: string;
  readonly productId: ProductId;
  /** `pending`: awaiting payment or a parent's approval. `ended`: expired, suspended or refunded. */
  readonly state: 'pending' | 'paid' | 'ended';
}

/** The store cannot be reached, refuses to bill this user, or does not sell the product. */
export interface StoreUnavailable {
  readonly kind: 'unavailable';
}

export interface UserCancelled {
  readonly kind: 'cancelled';
}

export type PurchaseFailure =
  StoreUnavailable | UserCancelled | { readonly kind: 'pending' | 'alreadyOwned' };

/** The platform's in-app billing. */
export interface Billing {
  /** Omits a product that the store does not sell; fails when it sells none. */
  listProducts(): Promise<Result<Product[], StoreUnavailable>>;
  /** The Pro products that the user owns now, and the `hd_single` purchases that are not finished. */
  listPurchases(): Promise<Result<Purchase[], StoreUnavailable>>;
  /** Shows the store's payment sheet. The paid purchase also reaches subscribers. */
  requestPurchase(productId: ProductId): Promise<Result<Purchase, PurchaseFailure>>;
  /** Confirms delivery, and consumes an `hd_single`. Google refunds a purchase left unfinished for three days. */
  finishPurchase(purchase: Purchase): Promise<Result<void, StoreUnavailable>>;
  /** Makes the store reload the account's purchases. It may ask the user to sign in. */
  syncAccount(): Promise<Result<void, StoreUnavailable | UserCancelled>>;
  openSubscriptionSettings(productId: ProductId): Promise<Result<void, StoreUnavailable>>;
  /** Reports new and changed purchases, and may repeat one. Returns the function that unsubscribes. */
  subscribe(listener: (purchase: Purchase) => void): () => void;
}
