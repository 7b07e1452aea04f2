import { expect, test } from 'vitest';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { findDriveHome } from './findDriveHome';

/** One recording of one sport, in parts given as [durationS, speedMps]. */
function buildParts(sport, parts: [number, number][], options = {}) {
  function getDistanceM(timeS: number) {
    let remainingS = timeS;
    return parts.reduce((sumM, [durationS, speedMps]) => {
      const partS = Math.min(durationS, remainingS);
      remainingS -= partS;
      return sumM + partS * speedMps;
    }, 0);
  }
  const durationS = parts.reduce((sumS, [partS]) => sumS + partS, 0);
  const getPosition = (timeS: number) => ({ eastM: 0, northM: getDistanceM(timeS) });
  return buildWorkout({ sport, durationS, speedMps: 1, intervalS: 2, path: getPosition, ...options });
}

test.each([
  { sport: 'run', speedMps: 3, driveMps: 13 },
  { sport: 'walk', speedMps: 1.3, driveMps: 22 },
  { sport: 'ride', speedMps: 7, driveMps: 24 },
])('a $sport ends where the athlete stopped before the drive', ({ sport, speedMps, driveMps }) => {
  const workout = buildParts(sport, [
    [2400, speedMps],
    [300, 0],
    [60, 4],
    [300, driveMps],
    [50, 0],
    [300, driveMps],
    [60, 4],
  ]);
  expect(findDriveHome(workout)).toBeCloseTo(2400, -1);
});

test('a sprint finish is not a drive', () => {
  expect(
    findDriveHome(
      buildParts('run', [
        [2400, 4],
        [40, 8],
      ]),
    ),
  ).toBeNull();
});

test('a fast descent is not a drive', () => {
  const getElevationM = ({ timeS }) => 2000 - 1.2 * Math.max(0, timeS - 2400);
  expect(
    findDriveHome(
      buildParts(
        'ride',
        [
          [2400, 6],
          [600, 19],
        ],
        { elevationM: getElevationM },
      ),
    ),
  ).toBeNull();
});

test('a lift in the middle of a walk is not a drive home', () => {
  expect(
    findDriveHome(
      buildParts('walk', [
        [1800, 1.3],
        [400, 15],
        [1800, 1.3],
      ]),
    ),
  ).toBeNull();
});

test('a recording that is all driving has no workout to keep', () => {
  expect(findDriveHome(buildParts('ride', [[3000, 25]]))).toBeNull();
});
