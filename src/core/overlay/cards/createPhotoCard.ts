import { clamp } from '../../basics/interpolation';
import { getBottom, insetBox, ORIGIN } from '../boxes';
import type { Card } from '../Card';
import { NEAR_BLACK, setAlpha, WHITE } from '../palettes';
import { getFigureStyle, type Stage } from '../Stage';
import { fitText } from '../text/fitText';
import type { CardFace } from './CardFace';

type PhotoCard = Extract<Card, { kind: 'photo' }>;

const LONG_SIDE_U = 66;
const BORDER_U = 1.4;
const MAX_CAPTION_HEIGHT_U = 10;
/** A panorama is cropped, so that the caption has room. */
const ASPECT_RATIO_RANGE = { min: 2 / 3, max: 2 };
const SHADOW = { color: setAlpha(NEAR_BLACK, 0.5), blurU: 3, radiusU: 1 };

/** A print with a white border and its caption underneath. */
export function createPhotoCard(stage: Stage, card: PhotoCard): CardFace {
  const ratio = clamp(card.aspectRatio, ASPECT_RATIO_RANGE.min, ASPECT_RATIO_RANGE.max);
  const photoBox = {
    xU: BORDER_U,
    yU: BORDER_U,
    widthU: LONG_SIDE_U * Math.min(1, ratio),
    heightU: LONG_SIDE_U / Math.max(1, ratio),
  };
  const captionArea = {
    ...insetBox(photoBox, 1, 0),
    yU: getBottom(photoBox) + 1,
    heightU: MAX_CAPTION_HEIGHT_U,
  };
  const captionStyle = { ...getFigureStyle(stage, 3.1), color: NEAR_BLACK, shadow: undefined };
  const caption = fitText(stage, card.caption, captionArea, captionStyle, {
    maxLineCount: 3,
    minSizeU: 2.5,
    alignX: 'center',
    alignY: 'start',
  });
  const bottomU = getBottom(caption.lines.length > 0 ? caption.box : photoBox);
  const box = { ...ORIGIN, widthU: photoBox.widthU + 2 * BORDER_U, heightU: bottomU + BORDER_U };

  return {
    size: box,
    draw(pen, progress) {
      pen.drawShadow({ ...box, yU: 1 }, SHADOW);
      pen.drawBox(box, { fill: WHITE }, SHADOW.radiusU);
      pen.drawImage(card.assetId, photoBox);
      caption.draw(pen, progress);
    },
  };
}
