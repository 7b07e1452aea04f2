import { describe, expect, test, vi } from 'vitest';
import {
  createExportStandInPorts,
  createExportStandInState,
} from '../../dev/standIns/export/createExportStandInPorts';
import { createSharing } from '../../src/adapters/phone/export/createSharing';

const FILE_URI = 'file:///app/video.mp4';
const phone = vi.hoisted(() => ({}));

vi.mock('expo-sharing', () => ({
  async shareAsync(url) {
    if (phone.isSharing) throw new Error('Another share request is being processed now.');
    phone.isSharing = true;
    phone.sharedUri = await url;
    phone.isSharing = false;
  },
}));
vi.mock('expo-clipboard', () => ({
  async setStringAsync(text) {
    phone.clipboardText = text;
    return true;
  },
}));

function createPhoneSubject() {
  Object.assign(phone, { sharedUri: null, clipboardText: '' });
  return {
    sharing: createSharing(),
    getSharedUri: () => phone.sharedUri,
    getClipboardText: () => phone.clipboardText,
  };
}

function createStandInSubject() {
  const state = createExportStandInState();
  const { sharing } = createExportStandInPorts(state, {});
  return { sharing, getSharedUri: state.sharedUri.get, getClipboardText: state.clipboardText.get };
}

describe.each([
  { name: 'the stand-in', createSubject: createStandInSubject },
  { name: 'the phone adapter', createSubject: createPhoneSubject },
])('Sharing: $name', ({ createSubject }) => {
  test('a video reaches the share sheet, even after a double tap', async () => {
    const { sharing, getSharedUri } = createSubject();
    await Promise.all([sharing.shareVideo(FILE_URI), sharing.shareVideo(FILE_URI)]);
    expect(getSharedUri()).toBe(FILE_URI);
  });

  test('text reaches the clipboard unchanged', async () => {
    const { sharing, getClipboardText } = createSubject();
    await sharing.copyText('<b>Run</b> 🏃\n5 km');
    expect(getClipboardText()).toBe('<b>Run</b> 🏃\n5 km');
  });
});
