import type { Box } from '../basics/frameGeometry';
import { interpolateSeries } from '../basics/interpolation';
import { createBox, getBottom, getRight } from './boxes';
import { setAlpha, type Palette } from './palettes';
import type { Pen } from './Pen';

/** The least height range that fills the chart, so that a flat route looks flat. */
const MIN_RELIEF_M = 80;
/** The share of the chart's height below the lowest point. */
const BASE_FRACTION = 0.14;
const MAX_POINT_COUNT = 100;
const HEAD_RADIUS_U = 0.85;

interface Profile {
  /** Fills the chart up to `fraction` of the distance. */
  paintChart(pen: Pen, fraction: number): void;
  paintHead(pen: Pen, fraction: number): void;
}

/** The elevation profile. `profileM` holds at least two elevations, at even steps of distance. */
export function createProfile(profileM: readonly number[], box: Box, palette: Palette): Profile {
  const lowestM = Math.min(...profileM);
  const reliefM = Math.max(MIN_RELIEF_M, Math.max(...profileM) - lowestM);
  const lastIndex = profileM.length - 1;
  const stride = Math.ceil(profileM.length / MAX_POINT_COUNT);
  const points = profileM
    .map((elevationM, index) => ({
      xU: box.xU + (box.widthU * index) / lastIndex,
      yU: box.yU + box.heightU * (1 - BASE_FRACTION) * (1 - (elevationM - lowestM) / reliefM),
    }))
    .filter((_, index) => index % stride === 0 || index === lastIndex);
  const xsU = points.map((point) => point.xU);
  const ysU = points.map((point) => point.yU);
  const ridgePath = `M${points.map(({ xU, yU }) => `${xU.toFixed(2)} ${yU.toFixed(2)}`).join('L')}`;
  const areaPath = `${ridgePath}V${getBottom(box)}H${box.xU}Z`;
  const coveredFill = setAlpha(palette.accent, 0.92);

  return {
    paintChart(pen, fraction) {
      const headXU = box.xU + fraction * box.widthU;
      pen.withClip(createBox(headXU, box.yU, getRight(box), getBottom(box)), 0, () =>
        pen.drawPath(areaPath, { fill: palette.faint }),
      );
      pen.withClip(createBox(box.xU, box.yU, headXU, getBottom(box)), 0, () =>
        pen.drawPath(areaPath, { fill: coveredFill }),
      );
      pen.drawPath(ridgePath, { stroke: palette.text, strokeWidthU: 0.26 });
    },
    paintHead(pen, fraction) {
      const xU = box.xU + fraction * box.widthU;
      const style = { fill: palette.accent, stroke: palette.text, strokeWidthU: 0.4 };
      pen.drawEllipse({ xU, yU: interpolateSeries(xsU, ysU, xU) }, HEAD_RADIUS_U, HEAD_RADIUS_U, style);
    },
  };
}
