import type { Units } from '../core/basics/units';

/** A system dialog or the app switcher over the app still counts as `active`. */
export type AppState = 'active' | 'background';

export interface DeviceLocale {
  /** BCP 47 tags, the preferred one first. */
  readonly languageTags: readonly string[];
  readonly units: Units;
}

export interface System {
  readonly appVersion: string;
  getNowMs(): number;
  /** A random UUID. */
  createId(): string;
  /** From a cryptographic source. */
  getRandomUint32(): number;
  getLocale(): DeviceLocale;
  getAppState(): AppState;
  /** Returns the function that unsubscribes. */
  subscribeToAppState(listener: (state: AppState) => void): () => void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens a web page in the system browser. */
  openUrl(url: string): Promise<void>;
}
