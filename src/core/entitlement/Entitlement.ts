import type { ProPlan } from './products';
import type { Tier } from './tiers';

export const FREE_CREDIT_ID = 'free';

/** The right to one 1080p export on Free. */
export interface HdCredit {
  /** The store's transaction id, or `FREE_CREDIT_ID`. */
  readonly id: string;
  /** The export that spent it. */
  readonly exportId: string | null;
}

/**
 * What the user owns, as last confirmed by the store. Plain JSON. Credits are listed rather than counted, so that a
 * replayed transaction or a repeated export completion changes nothing.
 */
export interface Entitlement {
  readonly plan: ProPlan | 'none';
  readonly trialEndMs: number | null;
  readonly hdCredits: readonly HdCredit[];
}

export const INITIAL_ENTITLEMENT: Entitlement = {
  plan: 'none',
  trialEndMs: null,
  hdCredits: [{ id: FREE_CREDIT_ID, exportId: null }],
};

export function getTier({ plan }: Entitlement): Tier {
  return plan === 'none' ? 'free' : 'pro';
}

/** In the order in which they are spent: the free credit first. */
export function listUnspentCredits({ hdCredits }: Entitlement): HdCredit[] {
  return hdCredits.filter(({ exportId }) => exportId === null);
}

export function hasSpentCreditOn({ hdCredits }: Entitlement, exportId: string): boolean {
  return hdCredits.some((credit) => credit.exportId === exportId);
}
