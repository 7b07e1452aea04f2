import type { Box } from '../basics/frameGeometry';
import { joinQuantity } from '../language/formatQuantity';
import { getBottom, getCenter, splitBottom, splitLeft, splitTop } from '../overlay/boxes';
import {
  addFade,
  addWipe,
  createBoxDrawing,
  groupDrawings,
  staggerDrawings,
  type Drawing,
} from '../overlay/Drawing';
import { createFigureRow } from '../overlay/figures';
import { getShownDate, joinWithDots } from '../overlay/headings';
import type { OverlaySpec } from '../overlay/OverlaySpec';
import { getContentArea, getOutroArea } from '../overlay/safeArea';
import { getBodyStyle, type Stage } from '../overlay/Stage';
import { createBreakdown, getBreakdownHeight } from '../overlay/summary/createBreakdown';
import type { ChartStyle } from '../overlay/summary/createSplitBars';
import { fitText } from '../overlay/text/fitText';
import { listTotals } from '../stats/stats';
import { fitTitle } from './fitTitle';
import { createRegionScrims, divideArea } from './regions';
import type { Theme } from './Theme';

const HEADING_HEIGHT_U = 10;
const FIGURES_HEIGHT_U = 7.4;
const GAP_U = 2.6;
const TOTALS_HEIGHT_U = HEADING_HEIGHT_U + GAP_U + FIGURES_HEIGHT_U;

const CHART_STYLE: ChartStyle = {
  paintBar(pen, box, color) {
    const top = { xU: getCenter(box).xU, yU: Math.min(getBottom(box), box.yU + 0.5) };
    pen.drawPolyline([top, { ...top, yU: getBottom(box) }], { stroke: color, strokeWidthU: 0.18 });
    pen.drawEllipse(top, 0.5, 0.5, { fill: color });
  },
};

/** The title over a hairline that draws itself. */
function createHeading(stage: Stage, box: Box, ruleWidthU: number): Drawing[] {
  const [titleArea, ruleRow] = splitBottom(box, 0.16, 1.2);
  const rule = { ...ruleRow, widthU: ruleWidthU };
  return [
    addWipe(rule, createBoxDrawing(rule, { fill: stage.palette.text })),
    addFade(fitTitle(stage, titleArea, 4.3, { alignY: 'end' }).draw),
  ];
}

const isSideBySide = (spec: OverlaySpec) => spec.aspect === '16:9';

/** Thin, small and low in the frame. It only fades, and leaves the picture to the landscape. */
export const minimal: Theme = {
  typography: {
    titleFont: 'geometricLight',
    figureFont: 'geometric',
    labelFont: 'geometric',
    isTitleUppercase: false,
    titleTrackingEm: 0.04,
  },
  intro: {
    layOut: (spec) => divideArea(spec.aspect, getContentArea(spec), 'split', 0, HEADING_HEIGHT_U + 6.5),
    createDrawing(stage, regions) {
      const [headingBox, detailBox] = splitTop(regions.foot, HEADING_HEIGHT_U, 1);
      const totals = listTotals(stage.spec, stage).slice(0, 2).map(joinQuantity);
      const detailStyle = { ...getBodyStyle(stage, 3), trackingEm: 0.06 };
      const detail = fitText(
        stage,
        joinWithDots([...totals, getShownDate(stage.spec)]),
        detailBox,
        detailStyle,
      );
      const parts = [...createHeading(stage, headingBox, 12), addFade(detail.draw)];
      return groupDrawings([createRegionScrims(stage, regions), staggerDrawings(parts, 0.8)]);
    },
  },
  outro: {
    layOut(spec) {
      const breakdownHeightU = getBreakdownHeight(spec);
      const footHeightU = isSideBySide(spec)
        ? Math.max(TOTALS_HEIGHT_U, breakdownHeightU)
        : TOTALS_HEIGHT_U + GAP_U + breakdownHeightU;
      return divideArea(spec.aspect, getOutroArea(spec), 'split', 0, footHeightU);
    },
    createDrawing(stage, regions) {
      const { foot } = regions;
      const [totalsArea, breakdownArea] = isSideBySide(stage.spec)
        ? splitLeft(foot, 78, 14)
        : splitTop(foot, TOTALS_HEIGHT_U, GAP_U);
      const [headingBox, figuresBox] = splitTop(
        splitBottom(totalsArea, TOTALS_HEIGHT_U)[1],
        HEADING_HEIGHT_U,
        GAP_U,
      );
      const figures = createFigureRow(stage, listTotals(stage.spec, stage).slice(0, 4), figuresBox, {
        maxGapU: 14,
      });
      const parts = [
        ...createHeading(stage, headingBox, headingBox.widthU),
        ...figures.map((figure) => addFade(figure.draw)),
        createBreakdown(stage, splitBottom(breakdownArea, getBreakdownHeight(stage.spec))[1], CHART_STYLE),
      ];
      return groupDrawings([createRegionScrims(stage, regions), staggerDrawings(parts)]);
    },
  },
};
