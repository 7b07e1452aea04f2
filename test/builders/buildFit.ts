import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import type { Recording } from '../../src/core/workout/Recording';
import { resolveRecording, type RecordingOptions } from './buildRecording';

const SPORT_IDS = { run: 1, ride: 2, transition: 3, swim: 5, walk: 11 };
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const BASE_TYPES = {
  enum: { baseType: FitBaseType.Enum, size: 1, invalid: 0xff },
  uint8: { baseType: FitBaseType.Uint8, size: 1, invalid: 0xff },
  uint16: { baseType: FitBaseType.Uint16, size: 2, invalid: 0xffff },
  sint32: { baseType: FitBaseType.Sint32, size: 4, invalid: 0x7fffffff },
  uint32: { baseType: FitBaseType.Uint32, size: 4, invalid: 0xffffffff },
};

export function createFitField(
  number: number,
  type: keyof typeof BASE_TYPES,
  value: number | null | undefined,
  scale = 1,
): FitEncoderField {
  const { baseType, size, invalid } = BASE_TYPES[type];
  return { number, baseType, size, value: typeof value === 'number' ? Math.round(value * scale) : invalid };
}

export function createFitTimeField(number: number, epochMs: number | null): FitEncoderField {
  return createFitField(
    number,
    'uint32',
    epochMs === null ? null : FitEncoder.toFitTimestamp(new Date(epochMs)),
  );
}

/** A FIT activity. As on many watches, every summary message is stamped with the time of saving. */
export function buildFit(input: RecordingOptions | Recording = {}): Uint8Array {
  const { samples, sessions, laps, utcOffsetMin } = resolveRecording(input);
  const savedAtMs = samples.at(-1)?.epochMs ?? null;
  const encoder = new FitEncoder().writeMessage(0, [createFitField(0, 'enum', 4)]);
  for (const sample of samples) {
    const startedSport = sessions.find(({ startEpochMs }) => startEpochMs === sample.epochMs)?.sport;
    if (startedSport && sessions.length > 1)
      encoder.writeMessage(12, [createFitField(0, 'enum', SPORT_IDS[startedSport])]);
    encoder.writeMessage(20, [
      createFitTimeField(253, sample.epochMs),
      createFitField(0, 'sint32', sample.latDeg, SEMICIRCLES_PER_DEGREE),
      createFitField(1, 'sint32', sample.lonDeg, SEMICIRCLES_PER_DEGREE),
      createFitField(2, 'uint16', sample.elevationM === null ? null : sample.elevationM + 500, 5),
      createFitField(3, 'uint8', sample.heartRateBpm),
      createFitField(4, 'uint8', sample.cadencePerMin),
      createFitField(5, 'uint32', sample.distanceM, 100),
      createFitField(7, 'uint16', sample.powerW),
    ]);
  }
  for (const lap of laps) {
    encoder.writeMessage(19, [
      createFitField(8, 'uint32', lap.timerS, 1000),
      createFitField(9, 'uint32', lap.distanceM, 100),
    ]);
  }
  for (const session of sessions) {
    encoder.writeMessage(18, [
      createFitTimeField(253, savedAtMs),
      createFitTimeField(2, session.startEpochMs),
      createFitField(5, 'enum', session.sport ? SPORT_IDS[session.sport] : 0),
      createFitField(7, 'uint32', session.elapsedS, 1000),
      createFitField(8, 'uint32', session.timerS, 1000),
      createFitField(9, 'uint32', session.distanceM, 100),
      createFitField(22, 'uint16', session.ascentM),
    ]);
  }
  if (savedAtMs !== null && utcOffsetMin !== null) {
    encoder.writeMessage(34, [
      createFitTimeField(253, savedAtMs),
      createFitTimeField(5, savedAtMs + utcOffsetMin * 60_000),
    ]);
  }
  return encoder.close();
}
