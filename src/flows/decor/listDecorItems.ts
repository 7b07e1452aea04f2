import { containsTime } from '../../core/basics/intervals';
import type { Interval, VideoS } from '../../core/basics/units';
import { listLockedItemIds } from '../../core/entitlement/findLocks';
import type { Tier } from '../../core/entitlement/tiers';
import type { Decoration } from '../../core/overlay/Decoration';
import { getEditedWorkout } from '../../core/project/getEditedWorkout';
import { omitParkedItems } from '../../core/project/parkedItems';
import type { Photo } from '../../core/project/Project';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { LoadedProject } from '../library/LoadedProject';

interface ItemBase {
  readonly id: string;
  /** When it shows in the video; null while it is parked. */
  readonly clip: Interval<VideoS> | null;
  readonly isLocked: boolean;
  /** Parked by the Paywall's revert, until the user moves it back into the video. */
  readonly isExcluded: boolean;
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
  const { id, type, startS, durationS, isExcluded = false } = decoration;
  return { id, kind: type, decoration, clip: { startS, endS: startS + durationS }, isLocked, isExcluded };
}

/** Every photo, text and emoji of `project`, each kind in order of addition, timed as `storyboard` shows it. */
export function listDecorItems(
  { project, workout }: LoadedProject,
  { overlay, timeline }: Storyboard,
  tier: Tier,
): DecorItem[] {
  const countedProject = omitParkedItems(project, workout, timeline.durationS);
  const lockedIds = new Set(
    (['text', 'emoji', 'photo'] as const).flatMap((kind) => listLockedItemIds(countedProject, kind, tier)),
  );
  const trim = getEditedWorkout(project, workout).range;
  const photoItems = project.photos.map((photo): PhotoItem => {
    const { id, isExcluded = false } = photo;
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
      isExcluded,
    };
  });
  const decorationItems = project.decorations.map((decoration) => {
    const fitted = overlay.decorations.find(({ id }) => id === decoration.id);
    const item = createDecorationItem(fitted ?? decoration, lockedIds.has(decoration.id));
    return fitted ? item : { ...item, clip: null };
  });
  return [...photoItems, ...decorationItems];
}
