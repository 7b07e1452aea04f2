import type { Point } from '../../basics/frameGeometry';
import type { HexColor, VideoS } from '../../basics/units';
import type { Pen } from '../../overlay/Pen';
import type { LegSport } from '../../workout/Workout';
import type { AthleteFrame } from '../AthleteFrame';
import { getCurrentSport } from '../getCurrentSport';
import { paintRoundPhoto } from '../paintRoundPhoto';
import { ORIGIN, paintSoftShadow, RIM_COLOR } from './markerStyle';

const ICON_RADIUS_U = 5;
const PHOTO_RADIUS_U = 6.4;
const POINTER_HEIGHT_U = 2.4;
const RIM_WIDTH_U = 0.5;
const RING_WIDTH_U = 0.55;
const ICON_BACKGROUND = '#16181C';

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

/** A round badge that points at the ground point. `paintContent` draws about the badge's centre. */
function paintPin(
  pen: Pen,
  color: HexColor,
  radiusU: number,
  paintContent: (contentRadiusU: number) => void,
): void {
  paintSoftShadow(pen, ORIGIN, 1.9, 1.9);
  pen.drawEllipse(ORIGIN, 1.05, 1.05, { fill: color, stroke: RIM_COLOR, strokeWidthU: RIM_WIDTH_U });
  pen.withTransform({ origin: { xU: 0, yU: -POINTER_HEIGHT_U - radiusU } }, () => {
    paintSoftShadow(pen, { xU: 0, yU: 0.3 }, radiusU * 1.16, radiusU * 1.16);
    pen.drawPath(`M-2 ${radiusU - 0.6}L0 ${radiusU + 1.5}L2 ${radiusU - 0.6}Z`, { fill: RIM_COLOR });
    pen.drawEllipse(ORIGIN, radiusU, radiusU, { fill: RIM_COLOR });
    pen.drawEllipse(ORIGIN, radiusU - RIM_WIDTH_U, radiusU - RIM_WIDTH_U, { fill: color });
    paintContent(radiusU - RIM_WIDTH_U - RING_WIDTH_U);
  });
}

export function paintSportIcon(pen: Pen, { marker, activities }: AthleteFrame, videoS: VideoS): void {
  const { head, body, details } = PICTOGRAMS[getCurrentSport(activities, videoS)];
  paintPin(pen, marker.color, ICON_RADIUS_U, (radiusU) => {
    pen.drawEllipse(ORIGIN, radiusU, radiusU, { fill: ICON_BACKGROUND });
    pen.withTransform({ origin: ORIGIN, scale: radiusU / PICTOGRAM_RADIUS }, () => {
      pen.drawEllipse(head, 2.2, 2.2, { fill: RIM_COLOR });
      pen.drawPath(body, { stroke: RIM_COLOR, strokeWidthU: 2.3 });
      if (details) pen.drawPath(details, { stroke: RIM_COLOR, strokeWidthU: 1.5 });
    });
  });
}

/** Without a photo it shows the sport icon. */
export function paintPhotoBadge(pen: Pen, athlete: AthleteFrame, videoS: VideoS): void {
  const { badgeAssetId, color } = athlete.marker;
  if (badgeAssetId)
    paintPin(pen, color, PHOTO_RADIUS_U, (radiusU) => paintRoundPhoto(pen, badgeAssetId, ORIGIN, radiusU));
  else paintSportIcon(pen, athlete, videoS);
}
