import { formatDate } from '../language/formatTime';
import { isStatShown } from '../stats/stats';
import type { OverlaySpec } from './OverlaySpec';
import type { Stage } from './Stage';

export const LONG_DATE: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'long', day: 'numeric' };

/** Empty when the title is switched off. */
export function getShownTitle(spec: OverlaySpec): string {
  return isStatShown(spec, 'title') ? spec.summary.title.trim() : '';
}

/** Empty when the date is switched off or unknown. */
export function getShownDate(spec: OverlaySpec, fields?: Intl.DateTimeFormatOptions): string {
  const { startAt } = spec.summary;
  return startAt && isStatShown(spec, 'date') ? formatDate(startAt, spec.language, fields) : '';
}

export function joinWithDots(parts: readonly string[]): string {
  return parts.filter((part) => part !== '').join(' · ');
}

export function getSportName({ spec, t }: Pick<Stage, 'spec' | 't'>): string {
  return t(`sport.${spec.summary.sport}`);
}

/** The sport and the date, in capitals. */
export function getKicker(stage: Stage): string {
  return joinWithDots([getSportName(stage), getShownDate(stage.spec)]).toUpperCase();
}

export function getRaceTitle(spec: OverlaySpec): string {
  return spec.race.name.trim() || getShownTitle(spec);
}
