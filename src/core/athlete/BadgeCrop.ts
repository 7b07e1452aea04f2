import type { PixelSize } from '../basics/frameGeometry';
import { clamp } from '../basics/interpolation';

/** The square of a photo that the badge's circle is inscribed in. It always lies within the photo. */
export interface BadgeCrop {
  readonly centerXPx: number;
  readonly centerYPx: number;
  /** At 1 the square spans the photo's short side. */
  readonly zoom: number;
}

/** In diameters of the circle, rightwards and downwards. */
interface CropOffset {
  readonly x: number;
  readonly y: number;
}

export const MAX_BADGE_ZOOM = 8;

export function createBadgeCrop({ widthPx, heightPx }: PixelSize): BadgeCrop {
  return { centerXPx: widthPx / 2, centerYPx: heightPx / 2, zoom: 1 };
}

export function getCropSidePx({ widthPx, heightPx }: PixelSize, zoom: number): number {
  return Math.min(widthPx, heightPx) / zoom;
}

/** Drags the photo by `offset` under the circle. */
export function panCrop(crop: BadgeCrop, photo: PixelSize, offset: CropOffset): BadgeCrop {
  const sidePx = getCropSidePx(photo, crop.zoom);
  return {
    centerXPx: clamp(crop.centerXPx - offset.x * sidePx, sidePx / 2, photo.widthPx - sidePx / 2),
    centerYPx: clamp(crop.centerYPx - offset.y * sidePx, sidePx / 2, photo.heightPx - sidePx / 2),
    zoom: crop.zoom,
  };
}

/** Sets the zoom. The point of the photo at `focus`, measured from the circle's centre, stays where it is. */
export function zoomCrop(
  crop: BadgeCrop,
  photo: PixelSize,
  requestedZoom: number,
  focus: CropOffset = { x: 0, y: 0 },
): BadgeCrop {
  const zoom = clamp(requestedZoom, 1, MAX_BADGE_ZOOM);
  const shift = 1 - zoom / crop.zoom;
  return panCrop({ ...crop, zoom }, photo, { x: focus.x * shift, y: focus.y * shift });
}

/** In whole pixels. */
export function getCropRectangle({ centerXPx, centerYPx, zoom }: BadgeCrop, photo: PixelSize) {
  const sidePx = Math.ceil(getCropSidePx(photo, zoom));
  return {
    xPx: clamp(Math.round(centerXPx - sidePx / 2), 0, photo.widthPx - sidePx),
    yPx: clamp(Math.round(centerYPx - sidePx / 2), 0, photo.heightPx - sidePx),
    widthPx: sidePx,
    heightPx: sidePx,
  };
}
