import { atom, type Atom } from 'jotai/vanilla';
import type { MessageKey } from '../../core/language/Catalogue';
import { formatDate } from '../../core/language/formatTime';
import { addCrewMember, MAX_CREW_SIZE } from '../../core/project/crewEdits';
import type { Workout } from '../../core/workout/Workout';
import type { Notice } from '../createNotices';
import type { FlowContext } from '../FlowContext';
import { createProgressReporter } from '../import/createProgressReporter';
import { describeImportFailure } from '../import/ImportFailure';
import { readPickedFile } from '../import/importItems';

export interface CrewImportState {
  /** 0..1 while files are being read. */
  readonly progress: number | null;
  readonly refusals: readonly { readonly fileName: string; readonly reason: Notice }[];
}

const IDLE_STATE: CrewImportState = { progress: null, refusals: [] };

const createRefusal = (messageKey: MessageKey): Notice => ({
  tone: 'error',
  messageKey,
  parameters: { max: MAX_CREW_SIZE },
});

export function createCrewImport({
  ports,
  store,
  editor,
  notices,
}: Pick<FlowContext, 'ports' | 'store' | 'editor' | 'notices'>) {
  const stateAtom = atom(IDLE_STATE);
  const projectIdAtom = atom((get) => get(editor.projectAtom)?.id);
  let controller = new AbortController();

  /** Returns why the workout was refused, or null. */
  function addMember(workout: Workout, name: string): Notice | null {
    const project = store.get(editor.projectAtom);
    if (!project) return null;
    if ([project, ...project.crew].some(({ workoutId }) => workoutId === workout.id)) {
      return createRefusal('route.crew.duplicate');
    }
    if (project.crew.length >= MAX_CREW_SIZE) return createRefusal('route.crew.full');
    editor.applyEdit(addCrewMember({ id: ports.system.createId(), workoutId: workout.id, name }), {
      newWorkouts: [workout],
      seekTo: 'flight',
    });
    return null;
  }

  /** Members who were already added stay. */
  function cancelCrewImport(): void {
    controller.abort();
    controller = new AbortController();
    store.set(stateAtom, IDLE_STATE);
  }

  /** A file that is refused does not stop the next. */
  async function addCrewFiles(): Promise<void> {
    const projectId = store.get(projectIdAtom);
    const files = await ports.filePicker.pickFiles('workout');
    // An empty pick, such as the second one of a double tap, must not cancel another.
    if (files.length === 0 || store.get(projectIdAtom) !== projectId) return;
    cancelCrewImport();
    const { signal } = controller;
    for (const [fileIndex, file] of files.entries()) {
      const showProgress = (fraction: number) => {
        if (signal.aborted) return;
        store.set(stateAtom, (state) => ({ ...state, progress: (fileIndex + fraction) / files.length }));
      };
      showProgress(0);
      const workout = await readPickedFile(file, {
        signal,
        onProgress: createProgressReporter(ports.system, showProgress),
      });
      if (signal.aborted) return;
      const failure = workout.ok || workout.failure.kind === 'cancelled' ? null : workout.failure;
      const reason = workout.ok ? addMember(workout.value, '') : failure && describeImportFailure(failure);
      if (reason) {
        store.set(stateAtom, (state) => ({
          ...state,
          refusals: [...state.refusals, { fileName: file.name, reason }],
        }));
      }
    }
    store.set(stateAtom, (state) => ({ ...state, progress: null }));
  }

  /** A workout in the Library is most likely the user's own earlier one, so it is named by its date. */
  async function addCrewWorkout(workoutId: string): Promise<void> {
    const { signal } = controller;
    const workout = await ports.storage.readWorkout(workoutId);
    const project = store.get(editor.projectAtom);
    if (!workout || !project || signal.aborted) return;
    const name = workout.startAt
      ? formatDate(workout.startAt, project.videoLang, { month: 'short', day: 'numeric' })
      : '';
    const refusal = addMember(workout, name);
    if (refusal) notices.showNotice(refusal);
  }

  // A friend's file must never join a project other than the one that it was picked for.
  store.sub(projectIdAtom, cancelCrewImport);

  return {
    crewImportAtom: stateAtom as Atom<CrewImportState>,
    addCrewFiles,
    addCrewWorkout,
    cancelCrewImport,
  };
}
