import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../../../ports/Sharing';

export function createSharing(): Sharing {
  let pendingShare: Promise<void> | null = null;
  return {
    shareVideo(fileUri) {
      // Android rejects a second request while its chooser is open, as after a double tap.
      pendingShare ??= shareAsync(fileUri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4' }).finally(() => {
        pendingShare = null;
      });
      return pendingShare;
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
