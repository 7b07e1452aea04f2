import exifr from 'exifr';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { describePhotosContract } from './describePhotosContract';

const cacheFiles = new Map();
const launchImageLibraryAsync = vi.fn();

function writeCacheFile(bytes) {
  const uri = `file:///cache/${crypto.randomUUID()}`;
  cacheFiles.set(uri, bytes);
  return uri;
}

/** expo-image-manipulator's context, played by sharp. It applies the EXIF orientation while it loads. */
function manipulate(source, { maxWidth, maxHeight } = {}) {
  const image =
    typeof source === 'string'
      ? sharp(cacheFiles.get(source))
          .autoOrient()
          .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
      : sharp(source.bytes);
  const context = {
    crop({ originX, originY, width, height }) {
      image.extract({ left: originX, top: originY, width, height });
      return context;
    },
    resize({ width, height }) {
      image.resize(width, height, { fit: 'fill' });
      return context;
    },
    async renderAsync() {
      const { data, info } = await image.png().toBuffer({ resolveWithObject: true });
      const saveAsync = async ({ format }) => ({
        uri: writeCacheFile(await sharp(data).toFormat(format).toBuffer()),
      });
      return { bytes: data, width: info.width, height: info.height, saveAsync, release() {} };
    },
    release() {},
  };
  return context;
}

vi.doMock('expo-image-picker', () => ({ launchImageLibraryAsync }));
vi.doMock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
}));
vi.doMock('expo-file-system', () => ({
  File: class {
    constructor(readonly uri) {}
    bytes = async () => cacheFiles.get(this.uri);
    delete = () => cacheFiles.delete(this.uri);
  },
}));
const { createPhotos } = await import('../../src/adapters/phone/photos/createPhotos');
const photos = createPhotos();

const PLATFORMS = {
  iOS: {
    undecodedSidePx: 0,
    toExif: ({ latitude, longitude, ...tags }) => ({
      ...tags,
      GPSLatitude: Math.abs(latitude),
      GPSLongitude: Math.abs(longitude),
    }),
  },
  // The picker's list of tags for Android lacks OffsetTimeOriginal.
  Android: {
    undecodedSidePx: -1,
    toExif: ({ latitude, longitude, OffsetTimeOriginal, ...tags }) => ({
      ...tags,
      GPSLatitude: latitude,
      GPSLongitude: longitude,
    }),
  },
};

for (const [name, { undecodedSidePx, toExif }] of Object.entries(PLATFORMS)) {
  async function toAsset(bytes) {
    const uri = writeCacheFile(bytes);
    const metadata = await sharp(bytes)
      .metadata()
      .catch(() => null);
    if (!metadata) return { uri, width: undecodedSidePx, height: undecodedSidePx, exif: null };
    return {
      uri,
      ...metadata.autoOrient,
      exif: metadata.exif ? toExif(await exifr.parse(bytes, { reviveValues: false })) : {},
    };
  }

  async function pickFiles(files) {
    const assets = files.length > 0 ? await Promise.all(files.map(toAsset)) : null;
    launchImageLibraryAsync.mockResolvedValue({ canceled: assets === null, assets });
    return photos.pickPhotos(5);
  }

  describePhotosContract(
    `the phone adapter on ${name}`,
    { ...photos, pickFiles },
    { reportsOffset: name === 'iOS' },
  );
}

test('a position that Android has zeroed is no position', async () => {
  const exif = { GPSLatitude: 0, GPSLongitude: 0, GPSLatitudeRef: '', GPSLongitudeRef: '' };
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.jpg', width: 4, height: 3, exif }],
  });
  expect(await photos.pickPhotos(1)).toMatchObject([{ value: { position: null } }]);
});

test('a picker that rejects gives an unreadable photo', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));
  expect(await photos.pickPhotos(1)).toEqual([{ ok: false, failure: { kind: 'unreadable' } }]);
});
