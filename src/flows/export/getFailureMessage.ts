import type { MessageKey } from '../../core/language/Catalogue';
import type { ExportFailureKind } from '../../ports/ExportRecord';

export interface FailureMessage {
  readonly title: MessageKey;
  /** Says what to do next. */
  readonly hint: MessageKey;
}

const MESSAGES: Readonly<Record<ExportFailureKind | 'cancelled', FailureMessage>> = {
  offline: { title: 'map.failure.offline', hint: 'map.failure.offline.hint' },
  unavailable: { title: 'map.failure.unavailable', hint: 'map.failure.unavailable.hint' },
  diskFull: { title: 'storage.full', hint: 'storage.full.hint' },
  contextLost: { title: 'export.failure.interrupted', hint: 'export.failure.interrupted.hint' },
  engineLost: { title: 'export.failure.interrupted', hint: 'export.failure.interrupted.hint' },
  encoderFailed: { title: 'export.failure.interrupted', hint: 'export.failure.encoder.hint' },
  encoderUnsupported: { title: 'export.failure.unsupported', hint: 'export.failure.unsupported.hint' },
  appKilled: { title: 'export.failure.appClosed', hint: 'export.failure.appClosed.hint' },
  unexpected: { title: 'export.failure.unexpected', hint: 'export.failure.unexpected.hint' },
  cancelled: { title: 'export.cancelled', hint: 'export.cancelled.hint' },
};

export function getFailureMessage(kind: ExportFailureKind | 'cancelled'): FailureMessage {
  return MESSAGES[kind];
}
