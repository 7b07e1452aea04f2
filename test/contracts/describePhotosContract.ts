import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import type { Photos } from '../../src/ports/Photos';

/** `pickFiles` plays a user who chooses `files` in the picker; an empty list cancels. */
interface PhotosUnderTest extends Pick<Photos, 'encodeJpeg'> {
  pickFiles(files: Buffer[]): ReturnType<Photos['pickPhotos']>;
}

const UPRIGHT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
  <rect width="600" height="400" fill="red"/><rect y="400" width="600" height="400" fill="blue"/></svg>`;

/** Red above blue, stored on its side as a phone's camera stores it, and taken in Rio de Janeiro. */
async function buildCameraPhoto(): Promise<Buffer> {
  const sideways = await sharp(Buffer.from(UPRIGHT_SVG)).rotate(-90).png().toBuffer();
  return sharp(sideways)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD2: { DateTimeOriginal: '2026:05:17 09:30:15', OffsetTimeOriginal: '-03:00' },
      IFD3: {
        GPSLatitudeRef: 'S',
        GPSLatitude: '22/1 45/1 0/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '43/1 15/1 0/1',
      },
    })
    .jpeg()
    .toBuffer();
}

export function describePhotosContract(name: string, photos: PhotosUnderTest, { reportsOffset = true } = {}) {
  async function encodeCameraPhoto(options) {
    const [picked] = await photos.pickFiles([await buildCameraPhoto()]);
    return sharp((await photos.encodeJpeg(picked.value, options)).value);
  }

  describe(name, () => {
    test('a cancelled picker gives no photos', async () => {
      expect(await photos.pickFiles([])).toEqual([]);
    });

    test('a photo has its upright size, its time and its signed position', async () => {
      const [picked] = await photos.pickFiles([await buildCameraPhoto()]);
      expect(picked.value).toMatchObject({
        widthPx: 600,
        heightPx: 800,
        exifDateTime: '2026:05:17 09:30:15',
        exifOffset: reportsOffset ? '-03:00' : null,
        position: { latDeg: -22.75, lonDeg: -43.25 },
      });
    });

    test('a screenshot has no time or position', async () => {
      const [picked] = await photos.pickFiles([await sharp(Buffer.from(UPRIGHT_SVG)).png().toBuffer()]);
      expect(picked.value).toMatchObject({ exifDateTime: null, exifOffset: null, position: null });
    });

    test('a corrupt file is unreadable, and the photo beside it is kept', async () => {
      const picked = await photos.pickFiles([Buffer.from('not a picture'), await buildCameraPhoto()]);
      expect(picked).toMatchObject([{ failure: { kind: 'unreadable' } }, { ok: true }]);
    });

    test('a JPEG is upright and scaled down to maxSidePx', async () => {
      const jpeg = await encodeCameraPhoto({ maxSidePx: 200 });
      expect(await jpeg.metadata()).toMatchObject({ format: 'jpeg', width: 150, height: 200 });
    });

    test('a JPEG is never scaled up', async () => {
      const jpeg = await encodeCameraPhoto({ maxSidePx: 5000 });
      expect(await jpeg.metadata()).toMatchObject({ width: 600, height: 800 });
    });

    test('a JPEG has no EXIF', async () => {
      const jpeg = await encodeCameraPhoto({ maxSidePx: 5000 });
      expect((await jpeg.metadata()).exif).toBeUndefined();
    });

    test('a crop is measured in the upright photo', async () => {
      const jpeg = await encodeCameraPhoto({
        maxSidePx: 50,
        crop: { xPx: 250, yPx: 450, widthPx: 350, heightPx: 350 },
      });
      const [red, , blue] = (await jpeg.stats()).channels;
      expect(red.max).toBeLessThan(10);
      expect(blue.min).toBeGreaterThan(245);
    });
  });
}
