import { MIDIControllers, SpessaSynthProcessor, type BasicSoundBank } from 'spessasynth_core';
import { clamp } from '../../src/core/basics/interpolation';
import {
  AUDIO_SAMPLE_RATE_HZ,
  createSilence,
  toSampleCount,
  type StereoSamples,
} from '../../src/core/music/StereoSamples';
import type { Instrument } from './Score';

export interface TimedNote {
  readonly startS: number;
  readonly endS: number;
  readonly pitch: number;
  readonly velocity: number;
}

const DRUM_CHANNEL = 9;
const BLOCK_SAMPLES = 64;

/** Plays `notes` on one instrument, with no effects. */
export async function synthesizePhrase(
  soundBank: BasicSoundBank,
  { program, bank = 0, isDrumKit }: Instrument,
  notes: readonly TimedNote[],
  durationS: number,
): Promise<StereoSamples> {
  const synthesizer = new SpessaSynthProcessor(AUDIO_SAMPLE_RATE_HZ, {
    eventsEnabled: false,
    effectsEnabled: false,
  });
  synthesizer.soundBankManager.addSoundBank(soundBank, 'main');
  await synthesizer.ready;
  const channel = isDrumKit ? DRUM_CHANNEL : 0;
  synthesizer.controllerChange(channel, MIDIControllers.bankSelect, bank);
  synthesizer.programChange(channel, program);

  const events = notes
    .flatMap(({ startS, endS, pitch, velocity }) => {
      // A key must be released before it is struck again, or the release would cut the second note short.
      const repeat = notes.find((other) => other.pitch === pitch && other.startS > startS);
      return [
        {
          timeS: startS,
          send: () => synthesizer.noteOn(channel, pitch, Math.round(clamp(velocity, 1, 127))),
        },
        {
          timeS: Math.min(endS, repeat?.startS ?? Infinity),
          send: () => synthesizer.noteOff(channel, pitch),
        },
      ];
    })
    .sort((first, second) => first.timeS - second.timeS);

  const sampleCount = toSampleCount(durationS);
  const output = createSilence(sampleCount);
  for (let offset = 0; offset < sampleCount; offset += BLOCK_SAMPLES) {
    while (events[0] && toSampleCount(events[0].timeS) <= offset) events.shift()?.send();
    synthesizer.process(output.left, output.right, offset, Math.min(BLOCK_SAMPLES, sampleCount - offset));
  }
  return output;
}
