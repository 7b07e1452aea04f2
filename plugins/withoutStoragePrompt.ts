import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const WRITE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** From Android 11, adding to the gallery needs no permission, but expo-media-library asks for one that is declared. */
const withoutStoragePrompt: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: attributes } of mod.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === WRITE_PERMISSION) {
        Object.assign(attributes, { 'android:maxSdkVersion': '29' });
      }
    }
    return mod;
  });

export default withoutStoragePrompt;
