import { ORIGIN } from '../overlay/boxes';
import type { Pen } from '../overlay/Pen';
import type { Head } from './Avatar';
import { HEAD_STYLES } from './headStyles';
import type { Outfit } from './Outfit';
import { paintPhotoFace } from './paintRoundPhoto';

// A face is seen from the front, in centimetres about the head's centre, with y down.

export const CENTIMETRES_PER_METRE = 100;
const INK = '#2A1D1B';

const ROBOT_GLOW = '#54F0FF';
const LINE = { stroke: INK, strokeWidthU: 0.38 };

/** Each painter draws the half at positive x; it is called again, mirrored, for the other half. */
interface FaceModel {
  /** Draws about the eye's centre. */
  readonly paintEye: (pen: Pen, outfit: Outfit) => void;
  readonly paintMouth?: (pen: Pen) => void;
  /** The 3D head carries such eyes in its mesh. */
  readonly hasSideEyes?: boolean;
}

function paintBeadEye(pen: Pen): void {
  pen.drawEllipse(ORIGIN, 1.5, 1.9, { fill: INK });
  pen.drawEllipse({ xU: 0, yU: -0.8 }, 0.55, 0.55, { fill: '#FFFFFF' });
}

function paintWhiskers(pen: Pen): void {
  pen.drawPath('M0 5.4V6.6Q1.4 8.6 3.4 7.2', LINE);
  pen.drawPath('M5.6 5.4L11.5 4.2M5.9 6.6L12 6.8M5.6 7.8L11 9.2', { ...LINE, strokeWidthU: 0.24 });
}

export const FACE_MODELS: Readonly<Record<Head, FaceModel>> = {
  human: {
    paintEye(pen, { colors }) {
      pen.drawEllipse(ORIGIN, 2.05, 2.05, { fill: '#FFFFFF' });
      pen.drawEllipse({ xU: -0.2, yU: 0 }, 1.45, 1.75, { fill: '#4A2C1C' });
      pen.drawEllipse({ xU: -0.2, yU: 0 }, 0.85, 1.05, { fill: '#140E0D' });
      pen.drawEllipse({ xU: -0.2, yU: -0.85 }, 0.45, 0.45, { fill: '#FFFFFF' });
      pen.drawPath('M-2.05 -0.5C-1.5 -2.5 1.5 -2.6 2.25 -0.4', { stroke: INK, strokeWidthU: 0.5 });
      pen.drawPath('M-2 -3.7Q0.3 -4.8 2.5 -3.5', { stroke: colors.hair, strokeWidthU: 0.85 });
    },
    paintMouth(pen) {
      pen.drawPath('M-0.1 8.1Q2 8.1 3.6 7.5Q2.9 10.7 -0.1 10.7Z', { fill: '#7A2630' });
      pen.drawPath('M-0.1 8.3Q1.8 8.3 3.2 7.85Q2.7 9.3 -0.1 9.3Z', { fill: '#FFFFFF' });
    },
  },
  rabbit: {
    paintEye: paintBeadEye,
    paintMouth(pen) {
      pen.drawPath('M0 6.8L1.6 7.8V10.2H0Z', { ...LINE, fill: '#FFFFFF', strokeWidthU: 0.24 });
      paintWhiskers(pen);
    },
  },
  shark: {
    hasSideEyes: true,
    paintEye(pen) {
      pen.drawEllipse(ORIGIN, 1.7, 2, { fill: '#FFFFFF' });
      pen.withTransform({ origin: { xU: -0.2, yU: 0 }, scale: 0.75 }, () => paintBeadEye(pen));
    },
  },
  cat: {
    paintEye(pen) {
      pen.drawPath('M-2.4 0.9C-2.2 -2.4 1.4 -2.6 2.7 -1.2C2.6 2 -0.6 2.6 -2.4 0.9Z', {
        ...LINE,
        fill: '#B8E04A',
      });
      pen.drawEllipse(ORIGIN, 0.8, 1.75, { fill: INK });
      pen.drawEllipse({ xU: 0, yU: -0.8 }, 0.4, 0.4, { fill: '#FFFFFF' });
    },
    paintMouth: paintWhiskers,
  },
  bear: { paintEye: paintBeadEye, paintMouth: (pen) => pen.drawPath('M0 6.2V7.8Q1.4 9.6 3.1 8.1', LINE) },
  fox: {
    paintEye(pen) {
      paintBeadEye(pen);
      pen.drawPath('M-0.6 -1.7Q1.2 -2.2 2.5 -1.7L1.2 -0.3Z', { fill: INK });
    },
    paintMouth: (pen) => pen.drawPath('M0 7.8Q2.8 8.4 4.8 6.8', LINE),
  },
  robot: {
    paintEye: (pen) =>
      pen.drawBox({ xU: -1.9, yU: -2.2, widthU: 3.8, heightU: 4.4 }, { fill: ROBOT_GLOW }, 1.3),
    paintMouth: (pen) => pen.drawPath('M0 6.8H2.6L3.8 5.6', { stroke: ROBOT_GLOW, strokeWidthU: 0.9 }),
  },
};

/** Draws about the cheek's centre. */
export function paintCheekStripes(pen: Pen, { colors }: Outfit): void {
  pen.drawPath('M-1.6 -0.5L1.8 -0.9', { stroke: colors.top, strokeWidthU: 1.1 });
  pen.drawPath('M-1.5 1.1L1.6 0.7', { stroke: colors.bottom, strokeWidthU: 1.1 });
}

const PHOTO_RADIUS_CM = 10.6;

/** The decal of the 3D head; everything but the features is left transparent. */
export function paintFace(pen: Pen, outfit: Outfit): void {
  const { eyeOutwardM, eyeHeightM } = HEAD_STYLES[outfit.head];
  const { paintEye, paintMouth, hasSideEyes } = FACE_MODELS[outfit.head];
  const eye = { xU: eyeOutwardM * CENTIMETRES_PER_METRE, yU: -eyeHeightM * CENTIMETRES_PER_METRE };
  const { faceAssetId } = outfit;
  if (faceAssetId) paintPhotoFace(pen, faceAssetId, { xU: 0, yU: 3 }, PHOTO_RADIUS_CM);
  for (const widthScale of [1, -1]) {
    pen.withTransform({ origin: ORIGIN, widthScale }, () => {
      if (!faceAssetId && !hasSideEyes) {
        pen.withTransform({ origin: eye }, () => paintEye(pen, outfit));
        paintMouth?.(pen);
      }
      if (outfit.cheekPaint) {
        pen.withTransform({ origin: { xU: eye.xU + 2.2, yU: eye.yU + 4.6 } }, () =>
          paintCheekStripes(pen, outfit),
        );
      }
    });
  }
}
