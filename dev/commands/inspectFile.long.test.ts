import { readFileSync } from 'node:fs';
import path from 'node:path';
import FitParser from 'fit-file-parser';
import { describe, expect, test } from 'vitest';
import { runTask } from '../../src/core/basics/Task';
import { fit } from '../../src/core/formats/fit';
import { inspectFile } from './inspectFile';

/** A directory of real recordings, with an expected.json that outside readers have confirmed. */
const CORPUS_DIRECTORY = process.env.WORKOUT_CORPUS;
const ENTRIES = CORPUS_DIRECTORY
  ? JSON.parse(readFileSync(path.join(CORPUS_DIRECTORY, 'expected.json'), 'utf8'))
  : [];
const ROUTES = ENTRIES.filter(({ outcome }) => outcome !== 'no-route');
const ABSURD_SPEEDS_MPS = { swim: 2, walk: 3, run: 7, ride: 25, multi: 25 };

const reports = new Map();
for (const { file } of ENTRIES) reports.set(file, await inspectFile(path.join(CORPUS_DIRECTORY, file)));

describe.skipIf(!CORPUS_DIRECTORY)('real recordings', () => {
  test('are present', () => {
    expect(ROUTES).not.toEqual([]);
  });

  test.each(ENTRIES)('$file is $outcome', ({ file, outcome }) => {
    const report = reports.get(file);
    expect(report.outcome).toBe(outcome === 'no-route' ? 'no-route' : 'ok');
    if (outcome === 'no-route') return;
    expect(report.isCutShort).toBe(outcome === 'truncated-with-route');
    expect(report.elapsedS === null).toBe(outcome === 'untimed-route');
  });

  test.each(ROUTES.filter(({ sport }) => sport in ABSURD_SPEEDS_MPS))(
    '$file is a $sport',
    ({ file, sport }) => {
      expect(reports.get(file).sport).toBe(sport);
    },
  );

  const hasOwnTotals = ({ deviceDistanceM, deviceTimerS, elapsedS }) =>
    deviceDistanceM && deviceTimerS < 1.5 * elapsedS;
  test.each(ROUTES.filter(hasOwnTotals))(
    "$file has the device's totals",
    ({ file, deviceDistanceM, deviceTimerS, deviceAscentM }) => {
      const report = reports.get(file);
      expect(report.distanceM / deviceDistanceM).toBeCloseTo(1, 2);
      expect(report.movingS / deviceTimerS).toBeCloseTo(1, 2);
      if (deviceAscentM !== null) expect(report.ascentM).toBe(deviceAscentM);
    },
  );

  test.each(ROUTES.filter(({ localOffsetMin }) => localOffsetMin))(
    '$file has its local offset',
    ({ file, localOffsetMin }) => {
      expect(reports.get(file).utcOffsetMin).toBe(localOffsetMin);
    },
  );

  test.each(ROUTES)('$file has a plausible top speed', ({ file }) => {
    const { sport, maxSpeedMps } = reports.get(file);
    expect(maxSpeedMps ?? 0).toBeLessThan(ABSURD_SPEEDS_MPS[sport]);
  });

  const isWholeFit = ({ file, outcome }) => file.endsWith('.fit') && outcome !== 'truncated-with-route';
  test.each(ENTRIES.filter(isWholeFit))("$file has fit-file-parser's records", async ({ file }) => {
    const bytes = readFileSync(path.join(CORPUS_DIRECTORY, file));
    const records = (await new FitParser().parseFilesAsync(bytes)).flatMap((part) => part.records ?? []);
    const { samples } = await runTask(fit.readRecording(bytes), {});
    expect(
      samples.map(({ epochMs, latDeg, lonDeg }) => [epochMs, latDeg?.toFixed(6), lonDeg?.toFixed(6)]),
    ).toEqual(
      records.map((record) => [
        record.timestamp?.getTime() ?? null,
        record.position_lat?.toFixed(6),
        record.position_long?.toFixed(6),
      ]),
    );
  });
});
