import type { Ground } from '../geo/Ground';
import type { Outline } from './createOutline';
import type { FlightInput } from './Flight';
import type { Scale } from './planScale';
import type { SubjectKnot } from './sampleSubject';

/** What every stage of flight planning reads. */
export interface FlightContext extends FlightInput, Scale {
  readonly ground: Ground;
  readonly subject: readonly SubjectKnot[];
  readonly outline: Outline;
}
