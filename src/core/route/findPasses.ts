import { getAt, lerp } from '../basics/interpolation';
import { memoizePerObject } from '../basics/memoizePerObject';
import { RADIANS_PER_DEGREE, type Interval, type WorkoutS } from '../basics/units';
import { wrapLongitudeDeg } from '../geo/LatLon';
import type { PlanePoint } from '../geo/WorldSpace';
import type { Track } from '../workout/Track';
import { METRES_PER_DEGREE, type Circle } from './privacyZone';

const MAX_LEAF_LINKS = 24;

/** The bounding box of the points `firstIndex` to `lastIndex`. A leaf has no children. */
interface BoundsNode {
  readonly firstIndex: number;
  readonly lastIndex: number;
  readonly southDeg: number;
  readonly northDeg: number;
  readonly westDeg: number;
  readonly eastDeg: number;
  readonly children: readonly BoundsNode[];
}

function buildNode(track: Track, firstIndex: number, lastIndex: number): BoundsNode {
  if (lastIndex - firstIndex <= MAX_LEAF_LINKS) {
    const latitudes = track.latDeg.subarray(firstIndex, lastIndex + 1);
    const longitudes = track.lonDeg.subarray(firstIndex, lastIndex + 1);
    return {
      firstIndex,
      lastIndex,
      southDeg: Math.min(...latitudes),
      northDeg: Math.max(...latitudes),
      westDeg: Math.min(...longitudes),
      eastDeg: Math.max(...longitudes),
      children: [],
    };
  }
  const middleIndex = (firstIndex + lastIndex) >> 1;
  const left = buildNode(track, firstIndex, middleIndex);
  const right = buildNode(track, middleIndex, lastIndex);
  return {
    firstIndex,
    lastIndex,
    southDeg: Math.min(left.southDeg, right.southDeg),
    northDeg: Math.max(left.northDeg, right.northDeg),
    westDeg: Math.min(left.westDeg, right.westDeg),
    eastDeg: Math.max(left.eastDeg, right.eastDeg),
    children: [left, right],
  };
}

// A crew of twenty tests forty circles against twenty tracks in one edit, too many for a scan of every point.
const getBoundsTree = memoizePerObject((track: Track) => buildNode(track, 0, track.timeS.length - 1));

/** The fractions of the way from `from` to `to` that lie within `radiusM` of the origin; null when none do. */
function intersectLink(from: PlanePoint, to: PlanePoint, radiusM: number) {
  const stepXM = to.xM - from.xM;
  const stepYM = to.yM - from.yM;
  const squaredLength = stepXM * stepXM + stepYM * stepYM;
  const squaredClearance = from.xM * from.xM + from.yM * from.yM - radiusM * radiusM;
  if (squaredLength === 0) return squaredClearance < 0 ? { entry: 0, exit: 1 } : null;
  const nearest = -(from.xM * stepXM + from.yM * stepYM) / squaredLength;
  const squaredHalfChord = nearest * nearest - squaredClearance / squaredLength;
  if (squaredHalfChord <= 0) return null;
  const entry = Math.max(0, nearest - Math.sqrt(squaredHalfChord));
  const exit = Math.min(1, nearest + Math.sqrt(squaredHalfChord));
  return entry < exit ? { entry, exit } : null;
}

/**
 * The intervals, in order, during which `track` is inside the circle, including crossings between two points. Those
 * outside `range` may be omitted.
 */
export function findPasses(
  track: Track,
  { center, radiusM }: Circle,
  range: Interval<WorkoutS>,
): Interval<WorkoutS>[] {
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(center.latDeg * RADIANS_PER_DEGREE);
  // Two tracks near the date line may have been unwrapped to opposite sides of it.
  const firstLonDeg = getAt(track.lonDeg, 0);
  const centerLonDeg = firstLonDeg + wrapLongitudeDeg(center.lonDeg - firstLonDeg);
  const passes: { startS: WorkoutS; endS: WorkoutS }[] = [];

  const getPoint = (index: number): PlanePoint => ({
    xM: (getAt(track.lonDeg, index) - centerLonDeg) * metresPerLonDegree,
    yM: (getAt(track.latDeg, index) - center.latDeg) * METRES_PER_DEGREE,
  });

  function addPass(startS: WorkoutS, endS: WorkoutS): void {
    const previous = passes.at(-1);
    if (previous?.endS === startS) previous.endS = endS;
    else passes.push({ startS, endS });
  }

  function visitLeaf({ firstIndex, lastIndex }: BoundsNode): void {
    let from = getPoint(firstIndex);
    for (let index = firstIndex + 1; index <= lastIndex; index++) {
      const to = getPoint(index);
      const inside = intersectLink(from, to, radiusM);
      from = to;
      if (!inside) continue;
      const fromS = getAt(track.timeS, index - 1);
      const toS = getAt(track.timeS, index);
      addPass(lerp(fromS, toS, inside.entry), inside.exit === 1 ? toS : lerp(fromS, toS, inside.exit));
    }
  }

  function visitNode(node: BoundsNode): void {
    const westM = (node.westDeg - centerLonDeg) * metresPerLonDegree;
    const eastM = (node.eastDeg - centerLonDeg) * metresPerLonDegree;
    const southM = (node.southDeg - center.latDeg) * METRES_PER_DEGREE;
    const northM = (node.northDeg - center.latDeg) * METRES_PER_DEGREE;
    const nearestM = Math.hypot(Math.max(westM, -eastM, 0), Math.max(southM, -northM, 0));
    if (nearestM >= radiusM) return;
    const startS = getAt(track.timeS, node.firstIndex);
    const endS = getAt(track.timeS, node.lastIndex);
    if (endS <= range.startS || startS >= range.endS) return;
    const farthestM = Math.hypot(Math.max(-westM, eastM), Math.max(-southM, northM));
    if (farthestM < radiusM) addPass(startS, endS);
    else if (node.children.length === 0) visitLeaf(node);
    else node.children.forEach(visitNode);
  }

  visitNode(getBoundsTree(track));
  return passes;
}
