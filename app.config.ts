// Lets this file import TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import {
  ANDROID_PERMISSIONS,
  BLOCKED_ANDROID_PERMISSIONS,
  getIosUsageDescriptions,
} from './plugins/permissions';
import { ANDROID_MIME_TYPES, IOS_DOCUMENT_ENTRIES } from './plugins/workoutFileTypes';
import { URL_SCHEME } from './src/adapters/phone/urlScheme';
import { CATALOGUES } from './src/core/language/catalogues';
import { LANGUAGES } from './src/core/language/Language';
import { COLORS } from './src/ui/kit/tokens';

const { APP_ID, BUILD_NUMBER, SENTRY_ORG, SENTRY_PROJECT, EXPO_PUBLIC_PRIVACY_URL } = process.env;
const appId = APP_ID || 'com.example.flyover';
const buildNumber = BUILD_NUMBER || '1';

const HEALTH_CONNECT_MIN_SDK_VERSION = 26;
const MAX_SHARED_FILE_COUNT = 20;

/** The plugin only uploads source maps, and fails a release build that has nowhere to send them. */
const sentryPlugins: ExpoConfig['plugins'] =
  SENTRY_ORG && SENTRY_PROJECT
    ? [['@sentry/react-native/expo', { organization: SENTRY_ORG, project: SENTRY_PROJECT }]]
    : [];

const config: ExpoConfig = {
  name: 'Flyover',
  slug: 'flyover',
  version,
  scheme: URL_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: COLORS.background,
  icon: './assets/icons/icon.png',
  experiments: { reactCompiler: true },
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: getIosUsageDescriptions(CATALOGUES[language]) }]),
  ),
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...getIosUsageDescriptions(CATALOGUES.en), ...IOS_DOCUMENT_ENTRIES },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: COLORS.background,
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    // "Open with". expo-sharing adds the filters for "Share".
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: HEALTH_CONNECT_MIN_SDK_VERSION } }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 180, backgroundColor: COLORS.background },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${appId}`,
          activationRule: { supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ANDROID_MIME_TYPES,
          multipleShareMimeTypes: ANDROID_MIME_TYPES,
        },
      },
    ],
    ['@kingstinct/react-native-healthkit', { ...getIosUsageDescriptions(CATALOGUES.en), background: false }],
    'react-native-health-connect',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['expo-media-library', { granularPermissions: [] }],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: { types: ['dataSync'] },
          icons: [{ name: 'ic_notification', path: './assets/icons/notification.png', type: 'small' }],
        },
      },
    ],
    'expo-iap',
    ...sentryPlugins,
    './plugins/withBackgroundExport.ts',
    './plugins/withFileIntents.ts',
    ['./plugins/withHealthPrivacyLink.ts', EXPO_PUBLIC_PRIVACY_URL],
    './plugins/withoutBackups.ts',
    './plugins/withoutStoragePrompt.ts',
  ],
};

export default config;
