import { expect, test } from 'vitest';
import { offsetPosition } from '../../../test/builders/buildRecording';
import { buildStoryboardInput } from '../../../test/builders/buildStoryboard';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { compileStoryboard } from '../storyboard/compileStoryboard';
import { toVideoTime } from '../timeline/Timeline';
import { placePhotos } from './placePhotos';

const START = { latDeg: 46.97, lonDeg: 9.81 };
/** From 09:00 to 10:00 at UTC+2: 5.4 km north at 3 m/s, and back. */
const OUT_AND_BACK = { path: 'outAndBack', start: START, durationS: 3600, intervalS: 5 } as const;
const outAndBack = buildWorkout(OUT_AND_BACK);
/** Passed at 900 s and at 2700 s. */
const HALFWAY = offsetPosition(START, 0, 2700);

function placeAll(photos, { workout = outAndBack, project = {} } = {}) {
  const input = buildStoryboardInput({ workout, project: { lengthMode: 'fixed', fixedS: 48, ...project } });
  const { timeline } = compileStoryboard(input);
  const metadata = photos.map((photo) => ({
    exifDateTime: null,
    exifOffset: null,
    position: null,
    ...photo,
  }));
  return placePhotos(metadata, input, timeline).map(({ workoutS, method }) => ({
    method,
    workoutS: Math.round(workoutS),
    videoS: Math.round(toVideoTime(timeline, workoutS)),
  }));
}

const placeOne = (photo, options = {}) => placeAll([photo], options)[0];

test('a photo from the way back of an out-and-back lands on the way back', () => {
  const photo = { exifDateTime: '2026:06:14 09:45:00', exifOffset: '+02:00', position: HALFWAY };
  expect(placeOne(photo)).toMatchObject({ method: 'time', workoutS: 2700 });
});

test.each([
  ['no offset', '2026:06:14 09:45:00', null],
  ['a blank offset', '2026:06:14 09:45:00', '   :  '],
  ['the offset of another zone', '2026:06:13 22:15:00', '-09:30'],
  ['dashes and a trailing NUL', '2026-06-14T09:45:00\0', '+02:00\0'],
])('a time with %s is read', (_name, exifDateTime, exifOffset) => {
  expect(placeOne({ exifDateTime, exifOffset }).workoutS).toBe(2700);
});

test.each(['0000:00:00 00:00:00', '    :  :     :  :  ', '2019:01:01 12:00:00'])(
  'the time "%s" gives way to the position',
  (exifDateTime) => {
    expect(placeOne({ exifDateTime, position: HALFWAY })).toMatchObject({
      method: 'position',
      workoutS: 900,
    });
  },
);

test('of two passes, the one nearer to the capture time is taken', () => {
  expect(placeOne({ exifDateTime: '2026:06:14 10:45:00', position: HALFWAY }).workoutS).toBe(2700);
});

test.each([
  [250, 'position'],
  [400, 'spread'],
])('a photo %s m from the route is placed by %s', (eastM, expected) => {
  expect(placeOne({ position: offsetPosition(HALFWAY, eastM, 0) }).method).toBe(expected);
});

test('a photo from shortly after the finish lands on the end of the trim', () => {
  const project = { trim: { startS: 0, endS: 3500 } };
  expect(placeOne({ exifDateTime: '2026:06:14 10:10:00' }, { project }).workoutS).toBe(3500);
});

test('a photo from a trimmed part keeps its own time', () => {
  const project = { trim: { startS: 0, endS: 1800 } };
  expect(placeOne({ exifDateTime: '2026:06:14 09:45:00' }, { project }).workoutS).toBe(2700);
});

test('a route without times places by position', () => {
  const workout = buildWorkout({ ...OUT_AND_BACK, hasTimes: false });
  expect(placeOne({ exifDateTime: '2026:06:14 09:45:00', position: HALFWAY }, { workout }).method).toBe(
    'position',
  );
});

test('photos without metadata divide the flight evenly, in the order picked', () => {
  expect(placeAll([{}, {}, {}]).map(({ videoS }) => videoS)).toEqual([13, 23, 33]);
});

test('a photo without metadata takes the widest gap between the others', () => {
  const [spread, timed] = placeAll([{}, { exifDateTime: '2026:06:14 09:15:00' }]);
  expect(Math.abs(spread.videoS - (timed.videoS + 43) / 2)).toBeLessThanOrEqual(1);
});
