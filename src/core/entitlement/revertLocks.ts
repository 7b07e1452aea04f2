import { excludeItems } from '../project/parkedItems';
import type { Project, ProjectEdit } from '../project/Project';
import type { Lock } from './findLocks';
import { TIER_LIMITS } from './tiers';

function revertLock(project: Project, lock: Lock): Project {
  const limits = TIER_LIMITS.free;
  switch (lock.kind) {
    case 'duration':
      return { ...project, lengthMode: 'fixed', fixedS: limits.maxDurationS };
    case 'resolution':
      return { ...project, res: limits.maxRes };
    case 'frameRate':
      return { ...project, fps: limits.maxFps };
    case 'theme':
      return { ...project, themeId: 'basic' };
    case 'mapColoring':
      return { ...project, mapColoring: 'natural' };
    case 'text':
    case 'emoji':
    case 'photo':
      return excludeItems(lock.itemIds)(project);
  }
}

/** The edit that replaces each locked choice with the nearest one that Free can export. It deletes no item. */
export function revertLocks(locks: readonly Lock[]): ProjectEdit {
  return (project) => locks.reduce(revertLock, project);
}
