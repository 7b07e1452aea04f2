export interface Picture {
  readonly widthPx: number;
  readonly heightPx: number;
  readonly rgba: Uint8Array;
}

/** Edges as fractions of the picture's width and height. The default is the whole picture. */
export interface Region {
  readonly left?: number;
  readonly top?: number;
  readonly right?: number;
  readonly bottom?: number;
}

const CHANNELS = [0, 1, 2];

function listPixelOffsets(
  { widthPx, heightPx }: Picture,
  { left = 0, top = 0, right = 1, bottom = 1 }: Region,
) {
  const offsets = [];
  for (let row = Math.floor(top * heightPx); row < bottom * heightPx; row++) {
    for (let column = Math.floor(left * widthPx); column < right * widthPx; column++) {
      offsets.push(4 * (row * widthPx + column));
    }
  }
  return offsets;
}

const getMean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Red, green and blue, each 0..255. */
export function getMeanColor(picture: Picture, region: Region = {}): number[] {
  const offsets = listPixelOffsets(picture, region);
  return CHANNELS.map((channel) => getMean(offsets.map((offset) => picture.rgba[offset + channel])));
}

/** The mean absolute difference of a colour channel, 0..255, between two pictures of one size. */
export function getMeanDifference(first: Picture, second: Picture, region: Region = {}): number {
  const indices = listPixelOffsets(first, region).flatMap((offset) =>
    CHANNELS.map((channel) => offset + channel),
  );
  return getMean(indices.map((index) => Math.abs(first.rgba[index] - second.rgba[index])));
}

export function flipVertically(picture: Picture): Picture {
  const rowBytes = 4 * picture.widthPx;
  const rgba = new Uint8Array(picture.rgba.length);
  for (let row = 0; row < picture.heightPx; row++) {
    rgba.set(
      picture.rgba.subarray(row * rowBytes, (row + 1) * rowBytes),
      (picture.heightPx - 1 - row) * rowBytes,
    );
  }
  return { ...picture, rgba };
}
