import type { Box } from '../basics/frameGeometry';
import { getBottom, getRight } from './boxes';
import type { Drawing } from './Drawing';

/** The slope of the sport typeface's italic. */
const SLANT = 0.125;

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
