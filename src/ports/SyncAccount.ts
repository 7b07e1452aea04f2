import type { Result } from '../core/basics/Result';
import type { Cancelled } from '../core/basics/Task';
import type { WorkoutSource } from './WorkoutSource';

export interface SyncFailure {
  readonly kind:
    | 'offline'
    /** The build has no client id. */
    | 'syncUnavailable'
    /** There is no token, or the provider has revoked it. */
    | 'signedOut'
    | 'signInDenied'
    | 'tooManySignIns'
    | 'rateLimited'
    | 'sourceFailed';
}

/** The user's account with a device maker. */
export interface SyncAccount extends WorkoutSource<SyncFailure> {
  /** Whether a token is stored. Sends no request. */
  isConnected(): Promise<boolean>;
  /** Signs in through the system browser. */
  connect(): Promise<Result<void, SyncFailure | Cancelled>>;
  /** Deletes the stored token, even when the provider cannot be reached to revoke it. */
  disconnect(): Promise<void>;
  downloadFile(workoutId: string, signal: AbortSignal): Promise<Result<Uint8Array, SyncFailure>>;
}
