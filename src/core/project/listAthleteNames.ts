import type { Translator } from '../language/Translator';
import type { Project } from './Project';

/** The owner's name and then each member's, with a default for whoever has none. */
export function listAthleteNames({ ownerName, crew }: Project, t: Translator): string[] {
  return [
    ownerName.trim() || t('route.crew.me'),
    ...crew.map(({ name }, index) => name.trim() || t('route.crew.defaultName', { number: index + 1 })),
  ];
}
