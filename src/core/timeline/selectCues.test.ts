import { expect, test } from 'vitest';
import { selectCues } from './selectCues';

const TRAVEL_S = 24;

const createCues = (count: number, isRequired: boolean) =>
  Array.from({ length: count }, (_value, index) => ({
    startS: index,
    endS: index,
    card: { content: { kind: 'crew' }, durationS: 2, isRequired, isPinned: false },
    slowdown: { easeS: 1.5, holdS: 0.5, minSpeed: 0.3, closeUpStrength: 0 },
  }));

test('slow-downs go to the first cues, until they fill a quarter of the travel time', () => {
  const isSlowed = selectCues(createCues(5, true), TRAVEL_S).map(({ slowdown }) => slowdown !== null);
  expect(isSlowed).toEqual([true, true, true, false, false]);
});

test('required cards are all kept, however many', () => {
  expect(selectCues(createCues(30, true), TRAVEL_S)).toHaveLength(30);
});

test('optional cards leave about half of the flight clear', () => {
  expect(selectCues(createCues(30, false), TRAVEL_S)).toHaveLength(6);
});
