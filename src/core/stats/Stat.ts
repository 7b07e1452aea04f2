import type { Units } from '../basics/units';
import type { Quantity } from '../language/formatQuantity';
import type { VideoMessageKey, VideoTranslator } from '../language/VideoTranslator';
import type { LiveValues } from './LiveValues';
import type { Summary } from './Summary';

export interface StatContext {
  readonly t: VideoTranslator;
  readonly units: Units;
}

/** A labelled quantity. */
export interface Figure extends Quantity {
  readonly label: string;
  /** A heart-rate zone, shown as a meter in place of the unit. */
  readonly zoneIndex?: number;
}

export interface StatFigures {
  readLive(live: LiveValues, context: StatContext, summary: Summary): Figure;
  /** Null when the stat has no total for this workout. */
  readTotal(summary: Pick<Summary, 'sport' | 'totals'>, context: StatContext): Figure | null;
}

export interface Stat {
  /** The label of its toggle. */
  readonly nameKey: VideoMessageKey;
  isAvailable(summary: Summary): boolean;
  /** Absent from a stat that is not a number: title, date and profile. */
  readonly figures?: StatFigures;
}
