import { atom, type Atom } from 'jotai/vanilla';
import type { AssetId } from '../../core/basics/AssetId';
import { clamp } from '../../core/basics/interpolation';
import type { VideoS } from '../../core/basics/units';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { PreviewStatus } from '../../protocol/PreviewApi';
import type { FlowContext } from '../FlowContext';

export type { PreviewStatus };
export type Preview = ReturnType<typeof createPreview>;

/** Play restarts a video whose playhead is this close to the end. */
const END_TOLERANCE_S = 0.1;

type Update = 'storyboard' | 'time' | 'playback';

/** A pause precedes a seek, or the seeks of a drag would keep it waiting. */
const UPDATE_ORDERS: Readonly<Record<'playing' | 'paused', readonly Update[]>> = {
  playing: ['storyboard', 'time', 'playback'],
  paused: ['storyboard', 'playback', 'time'],
};

/**
 * Keeps the preview engine in step with the editor. One message is in flight at a time and only the latest state is
 * sent, so a drag never builds a queue. A new page, after a crash or a remount, receives the whole state again.
 */
export function createPreview(
  { ports, store, engines, isOnlineAtom }: Pick<FlowContext, 'ports' | 'store' | 'engines' | 'isOnlineAtom'>,
  storyboardAtom: Atom<Storyboard | null>,
) {
  const client = engines.preview;
  const requestedTimeAtom = atom<VideoS>(0);
  const durationAtom = atom((get) => get(storyboardAtom)?.timeline.durationS ?? 0);
  const timeAtom = atom((get): VideoS => clamp(get(requestedTimeAtom), 0, get(durationAtom)));
  const mapStyleAtom = atom((get) => get(storyboardAtom)?.map.style);
  const isPlayingAtom = atom(false);
  const statusAtom = atom<PreviewStatus>({ state: 'loading' });
  const songAtom = atom((get) => get(storyboardAtom)?.soundtrack?.assetId);
  /** No picture waits for the music: it is sent after a sharp picture, or joins a video that already plays. */
  const dueSongAtom = atom((get) =>
    get(isPlayingAtom) || get(statusAtom).state === 'sharp' ? get(songAtom) : undefined,
  );
  const pendingUpdates = new Set<Update>();
  let uploadedSongId: AssetId | null = null;
  let isSongMissingInPage = false;
  let isPageReady = false;
  let isSending = false;

  function handleError(error: unknown): void {
    ports.monitor.reportError('engine', error);
    store.set(statusAtom, { state: 'failed', failure: { kind: 'contextLost' } });
  }

  async function sendStoryboard(storyboard: Storyboard): Promise<void> {
    const soundtrack = storyboard.soundtrack?.assetId === uploadedSongId ? storyboard.soundtrack : null;
    isSongMissingInPage = soundtrack !== storyboard.soundtrack;
    const upload = await client.uploadStoryboard({ ...storyboard, soundtrack });
    if (!upload.ok) return;
    const videoS = pendingUpdates.delete('time') ? store.get(timeAtom) : undefined;
    await client.call('loadPreview', { storyboard: upload.value, videoS });
  }

  async function sendSong(assetId: AssetId): Promise<void> {
    const upload = await client.uploadAsset(assetId);
    if (!upload.ok || assetId !== store.get(songAtom)) return;
    uploadedSongId = assetId;
    if (store.get(isPlayingAtom)) scheduleUpdates('storyboard');
  }

  async function sendUpdate(update: Update): Promise<unknown> {
    const storyboard = store.get(storyboardAtom);
    if (!isPageReady || !storyboard) return;
    if (update === 'storyboard') return sendStoryboard(storyboard);
    if (update === 'time') return client.call('seekPreview', store.get(timeAtom));
    return client.call(store.get(isPlayingAtom) ? 'playPreview' : 'pausePreview');
  }

  async function sendUpdates(): Promise<void> {
    if (isSending) return;
    isSending = true;
    const findNextUpdate = () =>
      UPDATE_ORDERS[store.get(isPlayingAtom) ? 'playing' : 'paused'].find((update) =>
        pendingUpdates.has(update),
      );
    for (let update = findNextUpdate(); update; update = findNextUpdate()) {
      pendingUpdates.delete(update);
      await sendUpdate(update).catch(handleError);
    }
    isSending = false;
  }

  function scheduleUpdates(...updates: Update[]): void {
    for (const update of updates) pendingUpdates.add(update);
    void sendUpdates();
  }

  function seek(videoS: VideoS): void {
    store.set(requestedTimeAtom, videoS);
    scheduleUpdates('time');
  }

  function play(): void {
    if (store.get(timeAtom) > store.get(durationAtom) - END_TOLERANCE_S) seek(0);
    store.set(isPlayingAtom, true);
    if (isSongMissingInPage) scheduleUpdates('storyboard');
    scheduleUpdates('playback');
  }

  function pause(): void {
    if (!store.get(isPlayingAtom)) return;
    store.set(isPlayingAtom, false);
    scheduleUpdates('playback');
    // The engine has run on since its last report; this returns it to the time that the scrubber shows.
    scheduleUpdates('time');
  }

  function reload(): void {
    store.set(statusAtom, { state: 'loading' });
    scheduleUpdates('storyboard', 'time');
  }

  /** Resolves once the preview shows a picture or has failed, or when `signal` aborts. */
  async function waitUntilLoaded(signal: AbortSignal): Promise<void> {
    while (store.get(statusAtom).state === 'loading' && !signal.aborted) {
      await new Promise<void>((resolve) => {
        const unsubscribe = store.sub(statusAtom, () => resolve(unsubscribe()));
        signal.addEventListener('abort', () => resolve(unsubscribe()));
      });
    }
  }

  client.subscribe('ready', () => {
    isPageReady = true;
    scheduleUpdates('storyboard', 'time', 'playback');
  });
  client.subscribe('lost', () => {
    isPageReady = false;
    uploadedSongId = null;
    store.set(isPlayingAtom, false);
    store.set(statusAtom, { state: 'loading' });
  });
  client.subscribe('previewStatus', (status) => store.set(statusAtom, status));
  client.subscribe('previewTime', ({ videoS, isPlaying }) => {
    // A report that was sent before the engine saw the user's last command is stale.
    const isStale = !store.get(isPlayingAtom) || pendingUpdates.has('time') || pendingUpdates.has('playback');
    if (isStale) return;
    store.set(requestedTimeAtom, videoS);
    store.set(isPlayingAtom, isPlaying);
  });
  store.sub(storyboardAtom, () => scheduleUpdates('storyboard'));
  store.sub(dueSongAtom, () => {
    const assetId = store.get(dueSongAtom);
    if (assetId && assetId !== uploadedSongId) sendSong(assetId).catch(handleError);
  });
  // The engine keeps its old picture, and reports nothing, until the first tiles of a new style have arrived.
  store.sub(mapStyleAtom, () => {
    if (store.get(statusAtom).state === 'sharp') store.set(statusAtom, { state: 'loading' });
  });
  store.sub(isOnlineAtom, () => {
    if (store.get(isOnlineAtom) && store.get(statusAtom).state === 'failed') reload();
  });
  ports.system.subscribeToAppState((state) => {
    if (state === 'background') pause();
  });

  return {
    timeAtom,
    isPlayingAtom: isPlayingAtom as Atom<boolean>,
    statusAtom: statusAtom as Atom<PreviewStatus>,
    /** False while the preview needs the GPU and the network for itself. */
    isIdleAtom: atom((get) => !get(isPlayingAtom) && get(statusAtom).state === 'sharp'),
    seek,
    play,
    pause,
    togglePlayback: () => (store.get(isPlayingAtom) ? pause() : play()),
    reload,
    waitUntilLoaded,
  };
}
