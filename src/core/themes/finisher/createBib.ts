import type { Box, Point } from '../../basics/frameGeometry';
import { joinQuantity } from '../../language/formatQuantity';
import { getBottom, getCenter, getRight, insetBox, splitBottom, splitTop } from '../../overlay/boxes';
import { addSlide, easeOutBack, paintAboutPivot, type Drawing } from '../../overlay/Drawing';
import { getRaceTitle, getShownDate, getSportName, joinWithDots } from '../../overlay/headings';
import { NEAR_BLACK, pickTextColor, setAlpha, WHITE } from '../../overlay/palettes';
import type { Pen } from '../../overlay/Pen';
import type { Stage } from '../../overlay/Stage';
import { fitText } from '../../overlay/text/fitText';
import { formatSportDistance } from '../../stats/distance';
import { isStatShown } from '../../stats/stats';

const TILT_DEG = -3;
const RADIUS_U = 1.6;
const PIN_INSET_U = 2.6;
const SHADOW = { color: setAlpha(NEAR_BLACK, 0.5), blurU: 2.5, radiusU: RADIUS_U };
/** A safety pin that passes through the origin and points up. */
const PIN_WIRE_PATH = 'M-0.4 -3.6V-0.2A0.42 0.42 0 1 0 0.4 -0.2V-3.6';
const PIN_CLASP = { xU: -0.65, yU: -4.5, widthU: 1.3, heightU: 1.3 };

function paintSafetyPin(pen: Pen, hole: Point, rotationDeg: number): void {
  pen.drawEllipse(hole, 0.6, 0.6, { fill: '#3A4048' });
  pen.withTransform({ origin: hole, rotationDeg }, () => {
    pen.drawPath(PIN_WIRE_PATH, { stroke: '#4A5058', strokeWidthU: 0.42 });
    pen.drawPath(PIN_WIRE_PATH, { stroke: '#E4E8EC', strokeWidthU: 0.22 });
    pen.drawBox(PIN_CLASP, { fill: '#CDD3D9', stroke: '#4A5058', strokeWidthU: 0.1 }, 0.5);
  });
}

/** A race bib with a pin in each corner. Without a bib number it shows the distance. */
export function createBib(stage: Stage, box: Box): Drawing {
  const { spec } = stage;
  const distance = isStatShown(spec, 'distance')
    ? joinQuantity(formatSportDistance(spec.summary.totals.distanceM, spec.summary.sport, stage))
    : getSportName(stage);
  const bib = spec.race.bib.trim();
  const [headerBox, belowHeader] = splitTop(box, 0.28 * box.heightU);
  const [numberBox, footerBox] = splitBottom(belowHeader, 0.17 * box.heightU);
  const fitCentered = (text: string, area: Box, sizeU: number, color: string, maxLineCount: number) =>
    fitText(
      stage,
      text.toUpperCase(),
      insetBox(area, 4.6, 0.5),
      { font: 'race', sizeU, color },
      {
        maxLineCount,
        minSizeU: 2,
        leadingEm: 0.3,
        alignX: 'center',
      },
    );
  const texts = [
    fitCentered(getRaceTitle(spec), headerBox, 4.6, pickTextColor(spec.accentColor), 3),
    fitCentered(bib || distance, numberBox, numberBox.heightU, NEAR_BLACK, 1),
    fitCentered(joinWithDots([bib && distance, getShownDate(spec)]), footerBox, 2.8, WHITE, 1),
  ];
  const holes = insetBox(box, PIN_INSET_U);

  return addSlide(0, -14, (pen, progress) => {
    const rotationDeg = TILT_DEG + 16 * (1 - easeOutBack(progress));
    paintAboutPivot(pen, { origin: getCenter(box), rotationDeg }, () => {
      pen.drawShadow({ ...box, yU: box.yU + 0.8 }, SHADOW);
      pen.withClip(box, RADIUS_U, () => {
        pen.drawBox(numberBox, { fill: '#FBFAF6' });
        pen.drawBox(insetBox(headerBox, -0.1), { fill: spec.accentColor });
        pen.drawBox(insetBox(footerBox, -0.1), { fill: NEAR_BLACK });
      });
      for (const text of texts) text.draw(pen, 1);
      paintSafetyPin(pen, holes, -40);
      paintSafetyPin(pen, { xU: getRight(holes), yU: holes.yU }, 48);
      paintSafetyPin(pen, { xU: holes.xU, yU: getBottom(holes) }, -128);
      paintSafetyPin(pen, { xU: getRight(holes), yU: getBottom(holes) }, 137);
    });
  });
}
