import type { Interval, VideoS } from '../basics/units';
import { convertDecibelsToGain, integrateLoudness, TARGET_LOUDNESS_LUFS } from './loudness';
import type { OwnSong, SongAnalysis } from './MusicChoice';
import type { Arrangement, AudioClip } from './Soundtrack';

const CROSSFADE_S = 0.03;
const FADE_OUT_S = 4;
const MAX_BOOST_DB = 24;

/** The range that repeats: from the first beat to the last, so that the pulse continues and silence is skipped. */
function getLoopRange({ beatsS, durationS }: SongAnalysis): Interval<number> {
  const startS = beatsS[0] ?? 0;
  const endS = beatsS[beatsS.length - 1] ?? 0;
  return endS - startS >= durationS / 2 ? { startS, endS } : { startS: 0, endS: durationS };
}

/** The ranges of the song that play, in order. */
function listPasses({ analysis, startS: firstStartS }: OwnSong, durationS: VideoS): Interval<number>[] {
  const loop = getLoopRange(analysis);
  const passes: Interval<number>[] = [];
  let startS = firstStartS;
  let remainingS: number = durationS;
  while (startS + remainingS > analysis.durationS) {
    const endS = startS < loop.endS ? loop.endS : analysis.durationS;
    passes.push({ startS, endS });
    remainingS -= endS - startS;
    startS = loop.startS;
  }
  return [...passes, { startS, endS: startS + remainingS }];
}

/** Plays the user's song from its start point, repeats it if the video is longer, and levels the part that plays. */
export function arrangeSong(song: OwnSong, durationS: VideoS): Arrangement {
  const passes = listPasses(song, durationS);
  const clips: AudioClip[] = [];
  const beatsS: VideoS[] = [];
  let videoS = 0;
  for (const { startS, endS } of passes) {
    // The crossfade ends on the join, so that it does not soften the beat there.
    clips.push({
      videoS: videoS - CROSSFADE_S,
      songS: startS - CROSSFADE_S,
      durationS: endS - startS + CROSSFADE_S,
      fadeInS: CROSSFADE_S,
      fadeOutS: CROSSFADE_S,
    });
    for (const beatS of song.analysis.beatsS) {
      if (beatS >= startS && beatS < endS) beatsS.push(videoS + beatS - startS);
    }
    videoS += endS - startS;
  }

  const levelsLufs = passes.flatMap(({ startS, endS }) =>
    song.analysis.levelsLufs.slice(Math.floor(startS), Math.ceil(endS)),
  );
  const gainDb = Math.min(MAX_BOOST_DB, TARGET_LOUDNESS_LUFS - integrateLoudness(levelsLufs));
  return { assetId: song.assetId, clips, beatsS, gain: convertDecibelsToGain(gainDb), fadeOutS: FADE_OUT_S };
}
