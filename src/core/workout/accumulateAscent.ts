import { getAt } from '../basics/interpolation';
import { accumulateSteps } from './columnMath';

const NOISE_M = 3;

/** Cumulative ascent. A change of direction counts once it is clear of the noise, so a flat road climbs nothing. */
export function accumulateAscent(elevationM: Float32Array): Float64Array {
  let isClimbing = false;
  let extremeM = getAt(elevationM, 0);
  return accumulateSteps(elevationM.length, (index) => {
    const changeM = getAt(elevationM, index) - extremeM;
    const isReversal = isClimbing ? changeM < 0 : changeM > 0;
    if (isReversal && Math.abs(changeM) < NOISE_M) return 0;
    if (isReversal) isClimbing = !isClimbing;
    extremeM += changeM;
    return Math.max(0, changeM);
  });
}
