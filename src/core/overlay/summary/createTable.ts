import type { Box } from '../../basics/frameGeometry';
import { getAt } from '../../basics/interpolation';
import type { HexColor } from '../../basics/units';
import { insetBox, splitColumns, splitLeft, splitRight } from '../boxes';
import { addSlide, createBoxDrawing, groupDrawings, staggerDrawings, type Drawing } from '../Drawing';
import { getBodyStyle, type Stage } from '../Stage';
import { fitText } from '../text/fitText';

interface TableRow {
  readonly name: string;
  readonly color: HexColor;
  /** In order of importance: a narrow column shows only the first. */
  readonly values: readonly string[];
}

export const MAX_TABLE_TEXT_SIZE_U = 2.9;
const MIN_ROW_HEIGHT_U = 2.9;
const MAX_ROW_HEIGHT_U = 4.8;
const MIN_COLUMN_WIDTH_U = 17;
const COLUMN_GAP_U = 3;
/** Widths as multiples of the text size. */
const MIN_VALUE_WIDTH_EM = 5;
const MIN_NAME_WIDTH_EM = 3.6;

function createRow(stage: Stage, { name, color, values }: TableRow, box: Box): Drawing {
  const style = getBodyStyle(stage, Math.min(MAX_TABLE_TEXT_SIZE_U, 0.74 * box.heightU));
  const [colorBox, textBox] = splitLeft(box, 0.7, 0.9);
  const availableWidthEm = textBox.widthU / style.sizeU - MIN_NAME_WIDTH_EM;
  const valueCount = Math.min(values.length, Math.max(0, Math.floor(availableWidthEm / MIN_VALUE_WIDTH_EM)));
  const valueWidthU = Math.max(MIN_VALUE_WIDTH_EM * style.sizeU, textBox.widthU / 4);
  const [nameBox, valuesBox] = splitRight(textBox, valueCount * valueWidthU);
  return groupDrawings([
    createBoxDrawing(insetBox(colorBox, 0, 0.16 * box.heightU), {
      fill: color,
      stroke: stage.palette.faint,
      strokeWidthU: 0.1,
    }),
    fitText(stage, name, insetBox(nameBox, 0.2, 0), style, { minSizeU: 0.85 * style.sizeU }).draw,
    ...splitColumns(valuesBox, valueCount, 0.6).map(
      (valueBox, index) => fitText(stage, getAt(values, index), valueBox, style, { alignX: 'end' }).draw,
    ),
  ]);
}

/** Rows in as many columns as they need. Rows that still do not fit are counted in the last one. */
export function createTable(stage: Stage, rows: readonly TableRow[], box: Box, minColumnCount = 1): Drawing {
  const maxRowsPerColumn = Math.max(1, Math.floor(box.heightU / MIN_ROW_HEIGHT_U));
  const maxColumnCount = Math.max(1, Math.floor(box.widthU / MIN_COLUMN_WIDTH_U));
  const columnCount = Math.min(
    maxColumnCount,
    Math.max(minColumnCount, Math.ceil(rows.length / maxRowsPerColumn)),
  );
  const capacity = columnCount * maxRowsPerColumn;
  const shownRows = rows.slice(0, capacity);
  if (rows.length > capacity) {
    const name = stage.t('video.moreRows', { count: rows.length - capacity + 1 });
    shownRows[capacity - 1] = { name, color: stage.palette.accent, values: [] };
  }

  const rowsPerColumn = Math.ceil(shownRows.length / columnCount);
  const heightU = Math.min(MAX_ROW_HEIGHT_U, box.heightU / rowsPerColumn);
  const columns = splitColumns(box, columnCount, COLUMN_GAP_U);
  return staggerDrawings(
    shownRows.map((row, index) => {
      const column = getAt(columns, Math.floor(index / rowsPerColumn));
      const rowBox = { ...column, yU: box.yU + (index % rowsPerColumn) * heightU, heightU };
      return addSlide(-2, 0, createRow(stage, row, rowBox));
    }),
  );
}
