import type { UserAssetId } from '../basics/AssetId';
import type { Interval, VideoS } from '../basics/units';
import type { PlanePoint } from '../geo/WorldSpace';
import type { SegmentSummary } from '../stats/Summary';
import type { LegSport } from '../workout/Workout';

export const HIGHLIGHT_KINDS = ['maxSpeed', 'peak', 'hrMax', 'climb', 'km'] as const;
export type HighlightKind = (typeof HIGHLIGHT_KINDS)[number];

export type HighlightContent =
  | { readonly kind: 'maxSpeed'; readonly speedMps: number; readonly sport: LegSport }
  | { readonly kind: 'peak'; readonly elevationM: number }
  | { readonly kind: 'hrMax'; readonly heartRateBpm: number }
  /** `gradient` is rise over run. */
  | { readonly kind: 'climb'; readonly lengthM: number; readonly gradient: number };

export interface PhotoContent {
  readonly kind: 'photo';
  readonly photoId: string;
  readonly assetId: UserAssetId;
  readonly aspectRatio: number;
  readonly caption: string;
}

export type CardContent =
  | { readonly kind: 'rest'; readonly restS: number }
  | { readonly kind: 'T1' | 'T2'; readonly durationS: number; readonly nextSport: LegSport | null }
  /** A leg that is not flown, because it has no GPS or is hidden. */
  | { readonly kind: 'leg'; readonly leg: SegmentSummary }
  | { readonly kind: 'crew' }
  /** `merged` holds the lesser highlights at nearly the same position, each of a different kind. */
  | (HighlightContent & { readonly merged?: readonly HighlightContent[] })
  /** `unitCount` kilometres or miles are complete. */
  | { readonly kind: 'km'; readonly unitCount: number }
  | PhotoContent;

/** Cards lie within the travel phase and never overlap in time. */
export type Card = CardContent &
  Interval<VideoS> & {
    /** The visible route point that the card is pinned to. */
    readonly anchor: PlanePoint | null;
  };
