import type { LatLon } from '../core/geo/LatLon';
import type { Language } from '../core/language/Language';
import type { Sport } from '../core/workout/Workout';

export interface TitleSource {
  /** A title such as "Riverside run"; null when no known place is near. `start` must not leave the device. */
  findTitle(start: LatLon, sport: Sport, language: Language): string | null;
}
