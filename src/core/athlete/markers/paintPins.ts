import type { HexColor, VideoS } from '../../basics/units';
import { ORIGIN } from '../../overlay/boxes';
import { paintSportPictogram } from '../../overlay/paintSportPictogram';
import type { Pen } from '../../overlay/Pen';
import type { AthleteFrame } from '../AthleteFrame';
import { getCurrentSport } from '../getCurrentSport';
import { paintRoundPhoto } from '../paintRoundPhoto';
import { paintSoftShadow, RIM_COLOR } from './markerStyle';

const ICON_RADIUS_U = 5;
const PHOTO_RADIUS_U = 6.4;
const POINTER_HEIGHT_U = 2.4;
const RIM_WIDTH_U = 0.5;
const RING_WIDTH_U = 0.55;
const ICON_BACKGROUND = '#16181C';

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
  paintPin(pen, marker.color, ICON_RADIUS_U, (radiusU) => {
    pen.drawEllipse(ORIGIN, radiusU, radiusU, { fill: ICON_BACKGROUND });
    paintSportPictogram(pen, getCurrentSport(activities, videoS), radiusU, RIM_COLOR);
  });
}

/** Without a photo it shows the sport icon. */
export function paintPhotoBadge(pen: Pen, athlete: AthleteFrame, videoS: VideoS): void {
  const { badgeAssetId, color } = athlete.marker;
  if (!badgeAssetId) return paintSportIcon(pen, athlete, videoS);
  paintPin(pen, color, PHOTO_RADIUS_U, (radiusU) => paintRoundPhoto(pen, badgeAssetId, ORIGIN, radiusU));
}
