import type { Box, Point, Size } from '../basics/frameGeometry';
import { clamp, lerp } from '../basics/interpolation';

/** How much of the spare room lies before the content. */
export const ALIGN_FRACTIONS = { start: 0, center: 0.5, end: 1 } as const;
export type Align = keyof typeof ALIGN_FRACTIONS;

export const ORIGIN: Point = { xU: 0, yU: 0 };

export const getRight = (box: Box): number => box.xU + box.widthU;
export const getBottom = (box: Box): number => box.yU + box.heightU;

export function getCenter(box: Box): Point {
  return { xU: box.xU + box.widthU / 2, yU: box.yU + box.heightU / 2 };
}

export function createBox(leftU: number, topU: number, rightU: number, bottomU: number): Box {
  return { xU: leftU, yU: topU, widthU: rightU - leftU, heightU: bottomU - topU };
}

export function centerBox(center: Point, { widthU, heightU }: Size): Box {
  return { xU: center.xU - widthU / 2, yU: center.yU - heightU / 2, widthU, heightU };
}

export function getBounds(points: readonly Point[]): Box {
  const xsU = points.map((point) => point.xU);
  const ysU = points.map((point) => point.yU);
  return createBox(Math.min(...xsU), Math.min(...ysU), Math.max(...xsU), Math.max(...ysU));
}

/** Negative insets grow the box. */
export function insetBox(box: Box, insetXU: number, insetYU = insetXU): Box {
  return createBox(box.xU + insetXU, box.yU + insetYU, getRight(box) - insetXU, getBottom(box) - insetYU);
}

export function alignBox({ widthU, heightU }: Size, area: Box, alignX: Align, alignY: Align): Box {
  return {
    xU: area.xU + (area.widthU - widthU) * ALIGN_FRACTIONS[alignX],
    yU: area.yU + (area.heightU - heightU) * ALIGN_FRACTIONS[alignY],
    widthU,
    heightU,
  };
}

/** Moves `box` the least distance that puts it inside `area`. */
export function clampBox(box: Box, area: Box): Box {
  return {
    ...box,
    xU: clamp(box.xU, area.xU, getRight(area) - box.widthU),
    yU: clamp(box.yU, area.yU, getBottom(area) - box.heightU),
  };
}

export function lerpBox(from: Box, to: Box, fraction: number): Box {
  return {
    xU: lerp(from.xU, to.xU, fraction),
    yU: lerp(from.yU, to.yU, fraction),
    widthU: lerp(from.widthU, to.widthU, fraction),
    heightU: lerp(from.heightU, to.heightU, fraction),
  };
}

export function splitTop(box: Box, heightU: number, gapU = 0): [top: Box, rest: Box] {
  return [{ ...box, heightU }, createBox(box.xU, box.yU + heightU + gapU, getRight(box), getBottom(box))];
}

export function splitBottom(box: Box, heightU: number, gapU = 0): [rest: Box, bottom: Box] {
  return splitTop(box, box.heightU - heightU - gapU, gapU);
}

export function splitLeft(box: Box, widthU: number, gapU = 0): [left: Box, rest: Box] {
  return [{ ...box, widthU }, createBox(box.xU + widthU + gapU, box.yU, getRight(box), getBottom(box))];
}

export function splitRight(box: Box, widthU: number, gapU = 0): [rest: Box, right: Box] {
  return splitLeft(box, box.widthU - widthU - gapU, gapU);
}

export function splitColumns(box: Box, columnCount: number, gapU = 0): Box[] {
  const widthU = (box.widthU - gapU * (columnCount - 1)) / columnCount;
  return Array.from({ length: columnCount }, (_, index) => ({
    ...box,
    xU: box.xU + index * (widthU + gapU),
    widthU,
  }));
}

export function splitRows(box: Box, rowCount: number, gapU = 0): Box[] {
  const heightU = (box.heightU - gapU * (rowCount - 1)) / rowCount;
  return Array.from({ length: rowCount }, (_, index) => ({
    ...box,
    yU: box.yU + index * (heightU + gapU),
    heightU,
  }));
}

/** The gap between two boxes along the axis that separates them most; negative when they overlap. */
export function measureGapU(first: Box, second: Box): number {
  return Math.max(
    first.xU - getRight(second),
    second.xU - getRight(first),
    first.yU - getBottom(second),
    second.yU - getBottom(first),
  );
}

/** The distance from `box` to the nearest edge of `area`; negative when it crosses that edge. */
export function measureMarginU(box: Box, area: Box): number {
  return Math.min(
    box.xU - area.xU,
    box.yU - area.yU,
    getRight(area) - getRight(box),
    getBottom(area) - getBottom(box),
  );
}
