import type { Result } from '../core/basics/Result';

export interface DiskFull {
  readonly kind: 'diskFull';
}

export interface FileWriter {
  /** Writes at a byte `position`, which may lie before or beyond the end of the file. */
  writeAt(position: number, bytes: Uint8Array): Promise<Result<void, DiskFull>>;
  close(): Promise<void>;
}

/** The app's private files. Paths are relative, use `/`, and never contain user text. Directories are implicit. */
export interface FileStore {
  writeFile(path: string, bytes: Uint8Array): Promise<Result<void, DiskFull>>;
  /** Creates the file, or truncates it. */
  openWriter(path: string): Promise<Result<FileWriter, DiskFull>>;
  readFile(path: string): Promise<Uint8Array>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** The paths of all files. */
  listFiles(): Promise<string[]>;
  /** A URI that image views, the video player and the system can open. */
  getUri(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}
