import type { Point } from '../../core/basics/frameGeometry';
import type { TextShadow, TextStyle } from '../../core/overlay/Pen';
import { EM_PX, type Typesetter } from './createTypesetter';
import { getShadowSprite } from './sprites';
import { drawSprite, type Surface } from './Surface';

/** Bounds that hold the glyphs of every font and script. */
const ASCENT_EM = 1.1;
const DESCENT_EM = 0.3;
const OVERHANG_EM = 0.12;

function drawTextShadow(
  surface: Surface,
  typesetter: Typesetter,
  text: string,
  origin: Point,
  style: TextStyle,
  shadow: TextShadow,
): void {
  const line = typesetter.setLine(text, style);
  const sizePx = style.sizeU * surface.pxPerU;
  const caster = {
    key: `${sizePx}|${line.key}`,
    widthPx: (line.widthPx / EM_PX + 2 * OVERHANG_EM) * sizePx,
    heightPx: (ASCENT_EM + DESCENT_EM) * sizePx,
    fillShape(context: CanvasRenderingContext2D) {
      context.translate(OVERHANG_EM * sizePx, ASCENT_EM * sizePx);
      context.scale(sizePx / EM_PX, sizePx / EM_PX);
      typesetter.selectFont(context, style.font);
      context.textAlign = 'left';
      context.direction = line.direction;
      for (const piece of line.pieces) context.fillText(piece.text, piece.offsetPx, 0);
    },
  };
  const { canvas, marginPx } = getShadowSprite(caster, shadow.color, shadow.blurEm * sizePx);
  const marginU = marginPx / surface.pxPerU;
  drawSprite(surface, canvas, {
    xU: origin.xU - OVERHANG_EM * style.sizeU - marginU,
    yU: origin.yU + (shadow.offsetYEm - ASCENT_EM) * style.sizeU - marginU,
  });
}

export function drawText(
  surface: Surface,
  typesetter: Typesetter,
  text: string,
  origin: Point,
  style: TextStyle,
): void {
  if (text === '') return;
  const { context } = surface;
  const { shadow, outline } = style;
  const line = typesetter.setLine(text, style);
  const scale = style.sizeU / EM_PX;

  if (shadow) {
    // A tabular figure changes in every frame, so its shadow is assembled from one sprite for each digit.
    for (const piece of style.isTabular ? line.pieces : [{ text, offsetPx: 0 }]) {
      const pieceOrigin = { xU: origin.xU + piece.offsetPx * scale, yU: origin.yU };
      drawTextShadow(surface, typesetter, piece.text, pieceOrigin, style, shadow);
    }
  }

  typesetter.selectFont(context, style.font);
  context.save();
  context.transform(scale, 0, 0, scale, origin.xU, origin.yU);
  context.direction = line.direction;
  if (outline) {
    context.strokeStyle = outline.color;
    context.lineWidth = 2 * outline.widthEm * EM_PX;
    for (const piece of line.pieces) context.strokeText(piece.text, piece.offsetPx, 0);
  }
  context.fillStyle = style.color;
  for (const piece of line.pieces) context.fillText(piece.text, piece.offsetPx, 0);
  context.restore();
}
