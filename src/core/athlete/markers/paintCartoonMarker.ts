import { RADIANS_PER_DEGREE, type VideoS } from '../../basics/units';
import { ORIGIN } from '../../overlay/boxes';
import type { Pen } from '../../overlay/Pen';
import type { AthleteFrame } from '../AthleteFrame';
import { paintCartoon } from '../cartoon/paintCartoon';
import { AVATAR_U_PER_M } from '../Marker';
import { resolveOutfit } from '../Outfit';
import { CENTIMETRES_PER_METRE } from '../paintFace';
import { computeLean } from '../poses/computeLean';
import { computeMotion } from '../poses/computeMotion';

/** Seen edge-on in a flip, the figure keeps this much of its width. */
const MIN_WIDTH_SCALE = 0.2;
/** Matches the height of the 3D avatar, which is foreshortened. */
const FORESHORTENING = 0.9;

export function paintCartoonMarker(pen: Pen, athlete: AthleteFrame, videoS: VideoS): void {
  const motion = computeMotion(athlete.activities, videoS, athlete.athleteIndex);
  const { leanDeg } = computeLean(athlete, motion);
  const yawSine = Math.sin(athlete.yawDeg * RADIANS_PER_DEGREE);
  const transform = {
    origin: ORIGIN,
    rotationDeg: yawSine * leanDeg,
    scale: (FORESHORTENING * AVATAR_U_PER_M) / CENTIMETRES_PER_METRE,
    widthScale: yawSine < 0 ? Math.min(yawSine, -MIN_WIDTH_SCALE) : Math.max(yawSine, MIN_WIDTH_SCALE),
  };
  pen.withTransform(transform, () =>
    paintCartoon(pen, resolveOutfit(athlete.marker, motion.sport), motion, videoS),
  );
}
