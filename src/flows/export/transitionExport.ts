import type { PixelSize } from '../../core/basics/frameGeometry';
import type { ExportFailureKind, ExportRecord, GalleryState } from '../../ports/ExportRecord';

export type ExportEvent =
  | { readonly type: 'progress'; readonly progress: number }
  | { readonly type: 'pause' | 'resume' | 'cancel' }
  | { readonly type: 'fail'; readonly failureKind: ExportFailureKind }
  | { readonly type: 'finish'; readonly size: PixelSize }
  | { readonly type: 'setGalleryState'; readonly galleryState: GalleryState }
  /** The app has started again, so no work of the stored record is in progress. */
  | { readonly type: 'relaunch' };

/** The engine holds the export. */
export function isRunning({ state }: ExportRecord): boolean {
  return state === 'queued' || state === 'rendering';
}

export function isUnfinished(record: ExportRecord): boolean {
  return isRunning(record) || record.state === 'paused';
}

export function isSavingToGallery(record: ExportRecord): boolean {
  return record.state === 'done' && record.galleryState === 'saving';
}

/**
 * The export state machine. An event that does not apply to the record's state returns the record itself.
 *
 *     queued -> rendering -> done
 *     queued, rendering -> paused -> queued
 *     queued, rendering, paused -> failed, cancelled
 *
 * A retry replaces a failed or cancelled record with a new queued one under the same id.
 */
export function transitionExport(record: ExportRecord, event: ExportEvent): ExportRecord {
  switch (event.type) {
    case 'progress':
      return isRunning(record) ? { ...record, state: 'rendering', progress: event.progress } : record;
    case 'pause':
      return isRunning(record) ? { ...record, state: 'paused' } : record;
    case 'resume':
      return record.state === 'paused' ? { ...record, state: 'queued' } : record;
    case 'cancel':
      return isUnfinished(record) ? { ...record, state: 'cancelled', progress: 0 } : record;
    case 'fail':
      return isUnfinished(record) ? { ...record, state: 'failed', failureKind: event.failureKind } : record;
    case 'finish':
      return isRunning(record)
        ? { ...record, state: 'done', progress: 1, size: event.size, galleryState: 'saving' }
        : record;
    case 'setGalleryState':
      return record.state === 'done' ? { ...record, galleryState: event.galleryState } : record;
    case 'relaunch':
      return isSavingToGallery(record)
        ? transitionExport(record, { type: 'setGalleryState', galleryState: 'unsaved' })
        : transitionExport(record, { type: 'fail', failureKind: 'appKilled' });
  }
}
