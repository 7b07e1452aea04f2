import type { Box, Point } from '../../basics/frameGeometry';
import { clamp, getAt, lerp, smoothstep } from '../../basics/interpolation';
import {
  centerBox,
  createBox,
  getBottom,
  getCenter,
  getRight,
  insetBox,
  lerpBox,
  measureMarginU,
} from '../boxes';
import type { Card } from '../Card';
import { addWipe, easeOut, easeOutBack, getPresence } from '../Drawing';
import { getMarkerBox } from '../getMarkerBox';
import type { TravelLayout } from '../layOutTravel';
import type { OverlayFrame } from '../OverlayFrame';
import { NEAR_BLACK, setAlpha, WHITE } from '../palettes';
import { getPlateStage, paintPlate } from '../panel/panelThemes';
import type { Pen } from '../Pen';
import type { Stage } from '../Stage';
import type { CardFace } from './CardFace';
import { createCallout } from './createCallout';
import { createCrewCard } from './createCrewCard';
import { createPhotoCard } from './createPhotoCard';
import { findShowingCard, getPinBox } from './photoPins';
import { placeCard } from './placeCard';

/** The card of one frame. `box` is where it stands once it is open. */
interface PresentedCard {
  readonly box: Box;
  readonly progress: number;
  /** Paints the line to its anchor, which belongs under the markers. */
  paintLeader?(pen: Pen): void;
  paint(pen: Pen): void;
}

const TRANSITION_S = 0.35;
const PHOTO_TILT_DEG = 2;
/** A photo is already this far open on its first frame, which is the beat. */
const PHOTO_START_PROGRESS = 0.1;
/** Only its caption must be in the safe area, so a photo may reach up to this line. */
const PHOTO_TOP_U = 12;
const NO_SIZE = { widthU: 0, heightU: 0 };

function paintLeader(pen: Pen, anchor: Point, box: Box, area: Box, progress: number): void {
  const end = {
    xU: clamp(anchor.xU, box.xU + 3, getRight(box) - 3),
    yU: clamp(anchor.yU, box.yU, getBottom(box)),
  };
  const reach = easeOut(progress);
  const line = [anchor, { xU: lerp(anchor.xU, end.xU, reach), yU: lerp(anchor.yU, end.yU, reach) }];
  pen.withOpacity(progress * smoothstep(0, 3, measureMarginU(centerBox(anchor, NO_SIZE), area)), () => {
    pen.drawPolyline(line, { stroke: setAlpha(NEAR_BLACK, 0.3), strokeWidthU: 0.55 });
    pen.drawPolyline(line, { stroke: WHITE, strokeWidthU: 0.25 });
    pen.drawEllipse(anchor, 0.8, 0.8, { fill: NEAR_BLACK, stroke: WHITE, strokeWidthU: 0.45 });
  });
}

function paintFace(pen: Pen, face: CardFace, box: Box, rotationDeg: number, progress: number): void {
  const { widthU, heightU } = face.size;
  pen.withTransform({ origin: getCenter(box), rotationDeg, scale: box.widthU / widthU }, () =>
    pen.withTransform({ origin: { xU: -widthU / 2, yU: -heightU / 2 } }, () => face.draw(pen, progress)),
  );
}

function createFace(stage: Stage, card: Card): CardFace {
  if (card.kind === 'photo') return createPhotoCard(stage, card);
  return card.kind === 'crew' ? createCrewCard(stage) : createCallout(stage, card);
}

/** Returns the function that finds a frame's card and positions it clear of the followed athlete. */
export function createCardPresenter(pictureStage: Stage, layout: TravelLayout) {
  const stage = getPlateStage(pictureStage);
  const { cardArea } = layout;
  const photoTopU = Math.min(PHOTO_TOP_U, cardArea.yU);
  const photoArea = insetBox(createBox(cardArea.xU, photoTopU, getRight(cardArea), getBottom(cardArea)), 1);
  const faces = new WeakMap<Card, CardFace>();

  return (frame: OverlayFrame): PresentedCard | null => {
    const projected = findShowingCard(frame);
    if (!projected) return null;
    const { card, point } = projected;
    const face = faces.get(card) ?? createFace(stage, card);
    faces.set(card, face);
    const athletePoints =
      frame.cardAthletePoints.length > 0 ? frame.cardAthletePoints : [getCenter(layout.athlete)];
    const athleteBox = getMarkerBox(athletePoints, getAt(frame.markerHeightsU, frame.followedIndex));

    if (card.kind === 'photo') {
      const box = placeCard(face.size, athleteBox, photoArea);
      const progress = getPresence(
        frame.videoS,
        card.startS - PHOTO_START_PROGRESS * TRANSITION_S,
        card.endS,
        TRANSITION_S,
      );
      const closedBox = point ? getPinBox(point) : centerBox(getCenter(box), NO_SIZE);
      const tiltDeg = frame.cards.indexOf(projected) % 2 === 0 ? -PHOTO_TILT_DEG : PHOTO_TILT_DEG;
      const opening = easeOutBack(progress);
      return {
        box,
        progress,
        paint: (pen) => paintFace(pen, face, lerpBox(closedBox, box, opening), tiltDeg * opening, progress),
      };
    }

    const box = placeCard(face.size, athleteBox, cardArea);
    const progress = getPresence(frame.videoS, card.startS, card.endS, TRANSITION_S);
    const drawCard = addWipe(box, (pen) => {
      paintPlate(pen, stage, box);
      paintFace(pen, face, box, 0, progress);
    });
    return {
      box,
      progress,
      paintLeader: point ? (pen) => paintLeader(pen, point, box, cardArea, progress) : undefined,
      paint: (pen) => drawCard(pen, progress),
    };
  };
}
