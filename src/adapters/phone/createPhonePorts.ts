import type { Ports } from '../../ports/Ports';
import { createMapProvider } from '../maps/createMapProvider';
import { createBasePorts } from './base/createBasePorts';
import { createExportPorts } from './export/createExportPorts';
import { createImportPorts } from './import/createImportPorts';
import { createSentryMonitor } from './monitor/createSentryMonitor';
import { createPhotos } from './photos/createPhotos';
import { createPurchasePorts } from './purchases/createPurchasePorts';
import { URL_SCHEME } from './urlScheme';

/**
 * Call it once, while the entry module loads: it registers Android's background tasks.
 * Expo inlines only whole `process.env.EXPO_PUBLIC_NAME` expressions, so `process.env` cannot be destructured.
 */
export function createPhonePorts(): Ports {
  return {
    ...createBasePorts({
      mapProvider: createMapProvider({
        provider: process.env.EXPO_PUBLIC_MAP_PROVIDER,
        mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
      }),
      monitor: createSentryMonitor(process.env.EXPO_PUBLIC_SENTRY_DSN),
    }),
    ...createImportPorts({
      clientId: process.env.EXPO_PUBLIC_WAHOO_CLIENT_ID,
      redirectUri: process.env.EXPO_PUBLIC_WAHOO_REDIRECT_URI || `${URL_SCHEME}://wahoo`,
      apiUrl: process.env.EXPO_PUBLIC_WAHOO_API_URL,
    }),
    ...createExportPorts(),
    ...createPurchasePorts({
      terms: process.env.EXPO_PUBLIC_TERMS_URL || null,
      privacy: process.env.EXPO_PUBLIC_PRIVACY_URL || null,
    }),
    photos: createPhotos(),
  };
}
