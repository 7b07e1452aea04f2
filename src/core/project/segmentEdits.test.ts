import { expect, test } from 'vitest';
import { buildProject } from '../../../test/builders/buildStoryboard';
import { buildTriathlonOptions } from '../../../test/builders/buildTriathlonOptions';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { addSegment, MIN_SEGMENT_S, moveSegmentStart, removeSegment, updateSegment } from './segmentEdits';

/** A ride and a run that were recorded as one ride. */
const brick = buildWorkout({
  sport: 'ride',
  durationS: 3000,
  speedMps: 1,
  path: (timeS) => ({ eastM: 0, northM: 9 * Math.min(timeS, 2000) + 3 * Math.max(0, timeS - 2000) }),
});
const triathlon = buildWorkout(buildTriathlonOptions());
const splitBrick = addSegment(brick)(buildProject(brick));

test('a new leg starts where the pace changes and gets the sport of its speed', () => {
  expect(splitBrick.sport).toBe('multi');
  expect(splitBrick.segments).toMatchObject([
    { sport: 'ride', startS: 0, endS: 2000 },
    { sport: 'run', startS: 2000, endS: 3000 },
  ]);
});

test("moving a leg's start moves the end of the previous leg", () => {
  expect(moveSegmentStart(brick, 1, 1500)(splitBrick).segments).toMatchObject([
    { endS: 1500 },
    { startS: 1500 },
  ]);
});

test('a leg cannot start before the previous one', () => {
  expect(moveSegmentStart(brick, 1, -50)(splitBrick).segments[1].startS).toBe(MIN_SEGMENT_S);
});

test('removing all but one leg gives a single-sport project', () => {
  expect(removeSegment(brick, 0)(splitBrick)).toMatchObject({ sport: 'run', segments: null });
});

test('transitions are numbered in order', () => {
  const { segments } = removeSegment(triathlon, 1)(buildProject(triathlon));
  expect(segments.map(({ kind }) => kind)).toEqual(['leg', 'leg', 'T1', 'leg']);
});

test('the last leg cannot become a transition', () => {
  const withOneLeg = updateSegment(brick, 0, { sport: null })(splitBrick);
  expect(updateSegment(brick, 1, { sport: null })(withOneLeg)).toBe(withOneLeg);
});
