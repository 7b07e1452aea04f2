import type { Sport } from '../workout/Workout';
import type { ActivityClip } from './AthleteFrame';
import type { Avatar } from './Avatar';
import { isAvatarKind, type AvatarKind, type Marker } from './Marker';
import type { Wearer } from './Outfit';

const BUILDER_SECTIONS = ['body', 'head', 'hair', 'headwear', 'face', 'clothes', 'bike'] as const;
export type BuilderSection = (typeof BUILDER_SECTIONS)[number];

/** An avatar shown on its own, as in the builder. */
export interface AvatarPortrait extends Wearer, Pick<ActivityClip, 'action' | 'sport'> {
  readonly kind: AvatarKind;
  /** `head` requires a figure that stands. */
  readonly framing: 'figure' | 'head';
}

export function listBuilderSections({ head }: Avatar): BuilderSection[] {
  return BUILDER_SECTIONS.filter((section) => section !== 'hair' || head === 'human');
}

/** Poses and frames the avatar so that the choices of `section` show. */
export function createBuilderPortrait(
  marker: Omit<Marker, 'color'>,
  projectSport: Sport,
  section: BuilderSection,
): AvatarPortrait {
  const subject = { ...marker, kind: isAvatarKind(marker.kind) ? marker.kind : 'avatar3d' };
  const footSport = projectSport === 'walk' ? 'walk' : 'run';
  const headPortrait = { ...subject, framing: 'head', action: 'stand', sport: footSport } as const;
  switch (section) {
    case 'body':
    case 'clothes':
      return { ...subject, framing: 'figure', action: 'move', sport: footSport };
    case 'bike':
      return { ...subject, framing: 'figure', action: 'move', sport: 'ride' };
    case 'hair':
      return { ...headPortrait, avatar: { ...marker.avatar, headwear: 'none' } };
    case 'headwear':
      return { ...headPortrait, sport: projectSport === 'multi' ? 'ride' : projectSport };
    case 'head':
    case 'face':
      return headPortrait;
  }
}
