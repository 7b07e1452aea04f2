import { getAt } from '../basics/interpolation';
import { getDistanceM } from '../geo/LatLon';
import { applyMedianFilter, createColumn, listSteps } from './columnMath';
import type { Fix } from './Fix';

const LOCAL_RADIUS_COUNT = 7;
export const PLAUSIBLE_SPEED_FACTOR = 3;
const GPS_ERROR_M = 20;
/** A shorter leap is a GPS correction, and the line is drawn across it. */
export const MIN_JUMP_M = 200;

/** Entry `index` describes the step from fix `index - 1` to fix `index`. */
export interface Steps {
  readonly lengthM: Float64Array;
  readonly durationS: Float64Array;
  /** The speed of the surrounding steps, at least the cruise speed, so a descent or a train ride is no fault. */
  readonly expectedSpeedMps: Float64Array;
}

export function measureSteps(fixes: readonly Fix[], cruiseSpeedMps: number): Steps {
  const lengthM = createColumn(fixes.length, (index) =>
    index === 0 ? 0 : getDistanceM(getAt(fixes, index - 1), getAt(fixes, index)),
  );
  const durationS = listSteps(createColumn(fixes.length, (index) => getAt(fixes, index).timeS));
  const speedMps = lengthM.map((stepM, index) => (index === 0 ? 0 : stepM / getAt(durationS, index)));
  const expectedSpeedMps = applyMedianFilter(speedMps, LOCAL_RADIUS_COUNT).map((localSpeedMps) =>
    Math.max(localSpeedMps, cruiseSpeedMps),
  );
  return { lengthM, durationS, expectedSpeedMps };
}

export function isWithinReach(distanceM: number, durationS: number, speedMps: number): boolean {
  return distanceM <= speedMps * durationS + GPS_ERROR_M;
}

export function isPlausibleStep(steps: Steps, index: number): boolean {
  const maxSpeedMps = PLAUSIBLE_SPEED_FACTOR * getAt(steps.expectedSpeedMps, index);
  return isWithinReach(getAt(steps.lengthM, index), getAt(steps.durationS, index), maxSpeedMps);
}
