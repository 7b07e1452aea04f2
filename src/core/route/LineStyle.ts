import type { HexColor, WorkoutS } from '../basics/units';
import type { RouteSeries } from './RouteSet';

export const LINE_METRICS = ['pace', 'heartRate', 'gradient'] as const;
export type LineMetric = (typeof LINE_METRICS)[number];

export type LineStyle =
  | { readonly kind: 'solid'; readonly color: HexColor }
  /** Only for the owner, and only when `RouteSet.series` has the data. */
  | { readonly kind: 'metric'; readonly metric: LineMetric }
  /** Each colour holds from `startS` until the next starts. */
  | {
      readonly kind: 'legs';
      readonly legs: readonly { readonly startS: WorkoutS; readonly color: HexColor }[];
    };

export function hasLineMetric(
  { speedMps, heartRateBpm, elevationM }: RouteSeries,
  metric: LineMetric,
): boolean {
  return { pace: speedMps, heartRate: heartRateBpm, gradient: elevationM }[metric] !== null;
}
