import type { Box, Point } from '../basics/frameGeometry';
import { getFraction } from '../basics/interpolation';
import { insetBox } from './boxes';
import type { Pen, ShapeStyle, Transform } from './Pen';

/**
 * A graphic that is already laid out. `progress` runs linearly from 0 (absent) to 1 (settled): forwards for an
 * entrance, backwards for an exit. The functions below add motion to a drawing and combine drawings.
 */
export type Drawing = (pen: Pen, progress: number) => void;

/** Keeps a mask clear of shadows and italic overhangs. */
const MASK_MARGIN_U = 3;

export function easeOut(progress: number): number {
  return 1 - (1 - progress) ** 3;
}

/** Overshoots 1 by about 5% before it settles. */
export function easeOutBack(progress: number): number {
  return 1 + 2.2 * (progress - 1) ** 3 + 1.2 * (progress - 1) ** 2;
}

/** Rises over `transitionS` after `startS` and falls over `transitionS` before `endS`. */
export function getPresence(videoS: number, startS: number, endS: number, transitionS: number): number {
  const rampS = Math.min(transitionS, (endS - startS) / 3);
  return Math.min(getFraction(videoS, startS, startS + rampS), 1 - getFraction(videoS, endS - rampS, endS));
}

/** Rotates and scales about `transform.origin`, without moving the origin. */
export function paintAboutPivot(pen: Pen, transform: Transform, paint: () => void): void {
  const { xU, yU } = transform.origin;
  pen.withTransform(transform, () => pen.withTransform({ origin: { xU: -xU, yU: -yU } }, paint));
}

export function createBoxDrawing(box: Box, style: ShapeStyle, radiusU = 0): Drawing {
  return (pen) => pen.drawBox(box, style, radiusU);
}

/** Draws in order, skipping nulls. */
export function groupDrawings(drawings: readonly (Drawing | null)[]): Drawing {
  return (pen, progress) => drawings.forEach((drawing) => drawing?.(pen, progress));
}

/** Starts the drawings one after another. Each takes `share` of the whole transition. */
export function staggerDrawings(drawings: readonly (Drawing | null)[], share = 0.55): Drawing {
  const present = drawings.filter((drawing) => drawing !== null);
  const delay = (1 - share) / Math.max(1, present.length - 1);
  return (pen, progress) =>
    present.forEach((drawing, index) => {
      const start = index * delay;
      if (progress > start) drawing(pen, getFraction(progress, start, Math.min(1, start + share)));
    });
}

export function addFade(drawing: Drawing): Drawing {
  return (pen, progress) => pen.withOpacity(easeOut(progress), () => drawing(pen, progress));
}

/** Arrives from an offset, fully opaque. */
export function addMove(offsetXU: number, offsetYU: number, drawing: Drawing): Drawing {
  return (pen, progress) => {
    const remaining = 1 - easeOut(progress);
    const origin = { xU: offsetXU * remaining, yU: offsetYU * remaining };
    pen.withTransform({ origin }, () => drawing(pen, progress));
  };
}

/** Arrives from an offset while it fades in. */
export function addSlide(offsetXU: number, offsetYU: number, drawing: Drawing): Drawing {
  return addFade(addMove(offsetXU, offsetYU, drawing));
}

/** Uncovers `box` from left to right. */
export function addWipe(box: Box, drawing: Drawing): Drawing {
  const mask = insetBox(box, -MASK_MARGIN_U);
  return (pen, progress) => {
    if (progress === 1) drawing(pen, progress);
    else if (progress > 0)
      pen.withClip({ ...mask, widthU: mask.widthU * easeOut(progress) }, 0, () => drawing(pen, progress));
  };
}

/** Rises from behind the bottom edge of `box`. */
export function addRise(box: Box, drawing: Drawing): Drawing {
  const mask = insetBox(box, -MASK_MARGIN_U, -0.15 * box.heightU);
  const sliding = addSlide(0, mask.heightU, drawing);
  return (pen, progress) => {
    if (progress === 1) drawing(pen, progress);
    else pen.withClip(mask, 0, () => sliding(pen, progress));
  };
}

/** Grows from `pivot` with a small overshoot. */
export function addPop(pivot: Point, drawing: Drawing): Drawing {
  return addFade((pen, progress) => {
    const scale = 0.5 + 0.5 * easeOutBack(progress);
    paintAboutPivot(pen, { origin: pivot, scale }, () => drawing(pen, progress));
  });
}
