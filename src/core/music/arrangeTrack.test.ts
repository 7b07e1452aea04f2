import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OUTRO_S } from '../timeline/Timeline';
import { arrangeTrack } from './arrangeTrack';
import { BEATS_PER_PHRASE, getBeatDurationS, getPhraseRange, PHRASE_LEAD_IN_S } from './bundledTracks';
import { BUNDLED_TRACK_IDS } from './MusicChoice';

function checkEveryLength(check) {
  fc.assert(
    fc.property(
      fc.constantFrom(...BUNDLED_TRACK_IDS),
      fc.integer({ min: 100, max: 6000 }),
      (trackId, tenthsS) => {
        const durationS = tenthsS / 10;
        check({ ...arrangeTrack(trackId, durationS), trackId, durationS, beatS: getBeatDurationS(trackId) });
      },
    ),
    { seed: 1 },
  );
}

test('the ending starts with the outro', () => {
  checkEveryLength(({ clips, trackId, durationS }) => {
    expect(clips.at(-1)).toMatchObject({
      ...getPhraseRange(trackId, 'ending'),
      videoS: expect.closeTo(durationS - OUTRO_S - PHRASE_LEAD_IN_S, 6),
    });
  });
});

test('the chorus leads into the ending', () => {
  checkEveryLength(({ clips, trackId }) =>
    expect(clips.at(-2)).toMatchObject(getPhraseRange(trackId, 'chorusB')),
  );
});

test('music plays from the first frame', () => {
  checkEveryLength(({ clips }) => expect(clips[0].videoS + PHRASE_LEAD_IN_S).toBeLessThan(1e-6));
});

test('each phrase starts where the one before ends', () => {
  checkEveryLength(({ clips, beatS }) => {
    const intervalsS = clips.slice(1).map((clip, index) => clip.videoS - clips[index].videoS);
    expect(intervalsS).toEqual(intervalsS.map(() => expect.closeTo(BEATS_PER_PHRASE * beatS, 6)));
  });
});

test('the beats span the video', () => {
  checkEveryLength(({ beatsS, beatS, durationS }) =>
    expect(Math.abs(beatsS.length - durationS / beatS)).toBeLessThanOrEqual(1.001),
  );
});

test('a beat falls on the start of the outro', () => {
  checkEveryLength(({ beatsS, durationS }) =>
    expect(beatsS).toContainEqual(expect.closeTo(durationS - OUTRO_S, 6)),
  );
});
