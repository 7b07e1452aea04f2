import { LRUCache } from 'lru-cache';
import type { Box } from '../../core/basics/frameGeometry';
import { RADIANS_PER_DEGREE } from '../../core/basics/units';
import type { BoxShadow, Pen, Scrim, ShapeStyle } from '../../core/overlay/Pen';
import { captureFrame, drawBlurredBackdrop } from './backdrop';
import type { ImageStore } from './createImageStore';
import type { Typesetter } from './createTypesetter';
import { drawText } from './drawText';
import { getScrimSprite, getShadowSprite } from './sprites';
import { drawSprite, type Surface } from './Surface';

interface PenResources {
  readonly typesetter: Typesetter;
  readonly images: Pick<ImageStore, 'getImage'>;
}

/** Beyond every edge of the frame. */
const CUTOUT_EXTENT_U = 400;

const parsedPaths = new LRUCache<string, Path2D>({
  max: 256,
  memoMethod: (pathData) => new Path2D(pathData),
});

function beginBoxPath({ context }: Surface, { xU, yU, widthU, heightU }: Box, radiusU: number): void {
  context.beginPath();
  if (radiusU > 0) context.roundRect(xU, yU, widthU, heightU, radiusU);
  else context.rect(xU, yU, widthU, heightU);
}

/** Draws `path`, or else the context's current path, which is cheaper than a Path2D that is used once. */
function drawShape(
  { context }: Surface,
  { fill, stroke, strokeWidthU = 0 }: ShapeStyle,
  path?: Path2D,
): void {
  if (fill) {
    context.fillStyle = fill;
    if (path) context.fill(path);
    else context.fill();
  }
  if (stroke && strokeWidthU > 0) {
    context.strokeStyle = stroke;
    context.lineWidth = strokeWidthU;
    if (path) context.stroke(path);
    else context.stroke();
  }
}

function drawCoveringImage({ context }: Surface, image: ImageBitmap, box: Box): void {
  const imagePxPerU = Math.min(image.width / box.widthU, image.height / box.heightU);
  const widthPx = box.widthU * imagePxPerU;
  const heightPx = box.heightU * imagePxPerU;
  const crop = [(image.width - widthPx) / 2, (image.height - heightPx) / 2, widthPx, heightPx] as const;
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, ...crop, box.xU, box.yU, box.widthU, box.heightU);
  context.imageSmoothingQuality = 'low';
}

function drawShadow(surface: Surface, box: Box, { color, blurU, radiusU }: BoxShadow): void {
  const { pxPerU } = surface;
  const widthPx = Math.round(box.widthU * pxPerU);
  const heightPx = Math.round(box.heightU * pxPerU);
  const radiusPx = radiusU * pxPerU;
  const caster = {
    key: `box|${widthPx}|${heightPx}|${radiusPx}`,
    widthPx,
    heightPx,
    fillShape(context: CanvasRenderingContext2D) {
      context.roundRect(0, 0, widthPx, heightPx, radiusPx);
      context.fill();
    },
  };
  const { canvas, marginPx } = getShadowSprite(caster, color, blurU * pxPerU);
  drawSprite(surface, canvas, { xU: box.xU - marginPx / pxPerU, yU: box.yU - marginPx / pxPerU });
}

function drawScrim(surface: Surface, scrim: Scrim): void {
  const { width: widthPx, height: heightPx } = surface.context.canvas;
  const { canvas, offsetPx } = getScrimSprite(scrim, { widthPx, heightPx }, surface.pxPerU);
  const offsetU = offsetPx / surface.pxPerU;
  drawSprite(surface, canvas, scrim.axis === 'x' ? { xU: offsetU, yU: 0 } : { xU: 0, yU: offsetU });
}

function createPen(surface: Surface, { typesetter, images }: PenResources): Pen {
  const { context } = surface;
  return {
    withOpacity(opacity, paint) {
      if (opacity <= 0) return;
      const outerOpacity = context.globalAlpha;
      context.globalAlpha = outerOpacity * Math.min(1, opacity);
      paint();
      context.globalAlpha = outerOpacity;
    },
    withTransform({ origin, rotationDeg = 0, scale = 1, widthScale = 1 }, paint) {
      context.save();
      context.translate(origin.xU, origin.yU);
      context.rotate(rotationDeg * RADIANS_PER_DEGREE);
      context.scale(scale * widthScale, scale);
      paint();
      context.restore();
    },
    withClip(box, radiusU, paint) {
      context.save();
      beginBoxPath(surface, box, radiusU);
      context.clip();
      paint();
      context.restore();
    },
    withCutout(box, paint) {
      beginBoxPath(surface, box, 0);
      context.rect(-CUTOUT_EXTENT_U, -CUTOUT_EXTENT_U, 2 * CUTOUT_EXTENT_U, 2 * CUTOUT_EXTENT_U);
      context.save();
      context.clip('evenodd');
      paint();
      context.restore();
    },
    drawBox(box, style, radiusU = 0) {
      beginBoxPath(surface, box, radiusU);
      drawShape(surface, style);
    },
    drawEllipse(center, radiusXU, radiusYU, style) {
      context.beginPath();
      context.ellipse(center.xU, center.yU, radiusXU, radiusYU, 0, 0, 2 * Math.PI);
      drawShape(surface, style);
    },
    drawPolyline(points, style) {
      context.beginPath();
      for (const { xU, yU } of points) context.lineTo(xU, yU);
      drawShape(surface, style);
    },
    drawArcs(arcs, style) {
      context.beginPath();
      for (const { center, radiusU, fromRad, toRad } of arcs)
        context.arc(center.xU, center.yU, radiusU, fromRad, toRad);
      context.closePath();
      drawShape(surface, style);
    },
    drawPath: (pathData, style) => drawShape(surface, style, parsedPaths.memo(pathData)),
    drawImage(assetId, box, detail = 'full') {
      const image = images.getImage(assetId, detail);
      if (image) drawCoveringImage(surface, image, box);
    },
    measureText: (text, style) => typesetter.measureText(text, style),
    drawText: (text, origin, style) => drawText(surface, typesetter, text, origin, style),
    drawShadow: (box, shadow) => drawShadow(surface, box, shadow),
    drawScrim: (scrim) => drawScrim(surface, scrim),
    drawBlurredBackdrop: (box) => drawBlurredBackdrop(surface, box),
    captureFrame: () => captureFrame(surface),
  };
}

/** Calls `paint` with a pen that draws on `surface`, and leaves the context's state as it was. */
export function paintWithPen(surface: Surface, resources: PenResources, paint: (pen: Pen) => void): void {
  const { context, pxPerU } = surface;
  context.save();
  context.setTransform(pxPerU, 0, 0, pxPerU, 0, 0);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.textAlign = 'left';
  paint(createPen(surface, resources));
  context.restore();
}
