import { expect, test } from 'vitest';
import { buildDrumBeat, buildNoise, buildSongReader, buildTone } from '../../../test/builders/buildSong';
import { analyzeSong } from './analyzeSong';

const analyzeSignal = async (signal, durationS = 10) =>
  (await analyzeSong(buildSongReader(signal, durationS), durationS)).value;

test.each([70, 83, 97, 111, 128, 143, 156, 170])(
  '%i bpm is found within 2 percent, or its half or double',
  async (expectedBpm) => {
    const { tempoBpm } = await analyzeSignal(buildDrumBeat(expectedBpm));
    const errors = [0.5, 1, 2].map((factor) => Math.abs((tempoBpm * factor) / expectedBpm - 1));
    expect(Math.min(...errors)).toBeLessThan(0.02);
  },
);

test('every beat is found within 15 ms, and none in the silence before the first', async () => {
  const { beatsS } = await analyzeSignal(buildDrumBeat(100, 2.345));
  expect(beatsS).toHaveLength(13);
  expect(
    Math.max(...beatsS.map((beatS, index) => Math.abs(beatS - 2.345 - 0.6 * index))),
  ).toBeLessThanOrEqual(0.015);
});

test('steady noise has no tempo and no beats', async () => {
  expect(await analyzeSignal(buildNoise(0.2))).toMatchObject({ tempoBpm: null, beatsS: [] });
});

test('a stereo 1 kHz tone at -23 dBFS measures -23 LUFS, as EBU Tech 3341 requires', async () => {
  const { levelsLufs } = await analyzeSignal(buildTone(1000, 10 ** (-23 / 20)), 3);
  expect(levelsLufs).toEqual([-23, -23, -23]);
});

test.each([
  { kind: 'silent', durationS: 3 },
  { kind: 'tooShort', durationS: 2.9 },
  { kind: 'tooLong', durationS: 1801 },
])('$durationS s of silence fails as $kind', async ({ kind, durationS }) => {
  expect(
    await analyzeSong(
      buildSongReader(() => 0, 1),
      durationS,
    ),
  ).toEqual({ ok: false, failure: { kind } });
});
