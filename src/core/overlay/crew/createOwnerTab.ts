import type { Box } from '../../basics/frameGeometry';
import { getAt } from '../../basics/interpolation';
import { insetBox } from '../boxes';
import { addWipe, createBoxDrawing, groupDrawings, type Drawing } from '../Drawing';
import { pickTextColor } from '../palettes';
import type { Stage } from '../Stage';
import { fitText } from '../text/fitText';

export const OWNER_TAB_HEIGHT_U = 3.8;
const GAP_U = 0.6;
const PADDING_U = 1.2;

/** Names the athlete whose figures the panel shows, since the camera may follow another. */
export function createOwnerTab(stage: Stage, panelBox: Box): Drawing {
  const { name, color } = getAt(stage.spec.crew, 0);
  const row = { ...panelBox, yU: panelBox.yU - OWNER_TAB_HEIGHT_U, heightU: OWNER_TAB_HEIGHT_U - GAP_U };
  const text = fitText(stage, name, insetBox(row, PADDING_U, 0), {
    font: 'label',
    sizeU: 2.3,
    color: pickTextColor(color),
  });
  const box = { ...row, widthU: text.box.widthU + 2 * PADDING_U };
  return addWipe(box, groupDrawings([createBoxDrawing(box, { fill: color }, 0.6), text.draw]));
}
