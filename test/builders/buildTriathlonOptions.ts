import type { RecordingOptions } from './buildRecording';

/** A sprint triathlon along a straight line: a 900 m swim, a 12 km ride and a 3.6 km run. */
export function buildTriathlonOptions({ hasSwimPositions = true } = {}): RecordingOptions {
  return {
    intervalS: 2,
    legs: [
      { sport: 'swim', durationS: 1000, hasPositions: hasSwimPositions },
      { sport: 'transition', durationS: 150 },
      { sport: 'ride', durationS: 1500 },
      { sport: 'transition', durationS: 70 },
      { sport: 'run', durationS: 1200 },
    ],
  };
}
