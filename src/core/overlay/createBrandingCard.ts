import { getCenter, insetBox, splitLeft, splitTop } from './boxes';
import { addPop, createBoxDrawing, groupDrawings, type Drawing } from './Drawing';
import { getBrandingBox } from './safeArea';
import type { Stage } from './Stage';
import { fitText } from './text/fitText';

const BRAND_COLORS = { background: '#101113', accent: '#D4FF3A', text: '#F4F5F2' };
/** A route over two peaks, around the origin. */
const LOGO_PATH = 'M-1.6 1.1L-0.6 -0.5L0.2 0.6L1.3 -1';

/** The card that the Free tier adds to the outro. */
export function createBrandingCard(stage: Stage): Drawing {
  const { background, accent, text } = BRAND_COLORS;
  const box = getBrandingBox(stage.spec.aspect);
  const content = insetBox(box, 0.9);
  const [logoBox, textBox] = splitLeft(content, content.heightU, 1.4);
  const [nameBox, taglineBox] = splitTop(textBox, 3.3);
  const nameStyle = { font: 'sportTitle', sizeU: 4, color: text, trackingEm: 0.03 } as const;

  return addPop(
    getCenter(box),
    groupDrawings([
      createBoxDrawing(box, { fill: background, stroke: '#363A40', strokeWidthU: 0.12 }, 1.3),
      createBoxDrawing(logoBox, { fill: accent }, 0.8),
      (pen) =>
        pen.withTransform({ origin: getCenter(logoBox) }, () => {
          pen.drawPath(LOGO_PATH, { stroke: background, strokeWidthU: 0.6 });
          pen.drawEllipse({ xU: 1.3, yU: -1 }, 0.6, 0.6, { fill: background });
        }),
      fitText(stage, stage.t('app.name').toUpperCase(), nameBox, nameStyle, { leadingEm: 0.15 }).draw,
      fitText(stage, stage.t('video.brandTagline'), taglineBox, { font: 'label', sizeU: 1.6, color: accent })
        .draw,
    ]),
  );
}
