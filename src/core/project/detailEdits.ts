import { toSingleLine } from '../basics/toSingleLine';
import type { LegSport } from '../workout/Workout';
import type { ProjectEdit } from './Project';

export const MAX_TITLE_LENGTH = 80;

/** A blank `text` leaves the title as it is. */
export function setTitle(text: string): ProjectEdit {
  const title = toSingleLine(text, MAX_TITLE_LENGTH);
  return (project) => (title === '' ? project : { ...project, title });
}

export function setSport(sport: LegSport): ProjectEdit {
  return (project) => ({ ...project, sport, segments: null });
}
