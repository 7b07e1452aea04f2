const PRICES = { pro_monthly: 4.99, pro_yearly: 29.99, pro_lifetime: 59.99, hd_single: 1.99 };
const TRIAL = {
  type: 'introductory',
  paymentMode: 'free-trial',
  period: { unit: 'week', value: 1 },
  periodCount: 1,
};
const YEAR_MS = 365 * 86_400_000;

const isSubscription = (sku: string) => sku === 'pro_monthly' || sku === 'pro_yearly';
const createError = (code: string) => Object.assign(new Error(code), { code });

function createGoogleOffer(offerTokenAndroid: string, prices: number[], fields = {}) {
  const pricingPhaseList = prices.map((price) => ({
    formattedPrice: price === 0 ? 'Free' : `$${price}`,
    priceAmountMicros: String(Math.round(price * 1e6)),
  }));
  return { ...fields, offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
}

/** expo-iap's functions over one store account, with the replies and events that each platform's source gives. */
export function createExpoIapMock(platform: 'ios' | 'android') {
  const isApple = platform === 'ios';
  const purchaseListeners = new Set<(purchase) => void>();
  const errorListeners = new Set<(error) => void>();
  const transactions = [];
  let answer = 'approved';

  const hasSubscribed = () => transactions.some(({ productId }) => isSubscription(productId));
  const addListener = (listeners) => (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  function toProduct(id: string) {
    const product = {
      id,
      platform,
      type: isSubscription(id) ? 'subs' : 'in-app',
      displayPrice: `$${PRICES[id]}`,
      price: PRICES[id],
    };
    if (!isSubscription(id)) return product;
    if (isApple)
      return {
        ...product,
        subscriptionGroupIdIOS: 'pro',
        subscriptionOffers: id === 'pro_yearly' ? [TRIAL] : null,
      };
    const baseOffer = createGoogleOffer('base-token', [PRICES[id]]);
    if (id !== 'pro_yearly' || hasSubscribed()) return { ...product, subscriptionOffers: [baseOffer] };
    const trialOffer = createGoogleOffer('trial-token', [0, PRICES[id]], TRIAL);
    return { ...product, displayPrice: 'Free', price: 0, subscriptionOffers: [baseOffer, trialOffer] };
  }

  function toPurchase({ id, productId, state, isFinished }) {
    const purchase = { id, productId, purchaseState: state === 'pending' ? 'pending' : 'purchased' };
    if (!isApple) return { ...purchase, isAcknowledgedAndroid: isFinished, packageNameAndroid: 'app.test' };
    return {
      ...purchase,
      expirationDateIOS: isSubscription(productId) ? Date.now() + (state === 'expired' ? -1 : YEAR_MS) : null,
      revocationDateIOS: state === 'refunded' ? Date.now() : null,
    };
  }

  const emitPurchase = (transaction) =>
    purchaseListeners.forEach((listener) => listener(toPurchase(transaction)));

  function listOwned() {
    return transactions.filter(({ productId, state, isFinished }) =>
      isApple
        ? state === 'paid' && productId !== 'hd_single'
        : ['paid', 'pending'].includes(state) && !(isFinished && productId === 'hd_single'),
    );
  }

  function failPurchase(code: string): never {
    errorListeners.forEach((listener) => listener({ code, message: code }));
    throw createError(code);
  }

  const api = {
    lastRequest: null,
    purchaseUpdatedListener: addListener(purchaseListeners),
    purchaseErrorListener: addListener(errorListeners),
    async initConnection() {
      if (answer === 'unavailable') throw createError('init-connection');
      return true;
    },
    fetchProducts: async ({ skus }) => skus.map(toProduct),
    isEligibleForIntroOfferIOS: async () => !hasSubscribed(),
    getAvailablePurchases: async () => listOwned().map(toPurchase),
    async getPendingTransactionsIOS() {
      if (!isApple) throw new Error('getPendingTransactionsIOS is only available on iOS');
      return transactions
        .filter(({ state, isFinished }) => state !== 'pending' && !isFinished)
        .map(toPurchase);
    },
    async requestPurchase({ request }) {
      api.lastRequest = request;
      const productId = isApple ? request.apple.sku : request.google.skus[0];
      const owned = listOwned().find((transaction) => transaction.productId === productId);
      if (owned) return isApple ? emitPurchase(owned) : failPurchase('already-owned');
      if (answer === 'cancelled') failPurchase('user-cancelled');
      const state = answer === 'pending' ? 'pending' : 'paid';
      transactions.push({ id: `order-${transactions.length + 1}`, productId, state, isFinished: false });
      if (isApple && state === 'pending') failPurchase('deferred-payment');
      emitPurchase(transactions.at(-1));
    },
    async finishTransaction({ purchase, isConsumable }) {
      if (!isApple && isConsumable !== (purchase.productId === 'hd_single'))
        throw createError('developer-error');
      transactions.find(({ id }) => id === purchase.id).isFinished = true;
    },
    restorePurchases: async () => {},
    deepLinkToSubscriptions: async () => {},
  };

  function changeLastState(state: string): void {
    transactions.at(-1).state = state;
    if (isApple || state === 'paid') emitPurchase(transactions.at(-1));
  }

  const controls = {
    setAnswer: (nextAnswer: string) => (answer = nextAnswer),
    approvePendingPurchases: () => changeLastState('paid'),
    expireSubscriptions: () => changeLastState('expired'),
    refundLastPurchase: () => changeLastState('refunded'),
  };
  return { api, controls };
}
