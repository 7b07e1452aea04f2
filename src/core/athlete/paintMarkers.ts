import type { VideoS } from '../basics/units';
import type { Pen } from '../overlay/Pen';
import type { AthleteFrame } from './AthleteFrame';
import { getMarkerScale } from './Marker';
import { paintDot } from './markers/paintDot';

/** Paints every marker except the 3D avatars, which the scene draws. `athleteCount` includes hidden athletes. */
export function paintMarkers(
  pen: Pen,
  athletes: readonly AthleteFrame[],
  athleteCount: number,
  videoS: VideoS,
): void {
  const scale = getMarkerScale(athleteCount);
  const farthestFirst = athletes
    .filter(({ point }) => point.depthM > 0)
    .sort((first, second) => second.point.depthM - first.point.depthM);
  for (const athlete of farthestFirst) {
    pen.withOpacity(athlete.opacity, () => {
      pen.withTransform({ origin: athlete.point, scale }, () => paintDot(pen, athlete, videoS));
    });
  }
}
