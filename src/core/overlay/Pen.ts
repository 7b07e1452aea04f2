import type { AssetId } from '../basics/AssetId';
import type { Box, Point } from '../basics/frameGeometry';

/** Colours are CSS colour strings. Strokes have round caps and joins. */
export interface ShapeStyle {
  readonly fill?: string;
  readonly stroke?: string;
  readonly strokeWidthU?: number;
}

/** Moves the origin to `origin`, then rotates clockwise and scales about it. */
export interface Transform {
  readonly origin: Point;
  readonly rotationDeg?: number;
  readonly scale?: number;
}

/** The 2D drawing surface. It keeps no state between calls. */
export interface Pen {
  withOpacity(opacity: number, paint: () => void): void;
  withTransform(transform: Transform, paint: () => void): void;
  withClip(box: Box, radiusU: number, paint: () => void): void;
  drawBox(box: Box, style: ShapeStyle, radiusU?: number): void;
  drawEllipse(center: Point, radiusXU: number, radiusYU: number, style: ShapeStyle): void;
  drawPolyline(points: readonly Point[], style: ShapeStyle): void;
  /** `pathData` is SVG path data in U. */
  drawPath(pathData: string, style: ShapeStyle): void;
  /** Scales the image to cover `box` and crops the overflow. */
  drawImage(assetId: AssetId, box: Box): void;
}
