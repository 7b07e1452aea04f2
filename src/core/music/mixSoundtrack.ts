import { limitPeaks } from './limitPeaks';
import type { Soundtrack } from './Soundtrack';
import {
  addSamples,
  createFadeEnvelope,
  createSilence,
  toSampleCount,
  type ReadSamples,
} from './StereoSamples';

/** The video usually starts in the middle of a note. */
const FADE_IN_S = 0.08;

function sumClips({ clips, gain }: Soundtrack, readSong: ReadSamples): ReadSamples {
  return async (firstSample, sampleCount) => {
    const output = createSilence(sampleCount);
    for (const clip of clips) {
      const clipOffset = toSampleCount(clip.videoS) - firstSample;
      const clipSampleCount = toSampleCount(clip.durationS);
      const startIndex = Math.max(0, -clipOffset);
      const endIndex = Math.min(clipSampleCount, sampleCount - clipOffset);
      if (startIndex >= endIndex) continue;

      const samples = await readSong(toSampleCount(clip.songS) + startIndex, endIndex - startIndex);
      const getFade = createFadeEnvelope(clipSampleCount, clip.fadeInS, clip.fadeOutS);
      addSamples(output, samples, clipOffset + startIndex, (index) => gain * getFade(startIndex + index));
    }
    return output;
  };
}

/** The sound of the video: the clips, levelled and limited, at the user's volume and faded at both ends. */
export function mixSoundtrack(soundtrack: Soundtrack, readSong: ReadSamples): ReadSamples {
  const readLimited = limitPeaks(sumClips(soundtrack, readSong));
  const getFade = createFadeEnvelope(toSampleCount(soundtrack.durationS), FADE_IN_S, soundtrack.fadeOutS);
  return async (firstSample, sampleCount) => {
    const output = createSilence(sampleCount);
    const samples = await readLimited(firstSample, sampleCount);
    addSamples(output, samples, 0, (index) => soundtrack.volume * getFade(firstSample + index));
    return output;
  };
}
