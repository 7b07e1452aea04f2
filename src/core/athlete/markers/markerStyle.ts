import type { Point } from '../../basics/frameGeometry';
import type { Pen } from '../../overlay/Pen';

export const RIM_COLOR = '#FFFFFF';
export const SHADOW_LAYER_COLOR = 'rgba(6, 10, 16, 0.1)';

const SHADOW_LAYER_SCALES = [1, 0.92, 0.84, 0.76];

/** Stacked translucent ellipses stand in for a blur, which the canvas on iOS lacks. */
export function paintSoftShadow(pen: Pen, center: Point, radiusXU: number, radiusYU: number): void {
  for (const scale of SHADOW_LAYER_SCALES) {
    pen.drawEllipse(center, radiusXU * scale, radiusYU * scale, { fill: SHADOW_LAYER_COLOR });
  }
}
