import fc from 'fast-check';
import { gzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { buildFit } from '../../../test/builders/buildFit';
import { buildGpx } from '../../../test/builders/buildGpx';
import { buildTcx } from '../../../test/builders/buildTcx';
import { readWorkout } from './readWorkout';
import { MAX_FILE_BYTES, MAX_POINT_COUNT } from './WorkoutFormat';

const BRICK = {
  legs: [
    { sport: 'ride', durationS: 200 },
    { sport: 'transition', durationS: 40 },
    { sport: 'run', durationS: 200 },
  ],
  intervalS: 5,
  heartRateBpm: 150,
  cadencePerMin: 85,
};
const FIT = buildFit(BRICK);
const getFailureKind = async (bytes) => (await readWorkout(bytes)).failure?.kind;

function setUint32(bytes, offset, value) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(value, offset < 0 ? copy.length + offset : offset);
  return copy;
}

describe('an archive', () => {
  test.each([
    ['gzip', gzipSync(FIT)],
    [
      'zip with other files',
      zipSync({
        'readme.txt': Buffer.from('Hello'),
        'a.fit': FIT,
        '__MACOSX/._a.fit': new Uint8Array(80),
        'empty/': {},
      }),
    ],
    ['zip of a gzip', zipSync({ 'a.fit.gz': gzipSync(FIT) })],
  ])('that is a %s reads like its file', async (_name, bytes) => {
    expect(await readWorkout(bytes)).toEqual(await readWorkout(FIT));
  });

  test('with several workouts is refused', async () => {
    expect(await getFailureKind(zipSync({ 'a.fit': FIT, 'b.gpx': buildGpx() }))).toBe('severalWorkouts');
  });

  test('that declares more than the limit is refused before it is inflated', async () => {
    const bomb = setUint32(gzipSync(new Uint8Array(MAX_FILE_BYTES / 10)), -4, MAX_FILE_BYTES + 1);
    expect(await getFailureKind(bomb)).toBe('tooLarge');
  });

  test('that was downloaded only in part is unreadable, not too large', async () => {
    const bytes = gzipSync(buildGpx(BRICK));
    const property = fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), async (length) => {
      expect(await getFailureKind(bytes.subarray(0, length))).toBe('unreadable');
    });
    await fc.assert(property, { seed: 7, numRuns: 50 });
  });

  test('whose zip directory declares more than the limit is refused', async () => {
    const zip = Buffer.from(zipSync({ 'a.fit': FIT }, { level: 0 }));
    const sizeOffset = zip.indexOf('PK\x01\x02') + 24;
    expect(await getFailureKind(setUint32(zip, sizeOffset, MAX_FILE_BYTES + 1))).toBe('tooLarge');
  });

  test('that understates its size is refused', async () => {
    expect(await getFailureKind(setUint32(gzipSync(FIT), -4, 100))).toBe('unreadable');
  });
});

test.each([
  ['GPX', Buffer.from(`<gpx>${'<trkpt />'.repeat(MAX_POINT_COUNT + 1)}</gpx>`)],
  ['TCX', Buffer.from(`<TrainingCenterDatabase>${'<Trackpoint></Trackpoint>'.repeat(MAX_POINT_COUNT + 1)}`)],
  [
    'FIT',
    Buffer.concat([
      setUint32(FIT.subarray(0, 14), 4, 0),
      Buffer.of(0x40, 0, 0, 20, 0, 0),
      Buffer.alloc(MAX_POINT_COUNT + 1),
    ]),
  ],
])('a %s file with one point past the limit is refused', async (_format, bytes) => {
  expect(await getFailureKind(bytes)).toBe('tooManyPoints');
});

test('progress only rises, and stays within 0 and 1', async () => {
  const fractions = [];
  await readWorkout(gzipSync(buildGpx()), { onProgress: (fraction) => void fractions.push(fraction) });
  expect(fractions.length).toBeGreaterThan(5);
  expect([0, ...fractions, 1]).toEqual([0, ...fractions, 1].sort((left, right) => left - right));
});

test('an abort ends the reading at the next step', async () => {
  const controller = new AbortController();
  const result = await readWorkout(buildGpx(), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  expect(result.failure).toEqual({ kind: 'cancelled' });
});

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listNumbers) : [];
}

async function expectSaneOrRefused(bytes) {
  const result = await readWorkout(bytes);
  if (!result.ok) return;
  const { track, analysis, segments } = result.value;
  expect(listNumbers(result.value).filter((value) => !Number.isFinite(value))).toEqual([]);
  expect(track.timeS.length).toBeGreaterThan(1);
  expect(track.timeS.every((timeS, index) => index === 0 || timeS > track.timeS[index - 1])).toBe(true);
  expect(track.latDeg.every((latDeg) => Math.abs(latDeg) <= 90)).toBe(true);
  expect(segments.every(({ startS, endS }) => endS > startS)).toBe(true);
  expect(analysis.totals.maxSpeedMps ?? 0).toBeLessThanOrEqual(30);
  expect(analysis.totals.movingS ?? 0).toBeLessThanOrEqual(analysis.totals.elapsedS ?? 0);
}

describe.each([
  ['GPX', buildGpx(BRICK)],
  ['TCX', buildTcx(BRICK)],
  ['FIT', FIT],
  ['FIT without a checksum', setUint32(FIT.subarray(0, -2), 4, 0)],
  ['gzip', gzipSync(buildGpx(BRICK))],
  ['zip', zipSync({ 'a.fit': FIT })],
])('%s', (_format, bytes) => {
  const offset = fc.noBias(fc.nat(bytes.length - 1));
  const parameters = { seed: 7, numRuns: 100 };

  test('cut at any byte gives a sane workout or a refusal', async () => {
    await fc.assert(
      fc.asyncProperty(offset, (length) => expectSaneOrRefused(bytes.subarray(0, length))),
      parameters,
    );
  });

  test('with flipped bits gives a sane workout or a refusal', async () => {
    const flips = fc.array(fc.tuple(offset, fc.nat(7)), { minLength: 1, maxLength: 40, size: 'max' });
    const property = fc.asyncProperty(flips, (bitFlips) => {
      const damaged = Uint8Array.from(bytes);
      for (const [index, bit] of bitFlips) damaged[index] ^= 1 << bit;
      return expectSaneOrRefused(damaged);
    });
    await fc.assert(property, parameters);
  });
});
