import type { Box, Point } from '../../basics/frameGeometry';
import { getAt, smoothstep } from '../../basics/interpolation';
import { getBottom, measureGapU, measureMarginU, ORIGIN } from '../boxes';
import type { OverlayFrame } from '../OverlayFrame';
import { pickTextColor } from '../palettes';
import type { Pen } from '../Pen';
import type { Stage } from '../Stage';
import { fitText } from '../text/fitText';
import { getMarkerBox } from '../getMarkerBox';

const TAG_HEIGHT_U = 3.4;
const PADDING_U = 1;
const MAX_NAME_WIDTH_U = 17;
const FADE_DISTANCE_U = 0.4;
const SIDE_OFFSET_U = 4.5;
const TIER_HEIGHT_U = TAG_HEIGHT_U + 1.2;
const TIER_COUNT = 3;

interface TagPlacement {
  readonly athleteIndex: number;
  readonly box: Box;
  readonly markerTop: Point;
  readonly opacity: number;
}

/** The positions that a tag may take, best first. Each athlete starts from another side, which spreads a bunch. */
function listSlots(athleteIndex: number, markerTop: Point, widthU: number): Box[] {
  return Array.from({ length: 2 * TIER_COUNT }, (_, slotIndex) => {
    const isOnRight = (athleteIndex + slotIndex) % 2 === 0;
    return {
      xU: isOnRight ? markerTop.xU + SIDE_OFFSET_U : markerTop.xU - SIDE_OFFSET_U - widthU,
      yU: markerTop.yU - (Math.floor(slotIndex / 2) + 1) * TIER_HEIGHT_U,
      widthU,
      heightU: TAG_HEIGHT_U,
    };
  });
}

/** The first free slot. Opacity falls to 0 wherever the choice is about to change, so a tag never jumps in view. */
function findFreeSlot(slots: readonly Box[], area: Box, occupied: readonly Box[]) {
  let decisionMarginU = Infinity;
  for (const box of slots) {
    const clearanceU = occupied.reduce(
      (leastU, other) => Math.min(leastU, measureGapU(box, other)),
      measureMarginU(box, area),
    );
    decisionMarginU = Math.min(decisionMarginU, Math.abs(clearanceU));
    if (clearanceU > 0) return { box, opacity: smoothstep(0, FADE_DISTANCE_U, decisionMarginU) };
  }
  return null;
}

/** The followed athlete chooses first, then the crew in its order. A tag without a free slot is left out. */
function placeTags(frame: OverlayFrame, widthsU: readonly number[], area: Box, obstacles: readonly Box[]) {
  const { athletePoints, markerHeightsU, followedIndex } = frame;
  const markerBoxes = athletePoints.flatMap((point, index) =>
    point ? getMarkerBox([point], getAt(markerHeightsU, index)) : [],
  );
  const occupied = [...obstacles, ...markerBoxes];

  const placements: TagPlacement[] = [];
  for (const athleteIndex of new Set([followedIndex, ...widthsU.keys()])) {
    const point = athletePoints[athleteIndex];
    if (!point) continue;
    const markerTop = { xU: point.xU, yU: point.yU - getAt(markerHeightsU, athleteIndex) };
    const slot = findFreeSlot(
      listSlots(athleteIndex, markerTop, getAt(widthsU, athleteIndex)),
      area,
      occupied,
    );
    if (!slot) continue;
    occupied.push(slot.box);
    placements.push({ ...slot, athleteIndex, markerTop });
  }
  return placements;
}

/** Returns the painter of the crew's name tags. They stay inside `area` and clear of `obstacles`. */
export function createNameTags(stage: Stage, area: Box) {
  const { crew } = stage.spec;
  const nameArea = { ...ORIGIN, xU: PADDING_U, widthU: MAX_NAME_WIDTH_U, heightU: TAG_HEIGHT_U };
  const names = crew.map(({ name, color }) =>
    fitText(
      stage,
      name,
      nameArea,
      { font: 'label', sizeU: 2.4, color: pickTextColor(color) },
      { minSizeU: 2.1 },
    ),
  );
  const widthsU = names.map((name) => name.box.widthU + 2 * PADDING_U);

  return (pen: Pen, frame: OverlayFrame, obstacles: readonly Box[]): void => {
    const placements = placeTags(frame, widthsU, area, obstacles);
    for (const { athleteIndex, box, markerTop, opacity } of placements) {
      const cornerXU = box.xU > markerTop.xU ? box.xU + 0.2 : box.xU + box.widthU - 0.2;
      const pole = [markerTop, { xU: cornerXU, yU: getBottom(box) - 0.5 }];
      const stroke = getAt(crew, athleteIndex).color;
      pen.withOpacity(opacity, () => pen.drawPolyline(pole, { stroke, strokeWidthU: 0.22 }));
    }
    for (const { athleteIndex, box, opacity } of placements) {
      pen.withOpacity(opacity, () => {
        pen.drawBox(box, { fill: getAt(crew, athleteIndex).color }, 0.6);
        pen.withTransform({ origin: box }, () => getAt(names, athleteIndex).draw(pen, 1));
      });
    }
  };
}
