import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildDrumBeat, buildOwnSong, buildSongReader } from '../../../test/builders/buildSong';
import { mixSoundtrack } from './mixSoundtrack';
import { planSoundtrack } from './planSoundtrack';
import { toSampleCount } from './StereoSamples';

const SONG_S = 3;
const VIDEO_S = 10;

function createMix(signal, { volume = 1, levelLufs = -14 } = {}) {
  const song = buildOwnSong({
    durationS: SONG_S,
    beatsS: [0.5, 1.5, 2.5],
    levelsLufs: Array(SONG_S).fill(levelLufs),
  });
  return mixSoundtrack(planSoundtrack(song, volume, VIDEO_S), buildSongReader(signal, SONG_S));
}

const readLeft = async (readMix, startS, durationS) =>
  (await readMix(toSampleCount(startS), toSampleCount(durationS))).left;
const getPeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

test('a song boosted by 20 dB peaks at -2.5 dBFS', async () => {
  const samples = await readLeft(createMix(buildDrumBeat(120), { levelLufs: -34 }), 0, VIDEO_S);
  expect(20 * Math.log10(getPeak(samples))).toBeCloseTo(-2.5);
});

test('a range read alone equals that range of the whole mix', async () => {
  const readMix = createMix(buildDrumBeat(120), { levelLufs: -34 });
  const whole = await readLeft(readMix, 0, VIDEO_S);
  await fc.assert(
    fc.asyncProperty(
      fc.nat(whole.length - 500),
      fc.integer({ min: 1, max: 500 }),
      async (firstSample, sampleCount) => {
        expect((await readMix(firstSample, sampleCount)).left).toEqual(
          whole.slice(firstSample, firstSample + sampleCount),
        );
      },
    ),
    { seed: 1 },
  );
});

test('the level is constant across a repeat', async () => {
  const samples = await readLeft(
    createMix(() => 0.5),
    2.4,
    0.2,
  );
  expect(getPeak(samples.map((sample) => sample - 0.5))).toBeLessThan(0.001);
});

test('the volume scales the mix', async () => {
  expect(
    getPeak(
      await readLeft(
        createMix(() => 0.5, { volume: 0.4 }),
        1,
        0.1,
      ),
    ),
  ).toBeCloseTo(0.2);
});

test('the mix has faded out by the last frame', async () => {
  expect(
    getPeak(
      await readLeft(
        createMix(() => 0.5),
        VIDEO_S - 0.03,
        1,
      ),
    ),
  ).toBeLessThan(0.005);
});
