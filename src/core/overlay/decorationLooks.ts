import type { HexColor } from '../basics/units';
import { getCenter, insetBox } from './boxes';
import type { DecorationStyle } from './Decoration';
import {
  addFade,
  addPop,
  addRise,
  addSlide,
  addWipe,
  createBoxDrawing,
  groupDrawings,
  staggerDrawings,
  type Drawing,
} from './Drawing';
import { ensureContrast, mixColors, NEAR_BLACK, pickTextColor, setAlpha, WHITE } from './palettes';
import type { TextStyle } from './Pen';
import type { TextBlock } from './text/fitText';
import type { FontId } from './text/fonts';

interface DecorationLook {
  readonly font: FontId;
  readonly leadingEm?: number;
  readonly rotationDeg?: number;
  getInk(accentColor: HexColor): Omit<TextStyle, 'font' | 'sizeU'>;
  animate(text: TextBlock, accentColor: HexColor): Drawing;
}

/** A decoration can lie anywhere, so white letters have a dark edge that holds over snow. */
const WHITE_INK = {
  color: WHITE,
  outline: { color: setAlpha(NEAR_BLACK, 0.45), widthEm: 0.022 },
  shadow: { color: NEAR_BLACK, blurEm: 0.14, offsetYEm: 0.035 },
};
const NEON_SHADE = { color: setAlpha(NEAR_BLACK, 0.6), blurU: 6, radiusU: 4 };

export const DECORATION_LOOKS: Readonly<Record<DecorationStyle, DecorationLook>> = {
  bold: {
    font: 'sportTitle',
    leadingEm: 0.32,
    getInk: () => WHITE_INK,
    animate: (text) =>
      staggerDrawings(
        text.lines.map((line) => addRise(line.box, line.draw)),
        0.8,
      ),
  },
  label: {
    font: 'label',
    leadingEm: 0.75,
    getInk: (accentColor) => ({ color: pickTextColor(accentColor) }),
    animate(text, accentColor) {
      const plates = text.lines.map(({ box }) =>
        createBoxDrawing(
          insetBox(box, -0.3 * box.heightU, -0.06 * box.heightU),
          { fill: accentColor },
          0.16 * box.heightU,
        ),
      );
      return addPop(getCenter(text.box), groupDrawings([...plates, text.draw]));
    },
  },
  outline: {
    font: 'poster',
    leadingEm: 0.36,
    getInk: () => ({ color: WHITE, trackingEm: 0.03, outline: { color: NEAR_BLACK, widthEm: 0.085 } }),
    animate: (text) => addPop(getCenter(text.box), text.draw),
  },
  neon: {
    font: 'geometric',
    getInk(accentColor) {
      const glow = ensureContrast(accentColor, NEAR_BLACK);
      return {
        color: mixColors(glow, WHITE, 0.85),
        trackingEm: 0.04,
        outline: { color: glow, widthEm: 0.03 },
        shadow: { color: glow, blurEm: 0.3, offsetYEm: 0 },
      };
    },
    // Drawn twice, which doubles the glow.
    animate: (text) =>
      addFade(
        groupDrawings([(pen) => pen.drawShadow(insetBox(text.box, -2), NEON_SHADE), text.draw, text.draw]),
      ),
  },
  handwritten: {
    font: 'handwriting',
    leadingEm: 0.38,
    rotationDeg: -4,
    getInk: () => WHITE_INK,
    animate: (text) =>
      staggerDrawings(
        text.lines.map((line) => addWipe(line.box, line.draw)),
        0.8,
      ),
  },
  serif: {
    font: 'serifItalic',
    leadingEm: 0.42,
    getInk: () => WHITE_INK,
    animate: (text) => addSlide(0, 3, text.draw),
  },
};
