import { describe, expect, test } from 'vitest';
import { buildStoryboard } from '../../../test/builders/buildStoryboard';
import { buildTriathlonOptions } from '../../../test/builders/buildTriathlonOptions';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { listCards } from '../../../test/storyboard/measureStoryboard';
import { containsTime, getDurationS } from '../basics/intervals';
import { samplePath } from '../route/samplePath';
import { toVideoInterval, toVideoTime, toWorkoutTime } from './Timeline';

const NO_HIGHLIGHTS = { maxSpeed: false, peak: false, hrMax: false, climb: false, km: false };

/** The owner's speed over the ground, in metres per video second. */
function getGroundSpeed({ routes, timeline }, videoS: number): number {
  const [from, to] = [-0.05, 0.05].map((offsetS) =>
    samplePath(routes.paths[0], toWorkoutTime(timeline, videoS + offsetS)),
  );
  return Math.hypot(to.xM - from.xM, to.yM - from.yM) / 0.1;
}

describe('stops', () => {
  const stop = { startS: 900, endS: 1500 };
  const workout = buildWorkout({ durationS: 3000, stops: [{ startS: 900, durationS: 600 }] });

  test('a skipped stop gets a Rest card as the athlete reaches it', () => {
    const storyboard = buildStoryboard({ workout });
    const [card] = listCards(storyboard, 'rest');
    expect(card.restS).toBeCloseTo(600, -1);
    expect(containsTime(card, toVideoTime(storyboard.timeline, 1200))).toBe(true);
  });

  test('a skipped stop passes within one frame', () => {
    const { timeline } = buildStoryboard({ workout });
    expect(getDurationS(toVideoInterval(timeline, { startS: 905, endS: 1495 }))).toBeLessThan(1 / 60);
  });

  test('with skipStops off the athlete waits for at most 3 s, without a card', () => {
    const storyboard = buildStoryboard({ workout, project: { skipStops: false } });
    const waitS = getDurationS(toVideoInterval(storyboard.timeline, stop));
    expect(waitS).toBeGreaterThan(1);
    expect(waitS).toBeLessThanOrEqual(3);
    expect(listCards(storyboard, 'rest')).toEqual([]);
  });

  test('the longest rests get cards, one for each 15 s of video', () => {
    const stops = [200, 500, 250, 700, 300, 600].map((durationS, index) => ({
      startS: 1200 * (index + 1),
      durationS,
    }));
    const hike = buildWorkout({ sport: 'walk', durationS: 9000, intervalS: 2, stops });
    const cards = listCards(
      buildStoryboard({ workout: hike, project: { lengthMode: 'fixed', fixedS: 45 } }),
      'rest',
    );
    expect(cards.map(({ restS }) => 50 * Math.round(restS / 50))).toEqual([500, 700, 600]);
  });

  test('the shortest video still has one Rest card', () => {
    expect(
      listCards(buildStoryboard({ workout, project: { lengthMode: 'fixed', fixedS: 10 } }), 'rest'),
    ).toHaveLength(1);
  });

  test('a traffic light slows the marker without stopping it', () => {
    const withLight = buildWorkout({ stops: [{ startS: 900, durationS: 25 }] });
    const storyboard = buildStoryboard({ workout: withLight, project: { highlightToggles: NO_HIGHLIGHTS } });
    const lightS = toVideoTime(storyboard.timeline, 912);
    expect(getGroundSpeed(storyboard, lightS)).toBeGreaterThan(0.4 * getGroundSpeed(storyboard, lightS - 3));
  });
});

describe('highlights', () => {
  const getHill = (timeS: number, topS: number) => Math.exp(-(((timeS - topS) / 300) ** 2));
  const buildHillRun = (heartRateTopS: number) =>
    buildWorkout({
      durationS: 3000,
      elevationM: ({ timeS }) => 500 + 50 * getHill(timeS, 1000),
      heartRateBpm: ({ timeS }) => 130 + 50 * getHill(timeS, heartRateTopS),
    });
  const workout = buildHillRun(2200);
  const highlightToggles = { ...NO_HIGHLIGHTS, peak: true, hrMax: true };

  test('the flight slows and closes in at a highlight', () => {
    const storyboard = buildStoryboard({ workout, project: { highlightToggles } });
    const peakS = toVideoTime(storyboard.timeline, 1000);
    expect(getGroundSpeed(storyboard, peakS)).toBeLessThan(0.5 * getGroundSpeed(storyboard, peakS + 5));
    expect(containsTime(storyboard.timeline.closeUps[0], peakS)).toBe(true);
  });

  test('without emphasis a highlight keeps its callout but has no close-up', () => {
    const storyboard = buildStoryboard({ workout, project: { highlightToggles, highlightEmphasis: 0 } });
    expect(storyboard.timeline).toMatchObject({ cards: [{ kind: 'peak' }, { kind: 'hrMax' }], closeUps: [] });
  });

  test('highlights that are close share one callout', () => {
    const { timeline } = buildStoryboard({ workout: buildHillRun(1020), project: { highlightToggles } });
    expect(timeline.cards).toMatchObject([{ kind: 'peak', merged: [{ kind: 'hrMax' }] }]);
  });

  test('distance marks do not change the clock', () => {
    const plain = buildStoryboard({ workout, project: { highlightToggles: NO_HIGHLIGHTS } });
    const marked = buildStoryboard({
      workout,
      project: { highlightToggles: { ...NO_HIGHLIGHTS, km: true } },
    });
    expect(listCards(marked, 'km').map(({ unitCount }) => unitCount)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
    expect(marked.timeline.clock).toEqual(plain.timeline.clock);
  });
});

describe('photos', () => {
  const workout = buildWorkout();
  const buildWithPhotos = (timesS: number[], project = {}) => {
    const photos = timesS.map((workoutS, index) => ({
      id: `${index}`,
      assetId: 'user:a.jpg',
      aspectRatio: 1,
      caption: '',
      workoutS,
    }));
    return buildStoryboard({ workout, project: { photos, ...project } });
  };

  test('a photo in the privacy zone is shown without a pin', () => {
    expect(listCards(buildWithPhotos([30, 900]), 'photo').map(({ anchor }) => anchor !== null)).toEqual([
      false,
      true,
    ]);
  });

  test('every photo starts on a beat of the soundtrack', () => {
    const storyboard = buildWithPhotos([0, 333, 900, 901, 902, 1800]);
    const cards = listCards(storyboard, 'photo');
    expect(cards).toHaveLength(6);
    for (const { startS } of cards) expect(storyboard.soundtrack.beatsS).toContain(startS);
  });

  test('a photo outside the trim is parked', () => {
    const storyboard = buildWithPhotos([300, 900], { trim: { startS: 600, endS: 1800 } });
    expect(listCards(storyboard, 'photo')).toMatchObject([{ photoId: '1' }]);
  });
});

describe('multisport', () => {
  test('T1 and T2 get cards that name the next sport', () => {
    const storyboard = buildStoryboard({ workout: buildWorkout(buildTriathlonOptions()) });
    expect(listCards(storyboard, 'leg', 'T1', 'T2')).toMatchObject([
      { kind: 'T1', durationS: 150, nextSport: 'ride' },
      { kind: 'T2', durationS: 70, nextSport: 'run' },
    ]);
  });

  test('a leg without GPS is told by a card', () => {
    const workout = buildWorkout(buildTriathlonOptions({ hasSwimPositions: false }));
    expect(buildStoryboard({ workout }).timeline.cards[0]).toMatchObject({
      kind: 'leg',
      leg: { sport: 'swim' },
    });
  });
});
