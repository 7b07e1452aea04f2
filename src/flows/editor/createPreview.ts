import { atom, type Atom } from 'jotai/vanilla';
import { clamp } from '../../core/basics/interpolation';
import type { VideoS } from '../../core/basics/units';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { PreviewStatus } from '../../protocol/PreviewApi';
import type { FlowContext } from '../FlowContext';

export type { PreviewStatus };

/** Play restarts a video whose playhead is this close to the end. */
const END_TOLERANCE_S = 0.1;

const UPDATE_ORDER = ['storyboard', 'time', 'playback'] as const;
type Update = (typeof UPDATE_ORDER)[number];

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
  const pendingUpdates = new Set<Update>();
  let isPageReady = false;
  let isSending = false;

  /** Resolves to false when there is no page or no project to send it to. */
  async function sendUpdate(update: Update): Promise<boolean> {
    const storyboard = store.get(storyboardAtom);
    if (!isPageReady || !storyboard) return false;
    if (update === 'time') return (await client.call('seekPreview', store.get(timeAtom))).ok;
    if (update === 'playback')
      return (await client.call(store.get(isPlayingAtom) ? 'playPreview' : 'pausePreview')).ok;
    const upload = await client.uploadStoryboard(storyboard);
    return upload.ok && (await client.call('loadPreview', upload.value)).ok;
  }

  async function sendUpdates(): Promise<void> {
    if (isSending) return;
    isSending = true;
    try {
      while (pendingUpdates.size > 0) {
        const updates = UPDATE_ORDER.filter((update) => pendingUpdates.has(update));
        pendingUpdates.clear();
        for (const update of updates) {
          if (!(await sendUpdate(update))) break;
        }
      }
    } catch (error) {
      ports.monitor.reportError('engine', error);
      store.set(statusAtom, { state: 'failed', failure: { kind: 'contextLost' } });
    } finally {
      isSending = false;
    }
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
