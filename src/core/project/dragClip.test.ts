import { expect, test } from 'vitest';
import { dragClip } from './dragClip';

test.each([
  ['body', 2.04, 14, 17],
  ['body', -50, 0, 3],
  ['body', 50, 17, 20],
  ['start', -50, 5, 15],
  ['start', 50, 14.5, 15],
  ['end', -50, 12, 12.5],
  ['end', 50, 12, 20],
] as const)(
  'in a 20 s video, the %s of 12..15 s dragged by %s s gives %s..%s s',
  (part, offsetS, startS, endS) => {
    expect(dragClip({ startS: 12, endS: 15 }, part, offsetS, { startS: 0, endS: 20 })).toEqual({
      startS,
      endS,
    });
  },
);
