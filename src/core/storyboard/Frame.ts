import type { AthleteFrame } from '../athlete/AthleteFrame';
import type { VideoS, WorkoutS } from '../basics/units';
import type { CameraPose } from '../geo/CameraPose';
import type { OverlayFrame } from '../overlay/OverlayFrame';

/** Everything on screen at one video time. */
export interface Frame {
  readonly videoS: VideoS;
  readonly workoutS: WorkoutS;
  readonly pose: CameraPose;
  /** The visible athletes only. */
  readonly athletes: readonly AthleteFrame[];
  readonly overlay: OverlayFrame;
}
