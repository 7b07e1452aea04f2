import { limitFunction } from 'p-limit';
import { fail, succeed, type Result } from '../../core/basics/Result';
import type { ExportDenial, ExportGrant } from '../../core/entitlement/reviewExport';
import { createCaption } from '../../core/overlay/createCaption';
import { omitParkedItems } from '../../core/project/parkedItems';
import { needsPrivacyChoice } from '../../core/project/privacyChoice';
import type { ExportSettings } from '../../core/project/Project';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { ExportFailureKind } from '../../ports/ExportRecord';
import type { TileDownload } from '../../protocol/StoryboardApi';
import type { FlowContext } from '../FlowContext';
import { compileProject } from '../library/compileProject';
import type { LoadedProject } from '../library/LoadedProject';
import type { ExportQueue } from './createExportQueue';
import type { ExportRecords } from './createExportRecords';
import { estimateRequiredBytes } from './estimateFileSize';
import { isUnfinished } from './transitionExport';

type CheckFailure = { readonly kind: ExportFailureKind };

export type StartFailure =
  | ExportDenial
  | CheckFailure
  | { readonly kind: 'insufficientSpace'; readonly missingBytes: number }
  | { readonly kind: 'privacyUndecided' }
  | { readonly kind: 'cancelled' };

/** Its value is the export's id. */
export type StartResult = Result<string, StartFailure>;
export type DownloadResult = Result<TileDownload, CheckFailure>;

interface Launch {
  readonly exportId: string;
  readonly loaded: LoadedProject;
  readonly storyboard: Storyboard;
  readonly grant: ExportGrant;
  readonly signal?: AbortSignal;
}

function pickSettings({ aspect, res, fps, lengthMode, speedup, fixedS }: ExportSettings): ExportSettings {
  return { aspect, res, fps, lengthMode, speedup, fixedS };
}

/** Makes the checks that precede every export, in order: privacy, entitlement, storage, map, permissions. */
export function createExportLauncher(context: FlowContext, records: ExportRecords, queue: ExportQueue) {
  const { ports, store, engines, settings, purchases, library, editor } = context;

  /** The map tiles that an export would have to download. It fails when they cannot be fetched. */
  async function measureDownload(
    storyboard: Storyboard,
    { res, fps }: Pick<ExportSettings, 'res' | 'fps'>,
  ): Promise<DownloadResult> {
    try {
      // The music is uploaded too, so that Start hands the export over before the user can leave the app.
      const upload = await engines.background.uploadStoryboard(storyboard);
      if (!upload.ok) return upload;
      return await engines.background.call('measureDownload', {
        storyboard: upload.value,
        shortSidePx: res,
        fps,
      });
    } catch (error) {
      ports.monitor.reportError('export', error);
      return fail({ kind: 'unexpected' });
    }
  }

  async function getMissingBytes({ loaded, storyboard }: Launch): Promise<number> {
    const reservedBytes = records
      .listRecords()
      .filter(isUnfinished)
      .reduce(
        (sum, record) => sum + estimateRequiredBytes(record, (1 - record.progress) * record.durationS),
        0,
      );
    const requiredBytes = estimateRequiredBytes(loaded.project, storyboard.timeline.durationS);
    return requiredBytes + reservedBytes - (await ports.files.getFreeBytes());
  }

  /** No prompt can appear once the app is in the background. A refusal does not stop the export. */
  async function requestPermissions(): Promise<void> {
    try {
      await ports.gallery.requestAddAccess();
      await ports.notifications.requestPermission();
    } catch (error) {
      ports.monitor.reportError('export', error);
    }
  }

  async function checkAndEnqueue(launch: Launch): Promise<Result<void, StartFailure>> {
    const { exportId, storyboard, grant, signal } = launch;
    const { project } = launch.loaded;
    const missingBytes = await getMissingBytes(launch);
    if (missingBytes > 0) return fail({ kind: 'insufficientSpace', missingBytes });
    const download = await measureDownload(storyboard, project);
    if (signal?.aborted) return fail({ kind: 'cancelled' });
    if (!download.ok) return download;
    await requestPermissions();
    return queue.enqueueExport(
      {
        ...pickSettings(project),
        id: exportId,
        projectId: project.id,
        createdAtMs: ports.system.getNowMs(),
        title: project.title,
        caption: createCaption(storyboard.overlay),
        durationS: storyboard.timeline.durationS,
        grant,
        state: 'queued',
        progress: 0,
      },
      storyboard,
    );
  }

  async function launchExport(
    exportId: string,
    loaded: LoadedProject,
    signal?: AbortSignal,
  ): Promise<StartResult> {
    const { privacySeed } = store.get(settings.settingsAtom);
    if (needsPrivacyChoice({ ...loaded, privacySeed })) return fail({ kind: 'privacyUndecided' });
    const storyboard = compileProject(loaded, context, store.get);
    const { durationS } = storyboard.timeline;
    const project = omitParkedItems(loaded.project, loaded.workout, durationS);
    const grant = purchases.authorizeExport({ exportId, project, durationS });
    if (!grant.ok) return grant;

    const result = await checkAndEnqueue({ exportId, loaded, storyboard, grant: grant.value, signal }).catch(
      (error: unknown) => {
        ports.monitor.reportError('export', error);
        return fail({ kind: 'unexpected' });
      },
    );
    if (result.ok) return succeed(exportId);
    purchases.releaseHdCredit(exportId);
    return result;
  }

  /** Queues the open project as it is now. */
  async function startExport(signal?: AbortSignal): Promise<StartResult> {
    const loaded = store.get(editor.loadedProjectAtom);
    return loaded ? launchExport(ports.system.createId(), loaded, signal) : fail({ kind: 'cancelled' });
  }

  /**
   * Queues a failed or cancelled export again, in its own format but with the project's latest edits, so that a wider
   * privacy zone is never ignored. The engine reuses the checkpoint if the video is unchanged.
   */
  async function retryExport(exportId: string, signal?: AbortSignal): Promise<StartResult> {
    const record = records.findRecord(exportId);
    const isRetryable = record?.state === 'failed' || record?.state === 'cancelled';
    const loaded = isRetryable && (await library.loadProject(record.projectId));
    if (!loaded) return fail({ kind: 'cancelled' });
    return launchExport(
      exportId,
      { ...loaded, project: { ...loaded.project, ...pickSettings(record) } },
      signal,
    );
  }

  // Retries run one at a time, so that a second tap finds the export already queued.
  return { measureDownload, startExport, retryExport: limitFunction(retryExport, { concurrency: 1 }) };
}
