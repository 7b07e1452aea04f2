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

/** A following camera keeps the heading near straight up, so the figure turns left only when clearly heading left. */
const LEFTWARD_SINE = -0.4;
/** Matches the height of the 3D avatar, which is foreshortened. */
const FORESHORTENING = 0.9;

export function paintCartoonMarker(pen: Pen, athlete: AthleteFrame, videoS: VideoS): void {
  const motion = computeMotion(athlete.activities, videoS, athlete.athleteIndex);
  const isMirrored = Math.sin(athlete.screenHeadingDeg * RADIANS_PER_DEGREE) < LEFTWARD_SINE;
  const { leanDeg } = computeLean(athlete, motion);
  const scale = (FORESHORTENING * AVATAR_U_PER_M) / CENTIMETRES_PER_METRE;
  pen.withTransform(
    { origin: ORIGIN, scale, isMirrored, rotationDeg: isMirrored ? -leanDeg : leanDeg },
    () => {
      paintCartoon(pen, resolveOutfit(athlete.marker, motion.sport), motion, videoS);
    },
  );
}
