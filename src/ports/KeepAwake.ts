export interface KeepAwake {
  /** The screen stays on while any lock is held. Returns the function that releases this one. */
  acquireLock(): () => void;
}
