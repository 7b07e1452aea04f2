import pLimit from 'p-limit';
import type { ExportApi } from '../../protocol/ExportApi';
import type { EngineContext } from '../EngineContext';
import { deleteCheckpoints } from './checkpoints';
import { exportVideo } from './exportVideo';

interface Attempt {
  readonly checkpointId: string | null;
  readonly controller: AbortController;
  readonly result: Promise<unknown>;
}

/** The page holds the waiting exports itself, because an Android app in the background cannot send it the next one. */
export function createExportApi(context: EngineContext): ExportApi {
  const runInOrder = pLimit(1);
  const attempts = new Map<number, Attempt>();

  return {
    exportVideo({ storyboard, ...request }) {
      const controller = new AbortController();
      const job = { ...request, content: context.resolveContent(storyboard), signal: controller.signal };
      const result = runInOrder(() => exportVideo(context, job)).finally(() =>
        attempts.delete(request.attemptId),
      );
      attempts.set(request.attemptId, { checkpointId: request.checkpointId, controller, result });
      return result;
    },

    cancelExport(attemptId) {
      attempts.get(attemptId)?.controller.abort();
    },

    async pruneCheckpoints(retainedIds) {
      const cancelledAttempts = [...attempts.values()].filter(({ controller }) => controller.signal.aborted);
      await Promise.allSettled(cancelledAttempts.map(({ result }) => result));
      const isInUse = (checkpointId: string) =>
        [...attempts.values()].some((attempt) => attempt.checkpointId === checkpointId);
      await deleteCheckpoints(
        (checkpointId) => !retainedIds.includes(checkpointId) && !isInUse(checkpointId),
      );
    },
  };
}
