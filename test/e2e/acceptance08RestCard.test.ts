import { expect, test } from 'vitest';
import { containsTime, getDurationS } from '../../src/core/basics/intervals';
import { getCardText } from '../../src/core/overlay/getCardText';
import { toVideoInterval } from '../../src/core/timeline/Timeline';
import { buildWorkout } from '../builders/buildWorkout';
import { listCards } from '../storyboard/measureStoryboard';
import { launchApp } from './support/launchApp';

const INSIDE_STOP = { startS: 605, endS: 775 };

test('Acceptance check 8: Rest card', async () => {
  const app = await launchApp();
  await app.openProject(buildWorkout({ intervalS: 3, stops: [{ startS: 600, durationS: 180 }] }), {
    skipStops: false,
  });
  await app.openTab('Route');
  const withWait = await app.getStoryboard();
  expect(listCards(withWait, 'rest')).toEqual([]);
  expect(getDurationS(toVideoInterval(withWait.timeline, INSIDE_STOP))).toBeGreaterThan(1);

  await app.page.getByRole('switch', { name: /^Skip stops/ }).check();

  const storyboard = await app.getStoryboard();
  const cards = listCards(storyboard, 'rest');
  const playheadS = await app.evaluate(({ flows }) => flows.store.get(flows.editor.preview.timeAtom));
  expect(cards.map((card) => getCardText(card, storyboard.overlay))).toEqual([
    expect.stringMatching(/^Rest 0?3:00$/),
  ]);
  expect(containsTime(cards[0], playheadS)).toBe(true);
  expect(getDurationS(toVideoInterval(storyboard.timeline, INSIDE_STOP))).toBeLessThan(1 / 60);
});
