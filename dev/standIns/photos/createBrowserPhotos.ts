// The full build has a dynamic import that Metro rejects; this one reads JPEG and HEIC.
import exifr from 'exifr/dist/lite.esm.mjs';
import { readExif, type ExifTags } from '../../../src/adapters/phone/photos/readExif';
import { limitPixelSize } from '../../../src/core/basics/limitPixelSize';
import { fail, succeed } from '../../../src/core/basics/Result';
import type { PhotoCrop, Photos, PickedPhoto } from '../../../src/ports/Photos';

const JPEG_QUALITY = 0.9;

function pickImageFiles(maxCount: number): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      multiple: maxCount > 1,
      accept: 'image/*',
    });
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []).slice(0, maxCount));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

async function readTags(file: File): Promise<ExifTags> {
  // It rejects a format that it does not know, such as PNG.
  const tags = (await exifr.parse(file, { reviveValues: false }).catch(() => undefined)) as
    ExifTags | undefined;
  return { ...tags, GPSLatitude: tags?.latitude, GPSLongitude: tags?.longitude };
}

async function readPhoto(file: File): Promise<PickedPhoto> {
  const image = await createImageBitmap(file);
  const size = { widthPx: image.width, heightPx: image.height };
  image.close();
  return { uri: URL.createObjectURL(file), ...size, ...readExif(await readTags(file)) };
}

async function encodeRegion(uri: string, crop: PhotoCrop, maxSidePx: number): Promise<Uint8Array> {
  const { widthPx, heightPx } = limitPixelSize(crop, maxSidePx);
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`no 2D context for a canvas of ${widthPx}x${heightPx} px`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, crop.xPx, crop.yPx, crop.widthPx, crop.heightPx, 0, 0, widthPx, heightPx);
  image.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

function toResult<Value>(promise: Promise<Value>) {
  return promise.then(
    (value) => succeed(value),
    () => fail({ kind: 'unreadable' }),
  );
}

export function createBrowserPhotos(): Photos {
  return {
    pickPhotos: async (maxCount) =>
      Promise.all((await pickImageFiles(maxCount)).map((file) => toResult(readPhoto(file)))),
    encodeJpeg: (photo, { maxSidePx, crop = { ...photo, xPx: 0, yPx: 0 } }) =>
      toResult(encodeRegion(photo.uri, crop, maxSidePx)),
  };
}
