// Replaces what needs a phone. jest-expo covers the other Expo modules, with an in-memory file system among them.
import { NativeModules } from 'react-native';
import { nativeSentryModule } from './nativeSentry';

NativeModules.RNSentry = nativeSentryModule;

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('@kingstinct/react-native-healthkit', () => ({}));
jest.mock('expo-asset', () => {
  const library = jest.requireActual('expo-asset');
  jest.spyOn(library.Asset.prototype, 'downloadAsync').mockImplementation(async function () {
    const { File, Paths } = require('expo-file-system');
    const file = new File(Paths.cache, 'asset');
    await file.write('asset');
    return Object.assign(this, { localUri: file.uri, downloaded: true });
  });
  return library;
});
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-iap', () => {
  const { createExpoIapMock } = require('../../contracts/createExpoIapMock');
  const { ErrorCode } = require('expo-iap/src/types');
  return { ErrorCode, ...createExpoIapMock(require('react-native').Platform.OS).api };
});
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: async () => ({ granted: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [] }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: require('./sqliteConnection').openConnection }));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-webview', () => ({ WebView: require('./ScriptedWebView').ScriptedWebView }));
