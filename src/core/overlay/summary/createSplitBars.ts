import type { Box } from '../../basics/frameGeometry';
import { getAt, getFraction, lerp } from '../../basics/interpolation';
import { METRES_PER_UNIT } from '../../basics/units';
import { formatNumber } from '../../language/formatNumber';
import { formatSportSpeed } from '../../stats/pace';
import { alignBox, getRight, splitBottom, splitColumns, splitTop, type Align } from '../boxes';
import { addFade, addSlide, easeOut, groupDrawings, staggerDrawings, type Drawing } from '../Drawing';
import { joinWithDots } from '../headings';
import type { Pen } from '../Pen';
import { getBodyStyle, getFigureStyle, getLabelStyle, type Stage } from '../Stage';
import { fitText } from '../text/fitText';
import { groupSplits } from './groupSplits';

/** Paints one bar in a theme's manner. */
type BarPainter = (pen: Pen, box: Box, color: string) => void;

export interface ChartStyle {
  readonly paintBar: BarPainter;
  readonly align?: Align;
}

const MAX_BAR_COUNT = 13;
const MIN_COLUMN_WIDTH_U = 5;
const MAX_COLUMN_WIDTH_U = 11;
const COLUMN_GAP_U = 0.9;
const TEXT_HEIGHT_U = 3.2;
const SHORTEST_BAR_FRACTION = 0.3;
/** The least range of speeds that the bars span, so that an even pace looks even. */
const MIN_SPEED_RANGE_FRACTION = 0.2;

/** One bar for each group of splits, taller when faster, with its pace above and its distance below. */
export function createSplitBars(stage: Stage, box: Box, { paintBar, align = 'start' }: ChartStyle): Drawing {
  const { spec, palette, t, units } = stage;
  const groups = groupSplits(
    spec.summary.splits,
    Math.min(MAX_BAR_COUNT, Math.floor(box.widthU / MIN_COLUMN_WIDTH_U)),
  );
  const speedsMps = groups.map((group) => group.speedMps);
  const fastestMps = Math.max(...speedsMps);
  const slowestMps = Math.min(...speedsMps, (1 - MIN_SPEED_RANGE_FRACTION) * fastestMps);
  const paces = speedsMps.map((speedMps) => formatSportSpeed(speedMps, spec.summary.sport, stage));

  const [headingBox, chartArea] = splitTop(box, TEXT_HEIGHT_U);
  const headingText = joinWithDots([
    t('video.splits'),
    spec.summary.sport === 'ride' ? getAt(paces, 0).unit : t(`unit.${units}`),
  ]);
  const heading = fitText(stage, headingText.toUpperCase(), headingBox, getLabelStyle(stage, 2.1), {
    alignX: align,
    alignY: 'start',
  });
  const chartSize = { ...chartArea, widthU: Math.min(box.widthU, groups.length * MAX_COLUMN_WIDTH_U) };
  const columns = splitColumns(alignBox(chartSize, chartArea, align, 'start'), groups.length, COLUMN_GAP_U);

  const largestStyle = getFigureStyle(stage, 1.9);
  const widestPaceU = Math.max(...paces.map(({ value }) => stage.measurer.measureText(value, largestStyle)));
  const paceScale = Math.min(1, (0.98 * getAt(columns, 0).widthU) / widestPaceU);
  const paceStyle = { ...largestStyle, sizeU: largestStyle.sizeU * paceScale };
  const distanceStyle = { ...getBodyStyle(stage, 2), color: palette.mutedText };

  const fractions = speedsMps.map((speedMps) =>
    lerp(SHORTEST_BAR_FRACTION, 1, getFraction(speedMps, slowestMps, fastestMps)),
  );
  // The bars reach up beside the heading, as far as those under it allow.
  const fullHeightU = Math.min(
    ...columns.map((column, index) => {
      const isUnderHeading = column.xU < getRight(heading.box) + 1 && getRight(column) > heading.box.xU - 1;
      return (column.heightU - (isUnderHeading ? 2 : 1) * TEXT_HEIGHT_U) / getAt(fractions, index);
    }),
  );

  const bars = groups.map(({ endM }, index) => {
    const [barArea, distanceBox] = splitBottom(getAt(columns, index), TEXT_HEIGHT_U);
    const [aboveBar, bar] = splitBottom(barArea, getAt(fractions, index) * fullHeightU);
    const isFastest = index === speedsMps.indexOf(fastestMps);
    const color = isFastest ? palette.accent : palette.text;
    const distance = endM / METRES_PER_UNIT[units];
    const hasDecimal = distance < 100 && Math.abs(distance - Math.round(distance)) >= 0.05;
    const distanceText = formatNumber(distance, t.language, hasDecimal ? 1 : 0);
    const paceBox = splitBottom(aboveBar, TEXT_HEIGHT_U)[1];
    const pace = fitText(
      stage,
      getAt(paces, index).value,
      paceBox,
      { ...paceStyle, color: isFastest ? palette.accentText : palette.text },
      { alignX: 'center', leadingEm: 0.3 },
    );
    return groupDrawings([
      (pen, progress) => paintBar(pen, splitBottom(bar, bar.heightU * easeOut(progress))[1], color),
      addSlide(0, bar.heightU, pace.draw),
      addFade(fitText(stage, distanceText, distanceBox, distanceStyle, { alignX: 'center' }).draw),
    ]);
  });
  return staggerDrawings([addFade(heading.draw), ...bars]);
}
