import type { PixelSize } from '../core/basics/frameGeometry';
import type { Result } from '../core/basics/Result';
import type { LatLon } from '../core/geo/LatLon';

/** The size is that of the upright picture. */
export interface PickedPhoto extends PixelSize {
  readonly uri: string;
  /** EXIF DateTimeOriginal, as written: `YYYY:MM:DD HH:MM:SS` in the camera's local time. */
  readonly exifDateTime: string | null;
  /** EXIF OffsetTimeOriginal, as written: `+HH:MM`. */
  readonly exifOffset: string | null;
  readonly position: LatLon | null;
}

export interface PhotoFailure {
  readonly kind: 'unreadable';
}

export interface PhotoCrop extends PixelSize {
  readonly xPx: number;
  readonly yPx: number;
}

export interface Photos {
  /** Opens the system picker, which needs no library access. Resolves to an empty list when the user cancels. */
  pickPhotos(maxCount: number): Promise<Result<PickedPhoto, PhotoFailure>[]>;
  /** An upright JPEG without EXIF, cropped first and then scaled down to at most `maxSidePx`. */
  encodeJpeg(
    photo: PickedPhoto,
    options: { readonly maxSidePx: number; readonly crop?: PhotoCrop },
  ): Promise<Result<Uint8Array, PhotoFailure>>;
}
