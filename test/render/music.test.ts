import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { launchChromium } from '../../dev/headless/launchChromium';
import { servePage } from '../../dev/headless/servePage';
import { buildEnginePage, REPOSITORY_ROOT } from '../../scripts/buildEnginePage';
import { TRACK_TEMPOS_BPM } from '../../src/core/music/bundledTracks';
import { integrateLoudness } from '../../src/core/music/loudness';
import { BUNDLED_TRACK_IDS } from '../../src/core/music/MusicChoice';
import { planSoundtrack } from '../../src/core/music/planSoundtrack';
import { buildDrumBeat, buildOwnSong, buildTone } from '../builders/buildSong';
import { buildSongFile } from '../builders/buildSongFile';

let browser, pageServer, page;

const callPage = (method, ...parameters) =>
  page.evaluate(([method, parameters]) => window.audio[method](...parameters), [method, parameters]);
const loadSong = (bytes) => callPage('loadSong', bytes.toString('base64'));
const readTrack = (trackId) => readFile(`${REPOSITORY_ROOT}/assets/music/${trackId}.mp3`);

beforeAll(async () => {
  browser = await launchChromium();
  pageServer = await servePage(await buildEnginePage('test/render/pages/audioPage.ts'));
  page = await browser.newPage();
  await page.goto(pageServer.url);
});

afterAll(() => Promise.all([browser.close(), pageServer.close()]));

describe.each(BUNDLED_TRACK_IDS)('the track %s', (trackId) => {
  const measureLevels = (durationS) =>
    callPage('measureLevels', planSoundtrack({ kind: 'bundled', trackId }, 1, durationS));

  beforeAll(async () => loadSong(await readTrack(trackId)));

  test.each([10, 68])('is within 1.5 LU of -14 LUFS in a video of %i s', async (durationS) => {
    expect(Math.abs(integrateLoudness(await measureLevels(durationS)) + 14)).toBeLessThan(1.5);
  });

  test('has no gap before its last two seconds', async () => {
    expect(Math.min(...(await measureLevels(30)).slice(0, -5))).toBeGreaterThan(-28);
  });
});

describe("the user's song", () => {
  test.each(['wav', 'm4a'])('has its beats found in a %s file', async (format) => {
    await loadSong(await buildSongFile(format, buildDrumBeat(100, 0.25), 10));
    const { beatsS } = (await callPage('analyzeSong')).value;
    expect(beatsS).toHaveLength(17);
    expect(Math.max(...beatsS.map((beatS, index) => Math.abs(beatS - 0.25 - 0.6 * index)))).toBeLessThan(
      1 / 30,
    );
  });

  test('has its tempo found in an MP3 file that is cut short', async () => {
    await loadSong((await readTrack('stride')).subarray(0, 120_001));
    expect((await callPage('analyzeSong')).value.tempoBpm).toBeCloseTo(TRACK_TEMPOS_BPM.stride, 0);
  });

  test.each([
    { name: 'a text file', buildFile: async () => Buffer.from('not a song '.repeat(1000)) },
    {
      name: 'part of an M4A header',
      buildFile: async () => (await buildSongFile('m4a', buildDrumBeat(100), 1)).subarray(0, 200),
    },
  ])('is unreadable when it is $name', async ({ buildFile }) => {
    await loadSong(await buildFile());
    expect(await callPage('analyzeSong')).toEqual({ ok: false, failure: { kind: 'unreadable' } });
  });

  test('has no click where two decoded chunks meet', async () => {
    const getTone = buildTone(220, 0.5);
    await loadSong(await buildSongFile('wav', getTone, 10));
    const samples = await callPage('readLeftChannel', planSoundtrack(buildOwnSong(), 1, 20), 7.95, 0.1);
    expect(
      Math.max(...samples.map((sample, index) => Math.abs(sample - getTone(7.95 + index / 48_000)))),
    ).toBeLessThan(0.03);
  });
});

describe('the preview', () => {
  /** Each sample of the song is its own time divided by this. */
  const RAMP_SCALE_S = 100;
  const POLL_OPTIONS = { timeout: 20_000 };

  async function getSyncErrorS() {
    const { sample, videoS } = await callPage('readOutput');
    return Math.abs(sample * RAMP_SCALE_S - videoS);
  }

  beforeAll(async () => loadSong(await buildSongFile('wav', (timeS) => timeS / RAMP_SCALE_S, 60)));

  beforeEach(async () => {
    await callPage('setVideoTime', 3.4);
    await callPage('playPreview', planSoundtrack(buildOwnSong({ durationS: 60 }), 1, 60));
    await expect.poll(async () => (await callPage('readOutput')).state, POLL_OPTIONS).toBe('running');
  });

  test("plays the song at the picture's time", async () => {
    await expect.poll(getSyncErrorS, POLL_OPTIONS).toBeLessThan(0.15);
  });

  test('rejoins a picture whose clock has jumped', async () => {
    await expect.poll(getSyncErrorS, POLL_OPTIONS).toBeLessThan(0.15);
    await callPage('setVideoTime', 30);
    await expect.poll(getSyncErrorS, POLL_OPTIONS).toBeLessThan(0.15);
  });

  test('releases the audio hardware when it stops', async () => {
    await callPage('stopPreview');
    await expect.poll(async () => (await callPage('readOutput')).state, POLL_OPTIONS).toBe('suspended');
  });
});
