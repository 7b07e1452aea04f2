import type { PickedPhoto } from '../../../ports/Photos';

/** EXIF tags by name, with coordinates in decimal degrees. */
export type ExifTags = Readonly<Record<string, unknown>>;

function readText(value: unknown): string | null {
  return typeof value === 'string' ? value : null;
}

/** iOS gives a magnitude and its hemisphere; Android gives a signed value and the hemisphere too. */
function readCoordinateDeg(value: unknown, hemisphere: unknown, maxDeg: number): number | null {
  if (typeof value !== 'number' || !(Math.abs(value) <= maxDeg)) return null;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(value) : value;
}

export function readExif(tags: ExifTags): Pick<PickedPhoto, 'exifDateTime' | 'exifOffset' | 'position'> {
  const latDeg = readCoordinateDeg(tags.GPSLatitude, tags.GPSLatitudeRef, 90);
  const lonDeg = readCoordinateDeg(tags.GPSLongitude, tags.GPSLongitudeRef, 180);
  // Android's photo picker withholds a position by overwriting it with zeros.
  const hasPosition = latDeg !== null && lonDeg !== null && (latDeg !== 0 || lonDeg !== 0);
  return {
    exifDateTime: readText(tags.DateTimeOriginal),
    exifOffset: readText(tags.OffsetTimeOriginal),
    position: hasPosition ? { latDeg, lonDeg } : null,
  };
}
