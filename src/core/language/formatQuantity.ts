import { METRES_PER_FOOT, METRES_PER_UNIT, SECONDS_PER_HOUR, type Units } from '../basics/units';
import { formatNumber } from './formatNumber';
import { formatDuration } from './formatTime';
import type { VideoTranslator } from './VideoTranslator';

/** A formatted figure, kept apart from its unit so that each can have its own type size. */
export interface Quantity {
  readonly value: string;
  readonly unit: string;
}

const SWIM_PACE_DISTANCE_M = 100;
export const NO_VALUE = '–';

export function joinQuantity({ value, unit }: Quantity): string {
  return unit === '' ? value : `${value} ${unit}`;
}

export function formatDistance(distanceM: number, units: Units, t: VideoTranslator): Quantity {
  const distance = distanceM / METRES_PER_UNIT[units];
  return { value: formatNumber(distance, t.language, distance < 100 ? 2 : 1), unit: t(`unit.${units}`) };
}

export function formatHeight(heightM: number, units: Units, t: VideoTranslator): Quantity {
  return units === 'km'
    ? { value: formatNumber(heightM, t.language), unit: t('unit.m') }
    : { value: formatNumber(heightM / METRES_PER_FOOT, t.language), unit: t('unit.ft') };
}

export function formatSpeed(speedMps: number, units: Units, t: VideoTranslator): Quantity {
  const speed = (speedMps * SECONDS_PER_HOUR) / METRES_PER_UNIT[units];
  return { value: formatNumber(speed, t.language, 1), unit: t(`unit.speed.${units}`) };
}

/** A pace of an hour or more per `distanceM` is a standstill and has no value. */
function formatPaceValue(speedMps: number, distanceM: number): string {
  return speedMps * SECONDS_PER_HOUR > distanceM ? formatDuration(distanceM / speedMps) : NO_VALUE;
}

export function formatPace(speedMps: number, units: Units, t: VideoTranslator): Quantity {
  return { value: formatPaceValue(speedMps, METRES_PER_UNIT[units]), unit: t(`unit.pace.${units}`) };
}

export function formatSwimPace(speedMps: number, t: VideoTranslator): Quantity {
  return { value: formatPaceValue(speedMps, SWIM_PACE_DISTANCE_M), unit: t('unit.pace.swim') };
}
