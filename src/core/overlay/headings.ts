import { formatDate } from '../language/formatTime';
import { isStatShown } from '../stats/stats';
import type { OverlaySpec } from './OverlaySpec';
import type { Stage } from './Stage';

export const LONG_DATE: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'long', day: 'numeric' };

/** Empty when the title is switched off. */
export function getShownTitle(spec: OverlaySpec): string {
  return isStatShown(spec, 'title') ? spec.summary.title.trim() : '';
}

/** Empty when the date is switched off or unknown. Only the weekday when the title holds the date already. */
export function getShownDate(spec: OverlaySpec, fields?: Intl.DateTimeFormatOptions): string {
  const { startAt } = spec.summary;
  if (!startAt || !isStatShown(spec, 'date')) return '';
  const isInTitle = getShownTitle(spec).includes(formatDate(startAt, spec.language));
  return formatDate(startAt, spec.language, isInTitle ? { weekday: 'long' } : fields);
}

export function joinWithDots(parts: readonly string[]): string {
  return parts.filter((part) => part !== '').join(' · ');
}

export function getSportName({ spec, t }: Pick<Stage, 'spec' | 't'>): string {
  return t(`sport.${spec.summary.sport}`);
}

/** The sport and the date, in capitals. A title that starts with the sport is not echoed. */
export function getKicker(stage: Stage): string {
  const sport = getSportName(stage);
  const date = getShownDate(stage.spec);
  const isRepeated = date !== '' && getShownTitle(stage.spec).startsWith(sport);
  return joinWithDots([isRepeated ? '' : sport, date]).toUpperCase();
}

export function getRaceTitle(spec: OverlaySpec): string {
  return spec.race.name.trim() || getShownTitle(spec);
}

/** Joins a date inside `title` with no-break spaces, so that a default title wraps between the sport and the date. */
export function preventDateWrap({ summary, language }: OverlaySpec, title: string): string {
  const date = summary.startAt ? formatDate(summary.startAt, language) : '';
  return title.replace(date, date.replace(/ /g, '\u00A0'));
}
