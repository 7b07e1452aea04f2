import { findFloorIndex, getAt } from '../basics/interpolation';
import type { Task } from '../basics/Task';
import { accumulateAscent } from './accumulateAscent';
import type { CleanRecording } from './cleanRecording';
import { accumulateSteps } from './columnMath';
import { computeSpeed } from './computeSpeed';
import { convertCadence } from './convertCadence';
import type { RecordedSegment } from './findLegs';
import { readSensors } from './readSensors';
import type { Series } from './Series';

/** The columns of every sample, with distance and ascent scaled to the device's totals. */
export function* buildSeries(
  recording: CleanRecording,
  measuredDistanceM: Float64Array,
  segments: readonly RecordedSegment[],
): Task<Series> {
  const { timeS } = recording;
  const sensors = readSensors(recording);
  yield 0.4;
  const distanceM = scaleToDevice(timeS, measuredDistanceM, segments, 'distanceM');
  const ascentM =
    sensors.elevationM && scaleToDevice(timeS, accumulateAscent(sensors.elevationM), segments, 'ascentM');
  yield 0.5;
  const series = {
    ...sensors,
    timeS,
    distanceM,
    speedMps: computeSpeed({ timeS, distanceM }, segments),
    ascentM: ascentM && new Float32Array(ascentM),
  };
  return { ...series, cadencePerMin: convertCadence(series, segments) };
}

/** Scales a cumulative column so that each segment adds the device's figure, evenly in time if it measured none. */
function scaleToDevice(
  timeS: Float64Array,
  column: Float64Array,
  segments: readonly RecordedSegment[],
  field: 'distanceM' | 'ascentM',
): Float64Array {
  const getStep = (values: Float64Array, index: number) => getAt(values, index) - getAt(values, index - 1);
  const steps = column.map((_value, index) => (index === 0 ? 0 : getStep(column, index)));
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
