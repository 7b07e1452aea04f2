import type { Box } from '../../basics/frameGeometry';
import { createBox, getBottom, getCenter, getRight, insetBox } from '../../overlay/boxes';
import { easeOut, paintAboutPivot, type Drawing } from '../../overlay/Drawing';
import { pickTextColor } from '../../overlay/palettes';
import type { Pen } from '../../overlay/Pen';
import type { Stage } from '../../overlay/Stage';
import { fitText } from '../../overlay/text/fitText';

const CHEQUER_ROW_COUNT = 3;
const OVERHANG_U = 4;
const SWING_DEG = 55;

/** A path of alternate squares that start at `fromXU` and run in `direction` for `lengthU`. */
function createChequerPath(band: Box, fromXU: number, direction: 1 | -1, lengthU: number): string {
  const sideU = band.heightU / CHEQUER_ROW_COUNT;
  let path = '';
  for (let column = 0; column * sideU < lengthU; column++) {
    for (let row = column % 2; row < CHEQUER_ROW_COUNT; row += 2) {
      const stepU = direction * sideU;
      path += `M${fromXU + column * stepU} ${band.yU + row * sideU}h${stepU}v${sideU}h${-stepU}Z`;
    }
  }
  return path;
}

/** The finish tape across the whole frame at the height of `row`. It leaves by breaking in the middle. */
export function createTape(stage: Stage, row: Box): Drawing {
  const { frame, spec } = stage;
  const color = pickTextColor(spec.accentColor);
  const band = createBox(-OVERHANG_U, row.yU + 0.5, frame.widthU + OVERHANG_U, getBottom(row) - 0.5);
  const center = getCenter(band);
  const style = { font: 'race', sizeU: 0.75 * band.heightU, color, trackingEm: 0.18 } as const;
  const word = fitText(stage, stage.t('video.finisher').toUpperCase(), insetBox(band, 24, 0), style, {
    alignX: 'center',
  });
  const chequerPath =
    createChequerPath(band, word.box.xU - 4, -1, word.box.xU) +
    createChequerPath(band, getRight(word.box) + 4, 1, word.box.xU);
  // The ends rise and fall by the same amount in every aspect.
  const tiltDeg = -200 / frame.widthU;

  const paintTape = (pen: Pen) =>
    paintAboutPivot(pen, { origin: center, rotationDeg: tiltDeg }, () => {
      pen.drawBox(band, { fill: spec.accentColor });
      pen.drawPath(chequerPath, { fill: color });
      word.draw(pen, 1);
    });

  return (pen, progress) => {
    if (progress === 1) return paintTape(pen);
    for (const side of [-1, 1]) {
      const half = insetBox(
        { ...band, xU: side < 0 ? band.xU : center.xU, widthU: band.widthU / 2 },
        0,
        -OVERHANG_U,
      );
      const post = { xU: center.xU + side * half.widthU, yU: center.yU };
      const swing = { origin: post, rotationDeg: side * SWING_DEG * (1 - progress) ** 2 };
      pen.withOpacity(easeOut(progress), () =>
        paintAboutPivot(pen, swing, () => pen.withClip(half, 0, () => paintTape(pen))),
      );
    }
  };
}
