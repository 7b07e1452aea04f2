import type { CameraSpec } from './Flight';

/** How far from north the camera may face. Baked map labels are hard to read beyond 60°. */
export const MAX_HEADINGS_DEG: Readonly<Record<CameraSpec['heading'], number>> = {
  free: Infinity,
  nearNorth: 58,
  north: 0,
};
