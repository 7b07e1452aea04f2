import type { MapColoring } from '../maps/MapSpec';
import type { ThemeId } from '../overlay/OverlaySpec';
import type { Project } from '../project/Project';
import { TIER_LIMITS, type Tier, type TierLimits } from './tiers';

export type CountedItemKind = keyof TierLimits['maxItemCounts'];

/** A choice in a project that can be previewed, but not exported on the user's tier. */
export type Lock =
  | { readonly kind: 'duration'; readonly durationS: number }
  | { readonly kind: 'resolution' }
  | { readonly kind: 'frameRate' }
  | { readonly kind: 'theme'; readonly themeId: ThemeId }
  | { readonly kind: 'mapColoring'; readonly mapColoring: MapColoring }
  | { readonly kind: CountedItemKind; readonly itemIds: readonly string[] };

const COUNTED_ITEM_KINDS: readonly CountedItemKind[] = ['text', 'emoji', 'photo'];

export function isThemeLocked(themeId: ThemeId, tier: Tier): boolean {
  return !TIER_LIMITS[tier].themeIds.includes(themeId);
}

export function isMapColoringLocked(mapColoring: MapColoring, tier: Tier): boolean {
  return !TIER_LIMITS[tier].mapColorings.includes(mapColoring);
}

/** The items beyond the tier's count. Lists are in order of addition, so the newest are the locked ones. */
export function listLockedItemIds(project: Project, kind: CountedItemKind, tier: Tier): string[] {
  const items = kind === 'photo' ? project.photos : project.decorations.filter(({ type }) => type === kind);
  return items.slice(TIER_LIMITS[tier].maxItemCounts[kind]).map(({ id }) => id);
}

/** `durationS` is the length of the project's video. */
export function findLocks(project: Project, durationS: number, tier: Tier): Lock[] {
  const limits = TIER_LIMITS[tier];
  const { themeId, mapColoring } = project;
  const locks: Lock[] = [];
  if (durationS > limits.maxDurationS) locks.push({ kind: 'duration', durationS });
  if (project.res > limits.maxRes) locks.push({ kind: 'resolution' });
  if (project.fps > limits.maxFps) locks.push({ kind: 'frameRate' });
  if (isThemeLocked(themeId, tier)) locks.push({ kind: 'theme', themeId });
  if (isMapColoringLocked(mapColoring, tier)) locks.push({ kind: 'mapColoring', mapColoring });
  for (const kind of COUNTED_ITEM_KINDS) {
    const itemIds = listLockedItemIds(project, kind, tier);
    if (itemIds.length > 0) locks.push({ kind, itemIds });
  }
  return locks;
}
