import type { Box } from '../../basics/frameGeometry';
import type { Figure } from '../../stats/Stat';
import { listShownStatFigures, listTotals } from '../../stats/stats';
import { getRight, insetBox, splitBottom, splitLeft, splitTop } from '../boxes';
import { addRise, staggerDrawings, type Drawing } from '../Drawing';
import { createFigureRow } from '../figures';
import type { OverlaySpec } from '../OverlaySpec';
import type { Stage } from '../Stage';
import { createBreakdown, createProfileChart, getBreakdownHeight, selectChart } from './createBreakdown';
import type { ChartStyle } from './createSplitBars';

/** `roomy` gives the strong figure a line of its own, beside the profile; `compact` sets all figures in one line. */
type SummaryDensity = 'roomy' | 'compact';

const SECTION_GAP_U = 2.8;
const COLUMN_GAP_U = 4.5;
const HERO_HEIGHTS_U: Readonly<Record<SummaryDensity, number>> = { roomy: 13.5, compact: 11 };
const SMALL_HEIGHT_U = 8;
const HERO_WIDTH_FRACTIONS: Readonly<Record<SummaryDensity, number>> = { roomy: 0.55, compact: 0.34 };
const MAX_SMALL_FIGURE_COUNTS: Readonly<Record<SummaryDensity, number>> = { roomy: 4, compact: 3 };

/** Only 16:9 has a column of its own for the summary; elsewhere its height is taken from the route. */
function getDensity({ aspect }: OverlaySpec): SummaryDensity {
  return aspect === '16:9' ? 'roomy' : 'compact';
}

function getTotalsHeight(spec: OverlaySpec): number {
  const density = getDensity(spec);
  const figureCount = listShownStatFigures(spec).length;
  if (figureCount === 0) return 0;
  return (
    HERO_HEIGHTS_U[density] + (density === 'roomy' && figureCount > 1 ? SECTION_GAP_U + SMALL_HEIGHT_U : 0)
  );
}

/** 0 when every stat of the summary is switched off. */
export function getSummaryHeight(spec: OverlaySpec): number {
  const totalsHeightU = getTotalsHeight(spec);
  const breakdownHeightU = getBreakdownHeight(spec);
  return totalsHeightU + breakdownHeightU + (totalsHeightU > 0 && breakdownHeightU > 0 ? SECTION_GAP_U : 0);
}

function createRisingRow(stage: Stage, figures: readonly Figure[], box: Box) {
  const blocks = createFigureRow(stage, figures, box, { maxGapU: 11 });
  return { blocks, drawings: blocks.map((block) => addRise(block.box, block.draw)) };
}

/** The workout's totals: one strong figure, and the rest small. */
export function createTotals(stage: Stage, box: Box, density: SummaryDensity): Drawing {
  const figures = listTotals(stage.spec, stage);
  const smallFigures = figures.slice(1, 1 + MAX_SMALL_FIGURE_COUNTS[density]);
  const heroLine = density === 'roomy' ? splitTop(box, HERO_HEIGHTS_U.roomy)[0] : box;
  const heroStage = { ...stage, palette: { ...stage.palette, text: stage.palette.accentText } };
  const [heroArea] = splitLeft(heroLine, HERO_WIDTH_FRACTIONS[density] * box.widthU);
  const hero = createRisingRow(heroStage, figures.slice(0, 1), heroArea);
  const [, besideHero] = splitLeft(
    heroLine,
    getRight(hero.blocks[0]?.box ?? heroArea) - box.xU,
    COLUMN_GAP_U,
  );

  const smallBox =
    density === 'roomy'
      ? splitBottom(box, SMALL_HEIGHT_U)[1]
      : splitBottom(besideHero, 0.74 * box.heightU)[1];
  const hasProfile = density === 'roomy' && figures.length > 0 && selectChart(stage.spec) !== 'profile';
  return staggerDrawings([
    ...hero.drawings,
    hasProfile ? createProfileChart(stage, insetBox(besideHero, 0, 1.1)) : null,
    ...createRisingRow(stage, smallFigures, smallBox).drawings,
  ]);
}

/** The totals above the breakdown. `box` must be as tall as `getSummaryHeight` says. */
export function createSummary(stage: Stage, box: Box, style: ChartStyle): Drawing {
  const [totalsBox] = splitTop(box, getTotalsHeight(stage.spec));
  const [, breakdownBox] = splitBottom(box, getBreakdownHeight(stage.spec));
  return staggerDrawings(
    [createTotals(stage, totalsBox, getDensity(stage.spec)), createBreakdown(stage, breakdownBox, style)],
    0.7,
  );
}
