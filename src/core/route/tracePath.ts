import { getAt } from '../basics/interpolation';
import { roundToDecimals } from '../basics/roundToDecimals';
import type { WorkoutS } from '../basics/units';
import type { PlanePoint, WorldSpace } from '../geo/WorldSpace';
import { LINK } from '../workout/Track';
import type { Stretch } from './extractStretches';
import type { RoutePath } from './RouteSet';

/** During a stop, smaller moves are GPS wander. */
const WANDER_M = 30;
/** Smoothing moves no point further than this, so it removes jitter and leaves hairpins. */
const MAX_SMOOTHING_M = 1.2;
const MIN_TOLERANCE_M = 0.5;
const MAX_TOLERANCE_M = 1000;
const MIN_TOLERANCE_GROWTH = 1.5;

interface Vertex extends PlanePoint {
  readonly timeS: WorkoutS;
  readonly followsGap: boolean;
}

function projectStretch(stretch: Stretch, { origin, worldSizeM }: WorldSpace): Vertex[] {
  // The whole part of the difference is the number of times that the track was unwrapped across the date line.
  const originX = origin.x + Math.round(getAt(stretch, 0).x - origin.x);
  const vertices: Vertex[] = [];
  let previous: Vertex | undefined;
  for (const { timeS, x, y, followsGap, isStopped } of stretch) {
    const xM = (x - originX) * worldSizeM;
    const yM = (origin.y - y) * worldSizeM;
    if (isStopped && previous && Math.hypot(xM - previous.xM, yM - previous.yM) < WANDER_M) continue;
    previous = { timeS, xM, yM, followsGap };
    vertices.push(previous);
  }
  return vertices;
}

/** Moves each vertex halfway towards where its neighbours imply that the athlete was at its time. */
function smoothVertices(vertices: readonly Vertex[]): Vertex[] {
  return vertices.map((vertex, index) => {
    const before = index > 0 ? vertices[index - 1] : undefined;
    const after = vertices[index + 1];
    if (!before || !after) return vertex;
    const fraction = (vertex.timeS - before.timeS) / (after.timeS - before.timeS);
    const eastM = before.xM + (after.xM - before.xM) * fraction - vertex.xM;
    const northM = before.yM + (after.yM - before.yM) * fraction - vertex.yM;
    const weight = Math.min(0.5, MAX_SMOOTHING_M / Math.sqrt(eastM * eastM + northM * northM));
    const { timeS, xM, yM, followsGap } = vertex;
    return { timeS, xM: xM + eastM * weight, yM: yM + northM * weight, followsGap };
  });
}

/**
 * The swinging-door algorithm on both axes: one pass, after which the position at any time is within `toleranceM` on
 * each axis. A link is extended for as long as its velocity stays within what every skipped vertex allows.
 */
function simplifyVertices(vertices: readonly Vertex[], toleranceM: number): Vertex[] {
  const kept = [getAt(vertices, 0)];
  let index = 1;
  while (index < vertices.length) {
    const anchor = getAt(vertices, index - 1);
    const { followsGap } = getAt(vertices, index);
    let minEastMps = -Infinity;
    let maxEastMps = Infinity;
    let minNorthMps = -Infinity;
    let maxNorthMps = Infinity;
    for (let vertex = vertices[index]; vertex?.followsGap === followsGap; vertex = vertices[++index]) {
      const elapsedS = vertex.timeS - anchor.timeS;
      const eastMps = (vertex.xM - anchor.xM) / elapsedS;
      const northMps = (vertex.yM - anchor.yM) / elapsedS;
      if (eastMps < minEastMps || eastMps > maxEastMps || northMps < minNorthMps || northMps > maxNorthMps)
        break;
      const toleranceMps = toleranceM / elapsedS;
      minEastMps = Math.max(minEastMps, eastMps - toleranceMps);
      maxEastMps = Math.min(maxEastMps, eastMps + toleranceMps);
      minNorthMps = Math.max(minNorthMps, northMps - toleranceMps);
      maxNorthMps = Math.min(maxNorthMps, northMps + toleranceMps);
    }
    kept.push(getAt(vertices, index - 1));
  }
  return kept;
}

function simplifyToBudget(lines: readonly Vertex[][], maxPointCount: number, toleranceM: number): Vertex[][] {
  const simplified = lines.map((vertices) => simplifyVertices(vertices, toleranceM));
  const pointCount = simplified.reduce((sum, vertices) => sum + vertices.length, 0);
  // The ends of stretches and of gaps remain at any tolerance.
  if (pointCount <= maxPointCount || toleranceM > MAX_TOLERANCE_M) return simplified;
  const growth = Math.max(MIN_TOLERANCE_GROWTH, (pointCount / maxPointCount) ** 2);
  return simplifyToBudget(simplified, maxPointCount, toleranceM * growth);
}

/** Smooths and simplifies `stretches` into one path, with `offsetS` added to its times. */
export function tracePath(
  stretches: readonly Stretch[],
  space: WorldSpace,
  { maxPointCount, offsetS }: { readonly maxPointCount: number | null; readonly offsetS: number },
): RoutePath {
  const projected = stretches.map((stretch) => projectStretch(stretch, space));
  const lines =
    maxPointCount === null
      ? projected
      : simplifyToBudget(projected.map(smoothVertices), maxPointCount, MIN_TOLERANCE_M);
  const vertices = lines.flat();
  const getLink = ({ followsGap }: Vertex, index: number) => {
    if (index === 0) return LINK.none;
    return followsGap ? LINK.gap : LINK.solid;
  };
  return {
    timeS: vertices.map(({ timeS }) => roundToDecimals(timeS + offsetS, 3)),
    xM: vertices.map(({ xM }) => roundToDecimals(xM, 1)),
    yM: vertices.map(({ yM }) => roundToDecimals(yM, 1)),
    link: lines.flatMap((line) => line.map(getLink)),
  };
}
