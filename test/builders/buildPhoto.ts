import sharp from 'sharp';

/** A magenta JPEG, a colour that nothing else in a video has. `takenAt` is an EXIF DateTimeOriginal. */
export function buildPhoto({
  widthPx = 400,
  heightPx = 300,
  orientation = 1,
  takenAt = '',
} = {}): Promise<Buffer> {
  return sharp({ create: { width: widthPx, height: heightPx, channels: 3, background: '#FF00FF' } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD2: takenAt ? { DateTimeOriginal: takenAt } : {} })
    .jpeg()
    .toBuffer();
}
