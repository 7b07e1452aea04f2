import type { Box } from '../basics/frameGeometry';
import { getAt } from '../basics/interpolation';
import { formatNumber } from '../language/formatNumber';
import { joinQuantity } from '../language/formatQuantity';
import { formatSportSpeed } from '../stats/pace';
import type { StatContext } from '../stats/Stat';
import { isStatShown } from '../stats/stats';
import { getRight, insetBox, splitColumns, splitLeft } from './boxes';
import { createBoxDrawing, groupDrawings, type Drawing } from './Drawing';
import type { LineLegend, OverlaySpec } from './OverlaySpec';
import { NEAR_BLACK, setAlpha, WHITE } from './palettes';
import { getLegendArea } from './safeArea';
import type { Stage } from './Stage';
import { fitText } from './text/fitText';

const RAMP_WIDTH_U = 13;
const GAP_U = 1;
const MAX_LABEL_WIDTH_U = 19;
const TEXT_STYLE = { font: 'label', sizeU: 2.2, color: WHITE } as const;

/** The texts of the legend. A stat that is switched off gets signs in place of its values. */
export function describeLegend(spec: OverlaySpec, { metric, low, high }: LineLegend, context: StatContext) {
  const { t } = context;
  const signs = { lowText: '−', highText: '+' };
  switch (metric) {
    case 'pace': {
      const sport = spec.summary.sport === 'multi' ? 'ride' : spec.summary.sport;
      const values = {
        lowText: formatSportSpeed(Math.max(0, low), sport, context).value,
        highText: joinQuantity(formatSportSpeed(high, sport, context)),
      };
      return {
        label: t(sport === 'ride' ? 'stat.speed' : 'stat.pace'),
        ...(isStatShown(spec, 'pace') ? values : signs),
      };
    }
    case 'heartRate': {
      const values = {
        lowText: formatNumber(low, t.language),
        highText: joinQuantity({ value: formatNumber(high, t.language), unit: t('unit.bpm') }),
      };
      return { label: t('stat.heartRate'), ...(isStatShown(spec, 'heartRate') ? values : signs) };
    }
    case 'gradient':
      return {
        label: t('stats.colorBy.gradient'),
        lowText: `${formatNumber(100 * low, t.language)}%`,
        highText: `${formatNumber(100 * high, t.language)}%`,
      };
  }
}

/** Explains the colours of a line that is coloured by a metric, on a plate above the map credit. */
export function createLegend(stage: Stage, legend: LineLegend): Drawing {
  const { label, lowText, highText } = describeLegend(stage.spec, legend, stage);
  const area = getLegendArea(stage.spec);
  const row = insetBox(area, GAP_U, 0);
  const getRowAfter = (box: Box) => splitLeft(row, getRight(box) - row.xU, GAP_U)[1];

  const name = fitText(stage, label.toUpperCase(), { ...row, widthU: MAX_LABEL_WIDTH_U }, TEXT_STYLE, {
    minSizeU: 1.6,
  });
  const lowEnd = fitText(stage, lowText, getRowAfter(insetBox(name.box, -GAP_U, 0)), TEXT_STYLE);
  const ramp = { ...getRowAfter(lowEnd.box), widthU: RAMP_WIDTH_U };
  const highEnd = fitText(stage, highText, getRowAfter(ramp), TEXT_STYLE);
  const swatches = splitColumns(insetBox(ramp, 0, 1.1), legend.colors.length, 0.25).map((box, index) =>
    createBoxDrawing(box, { fill: getAt(legend.colors, index) }, 0.3),
  );
  const plate = { ...area, widthU: getRight(highEnd.box) + GAP_U - area.xU };
  return groupDrawings([
    createBoxDrawing(plate, { fill: setAlpha(NEAR_BLACK, 0.72) }, 0.5),
    ...swatches,
    ...[name, lowEnd, highEnd].map(({ draw }) => draw),
  ]);
}
