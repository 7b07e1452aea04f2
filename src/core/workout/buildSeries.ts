import type { Task } from '../basics/Task';
import type { CleanRecording } from './cleanRecording';
import { computeSpeed } from './computeSpeed';
import { convertCadence } from './convertCadence';
import type { RecordedSegment } from './findLegs';
import { addUnpositionedDistance, scaleToDevice } from './matchDevice';
import { measureElevation } from './measureElevation';
import { readSensor, type Sensor } from './readSensor';
import type { Series } from './Series';

/** The columns of every sample, consistent with the device's totals. */
export function* buildSeries(
  recording: CleanRecording,
  measuredDistanceM: Float64Array,
  segments: readonly RecordedSegment[],
): Task<Series> {
  const { timeS } = recording;
  const extendedDistanceM = addUnpositionedDistance(recording, measuredDistanceM, segments);
  const distanceM = scaleToDevice(timeS, extendedDistanceM, segments, 'distanceM');
  yield 0.1;
  const recordedElevationM = readSensor(recording, 'elevationM');
  yield 0.2;
  const elevation = recordedElevationM && measureElevation(timeS, distanceM, recordedElevationM);
  yield 0.4;
  const speedMps = computeSpeed({ timeS, distanceM }, segments);
  yield 0.7;
  const heartRateBpm = readEffort(recording, 'heartRateBpm');
  yield 0.8;
  const series = {
    timeS,
    distanceM,
    speedMps,
    elevationM: elevation && new Float32Array(elevation.elevationM),
    ascentM: elevation && new Float32Array(scaleToDevice(timeS, elevation.ascentM, segments, 'ascentM')),
    heartRateBpm,
    cadencePerMin: readEffort(recording, 'cadencePerMin'),
    powerW: readEffort(recording, 'powerW'),
  };
  yield 0.9;
  return { ...series, cadencePerMin: convertCadence(series, segments) };
}

/** A route without times has no effort, even where it keeps the readings of the recording that it was made from. */
function readEffort(recording: CleanRecording, sensor: Sensor): Float32Array | null {
  const column = recording.startEpochMs === null ? null : readSensor(recording, sensor);
  return column && new Float32Array(column);
}
