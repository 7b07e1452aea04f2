import type { PickedFile } from './FilePicker';

/** Files that other apps share to this one, or open with it. */
export interface SharedFiles {
  /** Called once. `listener` also receives the files that launched the app. */
  subscribe(listener: (files: readonly PickedFile[]) => void): void;
}
