import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { REPOSITORY_ROOT } from '../../scripts/buildEnginePage';
import { CATALOGUES } from '../../src/core/language/catalogues';
import { LANGUAGES } from '../../src/core/language/Language';
import { listLinkedPackages } from './support/autolinking';
import { runExpoCommand } from './support/runExpoCommand';

const ANDROID_MAIN = 'android/app/src/main';
const PRIVACY_URL = 'https://example.com/privacy';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'flyover-prebuild-'));
const getPath = (relativePath: string) => path.join(projectDirectory, relativePath);
const readText = (relativePath: string) => readFileSync(getPath(relativePath), 'utf8');
const readXml = (relativePath: string) => XML.parseXMLAsync(readText(relativePath));
const readPlist = (relativePath: string) => parsePlist(readText(relativePath));
const getName = (element) => element.$['android:name'];

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'tsconfig.json', 'plugins', 'assets/icons']) {
    cpSync(path.join(REPOSITORY_ROOT, name), getPath(name), { recursive: true });
  }
  for (const name of ['node_modules', 'src']) symlinkSync(path.join(REPOSITORY_ROOT, name), getPath(name));
  vi.stubEnv('APP_ID', 'org.example.test');
  vi.stubEnv('EXPO_PUBLIC_PRIVACY_URL', PRIVACY_URL);
  await runExpoCommand(['prebuild', '--no-install'], projectDirectory);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  let manifest, application, mainActivitySource;
  beforeAll(async () => {
    ({ manifest } = await readXml(`${ANDROID_MAIN}/AndroidManifest.xml`));
    [application] = manifest.application;
    mainActivitySource = readText(`${ANDROID_MAIN}/java/org/example/test/MainActivity.kt`);
  });

  /** Merges the app's and the npm packages' permissions as Gradle does. Maven artifacts are not at hand. */
  async function listMergedPermissions(): Promise<string[]> {
    const libraryManifestPaths = listLinkedPackages('android')
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((manifestPath) => existsSync(getPath(manifestPath)));
    const documents = [{ manifest }, ...(await Promise.all(libraryManifestPaths.map(readXml)))];
    const elements = documents.flatMap((document) => document.manifest['uses-permission'] ?? []);
    const removedNames = elements.filter((element) => element.$['tools:node'] === 'remove').map(getName);
    return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
  }

  test('only the permissions in use remain', async () => {
    expect(await listMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.health.READ_DISTANCE',
      'android.permission.health.READ_ELEVATION_GAINED',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_EXERCISE_ROUTES',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
      'android.permission.health.READ_HEART_RATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('the storage permission ends with Android 10', () => {
    const permission = manifest['uses-permission'].find((element) =>
      getName(element).endsWith('WRITE_EXTERNAL_STORAGE'),
    );
    expect(permission.$['android:maxSdkVersion']).toBe('29');
  });

  test.each(['SEND', 'SEND_MULTIPLE', 'VIEW'])('%s accepts GPX and untyped files', (action) => {
    const mimeTypes = application.activity[0]['intent-filter']
      .filter((filter) => getName(filter.action[0]) === `android.intent.action.${action}`)
      .flatMap((filter) => filter.data.map((element) => element.$['android:mimeType']));
    expect(mimeTypes).toEqual(expect.arrayContaining(['application/gpx+xml', 'application/octet-stream']));
  });

  test('the foreground service declares its type', () => {
    const service = application.service.find(
      (element) => getName(element) === 'app.notifee.core.ForegroundService',
    );
    expect(service.$['android:foregroundServiceType']).toBe('dataSync');
  });

  test('the notification icon is a resource', () => {
    expect(existsSync(getPath(`${ANDROID_MAIN}/res/drawable-xxhdpi/ic_notification.png`))).toBe(true);
  });

  test('backups are off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    "%s excludes the app's and the WebView's data",
    async (kind) => {
      const resourceName = application.$['android:dataExtractionRules'].replace('@', '');
      const rules = (await readXml(`${ANDROID_MAIN}/res/${resourceName}.xml`))['data-extraction-rules'];
      expect(rules[kind][0].exclude.map((element) => element.$)).toEqual(
        expect.arrayContaining(['root', 'file', 'sharedpref'].map((domain) => ({ domain, path: '.' }))),
      );
    },
  );

  test.each([
    ['reports its window as visible to the WebView', 'super.dispatchWindowVisibilityChanged(View.VISIBLE)'],
    ['holds a wake lock', 'PowerManager.PARTIAL_WAKE_LOCK'],
    ['drops a repeated launch intent', 'Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY'],
    ['keeps an intent that arrives during start-up', 'setIntent(intent)'],
    ['opens the privacy policy for Health Connect', `Uri.parse("${PRIVACY_URL}")`],
  ])('MainActivity %s', (_behavior, code) => {
    expect(mainActivitySource).toContain(code);
  });

  test('a release build needs no Sentry account', () => {
    expect(readText('android/app/build.gradle')).not.toContain('sentry');
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readPlist('ios/Flyover/Info.plist');

  test('only health and photos have usage descriptions', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
    expect(keys).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      // expo-dev-client removes this one from a release build.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(LANGUAGES)('the permission texts come from the %s catalogue', (language) => {
    expect(readText(`ios/Flyover/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
      `"NSHealthShareUsageDescription" = "${CATALOGUES[language]['permission.readHealth']}";`,
    );
  });

  test('the entitlements are HealthKit and the app group', () => {
    expect(readPlist('ios/Flyover/Flyover.entitlements')).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.security.application-groups': ['group.org.example.test'],
    });
  });

  test('no background mode is declared', () => {
    expect(readInfoPlist()).not.toHaveProperty('UIBackgroundModes');
  });

  test.each(['gpx', 'tcx', 'fit'])('a .%s file opens with the app', (extension) => {
    const { CFBundleDocumentTypes, UTImportedTypeDeclarations } = readInfoPlist();
    const { UTTypeIdentifier } = UTImportedTypeDeclarations.find((declaration) =>
      declaration.UTTypeTagSpecification['public.filename-extension'].includes(extension),
    );
    expect(CFBundleDocumentTypes[0].LSItemContentTypes).toContain(UTTypeIdentifier);
  });

  test('the share extension accepts files', () => {
    const { NSExtensionAttributes } = readPlist('ios/expo-sharing-extension/Info.plist').NSExtension;
    expect(NSExtensionAttributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationSupportsFileWithMaxCount: 20,
    });
  });

  test("the app's and the WebView's data are excluded from backups", () => {
    expect(readText('ios/Flyover/AppDelegate.swift')).toMatch(
      /"Documents", "Library\/WebKit".*isExcludedFromBackup = true/s,
    );
  });
});
