import type { Project } from '../../core/project/Project';

const MAX_UNDO_STEPS = 100;
const COALESCE_TIMEOUT_MS = 1500;

export interface EditHistory {
  readonly past: readonly Project[];
  readonly present: Project;
  readonly future: readonly Project[];
  readonly lastEdit: EditStamp | null;
}

export interface EditStamp {
  /** Edits with the same key that follow each other closely, such as one drag, form one undo step. */
  readonly coalesceKey?: string;
  readonly timeMs: number;
}

export function createHistory(project: Project): EditHistory {
  return { past: [], present: project, future: [], lastEdit: null };
}

export function recordEdit(
  { past, present, lastEdit }: EditHistory,
  project: Project,
  stamp: EditStamp,
): EditHistory {
  const isCoalesced =
    stamp.coalesceKey !== undefined &&
    stamp.coalesceKey === lastEdit?.coalesceKey &&
    stamp.timeMs - lastEdit.timeMs < COALESCE_TIMEOUT_MS;
  return {
    past: isCoalesced ? past : [...past, present].slice(-MAX_UNDO_STEPS),
    present: project,
    future: [],
    lastEdit: stamp,
  };
}

/** The editor's mode is not part of the video, so undo and redo leave it alone. */
export function undoEdit(history: EditHistory): EditHistory {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (!previous) return history;
  return {
    past: past.slice(0, -1),
    present: { ...previous, mode: present.mode },
    future: [present, ...future],
    lastEdit: null,
  };
}

export function redoEdit(history: EditHistory): EditHistory {
  const { past, present } = history;
  const [next, ...future] = history.future;
  if (!next) return history;
  return { past: [...past, present], present: { ...next, mode: present.mode }, future, lastEdit: null };
}
