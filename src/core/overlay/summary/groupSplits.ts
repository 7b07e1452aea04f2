import type { Split } from '../../workout/Analysis';

interface SplitGroup {
  /** The distance from the start at which the group ends. */
  readonly endM: number;
  readonly speedMps: number;
}

const GROUP_SIZES = [1, 2, 3, 5, 10, 20, 25, 50, 100];
/** A last split shorter than this share of a full one is too short for a fair pace, and joins the one before. */
const MIN_LAST_SPLIT_FRACTION = 0.25;

/** Joins splits into at most `maxGroupCount` groups of a round size: a marathon gives 5 km groups. */
export function groupSplits(splits: readonly Split[], maxGroupCount: number): SplitGroup[] {
  const sumSplits = (group: readonly Split[], key: keyof Split) =>
    group.reduce((total, split) => total + split[key], 0);
  const hasShortEnd =
    sumSplits(splits.slice(-1), 'distanceM') <
    MIN_LAST_SPLIT_FRACTION * sumSplits(splits.slice(0, 1), 'distanceM');
  const splitCount = hasShortEnd ? splits.length - 1 : splits.length;
  const minGroupSize = Math.ceil(splitCount / maxGroupCount);
  const groupSize = GROUP_SIZES.find((size) => size >= minGroupSize) ?? 100 * Math.ceil(minGroupSize / 100);
  const groupCount = Math.ceil(splitCount / groupSize);

  return Array.from({ length: groupCount }, (_, index) => {
    const endIndex = index === groupCount - 1 ? splits.length : (index + 1) * groupSize;
    const group = splits.slice(index * groupSize, endIndex);
    const durationS = sumSplits(group, 'durationS');
    return {
      endM: sumSplits(splits.slice(0, endIndex), 'distanceM'),
      speedMps: durationS > 0 ? sumSplits(group, 'distanceM') / durationS : 0,
    };
  });
}
