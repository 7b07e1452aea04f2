import { insetBox } from './boxes';
import { createBoxDrawing, groupDrawings, type Drawing } from './Drawing';
import { NEAR_BLACK, setAlpha } from './palettes';
import { CREDIT_SIZE_U, getCreditArea } from './safeArea';
import type { Stage } from './Stage';
import { fitText } from './text/fitText';

const PADDING_X_U = 0.7;
const PADDING_Y_U = 0.15;

/** The map provider's credit, on its own plate so that it reads over anything. */
export function createCredit(stage: Stage): Drawing {
  const text = fitText(
    stage,
    stage.spec.mapCredit,
    insetBox(getCreditArea(stage.spec), PADDING_X_U, PADDING_Y_U),
    { font: 'label', sizeU: CREDIT_SIZE_U, color: '#F1F3F5' },
    { maxLineCount: Infinity, alignY: 'end' },
  );
  const plate = insetBox(text.box, -PADDING_X_U, -PADDING_Y_U);
  return groupDrawings([createBoxDrawing(plate, { fill: setAlpha(NEAR_BLACK, 0.6) }, 0.5), text.draw]);
}
