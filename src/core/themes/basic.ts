import type { Aspect, Box } from '../basics/frameGeometry';
import { insetBox, splitBottom, splitTop } from '../overlay/boxes';
import { addSlide, addWipe, groupDrawings, staggerDrawings, type Drawing } from '../overlay/Drawing';
import { getKicker } from '../overlay/headings';
import { pickTextColor } from '../overlay/palettes';
import { getContentArea, getOutroArea } from '../overlay/safeArea';
import { createSlantedPlate } from '../overlay/shapes';
import type { Stage } from '../overlay/Stage';
import { createProfileChart } from '../overlay/summary/createBreakdown';
import type { ChartStyle } from '../overlay/summary/createSplitBars';
import {
  createSummary,
  createTotals,
  getDefaultDensity,
  getSummaryHeight,
} from '../overlay/summary/createSummary';
import { fitText } from '../overlay/text/fitText';
import { fitTitle } from './fitTitle';
import { createRegionScrims, divideArea, getPosterArrangement, getSummaryArrangement } from './regions';
import type { Theme } from './Theme';

const INTRO_HEAD_HEIGHTS_U: Readonly<Record<Aspect, number>> = {
  '9:16': 38,
  '4:5': 30,
  '1:1': 23,
  '16:9': 48,
};
const OUTRO_HEAD_HEIGHTS_U: Readonly<Record<Aspect, number>> = {
  '9:16': 16,
  '4:5': 16,
  '1:1': 13,
  '16:9': 22,
};
const TOTALS_HEIGHT_U = 11;
const PROFILE_HEIGHT_U = 14;
const CHART_STYLE: ChartStyle = { paintBar: (pen, box, color) => createSlantedPlate(box, color)(pen, 1) };

/** The sport and date on a slanted tag, over the title. */
function createHeadline(stage: Stage, box: Box, tagHeightU: number): Drawing[] {
  const { accentColor, aspect } = stage.spec;
  const [, titleArea] = splitTop(box, tagHeightU, 0.2 * tagHeightU);
  const title = fitTitle(stage, titleArea, 13, {
    leadingEm: 0.19,
    alignY: aspect === '16:9' ? 'end' : 'start',
  });
  const tagRow = { ...box, yU: title.box.yU - 1.2 * tagHeightU, heightU: tagHeightU };
  const tagStyle = {
    font: 'sportTitle',
    sizeU: 0.7 * tagHeightU,
    color: pickTextColor(accentColor),
    trackingEm: 0.05,
  } as const;
  const tag = fitText(stage, getKicker(stage), insetBox(tagRow, 0.45 * tagHeightU, 0), tagStyle);
  const tagBox = { ...tagRow, widthU: tag.box.widthU + 0.9 * tagHeightU };
  return [
    addWipe(tagBox, groupDrawings([createSlantedPlate(tagBox, accentColor), tag.draw])),
    ...title.lines.map((line) => addSlide(-22, 0, line.draw)),
  ];
}

/** Bold and sporty: condensed italics that slide in from the left, like a stage preview. */
export const basic: Theme = {
  typography: {
    titleFont: 'sportTitle',
    figureFont: 'sportFigure',
    labelFont: 'label',
    isTitleUppercase: true,
    titleTrackingEm: 0,
  },
  intro: {
    layOut(spec) {
      const { aspect } = spec;
      const footHeightU = TOTALS_HEIGHT_U + (aspect === '16:9' ? PROFILE_HEIGHT_U + 4 : 0);
      return divideArea(
        aspect,
        getContentArea(spec),
        getPosterArrangement(aspect),
        INTRO_HEAD_HEIGHTS_U[aspect],
        footHeightU,
      );
    },
    createDrawing(stage, regions) {
      const { head, foot, arrangement } = regions;
      const parts = [
        ...createHeadline(stage, head, 5.6),
        createTotals(stage, splitTop(foot, TOTALS_HEIGHT_U)[0], 'compact'),
        arrangement === 'column' ? createProfileChart(stage, splitBottom(foot, PROFILE_HEIGHT_U)[1]) : null,
      ];
      return groupDrawings([createRegionScrims(stage.frame, regions), staggerDrawings(parts, 0.7)]);
    },
  },
  outro: {
    layOut(spec) {
      const { aspect } = spec;
      const footHeightU = getSummaryHeight(spec, getDefaultDensity(spec));
      return divideArea(
        aspect,
        getOutroArea(spec),
        getSummaryArrangement(aspect),
        OUTRO_HEAD_HEIGHTS_U[aspect],
        footHeightU,
      );
    },
    createDrawing(stage, regions) {
      const headline = staggerDrawings(createHeadline(stage, regions.head, 4.2));
      const summary = createSummary(stage, regions.foot, getDefaultDensity(stage.spec), CHART_STYLE);
      return groupDrawings([
        createRegionScrims(stage.frame, regions),
        staggerDrawings([headline, summary], 0.75),
      ]);
    },
  },
};
