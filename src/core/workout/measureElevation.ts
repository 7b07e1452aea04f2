import { getStep } from '../basics/getStep';
import { getAt } from '../basics/interpolation';
import { getDurationS } from '../basics/intervals';
import { accumulateSteps, applyMeanFilter, getQuantile, resampleColumn } from './columnMath';
import { getChange, getSpan } from './Series';

/** A change of direction counts once it is clear of the noise, so a flat road climbs nothing. */
const NOISE_M = { barometer: 3, gps: 10 };
const SMOOTHING_RADIUS_S = { barometer: 10, gps: 60 };
/** At a bicycle's speed, the full radius for GPS altitude would level real hills. */
const MAX_SMOOTHING_RADIUS_M = 200;
const JITTER_RADIUS_S = 10;
const MAX_BAROMETER_JITTER_M = 0.7;
/** One step that is higher than this and than its length is a lift, a jump or a recalibration. */
const MAX_VERTICAL_STEP_M = 4;

/** The smoothed elevation and the cumulative ascent. `distanceM` is cumulative. */
export function measureElevation(timeS: Float64Array, distanceM: Float64Array, recordedM: Float64Array) {
  const altimeter = measureJitterM(timeS, recordedM) <= MAX_BAROMETER_JITTER_M ? 'barometer' : 'gps';
  const span = getSpan(timeS);
  const meanSpeedMps = getChange(timeS, distanceM, span) / getDurationS(span);
  const radiusS = Math.min(SMOOTHING_RADIUS_S[altimeter], MAX_SMOOTHING_RADIUS_M / meanSpeedMps);
  const elevationM = applyMeanFilter(timeS, recordedM, radiusS);
  const ascentM = accumulateAscent(removeVerticalSteps(elevationM, distanceM), NOISE_M[altimeter]);
  return { elevationM, ascentM };
}

/** The median distance of a reading from the line between its neighbours in time. A steady slope adds nothing. */
function measureJitterM(timeS: Float64Array, elevationM: Float64Array): number {
  const beforeM = resampleColumn(timeS, elevationM, timeS, -JITTER_RADIUS_S);
  const afterM = resampleColumn(timeS, elevationM, timeS, JITTER_RADIUS_S);
  const deviationsM = elevationM.map((value, index) =>
    Math.abs(value - (getAt(beforeM, index) + getAt(afterM, index)) / 2),
  );
  return getQuantile(deviationsM, 0.5);
}

/** The height relative to the first row. */
function removeVerticalSteps(elevationM: Float64Array, distanceM: Float64Array): Float64Array {
  return accumulateSteps(elevationM.length, (index) => {
    const changeM = getStep(elevationM, index);
    return Math.abs(changeM) > Math.max(MAX_VERTICAL_STEP_M, getStep(distanceM, index)) ? 0 : changeM;
  });
}

function accumulateAscent(heightM: Float64Array, noiseM: number): Float64Array {
  let isClimbing = false;
  let extremeM = getAt(heightM, 0);
  return accumulateSteps(heightM.length, (index) => {
    const changeM = getAt(heightM, index) - extremeM;
    const isReversal = isClimbing ? changeM < 0 : changeM > 0;
    if (isReversal && Math.abs(changeM) < noiseM) return 0;
    if (isReversal) isClimbing = !isClimbing;
    extremeM += changeM;
    return Math.max(0, changeM);
  });
}
