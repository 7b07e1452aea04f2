import { getAt } from '../basics/interpolation';
import { getDurationS, subtractIntervals } from '../basics/intervals';
import { memoizePerObject } from '../basics/memoizePerObject';
import type { Interval, WorkoutS } from '../basics/units';
import { MIN_MOVING_SPEED_MPS } from '../workout/Fix';
import { getChange, getSpan } from '../workout/Series';
import type { Workout } from '../workout/Workout';

const WINDOW_S = 30;
/** Sustained over a window, these are beyond an amateur: 27 km/h on foot, 61 km/h on a bicycle. */
const VEHICLE_SPEEDS_MPS = { onFoot: 7.5, ride: 17 };
/** Down a steeper slope a bicycle is as fast as a car. */
const MAX_DESCENT_GRADE = 0.02;
const MIN_VEHICLE_WINDOWS = 4;
/** A longer spell below vehicle speed is not traffic: the athlete was still out, or went on. */
const MAX_SLOW_WINDOWS = 12;
const MIN_WORKOUT_WINDOWS = 10;

interface SpeedWindow extends Interval<WorkoutS> {
  readonly isVehicle: boolean;
}

function* iterateMovingWindowsBackwards({ track, segments, analysis }: Workout): Generator<SpeedWindow> {
  for (const interval of subtractIntervals(getSpan(track.timeS), analysis.stops).reverse()) {
    for (let index = Math.ceil(getDurationS(interval) / WINDOW_S) - 1; index >= 0; index--) {
      const startS = interval.startS + index * WINDOW_S;
      const window = { startS, endS: Math.min(interval.startS + (index + 1) * WINDOW_S, interval.endS) };
      const distanceM = getChange(track.timeS, track.distanceM, window);
      const speedMps = distanceM / getDurationS(window);
      if (speedMps < MIN_MOVING_SPEED_MPS) continue;
      const dropM = track.elevationM ? -getChange(track.timeS, track.elevationM, window) : 0;
      const isVehicle =
        segments.findLast((segment) => segment.startS <= startS)?.sport === 'ride'
          ? speedMps > VEHICLE_SPEEDS_MPS.ride && dropM < MAX_DESCENT_GRADE * distanceM
          : speedMps > VEHICLE_SPEEDS_MPS.onFoot;
      yield { ...window, isVehicle };
    }
  }
}

/** In time order. It is empty when the recording ends below vehicle speed, so that most recordings are hardly read. */
function listMovingWindows(workout: Workout): SpeedWindow[] {
  const windows: SpeedWindow[] = [];
  for (const window of iterateMovingWindowsBackwards(workout)) {
    windows.push(window);
    if (windows.length === MAX_SLOW_WINDOWS && !windows.some(({ isVehicle }) => isVehicle)) return [];
  }
  return windows.reverse();
}

/** The time at which the workout itself ended, if the recording plainly ends with a drive; otherwise null. */
export const findDriveHome = memoizePerObject((workout: Workout): WorkoutS | null => {
  if (!workout.isTimed) return null;
  const windows = listMovingWindows(workout);
  let driveIndex = windows.length;
  let vehicleCount = 0;
  for (let index = windows.length - 1; index >= 0 && driveIndex - index <= MAX_SLOW_WINDOWS; index--) {
    if (!getAt(windows, index).isVehicle) continue;
    driveIndex = index;
    vehicleCount++;
  }
  const before = windows.slice(0, driveIndex);
  const earlierVehicleCount = before.filter(({ isVehicle }) => isVehicle).length;
  if (vehicleCount < MIN_VEHICLE_WINDOWS || earlierVehicleCount >= MIN_VEHICLE_WINDOWS) return null;

  // The car left slowly, so the drive began at the standstill shortly before it reached speed.
  const departureIndex = windows
    .slice(0, driveIndex + 1)
    .findLastIndex(({ startS }, index) => windows[index - 1]?.endS !== startS);
  const firstIndex = driveIndex - departureIndex <= MAX_SLOW_WINDOWS ? departureIndex : driveIndex;
  return firstIndex >= MIN_WORKOUT_WINDOWS ? getAt(windows, firstIndex - 1).endS : null;
});
