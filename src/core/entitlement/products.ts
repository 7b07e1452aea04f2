import type { Lock } from './findLocks';

export const PRODUCT_IDS = ['pro_monthly', 'pro_yearly', 'pro_lifetime', 'hd_single'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/** A user who owns several has the first. */
const PRO_PLANS = ['lifetime', 'yearly', 'monthly'] as const;
export type ProPlan = (typeof PRO_PLANS)[number];

/** A product as the store offers it to this user. */
export interface Product {
  readonly id: ProductId;
  /** The regular price, formatted by the store in the user's currency. */
  readonly displayPrice: string;
  /** The same price as a number; null when the store omits it. */
  readonly price: number | null;
  /** The length of a free trial that this user is eligible for. */
  readonly trialDayCount: number | null;
}

export function isProductId(id: string): id is ProductId {
  return PRODUCT_IDS.some((productId) => productId === id);
}

export function isSubscription(productId: ProductId): boolean {
  return productId === 'pro_monthly' || productId === 'pro_yearly';
}

export function getPlanProductId(plan: ProPlan): ProductId {
  return `pro_${plan}`;
}

export function findBestPlan(productIds: readonly ProductId[]): ProPlan | 'none' {
  return PRO_PLANS.find((plan) => productIds.includes(getPlanProductId(plan))) ?? 'none';
}

/** How much less the yearly plan costs than twelve months, in whole percent; null when it is no cheaper. */
export function getYearlySavingPercent(products: readonly Product[]): number | null {
  const getPrice = (productId: ProductId) => products.find(({ id }) => id === productId)?.price;
  const [monthlyPrice, yearlyPrice] = [getPrice('pro_monthly'), getPrice('pro_yearly')];
  if (!monthlyPrice || !yearlyPrice) return null;
  const percent = Math.floor(100 - (100 * yearlyPrice) / (12 * monthlyPrice));
  return percent > 0 ? percent : null;
}

/** The paywall preselects the first: the yearly plan, or the single HD video when that is all the user lacks. */
export function orderProducts(products: readonly Product[], locks: readonly Lock[]): Product[] {
  const proIds = ['pro_yearly', 'pro_monthly', 'pro_lifetime'];
  const needsOnlyHd = locks.length === 1 && locks[0]?.kind === 'resolution';
  const orderedIds = needsOnlyHd ? ['hd_single', ...proIds] : [...proIds, 'hd_single'];
  return orderedIds.flatMap((productId) => products.filter(({ id }) => id === productId));
}
