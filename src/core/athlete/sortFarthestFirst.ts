import type { AthleteFrame } from './AthleteFrame';

/** The order in which markers are drawn. Athletes behind the camera are left out. */
export function sortFarthestFirst(athletes: readonly AthleteFrame[]): AthleteFrame[] {
  return athletes
    .filter(({ point }) => point.depthM > 0)
    .sort((first, second) => second.point.depthM - first.point.depthM);
}
