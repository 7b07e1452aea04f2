import { MAP_COLORINGS, type MapColoring } from '../maps/MapSpec';
import { THEME_IDS, type ThemeId } from '../overlay/OverlaySpec';
import type { ExportSettings } from '../project/Project';

export type Tier = 'free' | 'pro';

export interface TierLimits {
  readonly maxDurationS: number;
  readonly maxRes: ExportSettings['res'];
  readonly maxFps: ExportSettings['fps'];
  readonly maxItemCounts: { readonly text: number; readonly emoji: number; readonly photo: number };
  readonly themeIds: readonly ThemeId[];
  readonly mapColorings: readonly MapColoring[];
  readonly hasBranding: boolean;
}

/** The only definition of what Free and Pro may export. Whatever it does not list is free. */
export const TIER_LIMITS: Readonly<Record<Tier, TierLimits>> = {
  free: {
    maxDurationS: 180,
    maxRes: 720,
    maxFps: 30,
    maxItemCounts: { text: 1, emoji: 2, photo: 3 },
    themeIds: ['basic', 'minimal', 'year'],
    mapColorings: ['natural'],
    hasBranding: true,
  },
  pro: {
    maxDurationS: 600,
    maxRes: 1080,
    maxFps: 60,
    maxItemCounts: { text: Infinity, emoji: Infinity, photo: 30 },
    themeIds: THEME_IDS,
    mapColorings: MAP_COLORINGS,
    hasBranding: false,
  },
};
