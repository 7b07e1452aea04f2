import type { Aspect, Box } from '../basics/frameGeometry';
import {
  alignBox,
  createBox,
  getBottom,
  getRight,
  insetBox,
  splitBottom,
  splitLeft,
  splitTop,
} from '../overlay/boxes';
import { groupDrawings, type Drawing } from '../overlay/Drawing';
import { getFrameBox } from '../overlay/safeArea';
import type { Stage } from '../overlay/Stage';
import { createScrim } from '../overlay/createScrim';

/**
 * `split`: head, route and foot from top to bottom. `stacked`: head, foot and route, which sets the text
 * against the sky. `column`: head over foot on the left, the route on the right.
 */
export type Arrangement = 'split' | 'stacked' | 'column';

/** Two boxes for a theme's graphics, and the one that they leave to the route. */
export interface Regions {
  readonly arrangement: Arrangement;
  readonly head: Box;
  readonly foot: Box;
  readonly route: Box;
}

const COLUMN_WIDTH_U = 72;
const SECTION_GAP_U = 3;
const ROUTE_SIDE_MARGIN_U = 9;
/** Markers stand above their ground point, so the route keeps further from what is above it. */
const ROUTE_TOP_MARGIN_U = 6;
const ROUTE_BOTTOM_MARGIN_U = 4.2;

export const getPosterArrangement = (aspect: Aspect): Arrangement => (aspect === '16:9' ? 'column' : 'split');

export function getSummaryArrangement(aspect: Aspect): Arrangement {
  return aspect === '9:16' ? 'stacked' : getPosterArrangement(aspect);
}

/** Narrows `area` until it is centred in the frame. The safe area of 9:16 is not. */
export function centerArea(area: Box, aspect: Aspect): Box {
  const leftU = Math.max(area.xU, getFrameBox(aspect).widthU - getRight(area));
  return createBox(leftU, area.yU, getRight(area), getBottom(area));
}

export function divideArea(
  aspect: Aspect,
  area: Box,
  arrangement: Arrangement,
  headHeightU: number,
  footHeightU: number,
): Regions {
  const frame = getFrameBox(aspect);
  const getRouteBetween = (topU: number, bottomU: number) =>
    createBox(
      ROUTE_SIDE_MARGIN_U,
      topU + ROUTE_TOP_MARGIN_U,
      frame.widthU - ROUTE_SIDE_MARGIN_U,
      bottomU - ROUTE_BOTTOM_MARGIN_U,
    );
  const stackHeightU = headHeightU + SECTION_GAP_U + footHeightU;

  switch (arrangement) {
    case 'split': {
      const [head] = splitTop(area, headHeightU);
      const [, foot] = splitBottom(area, footHeightU);
      return { arrangement, head, foot, route: getRouteBetween(getBottom(head), foot.yU) };
    }
    case 'stacked': {
      const [head, foot] = splitTop({ ...area, heightU: stackHeightU }, headHeightU, SECTION_GAP_U);
      const route = getRouteBetween(getBottom(foot), getBottom(area) + ROUTE_BOTTOM_MARGIN_U - 1);
      return { arrangement, head, foot, route };
    }
    case 'column': {
      const column = alignBox({ widthU: COLUMN_WIDTH_U, heightU: stackHeightU }, area, 'start', 'center');
      const [head, foot] = splitTop(column, headHeightU, SECTION_GAP_U);
      const [, besideColumn] = splitLeft(frame, getRight(column));
      return { arrangement, head, foot, route: insetBox(besideColumn, ROUTE_SIDE_MARGIN_U, 18) };
    }
  }
}

/** Shades the picture behind the head and the foot. */
export function createRegionScrims(
  stage: Stage,
  { arrangement, head, foot }: Regions,
  headStrength = 1,
): Drawing {
  if (arrangement === 'split') {
    const headScrim = head.heightU > 0 ? createScrim(stage, 'top', head, headStrength) : null;
    return groupDrawings([headScrim, createScrim(stage, 'bottom', foot)]);
  }
  const textBox = createBox(head.xU, head.yU, getRight(foot), getBottom(foot));
  return createScrim(stage, arrangement === 'column' ? 'left' : 'top', textBox);
}
