import { atom, type Atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import type { ProgressNotification } from '../../ports/BackgroundService';
import type { ExportRecord } from '../../ports/ExportRecord';
import type { AppState } from '../../ports/System';
import type { FlowContext } from '../FlowContext';
import type { ExportQueue } from './createExportQueue';
import type { ExportRecords } from './createExportRecords';
import { describeTimeLeft, getWholePercent } from './describeProgress';
import { isRunning, isSavingToGallery } from './transitionExport';

/** Android drops the updates of a notification that changes several times a second. */
const NOTIFICATION_INTERVAL_MS = 1000;

/** What is held from the start of the first export until the last one is in the gallery. */
interface WorkPeriod {
  readonly releaseWakeLock: () => void;
  notifiedAtMs: number;
}

/**
 * Keeps the screen on and the background service running while there is work. Where the system refuses the service,
 * exports pause when the user leaves and resume on return. It is driven by events, since timers stop in the background.
 */
export function createBackgroundControl(
  { ports, store, settings }: Pick<FlowContext, 'ports' | 'store' | 'settings'>,
  records: ExportRecords,
  queue: ExportQueue,
) {
  const { backgroundService, keepAwake, notifications, monitor, system } = ports;
  const hasServiceAtom = atom(false);
  const mutex = pLimit(1);
  let period: WorkPeriod | null = null;

  function findCurrentRecord(): ExportRecord | undefined {
    const all = records.listRecords();
    return (
      all.find(({ state }) => state === 'rendering') ?? all.find(isRunning) ?? all.find(isSavingToGallery)
    );
  }

  function buildProgressNotification(record: ExportRecord): ProgressNotification {
    const t = store.get(settings.translatorAtom);
    const remainingS = store.get(records.attemptStatusesAtom)[record.id]?.remainingS ?? null;
    return {
      channelName: t('export.notification.progressChannel'),
      title: t('export.progress.title'),
      body: isSavingToGallery(record) ? t('export.gallery.saving') : describeTimeLeft(remainingS, t),
      percent: getWholePercent(record.progress),
    };
  }

  async function endPeriod(): Promise<void> {
    period?.releaseWakeLock();
    period = null;
    if (!store.get(hasServiceAtom)) return;
    store.set(hasServiceAtom, false);
    await backgroundService.stopService();
  }

  async function updatePeriod(record: ExportRecord): Promise<void> {
    const nowMs = system.getNowMs();
    if (!period) {
      period = { releaseWakeLock: keepAwake.acquireLock(), notifiedAtMs: nowMs };
      store.set(hasServiceAtom, await backgroundService.startService(buildProgressNotification(record)));
    } else if (store.get(hasServiceAtom) && nowMs - period.notifiedAtMs >= NOTIFICATION_INTERVAL_MS) {
      period.notifiedAtMs = nowMs;
      await backgroundService.updateProgress(buildProgressNotification(record));
    }
  }

  async function pauseAndNotify(): Promise<void> {
    const t = store.get(settings.translatorAtom);
    const content = {
      channelName: t('export.notification.resultChannel'),
      title: t('export.paused'),
      body: t('export.paused.hint'),
    };
    await Promise.all([notifications.showNotification(content), queue.pauseExports()]);
  }

  async function reconcileState(): Promise<void> {
    const record = findCurrentRecord();
    await (record ? updatePeriod(record) : endPeriod());
    if (system.getAppState() === 'active') await queue.resumeExports();
    else if (record && isRunning(record) && !store.get(hasServiceAtom)) await pauseAndNotify();
  }

  function scheduleOperation(operation: () => Promise<void>): void {
    mutex(operation).catch((error: unknown) => monitor.reportError('export', error));
  }

  function handleAppState(appState: AppState): void {
    scheduleOperation(reconcileState);
    if (appState === 'active') scheduleOperation(() => notifications.dismissNotification());
  }

  function start(): void {
    store.sub(records.recordsAtom, () => scheduleOperation(reconcileState));
    system.subscribeToAppState(handleAppState);
    handleAppState(system.getAppState());
  }

  return { hasServiceAtom: hasServiceAtom as Atom<boolean>, start };
}
