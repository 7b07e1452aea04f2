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
      return { ...project, decorations: project.decorations.filter(({ id }) => !lock.itemIds.includes(id)) };
    case 'photo':
      return { ...project, photos: project.photos.filter(({ id }) => !lock.itemIds.includes(id)) };
  }
}

/** The edit that replaces each locked choice with the nearest one that Free can export. */
export function revertLocks(locks: readonly Lock[]): ProjectEdit {
  return (project) => locks.reduce(revertLock, project);
}
