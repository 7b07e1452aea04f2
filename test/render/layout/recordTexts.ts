import type { Point } from '../../../src/core/basics/frameGeometry';
import type { Pen } from '../../../src/core/overlay/Pen';
import { createContext } from '../../../src/engine/canvas/createContext';
import { EM_PX, type Typesetter } from '../../../src/engine/canvas/createTypesetter';

/** The corners of a convex shape, in frame coordinates. */
export interface Outline {
  name: string;
  corners: Point[];
}

const context = createContext(1, 1);
const inkBounds = new Map<string, number[][]>();

/** The corners of the box around the glyphs that the browser draws, in pixels at `EM_PX`. */
function measureInk(typesetter: Typesetter, text, style) {
  const line = typesetter.setLine(text, style);
  if (!inkBounds.has(line.key)) {
    typesetter.selectFont(context, style.font);
    const pieces = line.pieces.map(({ text, offsetPx }) => ({ offsetPx, ink: context.measureText(text) }));
    const left = Math.min(...pieces.map(({ offsetPx, ink }) => offsetPx - ink.actualBoundingBoxLeft));
    const right = Math.max(...pieces.map(({ offsetPx, ink }) => offsetPx + ink.actualBoundingBoxRight));
    const top = -Math.max(...pieces.map(({ ink }) => ink.actualBoundingBoxAscent));
    const bottom = Math.max(...pieces.map(({ ink }) => ink.actualBoundingBoxDescent));
    inkBounds.set(line.key, [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ]);
  }
  return inkBounds.get(line.key);
}

/** Runs `paint` with a pen that rasterizes nothing, and returns the outline of every visible line of text. */
export function recordTexts(typesetter: Typesetter, paint: (pen: Pen) => void): Outline[] {
  const outlines: Outline[] = [];
  const ignoreCall = () => {};
  let matrix = new DOMMatrix();
  paint({
    measureText: typesetter.measureText,
    withOpacity: (opacity, paintInside) => opacity > 0 && paintInside(),
    withClip: (_box, _radiusU, paintInside) => paintInside(),
    withCutout: (_box, paintInside) => paintInside(),
    withTransform({ origin, rotationDeg = 0, scale = 1 }, paintInside) {
      const outerMatrix = matrix;
      matrix = matrix.translate(origin.xU, origin.yU).rotateSelf(rotationDeg).scaleSelf(scale);
      paintInside();
      matrix = outerMatrix;
    },
    drawText(text, origin, style) {
      if (text.trim() === '') return;
      const { a, b, c, d, e, f } = matrix;
      const corners = measureInk(typesetter, text, style).map(([xPx, yPx]) => {
        const x = origin.xU + (xPx * style.sizeU) / EM_PX;
        const y = origin.yU + (yPx * style.sizeU) / EM_PX;
        return { xU: a * x + c * y + e, yU: b * x + d * y + f };
      });
      outlines.push({ name: text, corners });
    },
    captureFrame: () => ignoreCall,
    drawBlurredBackdrop: ignoreCall,
    drawBox: ignoreCall,
    drawEllipse: ignoreCall,
    drawImage: ignoreCall,
    drawPath: ignoreCall,
    drawPolyline: ignoreCall,
    drawArcs: ignoreCall,
    drawScrim: ignoreCall,
    drawShadow: ignoreCall,
  });
  return outlines;
}
