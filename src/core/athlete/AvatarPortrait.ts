import type { ActivityClip } from './AthleteFrame';
import type { Wearer } from './Outfit';

export const AVATAR_KINDS = ['avatar3d', 'avatar2d'] as const;
export type AvatarKind = (typeof AVATAR_KINDS)[number];

/** An avatar shown on its own, as in the builder. */
export interface AvatarPortrait extends Wearer, Pick<ActivityClip, 'action' | 'sport'> {
  readonly kind: AvatarKind;
  /** `head` requires a figure that stands. */
  readonly framing: 'figure' | 'head';
}
