import type { Box } from '../basics/frameGeometry';
import { getAt } from '../basics/interpolation';
import { ZONE_COLORS } from '../stats/heartRateZone';
import type { Figure } from '../stats/Stat';
import { ALIGN_FRACTIONS, getBottom, type Align } from './boxes';
import type { Pen, TextMeasurer, TextStyle } from './Pen';
import { getBodyStyle, getFigureStyle, getLabelStyle, type Stage } from './Stage';
import type { Block } from './text/fitText';
import { FONTS } from './text/fonts';

interface FigureStyle {
  readonly label: TextStyle;
  readonly value: TextStyle;
  readonly unit: TextStyle;
  readonly faintColor: string;
  readonly align: Align;
}

/** Where and how one figure is drawn: its label above, its value and unit below. */
interface FigureCell {
  readonly box: Box;
  readonly style: FigureStyle;
}

interface FigureRowOptions {
  readonly align?: Align;
  readonly isTabular?: boolean;
  /** Limits the gaps of a short row, which then does not fill its box. */
  readonly maxGapU?: number;
}

const MAX_LABEL_SIZE_U = 2.5;
const MIN_GAP_U = 3;
const UNIT_GAP_EM = 0.12;
const ZONE_STEP_EM = 0.24;
/** Room under the baseline for a comma, as a fraction of the cell's height. */
const DESCENT_FRACTION = 0.08;

function createFigureStyle(
  stage: Stage,
  heightU: number,
  scale: number,
  options: FigureRowOptions,
): FigureStyle {
  const labelSizeU = Math.min(MAX_LABEL_SIZE_U, 0.28 * heightU);
  const capHeightU = (heightU * (1 - DESCENT_FRACTION) - 1.35 * labelSizeU) * scale;
  return {
    // Labels are small already, so they shrink less than values.
    label: getLabelStyle(stage, labelSizeU * Math.sqrt(scale)),
    value: { ...getFigureStyle(stage, capHeightU), isTabular: options.isTabular },
    unit: { ...getBodyStyle(stage, 1.1 * scale + 0.34 * capHeightU), color: stage.palette.mutedText },
    faintColor: stage.palette.faint,
    align: options.align ?? 'start',
  };
}

/** The width of the unit or zone meter that follows the value. */
function measureSuffix(measurer: TextMeasurer, figure: Figure, style: FigureStyle): number {
  const gapU = UNIT_GAP_EM * style.value.sizeU;
  if (figure.zoneIndex !== undefined) return gapU + ZONE_COLORS.length * ZONE_STEP_EM * style.value.sizeU;
  return figure.unit === '' ? 0 : gapU + measurer.measureText(figure.unit, style.unit);
}

function measureFigure(measurer: TextMeasurer, figure: Figure, style: FigureStyle): number {
  return Math.max(
    measurer.measureText(figure.label.toUpperCase(), style.label),
    measurer.measureText(figure.value, style.value) + measureSuffix(measurer, figure, style),
  );
}

/**
 * Lays cells out side by side at one type size. `candidatesByCell` lists, for each cell, the widest figures that it
 * will ever show.
 */
export function layOutFigureRow(
  stage: Stage,
  candidatesByCell: readonly (readonly Figure[])[],
  row: Box,
  options: FigureRowOptions = {},
): FigureCell[] {
  const gapCount = candidatesByCell.length - 1;
  const measureRow = (scale: number) => {
    const style = createFigureStyle(stage, row.heightU, scale, options);
    const widthsU = candidatesByCell.map((figures) =>
      Math.max(...figures.map((figure) => measureFigure(stage.measurer, figure, style))),
    );
    return { scale, style, widthsU, spareU: row.widthU - widthsU.reduce((sum, widthU) => sum + widthU, 0) };
  };
  let fit = measureRow(1);
  while (fit.spareU < gapCount * MIN_GAP_U * fit.scale) fit = measureRow(0.96 * fit.scale);

  const gapU = Math.min(options.maxGapU ?? Infinity, fit.spareU / Math.max(1, gapCount));
  let xU = row.xU + (fit.spareU - gapCount * gapU) * ALIGN_FRACTIONS[fit.style.align];
  return fit.widthsU.map((widthU) => {
    const box = { ...row, xU, widthU };
    xU += widthU + gapU;
    return { box, style: fit.style };
  });
}

function paintZoneMeter(
  pen: Pen,
  zoneIndex: number,
  leftU: number,
  baselineU: number,
  style: FigureStyle,
): void {
  const { sizeU, font } = style.value;
  const stepU = ZONE_STEP_EM * sizeU;
  for (let index = 0; index < ZONE_COLORS.length; index++) {
    const heightU = (FONTS[font].capHeightEm * sizeU * (index + 2)) / (ZONE_COLORS.length + 1);
    const bar = { xU: leftU + index * stepU, yU: baselineU - heightU, widthU: 0.75 * stepU, heightU };
    pen.drawBox(bar, { fill: index <= zoneIndex ? getAt(ZONE_COLORS, zoneIndex) : style.faintColor });
  }
}

export function paintFigure(pen: Pen, figure: Figure, { box, style }: FigureCell): void {
  const alignLeft = (widthU: number) => box.xU + (box.widthU - widthU) * ALIGN_FRACTIONS[style.align];
  const baselineU = getBottom(box) - DESCENT_FRACTION * box.heightU;
  const capHeightU = FONTS[style.value.font].capHeightEm * style.value.sizeU;

  const label = figure.label.toUpperCase();
  const labelBaselineU = baselineU - capHeightU - 0.58 * style.label.sizeU;
  pen.drawText(
    label,
    { xU: alignLeft(pen.measureText(label, style.label)), yU: labelBaselineU },
    style.label,
  );

  const valueWidthU = pen.measureText(figure.value, style.value);
  const valueLeftU = alignLeft(valueWidthU + measureSuffix(pen, figure, style));
  const suffixLeftU = valueLeftU + valueWidthU + UNIT_GAP_EM * style.value.sizeU;
  pen.drawText(figure.value, { xU: valueLeftU, yU: baselineU }, style.value);
  if (figure.zoneIndex === undefined)
    pen.drawText(figure.unit, { xU: suffixLeftU, yU: baselineU }, style.unit);
  else paintZoneMeter(pen, figure.zoneIndex, suffixLeftU, baselineU, style);
}

/** A row of figures that do not change. */
export function createFigureRow(
  stage: Stage,
  figures: readonly Figure[],
  row: Box,
  options: FigureRowOptions = {},
): Block[] {
  const cells = layOutFigureRow(
    stage,
    figures.map((figure) => [figure]),
    row,
    { maxGapU: 9, ...options },
  );
  return cells.map((cell, index) => ({
    box: cell.box,
    draw: (pen) => paintFigure(pen, getAt(figures, index), cell),
  }));
}
