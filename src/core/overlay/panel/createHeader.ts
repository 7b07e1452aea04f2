import type { Box } from '../../basics/frameGeometry';
import { createBox, getBottom, getRight, insetBox } from '../boxes';
import { addWipe, groupDrawings } from '../Drawing';
import { getShownDate, getShownTitle } from '../headings';
import { applyTitleCase, getLabelStyle, getTitleStyle, type Stage } from '../Stage';
import { fitText, type Block } from '../text/fitText';
import { getPlateStage, paintPlate } from './panelThemes';

export const HEADER_HEIGHT_U = 12;
const DATE_HEIGHT_U = 2.8;
const PADDING_X_U = 2.4;
const PADDING_Y_U = 1;

/** The title and the date during the travel phase. Null when both are switched off. */
export function createHeader(pictureStage: Stage, area: Box): Block | null {
  const stage = getPlateStage(pictureStage);
  const titleText = applyTitleCase(stage, getShownTitle(stage.spec));
  const dateText = getShownDate(stage.spec).toUpperCase();
  if (titleText === '' && dateText === '') return null;

  const textArea = insetBox(area, PADDING_X_U, PADDING_Y_U);
  const titleArea = { ...textArea, heightU: textArea.heightU - DATE_HEIGHT_U };
  const title = fitText(stage, titleText, titleArea, getTitleStyle(stage, 2.8), {
    maxLineCount: 2,
    minSizeU: 2.4,
    alignY: 'start',
  });
  const dateArea = { ...textArea, yU: getBottom(title.box), heightU: DATE_HEIGHT_U };
  const date = fitText(stage, dateText, dateArea, getLabelStyle(stage, 2.1), { alignY: 'start' });
  const rightU = Math.max(getRight(title.box), getRight(date.box)) + PADDING_X_U;
  const box = createBox(area.xU, area.yU, rightU, getBottom(date.box) + PADDING_Y_U);
  return {
    box,
    draw: addWipe(box, groupDrawings([(pen) => paintPlate(pen, stage, box), title.draw, date.draw])),
  };
}
