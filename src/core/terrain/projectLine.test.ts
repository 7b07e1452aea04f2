import { expect, test } from 'vitest';
import { buildPath, buildTerrain } from '../../../test/builders/buildTerrain';
import { getFrameSize } from '../basics/frameGeometry';
import { interpolateSeries } from '../basics/interpolation';
import { createProjector } from '../geo/CameraPose';
import { LINK } from '../workout/Track';
import { drapePath } from './drapePath';
import { projectLine } from './projectLine';

const FRAME = getFrameSize('1:1');
const POSE = {
  eye: { xM: 0, yM: -2000, zM: 2600 },
  headingDeg: 0,
  pitchDeg: 45,
  verticalFovDeg: 60,
  focusDistanceM: 2800,
};
const ALL_TIME = { startS: -Infinity, endS: Infinity };
const STRAIGHT_POINTS = [
  [-600, 0],
  [-200, 0],
  [200, 0],
  [600, 0],
];
const terrain = buildTerrain((xM) => 500 + 80 * Math.sin(xM / 150));

const projectPath = (path, interval = ALL_TIME) =>
  projectLine(drapePath(path, terrain), interval, POSE, FRAME);
const listIntervals = (polylines) =>
  polylines.map((polyline) => [polyline[0].workoutS, polyline.at(-1).workoutS]);

test('a simplified line stays on the ground under a winding path', () => {
  const points = Array.from({ length: 2000 }, (_, index) => [300 * Math.sin(index / 50), index / 2 - 500]);
  const [polyline] = projectPath(buildPath(points));
  const timesS = polyline.map((vertex) => vertex.workoutS);
  const [xsU, ysU] = ['xU', 'yU'].map((axis) => polyline.map((vertex) => vertex.point[axis]));
  const project = createProjector(POSE, FRAME);
  const errorsU = points.map(([xM, yM], timeS) => {
    const expected = project({ xM, yM, zM: terrain.getHeightM(xM, yM) });
    return Math.hypot(
      interpolateSeries(timesS, xsU, timeS) - expected.xU,
      interpolateSeries(timesS, ysU, timeS) - expected.yU,
    );
  });
  expect(polyline.length).toBeLessThan(points.length / 4);
  expect(Math.max(...errorsU)).toBeLessThan(0.12);
});

test('the line ends exactly at the end of the interval', () => {
  expect(listIntervals(projectPath(buildPath(STRAIGHT_POINTS), { startS: -Infinity, endS: 1.234 }))).toEqual([
    [0, 1.234],
  ]);
});

test('nothing is drawn across a jump', () => {
  expect(listIntervals(projectPath(buildPath(STRAIGHT_POINTS, { 2: LINK.none })))).toEqual([
    [0, 1],
    [2, 3],
  ]);
});

test('a GPS gap is dashed over half of its length', () => {
  const intervals = listIntervals(projectPath(buildPath(STRAIGHT_POINTS, { 2: LINK.gap })));
  expect(intervals.length).toBeGreaterThan(10);
  expect(intervals.reduce((sumS, [startS, endS]) => sumS + endS - startS, 0)).toBeCloseTo(2.5, 1);
});

test('the part of a path behind the eye is left out', () => {
  const vertices = projectPath(
    buildPath([
      [0, -9000],
      [0, 500],
    ]),
  ).flat();
  expect(vertices.at(-1).workoutS).toBe(1);
  expect(Math.min(...vertices.map((vertex) => vertex.point.depthM))).toBeGreaterThan(0);
});
