import type { Box, Point } from '../../basics/frameGeometry';
import { clamp, getAt, smoothstep } from '../../basics/interpolation';
import { centerBox, getBottom, getRight, measureGapU, measureMarginU } from '../boxes';
import { getMarkerBox } from '../getMarkerBox';
import type { OverlayFrame } from '../OverlayFrame';

export const TAG_HEIGHT_U = 3.4;
const ROW_PITCH_U = TAG_HEIGHT_U + 0.4;
/** More tags would hide the route. The crew card and the summary name everyone. */
const MAX_TAG_COUNT = 7;
/** A marker further than this to the side belongs to another group. */
const GROUP_REACH_U = 24;
const FADE_DISTANCE_U = 0.6;

interface TagPlacement {
  readonly athleteIndex: number;
  readonly box: Box;
  readonly markerTop: Point;
  readonly opacity: number;
}

/** Moves ascending positions apart until they are `ROW_PITCH_U` from each other, as far up as down. */
function spreadRows(sortedYsU: readonly number[]): number[] {
  return sortedYsU.map((_, index) => {
    const limitsU = sortedYsU.map((yU, otherIndex) => yU + (index - otherIndex) * ROW_PITCH_U);
    return (Math.max(...limitsU.slice(0, index + 1)) + Math.min(...limitsU.slice(index))) / 2;
  });
}

/** How far to one `side` of `xU` a tag at `topU` starts, clear of the group. It changes continuously. */
function measureSideOffset(xU: number, topU: number, side: 1 | -1, markerBoxes: readonly Box[]): number {
  const offsetsU = markerBoxes.map((marker) => {
    const reachU = side > 0 ? getRight(marker) - xU : xU - marker.xU;
    const verticalGapU = Math.max(0, marker.yU - topU - TAG_HEIGHT_U - 1, topU - getBottom(marker) - 1);
    return reachU - 2 * verticalGapU - 3 * Math.max(0, reachU - GROUP_REACH_U);
  });
  return 1 + Math.max(0, ...offsetsU);
}

/**
 * Tags the followed athlete, the owner and then the leaders. Each tag keeps one side of its athlete and has a row of
 * the frame to itself, so that no two collide. It fades before it would leave `area` or cover an obstacle.
 */
export function placeNameTags(
  frame: OverlayFrame,
  widthsU: readonly number[],
  area: Box,
  obstacles: readonly Box[],
): TagPlacement[] {
  const { athletePoints, markerHeightsU, followedIndex, standings } = frame;
  const markerBoxes = athletePoints.map(
    (point, index) => point && getMarkerBox([point], getAt(markerHeightsU, index)),
  );
  const visibleMarkerBoxes = markerBoxes.filter((box) => box !== null);
  const keptClear = [...obstacles, markerBoxes[followedIndex] ?? []].flat();
  const byImportance = new Set([
    followedIndex,
    0,
    ...standings.map((standing) => standing.athleteIndex),
    ...widthsU.keys(),
  ]);

  const tagged = [...byImportance]
    .slice(0, MAX_TAG_COUNT)
    .flatMap((athleteIndex) => {
      const point = athletePoints[athleteIndex];
      if (!point) return [];
      const marginU = measureMarginU(centerBox(point, { widthU: 0, heightU: 0 }), area);
      const markerTop = { xU: point.xU, yU: point.yU - getAt(markerHeightsU, athleteIndex) };
      return marginU > 0 ? [{ athleteIndex, markerTop, marginU }] : [];
    })
    .sort((first, second) => first.markerTop.yU - second.markerTop.yU);
  const topsU = spreadRows(tagged.map(({ markerTop }) => markerTop.yU - ROW_PITCH_U));

  return tagged.map(({ athleteIndex, markerTop, marginU }, row) => {
    const [widthU, yU] = [getAt(widthsU, athleteIndex), getAt(topsU, row)];
    const side = athleteIndex % 2 === 0 ? 1 : -1;
    const nearEdgeU = markerTop.xU + side * measureSideOffset(markerTop.xU, yU, side, visibleMarkerBoxes);
    const xU = clamp(side > 0 ? nearEdgeU : nearEdgeU - widthU, area.xU + 1, getRight(area) - 1 - widthU);
    const box = { xU, yU, widthU, heightU: TAG_HEIGHT_U };
    const clearanceU = Math.min(
      marginU,
      measureMarginU(box, area),
      ...keptClear.map((other) => measureGapU(box, other)),
    );
    return { athleteIndex, box, markerTop, opacity: smoothstep(0, FADE_DISTANCE_U, clearanceU) };
  });
}
