import { open, readFile, stat } from 'node:fs/promises';
import type { PickedFile } from '../../src/ports/FilePicker';

/** A file on this computer, as the picker would deliver it. */
export async function openLocalFile(filePath: string): Promise<PickedFile> {
  return {
    name: filePath,
    sizeBytes: (await stat(filePath).catch(() => null))?.size ?? null,
    readBytes: () => readFile(filePath),
    async readRange(offset, byteCount) {
      const handle = await open(filePath);
      const { buffer, bytesRead } = await handle
        .read(new Uint8Array(byteCount), 0, byteCount, offset)
        .finally(() => handle.close());
      return buffer.subarray(0, bytesRead);
    },
  };
}
