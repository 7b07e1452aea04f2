import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { expect, test } from 'vitest';
import { buildFit, createFitField, createFitTimeField } from '../../../test/builders/buildFit';
import { buildRecording } from '../../../test/builders/buildRecording';
import { readWorkout } from './readWorkout';

const RUN = buildRecording({ durationS: 600 });
const HEADER_BYTES = 14;
const TRIATHLON_LEGS = [
  { sport: 'swim', durationS: 300, hasPositions: false },
  { sport: 'transition', durationS: 60 },
  { sport: 'ride', durationS: 400 },
  { sport: 'transition', durationS: 40 },
  { sport: 'run', durationS: 200 },
];

function setDataSize(bytes, dataBytes) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(dataBytes, 4);
  return copy;
}

function wrapMessages(data) {
  const file = setDataSize(
    Buffer.concat([new FitEncoder().close().subarray(0, HEADER_BYTES), data, Buffer.alloc(2)]),
    data.length,
  );
  file.writeUInt16LE(FitEncoder.calculateCRC(file.subarray(0, -2)), file.length - 2);
  return file;
}

test("gives the session's totals and the file's offset", async () => {
  const sessions = [{ ...RUN.sessions[0], distanceM: 1850, timerS: 590, ascentM: 12 }];
  const { value } = await readWorkout(buildFit({ ...RUN, sessions, utcOffsetMin: 60 }));
  expect(value).toMatchObject({ isCutShort: false, startAt: { utcOffsetMin: 60 } });
  expect(value.analysis.totals).toMatchObject({ distanceM: 1850, movingS: 590, ascentM: 12 });
});

test('each session of a triathlon is a segment, though all carry the same timestamp', async () => {
  const { value } = await readWorkout(buildFit({ legs: TRIATHLON_LEGS }));
  expect(value.sport).toBe('multi');
  expect(value.segments).toEqual([
    { kind: 'leg', sport: 'swim', startS: 0, endS: 300 },
    { kind: 'T1', sport: null, startS: 300, endS: 360 },
    { kind: 'leg', sport: 'ride', startS: 360, endS: 760 },
    { kind: 'T2', sport: null, startS: 760, endS: 800 },
    { kind: 'leg', sport: 'run', startS: 800, endS: 1000 },
  ]);
});

test('a leg without GPS keeps its distance but has no track points', async () => {
  const recording = buildRecording({ legs: TRIATHLON_LEGS });
  const sessions = recording.sessions.with(0, { ...recording.sessions[0], distanceM: 275 });
  const { value } = await readWorkout(buildFit({ ...recording, sessions }));
  expect(value.analysis.segmentTotals[0].distanceM).toBe(275);
  expect(value.track.timeS[0]).toBe(301);
});

test('a first or last leg without any records is kept', async () => {
  const recording = buildRecording({ legs: TRIATHLON_LEGS });
  const { value } = await readWorkout(buildFit({ ...recording, samples: recording.samples.slice(305, 795) }));
  expect(value.segments.map(({ endS }) => endS)).toEqual([300, 360, 760, 800, 1000]);
});

test('a triathlon whose battery died on the run keeps every leg', async () => {
  const bytes = buildFit({ legs: TRIATHLON_LEGS });
  const { value } = await readWorkout(bytes.subarray(0, 0.9 * bytes.length));
  expect(value.segments.map(({ kind, sport }) => sport ?? kind)).toEqual(['swim', 'T1', 'ride', 'T2', 'run']);
});

const HALF_FILE = buildFit(RUN).subarray(0, 7000);

test.each([
  ['the size of the whole file', HALF_FILE],
  ['size 0', setDataSize(HALF_FILE, 0)],
  ['an up-to-date size', setDataSize(HALF_FILE, HALF_FILE.length - HEADER_BYTES - 2)],
])('an unfinished file with %s in its header gives every whole record', async (_name, bytes) => {
  expect((await readWorkout(bytes)).value).toMatchObject({ isCutShort: true, recordedPointCount: 301 });
});

test('a whole file that fails its checksum is unreadable', async () => {
  const bytes = buildFit(RUN);
  bytes[5000] ^= 1;
  expect(await readWorkout(bytes)).toEqual({ ok: false, failure: { kind: 'unreadable' } });
});

test('big-endian records with compressed times are read', async () => {
  const encodeMessage = (header, values) =>
    Buffer.concat([Buffer.of(header), Buffer.from(Int32Array.from(values).buffer).swap32()]);
  const startS = FitEncoder.toFitTimestamp(new Date(RUN.samples[0].epochMs));
  const data = Buffer.concat([
    Buffer.of(0x40, 0, 1, 0, 21, 1, 253, 4, FitBaseType.Uint32),
    encodeMessage(0, [startS]),
    Buffer.of(0x41, 0, 1, 0, 20, 2, 0, 4, FitBaseType.Sint32, 1, 4, FitBaseType.Sint32),
    ...RUN.samples.map(({ latDeg, lonDeg }, index) =>
      encodeMessage(
        0xa0 | ((startS + index) % 32),
        [latDeg, lonDeg].map((degrees) => (degrees * 2 ** 31) / 180),
      ),
    ),
  ]);
  const { value } = await readWorkout(wrapMessages(data));
  expect(value.startAt.epochMs).toBe(RUN.samples[0].epochMs);
  expect(value.analysis.totals).toMatchObject({ elapsedS: 600, distanceM: expect.closeTo(1800, 0) });
});

test("a chained file adds a strap's heart rate", async () => {
  const createBytesField = (number, value) => ({
    number,
    baseType: FitBaseType.Byte,
    size: value.length,
    value,
  });
  const strap = new FitEncoder().writeMessage(132, [
    createFitTimeField(253, RUN.samples[0].epochMs),
    createFitField(9, 'uint32', 0),
    createFitField(6, 'uint8', 120),
  ]);
  // Two beats, 2 s and 4 s after the previous one: 12-bit clocks of 0x800 and 0x000.
  const packedTicks = Uint8Array.of(0x00, 0x08, 0x00);
  for (let timeS = 0; timeS < 600; timeS += 4) {
    const heartRateBpm = timeS < 300 ? 120 : 160;
    strap.writeMessage(132, [
      createBytesField(10, packedTicks),
      createBytesField(6, Uint8Array.of(heartRateBpm, heartRateBpm)),
    ]);
  }
  const { value } = await readWorkout(Buffer.concat([buildFit(RUN), strap.close()]));
  expect([value.track.heartRateBpm[301], value.track.heartRateBpm[302]]).toEqual([120, 160]);
});
