import type { AssetId } from '../basics/AssetId';
import type { Box, Point } from '../basics/frameGeometry';
import type { FontId } from './text/fonts';

/** Colours are CSS colour strings. Strokes have round caps and joins. */
export interface ShapeStyle {
  readonly fill?: string;
  readonly stroke?: string;
  readonly strokeWidthU?: number;
}

/** Part of a circle. Angles run clockwise from the x axis. */
export interface Arc {
  readonly center: Point;
  readonly radiusU: number;
  readonly fromRad: number;
  readonly toRad: number;
}

/** Moves the origin to `origin`, then rotates clockwise and scales about it. */
export interface Transform {
  readonly origin: Point;
  readonly rotationDeg?: number;
  readonly scale?: number;
  /** Scales the x axis further. A negative value mirrors it. */
  readonly widthScale?: number;
}

/** Lengths in `Em` are fractions of the font size. */
export interface TextShadow {
  readonly color: string;
  readonly blurEm: number;
  readonly offsetYEm: number;
}

export interface TextStyle {
  readonly font: FontId;
  readonly sizeU: number;
  readonly color: string;
  /** Letter spacing. Scripts whose letters join or reorder ignore it. */
  readonly trackingEm?: number;
  /** Gives every digit the same width, so that a changing figure does not shake. */
  readonly isTabular?: boolean;
  readonly shadow?: TextShadow;
  /** Drawn behind the fill. */
  readonly outline?: { readonly color: string; readonly widthEm: number };
}

export interface BoxShadow {
  readonly color: string;
  readonly blurU: number;
  readonly radiusU: number;
}

/** A band of `color` across the whole frame. It is solid from `fromU` to `toU` on `axis`, and fades on both sides. */
export interface Scrim {
  readonly axis: 'x' | 'y';
  readonly fromU: number;
  readonly toU: number;
  readonly fadeU: number;
  readonly color: string;
}

/** A `thumbnail` is a small copy that costs little memory. */
export type ImageDetail = 'full' | 'thumbnail';

export interface TextMeasurer {
  /** The advance width of one line, in U. */
  measureText(text: string, style: TextStyle): number;
}

/**
 * The 2D drawing surface. It keeps no state between calls. Shadows and scrims are rasterized once for each distinct
 * size, so animate them with `withTransform` and `withOpacity`, never by changing their size.
 */
export interface Pen extends TextMeasurer {
  withOpacity(opacity: number, paint: () => void): void;
  withTransform(transform: Transform, paint: () => void): void;
  withClip(box: Box, radiusU: number, paint: () => void): void;
  /** Paints everywhere except inside `box`. */
  withCutout(box: Box, paint: () => void): void;
  drawBox(box: Box, style: ShapeStyle, radiusU?: number): void;
  drawEllipse(center: Point, radiusXU: number, radiusYU: number, style: ShapeStyle): void;
  drawPolyline(points: readonly Point[], style: ShapeStyle): void;
  /** One closed shape, in which straight lines join the arcs. */
  drawArcs(arcs: readonly Arc[], style: ShapeStyle): void;
  /** `pathData` is SVG path data in U. */
  drawPath(pathData: string, style: ShapeStyle): void;
  /** Scales the image to cover `box` and crops the overflow. */
  drawImage(assetId: AssetId, box: Box, detail?: ImageDetail): void;
  /** Draws one line. `origin` is the left end of its baseline. */
  drawText(text: string, origin: Point, style: TextStyle): void;
  drawShadow(box: Box, shadow: BoxShadow): void;
  drawScrim(scrim: Scrim): void;
  /** Draws into `box` a blurred copy of the frame's pixels at `box`. */
  drawBlurredBackdrop(box: Box): void;
  /** Copies the frame as drawn so far, and returns the function that draws the copy at the origin. */
  captureFrame(): () => void;
}
