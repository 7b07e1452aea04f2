import { formatDuration } from '../language/formatTime';
import type { Translator } from '../language/Translator';
import type { Lock } from './findLocks';
import { TIER_LIMITS } from './tiers';

export interface LockDescription {
  /** The locked choice. */
  readonly name: string;
  /** What `revertLocks` does to it. */
  readonly revertEffect: string;
}

export function describeLock(lock: Lock, t: Translator): LockDescription {
  const { free, pro } = TIER_LIMITS;
  switch (lock.kind) {
    case 'duration':
      return {
        name: t('lock.duration', { length: formatDuration(Math.ceil(lock.durationS)) }),
        revertEffect: t('lock.duration.revert', { length: formatDuration(free.maxDurationS) }),
      };
    case 'resolution':
      return {
        name: t('lock.resolution', { res: String(pro.maxRes) }),
        revertEffect: t('lock.resolution.revert', { res: String(free.maxRes) }),
      };
    case 'frameRate':
      return {
        name: t('lock.frameRate', { fps: pro.maxFps }),
        revertEffect: t('lock.frameRate.revert', { fps: free.maxFps }),
      };
    case 'theme':
      return {
        name: t('lock.theme', { theme: t(`theme.${lock.themeId}`) }),
        revertEffect: t('lock.choice.revert', { choice: t('theme.basic') }),
      };
    case 'mapColoring':
      return {
        name: t('lock.mapColoring', { coloring: t(`map.coloring.${lock.mapColoring}`) }),
        revertEffect: t('lock.choice.revert', { choice: t('map.coloring.natural') }),
      };
    case 'text':
    case 'emoji':
    case 'photo':
      return {
        name: t(`lock.${lock.kind}`, { count: lock.itemIds.length }),
        revertEffect: t('lock.items.revert', { count: free.maxItemCounts[lock.kind] }),
      };
  }
}
