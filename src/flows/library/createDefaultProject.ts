import { createProject } from '../../core/project/createProject';
import type { Project, ProjectEdit } from '../../core/project/Project';
import type { Workout } from '../../core/workout/Workout';
import type { System } from '../../ports/System';
import type { Settings } from '../settings/Settings';

export interface NewProjectOptions {
  readonly title: string;
  /** Applied after the user's defaults. */
  readonly edit?: ProjectEdit;
}

/** A project with the defaults from the user's settings. */
export function createDefaultProject(
  workout: Workout,
  { title, edit = (project) => project }: NewProjectOptions,
  { units, videoLang, privacyM, lastMarker }: Settings,
  system: System,
): Project {
  const project = createProject(workout, {
    id: system.createId(),
    nowMs: system.getNowMs(),
    title,
    units,
    videoLang,
    privacyM,
  });
  return edit({ ...project, ...lastMarker });
}
