import type { Box } from '../basics/frameGeometry';

/** The parts of the frame that the overlay leaves free for the camera to compose in. */
export interface Framing {
  /** Holds the whole route in frame 0. */
  readonly introRoute: Box;
  /** Holds the followed athlete's ground point throughout the travel phase. */
  readonly athlete: Box;
  /** Holds the whole route under the summary. */
  readonly outroRoute: Box;
  /** How far the tallest marker extends above its ground point in frame 0 and under the summary. */
  readonly markerHeightU: number;
}
