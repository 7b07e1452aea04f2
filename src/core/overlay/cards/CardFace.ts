import type { Size } from '../../basics/frameGeometry';
import type { Drawing } from '../Drawing';

/** The content of a card, laid out with its top left corner at the origin. */
export interface CardFace {
  readonly size: Size;
  readonly draw: Drawing;
}
