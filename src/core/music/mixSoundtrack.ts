import { limitPeaks } from './limitPeaks';
import type { Soundtrack } from './Soundtrack';
import { addSamples, applyFades, createSilence, toSampleCount, type ReadSamples } from './StereoSamples';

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
      applyFades(samples, startIndex, { ...clip, sampleCount: clipSampleCount });
      addSamples(output, samples, clipOffset + startIndex, gain);
    }
    return output;
  };
}

/** The sound of the video: the clips, levelled and limited, at the user's volume and faded at both ends. */
export function mixSoundtrack(soundtrack: Soundtrack, readSong: ReadSamples): ReadSamples {
  const readLimited = limitPeaks(sumClips(soundtrack, readSong));
  const fades = {
    sampleCount: toSampleCount(soundtrack.durationS),
    fadeInS: FADE_IN_S,
    fadeOutS: soundtrack.fadeOutS,
  };
  return async (firstSample, sampleCount) => {
    const output = createSilence(sampleCount);
    addSamples(output, await readLimited(firstSample, sampleCount), 0, soundtrack.volume);
    applyFades(output, firstSample, fades);
    return output;
  };
}
