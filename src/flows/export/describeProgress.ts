import { SECONDS_PER_MINUTE } from '../../core/basics/units';
import type { Translator } from '../../core/language/Translator';

const SECONDS_STEP = 5;

/** Rounded down, so that 100 means finished. */
export function getWholePercent(progress: number): number {
  return Math.floor(100 * progress);
}

/** Coarse enough not to flicker as the estimate moves. */
export function describeTimeLeft(remainingS: number | null, t: Translator): string {
  if (remainingS === null) return t('export.progress.preparing');
  const roundedS = SECONDS_STEP * Math.max(1, Math.ceil(remainingS / SECONDS_STEP));
  return roundedS < SECONDS_PER_MINUTE
    ? t('export.progress.secondsLeft', { count: roundedS })
    : t('export.progress.minutesLeft', { count: Math.round(roundedS / SECONDS_PER_MINUTE) });
}
