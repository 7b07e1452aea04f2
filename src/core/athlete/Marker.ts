import type { UserAssetId } from '../basics/AssetId';
import type { HexColor } from '../basics/units';
import type { Avatar } from './Avatar';

export const MARKER_KINDS = ['dot', 'icon', 'arrow', 'photo', 'avatar3d', 'avatar2d'] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

/** How one athlete is drawn. */
export interface Marker {
  readonly kind: MarkerKind;
  readonly color: HexColor;
  readonly badgeAssetId: UserAssetId | null;
  readonly avatar: Avatar;
}

// SKELETON
/** How far the marker extends above its ground point when `athleteCount` athletes share the video. */
export function getMarkerHeightU(_marker: Marker, _athleteCount: number): number {
  return 3;
}
