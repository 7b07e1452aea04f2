import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createDevicePorts } from '../../dev/standIns/base/createDevicePorts';
import { createObservable } from '../../dev/standIns/createObservable';

const LANGUAGE_TAGS = ['en-US', 'de-DE'];
const device = {
  appState: createObservable('active'),
  isAirplaneMode: createObservable(false),
  openedUrls: createObservable([]),
};

const getNetInfoState = () =>
  device.isAirplaneMode.get()
    ? { type: 'none', isConnected: false, isInternetReachable: false }
    : // With its reachability check turned off, NetInfo reports every network as unreachable.
      { type: 'wifi', isConnected: true, isInternetReachable: false };
const configureNetInfo = vi.fn();

vi.doMock('@react-native-community/netinfo', () => ({
  default: {
    configure: configureNetInfo,
    fetch: async () => getNetInfoState(),
    addEventListener: (listener) => device.isAirplaneMode.subscribe(() => listener(getNetInfoState())),
  },
}));
vi.doMock('expo-constants', () => ({ default: { expoConfig: { version: '1.0.0' } } }));
vi.doMock('expo-crypto', () => ({
  randomUUID: () => crypto.randomUUID(),
  getRandomValues: (values) => crypto.getRandomValues(values),
}));
vi.doMock('expo-localization', () => ({
  getLocales: () => LANGUAGE_TAGS.map((languageTag) => ({ languageTag, measurementSystem: 'us' })),
}));
vi.doMock('react-native', () => ({
  AppState: {
    get currentState() {
      return device.appState.get();
    },
    addEventListener: (_type, listener) => ({ remove: device.appState.subscribe(listener) }),
  },
  Linking: {
    openURL: async (url) => device.openedUrls.set([url]),
    openSettings: async () => device.openedUrls.set(['app-settings:']),
  },
}));
const { createNetwork } = await import('../../src/adapters/phone/base/createNetwork');
const { createSystem } = await import('../../src/adapters/phone/base/createSystem');

beforeEach(() => {
  device.appState.set('active');
  device.isAirplaneMode.set(false);
  device.openedUrls.set([]);
});

describe.each([
  ['stand-in', createDevicePorts(device, LANGUAGE_TAGS)],
  ['phone', { network: createNetwork(), system: createSystem() }],
])('Network and System: %s', (_name, { network, system }) => {
  test.each([true, false])('isOnline is the opposite of airplane mode %s', async (isAirplaneMode) => {
    device.isAirplaneMode.set(isAirplaneMode);
    expect(await network.isOnline()).toBe(!isAirplaneMode);
  });

  test('reports connection changes until the listener unsubscribes', () => {
    const reports = [];
    const unsubscribe = network.subscribe((isOnline) => reports.push(isOnline));
    [true, false].forEach(device.isAirplaneMode.set);
    unsubscribe();
    device.isAirplaneMode.set(true);
    expect(reports).toEqual([false, true]);
  });

  test('reports app state changes until the listener unsubscribes', () => {
    const reports = [];
    const unsubscribe = system.subscribeToAppState((state) => reports.push([state, system.getAppState()]));
    device.appState.set('background');
    unsubscribe();
    device.appState.set('active');
    expect(reports).toEqual([['background', 'background']]);
  });

  test('gives a phone in the United States miles', () => {
    expect(system.getLocale()).toEqual({ languageTags: LANGUAGE_TAGS, units: 'mi' });
  });

  test('creates ids that are safe in a path', () => {
    expect(system.createId()).toMatch(/^[0-9a-f-]{36}$/);
  });

  test('draws a different seed each time', () => {
    expect(system.getRandomUint32()).not.toBe(system.getRandomUint32());
  });

  test("opens the app's system settings", async () => {
    await system.openAppSettings();
    expect(device.openedUrls.get()).toEqual(['app-settings:']);
  });
});

test("the phone adapter ignores iOS's inactive state, which a permission dialog causes", () => {
  const listener = vi.fn();
  createSystem().subscribeToAppState(listener);
  ['inactive', 'active'].forEach(device.appState.set);
  expect(listener).not.toHaveBeenCalled();
});

test("the phone adapter turns off NetInfo's reachability requests", () => {
  createNetwork();
  expect(configureNetInfo.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
