import type { UserAssetId } from '../basics/AssetId';
import { getFraction, lerp } from '../basics/interpolation';
import type { HexColor } from '../basics/units';
import type { Avatar } from './Avatar';

export const MARKER_KINDS = ['dot', 'avatar3d', 'photo', 'avatar2d', 'icon', 'arrow'] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];
export type AvatarKind = 'avatar3d' | 'avatar2d';

export function isAvatarKind(kind: MarkerKind): kind is AvatarKind {
  return kind === 'avatar3d' || kind === 'avatar2d';
}

/** How one athlete is drawn. */
export interface Marker {
  readonly kind: MarkerKind;
  readonly color: HexColor;
  readonly badgeAssetId: UserAssetId | null;
  readonly avatar: Avatar;
}

/** The size of an avatar at scale 1, whatever the camera's distance. */
export const AVATAR_U_PER_M = 9;

const MARKER_HEIGHTS_U: Readonly<Record<MarkerKind, number>> = {
  dot: 2.6,
  icon: 12.4,
  arrow: 4.6,
  photo: 15.2,
  avatar3d: 17,
  avatar2d: 17,
};

const CROWD_ATHLETE_COUNT = 10;
const CROWD_SCALE = 0.65;
const WIDE_SHOT_SCALE = 0.68;

/** Markers shrink as more athletes share the video, and in the wide shots. `wideWeight` is 1 on the poster. */
export function getMarkerScale(athleteCount: number, wideWeight: number): number {
  const crowdWeight = getFraction(athleteCount, 1, CROWD_ATHLETE_COUNT);
  return lerp(1, CROWD_SCALE, crowdWeight) * lerp(1, WIDE_SHOT_SCALE, wideWeight);
}

/** How far the marker extends above its ground point. */
export function getMarkerHeightU(marker: Pick<Marker, 'kind'>, scale: number): number {
  return MARKER_HEIGHTS_U[marker.kind] * scale;
}
