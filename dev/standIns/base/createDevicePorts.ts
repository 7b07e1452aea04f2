import type { BasePorts } from '../../../src/ports/BasePorts';
import type { DeviceState } from './DeviceState';

/** The stand-ins that need nothing but `device`, so they run in Node too. */
export function createDevicePorts(
  { appState, isAirplaneMode, openedUrls }: DeviceState,
  languageTags: readonly string[],
): Pick<BasePorts, 'network' | 'system' | 'monitor'> {
  const openUrl = (url: string) => Promise.resolve(openedUrls.set([...openedUrls.get(), url]));
  return {
    network: {
      isOnline: () => Promise.resolve(!isAirplaneMode.get()),
      subscribe: (listener) => isAirplaneMode.subscribe((isOffline) => listener(!isOffline)),
    },
    system: {
      appVersion: 'dev',
      getNowMs: () => Date.now(),
      createId: () => crypto.randomUUID(),
      getRandomUint32: () => new DataView(crypto.getRandomValues(new Uint8Array(4)).buffer).getUint32(0),
      getLocale: () => ({ languageTags, units: languageTags[0]?.endsWith('-US') ? 'mi' : 'km' }),
      getAppState: appState.get,
      subscribeToAppState: appState.subscribe,
      openAppSettings: () => openUrl('app-settings:'),
      openUrl,
    },
    monitor: {
      setEnabled() {},
      reportError: (operation, error) => console.error(`${operation}:`, error),
      traceOperation: (_operation, run) => run(),
    },
  };
}
