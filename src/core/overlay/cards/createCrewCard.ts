import { insetBox, ORIGIN, splitTop } from '../boxes';
import { groupDrawings } from '../Drawing';
import { applyTitleCase, getBodyStyle, getTitleStyle, type Stage } from '../Stage';
import { createTable, MAX_TABLE_TEXT_SIZE_U } from '../summary/createTable';
import { fitText } from '../text/fitText';
import type { CardFace } from './CardFace';

const PADDING_U = 2.6;
const HEADING_HEIGHT_U = 6;
const ROW_HEIGHT_U = 4;
const MIN_COLUMN_WIDTH_U = 16;
/** The colour chip and the gap between columns. */
const COLUMN_EXTRA_U = 5.5;
const MAX_TABLE_WIDTH_U = 75;
const MAX_COLUMN_COUNT = 4;
const MAX_ROW_COUNT = 6;

/** Introduces the crew by name and colour. */
export function createCrewCard(stage: Stage): CardFace {
  const { crew } = stage.spec;
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(2, Math.ceil(crew.length / 3)));
  const rowCount = Math.min(MAX_ROW_COUNT, Math.ceil(crew.length / columnCount));
  const nameWidthsU = crew.map(({ name }) =>
    stage.measurer.measureText(name, getBodyStyle(stage, MAX_TABLE_TEXT_SIZE_U)),
  );
  const columnWidthU = Math.max(MIN_COLUMN_WIDTH_U, Math.max(...nameWidthsU) + COLUMN_EXTRA_U);
  const size = {
    widthU: Math.min(MAX_TABLE_WIDTH_U, columnCount * columnWidthU) + 2 * PADDING_U,
    heightU: HEADING_HEIGHT_U + rowCount * ROW_HEIGHT_U + 1.5 * PADDING_U,
  };
  const [headingBox, tableBox] = splitTop(
    insetBox({ ...ORIGIN, ...size }, PADDING_U, 0.75 * PADDING_U),
    HEADING_HEIGHT_U,
  );
  const heading = fitText(
    stage,
    applyTitleCase(stage, stage.t('video.crew')),
    headingBox,
    getTitleStyle(stage, 3.2),
    {
      alignY: 'start',
    },
  );
  const rows = crew.map(({ name, color }) => ({ name, color, values: [] }));
  return { size, draw: groupDrawings([heading.draw, createTable(stage, rows, tableBox, columnCount)]) };
}
