import type { Aspect, Box } from '../basics/frameGeometry';
import { formatDate } from '../language/formatTime';
import { getRight, insetBox, splitBottom, splitColumns, splitLeft, splitTop } from '../overlay/boxes';
import {
  addRise,
  addSlide,
  createBoxDrawing,
  groupDrawings,
  staggerDrawings,
  type Drawing,
} from '../overlay/Drawing';
import { getShownDate, getSportName } from '../overlay/headings';
import { getContentArea, getOutroArea } from '../overlay/safeArea';
import { getFigureStyle, omitStat, type Stage } from '../overlay/Stage';
import type { ChartStyle } from '../overlay/summary/createSplitBars';
import { createSummary, createTotals, getSummaryHeight } from '../overlay/summary/createSummary';
import { fitText, type Block } from '../overlay/text/fitText';
import { formatSportDistance } from '../stats/distance';
import { isStatShown } from '../stats/stats';
import { fitTitle } from './fitTitle';
import { createRegionScrims, divideArea, getPosterArrangement, getSummaryArrangement } from './regions';
import type { Theme } from './Theme';

const INTRO_HEIGHTS_U: Readonly<Record<Aspect, readonly [head: number, foot: number]>> = {
  '9:16': [37, 20],
  '4:5': [33, 19],
  '1:1': [26, 17],
  '16:9': [39, 26],
};
const OUTRO_HEAD_HEIGHTS_U: Readonly<Record<Aspect, number>> = {
  '9:16': 19,
  '4:5': 18,
  '1:1': 14,
  '16:9': 17,
};
const DATE_HEIGHT_U = 5.5;
const MONTH_COUNT = 12;
const CHART_STYLE: ChartStyle = {
  paintBar: (pen, box, fill) => pen.drawBox(insetBox(box, -0.3, 0), { fill }),
};

/** The numerals and their caption. Without a date the distance takes the year's place. */
function describeYear(stage: Stage): { numerals: string; caption: string; month: number | null } {
  const { spec } = stage;
  const { startAt, totals } = spec.summary;
  if (startAt && isStatShown(spec, 'date')) {
    return {
      numerals: formatDate(startAt, 'en', { year: 'numeric' }),
      caption: getShownDate(spec, { month: 'long', day: 'numeric' }),
      month: Number(formatDate(startAt, 'en', { month: 'numeric' })),
    };
  }
  if (!isStatShown(spec, 'distance'))
    return { numerals: getSportName(stage).toUpperCase(), caption: '', month: null };
  const { value, unit } = formatSportDistance(totals.distanceM, spec.summary.sport, stage);
  return { numerals: value, caption: unit, month: null };
}

const getTotalsStage = (stage: Stage) =>
  isStatShown(stage.spec, 'date') ? stage : omitStat(stage, 'distance');

/** As large as `area` allows, resting on its bottom edge. The digits rise one after another, like a counter's. */
function createNumerals(stage: Stage, numerals: string, area: Box): Block {
  const measureWidth = (text: string, capHeightU: number) =>
    stage.measurer.measureText(text, getFigureStyle(stage, capHeightU));
  const capHeightU = Math.min(0.96 * area.heightU, area.widthU / measureWidth(numerals, 1));
  const style = { ...getFigureStyle(stage, capHeightU), color: stage.palette.accent, shadow: undefined };
  const box = { ...splitBottom(area, capHeightU)[1], widthU: measureWidth(numerals, capHeightU) };
  const digits = [...numerals].map((digit, index) => {
    const origin = {
      xU: box.xU + measureWidth(numerals.slice(0, index), capHeightU),
      yU: box.yU + capHeightU,
    };
    return addRise(box, (pen) => pen.drawText(digit, origin, style));
  });
  return { box, draw: staggerDrawings(digits, 0.6) };
}

/** Twelve blocks, filled up to the workout's month. */
function createMonthStrip({ palette }: Stage, month: number, box: Box): Drawing {
  const blocks = splitColumns(box, MONTH_COUNT, 0.5).map((block, index) => {
    const pastColor = index + 1 === month ? palette.accent : palette.text;
    return addSlide(0, 2, createBoxDrawing(block, { fill: index < month ? pastColor : palette.faint }));
  });
  return staggerDrawings(blocks);
}

/** Huge numerals, with the day and its position in the year. */
export const year: Theme = {
  typography: {
    titleFont: 'poster',
    figureFont: 'poster',
    labelFont: 'label',
    isTitleUppercase: true,
    titleTrackingEm: 0.015,
  },
  intro: {
    layOut: (spec) =>
      divideArea(
        spec.aspect,
        getContentArea(spec),
        getPosterArrangement(spec.aspect),
        ...INTRO_HEIGHTS_U[spec.aspect],
      ),
    createDrawing(stage, regions) {
      const { numerals, caption, month } = describeYear(stage);
      const [numeralArea, dateRow] = splitBottom(regions.head, DATE_HEIGHT_U, 1.8);
      const numeralBlock = createNumerals(stage, numerals, numeralArea);
      const dateBox = { ...dateRow, widthU: numeralBlock.box.widthU };
      const [dateArea] = splitLeft(dateBox, 0.6 * dateBox.widthU);
      const date = fitText(stage, caption.toUpperCase(), dateArea, getFigureStyle(stage, 4), {
        leadingEm: 0.25,
      });
      const stripBox = insetBox(splitLeft(dateBox, date.box.widthU, 2)[1], 0.5, 0.75);
      const [titleArea, totalsBox] = splitBottom(regions.foot, 9.5, 1);
      const title = fitTitle(stage, titleArea, 7, { leadingEm: 0.25, alignY: 'end' });
      const parts = [
        numeralBlock.draw,
        addRise(date.box, date.draw),
        month === null ? null : createMonthStrip(stage, month, stripBox),
        addRise(title.box, title.draw),
        createTotals(getTotalsStage(stage), totalsBox, 'compact'),
      ];
      return groupDrawings([createRegionScrims(stage, regions, 0.7), staggerDrawings(parts, 0.8)]);
    },
  },
  outro: {
    layOut(spec) {
      const { aspect } = spec;
      const footHeightU = getSummaryHeight(spec);
      return divideArea(
        aspect,
        getOutroArea(spec),
        getSummaryArrangement(aspect),
        OUTRO_HEAD_HEIGHTS_U[aspect],
        footHeightU,
      );
    },
    createDrawing(stage, regions) {
      const { head, foot } = regions;
      const { numerals, caption } = describeYear(stage);
      const numeralBlock = createNumerals(stage, numerals, splitLeft(head, 0.53 * head.widthU)[0]);
      const [, besideNumerals] = splitLeft(head, getRight(numeralBlock.box) - head.xU, 2.5);
      const [dateArea, titleArea] = splitTop(besideNumerals, 4.2);
      const dateStyle = { ...getFigureStyle(stage, 2.8), color: stage.palette.accentText };
      const headline = staggerDrawings([
        numeralBlock.draw,
        addSlide(0, 3, fitText(stage, caption.toUpperCase(), dateArea, dateStyle).draw),
        addSlide(0, 3, fitTitle(stage, titleArea, 6, { leadingEm: 0.2, alignY: 'end' }).draw),
      ]);
      const summary = createSummary(getTotalsStage(stage), foot, CHART_STYLE);
      return groupDrawings([createRegionScrims(stage, regions), staggerDrawings([headline, summary], 0.7)]);
    },
  },
};
