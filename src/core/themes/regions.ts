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
import { FOOTER_GAP_U, getFrameBox } from '../overlay/safeArea';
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
/** The camera keeps the route about 3 U inside its box, in addition to these margins. */
const ROUTE_MARGIN_X_U = 4.5;
const ROUTE_MARGIN_Y_U = 0.5;
/** Clears Cinema's letterbox and the branding card. */
const COLUMN_ROUTE_MARGIN_Y_U = 13.5;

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
    insetBox(createBox(0, topU, frame.widthU, bottomU), ROUTE_MARGIN_X_U, ROUTE_MARGIN_Y_U);
  const stackHeightU = headHeightU + SECTION_GAP_U + footHeightU;

  switch (arrangement) {
    case 'split': {
      const [head] = splitTop(area, headHeightU);
      const [, foot] = splitBottom(area, footHeightU);
      return { arrangement, head, foot, route: getRouteBetween(getBottom(head), foot.yU) };
    }
    case 'stacked': {
      const [head, foot] = splitTop({ ...area, heightU: stackHeightU }, headHeightU, SECTION_GAP_U);
      return {
        arrangement,
        head,
        foot,
        route: getRouteBetween(getBottom(foot), getBottom(area) + FOOTER_GAP_U),
      };
    }
    case 'column': {
      const column = alignBox({ widthU: COLUMN_WIDTH_U, heightU: stackHeightU }, area, 'start', 'center');
      const [head, foot] = splitTop(column, headHeightU, SECTION_GAP_U);
      const [, besideColumn] = splitLeft(frame, getRight(column));
      const route = insetBox(besideColumn, ROUTE_MARGIN_X_U, COLUMN_ROUTE_MARGIN_Y_U);
      return { arrangement, head, foot, route };
    }
  }
}

/** Keeps the route clear of a plate that extends `overhangU` beyond the head or the foot. */
export function avoidOverhang(regions: Regions, overhangU: number): Regions {
  return {
    ...regions,
    route: insetBox(regions.route, regions.arrangement === 'column' ? overhangU : 0, overhangU),
  };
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
