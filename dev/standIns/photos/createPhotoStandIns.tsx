import { createBrowserPhotos } from './createBrowserPhotos';

/** The browser's file dialog plays the photo picker, so there is nothing to control. */
export function createPhotoStandIns() {
  return { ports: { photos: createBrowserPhotos() }, controls: {}, Panel: () => null };
}
