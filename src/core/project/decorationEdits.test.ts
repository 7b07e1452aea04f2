import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildProject } from '../../../test/builders/buildStoryboard';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { changeDecoration, createDecoration, extractEmoji, putDecoration } from './decorationEdits';

const VIDEO_DURATION_S = 30;
const createEmoji = (id, startS, existing = []) =>
  createDecoration({ id, type: 'emoji', startS }, existing, VIDEO_DURATION_S);
const first = createEmoji('first', 5);
const second = createEmoji('second', 20);
const project = buildProject(buildWorkout({ durationS: 600 }), { decorations: [first, second] });

test('a new decoration lasts 3 s and ends inside the video', () => {
  expect(createEmoji('late', 29)).toMatchObject({ startS: 27, durationS: 3 });
});

test('decorations that show together start at different positions', () => {
  expect(createEmoji('added', 6, [first])).not.toMatchObject({ x: first.x, y: first.y });
});

test.each([
  [12, 10],
  [0.1, 0.5],
  [4.26, 4.3],
])('a duration of %s s becomes %s s', (durationS, expectedS) => {
  expect(changeDecoration(first, { durationS }, VIDEO_DURATION_S).durationS).toBe(expectedS);
});

test('any change of timing leaves the decoration inside the video', () => {
  const timeS = fc.double({ min: -1000, max: 1000, noNaN: true });
  fc.assert(
    fc.property(
      timeS,
      timeS,
      fc.double({ min: 10, max: 600, noNaN: true }),
      (startS, durationS, videoDurationS) => {
        const changed = changeDecoration(first, { startS, durationS }, videoDurationS);
        expect(changed.startS).toBeGreaterThanOrEqual(0);
        expect(changed.startS).toBeLessThanOrEqual(videoDurationS - changed.durationS);
      },
    ),
    { seed: 6 },
  );
});

test('position and size are clamped', () => {
  const changed = changeDecoration(first, { x: -1, y: 2, sizeU: 500 }, VIDEO_DURATION_S);
  expect(changed).toMatchObject({ x: 0, y: 1, sizeU: 48 });
});

test('a change of content leaves a parked decoration at its time', () => {
  expect(changeDecoration(second, { content: '🏁' }, 15).startS).toBe(20);
});

test('a changed decoration keeps its index, which decides whether it is locked', () => {
  const changed = { ...first, content: '🏁' };
  expect(putDecoration(changed)(project).decorations).toEqual([changed, second]);
});

test('a blank decoration leaves the project', () => {
  expect(putDecoration({ ...first, content: ' ' })(project).decorations).toEqual([second]);
});

test.each([
  ['a joined family', '👨‍👩‍👧‍👦', '👨‍👩‍👧‍👦'],
  ['a skin tone, a flag and a keycap', '🏃🏽‍♀️🇰🇪1️⃣', '🏃🏽‍♀️🇰🇪1️⃣'],
  ['words and digits', 'PB 42 🎉', '🎉'],
  ['six emoji', '🔥🔥🔥🔥🔥🔥', '🔥🔥🔥🔥🔥'],
])('extractEmoji handles %s', (_name, text, expected) => {
  expect(extractEmoji(text)).toBe(expected);
});
