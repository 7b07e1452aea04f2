import { describe, expect, test, vi } from 'vitest';
import { createObservable } from '../../dev/standIns/createObservable';
import {
  createExportStandInPorts,
  createExportStandInState,
} from '../../dev/standIns/export/createExportStandInPorts';
import { createGallery } from '../../src/adapters/phone/export/createGallery';

const FILE_BYTES = 1000;
const phone = vi.hoisted(() => ({}));

vi.mock('expo-media-library', () => {
  async function getPermissionsAsync(writeOnly) {
    if (!writeOnly) throw new Error('the app declares no permission to read the library');
    return { status: phone.status, granted: phone.status === 'granted', canAskAgain: true, expires: 'never' };
  }
  function requestPermissionsAsync(writeOnly) {
    phone.status = phone.allowsGallery ? 'granted' : 'denied';
    return getPermissionsAsync(writeOnly);
  }
  async function create() {
    if (phone.status !== 'granted') throw new Error('FailedToGrantPermissions');
    if (phone.availableDiskSpace < FILE_BYTES) throw new Error('write failed: ENOSPC');
    phone.assetCount++;
  }
  return { getPermissionsAsync, requestPermissionsAsync, Asset: { create } };
});
vi.mock('expo-file-system', () => ({
  Paths: phone,
  File: class {
    size = FILE_BYTES;
  },
}));

function createPhoneSubject({ allowsGallery = true, freeBytes = 1e9 } = {}) {
  Object.assign(phone, {
    allowsGallery,
    availableDiskSpace: freeBytes,
    status: 'undetermined',
    assetCount: 0,
  });
  return { gallery: createGallery(), fileUri: 'file:///app/video.mp4', countFiles: () => phone.assetCount };
}

function createStandInSubject({ allowsGallery = true, freeBytes = 1e9 } = {}) {
  const state = createExportStandInState();
  state.allowsGallery.set(allowsGallery);
  return {
    gallery: createExportStandInPorts(state, { freeBytes: createObservable(freeBytes) }).gallery,
    fileUri: URL.createObjectURL(new Blob([new Uint8Array(FILE_BYTES)], { type: 'video/mp4' })),
    countFiles: () => state.galleryFiles.get().length,
  };
}

describe.each([
  { name: 'the stand-in', createSubject: createStandInSubject },
  { name: 'the phone adapter', createSubject: createPhoneSubject },
])('Gallery: $name', ({ createSubject }) => {
  test.each([true, false])('the request resolves to %s when that is the answer', async (allowsGallery) => {
    expect(await createSubject({ allowsGallery }).gallery.requestAddAccess()).toBe(allowsGallery);
  });

  test('a file is added once access is granted', async () => {
    const { gallery, fileUri, countFiles } = createSubject();
    await gallery.requestAddAccess();
    expect(await gallery.addFile(fileUri)).toEqual({ ok: true });
    expect(countFiles()).toBe(1);
  });

  test('adding never prompts for access', async () => {
    const { gallery, fileUri } = createSubject();
    expect(await gallery.addFile(fileUri)).toEqual({ ok: false, failure: { kind: 'denied' } });
  });

  test('a file that does not fit fails with diskFull', async () => {
    const { gallery, fileUri } = createSubject({ freeBytes: FILE_BYTES - 1 });
    await gallery.requestAddAccess();
    expect(await gallery.addFile(fileUri)).toEqual({ ok: false, failure: { kind: 'diskFull' } });
  });
});
