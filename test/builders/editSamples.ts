import type { Recording, Sample } from '../../src/core/workout/Recording';
import { offsetPosition, resolveRecording, type RecordingOptions } from './buildRecording';

/** `edit` returns the fields to change, undefined to keep the sample, or null to remove it. */
export function editSamples(
  input: RecordingOptions | Recording,
  edit: (sample: Sample, index: number) => Partial<Sample> | null | undefined,
): Recording {
  const recording = resolveRecording(input);
  const samples = recording.samples.flatMap((sample, index) => {
    const changes = edit(sample, index);
    return changes === null ? [] : { ...sample, ...changes };
  });
  return { ...recording, samples };
}

export function moveSample(sample: Sample, eastM: number, northM = 0) {
  return offsetPosition({ latDeg: sample.latDeg!, lonDeg: sample.lonDeg! }, eastM, northM);
}
