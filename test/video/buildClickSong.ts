import { writeFile } from 'node:fs/promises';
import { buildSongFile } from '../builders/buildSongFile';

const SAMPLE_RATE_HZ = 48_000;
const DURATION_S = 12;
const BEAT_S = 0.53;
const CLICK_S = 0.04;
const CLICK_FREQUENCY_HZ = 1000;

const sampleClicks = (timeS: number) =>
  timeS % BEAT_S < CLICK_S ? 0.5 * Math.sin(2 * Math.PI * CLICK_FREQUENCY_HZ * timeS) : 0;

/** Writes a WAV file that is silent but for a click on each beat, and returns it as a project's music. */
export async function buildClickSong(filePath: string) {
  await writeFile(filePath, await buildSongFile('wav', sampleClicks, DURATION_S, SAMPLE_RATE_HZ));

  const analysis = {
    durationS: DURATION_S,
    tempoBpm: 60 / BEAT_S,
    beatsS: Array.from({ length: Math.floor(DURATION_S / BEAT_S) }, (_unused, index) => index * BEAT_S),
    levelsLufs: Array(DURATION_S).fill(-14),
  };
  return { kind: 'own', assetId: `user:${filePath}`, name: 'Clicks', startS: 0, analysis };
}

/** The start of each click in decoded audio. */
export function findClickTimesS(samples: Float32Array, sampleRateHz: number): number[] {
  const timesS = [];
  samples.forEach((sample, index) => {
    const timeS = index / sampleRateHz;
    if (Math.abs(sample) > 0.1 && timeS - (timesS.at(-1) ?? -Infinity) > BEAT_S / 2) timesS.push(timeS);
  });
  return timesS;
}
