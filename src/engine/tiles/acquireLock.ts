/** The holder may be a page that the system has suspended. */
const LOCK_TIMEOUT_MS = 5_000;

/**
 * Takes a lock that all pages of the origin share, and resolves to the function that releases it. The lock is
 * advisory: after `LOCK_TIMEOUT_MS`, or where Web Locks are denied, the caller proceeds without it.
 */
export function acquireLock(name: string): Promise<() => void> {
  return new Promise<() => void>((resolve, reject) => {
    const holdUntilReleased = () => new Promise<void>((releaseLock) => resolve(releaseLock));
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, holdUntilReleased)
      .catch(reject);
  }).catch(() => () => undefined);
}
