import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { WAHOO_API_URL, type WahooEnvironment } from '../../sync/WahooEnvironment';

export interface WahooSettings extends Pick<WahooEnvironment, 'clientId' | 'redirectUri'> {
  readonly apiUrl?: string;
}

const SECRET_KEY = 'wahoo-tokens';

export function createPhoneWahooEnvironment({
  apiUrl,
  clientId,
  redirectUri,
}: WahooSettings): WahooEnvironment {
  return {
    apiUrl: apiUrl || WAHOO_API_URL,
    clientId,
    redirectUri,
    fetch: (url, init) => fetch(url, init),
    async openSignInPage(url) {
      const result = await openAuthSessionAsync(url, redirectUri);
      return result.type === 'success' ? result.url : null;
    },
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
    secretStore: {
      // Android's Keystore can lose the key, as after a system update. The user then signs in again.
      readSecret: () => getItemAsync(SECRET_KEY).catch(() => null),
      writeSecret: (secret) =>
        setItemAsync(SECRET_KEY, secret, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
      deleteSecret: () => deleteItemAsync(SECRET_KEY),
    },
  };
}
