import type { BasicSoundBank } from 'spessasynth_core';
import { getAt } from '../../src/core/basics/interpolation';
import {
  BEATS_PER_PHRASE,
  getBeatDurationS,
  getPhraseRange,
  PHRASE_IDS,
  PHRASE_LEAD_IN_S,
  type PhraseId,
} from '../../src/core/music/bundledTracks';
import { convertDecibelsToGain, createLoudnessMeter } from '../../src/core/music/loudness';
import type { BundledTrackId } from '../../src/core/music/MusicChoice';
import {
  addSamples,
  applyFades,
  createSilence,
  toSampleCount,
  type StereoSamples,
} from '../../src/core/music/StereoSamples';
import { createReverb } from './createReverb';
import { applyDucking, applyEcho, applyHighPass, applyPan, applyTreble } from './effects';
import type { Part, Score } from './Score';
import { synthesizePhrase } from './synthesizePhrase';

const RUMBLE_CUTOFF_HZ = 30;
const VELOCITY_JITTER = 4;
const TAIL_FADE_S = 1;
/** The last bass drum of the ending falls on its final chord. */
const ENDING_PULSE_BEATS = 5;

/** The Park–Miller generator, so that every run renders the same audio. */
function createRandomSource(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

/** Returns one recording for each of `PHRASE_IDS`, at an arbitrary overall level. */
export async function mixScore(
  soundBank: BasicSoundBank,
  trackId: BundledTrackId,
  score: Score,
): Promise<StereoSamples[]> {
  const beatS = getBeatDurationS(trackId);
  const getRandom = createRandomSource();
  const getJitter = (range: number) => (2 * getRandom() - 1) * range;
  const createBus = (phraseId: PhraseId) =>
    createSilence(toSampleCount(getPhraseRange(trackId, phraseId).durationS));

  async function recordPart(part: Part, phraseId: PhraseId): Promise<StereoSamples> {
    const notes = part.notes[phraseId]?.map(({ startBeat, durationBeats, pitch, velocity }) => {
      const startS =
        PHRASE_LEAD_IN_S + startBeat * beatS - (part.anticipationS ?? 0) + getJitter(score.timingJitterS);
      return {
        startS,
        endS: startS + durationBeats * beatS,
        pitch,
        velocity: velocity + getJitter(VELOCITY_JITTER),
      };
    });
    if (!notes) return createBus(phraseId);

    let samples = await synthesizePhrase(
      soundBank,
      part.instrument,
      notes,
      getPhraseRange(trackId, phraseId).durationS,
    );
    samples = applyHighPass(samples, part.highPassHz ?? RUMBLE_CUTOFF_HZ);
    if (part.trebleDb) samples = applyTreble(samples, part.trebleDb);
    if (part.pan) samples = applyPan(samples, part.pan);
    if (part.echo) samples = applyEcho(samples, part.echo, beatS);
    if (part.ducking) {
      samples = applyDucking(
        samples,
        part.ducking,
        beatS,
        phraseId === 'ending' ? ENDING_PULSE_BEATS : BEATS_PER_PHRASE,
      );
    }
    return samples;
  }

  const mainBuses = PHRASE_IDS.map(createBus);
  const reverbBuses = PHRASE_IDS.map(createBus);
  for (const part of score.parts) {
    console.error(`${trackId}: ${part.name}`);
    const recordings = await Promise.all(PHRASE_IDS.map((phraseId) => recordPart(part, phraseId)));
    // The ending is shorter, so its mean level is not comparable.
    const levelsLufs = recordings.slice(0, -1).map((recording) => createLoudnessMeter()(recording));
    const gain = convertDecibelsToGain(part.levelLu - Math.max(...levelsLufs));
    recordings.forEach((recording, index) => {
      addSamples(getAt(mainBuses, index), recording, 0, gain);
      addSamples(getAt(reverbBuses, index), recording, 0, gain * (part.reverb ?? 0));
    });
  }

  const applyReverb = createReverb(score.reverbTimeS, getRandom);
  return mainBuses.map((bus, index) => {
    addSamples(bus, applyReverb(getAt(reverbBuses, index)), 0);
    applyFades(bus, 0, { sampleCount: bus.left.length, fadeInS: 0, fadeOutS: TAIL_FADE_S });
    return bus;
  });
}
