import { getCenter, insetBox, splitLeft, splitTop } from './boxes';
import { addPop, createBoxDrawing, groupDrawings, type Drawing } from './Drawing';
import { LOGO_DIAMETER, LOGO_PATHS } from './logo';
import { getBrandingBox } from './safeArea';
import type { Stage } from './Stage';
import { fitText } from './text/fitText';

const BRAND_COLORS = { background: '#101113', accent: '#D4FF3A', text: '#F4F5F2' };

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
      (pen) =>
        pen.withTransform(
          { origin: getCenter(logoBox), scale: (1.2 * logoBox.heightU) / LOGO_DIAMETER },
          () => {
            pen.drawPath(LOGO_PATHS.mountain, { fill: accent });
            pen.drawPath(LOGO_PATHS.flight, { fill: text });
          },
        ),
      fitText(stage, stage.t('app.name').toUpperCase(), nameBox, nameStyle, { leadingEm: 0.15 }).draw,
      fitText(stage, stage.t('video.brandTagline'), taglineBox, { font: 'label', sizeU: 1.6, color: accent })
        .draw,
    ]),
  );
}
