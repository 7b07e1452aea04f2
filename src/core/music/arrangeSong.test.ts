import { expect, test } from 'vitest';
import { buildOwnSong } from '../../../test/builders/buildSong';
import { arrangeSong } from './arrangeSong';

test('beats move with the start point', () => {
  expect(arrangeSong(buildOwnSong({ startS: 3.25 }), 1.5).beatsS).toEqual([0.25, 0.75, 1.25]);
});

test('a song shorter than the video repeats without losing the pulse', () => {
  const { beatsS } = arrangeSong(buildOwnSong({ durationS: 7.3, startS: 2 }), 30);
  expect(beatsS).toEqual(Array.from({ length: 60 }, (_unused, index) => index / 2));
});

test('a start point after the last beat plays to the end, then repeats the song', () => {
  const { clips } = arrangeSong(buildOwnSong({ startS: 17, beatsS: [1, 8, 15] }), 10);
  expect(clips.map(({ videoS, songS }) => [Math.round(videoS + 0.1), Math.round(songS)])).toEqual([
    [0, 17],
    [3, 1],
  ]);
});

test.each([
  { startS: 0, expectedGainDb: 12 },
  { startS: 10, expectedGainDb: -6 },
])('the gain levels the part that plays from $startS s', ({ startS, expectedGainDb }) => {
  const levelsLufs = [...Array(10).fill(-26), ...Array(10).fill(-8)];
  expect(20 * Math.log10(arrangeSong(buildOwnSong({ startS, levelsLufs }), 10).gain)).toBeCloseTo(
    expectedGainDb,
  );
});

test('silence in the song does not raise its gain', () => {
  const levelsLufs = [...Array(10).fill(-14), ...Array(10).fill(-60)];
  expect(arrangeSong(buildOwnSong({ levelsLufs }), 20).gain).toBeCloseTo(1);
});
