import { expect, test } from 'vitest';
import { fitDecorations } from './fitDecorations';

const VIDEO_DURATION_S = 30;
const fitAt = (startS: number) => fitDecorations([{ startS, durationS: 4 }], VIDEO_DURATION_S);

test('a decoration inside the video stays where it is', () => {
  expect(fitAt(26)).toEqual([{ startS: 26, durationS: 4 }]);
});

test('a decoration that runs past the end moves to end with the video', () => {
  expect(fitAt(29)).toEqual([{ startS: 26, durationS: 4 }]);
});

test('a decoration that starts after the end is parked', () => {
  expect(fitAt(30)).toEqual([]);
});
