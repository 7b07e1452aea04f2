import type { Drawing } from '../overlay/Drawing';
import type { OverlaySpec } from '../overlay/OverlaySpec';
import type { Stage, Typography } from '../overlay/Stage';
import type { Regions } from './regions';

/** The intro or the outro of a theme. */
interface TitleSequence {
  /** Divides the frame. It gets no font metrics, because the app needs the route's region to plan the camera. */
  layOut(spec: OverlaySpec): Regions;
  /** An intro starts settled and plays backwards; an outro plays forwards and then holds. */
  createDrawing(stage: Stage, regions: Regions): Drawing;
}

export interface Theme {
  readonly typography: Typography;
  readonly intro: TitleSequence;
  readonly outro: TitleSequence;
}
