import { containsTime } from '../../core/basics/intervals';
import type { Interval, VideoS } from '../../core/basics/units';
import { listLockedItemIds } from '../../core/entitlement/findLocks';
import type { Tier } from '../../core/entitlement/tiers';
import type { Decoration } from '../../core/overlay/Decoration';
import { getEditedWorkout } from '../../core/project/getEditedWorkout';
import type { Photo } from '../../core/project/Project';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { LoadedProject } from '../library/LoadedProject';

interface ItemBase {
  readonly id: string;
  /** When it shows in the video; null while it is parked. */
  readonly clip: Interval<VideoS> | null;
  readonly isLocked: boolean;
}

export interface DecorationItem extends ItemBase {
  readonly kind: Decoration['type'];
  readonly decoration: Decoration;
}

export interface PhotoItem extends ItemBase {
  readonly kind: 'photo';
  readonly photo: Photo;
  readonly hasPin: boolean;
  /** A photo inside the trim is parked only when the video is too short for all photos. */
  readonly isOutsideTrim: boolean;
}

export type DecorItem = DecorationItem | PhotoItem;

export function createDecorationItem(decoration: Decoration, isLocked: boolean): DecorationItem {
  const { id, type, startS, durationS } = decoration;
  return { id, kind: type, decoration, clip: { startS, endS: startS + durationS }, isLocked };
}

/** Every photo, text and emoji of `project`, each kind in order of addition, timed as `storyboard` shows it. */
export function listDecorItems(
  { project, workout }: LoadedProject,
  { overlay, timeline }: Storyboard,
  tier: Tier,
): DecorItem[] {
  const lockedIds = new Set(
    (['text', 'emoji', 'photo'] as const).flatMap((kind) => listLockedItemIds(project, kind, tier)),
  );
  const trim = getEditedWorkout(project, workout).range;
  const photoItems = project.photos.map((photo): PhotoItem => {
    const { id } = photo;
    const card = timeline.cards.find((other) => other.kind === 'photo' && other.photoId === id);
    const clip = card ? { startS: card.startS, endS: card.endS } : null;
    return {
      id,
      kind: 'photo',
      photo,
      clip,
      hasPin: Boolean(card?.anchor),
      isOutsideTrim: !containsTime(trim, photo.workoutS),
      isLocked: lockedIds.has(id),
    };
  });
  const decorationItems = project.decorations.map((decoration) => {
    const fitted = overlay.decorations.find(({ id }) => id === decoration.id);
    const item = createDecorationItem(fitted ?? decoration, lockedIds.has(decoration.id));
    return fitted ? item : { ...item, clip: null };
  });
  return [...photoItems, ...decorationItems];
}
