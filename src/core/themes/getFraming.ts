import { getFrameSize } from '../basics/frameGeometry';
import type { Framing } from '../overlay/Framing';
import type { OverlaySpec } from '../overlay/OverlaySpec';

// SKELETON
export function getFraming(spec: OverlaySpec): Framing {
  const { widthU, heightU } = getFrameSize(spec.aspect);
  const box = { xU: 0.12 * widthU, yU: 0.33 * heightU, widthU: 0.76 * widthU, heightU: 0.3 * heightU };
  return { introRoute: box, athlete: box, outroRoute: box };
}
