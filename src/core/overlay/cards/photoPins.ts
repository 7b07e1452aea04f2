import type { AssetId } from '../../basics/AssetId';
import type { Box, Point } from '../../basics/frameGeometry';
import { smoothstep } from '../../basics/interpolation';
import { getBottom, getCenter, insetBox, measureGapU, measureMarginU } from '../boxes';
import { addPop, getPresence } from '../Drawing';
import { getFollowedMarkerBox } from '../getMarkerBox';
import type { OverlayFrame, ProjectedCard } from '../OverlayFrame';
import { NEAR_BLACK, setAlpha, WHITE } from '../palettes';
import type { ImageDetail, Pen } from '../Pen';

const PIN_SIZE_U = 8.5;
const STEM_HEIGHT_U = 4.5;
/** A pin stands for this long before and after its card. */
const PIN_LEAD_S = 4;
const PIN_TRANSITION_S = 0.35;
const FADE_DISTANCE_U = 1.5;

export function findShowingCard({ cards, videoS }: OverlayFrame): ProjectedCard | undefined {
  return cards.find(({ card }) => videoS >= card.startS && videoS < card.endS);
}

export function getPinBox(point: Point): Box {
  const topU = point.yU - STEM_HEIGHT_U - PIN_SIZE_U;
  return { xU: point.xU - PIN_SIZE_U / 2, yU: topU, widthU: PIN_SIZE_U, heightU: PIN_SIZE_U };
}

function listPins(frame: OverlayFrame) {
  const openCard = findShowingCard(frame)?.card;
  return frame.cards.flatMap(({ card, point }) => {
    if (card.kind !== 'photo' || card === openCard || !point) return [];
    const presence = getPresence(
      frame.videoS,
      card.startS - PIN_LEAD_S,
      card.endS + PIN_LEAD_S,
      PIN_TRANSITION_S,
    );
    return presence > 0 ? [{ assetId: card.assetId, point, presence }] : [];
  });
}

/** The photos that `frame` draws. At most one is at full size. */
export function listVisiblePhotos(frame: OverlayFrame): Record<ImageDetail, AssetId[]> {
  const openCard = findShowingCard(frame)?.card;
  return {
    full: openCard?.kind === 'photo' ? [openCard.assetId] : [],
    thumbnail: listPins(frame).map((pin) => pin.assetId),
  };
}

function paintPin(pen: Pen, assetId: AssetId, point: Point): void {
  const box = getPinBox(point);
  const photoBox = insetBox(box, 0.55);
  const edge = { fill: WHITE, stroke: setAlpha(NEAR_BLACK, 0.35), strokeWidthU: 0.15 };
  pen.drawPolyline([point, { xU: getCenter(box).xU, yU: getBottom(box) }], {
    stroke: WHITE,
    strokeWidthU: 0.35,
  });
  pen.drawEllipse(point, 0.7, 0.7, edge);
  pen.drawBox(box, edge, 1.4);
  pen.withClip(photoBox, 0.9, () => pen.drawImage(assetId, photoBox, 'thumbnail'));
}

/** Thumbnails that stand on the route. Each fades before it would leave `area` or cover the followed athlete. */
export function paintPhotoPins(pen: Pen, frame: OverlayFrame, area: Box): void {
  const athleteBox = getFollowedMarkerBox(frame);
  const farToNear = listPins(frame).sort((first, second) => first.point.yU - second.point.yU);
  for (const { assetId, point, presence } of farToNear) {
    const box = getPinBox(point);

    const clearanceU = Math.min(
      measureMarginU(box, area),
      athleteBox ? measureGapU(box, athleteBox) : Infinity,
    );
    const drawPin = addPop(point, () => paintPin(pen, assetId, point));
    pen.withOpacity(smoothstep(0, FADE_DISTANCE_U, clearanceU), () => drawPin(pen, presence));
  }
}
