import type { Pen, Transform } from '../../overlay/Pen';
import { HEAD_STYLES } from '../headStyles';
import type { Outfit } from '../Outfit';
import { CENTIMETRES_PER_METRE, FACE_MODELS, paintCheekStripes } from '../paintFace';
import { paintPhotoFace } from '../paintRoundPhoto';
import { HAT_MODELS } from '../parts/hats';
import { CHARCOAL } from '../parts/Part';
import { HEAD_CENTER } from '../rig/bones';
import type { Skeleton } from '../rig/Skeleton';
import { addVectors } from '../rig/vectors';
import { paintDrawing, type Drawing } from './Drawing';
import { HAIR_DRAWINGS } from './hairDrawings';
import { HAT_DRAWINGS, ORNAMENT_DRAWINGS } from './hatDrawings';
import { HEAD_DRAWINGS } from './headDrawings';
import { projectBone, type ShapePen } from './sideView';

const CARTOON_HEAD_SCALE = 1.25;
const HAT_THICKNESS_CM = 2.6;
const NEAR_EYE = { xU: 1, scale: 0.9, widthScale: -1 };
const FAR_EYE = { xU: 9, scale: 0.82, widthScale: 1 };

/** About the height of the eyes. */
const SUNGLASSES: Drawing = [
  [CHARCOAL, 'M-7 -1.2L-2 -2H13', 1.3],
  [CHARCOAL, 'M-3 -2.4H14Q14.6 3.4 10 3.4Q6.6 3.4 5.6 0.6Q4.6 3.4 1 3.4Q-3.4 3.4 -3 -2.4Z'],
  ['#6F93E0', 'M-0.6 1.4L1.6 -1M8.6 1.4L10.6 -1', 0.9],
];

function placeHead(skeleton: Skeleton): Transform {
  return { ...projectBone(skeleton.head, addVectors(HEAD_CENTER, [0, 0, 0.015])), scale: CARTOON_HEAD_SCALE };
}

/** `paintFace` is called between the hair and the hat. */
export function paintCartoonHead(
  pen: ShapePen,
  outfit: Outfit,
  skeleton: Skeleton,
  paintFace?: () => void,
): void {
  const { hat, colors } = outfit;
  const head = HEAD_DRAWINGS[outfit.head];
  const hair = HAIR_DRAWINGS[outfit.hair];
  const isCrownCovered = hat !== null && HAT_MODELS[hat].coverage === 'crown';
  pen.withTransform(placeHead(skeleton), () => {
    const earOrigin = { xU: 0, yU: isCrownCovered ? -HAT_THICKNESS_CM : 0 };
    pen.withTransform({ origin: earOrigin }, () => paintDrawing(pen, head.ears, colors));
    paintDrawing(pen, isCrownCovered ? hair.coveredVolume : hair.volume, colors);
    paintDrawing(pen, hair.back, colors);
    paintDrawing(pen, head.skull, colors);
    if (!outfit.faceAssetId) paintDrawing(pen, head.face, colors);
    paintDrawing(pen, hair.front, colors);
    paintFace?.();
    if (hat) paintDrawing(pen, HAT_DRAWINGS[hat], colors);
    if (hat && outfit.head === 'human') paintDrawing(pen, ORNAMENT_DRAWINGS[hat], colors);
  });
}

/** The eyes or the photo, with cheek paint and sunglasses, about the head's centre. */
export function paintCartoonFace(pen: Pen, outfit: Outfit): void {
  const eyeYU = -HEAD_STYLES[outfit.head].eyeHeightM * CENTIMETRES_PER_METRE;
  if (outfit.faceAssetId) {
    paintPhotoFace(pen, outfit.faceAssetId, { xU: 3.6, yU: 3 }, 11.4);
  } else {
    for (const { xU, ...eye } of [NEAR_EYE, FAR_EYE]) {
      pen.withTransform({ origin: { xU, yU: eyeYU }, ...eye }, () =>
        FACE_MODELS[outfit.head].paintEye(pen, outfit),
      );
    }
  }
  if (outfit.cheekPaint)
    pen.withTransform({ origin: { xU: -1.6, yU: eyeYU + 5 } }, () => paintCheekStripes(pen, outfit));
  if (outfit.sunglasses)
    pen.withTransform({ origin: { xU: 0, yU: eyeYU } }, () => paintDrawing(pen, SUNGLASSES, outfit.colors));
}
