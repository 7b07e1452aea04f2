import type { FlowContext } from '../FlowContext';
import { createBackgroundControl } from './createBackgroundControl';
import { createExportLauncher } from './createExportLauncher';
import { createExportQueue } from './createExportQueue';
import { createExportRecords } from './createExportRecords';
import { createOutputActions } from './createOutputActions';
import { deleteExportFiles } from './exportFiles';
import { settleHdCredit } from './settleHdCredit';

export type { ExportRecord, GalleryState } from '../../ports/ExportRecord';

export function createExportFlow(context: FlowContext) {
  const { ports, library } = context;
  const reportError = (error: unknown) => ports.monitor.reportError('export', error);
  const records = createExportRecords(context);
  const { deliverResult, ...outputActions } = createOutputActions(context, records);
  const queue = createExportQueue(
    context,
    records,
    (exportId) => void deliverResult(exportId).catch(reportError),
  );
  const background = createBackgroundControl(context, records, queue);

  /** Cancels the export if need be. A copy in the gallery stays. */
  async function deleteExport(exportId: string): Promise<void> {
    await queue.cancelExport(exportId);
    await deleteExportFiles(ports.files, exportId);
    await records.deleteRecord(exportId);
    queue.pruneCheckpoints();
  }

  /** Marks the exports that the previous process left unfinished as failed, and deletes their partial files. */
  async function start(): Promise<void> {
    await records.loadRecords();
    for (const record of records.listRecords()) {
      await settleHdCredit(context.purchases, record);
      if (record.state !== 'done') await deleteExportFiles(ports.files, record.id);
      if (record.state === 'cancelled') await records.deleteRecord(record.id);
    }
    queue.pruneCheckpoints();
    background.start();
  }

  library.addDeletionListener(async ({ projectIds }) => {
    const deletedRecords = records.listRecords().filter(({ projectId }) => projectIds.includes(projectId));
    for (const { id } of deletedRecords) await deleteExport(id);
  });

  return {
    /** The newest first. */
    exportsAtom: records.recordsAtom,
    attemptStatusesAtom: records.attemptStatusesAtom,
    /** Whether the running exports will continue if the user leaves the app. */
    continuesInBackgroundAtom: background.hasServiceAtom,
    start,
    ...createExportLauncher(context, records, queue),
    cancelExport: queue.cancelExport,
    deleteExport,
    ...outputActions,
  };
}
