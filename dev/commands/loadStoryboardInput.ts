import path from 'node:path';
import { getAt } from '../../src/core/basics/interpolation';
import type { Tier } from '../../src/core/entitlement/tiers';
import { createTranslator } from '../../src/core/language/Translator';
import type { MapProvider } from '../../src/core/maps/MapProvider';
import { createProject } from '../../src/core/project/createProject';
import { addCrewMember } from '../../src/core/project/crewEdits';
import { DEFAULT_PRIVACY_M } from '../../src/core/route/privacyZone';
import type { StoryboardInput } from '../../src/core/storyboard/compileStoryboard';
import type { Workout } from '../../src/core/workout/Workout';
import { createTitle } from '../../src/flows/import/createTitle';
import { describeImportFailure } from '../../src/flows/import/ImportFailure';
import { localTitleSource } from '../titles/localTitleSource';
import { readWorkoutFile } from './inspectFile';
import { parseSetting } from './parseSetting';

export interface StoryboardRequest {
  readonly workoutPath: string;
  readonly crewPaths: readonly string[];
  /** `KEY=VALUE` pairs, applied in order. */
  readonly settings: readonly string[];
  readonly tier: Tier;
  readonly mapProvider: MapProvider;
}

/** The app draws a seed once per install; a fixed one makes runs repeatable. */
const PRIVACY_SEED = 1;

async function loadWorkout(filePath: string): Promise<Workout> {
  const workout = await readWorkoutFile(filePath);
  if (workout.ok) return workout.value;
  if (workout.failure.kind === 'cancelled') throw new Error(`reading ${filePath} was cancelled`);
  const { messageKey, parameters } = describeImportFailure(workout.failure);
  throw new Error(`${createTranslator('en')(messageKey, parameters)}: ${filePath}`);
}

/** The project that a fresh install makes of the files. Throws the app's own message for a file that it refuses. */
export async function loadStoryboardInput(request: StoryboardRequest): Promise<StoryboardInput> {
  const workout = await loadWorkout(request.workoutPath);
  const crewWorkouts = await Promise.all(request.crewPaths.map(loadWorkout));
  const title = createTitle(workout, 'en', localTitleSource);
  const crewEdits = crewWorkouts.map(({ id }, index) =>
    addCrewMember({ id, workoutId: id, name: path.parse(getAt(request.crewPaths, index)).name }),
  );
  const edits = [...crewEdits, ...request.settings.map((setting) => parseSetting(setting, workout))];
  const project = edits.reduce(
    (edited, edit) => edit(edited),
    createProject(workout, {
      id: 'render',
      title,
      units: 'km',
      videoLang: 'en',
      privacyM: DEFAULT_PRIVACY_M,
      nowMs: 0,
    }),
  );
  return {
    project,
    workout,
    crewWorkouts,
    tier: request.tier,
    mapProvider: request.mapProvider,
    privacySeed: PRIVACY_SEED,
  };
}
