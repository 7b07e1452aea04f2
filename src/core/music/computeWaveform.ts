import { convertDecibelsToGain, integrateLoudness } from './loudness';

/** The amplitude of each of `barCount` equal parts of a song, from 0 to 1 for the loudest. */
export function computeWaveform(levelsLufs: readonly number[], barCount: number): number[] {
  const levelsPerBar = levelsLufs.length / barCount;
  const barLevelsLufs = Array.from({ length: barCount }, (_unused, index) =>
    integrateLoudness(
      levelsLufs.slice(Math.floor(index * levelsPerBar), Math.ceil((index + 1) * levelsPerBar)),
    ),
  );
  const loudestLufs = Math.max(...barLevelsLufs);
  return barLevelsLufs.map((levelLufs) => convertDecibelsToGain(levelLufs - loudestLufs));
}
