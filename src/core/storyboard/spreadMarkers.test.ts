import { expect, test } from 'vitest';
import { spreadMarkers } from './spreadMarkers';

/** Dots on one vertical line. */
function spreadDots(positionsU: number[]) {
  const athletes = positionsU.map((yU, athleteIndex) => ({
    athleteIndex,
    marker: { kind: 'dot' },
    opacity: 1,
    scale: 1,
    point: { xU: 50, yU, depthM: 900 },
  }));
  return spreadMarkers(athletes).map(({ point }) => point);
}

const getDistanceU = (a, b) => Math.hypot(a.xU - b.xU, a.yU - b.yU);

test('markers that are far apart stay where they are', () => {
  expect(spreadDots([80, 60])).toMatchObject([
    { xU: 50, yU: 80 },
    { xU: 50, yU: 60 },
  ]);
});

test.each([2, 5, 21])(
  '%i athletes at one point can all be seen, with the owner on the line',
  (athleteCount) => {
    const points = spreadDots(Array(athleteCount).fill(80));
    const distancesU = points.flatMap((point, index) =>
      points.slice(0, index).map((other) => getDistanceU(point, other)),
    );
    expect(points[0]).toMatchObject({ xU: 50, yU: 80 });
    expect(Math.min(...distancesU)).toBeGreaterThan(2.5);
  },
);

test('an overtaking marker passes beside the owner without a jump', () => {
  const frames = Array.from({ length: 200 }, (_value, index) => spreadDots([80, 90 - index / 10]));
  const stepsU = frames.slice(1).map(([, member], index) => getDistanceU(member, frames[index][1]));
  expect(Math.max(...stepsU)).toBeLessThan(0.3);
  expect(Math.min(...frames.map(([owner, member]) => getDistanceU(owner, member)))).toBeGreaterThan(4);
});
