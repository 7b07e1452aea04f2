import type { VideoS } from '../../basics/units';
import { ORIGIN } from '../../overlay/boxes';
import type { Pen } from '../../overlay/Pen';
import { paintSoftShadow, RIM_COLOR } from '../markers/markerStyle';
import type { Outfit } from '../Outfit';
import { CENTIMETRES_PER_METRE } from '../paintFace';
import { BIKE_RINGS, BIKE_TUBES } from '../parts/bike';
import { resolveTint } from '../parts/Part';
import type { Motion } from '../poses/computeMotion';
import { WATER_LEVEL_M } from '../poses/computeSwimPose';
import { sampleWave } from '../poses/cycles';
import { PELVIS } from '../rig/bones';
import { createRotation } from '../rig/Rotation';
import { rotateSkeleton, transformPoint, type Skeleton } from '../rig/Skeleton';
import { paintDrawing } from './Drawing';
import { HEAD_DRAWINGS } from './headDrawings';
import { createTorsoPainter, paintArm, paintLeg } from './paintCartoonBody';
import { paintCartoonFace, paintCartoonHead } from './paintCartoonHead';
import { createOutlinePen, projectBone, projectPoint, type ShapePen } from './sideView';

/** At rest the figure turns towards the viewer, since from the side its limbs would hide each other. */
const REST_TURN_DEG = 58;
const OUTLINE_CM = 2;
const WATER_HALF_WIDTH_CM = 116;
const WATER_DEPTH_CM = 46;
const WAVELENGTH_CM = 46;
const WATER_POINT_COUNT = 48;

/** From the side, the right half of the frame hides the left half. */
const VISIBLE_TUBES = BIKE_TUBES.filter(
  ({ bone, points }) => bone !== 'frame' || points.every(([x]) => x >= 0),
);

function paintBike(pen: ShapePen, { colors }: Outfit, { bike, bikeWeight }: Motion): void {
  pen.withTransform({ origin: ORIGIN, scale: bikeWeight }, () => {
    for (const { center, radiusM, halfDepthM, tint } of BIKE_RINGS) {
      const radiusCm = radiusM * CENTIMETRES_PER_METRE;
      const style = {
        stroke: resolveTint(tint, colors),
        strokeWidthU: 2 * halfDepthM * CENTIMETRES_PER_METRE,
      };
      pen.drawEllipse(projectPoint(center), radiusCm, radiusCm, style);
    }
    for (const { bone, points, radiusM, tint } of VISIBLE_TUBES) {
      const style = { stroke: resolveTint(tint, colors), strokeWidthU: 2 * radiusM * CENTIMETRES_PER_METRE };
      pen.drawPolyline(
        points.map((point) => projectPoint(transformPoint(bike[bone], point))),
        style,
      );
    }
  });
}

function paintFarSide(pen: ShapePen, outfit: Outfit, skeleton: Skeleton): void {
  paintArm(pen, outfit, skeleton, 'left');
  paintLeg(pen, outfit, skeleton, 'left');
}

function paintNearSide(
  pen: ShapePen,
  outfit: Outfit,
  skeleton: Skeleton,
  paintTorso: (pen: ShapePen) => void,
): void {
  pen.withTransform(projectBone(skeleton.pelvis, PELVIS), () =>
    paintDrawing(pen, HEAD_DRAWINGS[outfit.head].tail, outfit.colors),
  );
  paintLeg(pen, outfit, skeleton, 'right');
  paintTorso(pen);
  paintArm(pen, outfit, skeleton, 'right');
}

/** A bowl of translucent water whose waves run backwards. */
function paintWater(pen: Pen, videoS: VideoS): void {
  const levelCm = -WATER_LEVEL_M * CENTIMETRES_PER_METRE;
  const fractions = Array.from({ length: WATER_POINT_COUNT + 1 }, (_, index) => index / WATER_POINT_COUNT);
  const surface = fractions.map((fraction) => {
    const xU = WATER_HALF_WIDTH_CM * (2 * fraction - 1);
    return { xU, yU: levelCm + 2.5 * sampleWave(xU / WAVELENGTH_CM + videoS) };
  });
  const bottom = fractions.map((fraction) => ({
    xU: WATER_HALF_WIDTH_CM * Math.cos(Math.PI * fraction),
    yU: levelCm + WATER_DEPTH_CM * Math.sin(Math.PI * fraction),
  }));
  pen.drawPolyline([...surface, ...bottom], { fill: 'rgba(33, 153, 224, 0.5)' });
  pen.drawPolyline(surface, { stroke: '#E6FAFF', strokeWidthU: 2.5 });
}

/** The 2D avatar as a sticker with a white edge. It faces right, in centimetres about its ground point. */
export function paintCartoon(pen: Pen, outfit: Outfit, motion: Motion, videoS: VideoS): void {
  pen.withOpacity(1 - motion.swimWeight, () => paintSoftShadow(pen, ORIGIN, 52 + 45 * motion.bikeWeight, 11));
  const turnDeg = REST_TURN_DEG * motion.viewerWeight;
  const skeleton = rotateSkeleton(motion.skeleton, createRotation({ twistDeg: -turnDeg }));
  const paintTorso = createTorsoPainter(outfit, skeleton, turnDeg);

  const outlinePen = createOutlinePen(pen, RIM_COLOR, OUTLINE_CM);
  paintFarSide(outlinePen, outfit, skeleton);
  paintNearSide(outlinePen, outfit, skeleton, paintTorso);
  paintCartoonHead(outlinePen, outfit, skeleton);

  paintFarSide(pen, outfit, skeleton);
  if (motion.bikeWeight > 0) paintBike(pen, outfit, motion);
  paintNearSide(pen, outfit, skeleton, paintTorso);
  paintCartoonHead(pen, outfit, skeleton, () => paintCartoonFace(pen, outfit));
  pen.withOpacity(motion.swimWeight, () => paintWater(pen, videoS));
}
