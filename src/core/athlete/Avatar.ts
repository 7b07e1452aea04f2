import type { HexColor } from '../basics/units';

// SKELETON
export interface Avatar {
  readonly head: 'human';
}

export const DEFAULT_AVATAR: Avatar = { head: 'human' };

export function createCrewAvatar(_color: HexColor, _memberIndex: number): Avatar {
  return DEFAULT_AVATAR;
}
