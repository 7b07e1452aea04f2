import type { RangeReader } from '../core/formats/exceedsPointLimit';

/** A file from outside the app. Its name and content are untrusted. */
export interface PickedFile {
  readonly name: string;
  /** Null when the source does not say. */
  readonly sizeBytes: number | null;
  /** Call it once: a temporary copy is deleted afterwards. Rejects when the file cannot be read. */
  readBytes(): Promise<Uint8Array>;
  /** Reads a part of the file, before `readBytes`. Absent when the content is already in memory. */
  readonly readRange?: RangeReader;
}

export interface FilePicker {
  /** Resolves to an empty list when the user cancels. Several workouts may be picked, but one song. */
  pickFiles(kind: 'workout' | 'song'): Promise<PickedFile[]>;
}
