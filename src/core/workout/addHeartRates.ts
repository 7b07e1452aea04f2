import { findFloorIndex } from '../basics/interpolation';
import type { Sample } from './Recording';

export interface HeartRateReading {
  readonly epochMs: number;
  readonly heartRateBpm: number;
}

const MAX_READING_AGE_MS = 10_000;

/** Gives each sample the latest of the separately stored `readings`, if that is recent. */
export function addHeartRates(
  samples: readonly Sample[],
  readings: readonly HeartRateReading[],
): readonly Sample[] {
  if (readings.length === 0) return samples;
  const sortedReadings = [...readings].sort((left, right) => left.epochMs - right.epochMs);
  const timesMs = sortedReadings.map((reading) => reading.epochMs);
  return samples.map((sample) => {
    if (sample.epochMs === null) return sample;
    const reading = sortedReadings[findFloorIndex(timesMs, sample.epochMs)];
    const isRecent = reading && Math.abs(sample.epochMs - reading.epochMs) <= MAX_READING_AGE_MS;
    return isRecent ? { ...sample, heartRateBpm: reading.heartRateBpm } : sample;
  });
}
