import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState as NativeAppState, Linking } from 'react-native';
import { getAt } from '../../../core/basics/interpolation';
import type { AppState, System } from '../../../ports/System';

const toAppState = (status: string | null | undefined): AppState =>
  status === 'background' ? 'background' : 'active';

export function createSystem(): System {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getNowMs: () => Date.now(),
    createId: randomUUID,
    getRandomUint32: () => getAt(getRandomValues(new Uint32Array(1)), 0),
    getLocale() {
      const locales = getLocales();
      return {
        languageTags: locales.map(({ languageTag }) => languageTag),
        // Both countries measure road distances in miles.
        units: ['us', 'uk'].includes(locales[0].measurementSystem ?? '') ? 'mi' : 'km',
      };
    },
    getAppState: () => toAppState(NativeAppState.currentState),
    subscribeToAppState(listener) {
      let lastState = toAppState(NativeAppState.currentState);
      const subscription = NativeAppState.addEventListener('change', (status) => {
        if (toAppState(status) === lastState) return;
        lastState = toAppState(status);
        listener(lastState);
      });
      return () => subscription.remove();
    },
    openAppSettings: () => Linking.openSettings(),
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
