import { getAt } from '../basics/interpolation';
import type { Task } from '../basics/Task';
import { accumulateAscent } from './accumulateAscent';
import type { CleanRecording } from './cleanRecording';
import { accumulateSteps } from './columnMath';
import { computeSpeed } from './computeSpeed';
import { convertCadence } from './convertCadence';
import type { RecordedSegment } from './findLegs';
import { readSensors } from './readSensors';
import { findRows, type Series } from './Series';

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
    speedMps: computeSpeed(timeS, distanceM),
    ascentM: ascentM && Float32Array.from(ascentM),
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
  for (const segment of segments) {
    const deviceTotal = segment.device[field];
    const { startIndex, endIndex } = findRows(timeS, segment);
    if (typeof deviceTotal !== 'number' || endIndex - startIndex < 2) continue;
    const weights = getAt(column, endIndex - 1) > getAt(column, startIndex) ? column : timeS;
    const factor = deviceTotal / (getAt(weights, endIndex - 1) - getAt(weights, startIndex));
    for (let index = startIndex + 1; index < endIndex; index++)
      steps[index] = factor * getStep(weights, index);
  }
  return accumulateSteps(steps.length, (index) => Math.max(0, getAt(steps, index)));
}
