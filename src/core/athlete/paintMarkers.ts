import type { VideoS } from '../basics/units';
import type { Pen } from '../overlay/Pen';
import type { AthleteFrame } from './AthleteFrame';
import type { MarkerKind } from './Marker';
import { paintArrow } from './markers/paintArrow';
import { paintCartoonMarker } from './markers/paintCartoonMarker';
import { paintDot } from './markers/paintDot';
import { paintPhotoBadge, paintSportIcon } from './markers/paintPins';
import { sortFarthestFirst } from './sortFarthestFirst';

/** Draws about the athlete's ground point. */
type MarkerPainter = (pen: Pen, athlete: AthleteFrame, videoS: VideoS) => void;

const MARKER_PAINTERS: Readonly<Record<MarkerKind, MarkerPainter | null>> = {
  dot: paintDot,
  icon: paintSportIcon,
  arrow: paintArrow,
  photo: paintPhotoBadge,
  avatar2d: paintCartoonMarker,
  avatar3d: null,
};

/** Paints every marker except the 3D avatars, which the scene draws. */
export function paintMarkers(pen: Pen, athletes: readonly AthleteFrame[], videoS: VideoS): void {
  for (const athlete of sortFarthestFirst(athletes)) {
    const paintMarker = MARKER_PAINTERS[athlete.marker.kind];
    if (!paintMarker) continue;
    pen.withOpacity(athlete.opacity, () => {
      pen.withTransform({ origin: athlete.point, scale: athlete.scale }, () =>
        paintMarker(pen, athlete, videoS),
      );
    });
  }
}
