import pLimit from 'p-limit';
import type { PixelSize } from '../../core/basics/frameGeometry';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { ExportRecord } from '../../ports/ExportRecord';
import type { FlowContext } from '../FlowContext';
import type { ExportRecords } from './createExportRecords';
import { deleteExportFiles } from './exportFiles';
import { runAttempt, type AttemptResult } from './runAttempt';
import { settleHdCredit } from './settleHdCredit';
import { isRunning, transitionExport, type ExportEvent } from './transitionExport';

export type ExportQueue = ReturnType<typeof createExportQueue>;

interface Attempt {
  readonly record: ExportRecord;
  readonly storyboard: Storyboard;
  readonly isResumed: boolean;
  readonly controller: AbortController;
  readonly result: Promise<AttemptResult>;
}

/** What a suspended app loses. The system may report the loss only after the export has resumed. */
const SUSPENSION_FAILURE_KINDS = ['engineLost', 'contextLost', 'encoderFailed'];

/**
 * Runs exports to a final state. Each one goes to the engine at once and waits its turn there. `onSettled` is called
 * for an export that has finished or failed.
 */
export function createExportQueue(
  context: Pick<FlowContext, 'ports' | 'engines' | 'purchases'>,
  records: ExportRecords,
  onSettled: (exportId: string) => void,
) {
  const { ports, engines, purchases } = context;
  /** The latest attempt of each unfinished export, in queue order. */
  const attempts = new Map<string, Attempt>();
  const mutex = pLimit(1);

  /** A pause or a cancellation must not interleave with the steps that settle an export. */
  function runExclusively(operation: () => Promise<void>): Promise<void> {
    return mutex(operation).catch((error: unknown) => ports.monitor.reportError('export', error));
  }

  /** Not awaited, because the engine receives no messages while the app is in the background. */
  function pruneCheckpoints(): void {
    const resumable = records.listRecords().filter(({ state }) => state !== 'done' && state !== 'cancelled');
    const retainedIds = resumable.map(({ id }) => id);
    engines.background
      .call('pruneCheckpoints', retainedIds)
      .catch((error: unknown) => ports.monitor.reportError('export', error));
  }

  async function abandonExport(exportId: string, event: ExportEvent): Promise<void> {
    attempts.delete(exportId);
    purchases.releaseHdCredit(exportId);
    // The files go first: on a full disk that makes room for the record.
    await deleteExportFiles(ports.files, exportId).finally(() => records.applyEvent(exportId, event));
  }

  /** The record is stored before the credit is taken, so that a kill in between cannot cost the user a credit. */
  async function finishExport(queuedRecord: ExportRecord, size: PixelSize): Promise<void> {
    const record = transitionExport(queuedRecord, { type: 'finish', size });
    const committed = await records.commitRecord(record);
    if (!committed.ok) return abandonExport(record.id, { type: 'fail', failureKind: 'diskFull' });
    attempts.delete(record.id);
    pruneCheckpoints();
    await settleHdCredit(purchases, record);
  }

  async function settleAttempt(
    { record, storyboard, isResumed, controller }: Attempt,
    result: AttemptResult,
  ) {
    if (controller.signal.aborted) return;
    if (result.ok) {
      await finishExport(record, result.value);
    } else {
      const { kind } = result.failure;
      if (isResumed && SUSPENSION_FAILURE_KINDS.includes(kind))
        return startAttempt(record, storyboard, false);
      await abandonExport(
        record.id,
        kind === 'cancelled' ? { type: 'cancel' } : { type: 'fail', failureKind: kind },
      );
    }
    onSettled(record.id);
  }

  function startAttempt(record: ExportRecord, storyboard: Storyboard, isResumed: boolean): void {
    const controller = new AbortController();
    const result = runAttempt(context, records, { record, storyboard, signal: controller.signal });
    const attempt = { record, storyboard, isResumed, controller, result };
    attempts.set(record.id, attempt);
    void result.then((settledResult) => runExclusively(() => settleAttempt(attempt, settledResult)));
  }

  /** Resolves once the attempt's file is closed. */
  async function stopAttempt({ controller, result }: Attempt): Promise<void> {
    controller.abort();
    await result;
  }

  function listAttempts(matches: (record: ExportRecord) => boolean): Attempt[] {
    const matchingIds = records
      .listRecords()
      .filter(matches)
      .map(({ id }) => id);
    return [...attempts.values()].filter(({ record }) => matchingIds.includes(record.id));
  }

  return {
    pruneCheckpoints,

    /** Stores `record`, which must be queued, and starts it. */
    enqueueExport: (record: ExportRecord, storyboard: Storyboard) =>
      mutex(async () => {
        const committed = await records.commitRecord(record);
        if (committed.ok) startAttempt(record, storyboard, false);
        return committed;
      }),

    cancelExport: (exportId: string) =>
      runExclusively(async () => {
        const attempt = attempts.get(exportId);
        if (!attempt) return;
        await stopAttempt(attempt);
        await abandonExport(exportId, { type: 'cancel' });
        pruneCheckpoints();
      }),

    pauseExports: () =>
      runExclusively(async () => {
        const runningAttempts = listAttempts(isRunning);
        await Promise.all(runningAttempts.map(stopAttempt));
        for (const { record } of runningAttempts) await records.applyEvent(record.id, { type: 'pause' });
      }),

    resumeExports: () =>
      runExclusively(async () => {
        for (const { record, storyboard } of listAttempts(({ state }) => state === 'paused')) {
          await records.applyEvent(record.id, { type: 'resume' });
          startAttempt(record, storyboard, true);
        }
      }),
  };
}
