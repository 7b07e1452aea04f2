import { getMidpointS } from '../basics/intervals';
import type { VideoS } from '../basics/units';
import type { Card, HighlightKind } from '../overlay/Card';
import type { RouteSeries } from '../route/RouteSet';
import type { Storyboard } from './Storyboard';

const REQUIRED_SERIES: Readonly<Record<HighlightKind, keyof RouteSeries>> = {
  maxSpeed: 'speedMps',
  peak: 'elevationM',
  hrMax: 'heartRateBpm',
  climb: 'elevationM',
  km: 'distanceM',
};

export function hasHighlightData({ routes }: Storyboard, kind: HighlightKind): boolean {
  return routes.series[REQUIRED_SERIES[kind]] !== null;
}

function showsHighlight(card: Card, kind: HighlightKind): boolean {
  const merged = 'merged' in card ? (card.merged ?? []) : [];
  return [card, ...merged].some((content) => content.kind === kind);
}

/** The middle of the first callout that shows one of `kinds`; null when there is none. */
export function findHighlightTime({ timeline }: Storyboard, kinds: readonly HighlightKind[]): VideoS | null {
  const callout = timeline.cards.find((card) => kinds.some((kind) => showsHighlight(card, kind)));
  return callout ? getMidpointS(callout) : null;
}
