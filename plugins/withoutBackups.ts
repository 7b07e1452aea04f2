import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { insertCode } from './insertCode';

const RULES_NAME = 'data_extraction_rules';
/** `root` holds the WebView's data. Android copies each domain separately, so it does not cover the others. */
const ANDROID_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const SWIFT_STATEMENTS = `
    // Documents holds workouts and videos. Library/WebKit holds cached tiles and export checkpoints.
    for path in ["Documents", "Library/WebKit"] {
      var directory = URL(fileURLWithPath: NSHomeDirectory()).appendingPathComponent(path, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
        try directory.setResourceValues(values)
      } catch {
        NSLog("Excluding %@ from backups failed: %@", path, error.localizedDescription)
      }
    }
`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const exclusions = { exclude: ANDROID_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
      });
      return mod;
    },
  ]);

/** From Android 12, `allowBackup` no longer stops a transfer to a new phone; only the rules do. */
const withBackupAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });

const withExcludedDirectories: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = insertCode(mod.modResults.contents, /let delegate = ReactNativeDelegate\(\)/, {
      tag: 'flyover-backups',
      code: SWIFT_STATEMENTS,
    });
    return mod;
  });

/** Keeps the app's data out of cloud backups and of transfers to another phone. */
const withoutBackups: ConfigPlugin = (config) =>
  withExcludedDirectories(withBackupAttributes(withRulesFile(config)));

export default withoutBackups;
