import type { ExportRecord } from '../../src/ports/ExportRecord';

/** A finished 30 s Story, unless `overrides` say otherwise. */
export function buildExportRecord(overrides: Partial<ExportRecord> = {}): ExportRecord {
  const record: ExportRecord = {
    id: 'export-1',
    projectId: 'project-1',
    createdAtMs: Date.UTC(2026, 7, 22, 12),
    title: 'Test workout',
    caption: 'Test workout',
    durationS: 30,
    aspect: '9:16',
    res: 720,
    fps: 30,
    lengthMode: 'fixed',
    speedup: 60,
    fixedS: 30,
    grant: { tier: 'free', usesHdCredit: false },
    progress: 1,
    state: 'done',
    size: { widthPx: 720, heightPx: 1280 },
    galleryState: 'saved',
  };
  return { ...record, ...overrides } as ExportRecord;
}
