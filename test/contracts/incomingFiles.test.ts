import { getDocumentAsync } from 'expo-document-picker';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createSharedFilesStandIn } from '../../dev/standIns/import/createSharedFilesStandIn';
import { createFilePicker } from '../../src/adapters/phone/import/createFilePicker';
import { createSharedFiles } from '../../src/adapters/phone/import/createSharedFiles';

const phone = vi.hoisted(() => ({}));
beforeEach(
  () => void Object.assign(phone, { files: new Map(), payloads: [], initialUrl: null, listeners: {} }),
);

vi.mock('react-native', () => {
  const addEventListener = (name, listener) => (phone.listeners[name] = listener);
  return {
    AppState: { addEventListener },
    Linking: { addEventListener, getInitialURL: async () => phone.initialUrl },
  };
});
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-sharing', () => ({
  getSharedPayloads: () => phone.payloads,
  clearSharedPayloads: () => phone.payloads.splice(0).forEach(({ value }) => phone.files.delete(value)),
}));
vi.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  File: class {
    constructor(uri) {
      Object.assign(this, { uri, name: uri.split('/').at(-1), size: phone.files.get(uri)?.length ?? 0 });
    }
    bytes = async () => Buffer.from(phone.files.get(this.uri));
    delete = () => phone.files.delete(this.uri);
    open() {
      const readBytes = async (byteCount) =>
        (await this.bytes()).subarray(handle.offset, handle.offset + byteCount);
      const handle = { offset: 0, readBytes, close() {} };
      return handle;
    }
  },
}));

const readFiles = (files) =>
  Promise.all(files.map(async (file) => [file.name, Buffer.from(await file.readBytes()).toString()]));

function collectFiles(port) {
  const files = [];
  port.subscribe((shared) => files.push(...shared));
  return files;
}

function stageShare(name, content) {
  const uri = `content://provider/${name}`;
  phone.files.set(uri, content);
  phone.payloads.push({ value: uri, shareType: 'text', mimeType: 'text/xml' });
  return 'flyover://expo-sharing';
}

function stageOpenWith(name, content) {
  const uri = `file:///app/Documents/Inbox/${name}`;
  phone.files.set(uri, content);
  return uri;
}

const createPhoneSubject = (stageFile) => (launchFile) => {
  phone.initialUrl = launchFile && stageFile(...launchFile);
  return {
    port: createSharedFiles(),
    sendFile(name, content) {
      phone.listeners.url({ url: stageFile(name, content) });
      phone.listeners.change('active');
    },
  };
};

function createStandInSubject(launchFile) {
  const { port, shareFiles } = createSharedFilesStandIn(
    Promise.resolve(launchFile ? [new File([launchFile[1]], launchFile[0])] : []),
  );
  return { port, sendFile: (name, content) => shareFiles([new File([content], name)]) };
}

describe.each([
  ['the stand-in', createStandInSubject],
  ['the share sheet', createPhoneSubject(stageShare)],
  ['"Open with"', createPhoneSubject(stageOpenWith)],
])('shared files from %s', (_name, createSubject) => {
  test('include the file that launched the app', async () => {
    const files = collectFiles(createSubject(['a.gpx', 'first']).port);
    await expect.poll(() => readFiles(files)).toEqual([['a.gpx', 'first']]);
  });

  test('arrive once each while the app runs', async () => {
    const { port, sendFile } = createSubject(null);
    const files = collectFiles(port);
    sendFile('a.gpx', 'first');
    await expect.poll(() => files).not.toEqual([]);
    sendFile('b.gpx', 'second');
    await expect
      .poll(() => readFiles(files))
      .toEqual([
        ['a.gpx', 'first'],
        ['b.gpx', 'second'],
      ]);
  });
});

test("the phone deletes iOS's copy of an opened file", async () => {
  collectFiles(createPhoneSubject(stageOpenWith)(['a.gpx', 'first']).port);
  await expect.poll(() => phone.files.size).toBe(0);
});

test('a shared URI whose grant has expired arrives as a file that cannot be read', async () => {
  phone.initialUrl = 'content://provider/expired';
  const files = collectFiles(createSharedFiles());
  await expect.poll(() => files).toHaveLength(1);
  await expect(files[0].readBytes()).rejects.toThrow();
});

describe("the phone's file picker", () => {
  test('takes any type, since Android gives GPX a generic one', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await createFilePicker().pickFiles('workout');
    expect(getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: '*/*', multiple: true }),
    );
  });

  test('gives no files when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await createFilePicker().pickFiles('workout')).toEqual([]);
  });

  test('reads a range of a file', async () => {
    phone.files.set('file:///cache/1', 'content');
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'a.gpx', uri: 'file:///cache/1' }],
    });
    const [file] = await createFilePicker().pickFiles('workout');
    expect((await file.readRange(3, 2)).toString()).toBe('te');
  });

  test('leaves no copy of a file that was read', async () => {
    phone.files.set('file:///cache/1', 'content');
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'a.gpx.xml', uri: 'file:///cache/1' }],
    });
    expect(await readFiles(await createFilePicker().pickFiles('workout'))).toEqual([
      ['a.gpx.xml', 'content'],
    ]);
    expect(phone.files.size).toBe(0);
  });
});
