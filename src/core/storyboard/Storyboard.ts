import type { ActivityClip } from '../athlete/AthleteFrame';
import type { Marker } from '../athlete/Marker';
import type { FlightInput } from '../camera/Flight';
import type { MapSpec } from '../maps/MapSpec';
import type { Soundtrack } from '../music/Soundtrack';
import type { OverlaySpec } from '../overlay/OverlaySpec';
import type { LineStyle } from '../route/LineStyle';

export interface StoryboardAthlete {
  readonly marker: Marker;
  readonly line: LineStyle;
  readonly activities: readonly ActivityClip[];
}

/** Plain JSON, and all that the engine ever learns about a workout. It holds no hidden position. */
export interface Storyboard extends FlightInput {
  /** One for each of `routes.paths`. */
  readonly athletes: readonly StoryboardAthlete[];
  readonly map: MapSpec;
  readonly overlay: OverlaySpec;
  readonly soundtrack: Soundtrack | null;
}
