import { getDistanceM, type LatLon } from '../../src/core/geo/LatLon';
import { createWorldSpace } from '../../src/core/geo/WorldSpace';
import type { Card } from '../../src/core/overlay/Card';
import type { Storyboard } from '../../src/core/storyboard/Storyboard';
import { LINK } from '../../src/core/workout/Track';
import type { Workout } from '../../src/core/workout/Workout';

export function getTrueEnds({ track }: Workout): { start: LatLon; finish: LatLon } {
  const getPosition = (index: number) => ({
    latDeg: track.latDeg.at(index)!,
    lonDeg: track.lonDeg.at(index)!,
  });
  return { start: getPosition(0), finish: getPosition(-1) };
}

/** How far the ends of the owner's drawn line lie from the true ends, in a straight line. */
export function measureEndGapsM({ routes }: Storyboard, workout: Workout) {
  const { xM, yM } = routes.paths[0]!;
  const space = createWorldSpace(routes.origin);
  const { start, finish } = getTrueEnds(workout);
  return {
    startM: getDistanceM(start, space.toLatLon({ xM: xM[0]!, yM: yM[0]! })),
    finishM: getDistanceM(finish, space.toLatLon({ xM: xM.at(-1)!, yM: yM.at(-1)! })),
  };
}

/** The distance from `position` to the nearest drawn link of any athlete. */
export function measureClearanceM({ routes }: Storyboard, position: LatLon): number {
  const target = createWorldSpace(routes.origin).toPlane(position);
  const distancesM = routes.paths.flatMap(({ xM, yM, link }) =>
    link.flatMap((kind, index) => {
      if (kind === LINK.none) return [];
      const [fromX, fromY] = [xM[index - 1]! - target.xM, yM[index - 1]! - target.yM];
      const [stepX, stepY] = [xM[index]! - xM[index - 1]!, yM[index]! - yM[index - 1]!];
      const fraction = Math.min(
        1,
        Math.max(0, -(fromX * stepX + fromY * stepY) / (stepX ** 2 + stepY ** 2 || 1)),
      );
      return Math.hypot(fromX + fraction * stepX, fromY + fraction * stepY);
    }),
  );
  return Math.min(...distancesM);
}

export function listCards<Kind extends Card['kind']>({ timeline }: Storyboard, ...kinds: Kind[]) {
  return timeline.cards.filter((card): card is Card & { kind: Kind } => kinds.includes(card.kind as Kind));
}
