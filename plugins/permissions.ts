import type { Catalogue } from '../src/core/language/Catalogue';

const qualifyPermission = (name: string) => `android.permission.${name}`;

/** In addition to those that the libraries' manifests and plugins declare. */
export const ANDROID_PERMISSIONS = [
  'WAKE_LOCK',
  'health.READ_EXERCISE',
  'health.READ_EXERCISE_ROUTES',
  'health.READ_HEART_RATE',
  'health.READ_DISTANCE',
  'health.READ_ELEVATION_GAINED',
  'health.READ_HEALTH_DATA_HISTORY',
].map(qualifyPermission);

/** Declared by Expo's template or by a library, for features that the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map(qualifyPermission);

export function getIosUsageDescriptions(catalogue: Catalogue) {
  return {
    NSHealthShareUsageDescription: catalogue['permission.readHealth'],
    NSPhotoLibraryAddUsageDescription: catalogue['permission.addToGallery'],
    // These two are never requested. The App Store demands a text for every protected API that a library links.
    NSHealthUpdateUsageDescription: catalogue['permission.writeHealth'],
    NSPhotoLibraryUsageDescription: catalogue['permission.readPhotos'],
  };
}
