import type { PixelSize } from '../core/basics/frameGeometry';
import type { ExportGrant } from '../core/entitlement/reviewExport';
import type { ExportSettings } from '../core/project/Project';

export type ExportFailureKind =
  | 'offline'
  | 'unavailable'
  | 'diskFull'
  | 'contextLost'
  | 'encoderFailed'
  | 'encoderUnsupported'
  | 'engineLost'
  /** The app's process ended during the export. */
  | 'appKilled'
  /** A bug; it has been reported to the monitor. */
  | 'unexpected';

/** `unsaved`: the copy was interrupted, or failed for another reason than the two listed. */
export type GalleryState = 'saving' | 'saved' | 'denied' | 'diskFull' | 'unsaved';

export type ExportStatus =
  | { readonly state: 'queued' | 'rendering' | 'paused' | 'cancelled' }
  | { readonly state: 'failed'; readonly failureKind: ExportFailureKind }
  | { readonly state: 'done'; readonly size: PixelSize; readonly galleryState: GalleryState };

/** The fields that every state has. */
export interface ExportDetails extends ExportSettings {
  readonly id: string;
  readonly projectId: string;
  readonly createdAtMs: number;
  readonly title: string;
  readonly caption: string;
  readonly durationS: number;
  readonly grant: ExportGrant;
  /** 0..1. */
  readonly progress: number;
}

/** One export, stored as plain JSON. */
export type ExportRecord = ExportDetails & ExportStatus;
