import type { Tier } from './tiers';

export const PRO_PLANS = ['monthly', 'yearly', 'lifetime'] as const;
export type ProPlan = (typeof PRO_PLANS)[number];

/**
 * What the user has bought, as last confirmed by the store. Plain JSON. HD credits are two sets of ids rather than a
 * counter, so that a replayed transaction or a repeated export completion changes nothing.
 */
export interface Entitlement {
  readonly plan: ProPlan | 'none';
  readonly trialEndMs: number | null;
  /** The store transactions that each added one HD credit. */
  readonly creditTransactionIds: readonly string[];
  /** The exports that each took one HD credit; the first took the free one. */
  readonly creditedExportIds: readonly string[];
}

export const INITIAL_ENTITLEMENT: Entitlement = {
  plan: 'none',
  trialEndMs: null,
  creditTransactionIds: [],
  creditedExportIds: [],
};

export function getTier({ plan }: Entitlement): Tier {
  return plan === 'none' ? 'free' : 'pro';
}
