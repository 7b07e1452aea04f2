export type Tier = 'free' | 'pro';

// SKELETON
export const TIER_LIMITS = {
  free: { maxDurationS: 180, hasBranding: true },
  pro: { maxDurationS: 600, hasBranding: false },
} as const;
