import type { Point } from '../basics/frameGeometry';
import type { VideoS } from '../basics/units';
import type { LiveValues } from '../stats/LiveValues';
import type { Card } from './Card';

export interface VideoPhases {
  readonly durationS: VideoS;
  readonly introS: number;
  readonly outroS: number;
}

export interface ProjectedCard {
  readonly card: Card;
  /** The anchor in frame coordinates, possibly off screen; null without an anchor or behind the eye. */
  readonly point: Point | null;
}

export interface Standing {
  readonly athleteIndex: number;
  /** Distance behind the leader along the owner's route. */
  readonly gapM: number;
}

export interface CrewSample {
  /** The leader first; empty without a crew. */
  readonly standings: readonly Standing[];
  readonly followedIndex: number;
  readonly athletePoints: readonly (Point | null)[];
}

/** The order of the standings and of the name tags is sampled twice a second, and eased from sample to sample. */
export interface CrewFrame {
  readonly previous: CrewSample;
  readonly current: CrewSample;
  /** From 0 at `previous` to 1 at `current`. */
  readonly progress: number;
}

/** What the 2D painters need to know of one frame. */
export interface OverlayFrame {
  readonly videoS: VideoS;
  readonly phases: VideoPhases;
  readonly live: LiveValues;
  /** Every card of the video, showing or not, so that pins can stand before and after their cards. */
  readonly cards: readonly ProjectedCard[];
  /** Each athlete's ground point in frame coordinates; null while hidden. */
  readonly athletePoints: readonly (Point | null)[];
  /** How far each athlete's marker extends above its ground point. */
  readonly markerHeightsU: readonly number[];
  readonly followedIndex: number;
  /**
   * The followed athlete's ground points at the start, middle and end of the card that is showing, so that the card
   * can hold one position clear of the athlete. Empty when no card is showing.
   */
  readonly cardAthletePoints: readonly Point[];
  readonly crew: CrewFrame;
}
