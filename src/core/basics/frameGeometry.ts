export const ASPECTS = ['9:16', '16:9', '1:1', '4:5'] as const;
export type Aspect = (typeof ASPECTS)[number];

/** Width divided by height. */
export const ASPECT_RATIOS: Readonly<Record<Aspect, number>> = {
  '9:16': 9 / 16,
  '16:9': 16 / 9,
  '1:1': 1,
  '4:5': 4 / 5,
};

/** `U` is 1% of the frame's short side, measured from the top left corner, so one layout serves every resolution. */
export const SHORT_SIDE_U = 100;

export interface Point {
  readonly xU: number;
  readonly yU: number;
}

export interface Size {
  readonly widthU: number;
  readonly heightU: number;
}

export interface Box extends Point, Size {}

export interface PixelSize {
  readonly widthPx: number;
  readonly heightPx: number;
}

export function getFrameSize(aspect: Aspect): Size {
  const ratio = ASPECT_RATIOS[aspect];
  return { widthU: SHORT_SIDE_U * Math.max(1, ratio), heightU: SHORT_SIDE_U / Math.min(1, ratio) };
}

/** Both sides are even, as H.264 requires. */
export function getPixelSize(aspect: Aspect, shortSidePx: number): PixelSize {
  const { widthU, heightU } = getFrameSize(aspect);
  const toEvenPx = (lengthU: number) => 2 * Math.round((lengthU * shortSidePx) / SHORT_SIDE_U / 2);
  return { widthPx: toEvenPx(widthU), heightPx: toEvenPx(heightU) };
}
