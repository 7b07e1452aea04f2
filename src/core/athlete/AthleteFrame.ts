import type { VideoS } from '../basics/units';
import type { ProjectedPoint } from '../geo/CameraPose';
import type { WorldPoint } from '../geo/WorldSpace';
import type { LegSport } from '../workout/Workout';
import type { Marker } from './Marker';

/** What an athlete does from `startS` until the next clip starts. */
export interface ActivityClip {
  readonly startS: VideoS;
  readonly action: 'move' | 'stand' | 'celebrate';
  readonly sport: LegSport;
}

/** One visible athlete in one frame. Heading, gradient and turn rate are smoothed over video time. */
export interface AthleteFrame {
  readonly athleteIndex: number;
  readonly marker: Marker;
  /** For the whole video, in order; the first starts at 0. */
  readonly activities: readonly ActivityClip[];
  /** On the ground. */
  readonly position: WorldPoint;
  readonly point: ProjectedPoint;
  /** Multiplies the marker's size. */
  readonly scale: number;
  /** Direction of travel, clockwise from north. */
  readonly headingDeg: number;
  /** Direction of travel, clockwise from the top of the frame. */
  readonly screenHeadingDeg: number;
  /** Where an avatar faces: 0 is away from the viewer, 90 to the viewer's right. */
  readonly yawDeg: number;
  /** Rise over run of the drawn ground. */
  readonly gradient: number;
  /** Positive to the right, per video second. */
  readonly turnRateDegPerS: number;
  /** Falls to 0 at the edges of a hidden stretch. */
  readonly opacity: number;
}
