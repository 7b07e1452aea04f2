import type { Pen } from '../../overlay/Pen';
import type { AthleteFrame } from '../AthleteFrame';
import { ORIGIN, paintSoftShadow, RIM_COLOR } from './markerStyle';

const ARROW = 'M0 -3.7L2.9 3L0 1.5L-2.9 3Z';
const RIGHT_FACET = 'M0 -3.7L2.9 3L0 1.5Z';

export function paintArrow(pen: Pen, { marker, screenHeadingDeg }: AthleteFrame): void {
  paintSoftShadow(pen, ORIGIN, 5.6, 5.6);
  pen.withTransform({ origin: ORIGIN, rotationDeg: screenHeadingDeg }, () => {
    pen.drawPath(ARROW, { stroke: RIM_COLOR, strokeWidthU: 1.3 });
    pen.drawPath(ARROW, { fill: marker.color });
    pen.drawPath(RIGHT_FACET, { fill: 'rgba(0, 0, 0, 0.2)' });
  });
}
