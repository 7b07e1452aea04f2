import {
  isEligibleForIntroOfferIOS,
  type ProductOrSubscription,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
  type SubscriptionPeriodUnit,
} from 'expo-iap';
import { isProductId, type Product } from '../../../core/entitlement/products';

const DAYS_PER_UNIT: Readonly<Record<SubscriptionPeriodUnit, number>> = {
  day: 1,
  week: 7,
  month: 30,
  year: 365,
  unknown: 0,
};
const MICROS_PER_UNIT = 1_000_000;

type Terms = Omit<Product, 'id'>;

const isFreeTrial = (offer: SubscriptionOffer) => offer.paymentMode === 'free-trial';

function getTrialDayCount(offer: SubscriptionOffer | undefined): number | null {
  if (!offer?.period || !isFreeTrial(offer)) return null;
  const dayCount =
    DAYS_PER_UNIT[offer.period.unit] * offer.period.value * Math.max(1, offer.periodCount ?? 1);
  return dayCount > 0 ? dayCount : null;
}

/** The free trial, which Google lists only for an eligible user, or else the base plan. */
export function chooseGoogleOffer({
  subscriptionOffers,
}: ProductSubscriptionAndroid): SubscriptionOffer | undefined {
  return (
    subscriptionOffers.find(isFreeTrial) ??
    subscriptionOffers.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1)
  );
}

function getGoogleTerms(subscription: ProductSubscriptionAndroid): Terms | null {
  const offer = chooseGoogleOffer(subscription);
  // The first phase of a trial is free; the last phase is the price that recurs.
  const phase = offer?.pricingPhasesAndroid?.pricingPhaseList.at(-1);
  if (!phase) return null;
  return {
    displayPrice: phase.formattedPrice,
    price: Number(phase.priceAmountMicros) / MICROS_PER_UNIT,
    trialDayCount: getTrialDayCount(offer),
  };
}

/** Apple lists the introductory offer for every user, eligible or not. */
async function getAppleTrialDayCount(subscription: ProductSubscriptionIOS): Promise<number | null> {
  const groupId = subscription.subscriptionGroupIdIOS;
  const dayCount = getTrialDayCount(
    subscription.subscriptionOffers?.find(({ type }) => type === 'introductory'),
  );
  return dayCount !== null && groupId && (await isEligibleForIntroOfferIOS(groupId)) ? dayCount : null;
}

async function getTerms(product: ProductOrSubscription): Promise<Terms | null> {
  const listedPrice = { displayPrice: product.displayPrice, price: product.price ?? null };
  if (product.platform === 'android' && (product.productStatusAndroid ?? 'ok') !== 'ok') return null;
  if (product.type === 'in-app') return { ...listedPrice, trialDayCount: null };
  if (product.platform === 'android') return getGoogleTerms(product);
  return { ...listedPrice, trialDayCount: await getAppleTrialDayCount(product) };
}

/** Null for a product that this user cannot buy. */
export async function toProduct(product: ProductOrSubscription): Promise<Product | null> {
  const terms = await getTerms(product);
  return terms && isProductId(product.id) ? { id: product.id, ...terms } : null;
}
