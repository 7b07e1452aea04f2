import type { Aspect, Box } from '../basics/frameGeometry';
import { joinQuantity } from '../language/formatQuantity';
import {
  createBox,
  getBottom,
  getCenter,
  insetBox,
  splitBottom,
  splitColumns,
  splitTop,
} from '../overlay/boxes';
import { createScrim } from '../overlay/createScrim';
import {
  addFade,
  addMove,
  addSlide,
  createBoxDrawing,
  easeOut,
  groupDrawings,
  paintAboutPivot,
  staggerDrawings,
  type Drawing,
} from '../overlay/Drawing';
import { getShownDate, joinWithDots, LONG_DATE } from '../overlay/headings';
import type { OverlaySpec } from '../overlay/OverlaySpec';
import { createPicturePalette } from '../overlay/palettes';
import { getContentArea, getOutroArea } from '../overlay/safeArea';
import { getFigureStyle, getLabelStyle, type Stage } from '../overlay/Stage';
import { createBreakdown, getBreakdownHeight } from '../overlay/summary/createBreakdown';
import type { ChartStyle } from '../overlay/summary/createSplitBars';
import { fitText, type Block } from '../overlay/text/fitText';
import { listShownStatFigures, listTotals } from '../stats/stats';
import { fitTitle } from './fitTitle';
import { avoidOverhang, centerArea, divideArea, getPosterArrangement, type Regions } from './regions';
import type { Theme } from './Theme';

const INTRO_HEAD_HEIGHTS_U: Readonly<Record<Aspect, number>> = {
  '9:16': 21,
  '4:5': 19,
  '1:1': 15,
  '16:9': 14,
};
const OUTRO_HEAD_HEIGHTS_U: Readonly<Record<Aspect, number>> = { '9:16': 9, '4:5': 9, '1:1': 7, '16:9': 14 };
const CREDIT_COUNTS: Readonly<Record<Aspect, number>> = { '9:16': 4, '4:5': 4, '1:1': 3, '16:9': 5 };
const CREDIT_HEIGHT_U = 4.4;
const BAR_MARGIN_U = 2.5;
/** Crops 16:9 to 2.39:1. */
const SCOPE_BAR_HEIGHT_U = 12.8;
const GOLD = '#E3C37E';

const CHART_STYLE: ChartStyle = {
  align: 'center',
  paintBar: (pen, box, fill) => pen.drawBox(insetBox(box, box.widthU / 2 - 0.45, 0), { fill }),
};

/** Its text is light on black, whatever the map. */
function getCinemaStage(stage: Stage): Stage {
  const palette = {
    ...createPicturePalette(GOLD, 'satellite'),
    text: '#F6F0E1',
    mutedText: '#D9D2C0',
    accentText: GOLD,
  };
  return { ...stage, mapStyle: 'satellite', palette };
}

function createLetterbox(frame: Box, { arrangement, head, foot }: Regions): Drawing {
  const topU = arrangement === 'split' ? getBottom(head) + BAR_MARGIN_U : SCOPE_BAR_HEIGHT_U;
  const bottomU = arrangement === 'split' ? foot.yU - BAR_MARGIN_U : frame.heightU - SCOPE_BAR_HEIGHT_U;
  const topBar = createBox(-1, -1, frame.widthU + 1, topU);
  const bottomBar = createBox(-1, bottomU, frame.widthU + 1, frame.heightU + 1);
  return groupDrawings([
    addMove(0, -topBar.heightU, createBoxDrawing(topBar, { fill: '#000000' })),
    addMove(0, bottomBar.heightU, createBoxDrawing(bottomBar, { fill: '#000000' })),
  ]);
}

/** Dissolves while it drifts towards the viewer. */
function addDissolve({ box, draw }: Block): Drawing {
  return addFade((pen, progress) =>
    paintAboutPivot(pen, { origin: getCenter(box), scale: 1.08 - 0.08 * easeOut(progress) }, () =>
      draw(pen, progress),
    ),
  );
}

function getCreditsHeight(spec: OverlaySpec): number {
  return Math.min(CREDIT_COUNTS[spec.aspect], listShownStatFigures(spec).length) * CREDIT_HEIGHT_U;
}

/** The totals as role and name on either side of the centre line, rolling up. */
function createCredits(stage: Stage, box: Box): Drawing[] {
  const labelStyle = { ...getLabelStyle(stage, 2.4), color: GOLD, trackingEm: 0.22 };
  const figures = listTotals(stage.spec, stage).slice(0, CREDIT_COUNTS[stage.spec.aspect]);
  return figures.map((figure, index) => {
    const row = { ...box, yU: box.yU + index * CREDIT_HEIGHT_U, heightU: CREDIT_HEIGHT_U };
    const [labelBox = row, valueBox = row] = splitColumns(row, 2, 3.5);
    const label = fitText(stage, figure.label.toUpperCase(), labelBox, labelStyle, { alignX: 'end' });
    const value = fitText(stage, joinQuantity(figure), valueBox, {
      ...getFigureStyle(stage, 2.5),
      trackingEm: 0.08,
    });
    return addSlide(0, 7, groupDrawings([label.draw, value.draw]));
  });
}

/** A letterbox, spaced capitals and closing credits. */
export const cinema: Theme = {
  typography: {
    titleFont: 'inscription',
    figureFont: 'inscription',
    labelFont: 'geometric',
    isTitleUppercase: true,
    titleTrackingEm: 0.2,
  },
  intro: {
    layOut(spec) {
      const { aspect } = spec;
      const area = centerArea(getContentArea(spec), aspect);
      return avoidOverhang(
        divideArea(aspect, area, 'split', INTRO_HEAD_HEIGHTS_U[aspect], 8.4),
        BAR_MARGIN_U,
      );
    },
    createDrawing(pictureStage, regions) {
      const stage = getCinemaStage(pictureStage);
      const [taglineBox, titleBox] = splitTop(regions.head, 3.4, 0.6);
      const [billingBox, dateBox] = splitBottom(regions.foot, 3.6);
      const smallStyle = { ...getLabelStyle(stage, 2.4), color: GOLD, trackingEm: 0.36 };
      const billing = joinWithDots(listTotals(stage.spec, stage).slice(0, 3).map(joinQuantity));
      const centered = { alignX: 'center' } as const;
      const texts = [
        fitTitle(stage, titleBox, 6.4, { ...centered, leadingEm: 0.5 }),
        fitText(stage, stage.t('video.cinemaTagline').toUpperCase(), taglineBox, smallStyle, centered),
        fitText(stage, billing, billingBox, { ...getFigureStyle(stage, 2.5), trackingEm: 0.14 }, centered),
        fitText(stage, getShownDate(stage.spec, LONG_DATE).toUpperCase(), dateBox, smallStyle, centered),
      ];
      return staggerDrawings(
        [createLetterbox(stage.frame, regions), groupDrawings(texts.map(addDissolve))],
        0.6,
      );
    },
  },
  outro: {
    layOut(spec) {
      const { aspect } = spec;
      const footHeightU = getCreditsHeight(spec) + 1.5 + getBreakdownHeight(spec);
      const area = centerArea(getOutroArea(spec), aspect);
      const regions = divideArea(
        aspect,
        area,
        getPosterArrangement(aspect),
        OUTRO_HEAD_HEIGHTS_U[aspect],
        footHeightU,
      );
      return avoidOverhang(regions, BAR_MARGIN_U);
    },
    createDrawing(pictureStage, regions) {
      const stage = getCinemaStage(pictureStage);
      const [creditsBox, breakdownBox] = splitBottom(regions.foot, getBreakdownHeight(stage.spec));
      const backdrop = groupDrawings([
        regions.arrangement === 'column' ? createScrim(stage, 'left', regions.foot, 1.5) : null,
        createLetterbox(stage.frame, regions),
      ]);
      const credits = staggerDrawings([
        addDissolve(fitTitle(stage, regions.head, 3.8, { alignX: 'center', minSizeU: 2.1 })),
        ...createCredits(stage, creditsBox),
        createBreakdown(stage, breakdownBox, CHART_STYLE),
      ]);
      return staggerDrawings([backdrop, credits], 0.65);
    },
  },
};
