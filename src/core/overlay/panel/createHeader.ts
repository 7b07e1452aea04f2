import type { Box } from '../../basics/frameGeometry';
import { createBox, getBottom, getRight, insetBox } from '../boxes';
import { addFade, addWipe, groupDrawings } from '../Drawing';
import { getShownDate, getShownTitle } from '../headings';
import { GROUND_SHADE, SCRIM_ALPHAS } from '../createScrim';
import { setAlpha } from '../palettes';
import { applyTitleCase, getLabelStyle, getTitleStyle, type Stage } from '../Stage';
import { fitText, type Block } from '../text/fitText';
import { getPlateStage, paintPlate, PANEL_THEMES } from './panelThemes';

export const HEADER_HEIGHT_U = 11.5;
const DATE_HEIGHT_U = 2.8;
const PADDING_X_U = 2.4;
const PADDING_Y_U = 1;

/** The title and the date during the travel phase. Null when both are switched off. */
export function createHeader(pictureStage: Stage, area: Box): Block | null {
  const { spec } = pictureStage;
  const titleText = applyTitleCase(pictureStage, getShownTitle(spec));
  const dateText = getShownDate(spec).toUpperCase();
  if (titleText === '' && dateText === '') return null;

  const hasPlate = PANEL_THEMES[spec.panelTheme].backing === 'plate';
  const stage = hasPlate ? getPlateStage(pictureStage) : pictureStage;
  const textArea = insetBox(area, PADDING_X_U, PADDING_Y_U);
  const titleArea = { ...textArea, heightU: textArea.heightU - DATE_HEIGHT_U };
  const title = fitText(stage, titleText, titleArea, getTitleStyle(stage, 3), {
    maxLineCount: 2,
    minSizeU: 2.4,
    alignY: 'start',
  });
  const dateArea = { ...textArea, yU: getBottom(title.box), heightU: DATE_HEIGHT_U };
  const date = fitText(stage, dateText, dateArea, getLabelStyle(stage, 2.2), { alignY: 'start' });
  const rightU = Math.max(getRight(title.box), getRight(date.box)) + PADDING_X_U;
  const box = createBox(area.xU, area.yU, rightU, getBottom(date.box) + PADDING_Y_U);
  const accentBar = { ...insetBox(box, 0, 1.4 * PADDING_Y_U), widthU: 0.7 };

  const content = addWipe(
    box,
    groupDrawings([
      (pen) =>
        hasPlate ? paintPlate(pen, stage, box) : pen.drawBox(accentBar, { fill: stage.palette.accent }),
      title.draw,
      date.draw,
    ]),
  );
  const shadow = { color: setAlpha(GROUND_SHADE, SCRIM_ALPHAS[stage.mapStyle]), blurU: 9, radiusU: 4 };
  const shade = hasPlate ? null : addFade((pen) => pen.drawShadow(insetBox(box, -2), shadow));
  return { box, draw: groupDrawings([shade, content]) };
}
