import type { Aspect, Box } from '../basics/frameGeometry';
import { joinQuantity } from '../language/formatQuantity';
import {
  alignBox,
  createBox,
  getBottom,
  getRight,
  insetBox,
  splitBottom,
  splitLeft,
  splitRight,
  splitTop,
} from '../overlay/boxes';
import {
  addFade,
  addMove,
  addSlide,
  addWipe,
  createBoxDrawing,
  easeOut,
  groupDrawings,
  staggerDrawings,
  type Drawing,
} from '../overlay/Drawing';
import { getShownDate, getSportName, LONG_DATE } from '../overlay/headings';
import { createPlatePalette, NEAR_BLACK, PAPER, WHITE } from '../overlay/palettes';
import { getContentArea, getOutroArea } from '../overlay/safeArea';
import { getFigureStyle, getLabelStyle, type Stage } from '../overlay/Stage';
import type { ChartStyle } from '../overlay/summary/createSplitBars';
import { createSummary, getSummaryHeight } from '../overlay/summary/createSummary';
import { fitText } from '../overlay/text/fitText';
import { listTotals } from '../stats/stats';
import { fitTitle } from './fitTitle';
import {
  avoidOverhang,
  createRegionScrims,
  divideArea,
  getPosterArrangement,
  getSummaryArrangement,
  type Regions,
} from './regions';
import type { Theme } from './Theme';

const INTRO_HEIGHTS_U: Readonly<Record<Aspect, readonly [head: number, foot: number]>> = {
  '9:16': [26, 27],
  '4:5': [24, 26],
  '1:1': [19, 20],
  '16:9': [31, 48],
};
const PAGE_TITLE_HEIGHTS_U: Readonly<Record<Aspect, number>> = {
  '9:16': 14,
  '4:5': 10,
  '1:1': 8,
  '16:9': 19,
};
const BORDER_U = 2;
const PAGE_MARGIN_U = 3;
const FOLIO_HEIGHT_U = 4.2;
const COVER_LINE_HEIGHT_U = 5.4;
const PRINT_RED = '#C2301F';
/** The widths of alternate bars and spaces. It encodes nothing. */
const BARCODE_WIDTHS = [...'1112132111221311121123211312111'].map(Number);
const BARCODE_SIZE = { widthU: 13, heightU: 8 };
const CHART_STYLE: ChartStyle = {
  paintBar: (pen, box, fill) => pen.drawBox(insetBox(box, 0.16 * box.widthU, 0), { fill }),
};

/** A rule with a section name under its left end and the date under its right end. */
function createFolio(stage: Stage, section: string, box: Box): Drawing {
  const [rule, textRow] = splitTop(box, 0.22, 0.4);
  const [sectionBox, dateBox] = splitLeft(textRow, 0.45 * box.widthU, 2);
  const style = { ...getLabelStyle(stage, 2.3), trackingEm: 0.16 };
  return addWipe(
    box,
    groupDrawings([
      createBoxDrawing(rule, { fill: stage.palette.text }),
      fitText(stage, section.toUpperCase(), sectionBox, { ...style, color: stage.palette.accentText }).draw,
      fitText(stage, getShownDate(stage.spec, LONG_DATE).toUpperCase(), dateBox, style, { alignX: 'end' })
        .draw,
    ]),
  );
}

function createCoverLines(stage: Stage, box: Box, lineCount: number): Drawing[] {
  const valueStyle = { ...getFigureStyle(stage, 3.4), color: stage.palette.accentText };
  return listTotals(stage.spec, stage)
    .slice(0, lineCount)
    .map((figure, index) => {
      const row = { ...box, yU: box.yU + index * COVER_LINE_HEIGHT_U, heightU: COVER_LINE_HEIGHT_U };
      const value = fitText(stage, joinQuantity(figure), row, valueStyle, { leadingEm: 0.36 });
      const [, labelBox] = splitLeft(splitTop(row, 1.4)[1], value.box.widthU, 1.6);
      const label = fitText(stage, figure.label.toUpperCase(), labelBox, getLabelStyle(stage, 2.5));
      return addSlide(-6, 0, groupDrawings([value.draw, label.draw]));
    });
}

function createBarcode(box: Box): Drawing {
  const inner = insetBox(box, 1);
  const moduleU = inner.widthU / BARCODE_WIDTHS.reduce((sum, width) => sum + width, 0);
  let xU = inner.xU;
  const bars = BARCODE_WIDTHS.map((width, index) => {
    const bar = { ...inner, xU, widthU: width * moduleU };
    xU += bar.widthU;
    return index % 2 === 0 ? createBoxDrawing(bar, { fill: NEAR_BLACK }) : null;
  });
  return addFade(groupDrawings([createBoxDrawing(box, { fill: WHITE }), ...bars]));
}

/** A sheet of paper that slides in from the nearest edge to lie under the foot. */
function createPage(frame: Box, { arrangement, foot }: Regions): Drawing {
  const [rightU, bottomU] = [frame.widthU + 1, frame.heightU + 1];
  const { page, directionX, directionY } = {
    split: { page: createBox(-1, foot.yU - PAGE_MARGIN_U, rightU, bottomU), directionX: 0, directionY: 1 },
    stacked: {
      page: createBox(-1, foot.yU - 4.5, rightU, getBottom(foot) + PAGE_MARGIN_U),
      directionX: -1,
      directionY: 0,
    },
    column: { page: createBox(-1, -1, getRight(foot) + 6, bottomU), directionX: -1, directionY: 0 },
  }[arrangement];
  return addMove(
    directionX * page.widthU,
    directionY * page.heightU,
    createBoxDrawing(page, { fill: PAPER }),
  );
}

/** A cover with a serif masthead and cover lines, and then the inside page. */
export const magazine: Theme = {
  typography: {
    titleFont: 'serifItalic',
    figureFont: 'serif',
    labelFont: 'label',
    isTitleUppercase: false,
    titleTrackingEm: 0,
  },
  intro: {
    layOut: (spec) =>
      divideArea(
        spec.aspect,
        insetBox(getContentArea(spec), 1),
        getPosterArrangement(spec.aspect),
        ...INTRO_HEIGHTS_U[spec.aspect],
      ),
    createDrawing(stage, regions) {
      const { frame, spec, t } = stage;
      const [mastheadArea, folioBox] = splitBottom(regions.head, FOLIO_HEIGHT_U, 0.6);
      const mastheadStyle = { ...getFigureStyle(stage, 25), shadow: undefined };
      const mastheadOptions = { minSizeU: 6, leadingEm: 0.1, alignX: 'center', alignY: 'end' } as const;
      const masthead = fitText(
        stage,
        getSportName(stage).toUpperCase(),
        mastheadArea,
        mastheadStyle,
        mastheadOptions,
      );
      const lineCount = Math.min(spec.aspect === '1:1' ? 2 : 3, listTotals(spec, stage).length);
      const [titleArea, bottomRow] = splitBottom(
        regions.foot,
        Math.max(BARCODE_SIZE.heightU, lineCount * COVER_LINE_HEIGHT_U),
        1,
      );
      const [coverLinesBox] = splitRight(bottomRow, BARCODE_SIZE.widthU, 2);
      const parts = [
        addSlide(0, -8, masthead.draw),
        createFolio(stage, t('video.magazineIssue'), folioBox),
        addSlide(-6, 0, fitTitle(stage, titleArea, 8, { leadingEm: 0.4, alignY: 'end' }).draw),
        ...createCoverLines(stage, coverLinesBox, lineCount),
        createBarcode(alignBox(BARCODE_SIZE, bottomRow, 'end', 'end')),
      ];
      const border: Drawing = (pen, progress) =>
        pen.drawBox(frame, { stroke: spec.accentColor, strokeWidthU: 2 * BORDER_U * easeOut(progress) });
      return groupDrawings([createRegionScrims(stage, regions, 0.8), border, staggerDrawings(parts, 0.7)]);
    },
  },
  outro: {
    layOut(spec) {
      const { aspect } = spec;
      const pageHeightU = FOLIO_HEIGHT_U + PAGE_TITLE_HEIGHTS_U[aspect] + getSummaryHeight(spec);
      const regions = divideArea(aspect, getOutroArea(spec), getSummaryArrangement(aspect), 0, pageHeightU);
      return avoidOverhang(regions, PAGE_MARGIN_U);
    },
    createDrawing(pictureStage, regions) {
      const stage = { ...pictureStage, palette: createPlatePalette(PAPER, PRINT_RED) };
      const [folioBox, belowFolio] = splitTop(regions.foot, FOLIO_HEIGHT_U);
      const [titleBox, summaryBox] = splitTop(belowFolio, PAGE_TITLE_HEIGHTS_U[stage.spec.aspect]);
      const article = staggerDrawings(
        [
          createFolio(stage, stage.t('video.magazineSection'), folioBox),
          addSlide(0, 3, fitTitle(stage, splitBottom(titleBox, 1.6)[0], 7, { leadingEm: 0.4 }).draw),
          createSummary(stage, summaryBox, CHART_STYLE),
        ],
        0.75,
      );
      return staggerDrawings([createPage(stage.frame, regions), article], 0.6);
    },
  },
};
