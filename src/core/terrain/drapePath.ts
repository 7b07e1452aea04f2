import { getAt, lerp } from '../basics/interpolation';
import type { WorkoutS } from '../basics/units';
import type { WorldPoint } from '../geo/WorldSpace';
import type { RoutePath } from '../route/RouteSet';
import { LINK } from '../workout/Track';
import type { Terrain } from './createTerrain';

export interface LineVertex extends WorldPoint {
  readonly workoutS: WorkoutS;
}

/** An unbroken piece of line on the ground, as a binary tree of spans that a renderer refines only as far as it must. */
export interface LineSpan {
  readonly start: LineVertex;
  readonly end: LineVertex;
  /** An upper bound on the distance from the true line to the chord, comparing points of equal time. */
  readonly errorM: number;
  readonly lengthM: number;
  readonly halves: readonly [LineSpan, LineSpan] | null;
}

/** Bounds the vertices that are added to follow the ground between a path's own points. */
const MAX_ADDED_VERTICES = 3000;
/** A dash and its space are each about this fraction of the path's length. */
const DASH_RATIO = 1 / 350;

export function interpolateVertex(start: LineVertex, end: LineVertex, workoutS: WorkoutS): LineVertex {
  const fraction = (workoutS - start.workoutS) / (end.workoutS - start.workoutS);
  return {
    xM: lerp(start.xM, end.xM, fraction),
    yM: lerp(start.yM, end.yM, fraction),
    zM: lerp(start.zM, end.zM, fraction),
    workoutS,
  };
}

function getSeparationM(first: WorldPoint, second: WorldPoint): number {
  return Math.sqrt((first.xM - second.xM) ** 2 + (first.yM - second.yM) ** 2 + (first.zM - second.zM) ** 2);
}

function buildSpan(vertices: readonly LineVertex[], firstIndex: number, lastIndex: number): LineSpan {
  const start = getAt(vertices, firstIndex);
  const end = getAt(vertices, lastIndex);
  const lengthM = getSeparationM(start, end);
  if (lastIndex - firstIndex === 1) return { start, end, errorM: 0, lengthM, halves: null };

  const middleIndex = (firstIndex + lastIndex) >> 1;
  const middle = getAt(vertices, middleIndex);
  const halves = [
    buildSpan(vertices, firstIndex, middleIndex),
    buildSpan(vertices, middleIndex, lastIndex),
  ] as const;
  const middleErrorM = getSeparationM(middle, interpolateVertex(start, end, middle.workoutS));
  return { start, end, errorM: middleErrorM + Math.max(halves[0].errorM, halves[1].errorM), lengthM, halves };
}

/** Lays a path on the terrain. A GPS gap becomes dashes; a jump or a hidden stretch is left out. */
export function drapePath(path: RoutePath, terrain: Terrain): LineSpan[] {
  const points = path.timeS.map((workoutS, index): LineVertex => ({
    xM: getAt(path.xM, index),
    yM: getAt(path.yM, index),
    zM: 0,
    workoutS,
  }));
  const links = points
    .slice(1)
    .map((end, index) => ({ start: getAt(points, index), end, kind: path.link[index + 1] }))
    .filter(({ kind }) => kind !== LINK.none);
  const totalLengthM = links.reduce((sumM, { start, end }) => sumM + getSeparationM(start, end), 0);
  const spacingM = Math.max(terrain.resolutionM, totalLengthM / MAX_ADDED_VERTICES);
  const dashLengthM = Math.max(1, totalLengthM * DASH_RATIO);
  const polylines: LineVertex[][] = [];

  const toGroundVertex = ({ xM, yM, workoutS }: LineVertex): LineVertex => ({
    xM,
    yM,
    zM: terrain.getHeightM(xM, yM),
    workoutS,
  });
  const getPartway = (start: LineVertex, end: LineVertex, fraction: number) =>
    fraction === 1 ? end : interpolateVertex(start, end, lerp(start.workoutS, end.workoutS, fraction));

  function appendLine(start: LineVertex, end: LineVertex) {
    if (polylines.at(-1)?.at(-1)?.workoutS !== start.workoutS) polylines.push([toGroundVertex(start)]);
    const stepCount = Math.max(1, Math.round(getSeparationM(start, end) / spacingM));
    for (let step = 1; step <= stepCount; step++)
      polylines.at(-1)?.push(toGroundVertex(getPartway(start, end, step / stepCount)));
  }

  for (const { start, end, kind } of links) {
    // An odd number of parts starts and ends with a dash.
    const partCount =
      kind === LINK.gap ? 2 * Math.round(getSeparationM(start, end) / dashLengthM / 2) + 1 : 1;
    for (let part = 0; part < partCount; part += 2) {
      appendLine(getPartway(start, end, part / partCount), getPartway(start, end, (part + 1) / partCount));
    }
  }
  return polylines.map((vertices) => buildSpan(vertices, 0, vertices.length - 1));
}
