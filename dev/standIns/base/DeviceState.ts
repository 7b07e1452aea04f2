import type { AppState } from '../../../src/ports/System';
import type { Observable } from '../createObservable';

export const AMPLE_FREE_BYTES = 64e9;

/** The state of the phone around the app. */
export interface DeviceState {
  readonly appState: Observable<AppState>;
  readonly isAirplaneMode: Observable<boolean>;
  /** No file may be larger. At 0 the database cannot be written either. */
  readonly freeBytes: Observable<number>;
  /** The URLs that the app has opened; `app-settings:` is its page in the system settings. */
  readonly openedUrls: Observable<readonly string[]>;
}
