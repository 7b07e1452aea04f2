import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createFileStoreStandIn } from '../../dev/standIns/base/createFileStoreStandIn';

// The adapter runs on the library's own JavaScript, over the library's own mock of its native module.
vi.stubGlobal('expo', { SharedObject: class {} });
const nativeModule = await import('../../node_modules/expo-file-system/mocks/FileSystem');
const disk = { ...nativeModule, availableDiskSpace: 0 };
vi.doMock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.doMock('expo-modules-core', () => ({}));
vi.doMock('../../node_modules/expo-file-system/src/ExpoFileSystem', () => ({ default: disk }));
vi.doMock('expo-file-system', () => import('../../node_modules/expo-file-system/src/index'));
const { createFileStore } = await import('../../src/adapters/phone/base/createFileStore');

function fillDisk() {
  const localizedError = new Error('Die Datei konnte nicht gesichert werden');
  disk.availableDiskSpace = 1;
  vi.spyOn(nativeModule.FileSystemFile.prototype, 'write').mockRejectedValue(localizedError);
  vi.spyOn(nativeModule.FileSystemFileHandle.prototype, 'writeBytes').mockRejectedValue(localizedError);
}

describe.each([
  ['stand-in', () => createFileStoreStandIn(new Map(), () => disk.availableDiskSpace)],
  ['expo-file-system', createFileStore],
])('FileStore: %s', (_name, createStore) => {
  let files;
  beforeEach(() => {
    nativeModule.__resetMockFileSystem();
    disk.availableDiskSpace = 1e10;
    files = createStore();
  });
  afterEach(() => vi.restoreAllMocks());

  test('reads the last bytes that were written to a path', async () => {
    await files.writeFile('a/b/c.jpg', Uint8Array.of(1, 2, 3));
    await files.writeFile('a/b/c.jpg', Uint8Array.of(4));
    expect(await files.readFile('a/b/c.jpg')).toEqual(Uint8Array.of(4));
  });

  test('rejects reading a file that does not exist', async () => {
    await expect(files.readFile('a/missing.jpg')).rejects.toThrow();
  });

  test('lists no file on a fresh install', async () => {
    expect(await files.listFiles()).toEqual([]);
  });

  test('lists files in nested directories by their relative paths', async () => {
    await files.writeFile('a/b/c.jpg', Uint8Array.of(1));
    await files.writeFile('d/e.jpg', Uint8Array.of(1));
    expect((await files.listFiles()).sort()).toEqual(['a/b/c.jpg', 'd/e.jpg']);
  });

  test('deletes one file, and ignores a repeated deletion', async () => {
    await files.writeFile('a/b.jpg', Uint8Array.of(1));
    await files.writeFile('a/c.jpg', Uint8Array.of(1));
    await files.deleteFile('a/b.jpg');
    await files.deleteFile('a/b.jpg');
    expect(await files.listFiles()).toEqual(['a/c.jpg']);
  });

  test('applies overlapping writes in call order, each at its position', async () => {
    const { value: writer } = await files.openWriter('a/video.mp4');
    await Promise.all([
      writer.writeAt(0, Uint8Array.of(1, 2)),
      writer.writeAt(2, Uint8Array.of(3)),
      writer.writeAt(1, Uint8Array.of(9)),
    ]);
    await writer.close();
    expect(await files.readFile('a/video.mp4')).toEqual(Uint8Array.of(1, 9, 3));
  });

  test('truncates the file that a writer opens', async () => {
    await files.writeFile('a/video.mp4', Uint8Array.of(1, 2, 3));
    await (await files.openWriter('a/video.mp4')).value.close();
    expect(await files.readFile('a/video.mp4')).toHaveLength(0);
  });

  test('leaves no partial file when the disk is full', async () => {
    fillDisk();
    expect((await files.writeFile('a/b.jpg', Uint8Array.of(1, 2))).failure).toEqual({ kind: 'diskFull' });
    expect(await files.listFiles()).toEqual([]);
  });

  test('reports a disk that fills while a writer is open', async () => {
    const { value: writer } = await files.openWriter('a/video.mp4');
    fillDisk();
    expect((await writer.writeAt(0, Uint8Array.of(1, 2))).failure).toEqual({ kind: 'diskFull' });
  });
});
