import { getFraction, lerp, smoothstep } from '../../basics/interpolation';
import { RADIANS_PER_DEGREE, type HexColor } from '../../basics/units';
import type { Vector } from '../../geo/CameraPose';
import { mixColors } from '../../overlay/palettes';
import type { Outfit } from '../Outfit';
import { CENTIMETRES_PER_METRE } from '../paintFace';
import { BUILDS } from '../parts/bodies';
import { WHITE } from '../parts/Part';
import { BIND_POSE, HAND, HEAD_CENTER, mirrorToSide, type Side } from '../rig/bones';
import { getChestWeight } from '../rig/computeSkinWeights';
import { getJoint, transformPoint, type Skeleton } from '../rig/Skeleton';
import { lerpVectors } from '../rig/vectors';
import { paintDrawing, type Drawing } from './Drawing';
import { projectBone, projectPoint, traceLimb, type ShapePen } from './sideView';

/** The left side is the far one. */
const SIDE_BRIGHTNESS: Readonly<Record<Side, number>> = { left: 0.85, right: 1 };
const SHADED_BRIGHTNESS = 0.88;
const HEM_HEIGHT_M = 0.96;
const COLLAR_HEIGHT_M = 1.455;
const FABRIC_M = 0.014;
const TORSO_STEP_M = 0.03;

/** About the ankle. */
const SHOE_DRAWING: Drawing = [
  ['shoes', 'M-5 -2.4L4 -2.4Q8 2 15 3.2Q18.6 4.4 18.4 7H-6.4Q-7.2 2 -5 -2.4Z'],
  [WHITE, 'M-5.6 7.2H17.4', 2.6],
];
const BARE_FOOT_DRAWING: Drawing = [['skin', 'M-3.6 -1H3.6Q8 3 15 4.6Q18 6 16 7.6H-3Q-6.4 6 -3.6 -1Z']];

function darkenColor(color: HexColor, brightness: number): HexColor {
  return mixColors('#000000', color, brightness);
}

function createLimbPainter(pen: ShapePen, scale: number) {
  return (
    start: Vector,
    end: Vector,
    radiiCm: readonly [number, number],
    fill: string,
    endShape: 'round' | 'flat' = 'round',
  ) =>
    pen.drawArcs(
      traceLimb(projectPoint(start), projectPoint(end), [radiiCm[0] * scale, radiiCm[1] * scale], endShape),
      { fill },
    );
}

export function paintArm(pen: ShapePen, { body, colors }: Outfit, skeleton: Skeleton, side: Side): void {
  const paintLimb = createLimbPainter(pen, BUILDS[body].armScale);
  const skin = darkenColor(colors.skin, SIDE_BRIGHTNESS[side]);
  const shoulder = getJoint(skeleton, `${side}UpperArm`);
  const elbow = getJoint(skeleton, `${side}Forearm`);
  const hand = transformPoint(skeleton[`${side}Forearm`], mirrorToSide(HAND, side));
  const sleeve = darkenColor(colors.top, SIDE_BRIGHTNESS[side] * SHADED_BRIGHTNESS);
  paintLimb(shoulder, elbow, [5.4, 4.3], skin);
  paintLimb(elbow, hand, [4.4, 3], skin);
  pen.drawEllipse(projectPoint(hand), 4.7, 4.7, { fill: skin });
  paintLimb(shoulder, lerpVectors(shoulder, elbow, 0.55), [6.2, 5.6], sleeve, 'flat');
}

export function paintLeg(
  pen: ShapePen,
  { body, colors, isBarefoot }: Outfit,
  skeleton: Skeleton,
  side: Side,
): void {
  const { legScale, hipRadiiM } = BUILDS[body];
  const paintLimb = createLimbPainter(pen, legScale);
  const shadeColor = (color: HexColor) => darkenColor(color, SIDE_BRIGHTNESS[side]);
  const skin = shadeColor(colors.skin);
  const hip = getJoint(skeleton, `${side}Thigh`);
  const knee = getJoint(skeleton, `${side}Shin`);
  const ankle = getJoint(skeleton, `${side}Foot`);
  const calf = lerpVectors(knee, ankle, 0.3);
  paintLimb(hip, knee, [9.4, 5.8], skin);
  paintLimb(knee, calf, [5.8, 6], skin);
  paintLimb(calf, ankle, [6, 3.5], skin);
  paintLimb(
    hip,
    lerpVectors(hip, knee, 0.62),
    [(hipRadiiM[1] * CENTIMETRES_PER_METRE + 0.6) / legScale, 7.9],
    shadeColor(colors.bottom),
    'flat',
  );
  if (!isBarefoot) paintLimb(ankle, lerpVectors(ankle, knee, 0.25), [3.7, 4.6], shadeColor(WHITE), 'flat');
  pen.withTransform(projectBone(skeleton[`${side}Foot`], BIND_POSE[`${side}Foot`].joint), () => {
    paintDrawing(pen, isBarefoot ? BARE_FOOT_DRAWING : SHOE_DRAWING, {
      ...colors,
      skin,
      shoes: shadeColor(colors.shoes),
    });
  });
}

/**
 * Traces the torso once, for both the outline and the colours. `turnDeg` is how far `skeleton` has been turned from
 * the side view towards the viewer.
 */
export function createTorsoPainter(
  { body, colors }: Outfit,
  skeleton: Skeleton,
  turnDeg: number,
): (pen: ShapePen) => void {
  const { hipRadiiM, waistRadiiM, chestRadiiM, bulges } = BUILDS[body];
  const turnSine = Math.sin(turnDeg * RADIANS_PER_DEGREE);
  const turnCosine = Math.cos(turnDeg * RADIANS_PER_DEGREE);
  const getVisibleRadiusM = ([radiusX, radiusY]: Vector) =>
    Math.hypot(radiusX * turnSine, radiusY * turnCosine);

  function projectTorsoPoint(offsetM: number, heightM: number) {
    const point: Vector = [-offsetM * turnSine, offsetM * turnCosine, heightM];
    return projectPoint(
      lerpVectors(
        transformPoint(skeleton.pelvis, point),
        transformPoint(skeleton.chest, point),
        getChestWeight(heightM),
      ),
    );
  }

  function getBackM(heightM: number): number {
    const lowerRadiiM = lerpVectors(hipRadiiM, waistRadiiM, smoothstep(0.92, 1.08, heightM));
    const radiiM = lerpVectors(lowerRadiiM, chestRadiiM, smoothstep(1.08, 1.3, heightM));
    const shoulderRounding = Math.sqrt(1 - getFraction(heightM, 1.33, COLLAR_HEIGHT_M + 0.006) ** 2);
    return (getVisibleRadiusM(radiiM) + FABRIC_M) * shoulderRounding;
  }

  function getFrontM(heightM: number): number {
    const bulgeFrontsM = bulges.map(
      ({ center: [x, y, z], radiusM }) =>
        x * turnSine +
        y * turnCosine +
        Math.sqrt(Math.max(0, (radiusM + FABRIC_M) ** 2 - (heightM - z) ** 2)),
    );
    return Math.max(getBackM(heightM), ...bulgeFrontsM);
  }

  function traceSection(fromM: number, toM: number) {
    const stepCount = Math.ceil((toM - fromM) / TORSO_STEP_M);
    const heightsM = Array.from({ length: stepCount + 1 }, (_, index) => lerp(fromM, toM, index / stepCount));
    const front = heightsM.map((heightM) => projectTorsoPoint(getFrontM(heightM), heightM));
    const back = heightsM.map((heightM) => projectTorsoPoint(-getBackM(heightM), heightM));
    return [...front, ...back.reverse()];
  }

  const neck = [
    projectTorsoPoint(0, COLLAR_HEIGHT_M),
    projectPoint(transformPoint(skeleton.head, HEAD_CENTER)),
  ];
  const sections = [
    { points: traceSection(0.86, HEM_HEIGHT_M + TORSO_STEP_M), fill: colors.bottom },
    { points: traceSection(HEM_HEIGHT_M, COLLAR_HEIGHT_M), fill: colors.top },
    { points: traceSection(1.15, 1.19), fill: WHITE },
  ];
  return (pen) => {
    pen.drawPolyline(neck, { stroke: darkenColor(colors.skin, SHADED_BRIGHTNESS), strokeWidthU: 9.5 });
    for (const { points, fill } of sections) pen.drawPolyline(points, { fill });
  };
}
