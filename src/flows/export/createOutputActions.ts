import type { ExportRecord, GalleryState } from '../../ports/ExportRecord';
import type { Notice } from '../createNotices';
import type { FlowContext } from '../FlowContext';
import type { ExportRecords } from './createExportRecords';
import { getExportFilePath, type ExportFileKind } from './exportFiles';
import { getFailureMessage } from './getFailureMessage';

type SaveOutcome = Exclude<GalleryState, 'saving'>;

function describeResult(record: ExportRecord): Required<Omit<Notice, 'parameters'>> | null {
  if (record.state === 'failed') {
    const { title, hint } = getFailureMessage(record.failureKind);
    return { tone: 'error', messageKey: title, hintKey: hint };
  }
  if (record.state !== 'done') return null;
  const hintKey = record.galleryState === 'saved' ? 'export.ready.saved' : 'export.ready.unsaved';
  return { tone: 'info', messageKey: 'export.ready', hintKey };
}

/** What happens to an export once it has finished or failed. */
export function createOutputActions(
  { ports, store, settings, notices }: Pick<FlowContext, 'ports' | 'store' | 'settings' | 'notices'>,
  records: ExportRecords,
) {
  const { files, gallery, monitor, notifications, sharing, system } = ports;
  let visibleExportId: string | null = null;

  const getFileUri = (exportId: string, kind: ExportFileKind) =>
    files.getUri(getExportFilePath(exportId, kind));

  async function addToGallery(exportId: string, kind: ExportFileKind): Promise<SaveOutcome> {
    try {
      const result = await gallery.addFile(await getFileUri(exportId, kind));
      return result.ok ? 'saved' : result.failure.kind;
    } catch (error) {
      monitor.reportError('export', error);
      return 'unsaved';
    }
  }

  async function addVideoToGallery(exportId: string): Promise<SaveOutcome> {
    await records.applyEvent(exportId, { type: 'setGalleryState', galleryState: 'saving' });
    const galleryState = await addToGallery(exportId, 'video');
    await records.applyEvent(exportId, { type: 'setGalleryState', galleryState });
    return galleryState;
  }

  /** Saves a finished video to the gallery, then tells the user the result wherever they are. */
  async function deliverResult(exportId: string): Promise<void> {
    if (records.findRecord(exportId)?.state === 'done') await addVideoToGallery(exportId);
    const record = records.findRecord(exportId);
    const notice = record && describeResult(record);
    if (!notice) return;
    if (system.getAppState() === 'background') {
      const t = store.get(settings.translatorAtom);
      const channelName = t('export.notification.resultChannel');
      await notifications.showNotification({
        channelName,
        title: t(notice.messageKey),
        body: t(notice.hintKey),
      });
    } else if (exportId !== visibleExportId) {
      notices.showNotice(notice);
    }
  }

  async function saveFile(exportId: string, kind: ExportFileKind): Promise<SaveOutcome> {
    await gallery.requestAddAccess().catch((error: unknown) => monitor.reportError('export', error));
    return kind === 'video' ? addVideoToGallery(exportId) : addToGallery(exportId, kind);
  }

  async function shareVideo(exportId: string): Promise<void> {
    try {
      await sharing.shareVideo(await getFileUri(exportId, 'video'));
    } catch (error) {
      monitor.reportError('export', error);
      notices.showNotice({
        tone: 'error',
        messageKey: 'export.share.failed',
        hintKey: 'export.share.failed.hint',
      });
    }
  }

  async function copyCaption({ caption }: ExportRecord): Promise<void> {
    await sharing.copyText(caption);
    notices.showNotice({ tone: 'info', messageKey: 'export.caption.copied' });
  }

  /** The export whose screen is in front needs no notice of its result. */
  function setVisibleExport(exportId: string | null): void {
    visibleExportId = exportId;
  }

  return { getFileUri, deliverResult, saveFile, shareVideo, copyCaption, setVisibleExport };
}
