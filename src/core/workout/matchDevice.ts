import { getStep } from '../basics/getStep';
import { clamp, findFloorIndex, getAt } from '../basics/interpolation';
import { getDurationS, subtractIntervals, sumDurationsS } from '../basics/intervals';
import type { CleanRecording } from './cleanRecording';
import { accumulateSteps, listSteps } from './columnMath';
import type { RecordedSegment } from './findLegs';
import { getChange, getSpan } from './Series';

/**
 * Adds the distance that the device counted before its first fix or after its last, at its average speed. Scaling
 * alone would add that distance to the positioned part, and overstate every speed there.
 */
export function addUnpositionedDistance(
  { timeS, path }: CleanRecording,
  measuredM: Float64Array,
  segments: readonly RecordedSegment[],
): Float64Array {
  let distanceM = measuredM;
  for (const segment of segments) {
    const deviceM = segment.device.distanceM ?? 0;
    const timerS = segment.device.timerS ?? getDurationS(segment);
    const unpositioned = subtractIntervals(segment, [getSpan(path.timeS)]);
    const unpositionedS = sumDurationsS(unpositioned);
    const pausedS = Math.max(0, getDurationS(segment) - timerS);
    const missingM = deviceM - getChange(timeS, measuredM, segment);
    const addedM = Math.min(missingM, (deviceM * (unpositionedS - pausedS)) / timerS);
    if (addedM <= 0) continue;
    const speedMps = addedM / unpositionedS;
    for (const { startS, endS } of unpositioned) {
      distanceM = distanceM.map(
        (value, index) => value + speedMps * (clamp(getAt(timeS, index), startS, endS) - startS),
      );
    }
  }
  return distanceM;
}

/** Scales a cumulative column so that each segment adds the device's figure, evenly in time if it measured none. */
export function scaleToDevice(
  timeS: Float64Array,
  column: Float64Array,
  segments: readonly RecordedSegment[],
  field: 'distanceM' | 'ascentM',
): Float64Array {
  const steps = listSteps(column);
  segments.forEach((segment, segmentIndex) => {
    const deviceTotal = segment.device[field];
    const firstIndex = findFloorIndex(timeS, segment.startS);
    const lastIndex = findFloorIndex(timeS, segments[segmentIndex + 1]?.startS ?? Infinity);
    if (typeof deviceTotal !== 'number' || lastIndex === firstIndex) return;
    const weights = getAt(column, lastIndex) > getAt(column, firstIndex) ? column : timeS;
    const factor = deviceTotal / (getAt(weights, lastIndex) - getAt(weights, firstIndex));
    for (let index = firstIndex + 1; index <= lastIndex; index++)
      steps[index] = factor * getStep(weights, index);
  });
  return accumulateSteps(steps.length, (index) => Math.max(0, getAt(steps, index)));
}
