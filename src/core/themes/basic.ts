import type { Aspect, Box } from '../basics/frameGeometry';
import { getRight, insetBox, splitBottom, splitLeft, splitTop } from '../overlay/boxes';
import { createSlantedPlate } from '../overlay/createSlantedPlate';
import {
  addMove,
  addWipe,
  createBoxDrawing,
  groupDrawings,
  staggerDrawings,
  type Drawing,
} from '../overlay/Drawing';
import { createFigureRow } from '../overlay/figures';
import { getKicker, getShownTitle } from '../overlay/headings';
import { createPlatePalette, NAVY, pickTextColor } from '../overlay/palettes';
import { getContentArea, getOutroArea } from '../overlay/safeArea';
import { getAccentStage, type Stage } from '../overlay/Stage';
import { createProfileChart } from '../overlay/summary/createBreakdown';
import type { ChartStyle } from '../overlay/summary/createSplitBars';
import { createSummary, getSummaryHeight } from '../overlay/summary/createSummary';
import { fitText } from '../overlay/text/fitText';
import { listTotals } from '../stats/stats';
import { fitTitle } from './fitTitle';
import { divideArea, getPosterArrangement, getSummaryArrangement, type Regions } from './regions';
import type { Theme } from './Theme';

const INTRO_HEAD_HEIGHTS_U: Readonly<Record<Aspect, number>> = {
  '9:16': 29,
  '4:5': 27,
  '1:1': 18,
  '16:9': 46,
};
const OUTRO_HEAD_HEIGHTS_U: Readonly<Record<Aspect, number>> = {
  '9:16': 14,
  '4:5': 15,
  '1:1': 12,
  '16:9': 22,
};
const PROFILE_HEIGHTS_U: Readonly<Record<Aspect, number>> = { '9:16': 8, '4:5': 7, '1:1': 5, '16:9': 13 };
/** A title up to this long is large on one line, which leaves more room to the route. */
const SHORT_TITLE = { maxLength: 13, headHeightU: 21 };
const STRIP_HEIGHT_U = 12.5;
const CARD_PADDING_U = 2.4;
const CHART_STYLE: ChartStyle = {
  paintBar: (pen, box, color) => createSlantedPlate(insetBox(box, 0.1 * box.widthU, 0), color)(pen, 1),
};

function getNavyStage(stage: Stage): Stage {
  return { ...stage, palette: createPlatePalette(NAVY, stage.spec.accentColor) };
}

/** The sport and date on a slanted tag, over the title with a plate behind each line. */
function createHeadline(stage: Stage, { head, arrangement }: Regions, tagHeightU: number): Drawing[] {
  const { accentColor } = stage.spec;
  const paddingU = 0.55 * tagHeightU;
  const titleArea = insetBox(splitTop(head, tagHeightU)[1], paddingU + 0.3, 0.7);
  const alignY = arrangement === 'split' ? 'start' : 'end';
  const title = fitTitle(getNavyStage(stage), titleArea, 12, { leadingEm: 0.24, alignY });
  const tagRow = { ...head, yU: title.box.yU - tagHeightU - 0.7, heightU: tagHeightU };
  const tagStyle = {
    font: 'sportTitle',
    sizeU: 0.7 * tagHeightU,
    color: pickTextColor(accentColor),
    trackingEm: 0.05,
  } as const;
  const tag = fitText(stage, getKicker(stage), insetBox(tagRow, paddingU, 0), tagStyle);
  const tagBox = { ...tagRow, xU: head.xU + 1, widthU: tag.box.widthU + 2 * paddingU - 1.6 };

  const lines = title.lines.map(({ box, draw }) => ({
    draw,
    plateBox: insetBox(box, -paddingU - 0.3, -0.7),
  }));
  return [
    addWipe(tagBox, groupDrawings([createSlantedPlate(tagBox, accentColor), tag.draw])),
    groupDrawings([
      staggerDrawings(
        lines.map(({ plateBox }) => addWipe(plateBox, createSlantedPlate(plateBox, NAVY))),
        0.8,
      ),
      staggerDrawings(
        lines.map(({ plateBox, draw }) => addWipe(plateBox, addMove(8, 0, draw))),
        0.8,
      ),
    ]),
  ];
}

/** A lower third with the totals, on which the elevation profile stands. */
function createTotalsStrip(stage: Stage, box: Box): Drawing | null {
  const figures = listTotals(stage.spec, stage);
  if (figures.length === 0) return null;
  const [profileRow, stripRow] = splitBottom(box, STRIP_HEIGHT_U);
  const content = insetBox(stripRow, 3, 1.4);
  const heroes = createFigureRow(
    getAccentStage(stage),
    figures.slice(0, 1),
    splitLeft(content, 0.3 * content.widthU)[0],
  );
  const heroWidthU = heroes[0]?.box.widthU ?? 0;
  const others = createFigureRow(
    getNavyStage(stage),
    figures.slice(1, 4),
    insetBox(splitLeft(content, heroWidthU, 5.6)[1], 0, 1),
    { maxGapU: 12 },
  );
  const strip = {
    ...stripRow,
    widthU: Math.max(...[...heroes, ...others].map((block) => getRight(block.box))) + 3 - box.xU,
  };
  const profileBox = {
    ...profileRow,
    xU: box.xU + 1.7,
    widthU: strip.widthU - 1.8,
    heightU: profileRow.heightU - 0.5,
  };

  return addWipe(
    box,
    groupDrawings([
      createProfileChart(stage, profileBox),
      createSlantedPlate(strip, NAVY),
      createSlantedPlate({ ...strip, widthU: heroWidthU + 6 }, stage.spec.accentColor),
      ...[...heroes, ...others].map((block) => block.draw),
    ]),
  );
}

function createSummaryCard(stage: Stage, box: Box): Drawing | null {
  const { spec } = stage;
  if (getSummaryHeight(spec) === 0) return null;
  const plate = groupDrawings([
    createBoxDrawing(box, { fill: NAVY }),
    createBoxDrawing(splitBottom(box, 0.5)[1], { fill: spec.accentColor }),
  ]);
  const summary = createSummary(getNavyStage(stage), insetBox(box, 3, CARD_PADDING_U), CHART_STYLE);
  return addWipe(box, staggerDrawings([plate, summary], 0.85));
}

/** Bold and sporty: condensed italics on slanted plates that wipe in, like a stage preview on television. */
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
      const isOneLine = aspect !== '16:9' && getShownTitle(spec).length <= SHORT_TITLE.maxLength;
      const fullHeightU = INTRO_HEAD_HEIGHTS_U[aspect];
      const headHeightU = isOneLine ? Math.min(SHORT_TITLE.headHeightU, fullHeightU) : fullHeightU;
      const footHeightU = STRIP_HEIGHT_U + PROFILE_HEIGHTS_U[aspect];
      return divideArea(aspect, getContentArea(spec), getPosterArrangement(aspect), headHeightU, footHeightU);
    },
    createDrawing: (stage, regions) =>
      staggerDrawings([...createHeadline(stage, regions, 5.4), createTotalsStrip(stage, regions.foot)], 0.7),
  },
  outro: {
    layOut(spec) {
      const { aspect } = spec;
      const footHeightU = getSummaryHeight(spec) + 2 * CARD_PADDING_U;
      return divideArea(
        aspect,
        getOutroArea(spec),
        getSummaryArrangement(aspect),
        OUTRO_HEAD_HEIGHTS_U[aspect],
        footHeightU,
      );
    },
    createDrawing: (stage, regions) =>
      staggerDrawings(
        [staggerDrawings(createHeadline(stage, regions, 4)), createSummaryCard(stage, regions.foot)],
        0.8,
      ),
  },
};
