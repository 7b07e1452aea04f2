import type { Box } from '../basics/frameGeometry';
import { getBottom, getRight } from './boxes';
import { addFade, type Drawing } from './Drawing';
import { setAlpha } from './palettes';
import type { Scrim } from './Pen';

/** The slope of the sport typeface's italic. */
const SLANT = 0.125;
const SCRIM_COLOR = '#060B14';
/** With the text's own shadow, white text reads over snow and over the light map. */
const SCRIM_ALPHA = 0.56;
const SCRIM_FADE_U = 30;
/** The fade starts this far before the text ends, since its first part is almost solid. */
const SCRIM_OVERLAP_U = 10;

/** A parallelogram inside `box` that leans like italic type. */
export function createSlantedPlate(box: Box, fill: string): Drawing {
  const leanU = SLANT * box.heightU;
  const corners = [
    { xU: box.xU + leanU, yU: box.yU },
    { xU: getRight(box), yU: box.yU },
    { xU: getRight(box) - leanU, yU: getBottom(box) },
    { xU: box.xU, yU: getBottom(box) },
  ];
  return (pen) => pen.drawPolyline(corners, { fill });
}

/** Shades the picture from one edge of `frame` to the far side of `textBox`. */
export function createScrim(frame: Box, edge: Scrim['edge'], textBox: Box, alpha = SCRIM_ALPHA): Drawing {
  const depthU = { top: getBottom(textBox), bottom: frame.heightU - textBox.yU, left: getRight(textBox) }[
    edge
  ];
  const spread = edge === 'left' ? 2 : 1;
  const scrim = {
    edge,
    solidU: Math.max(0, depthU - spread * SCRIM_OVERLAP_U),
    fadeU: spread * SCRIM_FADE_U,
    color: setAlpha(SCRIM_COLOR, alpha),
  };
  return addFade((pen) => pen.drawScrim(scrim));
}
