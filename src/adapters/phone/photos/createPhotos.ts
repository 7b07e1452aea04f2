import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { limitPixelSize } from '../../../core/basics/limitPixelSize';
import { fail, succeed, type Result } from '../../../core/basics/Result';
import type { PhotoFailure, Photos, PickedPhoto } from '../../../ports/Photos';
import { readExif } from './readExif';

const JPEG_QUALITY = 0.9;
/** Decoding a 200-megapixel photo whole would take 800 MB, so it is decoded at this multiple of the size needed. */
const DECODE_MARGIN = 2;
const UNREADABLE = fail({ kind: 'unreadable' });

function toPickedPhoto({ uri, width, height, exif }: ImagePickerAsset): Result<PickedPhoto, PhotoFailure> {
  // A file that cannot be decoded has a size of 0 on iOS and of -1 on Android.
  if (!(width > 0 && height > 0)) return UNREADABLE;
  return succeed({ uri, widthPx: width, heightPx: height, ...readExif(exif ?? {}) });
}

const pickPhotos: Photos['pickPhotos'] = async (maxCount) => {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      // At full quality the picker copies the file instead of decoding and compressing it.
      quality: 1,
      exif: true,
    });
    return (assets ?? []).map(toPickedPhoto);
  } catch {
    // One photo that cannot be loaded, such as one in iCloud while offline, rejects the whole selection.
    return [UNREADABLE];
  }
};

const encodeJpeg: Photos['encodeJpeg'] = async (
  photo,
  { maxSidePx, crop = { ...photo, xPx: 0, yPx: 0 } },
) => {
  const nativeObjects: { release(): void }[] = [];
  function releaseLater<NativeObject extends { release(): void }>(nativeObject: NativeObject): NativeObject {
    nativeObjects.push(nativeObject);
    return nativeObject;
  }

  try {
    const output = limitPixelSize(crop, maxSidePx);
    const decodeScale = Math.min(1, (DECODE_MARGIN * output.widthPx) / crop.widthPx);
    const decodeSidePx = Math.ceil(decodeScale * Math.max(photo.widthPx, photo.heightPx));
    const loader = releaseLater(
      ImageManipulator.manipulate(photo.uri, { maxWidth: decodeSidePx, maxHeight: decodeSidePx }),
    );
    const decoded = releaseLater(await loader.renderAsync());

    const scaleX = (lengthPx: number) => Math.floor((lengthPx * decoded.width) / photo.widthPx);
    const scaleY = (lengthPx: number) => Math.floor((lengthPx * decoded.height) / photo.heightPx);
    const editor = releaseLater(ImageManipulator.manipulate(decoded))
      .crop({
        originX: scaleX(crop.xPx),
        originY: scaleY(crop.yPx),
        width: scaleX(crop.widthPx),
        height: scaleY(crop.heightPx),
      })
      .resize({ width: output.widthPx, height: output.heightPx });
    const edited = releaseLater(await editor.renderAsync());

    const file = new File((await edited.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri);
    const bytes = await file.bytes();
    file.delete();
    return succeed(bytes);
  } catch {
    return UNREADABLE;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
};

export function createPhotos(): Photos {
  return { pickPhotos, encodeJpeg };
}
