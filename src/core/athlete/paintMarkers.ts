import type { VideoS } from '../basics/units';
import type { Pen } from '../overlay/Pen';
import type { AthleteFrame } from './AthleteFrame';

// SKELETON
/** Paints every marker except the 3D avatars, which the scene draws. `athleteCount` includes hidden athletes. */
export function paintMarkers(
  pen: Pen,
  athletes: readonly AthleteFrame[],
  _athleteCount: number,
  _videoS: VideoS,
): void {
  for (const { point, marker } of athletes) {
    pen.drawEllipse(point, 1.8, 1.8, { fill: marker.color, stroke: '#FFFFFF', strokeWidthU: 0.7 });
  }
}
