import type { Box, Point } from '../basics/frameGeometry';
import type { PlanePoint } from '../geo/WorldSpace';
import { listTotals } from '../stats/stats';
import { applyRaceResult } from './applyRaceResult';
import { getCenter, insetBox, ORIGIN, splitTop } from './boxes';
import { groupDrawings, type Drawing } from './Drawing';
import { createFigureRow } from './figures';
import { getShownDate, getShownTitle, joinWithDots } from './headings';
import { NEAR_BLACK, setAlpha } from './palettes';
import { applyTitleCase, getLabelStyle, getTitleStyle, type Stage } from './Stage';
import { fitText } from './text/fitText';

export const STICKER_SIZE = { widthU: 100, heightU: 125 };
/** Tight and dark, since the sticker is laid over an unknown picture without a scrim. */
const STICKER_SHADOW = { color: setAlpha(NEAR_BLACK, 0.85), blurEm: 0.12, offsetYEm: 0.02 };

type Line = readonly PlanePoint[];

/** Scales world lines into `box`, north up. */
function fitLines(lines: readonly Line[], box: Box): Point[][] {
  const points = lines.flat();
  const findRange = (key: keyof PlanePoint) => {
    const minM = points.reduce((min, point) => Math.min(min, point[key]), Infinity);
    const maxM = points.reduce((max, point) => Math.max(max, point[key]), -Infinity);
    return { centerM: (minM + maxM) / 2, lengthM: Math.max(1, maxM - minM) };
  };
  const [x, y] = [findRange('xM'), findRange('yM')];
  const scale = Math.min(box.widthU / x.lengthM, box.heightU / y.lengthM);
  const { xU, yU } = getCenter(box);
  return lines.map((line) =>
    line.map(({ xM, yM }) => ({ xU: xU + (xM - x.centerM) * scale, yU: yU - (yM - y.centerM) * scale })),
  );
}

/** The route's shape above the title and the totals, with no background. `lines` are the visible stretches. */
export function createSticker(pictureStage: Stage, lines: readonly Line[]): Drawing {
  const spec = applyRaceResult(pictureStage.spec);
  const stage = { ...pictureStage, spec, palette: { ...pictureStage.palette, shadow: STICKER_SHADOW } };
  const { t } = stage;
  const [routeBox, belowRoute] = splitTop(insetBox({ ...ORIGIN, ...STICKER_SIZE }, 5), 58, 4);
  const [titleBox, belowTitle] = splitTop(belowRoute, 11);
  const [dateBox, belowDate] = splitTop(belowTitle, 4, 4);
  const [heroBox, belowHero] = splitTop(belowDate, 19, 3.5);
  const figures = listTotals(spec, stage);
  const fittedLines = fitLines(lines, insetBox(routeBox, 6, 1.5));
  const dateText = joinWithDots([getShownDate(spec), spec.hasBranding ? t('app.name') : '']).toUpperCase();
  const titleText = applyTitleCase(stage, getShownTitle(spec));

  const blocks = [
    fitText(stage, titleText, titleBox, getTitleStyle(stage, 5), {
      maxLineCount: 2,
      minSizeU: 3,
      alignX: 'center',
      alignY: 'end',
    }),
    fitText(stage, dateText, dateBox, getLabelStyle(stage, 2.8), { alignX: 'center' }),
    ...createFigureRow(stage, figures.slice(0, 1), heroBox, { align: 'center' }),
    ...createFigureRow(stage, figures.slice(1, 4), splitTop(belowHero, 10)[0], { align: 'center' }),
  ];
  return groupDrawings([
    (pen) => {
      for (const line of fittedLines)
        pen.drawPolyline(line, { stroke: setAlpha(NEAR_BLACK, 0.55), strokeWidthU: 2.1 });
      for (const line of fittedLines) pen.drawPolyline(line, { stroke: spec.accentColor, strokeWidthU: 1.4 });
    },
    ...blocks.map((block) => block.draw),
  ]);
}
