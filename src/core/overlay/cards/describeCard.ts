import { formatNumber } from '../../language/formatNumber';
import { formatDistance, formatHeight, joinQuantity } from '../../language/formatQuantity';
import { formatDuration } from '../../language/formatTime';
import { formatSportDistance } from '../../stats/distance';
import { formatSportSpeed } from '../../stats/pace';
import type { Figure, StatContext } from '../../stats/Stat';
import type { SegmentSummary } from '../../stats/Summary';
import type { CardContent } from '../Card';
import { joinWithDots } from '../headings';

/** A card that shows one figure. */
export type CalloutContent = Exclude<CardContent, { kind: 'photo' | 'crew' }>;

interface CardDescription extends Figure {
  /** A small second line. */
  readonly detail?: string;
}

export function getSegmentName({ name, kind, sport }: SegmentSummary, { t }: StatContext): string {
  return name ?? (sport === null ? kind : t(`sport.${sport}`));
}

function describeLeg(leg: SegmentSummary, context: StatContext): CardDescription {
  const { distanceM, elapsedS, averageSpeedMps } = leg.totals;
  const label = getSegmentName(leg, context);
  const duration = elapsedS === null ? '' : formatDuration(elapsedS);
  if (distanceM === 0) return { label, value: duration, unit: '' };
  const pace =
    averageSpeedMps && leg.sport ? joinQuantity(formatSportSpeed(averageSpeedMps, leg.sport, context)) : '';
  return {
    label,
    ...formatSportDistance(distanceM, leg.sport, context),
    detail: joinWithDots([duration, pace]),
  };
}

export function describeCard(card: CalloutContent, context: StatContext): CardDescription {
  const { t, units } = context;
  switch (card.kind) {
    case 'rest':
      return {
        label: t('video.rest'),
        value: formatDuration(card.restS).padStart('mm:ss'.length, '0'),
        unit: '',
      };
    case 'T1':
    case 'T2': {
      const detail = card.nextSport
        ? t('video.nextSport', { sport: t(`sport.${card.nextSport}`) })
        : undefined;
      const label = joinWithDots([card.kind, t('video.transition')]);
      return { label, value: formatDuration(card.durationS), unit: '', detail };
    }
    case 'leg':
      return describeLeg(card.leg, context);
    case 'maxSpeed': {
      const label = t(card.sport === 'ride' ? 'video.topSpeed' : 'video.fastestPace');
      return { label, ...formatSportSpeed(card.speedMps, card.sport, context) };
    }
    case 'peak':
      return { label: t('video.peak'), ...formatHeight(card.elevationM, units, t) };
    case 'hrMax':
      return {
        label: t('video.maxHeartRate'),
        value: formatNumber(card.heartRateBpm, t.language),
        unit: t('unit.bpm'),
      };
    case 'climb': {
      const detail = t('video.gradient', { percent: formatNumber(100 * card.gradient, t.language, 1) });
      return { label: t('video.climb'), ...formatDistance(card.lengthM, units, t), detail };
    }
    case 'km':
      return { label: '', value: formatNumber(card.unitCount, t.language), unit: t(`unit.${units}`) };
  }
}

export function formatCallout(card: CalloutContent, context: StatContext): string {
  const description = describeCard(card, context);
  return joinWithDots([`${description.label} ${joinQuantity(description)}`.trim(), description.detail ?? '']);
}

/** The lesser highlights that share the callout of `card`. */
export function listMergedCallouts(card: CalloutContent): readonly CalloutContent[] {
  return ('merged' in card && card.merged) || [];
}
