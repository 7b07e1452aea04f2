import { getAt, interpolateSeries } from '../../src/core/basics/interpolation';
import type { CameraPose } from '../../src/core/geo/CameraPose';
import { wrapLongitudeDeg } from '../../src/core/geo/LatLon';
import { createWorldSpace, RELIEF_EXAGGERATION, type PlanePoint } from '../../src/core/geo/WorldSpace';
import { getCardText } from '../../src/core/overlay/getCardText';
import type { RoutePath } from '../../src/core/route/RouteSet';
import { computeFrame } from '../../src/core/storyboard/computeFrame';
import type { Storyboard } from '../../src/core/storyboard/Storyboard';
import { LINK } from '../../src/core/workout/Track';

/** The plan gives athletes no altitude, so their frames need no terrain. */
const FLAT_GROUND = { getHeightM: () => 0 };

function splitIntoStretches(path: RoutePath): PlanePoint[][] {
  const stretches: PlanePoint[][] = [];
  path.link.forEach((link, index) => {
    if (index === 0 || link === LINK.none) stretches.push([]);
    stretches.at(-1)?.push({ xM: getAt(path.xM, index), yM: getAt(path.yM, index) });
  });
  return stretches.filter((points) => points.length > 1);
}

/** The output of `render --plan`. `poses` holds one camera pose for each frame. */
export function describePlan(storyboard: Storyboard, poses: readonly CameraPose[], fps: number) {
  const { routes, timeline, overlay } = storyboard;
  const world = createWorldSpace(routes.origin);
  const toCoordinates = (point: PlanePoint) => {
    const { latDeg, lonDeg } = world.toLatLon(point);
    return [latDeg, wrapLongitudeDeg(lonDeg)];
  };

  return {
    durationS: timeline.durationS,
    introS: timeline.introS,
    outroS: timeline.outroS,
    fps,
    lines: routes.paths.flatMap(splitIntoStretches).map((points) => points.map(toCoordinates)),
    cards: timeline.cards.map((card) => ({
      kind: card.kind,
      startS: card.startS,
      endS: card.endS,
      text: getCardText(card, overlay),
    })),
    frames: poses.map((pose, index) => {
      const frame = computeFrame(storyboard, { getPose: () => pose }, FLAT_GROUND, index / fps);
      const followed = frame.athletes.find(
        ({ athleteIndex }) => athleteIndex === frame.overlay.followedIndex,
      );
      return {
        eye: [...toCoordinates(pose.eye), pose.eye.zM / RELIEF_EXAGGERATION],
        headingDeg: ((pose.headingDeg % 360) + 360) % 360,
        athlete: followed ? toCoordinates(followed.position) : null,
        distanceM: interpolateSeries(routes.series.timeS, routes.series.distanceM, frame.workoutS),
      };
    }),
  };
}
