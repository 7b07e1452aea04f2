import type { Box, Point } from '../../basics/frameGeometry';
import { clamp, getAt, smoothstep } from '../../basics/interpolation';
import { centerBox, getBottom, getRight, measureGapU, measureMarginU } from '../boxes';
import { getMarkerBox } from '../getMarkerBox';
import type { CrewSample, OverlayFrame } from '../OverlayFrame';
import { blendRows, type Row } from './blendRows';

export const TAG_HEIGHT_U = 3.4;
const ROW_PITCH_U = TAG_HEIGHT_U + 0.4;
/** More tags would hide the route. The crew card and the summary name everyone. */
const MAX_TAG_COUNT = 7;
/** A marker further than this to the side belongs to another group. */
const GROUP_REACH_U = 24;
const FADE_DISTANCE_U = 0.6;
/** Athletes who are level within this much keep the crew's order, so that GPS noise does not swap their tags. */
const ORDER_BIAS_U = 1.5;

interface TagPlacement {
  readonly athleteIndex: number;
  readonly box: Box;
  readonly markerTop: Point;
  readonly opacity: number;
}

/** Moves positions apart until each is `ROW_PITCH_U` below the one before it, as far up as down. */
function spreadRows(ysU: readonly number[]): number[] {
  return ysU.map((_, index) => {
    const limitsU = ysU.map((yU, otherIndex) => yU + (index - otherIndex) * ROW_PITCH_U);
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

function measurePointMarginU(point: Point, area: Box): number {
  return measureMarginU(centerBox(point, { widthU: 0, heightU: 0 }), area);
}

/**
 * A row for the followed athlete, the owner and then the leaders. `sample` decides who has one and in what order;
 * `frame` decides where they are.
 */
function listTagRows(frame: OverlayFrame, sample: CrewSample, area: Box): Row[] {
  const byImportance = new Set([
    sample.followedIndex,
    0,
    ...sample.standings.map((standing) => standing.athleteIndex),
    ...sample.athletePoints.keys(),
  ]);
  const rows = [...byImportance]
    .slice(0, MAX_TAG_COUNT)
    .sort((first, second) => first - second)
    .flatMap((athleteIndex, tagIndex) => {
      const sampledPoint = sample.athletePoints[athleteIndex];
      if (!sampledPoint || measurePointMarginU(sampledPoint, area) <= 0) return [];
      const point = frame.athletePoints[athleteIndex] ?? sampledPoint;
      const heightU = getAt(frame.markerHeightsU, athleteIndex) + ROW_PITCH_U;
      return {
        athleteIndex,
        yU: point.yU - heightU,
        sortKeyU: sampledPoint.yU - heightU + ORDER_BIAS_U * tagIndex,
      };
    })
    .sort((first, second) => first.sortKeyU - second.sortKeyU);
  const ysU = spreadRows(rows.map(({ yU }) => yU));
  return rows.map(({ athleteIndex }, index) => ({ athleteIndex, yU: getAt(ysU, index) }));
}

/**
 * Each tag keeps one side of its athlete and has a row of the frame to itself, so that two overlap only while they
 * swap rows. It fades before it would leave `area` or cover an obstacle.
 */
export function placeNameTags(
  frame: OverlayFrame,
  widthsU: readonly number[],
  area: Box,
  obstacles: readonly Box[],
): TagPlacement[] {
  const { athletePoints, markerHeightsU, followedIndex, crew } = frame;
  const markerBoxes = athletePoints.map(
    (point, index) => point && getMarkerBox([point], getAt(markerHeightsU, index)),
  );
  const visibleMarkerBoxes = markerBoxes.filter((box) => box !== null);
  const keptClear = [...obstacles, markerBoxes[followedIndex] ?? []].flat();
  const rows = blendRows(crew, (sample) => listTagRows(frame, sample, area));

  return rows.flatMap(({ athleteIndex, yU, opacity }) => {
    const point = athletePoints[athleteIndex];
    if (!point) return [];
    const widthU = getAt(widthsU, athleteIndex);
    const side = athleteIndex % 2 === 0 ? 1 : -1;
    const nearEdgeU = point.xU + side * measureSideOffset(point.xU, yU, side, visibleMarkerBoxes);
    const xU = clamp(side > 0 ? nearEdgeU : nearEdgeU - widthU, area.xU + 1, getRight(area) - 1 - widthU);
    const box = { xU, yU, widthU, heightU: TAG_HEIGHT_U };
    const clearanceU = Math.min(
      measurePointMarginU(point, area),
      measureMarginU(box, area),
      ...keptClear.map((other) => measureGapU(box, other)),
    );
    return {
      athleteIndex,
      box,
      markerTop: { xU: point.xU, yU: point.yU - getAt(markerHeightsU, athleteIndex) },
      opacity: opacity * smoothstep(0, FADE_DISTANCE_U, clearanceU),
    };
  });
}
