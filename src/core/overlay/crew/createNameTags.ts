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
/** A tag is opaque at this distance from everything else, and gone when it touches. */
const CLEARANCE_U = 0.6;
const TIER_HEIGHT_U = TAG_HEIGHT_U + 1.2;
const TIER_COUNT = 3;

interface TagPlacement {
  readonly athleteIndex: number;
  readonly box: Box;
  readonly markerTop: Point;
  readonly opacity: number;
}

/** Each athlete keeps one side and one height of the flagpole, so that a bunch shows several names and none jumps. */
function getTagBox(athleteIndex: number, markerTop: Point, widthU: number): Box {
  const tier = Math.floor(athleteIndex / 2) % TIER_COUNT;
  const xU = athleteIndex % 2 === 0 ? markerTop.xU + CLEARANCE_U : markerTop.xU - CLEARANCE_U - widthU;
  return { xU, yU: markerTop.yU - (tier + 1) * TIER_HEIGHT_U, widthU, heightU: TAG_HEIGHT_U };
}

/** Where two tags would meet, the less important one fades: the followed athlete comes first, then the crew's order. */
function placeTags(frame: OverlayFrame, widthsU: readonly number[], area: Box, obstacles: readonly Box[]) {
  const { athletePoints, markerHeightsU, followedIndex } = frame;
  const followedPoint = athletePoints[followedIndex];
  const occupied = [...obstacles];
  if (followedPoint) occupied.push(getMarkerBox([followedPoint], getAt(markerHeightsU, followedIndex)));

  const placements: TagPlacement[] = [];
  for (const athleteIndex of new Set([followedIndex, ...widthsU.keys()])) {
    const point = athletePoints[athleteIndex];
    if (!point) continue;
    const markerTop = { xU: point.xU, yU: point.yU - getAt(markerHeightsU, athleteIndex) };
    const box = getTagBox(athleteIndex, markerTop, getAt(widthsU, athleteIndex));
    const clearanceU = Math.min(
      measureMarginU(box, area),
      ...occupied.map((other) => measureGapU(box, other)),
    );
    if (clearanceU <= 0) continue;
    occupied.push(box);
    placements.push({ athleteIndex, box, markerTop, opacity: smoothstep(0, CLEARANCE_U, clearanceU) });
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
