import { atom, type Atom } from 'jotai/vanilla';
import type { Result } from '../../core/basics/Result';
import type { ExportRecord } from '../../ports/ExportRecord';
import type { DiskFull } from '../../ports/FileStore';
import type { FlowContext } from '../FlowContext';
import { transitionExport, type ExportEvent } from './transitionExport';

export type ExportRecords = ReturnType<typeof createExportRecords>;

/** What is known of the attempt in progress. It is not stored. */
export interface AttemptStatus {
  /** Null until the drawing speed is known. */
  readonly remainingS: number | null;
  readonly coverUri: string | null;
}

export const INITIAL_ATTEMPT_STATUS: AttemptStatus = { remainingS: null, coverUri: null };

/** The exports, in memory and in the database. */
export function createExportRecords({ ports: { storage }, store }: Pick<FlowContext, 'ports' | 'store'>) {
  const recordsAtom = atom<readonly ExportRecord[]>([]);
  const attemptStatusesAtom = atom<Readonly<Record<string, AttemptStatus>>>({});

  const findRecord = (exportId: string) => store.get(recordsAtom).find(({ id }) => id === exportId);

  function publishRecord(record: ExportRecord): void {
    const records = [record, ...store.get(recordsAtom).filter(({ id }) => id !== record.id)];
    store.set(
      recordsAtom,
      records.sort((first, second) => second.createdAtMs - first.createdAtMs),
    );
  }

  /** Publishes `record` only once it is stored. */
  async function commitRecord(record: ExportRecord): Promise<Result<void, DiskFull>> {
    const result = await storage.writeExport(record);
    if (result.ok) publishRecord(record);
    return result;
  }

  /** Publishes the transition at once. If it cannot be stored, `loadRecords` repairs the row at the next launch. */
  async function applyEvent(exportId: string, event: ExportEvent): Promise<void> {
    const record = findRecord(exportId);
    if (!record) return;
    const updated = transitionExport(record, event);
    if (updated === record) return;
    publishRecord(updated);
    if (event.type !== 'progress') await storage.writeExport(updated);
  }

  async function loadRecords(): Promise<void> {
    for (const record of await storage.listExports()) {
      publishRecord(record);
      await applyEvent(record.id, { type: 'relaunch' });
    }
  }

  async function deleteRecord(exportId: string): Promise<void> {
    store.set(recordsAtom, (records) => records.filter(({ id }) => id !== exportId));
    await storage.deleteRows({ exportIds: [exportId] });
  }

  function updateAttemptStatus(exportId: string, changes: Partial<AttemptStatus>): void {
    store.set(attemptStatusesAtom, (statuses) => ({
      ...statuses,
      [exportId]: { ...INITIAL_ATTEMPT_STATUS, ...statuses[exportId], ...changes },
    }));
  }

  return {
    /** The newest first. */
    recordsAtom: recordsAtom as Atom<readonly ExportRecord[]>,
    attemptStatusesAtom: attemptStatusesAtom as Atom<Readonly<Record<string, AttemptStatus>>>,
    listRecords: () => store.get(recordsAtom),
    findRecord,
    loadRecords,
    commitRecord,
    applyEvent,
    deleteRecord,
    updateAttemptStatus,
  };
}
