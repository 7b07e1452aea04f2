import type { Point } from '../basics/frameGeometry';
import type { LegSport } from '../workout/Workout';
import { ORIGIN } from './boxes';
import type { Pen } from './Pen';

/** Stroked figures that fit a circle of radius 13. */
const PICTOGRAMS: Readonly<Record<LegSport, { head: Point; body: string; details?: string }>> = {
  run: {
    head: { xU: 3.6, yU: -8 },
    body: 'M1.6 -4L-1 1.4L3.4 4.4L2 9.4M-1 1.4L-3.4 5.6L-8.4 5.4M-5.4 -1.6L-3 -4.6L1.6 -4L4.2 -0.6L7.8 -1.4',
  },
  walk: {
    head: { xU: 1, yU: -8.4 },
    body: 'M0.2 -4L-0.6 1.6L2.6 5L3.8 9.6M-0.6 1.6L-1.8 5.8L-4.6 9.4M-4.6 0.8L-3.6 -2.4L0.2 -4L2.4 -0.8L5.4 0.4',
  },
  ride: {
    head: { xU: 4.2, yU: -7.8 },
    body: 'M-0.4 5L0.4 0.8L-3.2 -1.8L1 -5.2L3.4 -2.2H6.2',
    details:
      'M-10.4 4.2a3.9 3.9 0 1 0 7.8 0a3.9 3.9 0 1 0 -7.8 0M2.6 4.2a3.9 3.9 0 1 0 7.8 0a3.9 3.9 0 1 0 -7.8 0',
  },
  swim: {
    head: { xU: 6, yU: -2.4 },
    body: 'M-7 0.6L1 -1.6L-2.4 -6L3.4 -7.6',
    details: 'M-10 3.6q2.5 1.8 5 0t5 0t5 0t5 0M-7.5 8q1.3 0 2.5 -0.8q2.5 -1.8 5 0t5 0q1.2 -0.9 2.5 -0.9',
  },
};
const PICTOGRAM_RADIUS = 13;

/** Paints about the origin. */
export function paintSportPictogram(pen: Pen, sport: LegSport, radiusU: number, color: string): void {
  const { head, body, details } = PICTOGRAMS[sport];
  pen.withTransform({ origin: ORIGIN, scale: radiusU / PICTOGRAM_RADIUS }, () => {
    pen.drawEllipse(head, 2.2, 2.2, { fill: color });
    pen.drawPath(body, { stroke: color, strokeWidthU: 2.3 });
    if (details) pen.drawPath(details, { stroke: color, strokeWidthU: 1.5 });
  });
}
