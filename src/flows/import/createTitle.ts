import { wrapLongitudeDeg } from '../../core/geo/LatLon';
import { formatDate } from '../../core/language/formatTime';
import type { Language } from '../../core/language/Language';
import { createTranslator } from '../../core/language/Translator';
import { getPosition } from '../../core/workout/buildPath';
import type { Workout } from '../../core/workout/Workout';
import type { TitleSource } from '../../ports/TitleSource';

/** The title source's title, else the sport and the local date. */
export function createTitle(
  { track, sport, startAt }: Workout,
  language: Language,
  titleSource?: TitleSource,
): string {
  const { latDeg, lonDeg } = getPosition(track, 0);
  const title = titleSource?.findTitle({ latDeg, lonDeg: wrapLongitudeDeg(lonDeg) }, sport, language);
  if (title) return title;
  const t = createTranslator(language);
  const sportName = t(`sport.${sport}`);
  return startAt
    ? t('import.defaultTitle', { sport: sportName, date: formatDate(startAt, language) })
    : sportName;
}
