import { clipIntervals } from '../../../../../core/basics/intervals';
import type { Interval, VideoS } from '../../../../../core/basics/units';
import type { DecorItem } from '../../../../../flows/decor/listDecorItems';

export interface LaneClip extends Interval<VideoS> {
  readonly item: DecorItem;
  readonly laneIndex: number;
}

/** Photos, which never overlap, share the first lane. Each decoration takes the first free lane below. */
export function assignLanes(items: readonly DecorItem[]): LaneClip[] {
  const hasPhotoLane = items.some(({ kind, clip }) => kind === 'photo' && clip);
  const clips: LaneClip[] = [];
  for (const item of items) {
    if (!item.clip) continue;
    let laneIndex = 0;
    if (item.kind !== 'photo') {
      const occupiedLanes = new Set(clipIntervals(clips, item.clip).map((other) => other.laneIndex));
      if (hasPhotoLane) occupiedLanes.add(0);
      while (occupiedLanes.has(laneIndex)) laneIndex++;
    }
    clips.push({ ...item.clip, item, laneIndex });
  }
  return clips;
}
