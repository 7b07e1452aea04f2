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

function createBoxPath({ xU, yU, widthU, heightU }: Box, radiusU: number): Path2D {
  const path = new Path2D();
  if (radiusU > 0) path.roundRect(xU, yU, widthU, heightU, radiusU);
  else path.rect(xU, yU, widthU, heightU);
  return path;
}

function drawShape({ context }: Surface, path: Path2D, { fill, stroke, strokeWidthU = 0 }: ShapeStyle): void {
  if (fill) {
    context.fillStyle = fill;
    context.fill(path);
  }
  if (stroke && strokeWidthU > 0) {
    context.strokeStyle = stroke;
    context.lineWidth = strokeWidthU;
    context.stroke(path);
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
      context.clip(createBoxPath(box, radiusU));
      paint();
      context.restore();
    },
    withCutout(box, paint) {
      const path = createBoxPath(box, 0);
      path.rect(-CUTOUT_EXTENT_U, -CUTOUT_EXTENT_U, 2 * CUTOUT_EXTENT_U, 2 * CUTOUT_EXTENT_U);
      context.save();
      context.clip(path, 'evenodd');
      paint();
      context.restore();
    },
    drawBox: (box, style, radiusU = 0) => drawShape(surface, createBoxPath(box, radiusU), style),
    drawEllipse(center, radiusXU, radiusYU, style) {
      const path = new Path2D();
      path.ellipse(center.xU, center.yU, radiusXU, radiusYU, 0, 0, 2 * Math.PI);
      drawShape(surface, path, style);
    },
    drawPolyline(points, style) {
      const path = new Path2D();
      for (const { xU, yU } of points) path.lineTo(xU, yU);
      drawShape(surface, path, style);
    },
    drawPath: (pathData, style) => drawShape(surface, parsedPaths.memo(pathData), style),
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
