import type { UserAssetId } from '../basics/AssetId';
import type { LegSport } from '../workout/Workout';
import type { Avatar, Headwear } from './Avatar';
import { HEAD_STYLES } from './headStyles';
import type { Marker } from './Marker';

export type Wearer = Pick<Marker, 'avatar' | 'badgeAssetId'>;
export type Hat = Exclude<Headwear, 'auto' | 'none'>;

/** An avatar with every automatic choice resolved for one sport. */
export interface Outfit extends Omit<Avatar, 'headwear' | 'face'> {
  readonly hat: Hat | null;
  /** Null for a drawn face. */
  readonly faceAssetId: UserAssetId | null;
  readonly isBarefoot: boolean;
}

const SPORT_HATS: Readonly<Record<LegSport, Hat | null>> = {
  run: null,
  walk: null,
  ride: 'helmet',
  swim: 'swimCap',
};

function resolveHat(headwear: Headwear, sport: LegSport): Hat | null {
  if (headwear === 'auto') return SPORT_HATS[sport];
  return headwear === 'none' ? null : headwear;
}

export function resolveOutfit({ avatar, badgeAssetId }: Wearer, sport: LegSport): Outfit {
  const { headwear, face, ...choices } = avatar;
  return {
    ...choices,
    hair: avatar.head === 'human' ? avatar.hair : 'bald',
    colors: { ...avatar.colors, skin: HEAD_STYLES[avatar.head].skinColor ?? avatar.colors.skin },
    hat: resolveHat(headwear, sport),
    faceAssetId: face === 'drawn' ? null : badgeAssetId,
    isBarefoot: sport === 'swim',
  };
}
