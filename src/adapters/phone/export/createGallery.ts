import { File, Paths } from 'expo-file-system';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { fail, succeed } from '../../../core/basics/Result';
import type { Gallery } from '../../../ports/Gallery';

const WRITE_ONLY = true;

export function createGallery(): Gallery {
  return {
    requestAddAccess: async () => (await requestPermissionsAsync(WRITE_ONLY)).granted,

    async addFile(fileUri) {
      if (!(await getPermissionsAsync(WRITE_ONLY)).granted) return fail({ kind: 'denied' });
      // Checked beforehand, because the library reports a full disk only in an error's localized text.
      if (new File(fileUri).size > Paths.availableDiskSpace) return fail({ kind: 'diskFull' });
      await Asset.create(fileUri);
      return succeed();
    },
  };
}
