import type { Aspect, Box } from '../../basics/frameGeometry';
import { alignBox, getRight, insetBox, splitLeft, splitTop } from '../../overlay/boxes';
import { addSlide, groupDrawings, staggerDrawings, type Drawing } from '../../overlay/Drawing';
import { getRaceTitle, getShownDate, joinWithDots } from '../../overlay/headings';
import type { OverlaySpec } from '../../overlay/OverlaySpec';
import { getContentArea, getOutroArea } from '../../overlay/safeArea';
import { getLabelStyle, getTitleStyle, omitStat, type Stage } from '../../overlay/Stage';
import type { ChartStyle } from '../../overlay/summary/createSplitBars';
import { createSummary, getSummaryHeight } from '../../overlay/summary/createSummary';
import { fitText } from '../../overlay/text/fitText';
import {
  centerArea,
  createRegionScrims,
  divideArea,
  getPosterArrangement,
  getSummaryArrangement,
} from '../regions';
import type { Theme } from '../Theme';
import { createBib } from './createBib';
import { createRaceClock } from './createRaceClock';
import { createTape } from './createTape';

const INTRO_TAPE_HEIGHT_U = 9;
const OUTRO_TAPE_HEIGHT_U = 5;
const OUTRO_HEAD_HEIGHTS_U: Readonly<Record<Aspect, number>> = {
  '9:16': 16,
  '4:5': 15,
  '1:1': 11,
  '16:9': 16,
};
const LARGE_SIZES = { bib: { widthU: 54, heightU: 31 }, clock: { widthU: 46, heightU: 14.5 } };
const SMALL_SIZES = { bib: { widthU: 42, heightU: 26 }, clock: { widthU: 40, heightU: 14.5 } };
const LAMP_PITCH_U = 1.15;

/** Bars of stacked lamps, like a scoreboard's. */
const CHART_STYLE: ChartStyle = {
  paintBar(pen, box, fill) {
    for (let heightU = LAMP_PITCH_U; heightU <= box.heightU + 0.3; heightU += LAMP_PITCH_U) {
      pen.drawBox(
        { ...box, yU: box.yU + box.heightU - heightU + 0.3, heightU: LAMP_PITCH_U - 0.3 },
        { fill },
      );
    }
  },
};

function getFinishTime(spec: OverlaySpec): number | null {
  return spec.race.finishTimeS === 0 ? null : spec.race.finishTimeS;
}

const splitIntroTape = (spec: OverlaySpec) =>
  splitTop(centerArea(getContentArea(spec), spec.aspect), INTRO_TAPE_HEIGHT_U, 5.5);
const splitOutroTape = (spec: OverlaySpec) => splitTop(getOutroArea(spec), OUTRO_TAPE_HEIGHT_U, 1.8);

function createRaceHeading(stage: Stage, box: Box): Drawing {
  const { spec } = stage;
  const [detailBox, nameBox] = splitTop(box, 3.6);
  const bib = spec.race.bib.trim();
  const detail = joinWithDots([bib && `#${bib}`, getShownDate(spec)]).toUpperCase();
  const nameOptions = { maxLineCount: 4, minSizeU: 2.3, leadingEm: 0.3, alignY: 'start' } as const;
  return groupDrawings([
    fitText(stage, detail, detailBox, { ...getLabelStyle(stage, 2.6), color: stage.palette.accentText }).draw,
    fitText(stage, getRaceTitle(spec).toUpperCase(), nameBox, getTitleStyle(stage, 4.6), nameOptions).draw,
  ]);
}

/** A pinned bib, the finish tape and a race clock. */
export const finisher: Theme = {
  typography: {
    titleFont: 'race',
    figureFont: 'race',
    labelFont: 'label',
    isTitleUppercase: true,
    titleTrackingEm: 0,
  },
  intro: {
    layOut(spec) {
      const arrangement = getPosterArrangement(spec.aspect);
      const [, area] = splitIntroTape(spec);
      return arrangement === 'split'
        ? divideArea(spec.aspect, area, arrangement, 0, SMALL_SIZES.bib.heightU + 3)
        : divideArea(spec.aspect, area, arrangement, LARGE_SIZES.bib.heightU + 1, LARGE_SIZES.clock.heightU);
    },
    createDrawing(stage, { arrangement, head, foot }) {
      const isSideBySide = arrangement === 'split';
      const bibBox = isSideBySide
        ? alignBox(SMALL_SIZES.bib, insetBox(foot, 1), 'start', 'center')
        : alignBox(LARGE_SIZES.bib, head, 'center', 'start');
      const smallClockWidthU = Math.min(SMALL_SIZES.clock.widthU, getRight(foot) - getRight(bibBox) - 3);
      const clockBox = isSideBySide
        ? alignBox({ ...SMALL_SIZES.clock, widthU: smallClockWidthU }, foot, 'end', 'center')
        : alignBox(LARGE_SIZES.clock, foot, 'center', 'start');
      const finishTimeS = getFinishTime(stage.spec);
      const clock = finishTimeS === null ? null : createRaceClock(stage, clockBox, finishTimeS, 'stopped');
      return staggerDrawings(
        [createBib(stage, bibBox), clock, createTape(stage, splitIntroTape(stage.spec)[0])],
        0.8,
      );
    },
  },
  outro: {
    layOut(spec) {
      const { aspect } = spec;
      const [, area] = splitOutroTape(spec);
      return divideArea(
        aspect,
        area,
        getSummaryArrangement(aspect),
        OUTRO_HEAD_HEIGHTS_U[aspect],
        getSummaryHeight(spec),
      );
    },
    createDrawing(stage, regions) {
      const { spec } = stage;
      const { head, foot } = regions;
      const finishTimeS = getFinishTime(spec);
      const [headingBox, clockBox] = splitLeft(head, 0.47 * head.widthU, 2.5);
      // The clock shows the time, and the official time can differ from the recording's.
      const summaryStage = omitStat(stage, 'time');
      const parts = [
        createTape(stage, splitOutroTape(spec)[0]),
        addSlide(0, 5, createRaceHeading(stage, finishTimeS === null ? head : headingBox)),
        finishTimeS === null ? null : createRaceClock(stage, clockBox, finishTimeS, 'running'),
        createSummary(summaryStage, foot, CHART_STYLE),
      ];
      return groupDrawings([createRegionScrims(stage, regions), staggerDrawings(parts, 0.65)]);
    },
  },
};
