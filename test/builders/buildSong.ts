import {
  addSamples,
  AUDIO_SAMPLE_RATE_HZ,
  createSilence,
  toSampleCount,
  type ReadSamples,
} from '../../src/core/music/StereoSamples';

type Signal = (timeS: number) => number;

export const buildTone =
  (frequencyHz: number, amplitude: number): Signal =>
  (timeS) =>
    amplitude * Math.sin(2 * Math.PI * frequencyHz * timeS);

export function buildNoise(amplitude: number): Signal {
  let state = 1;
  return () => amplitude * ((state = (state * 48_271) % (2 ** 31 - 1)) / 2 ** 30 - 1);
}

/** A rock beat from `firstBeatS` on: bass drum and snare in turn, with a hi-hat on every half beat. */
export function buildDrumBeat(tempoBpm: number, firstBeatS = 0): Signal {
  const beatS = 60 / tempoBpm;
  const getNoise = buildNoise(1);
  return (timeS) => {
    if (timeS < firstBeatS) return 0;
    const sinceBeatS = (timeS - firstBeatS) % beatS;
    const isSnare = Math.floor((timeS - firstBeatS) / beatS) % 2 === 1;
    const drum = isSnare ? 0.3 * getNoise() : 0.6 * Math.sin(2 * Math.PI * 60 * sinceBeatS);
    return drum * Math.exp(-20 * sinceBeatS) + 0.08 * getNoise() * Math.exp(-60 * (sinceBeatS % (beatS / 2)));
  };
}

export function buildSongReader(signal: Signal, durationS: number): ReadSamples {
  const channel = new Float32Array(toSampleCount(durationS)).map((_zero, index) =>
    signal(index / AUDIO_SAMPLE_RATE_HZ),
  );
  return async (firstSample, sampleCount) => {
    const samples = createSilence(sampleCount);
    addSamples(samples, { left: channel, right: channel }, -firstSample);
    return samples;
  };
}

/** A project's own song: 20 s at 120 bpm and -14 LUFS unless overridden. */
export function buildOwnSong({ startS = 0, durationS = 20, ...analysis } = {}) {
  return {
    kind: 'own',
    assetId: 'user:song',
    name: 'Song',
    startS,
    analysis: {
      durationS,
      tempoBpm: 120,
      beatsS: Array.from({ length: Math.floor(2 * durationS) }, (_unused, index) => index / 2),
      levelsLufs: Array(Math.ceil(durationS)).fill(-14),
      ...analysis,
    },
  } as const;
}
