import { getAt, getFraction, lerp } from '../basics/interpolation';
import { getDistanceM } from '../geo/LatLon';
import type { Fix } from './Fix';
import { isWithinReach, PLAUSIBLE_SPEED_FACTOR } from './measureSteps';

const MAX_HOLD_S = 30;

/** Some recorders repeat the last position until the next fix, which would read as standing and then leaping. */
export function interpolateHeldFixes(fixes: readonly Fix[], cruiseSpeedMps: number): Fix[] {
  const interpolated = [...fixes];
  let heldIndex = 0;
  fixes.forEach((next, nextIndex) => {
    const held = getAt(fixes, heldIndex);
    if (next.latDeg === held.latDeg && next.lonDeg === held.lonDeg) return;
    const holdS = next.timeS - held.timeS;
    const isHold =
      nextIndex > heldIndex + 1 &&
      holdS <= MAX_HOLD_S &&
      isWithinReach(getDistanceM(held, next), holdS, PLAUSIBLE_SPEED_FACTOR * cruiseSpeedMps);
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
