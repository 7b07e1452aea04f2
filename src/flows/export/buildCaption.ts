import type { Units } from '../../core/basics/units';
import {
  formatDistance,
  formatHeight,
  formatPace,
  formatSpeed,
  formatSwimPace,
  joinQuantity,
  type Quantity,
} from '../../core/language/formatQuantity';
import { formatDuration } from '../../core/language/formatTime';
import { createTranslator, type Translator } from '../../core/language/Translator';
import type { OverlaySpec } from '../../core/overlay/OverlaySpec';
import type { StatId } from '../../core/stats/StatId';
import type { Sport } from '../../core/workout/Workout';

const SPORT_EMOJI: Readonly<Record<Sport, string>> = {
  run: '🏃',
  ride: '🚴',
  walk: '🥾',
  swim: '🏊',
  multi: '🏅',
};

/** An average over several sports means nothing, so a multisport workout has none. */
function formatAverageSpeed(speedMps: number, sport: Sport, units: Units, t: Translator): Quantity | null {
  if (sport === 'multi') return null;
  if (sport === 'swim') return formatSwimPace(speedMps, t);
  return sport === 'ride' ? formatSpeed(speedMps, units, t) : formatPace(speedMps, units, t);
}

/** A post's text, in the video's language and units. It holds no figure that the user has hidden in the video. */
export function buildCaption({ summary, statIds, language, units, themeId, race }: OverlaySpec): string {
  const t = createTranslator(language);
  const { sport, totals } = summary;
  const isRace = themeId === 'finisher';
  const title = (isRace && race.name) || summary.title;
  const timeS = (isRace ? race.finishTimeS : null) ?? totals.elapsedS;
  const speed = totals.averageSpeedMps ? formatAverageSpeed(totals.averageSpeedMps, sport, units, t) : null;
  const ascent = totals.ascentM ? formatHeight(totals.ascentM, units, t) : null;

  const figures: [StatId, string | null][] = [
    ['distance', joinQuantity(formatDistance(totals.distanceM, units, t))],
    ['time', timeS === null ? null : formatDuration(timeS)],
    ['pace', speed && joinQuantity(speed)],
    ['elevation', ascent && `↑ ${joinQuantity(ascent)}`],
  ];
  const figureLine = figures
    .flatMap(([statId, text]) => (text && statIds.includes(statId) ? [text] : []))
    .join(' · ');
  const heading = statIds.includes('title') ? title : t(`sport.${sport}`);
  return [`${heading} ${SPORT_EMOJI[sport]}`, figureLine, t(`export.caption.tags.${sport}`)]
    .filter(Boolean)
    .join('\n');
}
