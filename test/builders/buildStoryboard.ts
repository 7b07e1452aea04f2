import { createMapboxProvider } from '../../src/adapters/maps/createMapboxProvider';
import { createProject } from '../../src/core/project/createProject';
import { addCrewMember } from '../../src/core/project/crewEdits';
import type { Project } from '../../src/core/project/Project';
import { DEFAULT_PRIVACY_M } from '../../src/core/route/privacyZone';
import { compileStoryboard, type StoryboardInput } from '../../src/core/storyboard/compileStoryboard';
import type { Storyboard } from '../../src/core/storyboard/Storyboard';
import type { Workout } from '../../src/core/workout/Workout';
import { buildWorkout } from './buildWorkout';

export interface StoryboardOverrides extends Partial<Omit<StoryboardInput, 'project'>> {
  readonly project?: Partial<Project>;
}

/** A new project with the defaults of a fresh install. */
export function buildProject(workout: Workout, overrides: Partial<Project> = {}): Project {
  const project = createProject(workout, {
    id: 'project-1',
    title: 'Morning run',
    units: 'km',
    videoLang: 'en',
    privacyM: DEFAULT_PRIVACY_M,
    nowMs: 0,
  });
  return { ...project, ...overrides };
}

/** Each of `crewWorkouts` joins the crew, unless `project.crew` is given. */
export function buildStoryboardInput(overrides: StoryboardOverrides = {}): StoryboardInput {
  const { workout = buildWorkout(), crewWorkouts = [] } = overrides;
  const project = crewWorkouts.reduce(
    (edited, { id }, index) => addCrewMember({ id: `member-${index + 1}`, workoutId: id, name: '' })(edited),
    buildProject(workout),
  );
  return {
    tier: 'free',
    mapProvider: createMapboxProvider({ token: 'pk.test', baseUrl: 'http://tiles.invalid' }),
    privacySeed: 0x5eed_1234,
    ...overrides,
    workout,
    crewWorkouts,
    project: { ...project, ...overrides.project },
  };
}

export function buildStoryboard(overrides: StoryboardOverrides = {}): Storyboard {
  return compileStoryboard(buildStoryboardInput(overrides));
}
