import { atom } from 'jotai/vanilla';
import { getAt } from '../../core/basics/interpolation';
import type { FlowContext } from '../FlowContext';
import { createCrewImport } from './createCrewImport';

export function createRouteFlow(context: FlowContext) {
  const { editor, library } = context;

  /** The Library's workouts that are not in the open project, each once. */
  const crewCandidatesAtom = atom((get) => {
    const project = get(editor.projectAtom);
    const listedIds = new Set(project ? [project, ...project.crew].map(({ workoutId }) => workoutId) : []);
    return get(library.summariesAtom).flatMap((summary) => {
      const workoutId = getAt(summary.workoutIds, 0);
      if (listedIds.has(workoutId)) return [];
      listedIds.add(workoutId);
      return { ...summary, workoutId };
    });
  });

  return { crewCandidatesAtom, ...createCrewImport(context) };
}
