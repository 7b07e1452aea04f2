import type { ExportRecord } from '../../ports/ExportRecord';

export type { ExportRecord };

export type ProjectStatus =
  | { readonly kind: 'draft' }
  | {
      readonly kind: 'queued' | 'rendering' | 'paused' | 'failed';
      readonly exportId: string;
      readonly progress: number;
    }
  | { readonly kind: 'done'; readonly exportId: string; readonly videoCount: number };

/** Unfinished work comes first, else the outcome of the last export. `records` are one project's, newest first. */
export function getProjectStatus(records: readonly ExportRecord[]): ProjectStatus {
  const findByState = (...states: ExportRecord['state'][]) =>
    records.find(({ state }) => states.includes(state));
  const record = findByState('rendering', 'paused') ?? findByState('queued') ?? findByState('done', 'failed');
  if (!record || record.state === 'cancelled') return { kind: 'draft' };
  const { id: exportId, state: kind, progress } = record;
  if (kind === 'done')
    return { kind, exportId, videoCount: records.filter(({ state }) => state === 'done').length };
  return { kind, exportId, progress };
}
