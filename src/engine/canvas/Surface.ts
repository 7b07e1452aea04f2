import type { Point } from '../../core/basics/frameGeometry';

/** A context whose transform maps U to pixels. `pxPerU` is the scale before any painter's own transform. */
export interface Surface {
  readonly context: CanvasRenderingContext2D;
  readonly pxPerU: number;
}

/** Draws a soft-edged sprite pixel for pixel. Without smoothing, a software canvas copies it instead of resampling. */
export function drawSprite({ context, pxPerU }: Surface, sprite: HTMLCanvasElement, corner: Point): void {
  context.imageSmoothingEnabled = false;
  context.drawImage(sprite, corner.xU, corner.yU, sprite.width / pxPerU, sprite.height / pxPerU);
  context.imageSmoothingEnabled = true;
}
