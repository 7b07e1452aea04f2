import { lerp } from '../../basics/interpolation';
import type { VideoS } from '../../basics/units';
import { ORIGIN } from '../../overlay/boxes';
import type { Pen } from '../../overlay/Pen';
import type { AthleteFrame } from '../AthleteFrame';
import { paintSoftShadow, RIM_COLOR } from './markerStyle';

const RIM_RADIUS_U = 2.3;
const CORE_RADIUS_U = 1.6;
/** Sets a pale core off from the white rim. */
const CORE_EDGE = { stroke: 'rgba(6, 10, 16, 0.3)', strokeWidthU: 0.2 };
const PULSE_RADIUS_U = 6;
const PULSE_PERIOD_S = 1.6;

export function paintDot(pen: Pen, { marker }: AthleteFrame, videoS: VideoS): void {
  const remaining = 1 - ((videoS / PULSE_PERIOD_S) % 1);
  const pulseRadiusU = lerp(PULSE_RADIUS_U, CORE_RADIUS_U, remaining ** 2);
  pen.withOpacity(0.8 * remaining ** 1.5, () => {
    pen.drawEllipse(ORIGIN, pulseRadiusU, pulseRadiusU, {
      fill: 'rgba(255, 255, 255, 0.4)',
      stroke: RIM_COLOR,
      strokeWidthU: 0.25,
    });
  });
  paintSoftShadow(pen, { xU: 0, yU: 0.3 }, 3.1, 3.1);
  pen.drawEllipse(ORIGIN, RIM_RADIUS_U, RIM_RADIUS_U, { fill: RIM_COLOR });
  pen.drawEllipse(ORIGIN, CORE_RADIUS_U, CORE_RADIUS_U, { fill: marker.color, ...CORE_EDGE });
}
