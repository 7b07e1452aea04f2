import { fail, succeed } from '../../../src/core/basics/Result';
import { isSubscription, PRODUCT_IDS, type ProductId } from '../../../src/core/entitlement/products';
import type { Billing, Purchase } from '../../../src/ports/Billing';
import type { Observable } from '../createObservable';

/** How the payment sheet ends. `unavailable` fails every other request too. */
export type StoreAnswer = 'approved' | 'cancelled' | 'pending' | 'unavailable';

export interface StoreTransaction extends Purchase {
  readonly isFinished: boolean;
}

/** It belongs to the store account, so it outlives the app's process. */
export interface StoreState {
  readonly answer: Observable<StoreAnswer>;
  readonly transactions: Observable<readonly StoreTransaction[]>;
  readonly isAirplaneMode: Observable<boolean>;
}

/** Made-up prices, in dollars. */
const PRICES: Readonly<Record<ProductId, number>> = {
  pro_monthly: 4.99,
  pro_yearly: 29.99,
  pro_lifetime: 59.99,
  hd_single: 1.99,
};
const TRIAL_DAY_COUNT = 7;
const UNAVAILABLE = fail({ kind: 'unavailable' });

const toPurchase = ({ isFinished, ...purchase }: StoreTransaction): Purchase => purchase;

export function createStoreStandIn({ answer, transactions, isAirplaneMode }: StoreState) {
  const listeners = new Set<(purchase: Purchase) => void>();

  function announce(transaction: StoreTransaction): void {
    for (const listener of listeners) listener(toPurchase(transaction));
  }

  function updateTransaction(transactionId: string, change: Partial<StoreTransaction>): void {
    transactions.set(
      transactions
        .get()
        .map((item) => (item.transactionId === transactionId ? { ...item, ...change } : item)),
    );
  }

  function changeStates(selected: readonly StoreTransaction[], state: Purchase['state']): void {
    for (const transaction of selected) {
      updateTransaction(transaction.transactionId, { state });
      announce({ ...transaction, state });
    }
  }

  function addTransaction(productId: ProductId, state: Purchase['state']): Purchase {
    const transaction = {
      transactionId: `order-${transactions.get().length + 1}`,
      productId,
      state,
      isFinished: false,
    };
    transactions.set([...transactions.get(), transaction]);
    announce(transaction);
    return toPurchase(transaction);
  }

  const listInState = (state: Purchase['state']) => transactions.get().filter((item) => item.state === state);

  const listOwned = () =>
    transactions
      .get()
      .filter(
        ({ productId, state, isFinished }) => state !== 'ended' && !(isFinished && productId === 'hd_single'),
      );

  function listProducts() {
    const hasSubscribed = transactions.get().some(({ productId }) => isSubscription(productId));
    return PRODUCT_IDS.map((id) => ({
      id,
      displayPrice: `$${PRICES[id]}`,
      price: PRICES[id],
      trialDayCount: id === 'pro_yearly' && !hasSubscribed ? TRIAL_DAY_COUNT : null,
    }));
  }

  function showPaymentSheet(productId: ProductId) {
    const owned = listOwned().find((transaction) => transaction.productId === productId);
    if (owned) return fail({ kind: owned.state === 'pending' ? 'pending' : 'alreadyOwned' });
    if (answer.get() === 'cancelled') return fail({ kind: 'cancelled' });
    if (answer.get() === 'approved') return succeed(addTransaction(productId, 'paid'));
    addTransaction(productId, 'pending');
    return fail({ kind: 'pending' });
  }

  const respond = <Reply>(createReply: () => Reply) =>
    Promise.resolve(isAirplaneMode.get() || answer.get() === 'unavailable' ? UNAVAILABLE : createReply());

  const billing: Billing = {
    listProducts: () => respond(() => succeed(listProducts())),
    listPurchases: () => respond(() => succeed(listOwned().map(toPurchase))),
    requestPurchase: (productId) => respond(() => showPaymentSheet(productId)),
    finishPurchase: ({ transactionId }) =>
      respond(() => succeed(updateTransaction(transactionId, { isFinished: true }))),
    syncAccount: () => respond(() => succeed()),
    openSubscriptionSettings: () => respond(() => succeed()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  const controls = {
    setAnswer: answer.set,
    /** A purchase made outside this app, for example on another phone. */
    grantProduct: (productId: ProductId) => addTransaction(productId, 'paid'),
    approvePendingPurchases: () => changeStates(listInState('pending'), 'paid'),
    expireSubscriptions: () =>
      changeStates(
        listInState('paid').filter(({ productId }) => isSubscription(productId)),
        'ended',
      ),
    refundLastPurchase: () => changeStates(listInState('paid').slice(-1), 'ended'),
    replayTransactions: () => transactions.get().forEach(announce),
  };
  return { billing, controls };
}
