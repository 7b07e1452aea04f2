import { ORIGIN } from '../../overlay/boxes';
import type { Pen } from '../../overlay/Pen';
import type { AthleteFrame } from '../AthleteFrame';
import { RIM_COLOR, SHADOW_LAYER_COLOR } from './markerStyle';

const ARROW = 'M0 -3.7L2.9 3L0 1.5L-2.9 3Z';
const RIGHT_FACET = 'M0 -3.7L2.9 3L0 1.5Z';
const SHADOW_WIDTHS_U = [2.8, 2.3, 1.8];

export function paintArrow(pen: Pen, { marker, screenHeadingDeg }: AthleteFrame): void {
  pen.withTransform({ origin: ORIGIN, rotationDeg: screenHeadingDeg }, () => {
    for (const strokeWidthU of SHADOW_WIDTHS_U)
      pen.drawPath(ARROW, { stroke: SHADOW_LAYER_COLOR, strokeWidthU });
    pen.drawPath(ARROW, { stroke: RIM_COLOR, strokeWidthU: 1.3 });
    pen.drawPath(ARROW, { fill: marker.color });
    pen.drawPath(RIGHT_FACET, { fill: 'rgba(0, 0, 0, 0.2)' });
  });
}
