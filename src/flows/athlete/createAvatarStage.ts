import { atom, type Atom } from 'jotai/vanilla';
import type { AvatarPortrait } from '../../core/athlete/AvatarPortrait';
import type { HexColor } from '../../core/basics/units';
import type { FlowContext } from '../FlowContext';
import { uploadBadge } from './uploadBadge';

type StageStatus = 'loading' | 'ready' | 'failed';

/**
 * Keeps the builder's live figure in step with the choices. One request is in flight at a time and only the latest
 * portrait is sent. A new page, after a crash or a remount, receives the portrait again.
 */
export function createAvatarStage({
  ports,
  store,
  engines,
}: Pick<FlowContext, 'ports' | 'store' | 'engines'>) {
  const client = engines.avatar;
  const statusAtom = atom<StageStatus>('loading');
  let latestRequest: { portrait: AvatarPortrait; backgroundColor: HexColor } | null = null;
  let isPageReady = false;
  let isStale = false;
  let isSending = false;

  async function sendLatestRequest(): Promise<void> {
    isStale = true;
    if (isSending) return;
    isSending = true;
    try {
      while (isPageReady && isStale && latestRequest) {
        isStale = false;
        const request = latestRequest;
        const upload = await uploadBadge(client, request.portrait);
        const outcome = upload.ok ? await client.call('showAvatar', request) : upload;
        if (outcome.ok) store.set(statusAtom, 'ready');
      }
    } catch (error) {
      ports.monitor.reportError('engine', error);
      store.set(statusAtom, 'failed');
    } finally {
      isSending = false;
    }
  }

  client.subscribe('ready', () => {
    isPageReady = true;
    void sendLatestRequest();
  });
  client.subscribe('lost', () => {
    isPageReady = false;
    store.set(statusAtom, 'loading');
  });

  return {
    statusAtom: statusAtom as Atom<StageStatus>,
    showPortrait(portrait: AvatarPortrait, backgroundColor: HexColor): void {
      const request = { portrait, backgroundColor };
      if (JSON.stringify(request) === JSON.stringify(latestRequest)) return;
      latestRequest = request;
      void sendLatestRequest();
    },
    turnFigure(angleDeg: number): void {
      if (isPageReady) void client.call('turnAvatar', angleDeg);
    },
    retryPortrait(): void {
      store.set(statusAtom, 'loading');
      void sendLatestRequest();
    },
  };
}
