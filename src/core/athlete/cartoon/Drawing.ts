import type { Avatar } from '../Avatar';
import { resolveTint, type Tint } from '../parts/Part';
import type { ShapePen } from './sideView';

/** Layers of SVG path data, from back to front. A layer with a `lineWidth` is stroked, any other is filled. */
export type Drawing = readonly (readonly [tint: Tint, pathData: string, lineWidth?: number])[];

export const SHADE = '#00000030';

export function paintDrawing(pen: ShapePen, drawing: Drawing | undefined, colors: Avatar['colors']): void {
  for (const [tint, pathData, lineWidth] of drawing ?? []) {
    const color = resolveTint(tint, colors);
    pen.drawPath(pathData, lineWidth ? { stroke: color, strokeWidthU: lineWidth } : { fill: color });
  }
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  return `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 1 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 1 1 ${-2 * radiusX} 0Z`;
}
