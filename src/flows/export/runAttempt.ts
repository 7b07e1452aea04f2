import type { PixelSize } from '../../core/basics/frameGeometry';
import { fail, type Result } from '../../core/basics/Result';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { ExportRecord } from '../../ports/ExportRecord';
import type { FlowContext } from '../FlowContext';
import { INITIAL_ATTEMPT_STATUS, type ExportRecords } from './createExportRecords';
import { createTimeEstimator } from './createTimeEstimator';
import { getExportFilePath } from './exportFiles';
import { streamVideo, type StreamFailure } from './streamVideo';

type AttemptContext = Pick<FlowContext, 'ports' | 'engines'>;

export interface AttemptRequest {
  readonly record: ExportRecord;
  readonly storyboard: Storyboard;
  readonly signal: AbortSignal;
}

export type AttemptResult = Result<PixelSize, StreamFailure | { readonly kind: 'unexpected' }>;

async function writeExportFiles(
  { ports: { files, system }, engines }: AttemptContext,
  records: ExportRecords,
  { record: { id: exportId, res, fps }, storyboard, signal }: AttemptRequest,
): Promise<AttemptResult> {
  const writer = await files.openWriter(getExportFilePath(exportId, 'video'));
  if (!writer.ok) return writer;
  const estimateRemainingS = createTimeEstimator();
  try {
    return await streamVideo(engines.background, writer.value, {
      storyboard,
      shortSidePx: res,
      fps,
      checkpointId: exportId,
      signal,
      async writeImage(kind, bytes) {
        const path = getExportFilePath(exportId, kind);
        const written = await files.writeFile(path, bytes);
        if (written.ok && kind === 'cover') {
          records.updateAttemptStatus(exportId, { coverUri: await files.getUri(path) });
        }
        return written;
      },
      onProgress(progress) {
        const { completedFrameCount, frameCount } = progress;
        records.updateAttemptStatus(exportId, {
          remainingS: estimateRemainingS(progress, system.getNowMs()),
        });
        void records.applyEvent(exportId, { type: 'progress', progress: completedFrameCount / frameCount });
      },
    });
  } finally {
    await writer.value.close();
  }
}

/** Writes an export's video, cover and sticker, and publishes its progress. It never rejects. */
export async function runAttempt(
  context: AttemptContext,
  records: ExportRecords,
  request: AttemptRequest,
): Promise<AttemptResult> {
  const { monitor } = context.ports;
  records.updateAttemptStatus(request.record.id, INITIAL_ATTEMPT_STATUS);
  try {
    const result = await monitor.traceOperation('export', () => writeExportFiles(context, records, request));
    if (!result.ok && result.failure.kind === 'encoderFailed') {
      monitor.reportError('export', new Error(`the video encoder failed: ${result.failure.message}`));
    }
    return result;
  } catch (error) {
    monitor.reportError('export', error);
    return fail({ kind: 'unexpected' });
  }
}
