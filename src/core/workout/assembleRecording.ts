import { MILLISECONDS_PER_SECOND } from '../basics/units';
import { addHeartRates, type HeartRateReading } from './addHeartRates';
import { createSample, type Recording, type Sample, type Session } from './Recording';

export interface RoutePoint extends Pick<Sample, 'latDeg' | 'lonDeg' | 'elevationM'> {
  readonly epochMs: number;
}

export interface TimedSession extends Session {
  readonly startEpochMs: number;
  readonly elapsedS: number;
}

interface RecordingParts extends Pick<Recording, 'name' | 'utcOffsetMin'> {
  readonly sessions: readonly TimedSession[];
  readonly route: readonly RoutePoint[];
  readonly heartRates: readonly HeartRateReading[];
}

/** Joins the parts that a health store keeps apart, so that the samples span every session, with or without GPS. */
export function assembleRecording({ route, heartRates, ...summary }: RecordingParts): Recording {
  const unpositioned = summary.sessions.flatMap(({ startEpochMs, elapsedS }) => {
    const endEpochMs = startEpochMs + elapsedS * MILLISECONDS_PER_SECOND;
    const isInside = ({ epochMs }: { epochMs: number }) => epochMs > startEpochMs && epochMs < endEpochMs;
    return [
      { epochMs: startEpochMs },
      ...(route.some(isInside) ? [] : heartRates.filter(isInside)),
      { epochMs: endEpochMs },
    ];
  });
  const readingsByTime = new Map([...unpositioned, ...route].map((reading) => [reading.epochMs, reading]));
  const samples = [...readingsByTime.values()]
    .sort((left, right) => left.epochMs - right.epochMs)
    .map((reading) => ({ ...createSample(), ...reading }));
  return { ...summary, isCutShort: false, samples: addHeartRates(samples, heartRates), laps: [] };
}
