import { getAt, getFraction, lerp } from '../basics/interpolation';
import type { Fix } from './Fix';

const MAX_HOLD_S = 30;

/** Some recorders repeat the last position until the next fix, which would read as standing and then leaping. */
export function interpolateHeldFixes(fixes: readonly Fix[]): Fix[] {
  const interpolated = [...fixes];
  let heldIndex = 0;
  fixes.forEach((next, nextIndex) => {
    const held = getAt(fixes, heldIndex);
    if (next.latDeg === held.latDeg && next.lonDeg === held.lonDeg) return;
    const isHold = next.timeS - held.timeS <= MAX_HOLD_S && !next.startsSection;
    for (let index = heldIndex + 1; isHold && index < nextIndex; index++) {
      const fix = getAt(fixes, index);
      const fraction = getFraction(fix.timeS, held.timeS, next.timeS);
      interpolated[index] = {
        ...fix,
        latDeg: lerp(held.latDeg, next.latDeg, fraction),
        lonDeg: lerp(held.lonDeg, next.lonDeg, fraction),
      };
    }
    heldIndex = nextIndex;
  });
  return interpolated;
}
