import { File } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import pLimit from 'p-limit';
import { AppState, Linking } from 'react-native';
import { MAX_FILE_BYTES } from '../../../core/formats/WorkoutFormat';
import type { PickedFile } from '../../../ports/FilePicker';
import type { SharedFiles } from '../../../ports/SharedFiles';

const FILE_URI_PATTERN = /^(file|content):/;
/** Where iOS puts its copy of a file that is opened with the app. */
const INBOX_COPY_PATTERN = /^file:.*\/(Documents\/|tmp\/[^/]+-)Inbox\/[^/]+$/;

/** Reads at once: Android's grant is temporary, and clearing a share deletes its files on iOS. */
async function captureFile(uri: string): Promise<PickedFile> {
  try {
    const file = new File(uri);
    const sizeBytes = file.size;
    // An oversized file is refused by its size, so its content is never needed.
    const bytes = sizeBytes > MAX_FILE_BYTES ? new Uint8Array() : await file.bytes();
    if (INBOX_COPY_PATTERN.test(uri)) file.delete();
    return { name: file.name, sizeBytes, readBytes: () => Promise.resolve(bytes) };
  } catch (cause) {
    return {
      name: '',
      sizeBytes: null,
      readBytes: () => Promise.reject(new Error('reading a shared URI failed', { cause })),
    };
  }
}

/** Some iOS apps share a GPX document as text. */
function captureText(text: string): PickedFile {
  return { name: '', sizeBytes: null, readBytes: () => Promise.resolve(new TextEncoder().encode(text)) };
}

async function takeSharedFiles(): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  // `shareType` is no guide: Android reports a text/xml file as text, with its URI as the value.
  for (const { value } of getSharedPayloads())
    files.push(FILE_URI_PATTERN.test(value) ? await captureFile(value) : captureText(value));
  if (files.length > 0) clearSharedPayloads();
  return files;
}

/** "Open with" arrives as the file's URL. A share arrives as `<scheme>://expo-sharing`, with its files waiting. */
export function createSharedFiles(): SharedFiles {
  return {
    subscribe(listener) {
      // One share raises several events, and only the first may take its files.
      const runExclusively = pLimit(1);
      const handleEvent = (url: string | null | undefined) =>
        runExclusively(async () => {
          const files =
            url && FILE_URI_PATTERN.test(url) ? [await captureFile(url)] : await takeSharedFiles();
          if (files.length > 0) listener(files);
        });
      void Linking.getInitialURL().then(handleEvent);
      Linking.addEventListener('url', ({ url }) => void handleEvent(url));
      // iOS may refuse to let the share extension open the app; the files then wait until the user does.
      AppState.addEventListener('change', (state) => {
        if (state === 'active') void handleEvent(null);
      });
    },
  };
}
