import type { Avatar, ColorSlot } from '../athlete/Avatar';
import type { MarkerKind } from '../athlete/Marker';
import type { UserAssetId } from '../basics/AssetId';
import type { HexColor } from '../basics/units';
import type { ProjectEdit } from './Project';

/** What the user chose a photo for. */
export type BadgePurpose = 'marker' | 'face';

export function setMarker(marker: MarkerKind): ProjectEdit {
  return (project) => ({ ...project, marker });
}

export function updateAvatar(changes: Partial<Avatar>): ProjectEdit {
  return (project) => ({ ...project, avatar: { ...project.avatar, ...changes } });
}

export function setAvatarColor(slot: ColorSlot, color: HexColor): ProjectEdit {
  return (project) => updateAvatar({ colors: { ...project.avatar.colors, [slot]: color } })(project);
}

/** Sets the photo and makes it show. */
export function setBadge(badgeAssetId: UserAssetId, purpose: BadgePurpose): ProjectEdit {
  const showBadge = purpose === 'marker' ? setMarker('photo') : updateAvatar({ face: 'photo' });
  return (project) => showBadge({ ...project, badgeAssetId });
}

/** The choices that need the photo return to their defaults. */
export function removeBadge(): ProjectEdit {
  return ({ marker, avatar, ...project }) => ({
    ...project,
    badgeAssetId: null,
    marker: marker === 'photo' ? 'dot' : marker,
    avatar: avatar.face === 'photo' ? { ...avatar, face: 'auto' } : avatar,
  });
}
