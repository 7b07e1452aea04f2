import { atom, type Atom } from 'jotai/vanilla';
import memoizeOne from 'memoize-one';
import type { VideoS } from '../../core/basics/units';
import type { Project, ProjectEdit } from '../../core/project/Project';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { Workout } from '../../core/workout/Workout';
import type { FlowContext } from '../FlowContext';
import { compileProject } from '../library/compileProject';
import type { LoadedProject } from '../library/LoadedProject';
import { createAutosave } from './createAutosave';
import { createPickerThumbnails, getMomentTime, type Moment } from './createPickerThumbnails';
import { createPreview } from './createPreview';
import { createHistory, recordEdit, redoEdit, undoEdit, type EditHistory } from './EditHistory';

export interface EditOptions {
  /** Names the control, so that one drag or one burst of typing is one undo step. */
  readonly coalesceKey?: string;
  /** Moves the preview to where the edit shows. `flight` leaves a playhead that is already in the flight. */
  readonly seekTo?: Moment | ((storyboard: Storyboard) => VideoS);
  /** Workouts that the edit adds to the crew. They are stored together with the project. */
  readonly newWorkouts?: readonly Workout[];
}

export type EditorFlow = ReturnType<typeof createEditorFlow>;

export function createEditorFlow(context: Omit<FlowContext, 'editor'>) {
  const { ports, store, notices, settings, library } = context;
  const autosave = createAutosave(context);
  // It keeps the workouts of removed crew members too, because undo can restore them.
  const workoutsById = new Map<string, Workout>();
  let openProjectId: string | null = null;

  function getWorkout(workoutId: string): Workout {
    const workout = workoutsById.get(workoutId);
    if (!workout) throw new Error(`workoutId "${workoutId}" is not loaded; pass it in options.newWorkouts`);
    return workout;
  }

  const listWorkouts = memoizeOne((...workouts: Workout[]) => workouts);

  function attachWorkouts(project: Project): LoadedProject {
    const crewWorkouts = listWorkouts(...project.crew.map(({ workoutId }) => getWorkout(workoutId)));
    return { project, workout: getWorkout(project.workoutId), crewWorkouts };
  }

  const historyAtom = atom<EditHistory | null>(null);
  const projectAtom = atom((get) => get(historyAtom)?.present ?? null);
  const loadedProjectAtom = atom((get) => {
    const project = get(projectAtom);
    return project && attachWorkouts(project);
  });
  const storyboardAtom = atom((get) => {
    const loaded = get(loadedProjectAtom);
    return loaded && compileProject(loaded, context, get);
  });
  const preview = createPreview(context, storyboardAtom);

  /** The storyboard of the open project under other choices; null once that project is closed. */
  function compileVariant(variant: Project): Storyboard | null {
    const isOpen = variant.id === store.get(projectAtom)?.id;
    return isOpen ? compileProject(attachWorkouts(variant), context, store.get) : null;
  }

  function closeProject(projectId: string): void {
    if (projectId !== openProjectId) return;
    openProjectId = null;
    preview.pause();
    store.set(historyAtom, null);
    workoutsById.clear();
  }

  /** Resolves to false, after telling the user, when the project cannot be read. */
  async function openProject(projectId: string): Promise<boolean> {
    if (openProjectId !== null) closeProject(openProjectId);
    openProjectId = projectId;
    const loaded =
      autosave.getUnsavedProject(projectId) ??
      (await library
        .loadProject(projectId)
        .catch((error: unknown) => ports.monitor.reportError('storage', error)));
    if (!loaded) {
      notices.showNotice({ tone: 'error', messageKey: 'editor.openFailed', hintKey: 'shell.failure.hint' });
      return false;
    }
    if (openProjectId === projectId) {
      for (const workout of [loaded.workout, ...loaded.crewWorkouts]) workoutsById.set(workout.id, workout);
      store.set(historyAtom, createHistory(loaded.project));
      preview.seek(0);
    }
    return true;
  }

  function updateHistory(update: (history: EditHistory) => EditHistory): void {
    const history = store.get(historyAtom);
    if (!history) return;
    const updated = update(history);
    if (updated === history) return;
    store.set(historyAtom, updated);
    autosave.scheduleSave(attachWorkouts(updated.present));

    const { marker, badgeAssetId, avatar } = updated.present;
    const previous = history.present;
    if (marker !== previous.marker || badgeAssetId !== previous.badgeAssetId || avatar !== previous.avatar) {
      void settings.updateSettings({ lastMarker: { marker, badgeAssetId, avatar } });
    }
  }

  function seekTo(target: NonNullable<EditOptions['seekTo']>): void {
    const storyboard = store.get(storyboardAtom);
    if (!storyboard) return;
    const { introS, outroS, durationS } = storyboard.timeline;
    const videoS = store.get(preview.timeAtom);
    if (target === 'flight' && videoS > introS && videoS < durationS - outroS) return;
    preview.seek(typeof target === 'function' ? target(storyboard) : getMomentTime(storyboard, target));
  }

  /** The only way to change the open project. It does nothing once the project is closed. */
  function applyEdit(edit: ProjectEdit, options: EditOptions = {}): void {
    for (const workout of options.newWorkouts ?? []) {
      if (!workoutsById.has(workout.id)) workoutsById.set(workout.id, workout);
    }
    updateHistory((history) => {
      const project = edit(history.present);
      if (JSON.stringify(project) === JSON.stringify(history.present)) return history;
      return recordEdit(history, project, {
        coalesceKey: options.coalesceKey,
        timeMs: ports.system.getNowMs(),
      });
    });
    if (options.seekTo) seekTo(options.seekTo);
  }

  function setMode(mode: Project['mode']): void {
    updateHistory((history) => ({ ...history, present: { ...history.present, mode } }));
  }

  return {
    projectAtom,
    loadedProjectAtom,
    storyboardAtom,
    canUndoAtom: atom((get) => Boolean(get(historyAtom)?.past.length)),
    canRedoAtom: atom((get) => Boolean(get(historyAtom)?.future.length)),
    hasSaveFailedAtom: autosave.hasFailedAtom as Atom<boolean>,
    preview,
    getThumbnail: createPickerThumbnails(context, compileVariant, storyboardAtom, preview),
    openProject,
    closeProject,
    applyEdit,
    setMode,
    undo: () => updateHistory(undoEdit),
    redo: () => updateHistory(redoEdit),
    retrySave: autosave.flushSaves,
    seekTo,
    compileVariant,
  };
}
